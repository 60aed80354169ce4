import type { Observation, ParsedInputOf } from '@sprout/core';

import type { Db } from '../db/database';
import { precompiledPage, type PageRequest } from '../db/paging';
import { precompiledInsert } from '../db/precompiled';
import type { Tables } from '../db/tables';
import { fromJson } from '../db/tables/common';

export const selectObservations = (db: Db) =>
  db
    .selectFrom('observations')
    .innerJoin('users', 'users.id', 'observations.createdBy')
    .selectAll('observations')
    .select('users.displayName as authorName');

export const timelinePage = precompiledPage(
  { by: ['observations.observedOn', 'observations.seq', 'observations.id'], descending: true },
  (db, filter: Omit<ParsedInputOf<'listObservations'>, keyof PageRequest>) => {
    const { childId, indicatorId, from, to } = filter;
    let query = selectObservations(db).where('childId', '=', childId);
    if (from) query = query.where('observedOn', '>=', from);
    if (to) query = query.where('observedOn', '<=', to);
    if (!indicatorId) return query;
    const linked = db
      .selectFrom('observationLinks')
      .select('observationId')
      .where('childId', '=', childId)
      .where('indicatorId', '=', indicatorId);
    return query.where('observations.id', 'in', linked);
  }
);

export const insertObservation = precompiledInsert('observations');

export const presentObservation = (
  row: Tables['observations'] & { authorName: string }
): Observation => ({
  id: row.id,
  childId: row.childId,
  authorId: row.createdBy,
  authorName: row.authorName,
  type: row.type,
  text: row.text,
  photoUrls: fromJson(row.photoUrls),
  indicatorIds: fromJson(row.indicatorIds),
  observedOn: row.observedOn,
  createdAt: row.createdAt,
});

export async function observationsByIds(db: Db, ids: readonly string[]): Promise<Observation[]> {
  if (ids.length === 0) return [];
  return (await selectObservations(db).where('observations.id', 'in', ids).execute()).map(
    presentObservation
  );
}
