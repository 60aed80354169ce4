import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { badField, type Child, type ParsedInputOf } from '@sprout/core';

import { inBatches } from '../db/batches';
import { flag } from '../db/database';
import { sortNameOf } from '../db/sort-name';
import type { Tables } from '../db/tables';
import { todayAt, type Context, type WriteContext } from '../kernel/context';
import { replaceAttachments } from '../uploads/attachments';

export const presentChild = ({
  id,
  kindergartenId,
  classId,
  name,
  birthDate,
  sex,
  photoUrl,
  archived,
}: Omit<Tables['children'], 'sortName' | 'createdBy'>): Child => ({
  id,
  kindergartenId,
  classId,
  name,
  birthDate,
  sex,
  photoUrl,
  archived: archived === 1,
});

/** A filter for a query on `children`. */
export const hasNoGuardian = sql<boolean>`not exists (select 1 from guardianships where "childId" = children.id)`;

export function refuseFutureBirth(
  ctx: Context,
  kindergartenId: string,
  birthDate: string | undefined,
  field: string = 'birthDate'
): void {
  if (birthDate && birthDate > todayAt(ctx, kindergartenId))
    throw badField(field, 'Must not be in the future');
}

export const newChildRow = (
  { caller }: Context,
  kindergartenId: string,
  { id = randomUUID(), photoUrl = null, ...fields }: ParsedInputOf<'createChild'>
): Tables['children'] => ({
  id,
  kindergartenId,
  ...fields,
  photoUrl,
  sortName: sortNameOf(fields.name),
  archived: flag(false),
  createdBy: caller.userId,
});

export async function insertChildren(ctx: WriteContext, rows: Tables['children'][]): Promise<void> {
  for (const batch of inBatches(rows)) {
    await ctx.db.insertInto('children').values(batch).execute();
    const arrivals = batch.map(({ id, kindergartenId }) => ({
      childId: id,
      leftOn: todayAt(ctx, kindergartenId),
      classId: null,
    }));
    await ctx.db.insertInto('formerClasses').values(arrivals).execute();
  }
  for (const { id, photoUrl } of rows) {
    if (photoUrl)
      await replaceAttachments(
        ctx,
        { kind: 'children', id, childId: id },
        [],
        [photoUrl],
        'photoUrl'
      );
  }
}
