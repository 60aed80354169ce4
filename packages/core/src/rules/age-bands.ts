import { ageOn } from './calendar';
import type { AgeBand } from '../contract/fields';

/** The age at which a child usually enters each band. They are a year or so older on leaving it. */
const ENTRY_AGE: Record<AgeBand, number> = { small: 3, middle: 4, large: 5 };

/** Whether a child is over a year younger or older than any who usually pass through this band. */
export function isFarFromBand(birthDate: string, today: string, ageBand: AgeBand): boolean {
  const { years } = ageOn(birthDate, today);
  return years < ENTRY_AGE[ageBand] - 1 || years > ENTRY_AGE[ageBand] + 2;
}
