import { beginChange } from './revision';
import { deleteUnstarted, makeOwedChecks } from './schedule/checks';
import { todayAt, type WriteContext } from '../kernel/context';

/**
 * Comes just before a class or a template is archived or restored, so that checks are owed only
 * for the time that it was in use.
 */
export async function settleScheduleFor(
  ctx: WriteContext,
  { id, kindergartenId }: { id: string; kindergartenId: string },
  archiving: boolean
): Promise<void> {
  const today = todayAt(ctx, kindergartenId);
  await beginChange(ctx.db, kindergartenId);
  await makeOwedChecks(ctx, kindergartenId);
  if (archiving) {
    await deleteUnstarted(ctx.db)
      .where('kindergartenId', '=', kindergartenId)
      .where('dueOn', '>=', today)
      .where(eb => eb('classId', '=', id).or('templateId', '=', id))
      .execute();
  } else {
    await ctx.db
      .updateTable('assignments')
      .set({ pendingFrom: today })
      .where('kindergartenId', '=', kindergartenId)
      .where('pendingFrom', 'is not', null)
      .execute();
  }
}
