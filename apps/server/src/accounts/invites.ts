import { randomUUID } from 'node:crypto';

import { ApiError, badField, nameKey, type Invite } from '@sprout/core';

import { countGuess, inviteLimits } from './attempts';
import { insertInvites, isUsable, selectInvites } from './invite-store';
import { lockAsManager } from './managing';
import { addToClasses, enrol, readMembership } from './memberships';
import { withPresentGrants } from './sessions';
import { demand, locate, open, openIn } from '../access';
import { demandOwnPassword } from './reset-codes';
import { lookUp } from '../db/look-up';
import { fetchPage, mapPage, newestFirst } from '../db/paging';
import { audit } from '../kernel/audit';
import type { Context, WriteContext } from '../kernel/context';
import { anyone, read, write } from '../kernel/handler';
import { linkGuardian } from '../roster/guardians';
import { lockRoster, refuseArchived } from '../roster/guards';

const readInvite = ({ db }: Context, { id }: { id: string }): Promise<Invite> =>
  selectInvites(db).where('invites.id', '=', id).executeTakeFirstOrThrow();

const inviteInvalid = (): ApiError => new ApiError('invite_invalid', 'Invite invalid');

/** The invite with this code, if it works for the caller. Any other counts as a wrong guess. */
async function tryCode(
  ctx: WriteContext,
  typed: string
): Promise<(Invite & { kindergartenName: string }) | undefined> {
  const { db, caller } = ctx;
  const withCode = selectInvites(db).where('code', '=', nameKey(typed).toUpperCase());
  const named = await withCode.executeTakeFirst();
  if (named) await lockRoster(db, named.kindergartenId);
  const invite = await withCode
    .select(lookUp('kindergartens', 'name', 'invites.kindergartenId').as('kindergartenName'))
    .where(isUsable(ctx))
    .where(
      'invites.id',
      'not in',
      db.selectFrom('inviteBars').select('inviteId').where('userId', '=', caller.userId)
    )
    .executeTakeFirst();
  await countGuess(ctx, inviteLimits(caller.userId, ctx.address), invite !== undefined);
  return invite;
}

export const inviteHandlers = {
  ...write('createInvite', {
    async allow(ctx, { kindergartenId, classId, childId }) {
      demand(ctx.caller, 'member.manage', { kindergartenId });
      await lockAsManager(ctx, kindergartenId);
      return {
        schoolClass: classId ? await openIn(ctx, kindergartenId, 'classes', classId) : undefined,
        child: childId ? await openIn(ctx, kindergartenId, 'children', childId) : undefined,
      };
    },
    async run(ctx, { id = randomUUID(), kindergartenId, role }, { schoolClass, child }) {
      if (child && role !== 'parent')
        throw badField('childId', 'Only a parent invite can name a child');
      if (child && schoolClass && child.classId !== schoolClass.id)
        throw badField('childId', 'This child is in another class');
      if (schoolClass && !child) refuseArchived(schoolClass, 'class');
      await insertInvites(ctx, [
        {
          id,
          kindergartenId,
          role,
          classId: child?.classId ?? schoolClass?.id ?? null,
          childId: child?.id ?? null,
        },
      ]);
      return readInvite(ctx, { id });
    },
    creates: 'invites',
    again: 'getInvite',
  }),

  ...read('listInvites', {
    allow: (ctx, { kindergartenId }) => demand(ctx.caller, 'member.manage', { kindergartenId }),
    async run(ctx, { kindergartenId, usable, used, classId, childId, ...page }) {
      let query = selectInvites(ctx.db)
        .select('invites.seq')
        .where('invites.kindergartenId', '=', kindergartenId);
      if (usable) query = query.where(isUsable(ctx));
      if (used) query = query.where('usedBy', 'is not', null);
      if (classId) query = query.where('invites.classId', '=', classId);
      if (childId) query = query.where('childId', '=', childId);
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

  ...write('previewInvite', {
    allow: anyone,
    async run(ctx, { code }) {
      const invite = await tryCode(ctx, code);
      if (!invite) return inviteInvalid();
      const { kindergartenId, kindergartenName, role, className, childId, childName } = invite;
      return { kindergartenId, kindergartenName, role, className, childId, childName };
    },
    again: null,
  }),

  ...write('redeemInvite', {
    allow: anyone,
    async run(ctx, { code, relation = 'Parent' }) {
      const { db, caller } = ctx;
      const invite = await tryCode(ctx, code);
      const used =
        invite &&
        (await db
          .updateTable('invites')
          .set({ usedBy: caller.userId })
          .where('id', '=', invite.id)
          .returning('id')
          .executeTakeFirst());
      // Revoking does not wait for the roster, so the invite may have gone since it was read.
      if (!invite || !used) return inviteInvalid();

      await demandOwnPassword(ctx, invite.kindergartenId);
      const membershipId = await enrol(ctx, invite.kindergartenId, invite.role);
      const child =
        invite.childId === null ? undefined : await locate(db, 'children', invite.childId);
      if (child) await linkGuardian(ctx, child, { userId: caller.userId, membershipId, relation });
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
