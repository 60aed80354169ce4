import { sql } from 'kysely';

import { DAY_MS, plusDays, type FamilyNews } from '@sprout/core';

import { asGuardian, findReach, readableBy } from '../access';
import { lookUp } from '../db/look-up';
import { fromJson } from '../db/tables/common';
import { instantOf, todayAt, type Context } from '../kernel/context';

const NEW_FOR_DAYS = 14;
/** An observation of an earlier day than this is no news, however lately it was written up. */
const OBSERVED_WITHIN_DAYS = 90;
const MOST = 3;
const EXCERPT_LENGTH = 200;

/** Empty for somebody who is no guardian here. */
export async function familyNews(ctx: Context, kindergartenId: string): Promise<FamilyNews> {
  const { db, caller } = ctx;
  const childIds = findReach(caller, 'observation.writeHome', kindergartenId)?.childIds;
  if (!childIds) return {};
  if (childIds.length === 0) return { newBooks: [], newObservations: [] };
  const since = instantOf({ now: ctx.now - NEW_FOR_DAYS * DAY_MS });
  const childName = lookUp('children', 'name', 'childId').as('childName');

  const [newBooks, observations] = await Promise.all([
    db
      .selectFrom('growthBooks')
      .select(['id', 'childId', childName, 'title', 'publishedAt'])
      .where('childId', 'in', childIds)
      .where('publishedAt', '>=', since)
      .orderBy('publishedAt', 'desc')
      .orderBy('seq', 'desc')
      .limit(MOST)
      .$narrowType<{ publishedAt: string }>()
      .execute(),
    db
      .selectFrom('observations')
      .select(['id', 'childId', childName, 'photoUrls', 'observedOn'])
      .select(sql<string>`substr("text", 1, ${sql.lit(EXCERPT_LENGTH)})`.as('text'))
      .where('childId', 'in', childIds)
      .where('observedOn', '>=', plusDays(todayAt(ctx, kindergartenId), -OBSERVED_WITHIN_DAYS))
      .where('createdAt', '>=', since)
      .where('createdBy', '!=', caller.userId)
      .where(readableBy(asGuardian(caller)))
      .orderBy('seq', 'desc')
      .orderBy('id')
      .limit(MOST)
      .execute(),
  ]);
  return {
    newBooks,
    newObservations: observations.map(({ photoUrls, ...observation }) => ({
      ...observation,
      photoUrl: fromJson(photoUrls)[0] ?? null,
    })),
  };
}
