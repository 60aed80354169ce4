import { randomUUID } from 'node:crypto';

import { ApiError, HOUR_MS } from '@sprout/core';

import { sha256 } from './sessions';
import { lock, type Db } from '../db/database';
import type { Context, WriteContext } from '../kernel/context';

/** A limit on failures, kept in the database so that it holds across server processes. */
export interface AttemptLimit {
  bucket: string;
  most: number;
  windowMs: number;
  message: string;
}

export const passwordLimit = (account: string, address: string): AttemptLimit => ({
  bucket: sha256(`password ${account} ${address}`),
  most: 10,
  windowMs: HOUR_MS / 4,
  message: 'Too many wrong passwords: the limit is 10 in 15 minutes',
});

export const inviteLimits = (userId: string, address: string): AttemptLimit[] =>
  [
    { bucket: `invite account ${userId}`, most: 10 },
    { bucket: `invite address ${address}`, most: 200 },
  ].map(({ bucket, most }) => ({
    bucket: sha256(bucket),
    most,
    windowMs: HOUR_MS,
    message: `Too many wrong invite codes: the limit is ${most} in an hour`,
  }));

export async function refuseIfOver(
  { db, now }: Context,
  { bucket, most, windowMs, message }: AttemptLimit
): Promise<void> {
  const blocking = await db
    .selectFrom('failedAttempts')
    .select('atMs')
    .where('bucket', '=', bucket)
    .where('atMs', '>', now - windowMs)
    .orderBy('atMs', 'desc')
    .limit(1)
    .offset(most - 1)
    .executeTakeFirst();
  if (blocking)
    throw new ApiError('too_many', message, {
      retryAfterSeconds: Math.ceil((blocking.atMs + windowMs - now) / 1000),
    });
}

/**
 * Counts a guess against its limits. Past one it throws, whether or not the guess was right,
 * so that guesses sent all at once learn no more than guesses sent in turn.
 */
export async function countGuess(
  ctx: WriteContext,
  limits: AttemptLimit[],
  right: boolean
): Promise<void> {
  for (const limit of limits) {
    await lock(ctx.db, limit.bucket);
    await refuseIfOver(ctx, limit);
  }
  if (right) return;
  await ctx.db
    .insertInto('failedAttempts')
    .values(limits.map(({ bucket }) => ({ id: randomUUID(), bucket, atMs: ctx.now })))
    .execute();
}

export async function dropOldAttempts(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom('failedAttempts')
    .where('atMs', '<', now - HOUR_MS)
    .execute();
}
