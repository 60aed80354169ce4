import type { DeleteQueryBuilder, DeleteResult } from 'kysely';

import { ApiError, DAY_MS } from '@sprout/core';

import { inBatches } from '../db/batches';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import type { Context, Services } from '../kernel/context';

// A file cannot be deleted in a transaction. So the one that deletes its row leaves a note, which
// stays until the file is gone, and no crash can leave a deleted child's photos on the disk.
// Likewise a note comes before a new file, and stays until its row is stored.

const LOOSE_UPLOAD_MS = 30 * DAY_MS;
/** Far longer than any request lasts. */
const ARRIVAL_MS = DAY_MS;

async function noteDeleted(db: Db, uploads: { id: string }[]): Promise<void> {
  for (const batch of inBatches(uploads))
    await db.insertInto('deletedUploads').values(batch).execute();
}

/** Files that are deleted again unless their notes are taken back. */
export async function noteArriving(db: Db, ids: string[], atMs: number): Promise<void> {
  for (const batch of inBatches(ids.map(id => ({ id, atMs }))))
    await db.insertInto('arrivingUploads').values(batch).execute();
}

/** Stores a file that is deleted again unless `confirmArrival` commits. */
export async function storeArriving(
  { services, now }: Context,
  id: string,
  content: AsyncIterable<Uint8Array>
): Promise<void> {
  await services.database.write(db => noteArriving(db, [id], now));
  await services.files.put(id, content);
}

export async function confirmArrival(db: Db, id: string): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('arrivingUploads')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new ApiError('timeout', 'The upload took too long to store');
}

export async function dropUnconfirmedUploads(db: Db, now: number): Promise<void> {
  await noteDeleted(
    db,
    await db
      .deleteFrom('arrivingUploads')
      .where('atMs', '<', now - ARRIVAL_MS)
      .returning('id')
      .execute()
  );
}

/** Deletes those of the chosen uploads that no record holds. `removeDeletedFiles` follows the commit. */
export async function deleteLooseUploads(
  db: Db,
  chosen: DeleteQueryBuilder<Tables, 'uploads', DeleteResult>
): Promise<void> {
  const deleted = await chosen
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(selectFrom('attachments').select('uploadId').whereRef('uploadId', '=', 'uploads.id'))
      )
    )
    .returning('id')
    .execute();
  await noteDeleted(db, deleted);
}

export const dropStaleUploads = (db: Db, now: number): Promise<void> =>
  deleteLooseUploads(
    db,
    db.deleteFrom('uploads').where('createdAt', '<', new Date(now - LOOSE_UPLOAD_MS).toISOString())
  );

export async function removeDeletedFiles({
  database,
  files,
}: Pick<Services, 'database' | 'files'>): Promise<void> {
  const notes = await database.reader.selectFrom('deletedUploads').select('id').execute();
  // A backup under way may name these files, and comes back here when it is done. One that starts
  // after this check cannot, since their rows are gone already.
  if (await files.inBackup()) return;
  for (const ids of inBatches(notes.map(note => note.id))) {
    await files.remove(ids);
    await database.write(db => db.deleteFrom('deletedUploads').where('id', 'in', ids).execute());
  }
}
