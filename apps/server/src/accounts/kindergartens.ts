import { randomUUID } from 'node:crypto';

import { dateIn, type Kindergarten } from '@sprout/core';

import { enrol } from './memberships';
import { withPresentGrants } from './sessions';
import { open } from '../access';
import type { Tables } from '../db/tables';
import { furnishKindergarten } from '../forms/furnish';
import { instantOf } from '../kernel/context';
import { anyone, read, write } from '../kernel/handler';

const present = ({
  id,
  name,
  timeZone,
  createdBy,
  createdAt,
}: Tables['kindergartens']): Kindergarten => ({
  id,
  name,
  ownerUserId: createdBy,
  timeZone,
  createdAt,
});

export const kindergartenHandlers = {
  ...write('createKindergarten', {
    allow: anyone,
    async run(ctx, { id = randomUUID(), name, timeZone }) {
      const row = { id, name, timeZone, createdBy: ctx.caller.userId, createdAt: instantOf(ctx) };
      await ctx.db.insertInto('kindergartens').values(row).execute();
      await enrol(ctx, id, 'principal');
      await furnishKindergarten(ctx, id, dateIn(timeZone, ctx.now));
      return present(row);
    },
    creates: 'kindergartens',
    again: async (ctx, { id }) =>
      present(await open(await withPresentGrants(ctx), 'kindergartens', id)),
  }),
  ...read('getKindergarten', {
    allow: (ctx, { id }) => open(ctx, 'kindergartens', id),
    run: (_ctx, _input, row) => present(row),
  }),
};
