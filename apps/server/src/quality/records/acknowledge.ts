import { wrongState } from '@sprout/core';

import { openToChange } from './guards';
import { acknowledgementsOf, readRecord } from './store';
import { toJson } from '../../db/tables/common';
import { instantOf } from '../../kernel/context';
import { write } from '../../kernel/handler';

export const acknowledgeHandlers = write('acknowledgeQualityRecord', {
  allow: (ctx, input) => openToChange(ctx, input, 'quality.acknowledge'),
  async run(ctx, { id, reply: sent }, record) {
    if (record.kind !== 'inspection') throw wrongState('Only a visit is acknowledged');
    if (record.submittedAt === null)
      throw wrongState('This visit is being corrected. You can reply once that is done');
    const { userId } = ctx.caller;
    const all = acknowledgementsOf(record);
    const own = all.find(each => each.userId === userId);
    const reply = sent === undefined ? (own?.reply ?? null) : sent?.trim() || null;
    if (!own || own.reply !== reply || own.at < record.submittedAt) {
      const others = all.filter(each => each !== own);
      await ctx.db
        .updateTable('qualityRecords')
        .set({ acknowledgements: toJson([...others, { userId, at: instantOf(ctx), reply }]) })
        .where('id', '=', id)
        .execute();
    }
    return readRecord(ctx, { id });
  },
  again: 'getQualityRecord',
});
