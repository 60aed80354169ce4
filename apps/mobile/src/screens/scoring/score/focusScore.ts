import type { View } from 'react-native';

/** A phone has no keyboard focus to move. */
export const focusScore = (_line: View): void => undefined;
