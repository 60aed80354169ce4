import { readResult } from './result';
import { IN_TIME, presentRecord, readRecord, selectRecords } from './store';
import { can, open } from '../../access';
import { fetchPage, mapPage } from '../../db/paging';
import { fromJson } from '../../db/tables/common';
import { read } from '../../kernel/handler';
import { allowList, boundsOf } from '../list-scope';
import { catchUp } from '../schedule/checks';

export const readingHandlers = {
  ...read('listQualityRecords', {
    allow: (ctx, input) => allowList(ctx, 'r', input),
    async run(ctx, { kindergartenId, templateId, kind, status, from, to, ...page }, inScope) {
      const { today } = await catchUp(ctx, kindergartenId);
      let query = selectRecords(ctx.db).where(inScope);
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
      const rows = await fetchPage(query, page, { ...IN_TIME, descending: true });
      return mapPage(rows, row => presentRecord(row, today));
    },
  }),

  ...read('getQualityRecord', {
    allow: (ctx, { id }) => open(ctx, 'qualityRecords', id),
    run: readRecord,
  }),

  ...read('getQualityResult', {
    allow: (ctx, { id }) => open(ctx, 'qualityRecords', id),
    run: (ctx, _, record) => readResult(ctx, record),
  }),

  ...read('getLastVisits', {
    allow: (ctx, { id }) => open(ctx, 'classes', id, 'quality.read'),
    async run({ db }, { id }, { kindergartenId }) {
      const latestIds = db
        .selectFrom('forms as f')
        .where('f.kindergartenId', '=', kindergartenId)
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
        .select(['templateId', 'id as recordId', 'day as completedOn', 'scores'])
        .where('id', 'in', latestIds)
        .execute();
      return { visits: rows.map(row => ({ ...row, scores: fromJson(row.scores) })) };
    },
  }),
};
