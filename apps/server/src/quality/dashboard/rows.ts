import { setImmediate } from 'node:timers/promises';

import { entriesOf, overallTotal, percentOf, pointTotal, type Ratio } from '@sprout/core';

import type { Parts, Row } from './history';
import { inBatches } from '../../db/batches';
import type { Db } from '../../db/database';
import { fromJson } from '../../db/tables/common';
import { itemsOf, readVersions, versionKey } from '../templates';

/** Small enough that other requests wait only a few milliseconds for a batch. */
const RECORDS_PER_QUERY = 100;

const selectSubmitted = (db: Db) =>
  db.selectFrom('qualityRecords').select(['id', 'revision']).where('status', '=', 'submitted');

/** Equal points are one object, which makes a row a quarter of the size. */
function sharedRatios(): (ratio: Ratio) => Ratio {
  const known = new Map<string, Ratio>();
  return ratio => {
    const key = `${ratio.sum}/${ratio.of}`;
    return known.get(key) ?? known.set(key, ratio).get(key)!;
  };
}

/** Reads each version of a checklist once. */
export function versionReader(db: Db): (templateId: string, version: number) => Promise<Parts> {
  const known = new Map<string, Parts>();
  return async (templateId, version) => {
    const key = versionKey(templateId, version);
    if (!known.has(key)) {
      const { dimensions } = (await readVersions(db, [{ templateId, version }]))[0]!;
      known.set(key, { version, dimensions, items: itemsOf(dimensions) });
    }
    return known.get(key)!;
  };
}

async function* readByIds(db: Db, ids: string[]): AsyncGenerator<Row> {
  const partsOf = versionReader(db);
  const shared = sharedRatios();
  for (const batch of inBatches(ids, RECORDS_PER_QUERY)) {
    const records = await selectSubmitted(db)
      .select(['templateId', 'templateVersion', 'classId', 'day', 'scores'])
      .where('id', 'in', batch)
      .execute();
    for (const { id, revision, templateId, templateVersion, classId, day, scores } of records) {
      const parts = await partsOf(templateId, templateVersion!);
      const { dimensions, items } = parts;
      const entries = entriesOf(fromJson(scores));
      const overall = shared(overallTotal(dimensions, entries));
      yield {
        id,
        revision,
        templateId,
        parts,
        classId,
        day,
        percent: percentOf(overall)!,
        overall,
        dimensions: dimensions.map(dimension => shared(pointTotal(dimension.items, entries))),
        items: items.map(item => shared(pointTotal([item], entries))),
      };
    }
    await setImmediate();
  }
}

/** A kindergarten's submitted records, by place and then in time. Those that are `known` and unchanged are not read again. */
export async function readRows(db: Db, kindergartenId: string, known: Row[]): Promise<Row[]> {
  const listed = await selectSubmitted(db)
    .where('kindergartenId', '=', kindergartenId)
    .orderBy('classId')
    .orderBy('day')
    .orderBy('seq')
    .orderBy('id')
    .execute();
  const rows = new Map(known.map(row => [row.id, row]));
  const stale = listed
    .filter(({ id, revision }) => rows.get(id)?.revision !== revision)
    .map(({ id }) => id);
  for (const id of stale) rows.delete(id);
  for await (const row of readByIds(db, stale)) rows.set(row.id, row);
  return listed.flatMap(({ id }) => rows.get(id) ?? []);
}
