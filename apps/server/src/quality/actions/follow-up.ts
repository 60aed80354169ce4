import {
  entriesOf,
  isLow,
  type ActionItem,
  type QualityRecord,
  type QualityResult,
  type QualityTemplate,
} from '@sprout/core';

import { presentActions, selectActions } from './store';
import type { Context } from '../../kernel/context';
import { findNeighbour, type RecordPosition } from '../records/store';
import { itemsOf } from '../templates';

/** The newest, which are the ones that a form shows. */
const MOST_TO_CHECK = 500;

/** What the next visit to a place should look at: open action items, and fixes that no visit has seen. */
export async function actionsToCheck(ctx: Context, { id }: { id: string }): Promise<ActionItem[]> {
  const rows = await selectActions(ctx.db)
    .where('a.classId', '=', id)
    .where('a.templateId', 'is not', null)
    .where('a.settledOn', 'is', null)
    .orderBy('a.raisedOn', 'desc')
    .orderBy('a.seq', 'desc')
    .limit(MOST_TO_CHECK)
    .execute();
  return presentActions(ctx, rows);
}

type FollowUp = Pick<QualityResult, 'timesLow' | 'settled' | 'mended'>;

/** What a submitted record has shown about earlier findings. */
export async function followUpOf(
  ctx: Context,
  position: RecordPosition,
  record: QualityRecord,
  { dimensions }: QualityTemplate
): Promise<FollowUp> {
  if (record.status === 'draft') return { timesLow: {}, settled: [], mended: [] };
  const { db } = ctx;
  const { id, classId, templateId, day, seq } = position;
  const entries = entriesOf(record.scores);
  const scoredSo = (low: boolean): string[] =>
    itemsOf(dimensions).flatMap(({ id: itemId, maxScore }) => {
      const mark = entries.get(itemId)?.mark;
      return typeof mark === 'number' && isLow(mark, maxScore) === low ? [itemId] : [];
    });
  const [lowIds, goodIds] = [scoredSo(true), scoredSo(false)];
  const here = selectActions(db)
    .where('a.classId', '=', classId)
    .where('a.templateId', '=', templateId)
    .orderBy('a.seq');

  const settled = await here.where('a.settledOn', '=', day).where('a.settledBy', '=', id).execute();
  // Only the latest record can tell how things are now.
  const isLatest = goodIds.length > 0 && !(await findNeighbour(db, 'after', position));
  const mended = isLatest
    ? await here.where('a.status', '=', 'open').where('a.itemId', 'in', goodIds).execute()
    : [];
  const counts =
    lowIds.length > 0
      ? await db
          .selectFrom('actionItems as a')
          .innerJoin('qualityRecords as r', 'r.id', 'a.recordId')
          .select(({ fn }) => ['a.itemId', fn.countAll<number>().as('times')])
          .where(eb => eb.and({ 'a.classId': classId, 'a.templateId': templateId }))
          .where('a.itemId', 'in', lowIds)
          .where(({ eb, refTuple, tuple }) => eb(refTuple('r.day', 'r.seq'), '<=', tuple(day, seq)))
          .groupBy('a.itemId')
          .execute()
      : [];
  return {
    timesLow: Object.fromEntries(counts.map(({ itemId, times }) => [itemId, times])),
    settled: presentActions(ctx, settled),
    mended: presentActions(ctx, mended),
  };
}
