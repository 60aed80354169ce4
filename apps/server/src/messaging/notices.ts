import { noAccess } from '@sprout/core';

import { briefly, noticePage, readNotice, seesReaders, selectRecipients } from './notice-queries';
import { demand, open, openIn, openLocked, type Located, type Scope } from '../access';
import { fetchPage, mapPage } from '../db/paging';
import { audit } from '../kernel/audit';
import { authored, type Context } from '../kernel/context';
import { read, write } from '../kernel/handler';
import { demandAuthor, demandRemover } from '../kernel/own-deletion';
import { refuseArchived } from '../roster/guards';

/** The class that a notice is to go to, if it is not for everyone. */
function openAudience(
  ctx: Context,
  { kindergartenId, classId }: Scope
): Promise<Located<'classes'>> | undefined {
  // With no class in the scope, only a right over the whole kindergarten reaches it.
  demand(ctx.caller, 'notice.post', { kindergartenId, classId });
  return classId ? openIn(ctx, kindergartenId, 'classes', classId) : undefined;
}

export const noticeHandlers = {
  ...write('createNotice', {
    allow: openAudience,
    async run(ctx, { id, classId = null, ...fields }, schoolClass) {
      if (schoolClass) refuseArchived(schoolClass, 'class');
      const row = { ...authored(ctx, id), classId, ...fields };
      await ctx.db.insertInto('notices').values(row).execute();
      return readNotice(ctx, row);
    },
    creates: 'notices',
    again: 'getNotice',
  }),

  ...write('updateNotice', {
    async allow(ctx, input) {
      const notice = await openLocked(ctx, 'notices', input.id, 'notice.post');
      demandAuthor(ctx, notice);
      const { classId = notice.classId } = input;
      return {
        notice,
        classId,
        schoolClass: await openAudience(ctx, { ...notice.scope, classId }),
      };
    },
    async run(ctx, input, { notice, classId, schoolClass }) {
      if (schoolClass) refuseArchived(schoolClass, 'class');
      const { id, title = notice.title, body = notice.body } = input;
      await ctx.db
        .updateTable('notices')
        .set({ classId, title, body })
        .where('id', '=', id)
        .execute();
      if (title !== notice.title || body !== notice.body)
        await ctx.db.deleteFrom('noticeReads').where('noticeId', '=', id).execute();
      return readNotice(ctx, notice);
    },
    again: 'getNotice',
  }),

  ...read('listNotices', {
    allow: (ctx, { kindergartenId }) => demand(ctx.caller, 'kindergarten.read', { kindergartenId }),
    async run(ctx, { kindergartenId, brief, ...asked }) {
      const page = await noticePage(ctx, kindergartenId, asked);
      return brief ? mapPage(page, notice => briefly(ctx.caller, notice)) : page;
    },
  }),

  ...read('getNotice', { allow: (ctx, { id }) => open(ctx, 'notices', id), run: readNotice }),

  ...write('deleteNotice', {
    allow: async (ctx, { id }) => demandRemover(ctx, await open(ctx, 'notices', id)),
    async run(ctx, { id }, { kindergartenId }) {
      await ctx.db.deleteFrom('notices').where('id', '=', id).execute();
      await audit(ctx, kindergartenId, 'notice.takeDown', id);
      ctx.afterCommit.push(ctx.services.database.scrub);
    },
  }),

  ...write('markNoticeRead', {
    allow: (ctx, { id }) => open(ctx, 'notices', id),
    async run({ db, caller }, { id }) {
      await db
        .insertInto('noticeReads')
        .values({ noticeId: id, userId: caller.userId })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    },
  }),

  ...read('listNoticeNonReaders', {
    async allow(ctx, { id }) {
      const notice = await open(ctx, 'notices', id);
      if (!seesReaders(ctx.caller, notice)) throw noAccess();
      return notice;
    },
    async run({ db }, { id, ...page }, { kindergartenId, classId }) {
      const query = selectRecipients(db, kindergartenId, classId)
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select(['users.id', 'displayName', 'seq'])
        .where(
          'users.id',
          'not in',
          db.selectFrom('noticeReads').select('userId').where('noticeId', '=', id)
        );
      return mapPage(
        await fetchPage(query, page, { by: ['seq', 'users.id'] }),
        ({ seq: _seq, ...person }) => person
      );
    },
  }),
};
