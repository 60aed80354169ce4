import { hasEnded } from '@sprout/core';

import { can, demandReach, within } from '../access';
import { assessmentNews } from '../assessments/tasks';
import { familyNews } from '../books/family-news';
import { todayAt } from '../kernel/context';
import { read } from '../kernel/handler';
import { noticePage } from '../messaging/notice-queries';
import { countUnread } from '../messaging/threads';
import { qualityTasks } from '../quality/tasks';
import { termsOf } from '../terms/store';

const LATEST_NOTICES = 5;

export const homeHandlers = read('getHome', {
  allow: (ctx, { kindergartenId }) => demandReach(ctx.caller, 'class.read', kindergartenId),
  async run(ctx, { kindergartenId }, reach) {
    const today = todayAt(ctx, kindergartenId);
    const [terms, { classCount }] = await Promise.all([
      termsOf(ctx.db, kindergartenId),
      ctx.db
        .selectFrom('classes')
        .select(({ fn }) => fn.countAll<number>().as('classCount'))
        .where(eb => eb.and({ kindergartenId, archived: 0 }))
        .where(within(reach, 'id'))
        .executeTakeFirstOrThrow(),
    ]);
    const [assessments, quality, unreadMessages, notices, news] = await Promise.all([
      assessmentNews(ctx, kindergartenId, terms),
      qualityTasks(ctx, kindergartenId),
      countUnread(ctx, kindergartenId),
      noticePage(ctx, kindergartenId, { limit: LATEST_NOTICES }),
      familyNews(ctx, kindergartenId),
    ]);
    const lastTerm = terms.at(-1);
    return {
      today,
      classCount,
      termEnded:
        can(ctx.caller, 'term.manage', { kindergartenId }) &&
        (!lastTerm || hasEnded(terms, lastTerm, today)),
      ...assessments,
      quality,
      unreadMessages,
      notices: notices.items,
      ...news,
    };
  },
});
