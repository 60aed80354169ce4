import { z } from 'zod';

import { assessmentScoreSchema, domainScoreSchema, reportSchema } from './assessments';
import {
  byId,
  childPage,
  download,
  idField,
  listOf,
  maybeStr,
  nameField,
  nothing,
  pageOf,
  str,
  strings,
} from './fields';
import { frameworkSchema } from './forms';
import { observationSchema } from './observations';
import { about } from './operation';
import { childSchema } from './roster';

const trendTermSchema = z.object({
  term: str,
  termId: str,
  frameworkId: str,
  frameworkName: str.optional(),
  reportId: str,
  domainScores: z.array(domainScoreSchema),
  /** A report besides the one that the child was owed in that term. */
  extra: z.boolean().optional(),
  /** For staff: the family does not have it yet. */
  held: z.boolean().optional(),
});
export type TrendTerm = z.infer<typeof trendTermSchema>;

export const reportViewSchema = z.object({
  report: reportSchema,
  child: childSchema,
  kindergartenName: str,
  assessorName: str,
  /** The day of the report in the kindergarten's time zone. */
  date: str,
  framework: frameworkSchema,
  scores: z.array(assessmentScoreSchema),
  strengthIds: strings.optional(),
  nextStepIds: strings.optional(),
  /** The chosen observations that still exist and that every guardian may read. */
  moments: z.array(observationSchema).optional(),
  /** The child's released reports of earlier terms, and then this one. */
  trend: z.array(trendTermSchema),
});
export type ReportContent = z.infer<typeof reportViewSchema>;

const classReportSchema = z.object({
  id: str,
  child: childSchema,
  hasComment: z.boolean(),
  /** `held` and `reviewed` are before its release. `unknown`: from before openings were recorded. */
  state: z.enum(['held', 'reviewed', 'opened', 'unopened', 'noFamily', 'unknown']),
  /** The framework's name, if the report is an extra. */
  extra: maybeStr,
});
export type ClassReport = z.infer<typeof classReportSchema>;

/** How many reports one call may release. */
const RELEASE_LIMIT = 2000;

const { get, post } = about({
  shows: ['assessments', 'forms', 'terms', 'members', 'roster'],
  outdates: ['assessments'],
});

export const reportOperations = {
  listReports: get('/reports', 'A child’s reports, newest first', childPage, pageOf(reportSchema)),
  getReport: get('/reports/:id', 'A report', byId, reportSchema),
  getReportContent: get('/reports/:id/content', 'All that a report shows', byId, reportViewSchema, {
    shows: ['assessments', 'observations', 'forms', 'terms', 'members', 'roster'],
  }),
  getReportPdf: get('/reports/:id/pdf', 'A report as a PDF', byId, download),
  getChildTrend: get(
    '/children/:id/trend',
    'Domain averages, oldest term first',
    byId.extend({ frameworkId: idField.optional() }),
    z.object({ terms: z.array(trendTermSchema) })
  ),

  getClassReports: get(
    '/classes/:id/reports',
    'The reports made in a class in a term, and how far each has come',
    byId.extend({ term: nameField }),
    z.object({ reports: z.array(classReportSchema) })
  ),
  getClassReportsPdf: get(
    '/classes/:id/reports/pdf',
    'A class’s reports for a term as one PDF: all, the held ones, or those that no family has opened',
    byId.extend({
      term: nameField,
      frameworkId: idField.optional(),
      only: z.enum(['held', 'unopened']).optional(),
    }),
    download
  ),
  markHeldReportRead: post(
    '/reports/:id/review',
    'Note that the principal has read a held report',
    byId,
    nothing
  ),
  releaseReports: post(
    '/reports/release',
    'Give held reports to their families: all of them, or none',
    z.object({ reportIds: listOf(idField, RELEASE_LIMIT, 'reports').min(1, 'Name a report') }),
    nothing
  ),
  markReportRead: post('/reports/:id/read', 'Note that a guardian has opened it', byId, nothing),
};
