import { sql } from 'kysely';

import { LAST_DATE, LIMITS, visitRounds, type VisitCalendar, type VisitDue } from '@sprout/core';

import type { Db } from '../../db/database';
import { fromJson } from '../../db/tables/common';
import { todayAt, type Context } from '../../kernel/context';
import { termsOf } from '../../terms/store';
import { placesFor } from '../dashboard/checklists';
import { listPlaces } from '../places';

export async function visitCalendarOf(db: Db, kindergartenId: string): Promise<VisitCalendar> {
  const { closedDays } = await db
    .selectFrom('kindergartens')
    .select('closedDays')
    .where('id', '=', kindergartenId)
    .executeTakeFirstOrThrow();
  return { terms: await termsOf(db, kindergartenId), closedDays: fromJson(closedDays) };
}

/** By checklist and place. A visit that is being corrected was still made. */
async function lastVisits(db: Db, templateIds: string[]): Promise<Map<string, string | null>> {
  const rows = await db
    .selectFrom('forms as f')
    .innerJoin('places as p', 'p.kindergartenId', 'f.kindergartenId')
    .select([
      'f.id as templateId',
      'p.id as classId',
      sql<string | null>`(
        select day from "qualityRecords" r
        where r."classId" = p.id and r."templateId" = f.id and r."completedOn" is not null
        order by day desc limit 1
      )`.as('lastOn'),
    ])
    .where('f.id', 'in', templateIds)
    .execute();
  return new Map(rows.map(row => [row.templateId + row.classId, row.lastOn]));
}

/** The places that are owed a visit this month or term, longest unvisited first. It checks no access. */
export async function visitsDue(ctx: Context, kindergartenId: string): Promise<VisitDue[]> {
  const { db } = ctx;
  const planned = await db
    .selectFrom('forms')
    .select(['id', 'name', 'areaIds', 'visitEvery'])
    .where(eb => eb.and({ kindergartenId, kind: 'inspection', archived: 0 }))
    .where('visitEvery', 'is not', null)
    .orderBy('seq')
    .execute();
  if (planned.length === 0) return [];
  const today = todayAt(ctx, kindergartenId);
  const [calendar, places, lastDays] = await Promise.all([
    visitCalendarOf(db, kindergartenId),
    listPlaces(db, kindergartenId),
    lastVisits(
      db,
      planned.map(({ id }) => id)
    ),
  ]);
  return planned
    .flatMap(form => {
      const round = visitRounds(form.visitEvery!, calendar, { from: today, to: today }).at(-1);
      if (!round) return [];
      return placesFor({ areaIds: fromJson(form.areaIds) }, places)
        .map(place => ({
          templateId: form.id,
          templateName: form.name,
          classId: place.id,
          className: place.name,
          lastOn: lastDays.get(form.id + place.id) ?? null,
          dueBy: round.to === LAST_DATE ? null : round.to,
        }))
        .filter(({ lastOn }) => (lastOn ?? '') < round.from);
    })
    .sort((a, b) => (a.lastOn ?? '').localeCompare(b.lastOn ?? ''))
    .slice(0, LIMITS.page);
}
