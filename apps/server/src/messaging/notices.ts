import { noAccess } from '@sprout/core';

import { noticePage, readNotice, seesReceipts, selectRecipients } from './notice-queries';
import { demand, open, openIn } from '../access';
import { fetchPage, mapPage } from '../db/paging';
import { authored } from '../kernel/context';
import { read, write } from '../kernel/handler';
import { refuseArchived } from '../roster/guards';

export const noticeHandlers = {
  ...write('createNotice', {
    allow(ctx, { kindergartenId, classId }) {
      // With no class in the scope, only a right over the whole kindergarten reaches it.
      demand(ctx.caller, 'notice.post', { kindergartenId, classId });
      return classId ? openIn(ctx, kindergartenId, 'classes', classId) : undefined;
    },
    async run(ctx, { id, classId = null, ...fields }, schoolClass) {
      if (schoolClass) refuseArchived(schoolClass, 'class');
      const row = { ...authored(ctx, id), classId, ...fields };
      await ctx.db.insertInto('notices').values(row).execute();
      return readNotice(ctx, row);
    },
    creates: 'notices',
    again: 'getNotice',
  }),

  ...read('listNotices', {
    allow: (ctx, { kindergartenId }) => demand(ctx.caller, 'kindergarten.read', { kindergartenId }),
    run: (ctx, { kindergartenId, ...page }) => noticePage(ctx, kindergartenId, page),
  }),

  ...read('getNotice', { allow: (ctx, { id }) => open(ctx, 'notices', id), run: readNotice }),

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
      if (!seesReceipts(ctx.caller, notice)) throw noAccess();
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
