import type { KeyboardEvent } from 'react';

import { GROUP_BOX, type ScoreGroupProps } from './common';

const STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowDown: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
  ' ': 0,
  Enter: 0,
};

/** Arrows, Space, Enter or a digit choose, and Delete clears. */
export const ScoreGroup = ({ label, values, onKey, children }: ScoreGroupProps) => {
  const pressKey = (event: KeyboardEvent<HTMLElement>) => {
    if (!onKey || event.ctrlKey || event.metaKey || event.altKey) return;
    if (event.key === 'Delete' || event.key === 'Backspace') return onKey(null);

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
    onKey(value);
  };

  return (
    <div role="radiogroup" aria-label={label} className={`flex ${GROUP_BOX}`} onKeyDown={pressKey}>
      {children}
    </div>
  );
};
