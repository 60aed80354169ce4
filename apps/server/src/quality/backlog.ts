import { sql } from 'kysely';

import { plusMonths, type QualityTasks } from '@sprout/core';

import { untilChanged, type Moment } from './memory';
import type { Context } from '../kernel/context';

type ActionCounts = QualityTasks['actionItems'];

const countByClass = untilChanged(async (db, { kindergartenId, today }) => {
  const openItems = sql`from "actionItems" where "classId" = c.id and status = 'open'`;
  const { rows } = await sql<ActionCounts & { id: string; overdue: number }>`
    select c.id,
      (select count(*) ${openItems}) as open,
      (select count(*) ${openItems} and "dueOn" < ${today}) as late,
      (select min("dueOn") ${openItems}) as "nextDueOn",
      (select count(*) from "qualityRecords"
        where "classId" = c.id and status = 'draft' and "dueOn" < ${today} and c.archived = 0) as overdue
    from classes c where c."kindergartenId" = ${kindergartenId}`.execute(db);
  return rows;
});

/** How much is open and overdue in some classes. */
export async function backlogOf(
  ctx: Context,
  moment: Moment,
  includes: (classId: string) => boolean = () => true
): Promise<Pick<QualityTasks, 'overdueCount' | 'actionItems'>> {
  let overdueCount = 0;
  const actionItems: ActionCounts = { open: 0, late: 0, nextDueOn: null };
  for (const { id, overdue, open, late, nextDueOn } of await countByClass(ctx, moment)) {
    if (!includes(id)) continue;
    overdueCount += overdue;
    actionItems.open += open;
    actionItems.late += late;
    if (nextDueOn !== null && nextDueOn <= (actionItems.nextDueOn ?? nextDueOn))
      actionItems.nextDueOn = nextDueOn;
  }
  return { overdueCount, actionItems };
}

/** The action items of this month and the two before, and how many of them are done. */
export const actionsByMonth = untilChanged(async (db, { kindergartenId, today }) => {
  const days = await db
    .selectFrom('actionItems')
    .select(['raisedOn', 'status', sql<number>`count(*)`.as('count')])
    .where('kindergartenId', '=', kindergartenId)
    .where('raisedOn', '>=', plusMonths(`${today.slice(0, 7)}-01`, -2))
    // Grouping as the index does saves a sort.
    .groupBy(['raisedOn', 'status'])
    .orderBy('raisedOn')
    .execute();
  const months = new Map<string, { month: string; raised: number; done: number }>();
  for (const { raisedOn, status, count } of days) {
    const month = raisedOn.slice(0, 7);
    const { raised = 0, done = 0 } = months.get(month) ?? {};
    months.set(month, {
      month,
      raised: raised + count,
      done: done + (status === 'done' ? count : 0),
    });
  }
  return [...months.values()];
});
