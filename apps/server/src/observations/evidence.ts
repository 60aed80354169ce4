import { sql } from 'kysely';

import { plusDays } from '@sprout/core';

import { linkReadableBy } from './queries';
import { open, readerOf } from '../access';
import { todayAt } from '../kernel/context';
import { read } from '../kernel/handler';

const EXCERPT_LENGTH = 200;
const LATELY_DAYS = 28;

export const evidenceHandlers = {
  ...read('getChildEvidence', {
    allow: (ctx, { id }) => open(ctx, 'children', id),
    async run({ db, caller }, { id }, { scope }) {
      const readable = linkReadableBy(readerOf(caller, scope));
      const { rows } = await sql<{
        indicatorId: string;
        count: number;
        observedOn: string;
        text: string;
      }>`
        select "indicatorId", "count", o."observedOn", substr(o."text", 1, ${sql.lit(EXCERPT_LENGTH)}) as "text"
        from (
          select "indicatorId", count(*) as "count", (
            select "observationId" from "observationLinks"
            where "childId" = ${id} and "indicatorId" = l."indicatorId" and ${readable}
            order by "observedOn" desc, seq desc limit 1
          ) as "latestId"
          from "observationLinks" l where "childId" = ${id} and ${readable} group by "indicatorId"
        ) linked join observations o on o.id = "latestId" order by "indicatorId"`.execute(db);
      return {
        indicators: rows.map(({ indicatorId, count, ...latest }) => ({
          indicatorId,
          count,
          latest,
        })),
      };
    },
  }),

  ...read('getClassEvidence', {
    allow: (ctx, { id }) => open(ctx, 'classes', id, 'assessment.write'),
    run: async ({ db }, { id, indicatorId }) => ({
      children: await db
        .selectFrom('observationLinks')
        .select(({ fn }) => ['childId', fn.countAll<number>().as('count')])
        .where('childId', 'in', db.selectFrom('children').select('id').where('classId', '=', id))
        .where('indicatorId', '=', indicatorId)
        .groupBy('childId')
        .orderBy('childId')
        .execute(),
    }),
  }),

  ...read('getClassObserving', {
    allow: (ctx, { id }) => open(ctx, 'classes', id, 'observation.writeSchool'),
    async run(ctx, { id }, { kindergartenId }) {
      const since = plusDays(todayAt(ctx, kindergartenId), 1 - LATELY_DAYS);
      const present = ctx.db
        .selectFrom('children')
        .where(eb => eb.and({ classId: id, archived: 0 }));
      const children = await present
        .select(eb => [
          'id as childId',
          eb
            .selectFrom('observations')
            .select('observedOn')
            .whereRef('childId', '=', 'children.id')
            .where('type', '=', 'school')
            .orderBy('observedOn', 'desc')
            .limit(1)
            .as('lastObservedOn'),
        ])
        .orderBy('id')
        .execute();
      const links = await ctx.db
        .selectFrom('observationLinks as link')
        .innerJoin('observations', 'observations.id', 'observationId')
        .select(['link.childId', 'indicatorId'])
        .distinct()
        .where('link.childId', 'in', present.select('id'))
        .where('link.observedOn', '>=', since)
        .where('type', '=', 'school')
        .orderBy('indicatorId')
        .execute();
      const linked = new Map<string, string[]>(children.map(({ childId }) => [childId, []]));
      for (const { childId, indicatorId } of links) linked.get(childId)?.push(indicatorId);
      return {
        since,
        children: children.map(child => ({
          ...child,
          indicatorIds: linked.get(child.childId) ?? [],
        })),
      };
    },
  }),
};
