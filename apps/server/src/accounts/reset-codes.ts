import { randomInt } from 'node:crypto';

import { ApiError, extentOf, LIMITS, nameKey, wrongState } from '@sprout/core';

import { countGuess, refuseIfOver, resetLimits } from './attempts';
import { findAccount, readLogin } from './logins';
import { findMember } from './memberships';
import { hashPassword, lockPassword, storePassword } from './passwords';
import { sha256 } from './sessions';
import { signIn, wasResetByCode } from './sign-in';
import { open } from '../access';
import type { Db } from '../db/database';
import { audit } from '../kernel/audit';
import { instantOf, type WriteContext } from '../kernel/context';
import { anyone, write } from '../kernel/handler';

const LIFETIME_MS = LIMITS.resetMinutes * 60_000;
/** No look-alikes, since it is read out or copied by hand. */
const CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomGroups = (count: number): string =>
  Array.from({ length: count }, () =>
    Array.from({ length: 4 }, () => CHARACTERS[randomInt(CHARACTERS.length)]).join('')
  ).join('-');

const hashOf = (code: string): string => sha256(nameKey(code).replace(/\p{Pd}/gu, ''));

/** Whoever makes a code could use it, so it must open nothing that a principal there lacks. */
async function reasonAgainst(
  db: Db,
  userId: string,
  membershipId: string
): Promise<string | undefined> {
  const held = await db
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  const member = held.find(({ id }) => id === membershipId);
  if (member?.status !== 'active') return 'Somebody who was removed cannot be given a code.';
  if (
    held.some(
      each => extentOf('member.manage', each.role) || each.kindergartenId !== member.kindergartenId
    )
  )
    return 'This account is a principal’s, or is used in another kindergarten too. Only whoever runs the server can reset it.';
  return undefined;
}

/** Comes before the caller creates a kindergarten, or joins the one named. */
export async function demandOwnPassword(ctx: WriteContext, kindergartenId?: string): Promise<void> {
  const { db, caller } = ctx;
  // A code that is used at this moment either ends the caller's token, or sees the new membership.
  await lockPassword(db, caller.userId);
  if (!(await wasResetByCode(ctx))) return;
  const own = await db
    .selectFrom('memberships')
    .select('kindergartenId')
    .where('userId', '=', caller.userId)
    .execute();
  if (own.some(member => member.kindergartenId === kindergartenId)) return;
  throw wrongState(
    'Your password was last set with a principal’s code. Change it first, under Account, and then try again.'
  );
}

export const resetCodeHandlers = {
  ...write('createResetCode', {
    async allow(ctx, { id }) {
      const member = await open(ctx, 'memberships', id, 'member.manage');
      const reason = await reasonAgainst(ctx.db, member.userId, id);
      if (reason) throw new ApiError('no_access', reason);
      return member;
    },
    async run(ctx, { id: membershipId }, { userId, kindergartenId }) {
      const code = randomGroups(2);
      const row = {
        membershipId,
        codeHash: hashOf(code),
        createdBy: ctx.caller.userId,
        createdMs: ctx.now,
      };
      await ctx.db
        .insertInto('resetCodes')
        .values({ userId, ...row })
        .onConflict(conflict => conflict.column('userId').doUpdateSet(row))
        .execute();
      await audit(ctx, kindergartenId, 'account.resetCode', userId);
      return { code, expiresAt: instantOf({ now: ctx.now + LIFETIME_MS }) };
    },
    again() {
      throw wrongState('A code is shown only once. Ask for a new one.');
    },
  }),

  ...write('redeemResetCode', {
    async prepare(ctx, input) {
      const user = await findAccount(ctx.db, input);
      const limits = resetLimits(user?.id ?? readLogin(input).key, ctx.address);
      for (const limit of limits) await refuseIfOver(ctx, limit);
      return { user, limits, passwordHash: await hashPassword(input.newPassword) };
    },
    allow: anyone,
    async run(ctx, { code }, _subject, { user, limits, passwordHash }) {
      const { db, now } = ctx;
      const userId = user?.id ?? '';
      await lockPassword(db, userId);
      const found = await db
        .selectFrom('resetCodes')
        .innerJoin('memberships', 'memberships.id', 'resetCodes.membershipId')
        .select(['membershipId', 'kindergartenId', 'createdBy', 'createdMs'])
        .where('resetCodes.userId', '=', userId)
        .where('codeHash', '=', hashOf(code))
        .executeTakeFirst();
      const usable =
        found !== undefined &&
        Math.abs(now - found.createdMs) < LIFETIME_MS &&
        !(await reasonAgainst(db, userId, found.membershipId)) &&
        !!(await findMember(db, found.kindergartenId, found.createdBy, 'principal'));
      await countGuess(ctx, limits, usable);
      if (!user || !usable)
        return new ApiError(
          'unauthenticated',
          'That code is wrong, used or expired. Ask your principal for a new one.'
        );

      await storePassword(db, userId, passwordHash);
      await db.insertInto('resetAccounts').values({ userId }).execute();
      const caller = { ...ctx.caller, userId };
      await audit(
        { ...ctx, caller },
        found.kindergartenId,
        'account.reset',
        userId,
        found.createdBy
      );
      return signIn(ctx, user);
    },
    again: null,
  }),
};
