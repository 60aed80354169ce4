import {
  ApiError,
  badField,
  dimensionScoresOf,
  entriesOf,
  lowItems,
  overallTotal,
  percentOf,
  unscoredIds,
  wrongState,
  type Dimension,
  type Entries,
  type OutputOf,
} from '@sprout/core';

import { openToWrite, versionOf } from './drafts';
import { readRecord, type RecordRow } from './store';
import { openLocked } from '../../access';
import { fromJson, toJson } from '../../db/tables/common';
import { audit } from '../../kernel/audit';
import { instantOf, nextSeq, todayAt, type Context, type WriteContext } from '../../kernel/context';
import { write } from '../../kernel/handler';
import { markNextRepeats, raiseActionItems } from '../actions/raise';
import { actionItemsOf } from '../actions/store';
import { enterInLedger } from '../dashboard/ledger';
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

async function submit(ctx: WriteContext, draft: RecordRow, sentDay?: string): Promise<void> {
  const today = todayAt(ctx, draft.kindergartenId);
  if (sentDay !== undefined && sentDay > today)
    throw badField('completedOn', `Must not be later than today, ${today}`);
  const template = await versionOf(ctx, draft);
  const { dimensions } = template;
  const entries = entriesOf(fromJson(draft.scores));
  refuseIncomplete(dimensions, entries);

  const revision = await beginChange(ctx.db, draft.kindergartenId);
  const low = lowItems(dimensions, entries);
  const day = draft.completedOn ?? sentDay ?? today;
  const changes = {
    status: 'submitted' as const,
    submittedAt: instantOf(ctx),
    completedOn: day,
    day,
    seq: draft.completedOn === null ? nextSeq(ctx) : draft.seq,
    outcome: toJson({
      percent: percentOf(overallTotal(dimensions, entries)),
      dimensionScores: dimensionScoresOf(dimensions, entries),
      lowItemIds: low.map(item => item.id),
    }),
  };
  await ctx.db.updateTable('qualityRecords').set(changes).where('id', '=', draft.id).execute();

  const record = { ...draft, ...changes };
  await enterInLedger(ctx.db, { record, template, entries, revision, weight: 1 });
  await raiseActionItems(ctx, record, low, entries);
  await markNextRepeats(ctx.db, record);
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
    async run(ctx, { id, completedOn }, record) {
      if (record.status === 'draft') await submit(ctx, record, completedOn);
      return readSubmitted(ctx, { id });
    },
    again: readSubmitted,
  }),

  ...write('reopenQualityRecord', {
    allow: (ctx, { id }) => openLocked(ctx, 'qualityRecords', id, 'quality.manage'),
    async run(ctx, { id }, record) {
      if (record.status === 'draft') throw wrongState('This record is a draft already');
      const template = await versionOf(ctx, record);
      const entries = entriesOf(fromJson(record.scores));
      const revision = await beginChange(ctx.db, record.kindergartenId);
      await ctx.db
        .updateTable('qualityRecords')
        .set({ status: 'draft', submittedAt: null, outcome: null })
        .where('id', '=', id)
        .execute();
      await enterInLedger(ctx.db, { record, template, entries, revision, weight: -1 });
      await markNextRepeats(ctx.db, record);
      await audit(ctx, record.kindergartenId, 'qualityRecord.reopen', id, record.classId);
      return readRecord(ctx, { id });
    },
    again: 'getQualityRecord',
  }),
};
