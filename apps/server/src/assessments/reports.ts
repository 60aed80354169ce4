import { notFound, type ReportContent } from '@sprout/core';

import { reportContents } from './report-content';
import { presentReport, readReport, selectReports, trendsOf, withReaders } from './report-store';
import { open, seesUnreleased, visibleResultsOf, type Located } from '../access';
import { fetchPage, newestFirst } from '../db/paging';
import type { Context } from '../kernel/context';
import { read } from '../kernel/handler';
import { presentChild } from '../roster/child-store';

export const openReport = (ctx: Context, { id }: { id: string }): Promise<Located<'reports'>> =>
  open(ctx, 'reports', id);

export async function contentOfReport(
  ctx: Context,
  { id, childId }: Located<'reports'>
): Promise<ReportContent> {
  const child = presentChild(await open(ctx, 'children', childId));
  const [content] = await reportContents(ctx, child.kindergartenId, [{ id, child }]);
  if (!content) throw notFound('report');
  return content;
}

export const reportHandlers = {
  ...read('listReports', {
    allow: (ctx, { childId }) => open(ctx, 'children', childId),
    async run({ db, caller }, { childId, ...page }, { scope }) {
      const query = selectReports(db)
        .where('reports.childId', '=', childId)
        .where(visibleResultsOf(caller, scope));
      const { items, nextCursor } = await fetchPage(query, page, newestFirst('reports'));
      const reports = items.map(presentReport);
      return {
        items: seesUnreleased(caller, scope) ? await withReaders(db, reports) : reports,
        nextCursor,
      };
    },
  }),

  ...read('getReport', {
    allow: openReport,
    run: ({ db, caller }, { id }, { scope }) =>
      readReport(db, 'id', id, seesUnreleased(caller, scope)),
  }),

  ...read('getReportContent', {
    allow: openReport,
    async run(ctx, _input, located) {
      const content = await contentOfReport(ctx, located);
      if (!seesUnreleased(ctx.caller, located.scope)) return content;
      const [report = content.report] = await withReaders(ctx.db, [content.report]);
      return { ...content, report };
    },
  }),

  ...read('getChildTrend', {
    allow: (ctx, { id }) => open(ctx, 'children', id),
    async run({ db, caller }, { id, frameworkId }, { scope }) {
      const terms = (await trendsOf(db, [id], visibleResultsOf(caller, scope))).get(id) ?? [];
      return {
        terms: frameworkId ? terms.filter(term => term.frameworkId === frameworkId) : terms,
      };
    },
  }),
};
