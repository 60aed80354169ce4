import { isStaffOf } from './class-view';
import { cohortOf, openSummary } from './cohort';
import { summarise } from './summary';
import { childrenTable, figureTables } from './summary-export';
import { forEachLevel } from './tally';
import { outlineOf } from './versions';
import { exportTableJob } from '../files/file-jobs';
import { read } from '../kernel/handler';
import { presentChild } from '../roster/child-store';

export const summaryHandlers = {
  ...read('getAssessmentSummary', {
    allow: openSummary,
    run: async (ctx, input, subject) =>
      summarise(ctx.db, subject, await cohortOf(ctx, input, subject)),
  }),

  ...read('getChildrenAtLevel', {
    allow: openSummary,
    async run(ctx, input, subject) {
      const { classes, versions, standings } = await cohortOf(ctx, input, subject);
      const outline = outlineOf(versions);
      const found = new Map<string, { className: string; reportId: string }>();
      for (const { className, submissions } of classes) {
        for (const submission of submissions) {
          forEachLevel(outline, submission, (id, level) => {
            if (id === input.indicatorId && level === input.level)
              found.set(submission.childId, { className, reportId: submission.id });
          });
        }
      }
      const children = standings.flatMap(({ child }) => {
        const place = found.get(child.id);
        return place && isStaffOf(ctx.caller, child)
          ? { child: presentChild(child), ...place }
          : [];
      });
      return { children, unseen: found.size - children.length };
    },
  }),

  ...read('exportAssessmentSummary', {
    allow: openSummary,
    async run(ctx, { format, ...input }, subject) {
      const cohort = await cohortOf(ctx, input, subject);
      const children = await childrenTable(ctx, subject, cohort);
      const figures =
        format === 'csv' ? [] : figureTables(await summarise(ctx.db, subject, cohort));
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
