import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  byId,
  dateField,
  download,
  idField,
  kindergartenPage,
  listOf,
  maybeNum,
  maybeStr,
  nameField,
  newIdField,
  nothing,
  num,
  pageOf,
  sheetFormatField,
  str,
  strings,
  wasField,
  wholeNumber,
} from './fields';
import { templateKindField } from './forms';
import { visitDueSchema } from './monitoring-visits';
import { about } from './operation';
import { qualityRecordSchema } from './quality';
import { actionItemSchema } from './quality-actions';

export type { VisitDue } from './monitoring-visits';

const repeatField = z.enum(['none', 'daily', 'weekly', 'monthly']);
export type Repeat = z.infer<typeof repeatField>;

const pauseField = z
  .object({ from: dateField, to: dateField })
  .refine(pause => pause.from <= pause.to, { path: ['to'], error: 'Must not be before the start' });

const planInput = z.object({
  templateId: idField,
  classIds: listOf(idField, LIMITS.page, 'classes').min(1, 'Choose a class'),
  firstDueOn: dateField,
  repeat: repeatField,
  /** For a daily check; 1 is Monday. */
  weekdays: listOf(wholeNumber(1, 7), 7, 'days').min(1, 'Choose a day').nullish(),
  endsOn: dateField.nullish(),
});

export const assignmentSchema = z.object({
  id: str,
  kindergartenId: str,
  templateId: str,
  templateName: str,
  classIds: strings,
  firstDueOn: str,
  repeat: repeatField,
  /** Of a daily check; 1 is Monday. */
  weekdays: z.array(num).nullable().default(null),
  endsOn: maybeStr,
  pauses: z.array(z.object({ from: str, to: str })),
  /** Null once no more checks will fall due. */
  nextDueOn: maybeStr,
  /** Somebody has scored one of its checks, so it can be ended but not deleted. */
  begun: z.boolean().default(true),
});
export type SelfCheckAssignment = z.infer<typeof assignmentSchema>;

const punctualitySchema = z.object({
  classId: str,
  className: str,
  onTime: num,
  late: num,
  missing: num,
  excused: num,
});
export type Punctuality = z.infer<typeof punctualitySchema>;

const named = z.object({ id: str, name: str });

const classScoreSchema = z.object({
  classId: str,
  /** The mean overall score of its records in the period. */
  percent: num,
  records: num,
  lastOn: str,
  /** The last of those, and its change on the record before it, whatever the period. */
  latest: num,
  change: maybeNum,
  slipping: z.boolean(),
  /** Up to eight scores that end with `latest`, whatever the period. Only with one template in view. */
  history: z.array(num).optional(),
  /** Its cells, in the order of the template's `dimensions`. Only with one template in view. */
  byDimension: z
    .object({ percent: z.array(maybeNum), records: z.array(num), latest: z.array(maybeNum) })
    .optional(),
});
export type ClassScore = z.infer<typeof classScoreSchema>;

const checklistSchema = named.extend({ kind: templateKindField, records: num });

const templateFiguresSchema = checklistSchema.extend({
  dimensions: z.array(named),
  average: maybeNum,
  classScores: z.array(classScoreSchema),
  unvisitedClassIds: strings,
  /** By `YYYY-MM`, for the kindergarten or for `trendClassId`. */
  trend: z.array(z.object({ month: str, percent: num, records: num })),
  weakestItems: z.array(z.object({ itemId: str, text: str, percent: num, lowClasses: num })),
  /** Against the matching template of the other kind, per class. */
  comparison: z.array(z.object({ classId: str, selfcheck: num, inspection: num })),
});
export type TemplateFigures = z.infer<typeof templateFiguresSchema>;

export const qualityDashboardSchema = z.object({
  cells: z.array(
    z.object({ templateId: str, classId: str, dimensionId: str, percent: num, records: num })
  ),
  /** The longest overdue first; `overdueCount` counts those past the first page too. */
  overdue: z.array(qualityRecordSchema),
  overdueCount: num,
  actionItems: z.object({
    open: num,
    late: num,
    /** By the month of `raisedOn`, for this month and the two before, whatever the period. */
    byMonth: z.array(z.object({ month: str, raised: num, done: num })),
  }),
  classes: z.array(named),
  /** Those that are in use or have a record in the period, whichever are in view. */
  checklists: z.array(checklistSchema),
  /** The templates in view, each with its own figures, since templates are never averaged together. */
  templates: z.array(templateFiguresSchema),
});
export type QualityDashboard = z.infer<typeof qualityDashboardSchema>;

const slippingSchema = z.object({
  templateId: str,
  templateName: str,
  classId: str,
  className: str,
  latest: num,
  /** The best of the three records before the latest. */
  best: num,
  /** The two dimensions that fell most since that one. */
  dimensions: strings,
});
export type SlippingPlace = z.infer<typeof slippingSchema>;

const placeFiguresSchema = checklistSchema.extend({
  /** Null without a record in the period. */
  score: classScoreSchema.nullable(),
  /** Its last records of the period, oldest first. */
  history: z.array(z.object({ recordId: str, completedOn: str, percent: num })),
  /** `scores` go with `history`; `percent` is the period's mean, and `counterpart` the other kind's. */
  dimensions: z.array(
    named.extend({ scores: z.array(maybeNum), percent: maybeNum, counterpart: maybeNum })
  ),
  /** The matching checklist of the other kind, and the place's mean on it. */
  counterpart: z.object({ name: str, percent: num }).nullable(),
});
export type PlaceFigures = z.infer<typeof placeFiguresSchema>;

const period = z.object({
  kindergartenId: idField,
  from: dateField.optional(),
  to: dateField.optional(),
});
const dashboardInput = period.extend({ templateId: idField.optional() });

const { get, patch, post, remove } = about({
  shows: ['quality', 'forms', 'terms', 'members', 'roster'],
  outdates: ['quality'],
});

export const monitoringOperations = {
  createAssignment: post(
    '/selfcheck-assignments',
    'Assign a self-check to classes',
    planInput.extend({ id: newIdField }),
    assignmentSchema
  ),
  listAssignments: get(
    '/selfcheck-assignments',
    'Assignments, newest first',
    kindergartenPage,
    pageOf(assignmentSchema)
  ),
  getAssignment: get('/selfcheck-assignments/:id', 'An assignment', byId, assignmentSchema),
  updateAssignment: patch(
    '/selfcheck-assignments/:id',
    'End or pause an assignment, or change its classes; its checklist and days only until a check is begun',
    byId.extend({
      ...planInput.partial().shape,
      ...wasField,
      pauses: listOf(pauseField, LIMITS.page, 'pauses').optional(),
    }),
    assignmentSchema
  ),
  deleteAssignment: remove(
    '/selfcheck-assignments/:id',
    'Take back an assignment of which no check has been begun',
    byId,
    nothing
  ),
  excuseChecks: post(
    '/selfcheck-excusals',
    'Excuse scheduled checks together; any that was submitted meanwhile stays',
    z.object({
      kindergartenId: idField,
      ids: listOf(idField, LIMITS.pastChecks, 'checks').min(1, 'Choose a check'),
      reason: nameField,
    }),
    nothing
  ),
  getPunctuality: get(
    '/selfcheck-summary',
    'Scheduled checks per class, by due date',
    period,
    z.object({
      classes: z.array(punctualitySchema),
      /** The commonest reasons for the excused ones. */
      excuses: z.array(z.object({ reason: str, checks: num })).default([]),
    })
  ),

  getQualityDashboard: get(
    '/quality-dashboard',
    'Scores by class and dimension, and what needs attention',
    dashboardInput.extend({
      trendClassId: idField.optional(),
      /** One template alone, by default the inspection with the most records; `cells` and `overdue` are empty. */
      brief: z.boolean().optional(),
    }),
    qualityDashboardSchema
  ),
  getQualityAttention: get(
    '/quality-attention',
    'What needs the principal today, over every checklist',
    z.object({ kindergartenId: idField }),
    z.object({
      /** Open, the earliest due first. */
      critical: z.array(actionItemSchema),
      slipping: z.array(slippingSchema),
      visitsDue: z.array(visitDueSchema),
      /** The few self-checks that are longest overdue. */
      overdue: z.array(qualityRecordSchema),
    })
  ),
  getPlaceQuality: get(
    '/quality-places/:id',
    'A class’s or an area’s history on one checklist',
    dashboardInput.omit({ kindergartenId: true }).extend(byId.shape),
    named.extend({
      archived: z.boolean(),
      checklists: z.array(checklistSchema),
      figures: placeFiguresSchema.nullable(),
    })
  ),
  getQualityReportPdf: get(
    '/quality-report/pdf',
    'The self-evaluation report',
    /** Photos and notes may show a child. */
    period.extend({ withoutPhotosAndNotes: z.boolean().optional() }),
    download
  ),
  getQualityExportProgress: get(
    '/quality-dashboard/export/progress',
    'How many records the caller’s export has read; null unless this process is making one',
    z.object({ kindergartenId: idField }),
    z.object({ records: maybeNum }),
    { shows: [] }
  ),
  exportQualityDashboard: get(
    '/quality-dashboard/export',
    'The records behind the dashboard',
    dashboardInput.extend({ format: sheetFormatField }),
    download
  ),
};
