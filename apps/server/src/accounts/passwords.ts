import { hash, verify } from '@node-rs/argon2';
import { z } from 'zod';

import { ApiError, newPasswordField, notFound, parseInput } from '@sprout/core';

import { countGuess, passwordLimit, refuseIfOver } from './attempts';
import { findAccount, type UserRow } from './logins';
import { lock, type Db } from '../db/database';
import type { Context, Services, WriteContext } from '../kernel/context';

// The same password typed on two keyboards can arrive composed in two ways.
export const normalised = (password: string): string => password.normalize('NFKC');

/** Argon2id with 19 MB and two passes, on libuv's threads. */
export const hashPassword = (password: string): Promise<string> =>
  hash(normalised(password), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

/** With no stored hash it does the same work, so that time does not tell which accounts exist. */
const passwordMatches = (stored: string | undefined, password: string): Promise<boolean> =>
  stored === undefined
    ? hashPassword(password).then(() => false)
    : verify(stored, normalised(password));

/** Sign-ins and changes of password take turns, so that no token outlives the password behind it. */
export const lockPassword = (db: Db, userId: string): Promise<void> =>
  lock(db, `password ${userId}`);

export const ownAccount = ({ db, caller }: Context): Promise<UserRow> =>
  db.selectFrom('users').selectAll().where('id', '=', caller.userId).executeTakeFirstOrThrow();

/** A password that was checked before the transaction, since hashing is slow. */
export interface PasswordCheck {
  /** The account's id, or what was typed where there is none. */
  account: string;
  provenHash: string | undefined;
}

export async function checkPassword(
  ctx: Context,
  account: string,
  storedHash: string | undefined,
  password: string
): Promise<PasswordCheck> {
  await refuseIfOver(ctx, passwordLimit(account, ctx.address));
  const right = await passwordMatches(storedHash, password);
  return { account, provenHash: right ? storedHash : undefined };
}

export const checkOwnPassword = async (ctx: Context, password: string): Promise<PasswordCheck> =>
  checkPassword(ctx, ctx.caller.userId, (await ownAccount(ctx)).passwordHash, password);

/** Counts the guess, and answers the account if the password was right and has not changed since. */
export async function provenAccount(
  ctx: WriteContext,
  { account, provenHash }: PasswordCheck
): Promise<UserRow | undefined> {
  await lockPassword(ctx.db, account);
  const user = await ctx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', account)
    .executeTakeFirst();
  const right = user !== undefined && user.passwordHash === provenHash;
  await countGuess(ctx, [passwordLimit(account, ctx.address)], right);
  return right ? user : undefined;
}

export function wrongPassword(field: string): ApiError {
  const message = 'That is not your current password';
  return new ApiError('no_access', message, { fields: { [field]: message } });
}

/** Stores a new hash, and ends any reset code and every token but the one named. */
export async function storePassword(
  db: Db,
  userId: string,
  passwordHash: string,
  keptTokenHash: string = ''
): Promise<void> {
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await db.deleteFrom('resetCodes').where('userId', '=', userId).execute();
  await db.deleteFrom('resetAccounts').where('userId', '=', userId).execute();
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', keptTokenHash)
    .execute();
}

/** The operator's reset of a forgotten password. */
export async function resetPassword(
  { database }: Pick<Services, 'database'>,
  phoneOrEmail: string,
  password: string
): Promise<void> {
  parseInput(z.object({ password: newPasswordField }), { password });
  const user = await findAccount(database.reader, { phoneOrEmail });
  if (!user) throw notFound('account');
  const passwordHash = await hashPassword(password);
  await database.write(async db => {
    await lockPassword(db, user.id);
    await storePassword(db, user.id, passwordHash);
  });
}
