import type { KeyboardEvent } from 'react';

interface ChoosableProps {
  onPress: () => void;
  onKeyDown: (event: KeyboardEvent) => void;
}

/** Props for a checkbox, radio or tab. On the web a `Pressable` takes Space only if it is a button. */
export const choosable = (choose: () => void): ChoosableProps => ({
  onPress: choose,
  onKeyDown: event => {
    if (event.key !== ' ') return;
    event.preventDefault();
    choose();
  },
});
