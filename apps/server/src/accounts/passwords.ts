import { hash, verify } from '@node-rs/argon2';
import { z } from 'zod';

import { loginKey, notFound, parseInput, passwordField } from '@sprout/core';

import { lock, type Db } from '../db/database';
import type { Services } from '../kernel/context';

// The same password typed on two keyboards can arrive composed in two ways.
const normalised = (password: string): string => password.normalize('NFKC');

/** Argon2id with 19 MB and two passes, on libuv's threads. */
export const hashPassword = (password: string): Promise<string> =>
  hash(normalised(password), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

/** With no stored hash it does the same work, so that time does not tell which accounts exist. */
export const passwordMatches = (stored: string | undefined, password: string): Promise<boolean> =>
  stored === undefined
    ? hashPassword(password).then(() => false)
    : verify(stored, normalised(password));

/** Sign-ins and changes of password take turns, so that no token outlives the password behind it. */
export const lockPassword = (db: Db, key: string): Promise<void> => lock(db, `password ${key}`);

/** Stores a new hash, and ends every token but the one named. */
export async function storePassword(
  db: Db,
  userId: string,
  passwordHash: string,
  keptTokenHash: string = ''
): Promise<void> {
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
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
  parseInput(z.object({ password: passwordField }), { password });
  const user = await database.reader
    .selectFrom('users')
    .select(['id', 'loginKey'])
    .where('loginKey', '=', loginKey(phoneOrEmail) ?? '')
    .executeTakeFirst();
  if (!user) throw notFound('account');
  const passwordHash = await hashPassword(password);
  await database.write(async db => {
    await lockPassword(db, user.loginKey);
    await storePassword(db, user.id, passwordHash);
  });
}
