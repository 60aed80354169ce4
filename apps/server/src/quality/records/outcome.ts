import {
  dimensionScoresOf,
  entriesOf,
  lowItems,
  overallTotal,
  percentOf,
  type QualityTemplate,
} from '@sprout/core';

import type { RecordRow } from './store';
import { fromJson, toJson } from '../../db/tables/common';
import { templateAt } from '../../forms/versions';
import type { Context } from '../../kernel/context';
import { openTemplate } from '../templates';

/** The version that a record is on; the latest while it is a scheduled check that nobody has started. */
export async function versionOf(ctx: Context, record: RecordRow): Promise<QualityTemplate> {
  const { kindergartenId, templateId, templateVersion } = record;
  const version = templateVersion ?? (await openTemplate(ctx, kindergartenId, templateId)).version;
  return templateAt(ctx.db, templateId, version);
}

export function outcomeOf(
  { dimensions }: QualityTemplate,
  { scores }: Pick<RecordRow, 'scores'>
): RecordRow['outcome'] {
  const entries = entriesOf(fromJson(scores));
  return toJson({
    percent: percentOf(overallTotal(dimensions, entries)),
    dimensionScores: dimensionScoresOf(dimensions, entries),
    lowItemIds: lowItems(dimensions, entries).map(item => item.id),
  });
}

/** The changes that turn a correction back into what was submitted. Undefined if that was not kept. */
export async function asSubmitted(
  ctx: Context,
  correction: RecordRow
): Promise<Partial<RecordRow> | undefined> {
  if (correction.beforeCorrection === null) return undefined;
  const before = fromJson(correction.beforeCorrection);
  return {
    ...before,
    status: 'submitted',
    outcome: outcomeOf(await versionOf(ctx, correction), before),
    chosenDay: null,
    beforeCorrection: null,
  };
}
