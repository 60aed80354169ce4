import { sql, type RawBuilder } from 'kysely';

import { notFound, type Observation, type ParsedInputOf } from '@sprout/core';

import { readableBy, WHOLE_FAMILY, type ObservationReader } from '../access';
import { inBatches } from '../db/batches';
import { isPostgres, type Db } from '../db/database';
import { jsonObject, storedJson } from '../db/json';
import { lookUp } from '../db/look-up';
import { serialisedPage, type PageRequest } from '../db/paging';
import { precompiled, type Placeholders } from '../db/precompiled';
import type { Tables } from '../db/tables';
import { fromJson, type Json } from '../db/tables/common';

type Row = Tables['observations'];

const jsonFlag = (db: Db, condition: RawBuilder<boolean>): RawBuilder<unknown> =>
  isPostgres(db) ? condition : sql`json(iif(${condition}, 'true', 'false'))`;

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
    sharedWithFamily: jsonFlag(db, readableBy(WHOLE_FAMILY)),
    groupId: 'groupId',
    createdAt: 'observations.createdAt',
  });

const selectAnswers = (db: Db) => db.selectFrom('observations').select(answerOf(db).as('json'));

type Filter = ObservationReader &
  Omit<ParsedInputOf<'listObservations'>, keyof PageRequest | 'indicatorId'>;

/** For observations and their links alike. */
function matching({ childId, from, to }: Placeholders<Filter>): RawBuilder<boolean> {
  const conditions = [sql`"childId" = ${childId}`];
  if (from) conditions.push(sql`"observedOn" >= ${from}`);
  if (to) conditions.push(sql`"observedOn" <= ${to}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

export const timelinePage = serialisedPage(
  { by: ['observedOn', 'seq', 'id'], descending: true },
  (db, filter: Placeholders<Filter>) =>
    selectAnswers(db).where(matching(filter)).where(readableBy(filter))
);

/** The filter on `observationLinks` that keeps those whose observation the reader may read. */
export const linkReadableBy = (
  reader: ObservationReader | Placeholders<ObservationReader>
): RawBuilder<boolean> =>
  reader.isStaff
    ? readableBy(reader)
    : sql`exists (select 1 from observations where id = "observationId" and ${readableBy(reader)})`;

/** The part of a timeline that is linked to one indicator. */
export const linkedPage = serialisedPage(
  { by: ['observedOn', 'seq', 'observationId'], descending: true },
  (db, filter: Placeholders<Filter & { indicatorId: string }>) =>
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
      .where(linkReadableBy(filter))
);

const insertRow = precompiled((db, row: Placeholders<Pick<Row, keyof Row>>) =>
  db.insertInto('observations').values(row).returning(answerOf(db).as('json')).compile()
);

export const insertObservation = async (db: Db, row: Row): Promise<Observation> =>
  fromJson((await insertRow(db, row))[0]!.json);

/** Those of these observations that exist and that the reader may read. Whose child they are about is not checked. */
export async function observationsById(
  db: Db,
  ids: readonly string[],
  reader: ObservationReader
): Promise<Map<string, Observation>> {
  const observations: Observation[] = [];
  for (const batch of inBatches(ids)) {
    const rows = await selectAnswers(db)
      .where('id', 'in', batch)
      .where(readableBy(reader))
      .execute();
    observations.push(...rows.map(row => fromJson(row.json)));
  }
  return new Map(observations.map(observation => [observation.id, observation]));
}

/** All of a child's observations that the reader may read, oldest first. */
export async function wholeTimeline(
  db: Db,
  childId: string,
  reader: ObservationReader
): Promise<Observation[]> {
  const rows = await selectAnswers(db)
    .where('childId', '=', childId)
    .where(readableBy(reader))
    .orderBy('observedOn')
    .orderBy('seq')
    .execute();
  return rows.map(row => fromJson(row.json));
}

/** It checks no access. */
export async function readObservation(db: Db, id: string): Promise<Observation> {
  const row = await selectAnswers(db).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('observation');
  return fromJson(row.json);
}
