import { noAccess, notFound } from '@sprout/core';

import { can, type Caller } from './caller';
import { locate, type RecordKind } from './locate';
import { mayRead } from './records';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';

/**
 * A loose upload is its uploader's alone. An attached one is for whoever may read a record that
 * holds it, and for its uploader while they have access to that record's child or kindergarten.
 */
export async function openUpload(
  { db, caller }: { db: Db; caller: Caller },
  id: string
): Promise<Tables['uploads']> {
  const rows = await db
    .selectFrom('uploads')
    .leftJoin('attachments', 'attachments.uploadId', 'uploads.id')
    .leftJoin('children', 'children.id', 'attachments.childId')
    .selectAll('uploads')
    .select(['recordKind', 'recordId', 'childId', 'classId', 'kindergartenId'])
    .where('uploads.id', '=', id)
    .execute();
  if (rows.length === 0) throw notFound('file');
  for (const { recordKind, recordId, childId, classId, kindergartenId, ...upload } of rows) {
    const own = upload.createdBy === caller.userId;
    if (recordId === null) {
      if (own && caller.grants.length > 0) return upload;
    } else {
      // A photo of a whole class has a holder for each child, and only the caller's are looked up.
      if (kindergartenId && !can(caller, 'child.read', { kindergartenId, classId, childId }))
        continue;
      const record = await locate(db, recordKind as RecordKind, recordId);
      if (!record) continue;
      const { scope } = record;
      if (own && can(caller, scope.childId ? 'child.read' : 'kindergarten.read', scope))
        return upload;
      if (mayRead(caller, recordKind as RecordKind, record)) return upload;
    }
  }
  throw noAccess();
}
