import { z } from 'zod';

import { LIMITS } from '../limits';
import { conflictsField } from './conflicts';
import {
  byId,
  childPage,
  download,
  idField,
  listOf,
  maybeNum,
  maybeStr,
  nameField,
  newIdField,
  noteField,
  nothing,
  num,
  pageFields,
  pageOf,
  recordStatusField,
  sheetFormatField,
  str,
  versionField,
  wholeNumber,
} from './fields';
import { frameworkSchema } from './forms';
import { about } from './operation';
import { childSchema } from './roster';

export const levelField = wholeNumber(1, 5);

/** `value` is null only in a draft, on an indicator that has a note and no score yet. */
const assessmentScoreSchema = z.object({ indicatorId: str, value: maybeNum, note: str.optional() });
export type AssessmentScore = z.infer<typeof assessmentScoreSchema>;

export const assessmentScoreEditSchema = z.object({
  indicatorId: idField,
  value: levelField.nullish(),
  was: levelField.nullish(),
  note: noteField.nullish(),
  noteWas: noteField.nullish(),
});
export type AssessmentScoreEdit = z.infer<typeof assessmentScoreEditSchema>;

const placement = { childId: str, frameworkId: str, frameworkVersion: num, term: str, termId: str };

export const assessmentSchema = z.object({
  id: str,
  ...placement,
  classId: str,
  assessorId: str,
  scores: z.array(assessmentScoreSchema),
  comment: str,
  status: recordStatusField,
  submittedAt: maybeStr,
  reportId: maybeStr,
  createdAt: str,
});
export type Assessment = z.infer<typeof assessmentSchema>;

const domainScoreSchema = z.object({ domainId: str, name: str, avg: num });
export type DomainScore = z.infer<typeof domainScoreSchema>;

export const reportSchema = z.object({
  id: str,
  assessmentId: str,
  ...placement,
  domainScores: z.array(domainScoreSchema),
  comment: str,
  createdAt: str,
});
export type Report = z.infer<typeof reportSchema>;

const trendTermSchema = z.object({
  term: str,
  termId: str,
  frameworkId: str,
  reportId: str,
  domainScores: z.array(domainScoreSchema),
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
  /** The child's terms up to and including this report's. */
  trend: z.array(trendTermSchema),
});
export type ReportContent = z.infer<typeof reportViewSchema>;

export const classSheetRowSchema = z.object({
  child: childSchema,
  assessment: assessmentSchema.nullable(),
  /** From the child's latest earlier term on this framework. */
  lastScores: z.array(z.object({ indicatorId: str, value: num })),
});
export type ClassSheetRow = z.infer<typeof classSheetRowSchema>;

const summaryDomainSchema = domainScoreSchema.extend({ children: num, change: maybeNum });
const summaryFields = {
  childCount: num,
  submitted: num,
  domainScores: z.array(summaryDomainSchema),
  /** How many children got each of 1 to 5. */
  spread: z.array(z.object({ indicatorId: str, domainId: str, text: str, counts: z.array(num) })),
};
export const assessmentSummarySchema = z.object({
  previousTerm: maybeStr,
  classes: z.array(
    z.object({
      classId: str,
      className: str,
      /** False if the framework is for another age band and nobody here was assessed with it. */
      usesFramework: z.boolean(),
      ...summaryFields,
    })
  ),
  /** The classes that use the framework, taken together. */
  overall: z.object(summaryFields),
});
export type AssessmentSummary = z.infer<typeof assessmentSummarySchema>;

export type SummaryFigures = AssessmentSummary['overall'];

export const assessmentTaskSchema = z.object({
  classId: str,
  className: str,
  term: str,
  termId: str,
  frameworkId: str,
  childCount: num,
  submitted: num,
  drafts: num,
});
export type AssessmentTask = z.infer<typeof assessmentTaskSchema>;

const edits = {
  scores: listOf(assessmentScoreEditSchema, LIMITS.formItems, 'scores').optional(),
  comment: noteField.optional(),
  commentWas: noteField.nullish(),
};
const savedAssessment = assessmentSchema.extend(conflictsField);
/** A term is given by its id, or by its present or a former name. */
const frameworkAndTerm = { frameworkId: idField, term: nameField };
const summaryInput = z.object({ ...frameworkAndTerm, classId: idField.optional() });

const { get, patch, post, remove } = about({
  shows: ['assessments', 'observations', 'forms', 'terms', 'members', 'roster'],
  outdates: ['assessments'],
});

export const assessmentOperations = {
  createAssessment: post(
    '/assessments',
    'Start a draft, or merge into the one for this child, framework and term',
    z.object({
      id: newIdField,
      childId: idField,
      ...frameworkAndTerm,
      /** Counts before the name, which may have passed to another term while a draft waited. */
      termId: idField.optional(),
      frameworkVersion: versionField.optional(),
      ...edits,
    }),
    savedAssessment
  ),
  listAssessments: get(
    '/assessments',
    'Assessments of a child or a class, newest first',
    z.object({
      childId: idField.optional(),
      classId: idField.optional(),
      term: nameField.optional(),
      ...pageFields,
    }),
    pageOf(assessmentSchema)
  ),
  getAssessment: get('/assessments/:id', 'An assessment', byId, assessmentSchema),
  updateAssessment: patch(
    '/assessments/:id',
    'Merge scores and the comment into a draft',
    byId.extend(edits),
    savedAssessment
  ),
  submitAssessment: post('/assessments/:id/submit', 'Submit a complete draft', byId, reportSchema),
  reopenAssessment: post(
    '/assessments/:id/reopen',
    'Make it a draft again and delete its report',
    byId,
    assessmentSchema
  ),
  deleteAssessment: remove('/assessments/:id', 'Discard a draft', byId, nothing),
  getClassSheet: get(
    '/classes/:id/assessments',
    'Each child of a class with their assessment for a term',
    byId.extend(frameworkAndTerm),
    z.object({ rows: z.array(classSheetRowSchema) })
  ),

  listReports: get('/reports', 'A child’s reports, newest first', childPage, pageOf(reportSchema)),
  getReport: get('/reports/:id', 'A report', byId, reportSchema),
  getReportContent: get('/reports/:id/content', 'All that a report shows', byId, reportViewSchema),
  getReportPdf: get('/reports/:id/pdf', 'A report as a PDF', byId, download),
  getClassReportsPdf: get(
    '/classes/:id/reports/pdf',
    'A class’s reports for a term as one PDF',
    byId.extend(frameworkAndTerm),
    download
  ),
  getChildTrend: get(
    '/children/:id/trend',
    'Domain averages, oldest term first',
    byId.extend({ frameworkId: idField.optional() }),
    z.object({ terms: z.array(trendTermSchema) })
  ),

  getAssessmentSummary: get(
    '/assessment-summary',
    'Completion and means per class',
    summaryInput,
    assessmentSummarySchema
  ),
  exportAssessmentSummary: get(
    '/assessment-summary/export',
    'The summary as a row per child',
    summaryInput.extend({ format: sheetFormatField }),
    download
  ),
};
