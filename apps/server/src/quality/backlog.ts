import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { QualityTasks } from '@sprout/core';

import { perDatabase } from './per-database';
import type { Db } from '../db/database';
import type { Context } from '../kernel/context';

type ActionCounts = QualityTasks['actionItems'];

interface ClassBacklog extends ActionCounts {
  id: string;
  overdue: number;
}

const KINDERGARTENS_KEPT = 2000;

const countsIn = perDatabase(
  () => new LRUCache<string, { asOf: string; classes: ClassBacklog[] }>({ max: KINDERGARTENS_KEPT })
);

async function countByClass(
  db: Db,
  kindergartenId: string,
  today: string
): Promise<ClassBacklog[]> {
  const openItems = sql`from "actionItems" where "classId" = c.id and status = 'open'`;
  const { rows } = await sql<ClassBacklog>`
    select c.id,
      (select count(*) ${openItems}) as open,
      (select count(*) ${openItems} and "dueOn" < ${today}) as late,
      (select min("dueOn") ${openItems}) as "nextDueOn",
      (select count(*) from "qualityRecords"
        where "classId" = c.id and status = 'draft' and "dueOn" < ${today} and c.archived = 0) as overdue
    from classes c where c."kindergartenId" = ${kindergartenId}`.execute(db);
  return rows;
}

export interface Moment {
  kindergartenId: string;
  revision: number;
  today: string;
}

/** What is open and overdue in some classes. It is counted again only after a change or at midnight. */
export async function backlogOf(
  ctx: Context,
  { kindergartenId, revision, today }: Moment,
  includes: (classId: string) => boolean = () => true
): Promise<Pick<QualityTasks, 'overdueCount' | 'actionItems'>> {
  const cache = countsIn(ctx);
  const asOf = `${revision} ${today}`;
  let counted = cache.get(kindergartenId);
  if (counted?.asOf !== asOf) {
    counted = { asOf, classes: await countByClass(ctx.db, kindergartenId, today) };
    cache.set(kindergartenId, counted);
  }

  let overdueCount = 0;
  const actionItems: ActionCounts = { open: 0, late: 0, nextDueOn: null };
  for (const { id, overdue, open, late, nextDueOn } of counted.classes) {
    if (!includes(id)) continue;
    overdueCount += overdue;
    actionItems.open += open;
    actionItems.late += late;
    if (nextDueOn !== null && nextDueOn <= (actionItems.nextDueOn ?? nextDueOn))
      actionItems.nextDueOn = nextDueOn;
  }
  return { overdueCount, actionItems };
}
