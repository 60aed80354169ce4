import type { AgeBand } from '@sprout/core';

const NAMES: Record<AgeBand, string> = {
  small: 'Small (3–4)',
  middle: 'Middle (4–5)',
  large: 'Large (5–6)',
};

export const ageBandName = (band: AgeBand): string => NAMES[band];

export const AGE_BANDS = (Object.keys(NAMES) as AgeBand[]).map(value => ({
  value,
  label: NAMES[value],
}));
