import type { View } from 'react-native';

// A phone's screen reader and keyboard move through radio buttons by themselves.

export const radioKeys = (
  _values: number[],
  _onChange: (value: number | null) => void
): object => ({});

export const focusScore = (_line: View): void => undefined;
