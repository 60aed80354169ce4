import type { Observation } from '@sprout/core';

import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { fromJson } from '../db/tables/common';

export const selectObservations = (db: Db) =>
  db
    .selectFrom('observations')
    .innerJoin('users', 'users.id', 'observations.createdBy')
    .selectAll('observations')
    .select('users.displayName as authorName');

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
