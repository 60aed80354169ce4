import type { Framework } from '@sprout/core';

import { classRollOf } from './roll';
import type { Fit } from '../db/tables/assessments';
import type { WriteContext } from '../kernel/context';

/**
 * How a framework stands to a class in a term. It is stored with each assessment, because the
 * class's age band and the list of frameworks will change, and the past must not change with them.
 */
export async function settleFit(
  ctx: WriteContext,
  { id: frameworkId, kindergartenId, ageBand }: Framework,
  { classId, termId }: { classId: string; termId: string }
): Promise<Fit> {
  const { classes } = await classRollOf(ctx, { id: classId, kindergartenId }, termId);
  const [own] = classes;
  if (frameworkId !== own?.frameworkId && frameworkId !== own?.forItsAge)
    return ageBand ? 'standIn' : 'extra';
  await ctx.db
    .updateTable('assessments')
    .set({ fit: 'usual' })
    .where(eb => eb.and({ termId, frameworkId, classId }))
    .where('fit', '!=', 'usual')
    .execute();
  return 'usual';
}
