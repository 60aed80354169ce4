import { DAY_MS, wrongState, type ScoreConflict } from '@sprout/core';

import type { Context } from './context';
import type { Receipt } from './handler';
import type { Db } from '../db/database';
import { precompiled, precompiledInsert } from '../db/precompiled';
import { fromJson, toJson } from '../db/tables/common';

const KEPT_MS = 30 * DAY_MS;

/** An `Idempotency-Key`, and the operation and record that it was sent for. */
export interface KeyedRequest {
  key: string;
  request: string;
}

const selectReceipt = precompiled((db, { userId, key }: { userId: string; key: string }) =>
  db
    .selectFrom('receipts as r')
    .leftJoin('receiptConflicts as c', join =>
      join.onRef('c.userId', '=', 'r.userId').onRef('c.key', '=', 'r.key')
    )
    .select(['r.request', 'r.recordId', 'c.conflicts'])
    .where('r.userId', '=', userId)
    .where('r.key', '=', key)
    .compile()
);

const insertReceipt = precompiledInsert('receipts');

export async function findReceipt(
  { db, caller }: Context,
  { key, request }: KeyedRequest
): Promise<Receipt | undefined> {
  const [row] = await selectReceipt(db, { userId: caller.userId, key });
  if (!row) return undefined;
  if (row.request !== request)
    throw wrongState('This Idempotency-Key was used for a different request');
  return { id: row.recordId ?? '', conflicts: row.conflicts ? fromJson(row.conflicts) : [] };
}

export async function saveReceipt(
  { db, caller, now }: Context,
  { key, request }: KeyedRequest,
  recordId: string | undefined,
  conflicts: ScoreConflict[] = []
): Promise<void> {
  const shared = { userId: caller.userId, key, atMs: now };
  await insertReceipt(db, { ...shared, request, recordId: recordId ?? null });
  if (recordId && conflicts.length > 0) {
    await db
      .insertInto('receiptConflicts')
      .values({ ...shared, recordId, conflicts: toJson(conflicts) })
      .execute();
  }
}

/** Conflicts quote a record's notes, so they go when it does. */
export async function forgetConflicts(db: Db, recordIds: string[]): Promise<void> {
  if (recordIds.length > 0)
    await db.deleteFrom('receiptConflicts').where('recordId', 'in', recordIds).execute();
}

export async function dropOldReceipts(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom('receipts')
    .where('atMs', '<', now - KEPT_MS)
    .execute();
  await db
    .deleteFrom('receiptConflicts')
    .where('atMs', '<', now - KEPT_MS)
    .execute();
}
