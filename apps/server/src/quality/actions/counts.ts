import { sql } from 'kysely';

import type { ActionRow } from './store';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';

/** The `dueOn` under which items are counted once they are done. */
export const DONE = '';

export const COUNTED_COLUMNS = [
  'kindergartenId',
  'classId',
  'status',
  'raisedOn',
  'dueOn',
] as const;
type Counted = Pick<ActionRow, (typeof COUNTED_COLUMNS)[number]>;

const KEY = ['kindergartenId', 'dueOn', 'raisedIn', 'classId'] as const;

/** Goes with every change to action items, given them as they were and as they are. It follows `beginChange`. */
export async function recount(
  db: Db,
  before: readonly Counted[],
  after: readonly Counted[]
): Promise<void> {
  const changes = new Map<string, Tables['actionCounts']>();
  const add = ({ kindergartenId, classId, status, raisedOn, dueOn }: Counted, by: number): void => {
    const group = {
      kindergartenId,
      dueOn: status === 'open' ? dueOn : DONE,
      raisedIn: raisedOn.slice(0, 7),
      classId,
    };
    const key = Object.values(group).join(' ');
    changes.set(key, { ...group, count: (changes.get(key)?.count ?? 0) + by });
  };
  for (const item of before) add(item, -1);
  for (const item of after) add(item, 1);
  const rows = [...changes.values()].filter(({ count }) => count !== 0);
  if (rows.length === 0) return;

  const counts = await db
    .insertInto('actionCounts')
    .values(rows)
    .onConflict(conflict =>
      conflict.columns(KEY).doUpdateSet({ count: sql`"actionCounts".count + excluded.count` })
    )
    .returningAll()
    .execute();
  const emptied = counts.filter(({ count }) => count === 0);
  if (emptied.length === 0) return;
  await db
    .deleteFrom('actionCounts')
    .where(eb => eb.or(emptied.map(row => eb.and(row))))
    .execute();
}
