import { hasEnded } from '@sprout/core';

import { can, demandReach, within } from '../access';
import { assessmentTasks } from '../assessments/tasks';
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
    const terms = await termsOf(ctx.db, kindergartenId);
    const lastTerm = terms.at(-1);
    const { classCount } = await ctx.db
      .selectFrom('classes')
      .select(({ fn }) => fn.countAll<number>().as('classCount'))
      .where(eb => eb.and({ kindergartenId, archived: 0 }))
      .where(within(reach, 'id'))
      .executeTakeFirstOrThrow();
    return {
      today,
      classCount,
      termEnded:
        can(ctx.caller, 'term.manage', { kindergartenId }) &&
        (!lastTerm || hasEnded(terms, lastTerm, today)),
      assessments: await assessmentTasks(ctx, kindergartenId, terms),
      quality: await qualityTasks(ctx, kindergartenId),
      unreadMessages: await countUnread(ctx, kindergartenId),
      notices: (await noticePage(ctx, kindergartenId, { limit: LATEST_NOTICES })).items,
    };
  },
});
