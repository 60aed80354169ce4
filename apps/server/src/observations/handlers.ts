import { sql } from 'kysely';

import type { Observation } from '@sprout/core';

import { insertObservation, linkedPage, readObservation, timelinePage } from './queries';
import { can, demand, open } from '../access';
import { toJson } from '../db/tables/common';
import { authored } from '../kernel/context';
import { read, write } from '../kernel/handler';
import { demandAuthor, refuseLateDeletion } from '../kernel/own-deletion';
import { refuseArchivedClassOf } from '../roster/guards';
import { attach, detachAll } from '../uploads/attachments';

const EXCERPT_LENGTH = 200;

export const observationHandlers = {
  ...write('createObservation', {
    async allow(ctx, { childId }) {
      const child = await open(ctx, 'children', childId);
      const atSchool = can(ctx.caller, 'observation.writeSchool', child.scope);
      if (!atSchool) demand(ctx.caller, 'observation.writeHome', child.scope);
      const type: Observation['type'] = atSchool ? 'school' : 'home';
      return { child, type };
    },
    async run(ctx, { id, childId, text, observedOn, photoUrls, ...input }, { child, type }) {
      refuseArchivedClassOf(child);
      const indicatorIds = [...new Set(input.indicatorIds)];
      const row = {
        ...authored(ctx, id),
        childId,
        type,
        text,
        observedOn,
        photoUrls: toJson(photoUrls),
        indicatorIds: toJson(indicatorIds),
      };
      const observation = await insertObservation(ctx.db, row);
      if (indicatorIds.length > 0) {
        await ctx.db
          .insertInto('observationLinks')
          .values(
            indicatorIds.map(indicatorId => ({
              childId,
              indicatorId,
              observedOn,
              seq: row.seq,
              observationId: row.id,
            }))
          )
          .execute();
      }
      await attach(ctx, { kind: 'observations', id: row.id, childId }, photoUrls, 'photoUrls');
      return observation;
    },
    creates: 'observations',
    again: 'getObservation',
  }),

  ...read('listObservations', {
    allow: (ctx, { childId }) => open(ctx, 'children', childId),
    run: ({ db }, { limit, cursor, indicatorId, ...filter }) =>
      indicatorId
        ? linkedPage(db, { ...filter, indicatorId }, { limit, cursor })
        : timelinePage(db, filter, { limit, cursor }),
  }),

  ...read('getObservation', {
    allow: (ctx, { id }) => open(ctx, 'observations', id),
    run: ({ db }, { id }) => readObservation(db, id),
  }),

  ...write('deleteObservation', {
    async allow(ctx, { id }) {
      const observation = await open(ctx, 'observations', id);
      demandAuthor(ctx, observation);
      return observation;
    },
    async run(ctx, { id }, observation) {
      refuseLateDeletion(ctx, observation);
      await detachAll(ctx, 'observations', [id]);
      await ctx.db.deleteFrom('observations').where('id', '=', id).execute();
    },
  }),

  ...read('getChildEvidence', {
    allow: (ctx, { id }) => open(ctx, 'children', id),
    async run({ db }, { id }) {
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
            where "childId" = ${id} and "indicatorId" = l."indicatorId"
            order by "observedOn" desc, seq desc limit 1
          ) as "latestId"
          from "observationLinks" l where "childId" = ${id} group by "indicatorId"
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
};
