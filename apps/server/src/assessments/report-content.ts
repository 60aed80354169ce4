import { sql } from 'kysely';

import {
  dateIn,
  extremesOf,
  type Child,
  type Framework,
  type ReportContent,
  type TrendTerm,
} from '@sprout/core';

import { assessorNamesOf } from './assessors';
import { presentReport, selectReports, trendsOf } from './report-store';
import { isReleased, open, WHOLE_FAMILY } from '../access';
import { inBatches } from '../db/batches';
import { fromJson } from '../db/tables/common';
import { frameworkAt } from '../forms/versions';
import { timeZoneOf, type Context } from '../kernel/context';
import { observationsById } from '../observations/queries';

export interface ChildReport {
  id: string;
  child: Child;
}

/** What the family has from earlier terms, and then the report itself. */
function trendUpTo(trend: readonly TrendTerm[], reportId: string, termId: string): TrendTerm[] {
  const upTo = trend.slice(0, trend.findIndex(each => each.reportId === reportId) + 1);
  return upTo.filter(each => each.reportId === reportId || (each.termId !== termId && !each.held));
}

async function contentsOfBatch(
  ctx: Context,
  kindergartenId: string,
  reports: readonly ChildReport[]
): Promise<ReportContent[]> {
  const { db } = ctx;
  const ids = reports.map(({ id }) => id);
  const rows = await selectReports(db)
    .select(['scores', 'picks', 'highlights', 'authorship', 'assessments.createdBy'])
    .where('reports.id', 'in', ids)
    .execute();
  const momentIdsOf = (row: (typeof rows)[number]): string[] => fromJson(row.picks).momentIds ?? [];
  const [nameAssessors, kindergarten, trends, moments] = await Promise.all([
    assessorNamesOf(db, rows),
    open(ctx, 'kindergartens', kindergartenId),
    trendsOf(
      db,
      reports.map(({ child }) => child.id),
      sql`(${isReleased} or reports.id in (${sql.join(ids)}))`
    ),
    observationsById(db, rows.flatMap(momentIdsOf), WHOLE_FAMILY),
  ]);
  const rowsById = new Map(rows.map(row => [row.id, row]));
  const versions = new Map<string, Framework>();

  const contents: ReportContent[] = [];
  for (const { id, child } of reports) {
    const row = rowsById.get(id);
    if (!row) continue;
    const version = `${row.frameworkId} ${row.frameworkVersion}`;
    const framework =
      versions.get(version) ?? (await frameworkAt(db, row.frameworkId, row.frameworkVersion));
    versions.set(version, framework);
    const scores = fromJson(row.scores);
    const { strengthIds, nextStepIds } = row.highlights
      ? fromJson(row.highlights)
      : extremesOf(framework.domains, scores);
    contents.push({
      report: presentReport(row),
      child,
      kindergartenName: kindergarten.name,
      assessorName: nameAssessors(row),
      date: dateIn(timeZoneOf(ctx, kindergartenId), Date.parse(row.createdAt)),
      framework,
      scores,
      strengthIds,
      nextStepIds,
      // An observation's id is its author's choice, so a deleted one's may come back under another child.
      moments: momentIdsOf(row)
        .flatMap(momentId => moments.get(momentId) ?? [])
        .filter(moment => moment.childId === child.id),
      trend: trendUpTo(trends.get(child.id) ?? [], id, row.termId),
    });
  }
  return contents;
}

/** All that these reports show, in their order, and the same for staff as for the family. It checks no access. */
export async function reportContents(
  ctx: Context,
  kindergartenId: string,
  reports: readonly ChildReport[]
): Promise<ReportContent[]> {
  const contents: ReportContent[] = [];
  for (const batch of inBatches(reports))
    contents.push(...(await contentsOfBatch(ctx, kindergartenId, batch)));
  return contents;
}
