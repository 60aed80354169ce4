import type { TermCounts } from '@sprout/core';

import type { Standing } from './standing';
import { owedElsewhere, type Pupil } from '../assessment/usePupils';

export interface StandingRow {
  id: string;
  pupil: Pupil;
  standing: Standing;
  /** The framework of the assessment that the row stands for, if it is not the one on view. */
  frameworkId?: string;
  counted: boolean;
}

/**
 * The server says which assessment each child is owed. What this device has scored or submitted
 * since, on the framework in view, goes before that.
 */
export function rowOf(pupil: Pupil, here: Standing): StandingRow {
  const { child, owed, ownFramework } = pupil;
  const begun = here.stage !== 'notStarted';
  const row = { id: child.id, pupil, standing: here };
  if (!ownFramework) return { ...row, counted: begun };

  const counted = !owed || owed.counted || (begun && !owed.countedIn && !child.archived);
  if (!owed || ['submitted', 'queued', 'attention'].includes(here.stage))
    return { ...row, counted };
  if (owed.stage === 'excused') return { ...row, counted, standing: { ...here, stage: 'excused' } };

  const frameworkId = owedElsewhere(pupil);
  return frameworkId && (owed.stage === 'submitted' || !begun)
    ? { ...row, counted, frameworkId, standing: { ...owed, progress: '', hasComment: true } }
    : { ...row, counted };
}

/** With those whom the class counts and the user may no longer see. */
export function countRows(
  rows: readonly StandingRow[],
  unseen?: TermCounts
): Omit<TermCounts, 'drafts'> {
  const stages = rows.filter(row => row.counted).map(row => row.standing.stage);
  const [submitted = 0, excused = 0] = ['submitted', 'excused'].map(
    stage => stages.filter(each => each === stage).length
  );
  return {
    childCount: stages.length - excused + (unseen?.childCount ?? 0),
    submitted: submitted + (unseen?.submitted ?? 0),
    excused: excused + (unseen?.excused ?? 0),
  };
}
