import { randomUUID } from 'node:crypto';

import { ApiError, badField, type OutputOf } from '@sprout/core';

import { claimLogin, findAccount, readLogin, storeNumber, type UserRow } from './logins';
import {
  checkOwnPassword,
  checkPassword,
  hashPassword,
  normalised,
  provenAccount,
  storePassword,
  wrongPassword,
} from './passwords';
import { startSession } from './sessions';
import { presentUser } from './users';
import { instantOf, type Context } from '../kernel/context';
import { anyone, write } from '../kernel/handler';

export const signIn = async ({ db, now }: Context, user: UserRow): Promise<OutputOf<'login'>> => ({
  token: await startSession(db, user.id, now),
  user: presentUser(user),
});

export const wasResetByCode = async ({ db, caller }: Context): Promise<boolean> =>
  (await db
    .selectFrom('resetAccounts')
    .selectAll()
    .where('userId', '=', caller.userId)
    .executeTakeFirst()) !== undefined;

export const signInHandlers = {
  ...write('register', {
    prepare: (_ctx, { password }) => hashPassword(password),
    allow: anyone,
    async run(ctx, input, _subject, passwordHash) {
      const id = randomUUID();
      const user = {
        id,
        ...(await claimLogin(ctx.db, id, input)),
        displayName: input.displayName,
        passwordHash,
        createdAt: instantOf(ctx),
      };
      await ctx.db.insertInto('users').values(user).execute();
      await storeNumber(ctx.db, id, input);
      return signIn(ctx, user);
    },
    again: null,
  }),

  ...write('login', {
    async prepare(ctx, input) {
      const user = await findAccount(ctx.db, input);
      const account = user?.id ?? readLogin(input).key;
      return checkPassword(ctx, account, user?.passwordHash, input.password);
    },
    allow: anyone,
    async run(ctx, _input, _subject, check) {
      const user = await provenAccount(ctx, check);
      if (!user) return new ApiError('unauthenticated', 'Wrong phone number, e-mail or password');
      return signIn(ctx, user);
    },
    again: null,
  }),

  ...write('logout', {
    allow: anyone,
    async run({ db, caller }) {
      await db.deleteFrom('sessions').where('tokenHash', '=', caller.tokenHash).execute();
    },
  }),

  ...write('changePassword', {
    async prepare(ctx, { currentPassword, newPassword }) {
      const check = await checkOwnPassword(ctx, currentPassword);
      return { check, newHash: check.provenHash && (await hashPassword(newPassword)) };
    },
    allow: anyone,
    async run(ctx, { currentPassword, newPassword }, _subject, { check, newHash }) {
      const user = await provenAccount(ctx, check);
      if (!user || !newHash) return wrongPassword('currentPassword');
      if (normalised(newPassword) === normalised(currentPassword) && (await wasResetByCode(ctx)))
        throw badField('newPassword', 'Choose a different password from your current one');
      return storePassword(ctx.db, user.id, newHash, ctx.caller.tokenHash);
    },
  }),

  ...write('changeLogin', {
    prepare: (ctx, { password }) => checkOwnPassword(ctx, password),
    allow: anyone,
    async run(ctx, input, _subject, check) {
      const user = await provenAccount(ctx, check);
      if (!user) return wrongPassword('password');
      const login = await claimLogin(ctx.db, user.id, input);
      await ctx.db.updateTable('users').set(login).where('id', '=', user.id).execute();
      return storeNumber(ctx.db, user.id, input);
    },
  }),
};
