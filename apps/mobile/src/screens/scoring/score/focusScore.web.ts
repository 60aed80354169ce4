import type { View } from 'react-native';

/** Moves the keyboard's focus to a line's score, leaving the scrolling to the list. */
export const focusScore = (line: View): void =>
  (line as unknown as HTMLElement)
    .querySelector<HTMLElement>('[role=radio][tabindex="0"], input')
    ?.focus({ preventScroll: true });
