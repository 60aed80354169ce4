import { randomUUID } from 'node:crypto';

import { ApiError, loginKey, type OutputOf, type User } from '@sprout/core';

import { countGuess, passwordLimit, refuseIfOver } from './attempts';
import { activeMembershipsOf } from './memberships';
import { hashPassword, lockPassword, passwordMatches, storePassword } from './passwords';
import { startSession } from './sessions';
import { openUser } from '../access';
import type { Tables } from '../db/tables';
import { instantOf, type Context } from '../kernel/context';
import { anyone, read, write } from '../kernel/handler';
import { termsOfPrincipal } from '../terms/store';

type UserRow = Tables['users'];

const presentUser = ({ id, displayName, phoneOrEmail, createdAt }: UserRow): User => ({
  id,
  displayName,
  phoneOrEmail,
  createdAt,
});

const findUser = ({ db }: Context, key: string): Promise<UserRow | undefined> =>
  db.selectFrom('users').selectAll().where('loginKey', '=', key).executeTakeFirst();

const ownRow = ({ db, caller }: Context): Promise<UserRow> =>
  db.selectFrom('users').selectAll().where('id', '=', caller.userId).executeTakeFirstOrThrow();

const describeCaller = async (ctx: Context): Promise<OutputOf<'getMe'>> => ({
  user: presentUser(await ownRow(ctx)),
  memberships: await activeMembershipsOf(ctx.db, ctx.caller.userId),
  terms: await termsOfPrincipal(ctx.db, ctx.caller.userId),
});

export const userHandlers = {
  ...write('register', {
    prepare: (_ctx, { password }) => hashPassword(password),
    allow: anyone,
    async run(ctx, { displayName, phoneOrEmail }, _subject, passwordHash) {
      const key = loginKey(phoneOrEmail) ?? phoneOrEmail;
      if (await findUser(ctx, key)) {
        const message = 'This phone number or e-mail address already has an account';
        throw new ApiError('wrong_state', message, { fields: { phoneOrEmail: message } });
      }
      const user = {
        id: randomUUID(),
        loginKey: key,
        phoneOrEmail,
        displayName,
        passwordHash,
        createdAt: instantOf(ctx),
      };
      await ctx.db.insertInto('users').values(user).execute();
      return { token: await startSession(ctx.db, user.id, ctx.now), user: presentUser(user) };
    },
    again: null,
  }),

  ...write('login', {
    async prepare(ctx, { phoneOrEmail, password }) {
      const key = loginKey(phoneOrEmail) ?? phoneOrEmail;
      const limit = passwordLimit(key, ctx.address);
      await refuseIfOver(ctx, limit);
      const stored = (await findUser(ctx, key))?.passwordHash;
      return {
        key,
        limit,
        provenHash: (await passwordMatches(stored, password)) ? stored : undefined,
      };
    },
    allow: anyone,
    async run(ctx, _input, _subject, { key, limit, provenHash }) {
      // The password may have been changed while the hash was being checked.
      await lockPassword(ctx.db, key);
      const user = await findUser(ctx, key);
      const right = user !== undefined && user.passwordHash === provenHash;
      await countGuess(ctx, [limit], right);
      if (!right) return new ApiError('unauthenticated', 'Wrong phone number, e-mail or password');
      return { token: await startSession(ctx.db, user.id, ctx.now), user: presentUser(user) };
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
      const user = await ownRow(ctx);
      const limit = passwordLimit(user.loginKey, ctx.address);
      await refuseIfOver(ctx, limit);
      const right = await passwordMatches(user.passwordHash, currentPassword);
      return { user, limit, newHash: right ? await hashPassword(newPassword) : undefined };
    },
    allow: anyone,
    async run(ctx, _input, _subject, { user, limit, newHash }) {
      await lockPassword(ctx.db, user.loginKey);
      const right = newHash !== undefined && (await ownRow(ctx)).passwordHash === user.passwordHash;
      await countGuess(ctx, [limit], right);
      if (!right) {
        const message = 'That is not your current password';
        return new ApiError('no_access', message, { fields: { currentPassword: message } });
      }
      return storePassword(ctx.db, user.id, newHash, ctx.caller.tokenHash);
    },
  }),

  ...read('getMe', { allow: anyone, run: describeCaller }),

  ...read('getUser', {
    allow: (ctx, { id }) => openUser(ctx, id),
    run: (_ctx, _input, user) => presentUser(user),
  }),

  ...write('updateMe', {
    allow: anyone,
    async run(ctx, { displayName }) {
      if (displayName)
        await ctx.db
          .updateTable('users')
          .set({ displayName })
          .where('id', '=', ctx.caller.userId)
          .execute();
      return describeCaller(ctx);
    },
    again: 'getMe',
  }),
};
