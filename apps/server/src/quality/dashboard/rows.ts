import { setImmediate } from 'node:timers/promises';

import { entriesOf, overallTotal, percentOf, pointTotal, type Ratio } from '@sprout/core';

import { historyOf, type History, type Parts, type Row } from './history';
import { inBatches } from '../../db/batches';
import type { Db } from '../../db/database';
import { fromJson } from '../../db/tables/common';
import { untilChanged } from '../memory';
import { itemsOf, readVersions, versionKey } from '../templates';

/** By checklist. */
export type Histories = Map<string, History>;

/** Small enough that other requests wait only a few milliseconds for a batch. */
const RECORDS_PER_QUERY = 100;
/** Over all kindergartens, at about 30 bytes each. */
const MOST_SCORES_KEPT = 3_000_000;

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

async function* readRows(db: Db, ids: string[]): AsyncGenerator<Row> {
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

const rowsOf = (histories: Histories = new Map()): Row[] =>
  [...histories.values()].flatMap(({ rows }) => rows);

/** A kindergarten's submitted records. After a change, only those submitted since are read again. */
export const historiesAt = untilChanged<Histories>(
  async (db, { kindergartenId }, last) => {
    const listed = await selectSubmitted(db)
      .where('kindergartenId', '=', kindergartenId)
      .orderBy('classId')
      .orderBy('day')
      .orderBy('seq')
      .orderBy('id')
      .execute();
    const rows = new Map(rowsOf(last).map(row => [row.id, row]));
    const stale = listed
      .filter(({ id, revision }) => rows.get(id)?.revision !== revision)
      .map(({ id }) => id);
    for (const id of stale) rows.delete(id);
    for await (const row of readRows(db, stale)) rows.set(row.id, row);

    const inOrder = listed.flatMap(({ id }) => rows.get(id) ?? []);
    const histories: Histories = new Map();
    for (const id of new Set(inOrder.map(row => row.templateId))) {
      const own = inOrder.filter(row => row.templateId === id);
      const kept = last?.get(id);
      const same =
        kept?.rows.length === own.length && own.every((row, at) => row === kept.rows[at]);
      histories.set(id, same ? kept : historyOf(own));
    }
    return histories;
  },
  {
    most: MOST_SCORES_KEPT,
    weigh: histories => rowsOf(histories).reduce((scores, row) => scores + row.items.length, 0),
  }
);
