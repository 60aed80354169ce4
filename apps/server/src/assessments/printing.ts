import {
  isHeld,
  isUnopened,
  uploadIdOf,
  wrongState,
  type Child,
  type FileData,
  type ReportContent,
} from '@sprout/core';

import { isStaffOf, listedIn, openClassRound } from './class-view';
import { deliveriesOf } from './delivery';
import { classReportsPdfJob, reportPdfJob } from './jobs';
import { reportContents, type ChildReport } from './report-content';
import { trendsOf } from './report-store';
import { contentOfReport, openReport } from './reports';
import { classRollOf, type Roll } from './roll';
import { isReleased } from '../access';
import { inBatches } from '../db/batches';
import type { Db } from '../db/database';
import type { Context } from '../kernel/context';
import { read } from '../kernel/handler';
import { presentChild } from '../roster/child-store';

function print(ctx: Context, title: string, reports: ReportContent[]): Promise<FileData> {
  const { files, jobs } = ctx.services;
  const urls = reports.flatMap(({ moments = [] }) => moments.flatMap(each => each.photoUrls));
  const photos = new Map(urls.map(url => [url, files.source(uploadIdOf(url))]));
  return jobs.run(reports.length > 1 ? classReportsPdfJob : reportPdfJob, {
    title,
    reports,
    photos,
  });
}

const printOne = (ctx: Context, content: ReportContent): Promise<FileData> =>
  print(ctx, `${content.child.name} Report ${content.report.term}`, [content]);

/** A PDF of each report that the child's family has, oldest first. Two may share a name. It checks no access. */
export async function* releasedReportPdfs(ctx: Context, child: Child): AsyncIterable<FileData> {
  const trend = (await trendsOf(ctx.db, [child.id], isReleased)).get(child.id) ?? [];
  const reports = trend.map(({ reportId }) => ({ id: reportId, child }));
  for (const content of await reportContents(ctx, child.kindergartenId, reports))
    yield printOne(ctx, content);
}

/**
 * The reports of those whom the class view lists. On the class's framework that is the one that each
 * child was owed, whatever it is on.
 */
async function reportsOfClass(
  db: Db,
  roll: Roll,
  { id, frameworkId }: { id: string; frameworkId?: string }
): Promise<ChildReport[]> {
  const own = frameworkId === undefined || frameworkId === roll.classes[0]?.frameworkId;
  const wanted = listedIn(roll, id).flatMap(({ child, assessments, owed }) => {
    const assessment = own ? owed : assessments.find(each => each.frameworkId === frameworkId);
    // Children who have joined the class since had that term's report from another.
    if (roll.ended && assessment?.classId !== id) return [];
    return assessment ? { assessmentId: assessment.id, child: presentChild(child) } : [];
  });
  const reportIds = new Map<string, string>();
  for (const ids of inBatches(wanted.map(each => each.assessmentId))) {
    const query = db.selectFrom('reports').select(['id', 'assessmentId']);
    for (const row of await query.where('assessmentId', 'in', ids).execute())
      reportIds.set(row.assessmentId, row.id);
  }
  return wanted.flatMap(({ assessmentId, child }) => {
    const reportId = reportIds.get(assessmentId);
    return reportId ? { id: reportId, child } : [];
  });
}

const SELECTIONS = {
  held: { test: isHeld, title: 'Held reports', none: 'No report of this class is held' },
  unopened: { test: isUnopened, title: 'Unopened reports', none: 'Every report has been opened' },
};

export const printingHandlers = {
  ...read('getReportPdf', {
    allow: openReport,
    run: async (ctx, _input, report) => printOne(ctx, await contentOfReport(ctx, report)),
  }),

  ...read('getClassReportsPdf', {
    allow: openClassRound,
    async run(ctx, input, schoolClass) {
      const roll = await classRollOf(ctx, schoolClass, input.term);
      const only = input.only && SELECTIONS[input.only];
      const chosen = only
        ? (await deliveriesOf(ctx.db, roll)).filter(only.test)
        : await reportsOfClass(ctx.db, roll, input);
      const seen = chosen.filter(({ child }) => isStaffOf(ctx.caller, child));
      const reports = await reportContents(ctx, schoolClass.kindergartenId, seen);
      if (chosen.length > 0 && seen.length === 0)
        throw wrongState(
          'These children are now in another class. The principal can print their reports.'
        );
      if (reports.length === 0)
        throw wrongState(only?.none ?? 'No report has been submitted for this class and term yet');
      const title = `${schoolClass.name} ${only?.title ?? 'Reports'} ${roll.term?.name}`;
      return print(ctx, title, reports);
    },
  }),
};
