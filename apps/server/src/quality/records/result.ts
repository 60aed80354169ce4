import { daysBetween, type QualityRecord, type QualityResult } from '@sprout/core';

import { findNeighbour, presentRecord, readRecord, type NamedRecordRow, type Place } from './store';
import type { Db } from '../../db/database';
import { templateAt } from '../../forms/versions';
import { todayAt, type Context } from '../../kernel/context';
import { actionItemsOf } from '../actions/store';
import { closestMatch, itemsOf, readVersions } from '../templates';

/** The class's record of the matching template that is nearest in date; the earlier of two as near. */
async function findCounterpart(
  db: Db,
  place: Place,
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

function compared(record: QualityRecord): NonNullable<QualityResult['previous']> {
  const { id, templateName, kind, completedOn, percent, dimensionScores, scores } = record;
  return { id, templateName, kind, completedOn, percent, dimensionScores, scores };
}

export async function readResult(ctx: Context, place: Place): Promise<QualityResult> {
  const record = await readRecord(ctx, place);
  const today = todayAt(ctx, record.kindergartenId);
  const template = await templateAt(ctx.db, record.templateId, record.templateVersion);
  const previous = await findNeighbour(ctx.db, 'before', place);
  const counterpart = await findCounterpart(ctx.db, place, template);
  return {
    record,
    template,
    actionItems: await actionItemsOf(ctx, record),
    previous: previous ? compared(presentRecord(previous, today)) : null,
    counterpart: counterpart ? compared(presentRecord(counterpart, today)) : null,
  };
}
