import type { Pupil } from './usePupils';

export const LEVEL_RANGE = { min: 1, max: 5 };

export const FAMILY_NOTE_HINT = 'The family will see this note in the report.';

export function lastTermOf({ lastScores }: Pupil, indicatorId: string): string | undefined {
  const last = lastScores.find(score => score.indicatorId === indicatorId);
  return last && `Last term: ${last.value}`;
}
