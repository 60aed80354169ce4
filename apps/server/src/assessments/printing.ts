import { wrongState, type ReportContent } from '@sprout/core';

import { classInTerm, openClassSheet } from './class-sheet';
import { reportPdfJob } from './jobs';
import { reportContents } from './report-content';
import { contentOfReport, openReport } from './reports';
import { inBatches } from '../db/batches';
import { read } from '../kernel/handler';

export const printingHandlers = {
  ...read('getReportPdf', {
    allow: openReport,
    async run(ctx, _input, report) {
      const content = await contentOfReport(ctx, report);
      return ctx.services.jobs.run(reportPdfJob, {
        title: `${content.child.name} Report ${content.report.term}`,
        reports: [content],
      });
    },
  }),

  ...read('getClassReportsPdf', {
    allow: openClassSheet,
    async run(ctx, input, { name, kindergartenId }) {
      const { children, term } = await classInTerm(ctx, input, kindergartenId);
      const selection = { frameworkId: input.frameworkId, termId: term?.id ?? '' };
      const reports: ReportContent[] = [];
      for (const batch of inBatches(children))
        reports.push(...(await reportContents(ctx, kindergartenId, batch, selection)));
      if (!term || reports.length === 0)
        throw wrongState('No report has been submitted for this class and term yet');
      return ctx.services.jobs.run(reportPdfJob, {
        title: `${name} Reports ${term.name}`,
        reports,
      });
    },
  }),
};
