import type { SelectQueryBuilder } from 'kysely';

import { notFound, type Report, type TrendTerm } from '@sprout/core';

import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { fromJson } from '../db/tables/common';

type ReportRow = Omit<Report, 'domainScores'> & Pick<Tables['reports'], 'domainScores' | 'seq'>;
type ReportTables = 'reports' | 'assessments' | 'terms';

const joined = (db: Db): SelectQueryBuilder<Tables, ReportTables, object> =>
  db
    .selectFrom('reports')
    .innerJoin('assessments', 'assessments.id', 'reports.assessmentId')
    .innerJoin('terms', 'terms.id', 'assessments.termId');

export const selectReports = (db: Db): SelectQueryBuilder<Tables, ReportTables, ReportRow> =>
  joined(db).select([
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
});

export async function readReport(db: Db, by: 'id' | 'assessmentId', id: string): Promise<Report> {
  const row = await selectReports(db).where(`reports.${by}`, '=', id).executeTakeFirst();
  if (!row) throw notFound('report');
  return presentReport(row);
}

/** Those of the reports that still exist, in one query. It checks no access. */
export async function reportsById(db: Db, ids: readonly string[]): Promise<Map<string, Report>> {
  if (ids.length === 0) return new Map();
  const rows = await selectReports(db).where('reports.id', 'in', ids).execute();
  return new Map(rows.map(row => [row.id, presentReport(row)]));
}

/** By child, every report in the order of the kindergarten's terms. */
export async function trendsOf(
  db: Db,
  childIds: readonly string[]
): Promise<Map<string, TrendTerm[]>> {
  const rows = await joined(db)
    .select(['reports.childId', 'terms.name as term', 'termId', 'frameworkId'])
    .select(['reports.id as reportId', 'domainScores'])
    .where('reports.childId', 'in', childIds)
    .orderBy('terms.startsOn')
    .orderBy('terms.seq')
    .orderBy('assessments.seq')
    .execute();
  const trends = new Map<string, TrendTerm[]>(childIds.map(id => [id, []]));
  for (const { childId, domainScores, ...term } of rows)
    trends.get(childId)?.push({ ...term, domainScores: fromJson(domainScores) });
  return trends;
}
