import type { Pupil } from './usePupils';

export const LEVEL_RANGE = { min: 1, max: 5 };

export const FAMILY_NOTE_HINT = 'The family will see this note in the report.';

/** It names the term, which need not be the one just before. */
export function lastTermOf(
  { lastScores, lastTerm }: Pupil,
  indicatorId: string
): string | undefined {
  const last = lastScores.find(score => score.indicatorId === indicatorId);
  return last && `${lastTerm ?? 'Earlier'}: ${last.value}`;
}
