import type { KeyboardEvent } from 'react';
import type { View } from 'react-native';

const STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowDown: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
  ' ': 0,
};

/** Props for a radio group: arrows, Space or a digit choose, and Delete clears. */
export const radioKeys = (values: number[], onChange: (value: number | null) => void): object => ({
  onKeyDown: (event: KeyboardEvent<HTMLElement>) => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (event.key === 'Delete' || event.key === 'Backspace') return onChange(null);

    const radios = [...event.currentTarget.children] as HTMLElement[];
    const step = STEPS[event.key];
    const index =
      step === undefined
        ? values.map(String).indexOf(event.key)
        : (radios.indexOf(event.target as HTMLElement) + step + values.length) % values.length;
    const value = values[index];
    if (value === undefined) return;
    event.preventDefault();
    radios[index]?.focus();
    onChange(value);
  },
});

/** Moves the keyboard's focus to a line's score, leaving the scrolling to the list. */
export const focusScore = (line: View): void =>
  (line as unknown as HTMLElement)
    .querySelector<HTMLElement>('[role=radio][tabindex="0"], input')
    ?.focus({ preventScroll: true });
