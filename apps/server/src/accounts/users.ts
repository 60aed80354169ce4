import type { OutputOf, User } from '@sprout/core';

import type { UserRow } from './logins';
import { activeMembershipsOf } from './memberships';
import { ownAccount } from './passwords';
import { openUser } from '../access';
import { type Context, instantOf } from '../kernel/context';
import { anyone, read, write } from '../kernel/handler';
import { termsOfPrincipal } from '../terms/store';

export const presentUser = ({ id, displayName, phoneOrEmail, createdAt }: UserRow): User => ({
  id,
  displayName,
  phoneOrEmail,
  createdAt,
});

const describeCaller = async (ctx: Context): Promise<OutputOf<'getMe'>> => ({
  user: presentUser(await ownAccount(ctx)),
  memberships: await activeMembershipsOf(ctx.db, ctx.caller.userId),
  terms: await termsOfPrincipal(ctx.db, ctx.caller.userId),
  now: instantOf(ctx),
});

export const userHandlers = {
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
