import type { DeleteQueryBuilder, DeleteResult } from 'kysely';

import { DAY_MS } from '@sprout/core';

import { inBatches } from '../db/batches';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import type { Services } from '../kernel/context';

// A file cannot be deleted in a transaction. So the one that deletes its row leaves a note, which
// stays until the file is gone, and no crash can leave a deleted child's photos on the disk.

const LOOSE_UPLOAD_MS = 30 * DAY_MS;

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
  for (const batch of inBatches(deleted))
    await db.insertInto('deletedUploads').values(batch).execute();
}

export const dropStaleUploads = (db: Db, now: number): Promise<void> =>
  deleteLooseUploads(
    db,
    db.deleteFrom('uploads').where('createdAt', '<', new Date(now - LOOSE_UPLOAD_MS).toISOString())
  );

export async function removeDeletedFiles({ database, files }: Services): Promise<void> {
  const notes = await database.reader.selectFrom('deletedUploads').select('id').execute();
  for (const ids of inBatches(notes.map(note => note.id))) {
    await files.remove(ids);
    await database.write(db => db.deleteFrom('deletedUploads').where('id', 'in', ids).execute());
  }
}
