import type { ReactNode } from 'react';

import type { TextColor } from '@/components/ui/Text';

// What the phones' score buttons and the web's have in common.

export interface ScoreGroupProps {
  label: string;
  values: number[];
  /** Takes a score given with a keyboard. */
  onKey?: (score: number | null) => void;
  children: ReactNode;
}

export interface ScoreChoiceProps {
  value: number;
  /** What the button shows, and what is spoken. */
  text: string;
  label: string;
  checked: boolean;
  /** On the web, the one choice of its group at which the Tab key stops. */
  tabStop: boolean;
  width: `${number}%`;
  disabled: boolean;
  onChoose: (value: number) => void;
}

/** The gap around the drawn button is part of the target, so six fit across a small phone. */
export const CHOICE_TARGET = 'rounded-xl p-[3px]';
export const GROUP_BOX = '-m-[3px] flex-row flex-wrap';

const BOX = 'min-h-11 items-center justify-center rounded-xl border-field';

export function choiceLook(
  checked: boolean,
  disabled: boolean,
  pressed = false
): { box: string; ink: TextColor } {
  if (checked) return { box: `${BOX} border-action bg-action`, ink: 'on-action' };
  if (disabled) return { box: `${BOX} border-page bg-page`, ink: 'muted' };
  // A colour, since on the web opacity would make a layer.
  if (pressed) return { box: `${BOX} border-action bg-action-tint`, ink: 'ink' };
  return { box: `${BOX} border-line bg-card`, ink: 'ink' };
}
