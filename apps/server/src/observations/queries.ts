import { sql, type RawBuilder } from 'kysely';

import { notFound, type Observation, type ParsedInputOf } from '@sprout/core';

import type { Db } from '../db/database';
import { jsonObject, storedJson } from '../db/json';
import { lookUp } from '../db/look-up';
import { serialisedPage, type PageRequest } from '../db/paging';
import { precompiled } from '../db/precompiled';
import type { Tables } from '../db/tables';
import { fromJson, type Json } from '../db/tables/common';

type Row = Tables['observations'];

const answerOf = (db: Db): RawBuilder<Json<Observation>> =>
  jsonObject<Observation>(db, {
    id: 'observations.id',
    childId: 'childId',
    authorId: 'createdBy',
    authorName: lookUp('users', 'displayName', 'observations.createdBy'),
    type: 'type',
    text: 'text',
    photoUrls: storedJson(db, 'photoUrls'),
    indicatorIds: storedJson(db, 'indicatorIds'),
    observedOn: 'observedOn',
    createdAt: 'observations.createdAt',
  });

const selectAnswers = (db: Db) => db.selectFrom('observations').select(answerOf(db).as('json'));

type Filter = Omit<ParsedInputOf<'listObservations'>, keyof PageRequest | 'indicatorId'>;

/** For observations and their links alike. */
function matching({ childId, from, to }: Filter): RawBuilder<boolean> {
  const conditions = [sql`"childId" = ${childId}`];
  if (from) conditions.push(sql`"observedOn" >= ${from}`);
  if (to) conditions.push(sql`"observedOn" <= ${to}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

export const timelinePage = serialisedPage(
  { by: ['observedOn', 'seq', 'id'], descending: true },
  (db, filter: Filter) => selectAnswers(db).where(matching(filter))
);

/** The part of a timeline that is linked to one indicator. */
export const linkedPage = serialisedPage(
  { by: ['observedOn', 'seq', 'observationId'], descending: true },
  (db, filter: Filter & { indicatorId: string }) =>
    db
      .selectFrom('observationLinks')
      .select(
        selectAnswers(db)
          .where('observations.id', '=', sql.ref<string>('observationId'))
          .$asScalar()
          .as('json')
      )
      .where(matching(filter))
      .where('indicatorId', '=', filter.indicatorId)
);

const insertRow = precompiled((db, row: Pick<Row, keyof Row>) =>
  db.insertInto('observations').values(row).returning(answerOf(db).as('json')).compile()
);

export const insertObservation = async (db: Db, row: Row): Promise<Observation> =>
  fromJson((await insertRow(db, row))[0]!.json);

export async function observationsByIds(db: Db, ids: readonly string[]): Promise<Observation[]> {
  if (ids.length === 0) return [];
  const rows = await selectAnswers(db).where('id', 'in', ids).execute();
  return rows.map(row => fromJson(row.json));
}

export async function readObservation(db: Db, id: string): Promise<Observation> {
  const [observation] = await observationsByIds(db, [id]);
  if (!observation) throw notFound('observation');
  return observation;
}
