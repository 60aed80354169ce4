import { noAccess, wrongState, type Membership } from '@sprout/core';

import {
  addToClasses,
  findMember,
  presentMembership,
  readMembership,
  selectMemberships,
} from './memberships';
import { can, demandReach, open, within, type Caller, type Located } from '../access';
import { fetchPage, mapPage } from '../db/paging';
import { audit } from '../kernel/audit';
import type { WriteContext } from '../kernel/context';
import { read, write } from '../kernel/handler';
import { demandClassesOf, lockRoster } from '../roster/guards';

/** A teacher learns only which of their own classes a parent is in. */
const asSeenBy = (caller: Caller, member: Membership): Membership =>
  member.userId === caller.userId
    ? member
    : {
        ...member,
        classIds: member.classIds.filter(classId =>
          can(caller, 'member.seeParents', { kindergartenId: member.kindergartenId, classId })
        ),
      };

async function endRightsOf(
  { db }: WriteContext,
  { id, kindergartenId, userId, role }: Located<'memberships'>
): Promise<void> {
  if (role === 'parent') {
    const children = db
      .selectFrom('children')
      .select('id')
      .where('kindergartenId', '=', kindergartenId);
    await db
      .deleteFrom('guardianships')
      .where('userId', '=', userId)
      .where('childId', 'in', children)
      .execute();
  }
  if (role === 'principal') {
    const another = await db
      .selectFrom('memberships')
      .select('id')
      .where(eb => eb.and({ kindergartenId, role, status: 'active' }))
      .where('id', '!=', id)
      .executeTakeFirst();
    if (!another) throw wrongState('The last principal cannot be removed');
    await db
      .deleteFrom('invites')
      .where(eb => eb.and({ kindergartenId, createdBy: userId }))
      .where('usedBy', 'is', null)
      .execute();
  }
}

export const memberHandlers = {
  ...read('listMemberships', {
    allow: (ctx, { kindergartenId }) =>
      demandReach(ctx.caller, 'member.seeParents', kindergartenId),
    async run({ db, caller }, { kindergartenId, role, status, classId, ...page }, reach) {
      const inClasses = db
        .selectFrom('memberClasses')
        .select('membershipId')
        .where(within(reach, 'classId'));
      let query = selectMemberships(db).where('memberships.kindergartenId', '=', kindergartenId);
      if (!reach.everything)
        query = query
          .where('role', '=', 'parent')
          .where('status', '=', 'active')
          .where('memberships.id', 'in', inClasses);
      if (classId)
        query = query.where('memberships.id', 'in', inClasses.where('classId', '=', classId));
      if (role) query = query.where('role', '=', role);
      if (status) query = query.where('status', '=', status);
      const rows = await fetchPage(query, page, { by: ['memberships.seq', 'memberships.id'] });
      return mapPage(rows, row => asSeenBy(caller, presentMembership(row)));
    },
  }),

  ...read('getMembership', {
    allow: (ctx, { id }) => open(ctx, 'memberships', id),
    run: async ({ db, caller }, { id }) => asSeenBy(caller, await readMembership(db, id)),
  }),

  ...write('updateMembership', {
    allow: (ctx, { id }) => open(ctx, 'memberships', id, 'member.manage'),
    async run(ctx, { id, status, classIds }, member) {
      const { db } = ctx;
      await lockRoster(db, member.kindergartenId);
      // Of two principals who remove each other at once, the second has no access by now.
      if (!(await findMember(db, member.kindergartenId, ctx.caller.userId, 'principal')))
        throw noAccess();
      if (classIds) {
        await demandClassesOf(db, member.kindergartenId, classIds);
        await db.deleteFrom('memberClasses').where('membershipId', '=', id).execute();
        await addToClasses(db, id, classIds);
      }
      if (status === 'removed') await endRightsOf(ctx, member);
      if (status)
        await db.updateTable('memberships').set({ status }).where('id', '=', id).execute();
      if (status ?? classIds)
        await audit(
          ctx,
          member.kindergartenId,
          'membership.change',
          id,
          JSON.stringify({ status, classIds })
        );
      return readMembership(db, id);
    },
    again: 'getMembership',
  }),
};
