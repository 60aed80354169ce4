import { noAccess, wrongState } from '@sprout/core';

import { openToChange, openToWrite, refuseSubmitted } from './guards';
import { isCorrection, type RecordRow } from './store';
import { cancelCorrection } from './submit';
import { can } from '../../access';
import { holdsWorkOfOthers } from '../../db/authorship';
import { fromJson } from '../../db/tables/common';
import { audit } from '../../kernel/audit';
import type { WriteContext } from '../../kernel/context';
import { write } from '../../kernel/handler';
import { demandAuthor, refuseLateDeletion } from '../../kernel/own-deletion';
import { forgetConflicts } from '../../kernel/receipts';
import { detachAll } from '../../uploads/attachments';
import { dropActionItems, followRecord } from '../actions/raise';
import { beginChange } from '../revision';
import { noteExcused } from '../schedule/excuse';

/** It follows `beginChange`. */
async function deleteRecord(ctx: WriteContext, record: RecordRow, reason?: string): Promise<void> {
  const { id } = record;
  await detachAll(ctx, 'qualityRecords', [id]);
  await forgetConflicts(ctx.db, [id]);
  await ctx.db.deleteFrom('qualityRecords').where('id', '=', id).execute();
  await noteExcused(ctx.db, [record], reason);
}

export const removalHandlers = {
  ...write('deleteQualityRecord', {
    async allow(ctx, input) {
      const record = await openToWrite(ctx, input);
      if (!can(ctx.caller, 'draft.discardAny', record.scope)) demandAuthor(ctx, record);
      return record;
    },
    async run(ctx, { id }, record) {
      const { kindergartenId, classId } = record;
      refuseSubmitted(record);
      if (!can(ctx.caller, 'draft.discardAny', record.scope)) {
        if (holdsWorkOfOthers(fromJson(record.authorship), ctx.caller.userId)) throw noAccess();
        refuseLateDeletion(ctx, record);
      }
      if (isCorrection(record)) {
        await cancelCorrection(ctx, record);
        await audit(ctx, kindergartenId, 'qualityRecord.cancelCorrection', id, classId);
      } else {
        await beginChange(ctx.db, kindergartenId);
        await deleteRecord(ctx, record);
        await audit(ctx, kindergartenId, 'qualityRecord.discard', id, classId);
      }
    },
  }),

  ...write('withdrawQualityRecord', {
    allow: (ctx, input) => openToChange(ctx, input, 'quality.manage'),
    async run(ctx, { id, reason }, record) {
      const { kindergartenId, classId, templateId, completedOn } = record;
      if (completedOn === null)
        throw wrongState('This draft was never submitted. Discard it instead');
      await beginChange(ctx.db, kindergartenId);
      await dropActionItems(ctx, ctx.db.deleteFrom('actionItems').where('recordId', '=', id));
      await deleteRecord(ctx, record, reason);
      await followRecord(ctx.db, record);
      ctx.afterCommit.push(ctx.services.database.scrub);
      const detail = JSON.stringify({ classId, templateId, completedOn, reason });
      await audit(ctx, kindergartenId, 'qualityRecord.withdraw', id, detail);
    },
  }),
};
