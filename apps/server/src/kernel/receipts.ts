import { DAY_MS, wrongState, type ScoreConflict } from '@sprout/core';

import type { Context } from './context';
import type { Receipt } from './handler';
import type { Db } from '../db/database';
import { precompiled, type Placeholders } from '../db/precompiled';
import type { Tables } from '../db/tables';
import { fromJson, toJson } from '../db/tables/common';

const KEPT_MS = 30 * DAY_MS;

/** An `Idempotency-Key`, and the operation and record that it was sent for. */
export interface KeyedRequest {
  key: string;
  request: string;
  /** The id that the input names, which is nearly always the receipt's too. */
  recordId: string | null;
}

const selectReceipt = (db: Db, { userId, key }: { userId: string; key: string }) =>
  db
    .selectFrom('receipts as r')
    .leftJoin('receiptConflicts as c', join =>
      join.onRef('c.userId', '=', 'r.userId').onRef('c.key', '=', 'r.key')
    )
    .select(['r.request', 'r.recordId', 'c.conflicts'])
    .where('r.userId', '=', userId)
    .where('r.key', '=', key)
    .execute();

const insertReceipt = precompiled((db, row: Placeholders<Tables['receipts']>) =>
  db
    .insertInto('receipts')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .returning('atMs')
    .compile()
);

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

/**
 * Takes a key for this transaction by storing its receipt at once, or answers the receipt that it
 * has already. The database makes a second request with the key wait here for the first to end.
 */
export async function claimKey(ctx: Context, keyed: KeyedRequest): Promise<Receipt | undefined> {
  const stored = await insertReceipt(ctx.db, {
    ...keyed,
    userId: ctx.caller.userId,
    atMs: ctx.now,
  });
  if (stored.length > 0) return undefined;
  // The receipt that stood in the way may just have expired.
  return (await findReceipt(ctx, keyed)) ?? claimKey(ctx, keyed);
}

/** For a refusal that commits: its repeat is tried afresh. */
export async function releaseKey({ db, caller }: Context, { key }: KeyedRequest): Promise<void> {
  await db
    .deleteFrom('receipts')
    .where(eb => eb.and({ userId: caller.userId, key }))
    .execute();
}

/** Adds to a claimed key's receipt what only the write's answer could tell. */
export async function completeReceipt(
  { db, caller, now }: Context,
  keyed: KeyedRequest,
  recordId: string | null = keyed.recordId,
  conflicts: ScoreConflict[] = []
): Promise<void> {
  const own = { userId: caller.userId, key: keyed.key };
  if (recordId !== keyed.recordId) {
    await db
      .updateTable('receipts')
      .set({ recordId })
      .where(eb => eb.and(own))
      .execute();
  }
  if (recordId && conflicts.length > 0) {
    await db
      .insertInto('receiptConflicts')
      .values({ ...own, atMs: now, recordId, conflicts: toJson(conflicts) })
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
