import { z } from 'zod';

import { LIMITS } from '../limits';
import { conflictsField, qualityFieldEdits, reopeningsField, seenField } from './conflicts';
import {
  byId,
  dateField,
  download,
  idField,
  kindergartenPage,
  listOf,
  maybeNum,
  maybeStr,
  newIdField,
  noteField,
  nothing,
  num,
  pageOf,
  photoUrlsField,
  recordStatusField,
  requiredText,
  str,
  strings,
  versionField,
  wholeNumber,
} from './fields';
import { qualityTemplateSchema, templateKindField } from './forms';
import { visitDueSchema } from './monitoring-visits';
import { about } from './operation';
import { actionItemSchema, actionOperations } from './quality-actions';
import { areaOperations } from './quality-areas';

/** `value` is null on an item that is not applicable, or that has only a note or photos so far. */
const qualityScoreSchema = z.object({
  itemId: str,
  value: maybeNum,
  notApplicable: z.literal(true).optional(),
  note: str.optional(),
  photoUrls: strings.optional(),
});
export type QualityScore = z.infer<typeof qualityScoreSchema>;

const points = wholeNumber(0, LIMITS.maxScore);

export const qualityScoreEditSchema = z
  .object({
    itemId: idField,
    value: points.nullish(),
    notApplicable: z.boolean().optional(),
    was: z.union([points, z.literal('notApplicable')]).nullish(),
    note: noteField.nullish(),
    noteWas: noteField.nullish(),
    photoUrls: photoUrlsField.optional(),
    /** With this, only the photos added or removed since are applied. */
    photoUrlsWas: photoUrlsField.optional(),
  })
  .refine(edit => !(edit.notApplicable && typeof edit.value === 'number'), {
    path: ['value'],
    error: 'An item that is not applicable has no score',
  });
export type QualityScoreEdit = z.infer<typeof qualityScoreEditSchema>;

const dimensionScoreSchema = z.object({ dimensionId: str, name: str, percent: maybeNum });
export type DimensionScore = z.infer<typeof dimensionScoreSchema>;

const acknowledgementSchema = z.object({ userId: str, name: str, at: str, reply: maybeStr });
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

export const qualityRecordSchema = z.object({
  id: str,
  kindergartenId: str,
  templateId: str,
  templateVersion: num,
  templateName: str,
  kind: templateKindField,
  classId: str,
  className: str,
  /** Null on a scheduled check that nobody has started. */
  raterId: maybeStr,
  raterName: maybeStr,
  /** Everybody whose scores it holds, and first whoever started it. */
  scorerNames: strings.default([]),
  assignmentId: maybeStr,
  scores: z.array(qualityScoreSchema),
  /** What went well, and the step that was agreed. */
  strengths: maybeStr.default(null),
  nextStep: maybeStr.default(null),
  acknowledgements: z.array(acknowledgementSchema).default([]),
  status: recordStatusField,
  /** It was submitted, and has been reopened. */
  correcting: z.boolean().default(false),
  /** The day that it was last submitted with, whatever a correction has made of `completedOn`. */
  submittedDay: maybeStr.default(null),
  ...reopeningsField,
  dueOn: maybeStr,
  overdue: z.boolean(),
  completedOn: maybeStr,
  submittedAt: maybeStr,
  createdAt: str,
  percent: maybeNum,
  /** Empty in a draft. */
  dimensionScores: z.array(dimensionScoreSchema),
});
export type QualityRecord = z.infer<typeof qualityRecordSchema>;

/** By item id, the maximum that each score of an earlier record was out of. */
const maximaField = { maxima: z.record(str, num).default({}) };

const comparedRecordSchema = qualityRecordSchema.extend(maximaField).pick({
  maxima: true,
  id: true,
  templateName: true,
  kind: true,
  completedOn: true,
  percent: true,
  dimensionScores: true,
  scores: true,
});

export const qualityResultSchema = z.object({
  record: qualityRecordSchema,
  /** At the record's version. */
  template: qualityTemplateSchema,
  actionItems: z.array(actionItemSchema),
  /** By item id, how often each low item has been low in this place, up to and with this record. */
  timesLow: z.record(str, num).default({}),
  /** The earlier action items that this record confirmed or returned. */
  settled: z.array(actionItemSchema).default([]),
  /** Earlier action items that are still open, though their items now score well. */
  mended: z.array(actionItemSchema).default([]),
  /** The class's record of this template before this one. */
  previous: comparedRecordSchema.nullable(),
  /** The class's matching record of the other kind: the self-check for an inspection. */
  counterpart: comparedRecordSchema.nullable(),
});
export type QualityResult = z.infer<typeof qualityResultSchema>;

const lastVisitSchema = z.object({
  templateId: str,
  recordId: str,
  completedOn: str,
  scores: z.array(qualityScoreSchema),
  ...maximaField,
});
export type LastVisit = z.infer<typeof lastVisitSchema>;

export const qualityTasksSchema = z.object({
  /** Self-checks that are due or overdue, and the caller's own unfinished records. */
  records: z.array(qualityRecordSchema),
  /** The first of the open critical action items. */
  critical: z.array(actionItemSchema).default([]),
  /** Recent visits to a teacher's places that she has not acknowledged, without their scores. */
  visitsToRead: z.array(qualityRecordSchema).default([]),
  /** For a principal, the first places that are owed a visit, and how many are in all. */
  visitsDue: z.array(visitDueSchema).default([]),
  visitsDueCount: num.default(0),
  overdueCount: num,
  actionItems: z.object({ open: num, late: num, nextDueOn: maybeStr }),
});
export type QualityTasks = z.infer<typeof qualityTasksSchema>;

const edits = {
  /** For a scheduled check, the version that it takes at its first score. */
  templateVersion: versionField.optional(),
  scores: listOf(qualityScoreEditSchema, LIMITS.formItems, 'scores').optional(),
  ...qualityFieldEdits,
  /** Null takes back a day that was chosen in this draft. */
  completedOn: dateField.nullish(),
};
const savedRecord = qualityRecordSchema.extend(conflictsField);

const { get, patch, post, remove } = about({
  shows: ['quality', 'forms', 'members', 'roster'],
  outdates: ['quality'],
});

export const qualityOperations = {
  ...areaOperations,
  ...actionOperations,
  createQualityRecord: post(
    '/quality-records',
    'Start an inspection or a self-check',
    z.object({ id: newIdField, templateId: idField, classId: idField, ...edits }),
    savedRecord
  ),
  listQualityRecords: get(
    '/quality-records',
    'Records, newest first; `from` and `to` go by `completedOn`',
    kindergartenPage.extend({
      classId: idField.optional(),
      templateId: idField.optional(),
      kind: templateKindField.optional(),
      status: recordStatusField.optional(),
      from: dateField.optional(),
      to: dateField.optional(),
      /** Leaves each record's scores, words and replies out. */
      brief: z.boolean().optional(),
    }),
    pageOf(qualityRecordSchema)
  ),
  getQualityRecord: get('/quality-records/:id', 'A record', byId, qualityRecordSchema),
  updateQualityRecord: patch(
    '/quality-records/:id',
    'Merge scores, words and the day of the visit into a draft',
    byId.extend(edits),
    savedRecord
  ),
  submitQualityRecord: post(
    '/quality-records/:id/submit',
    'Submit a complete draft and raise its action items',
    byId.extend({ completedOn: dateField.optional(), ...seenField }),
    z.object({ record: qualityRecordSchema, actionItems: z.array(actionItemSchema) })
  ),
  reopenQualityRecord: post(
    '/quality-records/:id/reopen',
    'Make it a draft again, to correct it',
    byId,
    qualityRecordSchema
  ),
  deleteQualityRecord: remove(
    '/quality-records/:id',
    'Discard a draft, cancel a correction, or excuse a scheduled check',
    byId,
    nothing
  ),
  withdrawQualityRecord: post(
    '/quality-records/:id/withdraw',
    'Remove a submitted record that should not exist, with its action items',
    byId.extend({ reason: requiredText(LIMITS.note) }),
    nothing
  ),
  acknowledgeQualityRecord: post(
    '/quality-records/:id/acknowledge',
    'Say that one has read a visit, with a reply if one likes',
    byId.extend({ reply: noteField.nullish() }),
    qualityRecordSchema
  ),
  getQualityResult: get(
    '/quality-records/:id/result',
    'A record with its template, action items and comparisons',
    byId,
    qualityResultSchema
  ),
  getQualityRecordPdf: get(
    '/quality-records/:id/pdf',
    'A submitted record as a PDF',
    byId,
    download
  ),
  getLastVisits: get(
    '/classes/:id/last-visits',
    'A place’s latest submitted record of each template, and the action items to check again',
    byId,
    z.object({ visits: z.array(lastVisitSchema), toCheck: z.array(actionItemSchema).default([]) })
  ),
};
