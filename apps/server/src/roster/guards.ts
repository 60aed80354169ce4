import { noAccess, notFound, wrongState } from '@sprout/core';

import type { Located } from '../access';
import { lock, type Db, type Flag } from '../db/database';

/** Changes to who belongs where take turns within a kindergarten. */
export const lockRoster = (db: Db, kindergartenId: string): Promise<void> =>
  lock(db, `roster ${kindergartenId}`);

export function refuseArchived(record: { archived: Flag | boolean }, what: string): void {
  if (record.archived) throw wrongState(`This ${what} is archived`);
}

/** For a new record about a child. */
export const refuseArchivedClassOf = ({ classArchived }: Located<'children'>): void =>
  refuseArchived({ archived: classArchived }, 'class');

/** Checks in one query that ids from a body are all classes of this kindergarten. */
export async function demandClassesOf(
  db: Db,
  kindergartenId: string,
  classIds: readonly string[]
): Promise<{ id: string; archived: Flag }[]> {
  if (classIds.length === 0) return [];
  const rows = await db
    .selectFrom('classes')
    .select(['id', 'kindergartenId', 'archived'])
    .where('id', 'in', classIds)
    .execute();
  if (rows.some(row => row.kindergartenId !== kindergartenId)) throw noAccess();
  if (rows.length < new Set(classIds).size) throw notFound('class');
  return rows;
}
