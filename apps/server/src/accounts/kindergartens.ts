import { randomUUID } from 'node:crypto';

import { ApiError, dateIn, type Kindergarten } from '@sprout/core';

import { enrol } from './memberships';
import { withPresentGrants } from './sessions';
import { open, openLocked } from '../access';
import { demandOwnPassword } from './reset-codes';
import { flag } from '../db/database';
import type { Tables } from '../db/tables';
import { fromJson, toJson } from '../db/tables/common';
import { furnishKindergarten } from '../forms/furnish';
import { audit } from '../kernel/audit';
import { instantOf } from '../kernel/context';
import { read, write } from '../kernel/handler';
import { changeSchedules } from '../quality/schedule/checks';

const present = ({
  id,
  name,
  timeZone,
  reviewReports,
  closedDays,
  createdBy,
  createdAt,
}: Tables['kindergartens']): Kindergarten => ({
  id,
  name,
  ownerUserId: createdBy,
  timeZone,
  createdAt,
  reviewReports: reviewReports === 1,
  closedDays: fromJson(closedDays),
});

export const kindergartenHandlers = {
  ...write('createKindergarten', {
    allow({ services }) {
      if (!services.policy.openToNewKindergartens)
        throw new ApiError(
          'no_access',
          'This server takes no new kindergartens. Ask for an invite code.'
        );
    },
    async run(ctx, { id = randomUUID(), name, timeZone }) {
      await demandOwnPassword(ctx);
      const row = {
        id,
        name,
        timeZone,
        reviewReports: flag(false),
        closedDays: toJson<Kindergarten['closedDays']>([]),
        createdBy: ctx.caller.userId,
        createdAt: instantOf(ctx),
      };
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
  ...write('updateKindergarten', {
    allow: (ctx, { id }) => openLocked(ctx, 'kindergartens', id, 'kindergarten.manage'),
    async run(ctx, { id, ...changes }, stored) {
      const before = present(stored);
      const {
        name = before.name,
        timeZone = before.timeZone,
        reviewReports = before.reviewReports,
        closedDays = before.closedDays,
      } = changes;
      const row = {
        name,
        timeZone,
        reviewReports: flag(reviewReports),
        closedDays: toJson(closedDays.toSorted((a, b) => a.from.localeCompare(b.from))),
      };
      const save = (): Promise<unknown> =>
        ctx.db.updateTable('kindergartens').set(row).where('id', '=', id).execute();
      if (row.closedDays === stored.closedDays) await save();
      else await changeSchedules(ctx, { kindergartenId: id }, save);
      await audit(ctx, id, 'kindergarten.change', id, Object.keys(changes).join(' '));
      return present({ ...stored, ...row });
    },
    again: 'getKindergarten',
  }),
};
