import {
  dateIn,
  type Child,
  type Framework,
  type ReportContent,
  type TrendTerm,
} from '@sprout/core';

import { scorersOf } from './merge';
import { presentReport, selectReports, trendsOf } from './report-store';
import { open } from '../access';
import { fromJson } from '../db/tables/common';
import { frameworkAt } from '../forms/versions';
import { timeZoneOf, type Context } from '../kernel/context';

/** One report, or those of a framework in a term. */
type Selection = { id: string } | { frameworkId: string; termId: string };

/** The earlier terms and then the report itself, without other reports of its term. */
function trendUpTo(trend: readonly TrendTerm[], reportId: string, termId: string): TrendTerm[] {
  const upTo = trend.slice(0, trend.findIndex(each => each.reportId === reportId) + 1);
  return upTo.filter(each => each.termId !== termId || each.reportId === reportId);
}

/** All that the selected reports of some children show, in the children's order. It checks no access. */
export async function reportContents(
  ctx: Context,
  kindergartenId: string,
  children: readonly Child[],
  selection: Selection
): Promise<ReportContent[]> {
  const { db } = ctx;
  const childIds = children.map(child => child.id);
  const rows = await selectReports(db)
    .select(['scores', 'authorship', 'assessments.createdBy'])
    .where('assessments.childId', 'in', childIds)
    .where(eb => ('id' in selection ? eb('reports.id', '=', selection.id) : eb.and(selection)))
    .execute();
  if (rows.length === 0) return [];

  const assessorsOf = (row: (typeof rows)[number]): string[] => [
    ...new Set([row.createdBy, ...scorersOf(row)]),
  ];
  const users = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', 'in', [...new Set(rows.flatMap(assessorsOf))])
    .execute();
  const names = new Map(users.map(user => [user.id, user.displayName]));
  const kindergarten = await open(ctx, 'kindergartens', kindergartenId);
  const trends = await trendsOf(db, childIds);
  const rowsByChild = new Map(rows.map(row => [row.childId, row]));
  const versions = new Map<number, Framework>();

  const contents: ReportContent[] = [];
  for (const child of children) {
    const row = rowsByChild.get(child.id);
    if (!row) continue;
    const framework =
      versions.get(row.frameworkVersion) ??
      (await frameworkAt(db, row.frameworkId, row.frameworkVersion));
    versions.set(row.frameworkVersion, framework);
    contents.push({
      report: presentReport(row),
      child,
      kindergartenName: kindergarten.name,
      assessorName: assessorsOf(row)
        .map(id => names.get(id))
        .join(', '),
      date: dateIn(timeZoneOf(ctx, kindergartenId), Date.parse(row.createdAt)),
      framework,
      scores: fromJson(row.scores),
      trend: trendUpTo(trends.get(child.id) ?? [], row.id, row.termId),
    });
  }
  return contents;
}
