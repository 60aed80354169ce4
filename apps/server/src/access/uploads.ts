import { noAccess, notFound } from '@sprout/core';

import type { Caller } from './caller';
import { locate, type RecordKind } from './locate';
import { mayRead } from './records';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';

/** An attached upload is for whoever may read a record that holds it; a loose one is its uploader's alone. */
export async function openUpload(
  { db, caller }: { db: Db; caller: Caller },
  id: string
): Promise<Tables['uploads']> {
  const rows = await db
    .selectFrom('uploads')
    .leftJoin('attachments', 'attachments.uploadId', 'uploads.id')
    .selectAll('uploads')
    .select(['recordKind', 'recordId'])
    .where('uploads.id', '=', id)
    .execute();
  if (rows.length === 0) throw notFound('file');
  for (const { recordKind, recordId, ...upload } of rows) {
    if (recordId === null) {
      if (upload.createdBy === caller.userId && caller.grants.length > 0) return upload;
    } else {
      const record = await locate(db, recordKind as RecordKind, recordId);
      if (record && mayRead(caller, recordKind as RecordKind, record)) return upload;
    }
  }
  throw noAccess();
}
