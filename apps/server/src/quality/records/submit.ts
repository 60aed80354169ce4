import {
  ApiError,
  entriesOf,
  overallTotal,
  refuseUnseen,
  unscoredIds,
  wrongState,
  type Dimension,
  type Entries,
  type OutputOf,
} from '@sprout/core';

import { openToChange, openToWrite, refuseWrongDay } from './guards';
import { asSubmitted, outcomeOf, versionOf } from './outcome';
import { holdRecordPhotos } from './photos';
import { readRecord, type RecordRow } from './store';
import { fromJson, toJson } from '../../db/tables/common';
import { audit } from '../../kernel/audit';
import { instantOf, nextSeq, todayAt, type Context, type WriteContext } from '../../kernel/context';
import { write } from '../../kernel/handler';
import { followRecord, markRepeats, raiseActionItems } from '../actions/raise';
import { actionItemsOf } from '../actions/store';
import { beginChange } from '../revision';

function refuseIncomplete(dimensions: readonly Dimension[], entries: Entries): void {
  const missing = unscoredIds(dimensions, entries);
  if (missing.length > 0) {
    const items = missing.length === 1 ? '1 item is' : `${missing.length} items are`;
    throw new ApiError('incomplete', `${items} not scored yet`, { missing });
  }
  if (overallTotal(dimensions, entries).of === 0)
    throw new ApiError('incomplete', 'Score at least one item', { missing });
}

/** Takes a record into the submitted ones or out of them, with all that depends on which those are. */
async function changeStatus(
  ctx: WriteContext,
  before: RecordRow,
  changes: Partial<RecordRow>
): Promise<RecordRow> {
  const revision = await beginChange(ctx.db, before.kindergartenId);
  await ctx.db
    .updateTable('qualityRecords')
    .set({ ...changes, revision })
    .where('id', '=', before.id)
    .execute();
  const after = { ...before, ...changes };
  await holdRecordPhotos(ctx, before.id, before, after);
  await followRecord(ctx.db, after);
  return after;
}

async function submit(ctx: WriteContext, draft: RecordRow, sentDay?: string): Promise<void> {
  const today = todayAt(ctx, draft.kindergartenId);
  refuseWrongDay(sentDay, today);
  const template = await versionOf(ctx, draft);
  refuseIncomplete(template.dimensions, entriesOf(fromJson(draft.scores)));

  const day = draft.chosenDay ?? draft.completedOn ?? sentDay ?? today;
  const record = await changeStatus(ctx, draft, {
    status: 'submitted',
    submittedAt: instantOf(ctx),
    completedOn: day,
    day,
    seq: draft.completedOn === null ? nextSeq(ctx) : draft.seq,
    outcome: outcomeOf(template, draft),
    chosenDay: null,
    beforeCorrection: null,
  });
  await raiseActionItems(ctx, record, template);
}

export async function cancelCorrection(ctx: WriteContext, correction: RecordRow): Promise<void> {
  const submitted = await asSubmitted(ctx, correction);
  if (!submitted)
    throw wrongState('An older version of Sprout began this correction. Submit it to finish it');
  const record = await changeStatus(ctx, correction, submitted);
  await markRepeats(ctx.db, record);
}

async function readSubmitted(
  ctx: Context,
  { id }: { id: string }
): Promise<OutputOf<'submitQualityRecord'>> {
  const record = await readRecord(ctx, { id });
  return { record, actionItems: await actionItemsOf(ctx, record) };
}

export const submitHandlers = {
  ...write('submitQualityRecord', {
    allow: openToWrite,
    async run(ctx, { id, completedOn, seen }, record) {
      if (seen) refuseUnseen(seen, await readRecord(ctx, { id }));
      if (record.status === 'draft') await submit(ctx, record, completedOn);
      return readSubmitted(ctx, { id });
    },
    again: readSubmitted,
  }),

  ...write('reopenQualityRecord', {
    allow: (ctx, input) => openToChange(ctx, input, 'quality.manage'),
    async run(ctx, { id }, record) {
      if (record.status === 'draft') throw wrongState('This record is a draft already');
      const { scores, strengths, nextStep, authorship, submittedAt } = record;
      await changeStatus(ctx, record, {
        status: 'draft',
        submittedAt: null,
        outcome: null,
        reopenings: record.reopenings + 1,
        beforeCorrection: toJson({ scores, strengths, nextStep, authorship, submittedAt }),
      });
      await audit(ctx, record.kindergartenId, 'qualityRecord.reopen', id, record.classId);
      return readRecord(ctx, { id });
    },
    again: 'getQualityRecord',
  }),
};
