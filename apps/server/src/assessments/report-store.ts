import type { RawBuilder, SelectQueryBuilder } from 'kysely';

import { notFound, type Report, type TrendTerm } from '@sprout/core';

import { owedAmong } from './owed';
import { groupBy } from './roll';
import type { Db } from '../db/database';
import { lookUp } from '../db/look-up';
import type { Tables } from '../db/tables';
import { fromJson } from '../db/tables/common';

type ReportRow = Omit<Report, 'domainScores' | 'readBy'> &
  Pick<Tables['reports'], 'domainScores' | 'releasedAt' | 'seq'>;
type ReportTables = 'reports' | 'assessments' | 'terms';

export const joinedReports = (db: Db): SelectQueryBuilder<Tables, ReportTables, object> =>
  db
    .selectFrom('reports')
    .innerJoin('assessments', 'assessments.id', 'reports.assessmentId')
    .innerJoin('terms', 'terms.id', 'assessments.termId');

export const selectReports = (db: Db): SelectQueryBuilder<Tables, ReportTables, ReportRow> =>
  joinedReports(db).select([
    'reports.id',
    'assessmentId',
    'reports.childId',
    'frameworkId',
    'frameworkVersion',
    'terms.name as term',
    'termId',
    'domainScores',
    'comment',
    'reports.createdAt',
    'releasedAt',
    'reports.seq',
  ]);

export const presentReport = (row: ReportRow): Report => ({
  id: row.id,
  assessmentId: row.assessmentId,
  childId: row.childId,
  frameworkId: row.frameworkId,
  frameworkVersion: row.frameworkVersion,
  term: row.term,
  termId: row.termId,
  domainScores: fromJson(row.domainScores),
  comment: row.comment,
  createdAt: row.createdAt,
  releasedAt: row.releasedAt,
});

/** The reports as staff get them. One guardian is never told what another has opened. */
export async function withReaders(db: Db, reports: readonly Report[]): Promise<Report[]> {
  if (reports.length === 0) return [];
  const ids = reports.map(({ id }) => id);
  const reads = await db
    .selectFrom('reportReads')
    .selectAll()
    .where('reportId', 'in', ids)
    .orderBy('userId')
    .execute();
  const byReport = groupBy(reads, each => each.reportId);
  return reports.map(report => ({
    ...report,
    readBy: byReport.get(report.id)?.map(each => each.userId) ?? [],
  }));
}

/** It checks no access. */
export async function readReport(
  db: Db,
  by: 'id' | 'assessmentId',
  id: string,
  forStaff: boolean
): Promise<Report> {
  const rows = await selectReports(db).where(`reports.${by}`, '=', id).execute();
  const reports = rows.map(presentReport);
  const [report] = forStaff ? await withReaders(db, reports) : reports;
  if (!report) throw notFound('report');
  return report;
}

/** Those of the reports that still exist, in one query. It checks no access. */
export async function reportsById(db: Db, ids: readonly string[]): Promise<Map<string, Report>> {
  if (ids.length === 0) return new Map();
  const rows = await selectReports(db).where('reports.id', 'in', ids).execute();
  return new Map(rows.map(row => [row.id, presentReport(row)]));
}

/** By child, the reports that pass `filter`, in the order of the kindergarten's terms. */
export async function trendsOf(
  db: Db,
  childIds: readonly string[],
  filter: RawBuilder<boolean>
): Promise<Map<string, TrendTerm[]>> {
  const rows = await joinedReports(db)
    .select(['reports.childId', 'terms.name as term', 'termId', 'frameworkId'])
    .select(['reports.id as reportId', 'domainScores', 'releasedAt', 'fit', 'everSubmitted'])
    .select(lookUp('forms', 'name', 'assessments.frameworkId').as('frameworkName'))
    .where('reports.childId', 'in', childIds)
    .where(filter)
    .orderBy('terms.startsOn')
    .orderBy('terms.seq')
    .orderBy('assessments.seq')
    .execute();
  const terms = groupBy(rows, row => `${row.childId} ${row.termId}`);
  const owed = new Set(Array.from(terms.values(), reports => owedAmong(reports)));
  const trends = new Map<string, TrendTerm[]>(childIds.map(id => [id, []]));
  for (const row of rows) {
    const { term, termId, frameworkId, frameworkName, reportId } = row;
    trends.get(row.childId)?.push({
      ...{ term, termId, frameworkId, frameworkName, reportId },
      domainScores: fromJson(row.domainScores),
      ...(!owed.has(row) && { extra: true }),
      ...(row.releasedAt === null && { held: true }),
    });
  }
  return trends;
}
