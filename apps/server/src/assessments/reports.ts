import { notFound, type ReportContent } from '@sprout/core';

import { reportContents } from './report-content';
import { presentReport, readReport, selectReports, trendsOf } from './report-store';
import { open, type Located } from '../access';
import { fetchPage, mapPage, newestFirst } from '../db/paging';
import type { Context } from '../kernel/context';
import { read } from '../kernel/handler';
import { presentChild } from '../roster/children';

export const openReport = (ctx: Context, { id }: { id: string }): Promise<Located<'reports'>> =>
  open(ctx, 'reports', id);

export async function contentOfReport(
  ctx: Context,
  { id, childId }: Located<'reports'>
): Promise<ReportContent> {
  const child = presentChild(await open(ctx, 'children', childId));
  const [content] = await reportContents(ctx, child.kindergartenId, [child], { id });
  if (!content) throw notFound('report');
  return content;
}

export const reportHandlers = {
  ...read('listReports', {
    allow: (ctx, { childId }) => open(ctx, 'children', childId),
    async run({ db }, { childId, ...page }) {
      const query = selectReports(db).where('reports.childId', '=', childId);
      return mapPage(await fetchPage(query, page, newestFirst('reports')), presentReport);
    },
  }),

  ...read('getReport', {
    allow: openReport,
    run: ({ db }, { id }) => readReport(db, 'id', id),
  }),

  ...read('getReportContent', {
    allow: openReport,
    run: (ctx, _input, report) => contentOfReport(ctx, report),
  }),

  ...read('getChildTrend', {
    allow: (ctx, { id }) => open(ctx, 'children', id),
    async run({ db }, { id, frameworkId }) {
      const terms = (await trendsOf(db, [id])).get(id) ?? [];
      return {
        terms: frameworkId ? terms.filter(term => term.frameworkId === frameworkId) : terms,
      };
    },
  }),
};
