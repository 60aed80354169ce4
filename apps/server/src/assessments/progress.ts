import type { ClassProgress } from '@sprout/core';

import { countStages } from './owed';
import { groupBy, oneClass, placeOfTerm, rollOf, type Roll } from './roll';
import { demandReach, openIn, type Reach } from '../access';
import type { Context } from '../kernel/context';
import { read } from '../kernel/handler';

/** The classes that the caller may summarise, or the one of them that is asked for. */
export async function openTerm(
  ctx: Context,
  { kindergartenId, classId }: { kindergartenId: string; classId?: string }
): Promise<Reach> {
  const reach = demandReach(ctx.caller, 'assessment.summarise', kindergartenId);
  if (classId === undefined) return reach;
  await openIn(ctx, kindergartenId, 'classes', classId, 'assessment.summarise');
  return oneClass(kindergartenId, classId);
}

/** An archived class is there only if it has something in the term. */
function progressOf({ classes, standings }: Roll): ClassProgress[] {
  const made = groupBy(
    standings.flatMap(each => each.assessments),
    each => each.classId
  );
  return classes
    .filter(
      ({ classId, archived, members }) => !archived || made.has(classId) || members.length > 0
    )
    .map(({ classId, className, frameworkId = null, members }) => ({
      classId,
      className,
      frameworkId,
      usedFrameworkIds: [...new Set(made.get(classId)?.map(each => each.frameworkId))],
      ...countStages(members),
      returned: members.filter(({ stage, owed }) => stage === 'draft' && owed?.everSubmitted)
        .length,
    }));
}

export const progressHandlers = read('getTermProgress', {
  allow: openTerm,
  run: async (ctx, { kindergartenId, term }, reach) => ({
    classes: progressOf(await rollOf(ctx.db, reach, await placeOfTerm(ctx, kindergartenId, term))),
  }),
});
