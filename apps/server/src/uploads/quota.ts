import { ApiError, DAY_MS, LIMITS } from '@sprout/core';

import { instantOf, type Context } from '../kernel/context';

export async function refuseOverQuota(ctx: Context, size: number): Promise<void> {
  const { used, oldest } = await ctx.db
    .selectFrom('uploads')
    .select(({ fn }) => [
      fn.sum<number | null>('size').as('used'),
      fn.min<string | null>('createdAt').as('oldest'),
    ])
    .where('createdBy', '=', ctx.caller.userId)
    .where('createdAt', '>', instantOf({ now: ctx.now - DAY_MS }))
    // What was stored while the clock ran far ahead must not count until that day comes.
    .where('createdAt', '<', instantOf({ now: ctx.now + DAY_MS }))
    .executeTakeFirstOrThrow();
  if (oldest === null || (used ?? 0) + size <= LIMITS.uploadBytesPerDay) return;
  throw new ApiError('too_many', 'An account may upload at most 1 GB a day', {
    retryAfterSeconds: Math.ceil((Date.parse(oldest) + DAY_MS - ctx.now) / 1000),
  });
}
