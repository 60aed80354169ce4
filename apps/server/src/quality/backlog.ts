import { sql } from 'kysely';

import { plusMonths, type QualityTasks } from '@sprout/core';

import type { Db } from '../db/database';
import { DONE } from './actions/counts';
import { untilChanged, type Moment } from './memory';
import type { Context } from '../kernel/context';

type ActionCounts = QualityTasks['actionItems'];

type Day = Pick<Moment, 'kindergartenId' | 'today'>;

const selectByClass = (db: Db, { kindergartenId, today }: Day) =>
  sql<ActionCounts & { id: string; overdue: number }>`
    select c.id, coalesce(a.open, 0) as open, coalesce(a.late, 0) as late, a."nextDueOn",
      coalesce(r.overdue, 0) as overdue
    from places c
    left join (
      select "classId", sum(count) as open, min("dueOn") as "nextDueOn",
        sum(case when "dueOn" < ${today} then count end) as late
      from "actionCounts" where "kindergartenId" = ${kindergartenId} and "dueOn" > ${sql.lit(DONE)}
      group by "classId"
    ) a on a."classId" = c.id
    left join (
      select "classId", count(*) as overdue from "qualityRecords"
      where "kindergartenId" = ${kindergartenId} and status = 'draft' and "dueOn" < ${today}
        and "completedOn" is null
      group by "classId"
    ) r on r."classId" = c.id and c.archived = 0
    where c."kindergartenId" = ${kindergartenId}`
    .execute(db)
    .then(({ rows }) => rows);

const countByClass = untilChanged((db, { kindergartenId, today }) =>
  selectByClass(db, { kindergartenId, today })
);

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

const selectByMonth = (
  db: Db,
  { kindergartenId, first }: { kindergartenId: string; first: string }
) =>
  db
    .selectFrom('actionCounts')
    .select([
      'raisedIn as month',
      sql<number>`sum(count)`.as('raised'),
      sql<number>`sum(case when "dueOn" = ${sql.lit(DONE)} then count else 0 end)`.as('done'),
    ])
    .where('kindergartenId', '=', kindergartenId)
    .where('raisedIn', '>=', first)
    .groupBy('raisedIn')
    .orderBy('raisedIn')
    .execute();

/** The action items of this month and the two before, and how many of them are done. */
export const actionsByMonth = untilChanged((db, { kindergartenId, today }) =>
  selectByMonth(db, {
    kindergartenId,
    first: plusMonths(`${today.slice(0, 7)}-01`, -2).slice(0, 7),
  })
);
