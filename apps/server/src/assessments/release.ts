import { notFound, type Report } from '@sprout/core';

import { presentReport, selectReports } from './report-store';
import { groupBy } from './roll';
import { demand, findReach, isReleased, open, within } from '../access';
import { inBatches } from '../db/batches';
import { audit } from '../kernel/audit';
import { instantOf, type Context } from '../kernel/context';
import { write } from '../kernel/handler';

const NEW_REPORTS = 20;

/** For a guardian, the released reports that they have not opened. */
export async function newReports(
  { db, caller }: Context,
  kindergartenId: string
): Promise<Report[]> {
  const reach = findReach(caller, 'report.markRead', kindergartenId);
  if (!reach) return [];
  const rows = await selectReports(db)
    .where(within(reach, 'assessments.classId', 'reports.childId'))
    .where(isReleased)
    .where('readsKnown', '=', 1)
    .where('reports.id', 'not in', eb =>
      eb
        .selectFrom('reportReads')
        .select('reportId')
        .whereRef('reportId', '=', 'reports.id')
        .where('userId', '=', caller.userId)
    )
    .orderBy('releasedAt', 'desc')
    .orderBy('reports.seq', 'desc')
    .limit(NEW_REPORTS)
    .execute();
  return rows.map(presentReport);
}

export const releaseHandlers = {
  ...write('markHeldReportRead', {
    allow: (ctx, { id }) => open(ctx, 'reports', id, 'report.release'),
    async run(ctx, { id }) {
      await ctx.db
        .updateTable('reports')
        .set({ reviewedAt: instantOf(ctx) })
        .where('id', '=', id)
        .execute();
    },
  }),

  ...write('releaseReports', {
    async allow({ db, caller }, { reportIds }) {
      const reports = await db
        .selectFrom('reports')
        .innerJoin('children', 'children.id', 'childId')
        .select(['reports.id', 'kindergartenId'])
        .where('reports.id', 'in', reportIds)
        .execute();
      for (const report of reports) demand(caller, 'report.release', report);
      if (reports.length < new Set(reportIds).size) throw notFound('report');
      return groupBy(reports, report => report.kindergartenId);
    },
    async run(ctx, _input, byKindergarten) {
      for (const [kindergartenId, reports] of byKindergarten) {
        for (const ids of inBatches(reports.map(({ id }) => id))) {
          const released = await ctx.db
            .updateTable('reports')
            .set({ releasedAt: instantOf(ctx) })
            .where('id', 'in', ids)
            .where('releasedAt', 'is', null)
            .returning('id')
            .execute();
          const detail = released.map(({ id }) => id).join(' ');
          if (detail) await audit(ctx, kindergartenId, 'report.release', kindergartenId, detail);
        }
      }
    },
  }),

  ...write('markReportRead', {
    allow: (ctx, { id }) => open(ctx, 'reports', id, 'report.markRead'),
    async run({ db, caller }, { id }, { releasedAt }) {
      // A guardian who also teaches the child can open a held report, which is still new once released.
      if (releasedAt === null) return;
      await db
        .insertInto('reportReads')
        .values({ reportId: id, userId: caller.userId })
        .onConflict(clash => clash.doNothing())
        .execute();
    },
  }),
};
