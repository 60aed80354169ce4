import { openRecord } from './guards';
import { maximaOf } from './merge';
import { readResult, readShown } from './result';
import { IN_TIME, presentRecords, selectBriefRecords, selectRecords, WRITTEN_BYTES } from './store';
import { can, open } from '../../access';
import { fetchBoundedPage, fetchPage } from '../../db/paging';
import { fromJson } from '../../db/tables/common';
import { read } from '../../kernel/handler';
import { actionsToCheck } from '../actions/follow-up';
import { allowList, boundsOf } from '../list-scope';
import { momentOf } from '../schedule/checks';
import { readVersions } from '../templates';

export const readingHandlers = {
  ...read('listQualityRecords', {
    allow: (ctx, input) => allowList(ctx, 'r', input),
    async run(ctx, input, inScope) {
      const { kindergartenId, templateId, kind, status, from, to, brief } = input;
      const { today } = await momentOf(ctx, kindergartenId);
      let query = (brief ? selectBriefRecords : selectRecords)(ctx.db).where(inScope);
      if (!can(ctx.caller, 'inspection.write', { kindergartenId }))
        query = query.where(eb => eb('r.kind', '=', 'selfcheck').or('r.status', '=', 'submitted'));
      if (templateId) query = query.where('r.templateId', '=', templateId);
      if (kind) query = query.where('r.kind', '=', kind);
      if (status) query = query.where('r.status', '=', status);
      if (from ?? to) {
        query = query
          .where(eb => eb.between('r.day', ...boundsOf({ from, to })))
          .where('r.completedOn', 'is not', null);
      }
      const order = { ...IN_TIME, descending: true };
      const page = await (brief
        ? fetchPage(query, input, order)
        : fetchBoundedPage(query, WRITTEN_BYTES, input, order));
      return { ...page, items: await presentRecords(ctx.db, page.items, today) };
    },
  }),

  ...read('getQualityRecord', {
    allow: (ctx, input) => openRecord(ctx, input),
    run: readShown,
  }),

  ...read('getQualityResult', {
    allow: (ctx, input) => openRecord(ctx, input),
    run: (ctx, _, record) => readResult(ctx, record),
  }),

  ...read('getLastVisits', {
    allow: (ctx, { id }) => open(ctx, 'places', id),
    async run(ctx, { id }, place) {
      const { db } = ctx;
      const latestIds = db
        .selectFrom('forms as f')
        .where('f.kindergartenId', '=', place.kindergartenId)
        .select(({ selectFrom }) =>
          selectFrom('qualityRecords')
            .select('id')
            .where('classId', '=', id)
            .whereRef('templateId', '=', 'f.id')
            .where('status', '=', 'submitted')
            .orderBy('day', 'desc')
            .orderBy('seq', 'desc')
            .orderBy('id', 'desc')
            .limit(1)
            .as('id')
        );
      const rows = await db
        .selectFrom('qualityRecords')
        .select(['templateId', 'templateVersion', 'id as recordId', 'day as completedOn', 'scores'])
        .where('id', 'in', latestIds)
        .execute();
      const wanted = rows.map(row => ({ ...row, version: row.templateVersion! }));
      const versions = new Map(
        (await readVersions(db, wanted)).map(each => [each.templateId, each])
      );
      return {
        visits: rows.map(({ templateId, recordId, completedOn, scores }) => ({
          templateId,
          recordId,
          completedOn,
          scores: fromJson(scores),
          maxima: Object.fromEntries(maximaOf(versions.get(templateId)!)),
        })),
        toCheck: await actionsToCheck(ctx, place),
      };
    },
  }),
};
