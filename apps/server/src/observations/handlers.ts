import { sql } from 'kysely';

import type { Observation } from '@sprout/core';

import { insertObservation, readObservation, timelinePage } from './queries';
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
    async allow(ctx, { childId }): Promise<Observation['type']> {
      const { scope } = await open(ctx, 'children', childId);
      if (can(ctx.caller, 'observation.writeSchool', scope)) return 'school';
      demand(ctx.caller, 'observation.writeHome', scope);
      return 'home';
    },
    async run(ctx, { id, childId, text, observedOn, photoUrls, ...input }, type) {
      await refuseArchivedClassOf(ctx.db, childId);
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
            indicatorIds.map(indicatorId => ({ childId, indicatorId, observationId: row.id }))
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
    run: ({ db }, { limit, cursor, ...filter }) => timelinePage(db, filter, { limit, cursor }),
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
        select "indicatorId", "count", "observedOn", "text" from (
          select l."indicatorId", o."observedOn", substr(o."text", 1, ${sql.lit(EXCERPT_LENGTH)}) as "text",
            count(*) over (partition by l."indicatorId") as "count",
            row_number() over (partition by l."indicatorId" order by o."observedOn" desc, o.seq desc) as place
          from "observationLinks" l join observations o on o.id = l."observationId"
          where l."childId" = ${id}
        ) ranked where place = 1 order by "indicatorId"`.execute(db);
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
