import type { Stage, TermCounts } from '@sprout/core';

import type { Tables } from '../db/tables';
import type { Fit } from '../db/tables/assessments';

// Who is owed which assessment in a term. Everything that counts assessments asks here.

export type Begun = Pick<
  Tables['assessments'],
  'id' | 'childId' | 'classId' | 'frameworkId' | 'status' | 'everSubmitted' | 'fit'
>;

const FITS: readonly Fit[] = ['usual', 'standIn', 'extra'];

/**
 * Of a child's assessments in one term, oldest first, the one that was owed: a finished one before a
 * draft, and the class's framework before another age band's. An extra is never it.
 */
export const owedAmong = <A extends Pick<Begun, 'fit' | 'everSubmitted'>>(
  assessments: readonly A[]
): A | undefined =>
  assessments
    .filter(each => each.fit !== 'extra')
    .sort((a, b) => b.everSubmitted - a.everSubmitted || FITS.indexOf(a.fit) - FITS.indexOf(b.fit))
    .at(0);

/** One child in one term. */
export interface Standing {
  child: Tables['children'];
  /** Each under the class that it belongs to now. A leaver's unfinished ones are not among them. */
  assessments: Begun[];
  owed: Begun | undefined;
  excusedFor: string | null;
  stage: Stage;
  /** The one class that counts the child, if any does. */
  classId: string | null;
}

export interface Circumstances {
  termEnded: boolean;
  /** The class that the child attends, or attended on the last day of a term that has ended. */
  attends: string | null;
  excusal: Pick<Tables['excusals'], 'classId' | 'reason'> | undefined;
}

/**
 * While the term runs, whatever is unfinished goes with the child, and ends when the child leaves.
 * What was once submitted stays in its class. So does everything once the term has ended.
 */
export function standingOf(
  child: Tables['children'],
  begun: readonly Begun[],
  { termEnded, attends, excusal }: Circumstances
): Standing {
  const assessments = begun.flatMap(each => {
    if (each.everSubmitted || termEnded) return each;
    return child.archived ? [] : { ...each, classId: child.classId };
  });
  const owed = owedAmong(assessments);
  const standing = { child, assessments, owed, excusedFor: null };

  if (owed?.status === 'submitted')
    return { ...standing, stage: 'submitted', classId: owed.classId };
  if (excusal) {
    const classId = termEnded ? excusal.classId : attends;
    return { ...standing, stage: 'excused', classId, excusedFor: excusal.reason };
  }
  return owed
    ? { ...standing, stage: 'draft', classId: owed.classId }
    : { ...standing, stage: 'notStarted', classId: attends };
}

export function countStages(stages: readonly { stage: Stage }[]): TermCounts {
  const at = (stage: Stage): number => stages.filter(each => each.stage === stage).length;
  const excused = at('excused');
  return {
    childCount: stages.length - excused,
    submitted: at('submitted'),
    drafts: at('draft'),
    excused,
  };
}

function commonestFramework(assessments: readonly Begun[]): string | undefined {
  const counts = new Map<string, number>();
  for (const { frameworkId } of assessments)
    counts.set(frameworkId, (counts.get(frameworkId) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}

/**
 * A class keeps the framework of its first reports for the term, whatever becomes of its age band.
 * Until then, or if that one is archived with children still to start, it has `forItsAge`.
 */
export function frameworkOfClass(
  members: readonly Standing[],
  { termEnded, forItsAge, inUse }: { termEnded: boolean; forItsAge?: string; inUse: string[] }
): string | undefined {
  const owed = members.flatMap(each => each.owed ?? []);
  const kept = commonestFramework(owed.filter(each => each.fit === 'usual' && each.everSubmitted));
  if (termEnded) return kept ?? commonestFramework(owed) ?? forItsAge;
  const allBegun = members.every(each => each.stage !== 'notStarted');
  return kept && (allBegun || inUse.includes(kept)) ? kept : (forItsAge ?? kept);
}
