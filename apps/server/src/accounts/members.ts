import { extentOf, type Membership } from '@sprout/core';

import { refuseDeletedAccount } from './erasure';
import { barCodes } from './invite-store';
import { endMembership } from './leaving';
import { lockAsManager } from './managing';
import {
  addToClasses,
  classesOfMember,
  presentMembership,
  readMembership,
  selectMemberships,
} from './memberships';
import { can, demandReach, findReach, open, within, type Caller, type Located } from '../access';
import { membersWithin } from '../access/people';
import { fetchPage, mapPage } from '../db/paging';
import { audit } from '../kernel/audit';
import type { Context, WriteContext } from '../kernel/context';
import { anyone, read, write } from '../kernel/handler';
import { releaseActionItems } from '../quality/actions/release';
import { demandClassesOf } from '../roster/guards';

const BY_JOINING = { by: ['memberships.seq', 'memberships.id'] };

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

/** Adds to each parent the children of theirs whom the caller may see. */
async function withChildren(
  { db, caller }: Context,
  kindergartenId: string,
  members: Membership[]
): Promise<Membership[]> {
  const parents = new Set(members.filter(({ role }) => extentOf('child.read', role) === 'child'));
  if (parents.size === 0) return members;
  const links = await db
    .selectFrom('guardianships')
    .innerJoin('children', 'children.id', 'childId')
    .select(['userId', 'children.id', 'name'])
    .where(
      'userId',
      'in',
      [...parents].map(parent => parent.userId)
    )
    .where('kindergartenId', '=', kindergartenId)
    .where(within(findReach(caller, 'child.read', kindergartenId), 'classId', 'childId'))
    .orderBy('sortName')
    .orderBy('children.id')
    .execute();
  const childrenOf = ({ userId }: Membership): Membership['children'] =>
    links.filter(link => link.userId === userId).map(({ id, name }) => ({ id, name }));
  return members.map(member =>
    parents.has(member) ? { ...member, children: childrenOf(member) } : member
  );
}

async function setClasses(
  ctx: WriteContext,
  { id, kindergartenId, userId }: Located<'memberships'>,
  classIds: string[]
): Promise<void> {
  const { db } = ctx;
  await demandClassesOf(db, kindergartenId, classIds);
  const left = (await classesOfMember(db, id)).filter(classId => !classIds.includes(classId));
  await db.deleteFrom('memberClasses').where('membershipId', '=', id).execute();
  await addToClasses(db, id, classIds);
  if (left.length === 0) return;
  await barCodes(ctx, userId, { kindergartenId, only: ['classId', left] });
  await releaseActionItems(ctx, kindergartenId);
}

export const memberHandlers = {
  ...read('listMemberships', {
    allow: (ctx, { kindergartenId }) =>
      demandReach(ctx.caller, 'member.seeParents', kindergartenId),
    async run(ctx, { kindergartenId, role, status, classId, ...page }, reach) {
      let query = selectMemberships(ctx.db)
        .where('memberships.kindergartenId', '=', kindergartenId)
        .where(membersWithin(reach));
      if (classId) {
        const inClass = ctx.db
          .selectFrom('memberClasses')
          .select('membershipId')
          .where('classId', '=', classId)
          .where(within(reach, 'classId'));
        query = query.where('memberships.id', 'in', inClass);
      }
      if (role) query = query.where('role', '=', role);
      if (status) query = query.where('status', '=', status);
      const { items, nextCursor } = await fetchPage(query, page, BY_JOINING);
      const members = items.map(row => asSeenBy(ctx.caller, presentMembership(row)));
      return { items: await withChildren(ctx, kindergartenId, members), nextCursor };
    },
  }),

  ...read('getMembership', {
    allow: (ctx, { id }) => open(ctx, 'memberships', id),
    run: async ({ db, caller }, { id }) => asSeenBy(caller, await readMembership(db, id)),
  }),

  ...read('listRemovals', {
    allow: anyone,
    async run({ db, caller }, page) {
      const query = selectMemberships(db)
        .where('userId', '=', caller.userId)
        .where('status', '=', 'removed');
      return mapPage(
        await fetchPage(query, page, BY_JOINING),
        ({ id, kindergartenName, role }) => ({ id, kindergartenName, role })
      );
    },
  }),

  ...write('updateMembership', {
    async allow(ctx, { id }) {
      await lockAsManager(
        ctx,
        (await open(ctx, 'memberships', id, 'member.manage')).kindergartenId
      );
      return open(ctx, 'memberships', id);
    },
    async run(ctx, { id, status, classIds }, member) {
      const { db } = ctx;
      if (status === 'removed' && member.status === 'active') await endMembership(ctx, member);
      if (status === 'active') {
        await refuseDeletedAccount(db, member.userId);
        await db.updateTable('memberships').set({ status }).where('id', '=', id).execute();
      }
      if (classIds) await setClasses(ctx, member, classIds);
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
