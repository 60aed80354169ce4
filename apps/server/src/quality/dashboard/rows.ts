import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import {
  entriesOf,
  overallTotal,
  percentOf,
  pointTotal,
  type Dimension,
  type QualityItem,
  type Ratio,
} from '@sprout/core';

import { inBatches } from '../../db/batches';
import type { Db } from '../../db/database';
import { fromJson } from '../../db/tables/common';
import { untilChanged } from '../memory';
import { itemsOf, readVersions, versionKey } from '../templates';

/** What one version of a checklist scores. */
export interface Parts {
  dimensions: Dimension[];
  items: QualityItem[];
}

/** A submitted record. Its points are in its version's order; those out of 0 are not applicable. */
export interface Row {
  id: string;
  revision: number | null;
  templateId: string;
  version: number;
  classId: string;
  day: string;
  month: string;
  percent: number;
  overall: Ratio;
  dimensions: Ratio[];
  items: Ratio[];
}

/** All that has been submitted on one checklist. */
export interface History {
  versions: Map<number, Parts>;
  /** Each place's rows, in the order of time. */
  byPlace: Map<string, Row[]>;
}

/** By checklist. */
export type Histories = Map<string, History>;

/** Small enough that other requests wait only a few milliseconds for a batch. */
const RECORDS_PER_QUERY = 100;
/** Over all kindergartens, at about 25 bytes each. */
const MOST_SCORES_KEPT = 3_000_000;

const selectSubmitted = (db: Db) =>
  db
    .selectFrom('qualityRecords')
    .select(['id', sql<number | null>`revision`.as('revision')])
    .where('status', '=', 'submitted');

/** Equal points are one object, which makes a row a quarter of the size. */
function sharedRatios(): (ratio: Ratio) => Ratio {
  const known = new Map<string, Ratio>();
  return ratio => {
    const key = `${ratio.sum}/${ratio.of}`;
    return known.get(key) ?? known.set(key, ratio).get(key)!;
  };
}

/** Reads each version of a checklist once. */
function versionReader(db: Db): (templateId: string, version: number) => Promise<Parts> {
  const known = new Map<string, Parts>();
  return async (templateId, version) => {
    const key = versionKey(templateId, version);
    if (!known.has(key)) {
      const { dimensions } = (await readVersions(db, [{ templateId, version }]))[0]!;
      known.set(key, { dimensions, items: itemsOf(dimensions) });
    }
    return known.get(key)!;
  };
}

async function* readRows(
  db: Db,
  ids: string[],
  partsOf: ReturnType<typeof versionReader>
): AsyncGenerator<Row> {
  const shared = sharedRatios();
  for (const batch of inBatches(ids, RECORDS_PER_QUERY)) {
    const records = await selectSubmitted(db)
      .select(['templateId', 'templateVersion', 'classId', 'day', 'scores'])
      .where('id', 'in', batch)
      .execute();
    for (const { id, revision, templateId, templateVersion, classId, day, scores } of records) {
      const { dimensions, items } = await partsOf(templateId, templateVersion!);
      const entries = entriesOf(fromJson(scores));
      const overall = shared(overallTotal(dimensions, entries));
      yield {
        id,
        revision,
        templateId,
        version: templateVersion!,
        classId,
        day,
        month: day.slice(0, 7),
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
  [...histories.values()].flatMap(({ byPlace }) => [...byPlace.values()].flat());

/** A kindergarten's submitted records. After a change, only those submitted since are read again. */
export const historiesAt = untilChanged<Histories>(
  async (db, { kindergartenId }, last) => {
    const listed = await selectSubmitted(db)
      .where('kindergartenId', '=', kindergartenId)
      .orderBy('day')
      .orderBy('seq')
      .orderBy('id')
      .execute();
    const partsOf = versionReader(db);
    const rows = new Map(rowsOf(last).map(row => [row.id, row]));
    const stale = listed
      .filter(({ id, revision }) => rows.get(id)?.revision !== revision)
      .map(({ id }) => id);
    for (const id of stale) rows.delete(id);
    for await (const row of readRows(db, stale, partsOf)) rows.set(row.id, row);

    const histories: Histories = new Map();
    for (const row of listed.flatMap(({ id }) => rows.get(id) ?? [])) {
      const { templateId, version, classId } = row;
      if (!histories.has(templateId))
        histories.set(templateId, { versions: new Map(), byPlace: new Map() });
      const { versions, byPlace } = histories.get(templateId)!;
      if (!versions.has(version)) versions.set(version, await partsOf(templateId, version));
      if (!byPlace.has(classId)) byPlace.set(classId, []);
      byPlace.get(classId)!.push(row);
    }
    return histories;
  },
  {
    most: MOST_SCORES_KEPT,
    weigh: histories => rowsOf(histories).reduce((scores, row) => scores + row.items.length, 0),
  }
);
