import { classLabels, noAccess, notFound } from '@sprout/core';

import type { Db } from '../db/database';
import { precompiled, type Placeholders } from '../db/precompiled';
import type { Tables } from '../db/tables';

export type PlaceRow = Pick<Tables['places'], 'id' | 'name' | 'archived' | 'isArea'>;

const selectPlaces = precompiled((db, { id }: Placeholders<{ id: string }>) =>
  db
    .selectFrom('places')
    .select(['id', 'name', 'archived', 'isArea'])
    .where('kindergartenId', '=', id)
    .orderBy('isArea')
    .orderBy('sortName')
    .orderBy('id')
    .compile()
);

/** A kindergarten's classes and then its areas, each by name. Classes in use that share one are told apart. */
export async function listPlaces(db: Db, kindergartenId: string): Promise<PlaceRow[]> {
  const places = await selectPlaces(db, { id: kindergartenId });
  if (new Set(places.map(({ name }) => name.toLowerCase())).size === places.length) return places;
  const classes = await db
    .selectFrom('classes')
    .select(['id', 'name', 'ageBand'])
    .where(eb => eb.and({ kindergartenId, archived: 0 }))
    .execute();
  const labelOf = classLabels(classes);
  const labels = new Map(classes.map(each => [each.id, labelOf(each)]));
  return places.map(place => ({ ...place, name: labels.get(place.id) ?? place.name }));
}

/** Checks in one query that ids from a body are all classes or areas of this kindergarten. */
export async function demandPlacesOf(
  db: Db,
  kindergartenId: string,
  ids: readonly string[]
): Promise<PlaceRow[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('places').selectAll().where('id', 'in', ids).execute();
  if (rows.some(row => row.kindergartenId !== kindergartenId)) throw noAccess();
  if (rows.length < new Set(ids).size) throw notFound('class or area');
  return rows;
}

export async function demandAreasOf(
  db: Db,
  kindergartenId: string,
  ids: readonly string[]
): Promise<PlaceRow[]> {
  const rows = await demandPlacesOf(db, kindergartenId, ids);
  if (rows.some(row => !row.isArea)) throw notFound('area');
  return rows;
}
