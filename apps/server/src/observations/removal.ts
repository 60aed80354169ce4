import type { SelectQueryBuilder } from 'kysely';

import { LIMITS } from '@sprout/core';

import { isReadableBy, WHOLE_FAMILY } from '../access';
import { noteRemovedPages } from '../books/removed-pages';
import { inBatches } from '../db/batches';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { fromJson } from '../db/tables/common';
import type { WriteContext } from '../kernel/context';
import { detachAll } from '../uploads/attachments';

type Row = Tables['observations'];
type Selection = SelectQueryBuilder<Tables, 'observations', Row>;

const selectAll = (db: Db): Selection => db.selectFrom('observations').selectAll();

/** Every child's copy of a note, this one included. */
export const copiesOf = async (db: Db, row: Row): Promise<Row[]> =>
  row.groupId === null ? [row] : selectAll(db).where('groupId', '=', row.groupId).execute();

export async function deleteObservations(ctx: WriteContext, rows: readonly Row[]): Promise<void> {
  for (const batch of inBatches(rows)) {
    const ids = batch.map(row => row.id);
    await noteRemovedPages(
      ctx.db,
      batch
        .filter(row => !isReadableBy(WHOLE_FAMILY, row))
        .map(({ id, childId }) => ({ childId, kind: 'observation', refId: id, neverShown: true }))
    );
    await detachAll(ctx, 'observations', ids);
    await ctx.db.deleteFrom('observations').where('id', 'in', ids).execute();
  }
}

/** Other children's copies of the notes that this child has. */
const copiesBeside = (db: Db, childId: string): Selection =>
  selectAll(db)
    .where(
      'groupId',
      'in',
      db.selectFrom('observations').select('groupId').where('childId', '=', childId)
    )
    .where('childId', '!=', childId);

/** What would stay with other children if this one were deleted, with the latest few of its photos. */
export async function sharedWithOthers(
  db: Db,
  childId: string
): Promise<{ observations: number; photos: number; photoUrls: string[] }> {
  const notes = await copiesBeside(db, childId)
    .clearSelect()
    .select(['groupId', 'photoUrls', 'seq'])
    .distinct()
    .orderBy('seq', 'desc')
    .execute();
  const urls = [...new Set(notes.flatMap(note => fromJson(note.photoUrls)))];
  return {
    observations: notes.length,
    photos: urls.length,
    photoUrls: urls.slice(0, LIMITS.photos),
  };
}

/** For a child who is about to be deleted. Answers how many copies went. */
export async function deleteCopiesBeside(ctx: WriteContext, childId: string): Promise<number> {
  const copies = await copiesBeside(ctx.db, childId).execute();
  await deleteObservations(ctx, copies);
  return copies.length;
}
