import { cohortOf, openSummary } from './cohort';
import { summarise } from './summary';
import { childrenSheet, figureSheets } from './summary-sheets';
import { exportTableJob } from '../files/file-jobs';
import { read } from '../kernel/handler';

export const monitoringHandlers = {
  ...read('getAssessmentSummary', {
    allow: openSummary,
    run: async (ctx, input, subject) =>
      summarise(ctx.db, subject, await cohortOf(ctx, input, subject)),
  }),

  ...read('exportAssessmentSummary', {
    allow: openSummary,
    async run(ctx, { format, ...input }, subject) {
      const cohort = await cohortOf(ctx, input, subject);
      const children = await childrenSheet(ctx, subject, cohort);
      const figures =
        format === 'csv' ? [] : figureSheets(await summarise(ctx.db, subject, cohort));
      const className =
        input.classId === undefined ? [] : cohort.classes.map(each => each.className);
      return ctx.services.jobs.run(exportTableJob, {
        title: [...className, subject.framework.name, cohort.term?.name ?? input.term].join(' '),
        format,
        sheets: [children, ...figures],
      });
    },
  }),
};
