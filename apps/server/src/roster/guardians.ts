import { randomUUID } from 'node:crypto';

import { noAccess, type Guardianship } from '@sprout/core';

import { lockRoster } from './guards';
import { can, demand, open } from '../access';
import { endLinks } from '../accounts/leaving';
import { addToClasses, findMember } from '../accounts/memberships';
import type { Db } from '../db/database';
import { fetchPage, mapPage } from '../db/paging';
import type { Tables } from '../db/tables';
import { audit } from '../kernel/audit';
import { nextSeq, type Context, type WriteContext } from '../kernel/context';
import { read, write } from '../kernel/handler';

const selectGuardianships = (db: Db) =>
  db
    .selectFrom('guardianships')
    .innerJoin('users', 'users.id', 'guardianships.userId')
    .select(['guardianships.id', 'childId', 'userId', 'relation', 'displayName']);

const readGuardianship = ({ db }: Context, { id }: { id: string }): Promise<Guardianship> =>
  selectGuardianships(db).where('guardianships.id', '=', id).executeTakeFirstOrThrow();

interface Guardian {
  id?: string | undefined;
  userId: string;
  membershipId: string;
  relation: string;
}

/** Answers the link's id. One that exists already stays as it is. */
export async function linkGuardian(
  ctx: WriteContext,
  child: Tables['children'],
  { id = randomUUID(), userId, membershipId, relation }: Guardian
): Promise<string> {
  const { db } = ctx;
  const linked = await db
    .selectFrom('guardianships')
    .select('id')
    .where('childId', '=', child.id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (linked) return linked.id;
  await db
    .insertInto('guardianships')
    .values({
      id,
      childId: child.id,
      userId,
      relation,
      createdBy: ctx.caller.userId,
      seq: nextSeq(ctx),
    })
    .execute();
  await db
    .updateTable('memberships')
    .set({ wasLinked: 1 })
    .where('id', '=', membershipId)
    .execute();
  if (!child.archived) await addToClasses(db, membershipId, [child.classId]);
  await audit(ctx, child.kindergartenId, 'guardian.link', child.id, userId);
  return id;
}

export const guardianHandlers = {
  ...write('createGuardianship', {
    async allow(ctx, { childId, userId }) {
      await lockRoster(
        ctx.db,
        (await open(ctx, 'children', childId, 'guardian.link')).kindergartenId
      );
      const child = await open(ctx, 'children', childId, 'guardian.link');
      const member = await findMember(ctx.db, child.kindergartenId, userId, 'parent');
      if (!member) throw noAccess();
      // A teacher links only the parents whom they may see, and never themselves.
      if (userId === ctx.caller.userId && !can(ctx.caller, 'member.manage', child.scope))
        throw noAccess();
      await open(ctx, 'memberships', member.id);
      return { child, membershipId: member.id };
    },
    run: async (ctx, input, { child, membershipId }) =>
      readGuardianship(ctx, { id: await linkGuardian(ctx, child, { ...input, membershipId }) }),
    creates: 'guardianships',
    again: 'getGuardianship',
  }),

  ...read('listGuardianships', {
    allow: (ctx, { childId }) => open(ctx, 'children', childId),
    async run({ db }, { childId, ...page }) {
      const query = selectGuardianships(db).select('seq').where('childId', '=', childId);
      return mapPage(
        await fetchPage(query, page, { by: ['seq', 'guardianships.id'] }),
        ({ seq: _seq, ...link }) => link
      );
    },
  }),

  ...read('getGuardianship', {
    allow: (ctx, { id }) => open(ctx, 'guardianships', id),
    run: readGuardianship,
  }),

  ...write('updateGuardianship', {
    async allow(ctx, { id }) {
      const { userId, scope } = await open(ctx, 'guardianships', id);
      if (userId !== ctx.caller.userId) demand(ctx.caller, 'guardian.link', scope);
    },
    async run(ctx, { id, relation }) {
      if (relation)
        await ctx.db.updateTable('guardianships').set({ relation }).where('id', '=', id).execute();
      return readGuardianship(ctx, { id });
    },
    again: 'getGuardianship',
  }),

  ...write('deleteGuardianship', {
    allow: (ctx, { id }) => open(ctx, 'guardianships', id, 'guardian.link'),
    async run(ctx, _input, { childId, userId, scope: { kindergartenId } }) {
      await lockRoster(ctx.db, kindergartenId);
      await endLinks(ctx, { kindergartenId, userId }, [childId]);
      await audit(ctx, kindergartenId, 'guardian.unlink', childId, userId);
    },
  }),
};
