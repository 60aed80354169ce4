import type { DeleteQueryBuilder, DeleteResult } from 'kysely';

import { badField, uploadIdOf } from '@sprout/core';

import { deleteLooseUploads, removeDeletedFiles } from './removal';
import { openUpload, type RecordKind } from '../access';
import { inBatches } from '../db/batches';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import type { WriteContext } from '../kernel/context';

/** A record that holds uploads. With `childId`, they go when that child is deleted. */
export interface Holder {
  kind: RecordKind;
  id: string;
  childId?: string | null | undefined;
}

/** Removes attachments, and with them each upload that nothing else holds. */
async function detach(
  ctx: WriteContext,
  removal: DeleteQueryBuilder<Tables, 'attachments', DeleteResult>
): Promise<void> {
  const detached = await removal.returning('uploadId').execute();
  for (const batch of inBatches(detached.map(row => row.uploadId))) {
    await deleteLooseUploads(ctx.db, ctx.db.deleteFrom('uploads').where('id', 'in', batch));
  }
  if (detached.length > 0) ctx.afterCommit.push(() => removeDeletedFiles(ctx.services));
}

/** Attaches uploads that the record does not hold yet. The caller must be able to read each. */
export async function attach(
  ctx: WriteContext,
  holder: Holder,
  urls: readonly string[],
  field: string,
  accept: 'photos' | 'anything' = 'photos'
): Promise<void> {
  const uploadIds = [...new Set(urls.map(uploadIdOf))];
  for (const uploadId of uploadIds) {
    const { isPhoto } = await openUpload(ctx, uploadId);
    if (accept === 'photos' && !isPhoto) throw badField(field, 'Must be a photo');
  }
  for (const batch of inBatches(uploadIds)) {
    await ctx.db
      .insertInto('attachments')
      .values(
        batch.map(uploadId => ({
          uploadId,
          recordKind: holder.kind,
          recordId: holder.id,
          childId: holder.childId ?? null,
        }))
      )
      .execute();
  }
}

const attachmentsOf = (
  db: Db,
  kind: RecordKind,
  ids: readonly string[]
): DeleteQueryBuilder<Tables, 'attachments', DeleteResult> =>
  db.deleteFrom('attachments').where('recordKind', '=', kind).where('recordId', 'in', ids);

/** Makes a record hold `after` in place of `before`. */
export async function replaceAttachments(
  ctx: WriteContext,
  holder: Holder,
  before: readonly (string | null)[],
  after: readonly (string | null)[],
  field: string,
  accept?: 'photos' | 'anything'
): Promise<void> {
  const only = (these: readonly (string | null)[], those: readonly (string | null)[]): string[] => {
    const excluded = new Set(those);
    return these.filter((url): url is string => url !== null && !excluded.has(url));
  };
  await attach(ctx, holder, only(after, before), field, accept);
  const removed = only(before, after).map(uploadIdOf);
  if (removed.length > 0)
    await detach(
      ctx,
      attachmentsOf(ctx.db, holder.kind, [holder.id]).where('uploadId', 'in', removed)
    );
}

/** For records that are being deleted. */
export async function detachAll(
  ctx: WriteContext,
  kind: RecordKind,
  ids: readonly string[]
): Promise<void> {
  if (ids.length > 0) await detach(ctx, attachmentsOf(ctx.db, kind, ids));
}

export const detachFromChild = (ctx: WriteContext, childId: string): Promise<void> =>
  detach(ctx, ctx.db.deleteFrom('attachments').where('childId', '=', childId));
