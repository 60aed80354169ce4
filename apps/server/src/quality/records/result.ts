import { daysBetween, type QualityRecord, type QualityResult } from '@sprout/core';

import { WRITE_ACTIONS } from './guards';
import { maximaOf } from './merge';
import { asSubmitted } from './outcome';
import {
  findNeighbour,
  isCorrection,
  presentOne,
  readRow,
  type NamedRecordRow,
  type RecordPosition,
} from './store';
import { can } from '../../access';
import type { Db } from '../../db/database';
import { fromJson } from '../../db/tables/common';
import { templateAt } from '../../forms/versions';
import type { Context } from '../../kernel/context';
import { followUpOf } from '../actions/follow-up';
import { actionItemsOf } from '../actions/store';
import { closestMatch, itemsOf, readVersions } from '../templates';

/** Those who cannot take part in a correction go on reading the record as it was submitted. */
export async function readShown(ctx: Context, { id }: { id: string }): Promise<QualityRecord> {
  const row = await readRow(ctx.db, id);
  if (!isCorrection(row) || can(ctx.caller, WRITE_ACTIONS[row.kind], row))
    return presentOne(ctx, row);
  const submitted = await presentOne(ctx, { ...row, ...(await asSubmitted(ctx, row)) });
  return { ...submitted, correcting: true };
}

/** The class's record of the matching template that is nearest in date; the earlier of two as near. */
async function findCounterpart(
  db: Db,
  place: RecordPosition,
  { kindergartenId, kind, dimensions }: QualityResult['template']
): Promise<NamedRecordRow | undefined> {
  const used = await db
    .selectFrom('forms as f')
    .select(['f.id as templateId', 'f.version', 'f.archived', 'f.seq'])
    .where('f.kindergartenId', '=', kindergartenId)
    .where('f.kind', '=', kind === 'inspection' ? 'selfcheck' : 'inspection')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('qualityRecords')
          .select('id')
          .where('classId', '=', place.classId)
          .whereRef('templateId', '=', 'f.id')
          .where('status', '=', 'submitted')
      )
    )
    .execute();
  const versions = new Map((await readVersions(db, used)).map(each => [each.templateId, each]));
  const match = closestMatch(itemsOf(dimensions), used, ({ templateId }) =>
    itemsOf(versions.get(templateId)?.dimensions ?? [])
  );
  if (!match) return undefined;

  const there = { ...place, templateId: match.templateId };
  const before = await findNeighbour(db, 'before', there);
  const after = await findNeighbour(db, 'after', there);
  if (!before || !after) return before ?? after;
  return daysBetween(before.day, place.day) <= daysBetween(place.day, after.day) ? before : after;
}

async function compared(
  db: Db,
  row: NamedRecordRow | undefined
): Promise<QualityResult['previous']> {
  if (!row?.outcome) return null;
  const { id, templateName, kind, completedOn, templateId, shownVersion } = row;
  const { percent, dimensionScores } = fromJson(row.outcome);
  const maxima = Object.fromEntries(maximaOf(await templateAt(db, templateId, shownVersion)));
  const scores = fromJson(row.scores);
  return { id, templateName, kind, completedOn, percent, dimensionScores, scores, maxima };
}

export async function readResult(ctx: Context, stored: RecordPosition): Promise<QualityResult> {
  const { db } = ctx;
  const record = await readShown(ctx, stored);
  const { id, classId, templateId, seq } = stored;
  const position = { id, classId, templateId, seq, day: record.completedOn ?? stored.day };
  const template = await templateAt(db, templateId, record.templateVersion);
  return {
    record,
    template,
    actionItems: await actionItemsOf(ctx, record),
    ...(await followUpOf(ctx, position, record, template)),
    previous: await compared(db, await findNeighbour(db, 'before', position)),
    counterpart: await compared(db, await findCounterpart(db, position, template)),
  };
}
