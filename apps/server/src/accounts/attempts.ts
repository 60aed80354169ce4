import { randomUUID } from 'node:crypto';

import ipaddr from 'ipaddr.js';

import { ApiError, DAY_MS, HOUR_MS } from '@sprout/core';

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

const WEEK_MS = 7 * DAY_MS;
/** How far the clocks of two server processes may differ. */
const SKEW_MS = 60_000;

/** One subscriber has a whole IPv6 /64 to pick addresses from. */
function networkOf(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return 'parts' in parsed ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

export const passwordLimit = (account: string, address: string): AttemptLimit => ({
  bucket: sha256(`password ${account} ${networkOf(address)}`),
  most: 10,
  windowMs: HOUR_MS / 4,
  message: 'Too many wrong passwords: the limit is 10 in 15 minutes',
});

const codeLimit = (
  kind: string,
  whose: string,
  most: number,
  period: 'an hour' | 'a week'
): AttemptLimit => ({
  bucket: sha256(`${kind} ${whose} ${period}`),
  most,
  windowMs: period === 'a week' ? WEEK_MS : HOUR_MS,
  message: `Too many wrong ${kind} codes: the limit is ${most.toLocaleString('en')} in ${period}`,
});

/** The weekly limit leaves 300 families on one Wi-Fi five slips of the finger each. */
export const inviteLimits = (userId: string, address: string): AttemptLimit[] => [
  codeLimit('invite', `account ${userId}`, 10, 'an hour'),
  codeLimit('invite', `address ${networkOf(address)}`, 200, 'an hour'),
  codeLimit('invite', `address ${networkOf(address)}`, 1500, 'a week'),
];

export const resetLimits = (account: string, address: string): AttemptLimit[] => [
  codeLimit('reset', `account ${account}`, 10, 'an hour'),
  codeLimit('reset', `address ${networkOf(address)}`, 200, 'an hour'),
];

export async function refuseIfOver(
  { db, now }: Context,
  { bucket, most, windowMs, message }: AttemptLimit
): Promise<void> {
  const blocking = await db
    .selectFrom('failedAttempts')
    .select('atMs')
    .where('bucket', '=', bucket)
    .where('atMs', '>', now - windowMs)
    // Failures from a time when the clock was ahead lock nobody out.
    .where('atMs', '<=', now + SKEW_MS)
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
    .where('atMs', '<', now - WEEK_MS)
    .execute();
}
