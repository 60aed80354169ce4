import { randomInt, randomUUID } from 'node:crypto';

import { ApiError, badField, DAY_MS, LIMITS, nameKey, noAccess, type Invite } from '@sprout/core';

import { countGuess, inviteLimits } from './attempts';
import { addToClasses, enrol, findMember, readMembership } from './memberships';
import { withPresentGrants } from './sessions';
import { demand, locate, open, openIn } from '../access';
import type { Db } from '../db/database';
import { fetchPage, mapPage, newestFirst } from '../db/paging';
import { audit } from '../kernel/audit';
import { instantOf, nextSeq, type Context } from '../kernel/context';
import { anyone, read, write } from '../kernel/handler';
import { linkGuardian } from '../roster/guardians';
import { lockRoster, refuseArchived } from '../roster/guards';

// No 0, O, 1, I or L.
const CODE_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 6;

const selectInvites = (db: Db) =>
  db
    .selectFrom('invites')
    .leftJoin('classes', 'classes.id', 'invites.classId')
    .leftJoin('children', 'children.id', 'invites.childId')
    .select([
      'invites.id',
      'invites.kindergartenId',
      'code',
      'role',
      'invites.classId',
      'childId',
      'classes.name as className',
      'children.name as childName',
      'expiresAt',
      'usedBy',
    ]);

const readInvite = ({ db }: Context, { id }: { id: string }): Promise<Invite> =>
  selectInvites(db).where('invites.id', '=', id).executeTakeFirstOrThrow();

async function freshCode(db: Db): Promise<string> {
  for (;;) {
    const code = Array.from(
      { length: CODE_LENGTH },
      () => CODE_CHARACTERS[randomInt(CODE_CHARACTERS.length)]
    ).join('');
    if (!(await db.selectFrom('invites').select('id').where('code', '=', code).executeTakeFirst()))
      return code;
  }
}

export const inviteHandlers = {
  ...write('createInvite', {
    async allow(ctx, { kindergartenId, classId, childId }) {
      demand(ctx.caller, 'member.manage', { kindergartenId });
      return {
        schoolClass: classId ? await openIn(ctx, kindergartenId, 'classes', classId) : undefined,
        child: childId ? await openIn(ctx, kindergartenId, 'children', childId) : undefined,
      };
    },
    async run(ctx, { id = randomUUID(), kindergartenId, role }, { schoolClass, child }) {
      const { db, caller } = ctx;
      if (child && role !== 'parent')
        throw badField('childId', 'Only a parent invite can name a child');
      if (child && schoolClass && child.classId !== schoolClass.id)
        throw badField('childId', 'This child is in another class');
      if (schoolClass && !child) refuseArchived(schoolClass, 'class');
      // An invite must not outlive the removal of the principal who is making it.
      await lockRoster(db, kindergartenId);
      if (!(await findMember(db, kindergartenId, caller.userId, 'principal'))) throw noAccess();
      await db
        .insertInto('invites')
        .values({
          id,
          kindergartenId,
          code: await freshCode(db),
          role,
          classId: child?.classId ?? schoolClass?.id ?? null,
          childId: child?.id ?? null,
          expiresAt: instantOf({ now: ctx.now + LIMITS.inviteDays * DAY_MS }),
          usedBy: null,
          createdBy: caller.userId,
          seq: nextSeq(ctx),
        })
        .execute();
      return readInvite(ctx, { id });
    },
    creates: 'invites',
    again: 'getInvite',
  }),

  ...read('listInvites', {
    allow: (ctx, { kindergartenId }) => demand(ctx.caller, 'member.manage', { kindergartenId }),
    async run(ctx, { kindergartenId, usable, ...page }) {
      let query = selectInvites(ctx.db)
        .select('invites.seq')
        .where('invites.kindergartenId', '=', kindergartenId);
      if (usable) query = query.where('usedBy', 'is', null).where('expiresAt', '>', instantOf(ctx));
      return mapPage(
        await fetchPage(query, page, newestFirst('invites')),
        ({ seq: _seq, ...invite }) => invite
      );
    },
  }),

  ...read('getInvite', { allow: (ctx, { id }) => open(ctx, 'invites', id), run: readInvite }),

  ...write('revokeInvite', {
    allow: (ctx, { id }) => open(ctx, 'invites', id, 'member.manage'),
    async run({ db }, { id }) {
      await db.deleteFrom('invites').where('id', '=', id).execute();
    },
  }),

  ...write('redeemInvite', {
    allow: anyone,
    async run(ctx, input) {
      const { db, caller } = ctx;
      const code = nameKey(input.code).toUpperCase();
      const named = await db
        .selectFrom('invites')
        .select('kindergartenId')
        .where('code', '=', code)
        .executeTakeFirst();
      if (named) await lockRoster(db, named.kindergartenId);
      const invite = await db
        .updateTable('invites')
        .set({ usedBy: caller.userId })
        .where('code', '=', code)
        .where('usedBy', 'is', null)
        .where('expiresAt', '>', instantOf(ctx))
        .returningAll()
        .executeTakeFirst();
      await countGuess(ctx, inviteLimits(caller.userId, ctx.address), invite !== undefined);
      if (!invite) return new ApiError('invite_invalid', 'Invite invalid');

      const membershipId = await enrol(ctx, invite.kindergartenId, invite.role);
      const child =
        invite.childId === null ? undefined : await locate(db, 'children', invite.childId);
      if (child)
        await linkGuardian(ctx, child, { userId: caller.userId, membershipId, relation: 'Parent' });
      else if (invite.classId) {
        await addToClasses(db, membershipId, [invite.classId]);
        const detail = JSON.stringify({ addedClassId: invite.classId });
        await audit(ctx, invite.kindergartenId, 'membership.change', membershipId, detail);
      }
      return { membership: await readMembership(db, membershipId) };
    },
    receiptId: ({ membership }) => membership.id,
    async again(ctx, { id }) {
      await open(await withPresentGrants(ctx), 'memberships', id);
      return { membership: await readMembership(ctx.db, id) };
    },
  }),
};
