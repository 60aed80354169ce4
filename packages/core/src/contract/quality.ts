import { z } from 'zod';

import { LIMITS } from '../limits';
import { conflictsField } from './conflicts';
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
import { about } from './operation';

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
  assignmentId: maybeStr,
  scores: z.array(qualityScoreSchema),
  status: recordStatusField,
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

const actionStatus = z.enum(['open', 'done']);

export const actionItemSchema = z.object({
  id: str,
  recordId: str,
  templateId: str,
  templateName: str,
  itemId: str,
  classId: str,
  className: str,
  text: str,
  status: actionStatus,
  value: maybeNum,
  maxScore: num,
  raterNote: maybeStr,
  raterPhotoUrls: strings,
  raisedOn: str,
  dueOn: str,
  late: z.boolean(),
  repeat: z.boolean(),
  assigneeId: maybeStr,
  assigneeName: maybeStr,
  /** What was done about it. */
  note: maybeStr,
  photoUrls: strings,
  doneAt: maybeStr,
});
export type ActionItem = z.infer<typeof actionItemSchema>;

const comparedRecordSchema = qualityRecordSchema.pick({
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
});
export type LastVisit = z.infer<typeof lastVisitSchema>;

export const qualityTasksSchema = z.object({
  /** Self-checks that are due or overdue, and the caller's own unfinished records. */
  records: z.array(qualityRecordSchema),
  overdueCount: num,
  actionItems: z.object({ open: num, late: num, nextDueOn: maybeStr }),
});
export type QualityTasks = z.infer<typeof qualityTasksSchema>;

const edits = {
  /** For a scheduled check, the version that it takes at its first score. */
  templateVersion: versionField.optional(),
  scores: listOf(qualityScoreEditSchema, LIMITS.formItems, 'scores').optional(),
};
const savedRecord = qualityRecordSchema.extend(conflictsField);
const followUp = { note: noteField.nullish(), photoUrls: photoUrlsField.optional() };

const { get, patch, post, remove } = about({
  shows: ['quality', 'forms', 'members', 'roster'],
  outdates: ['quality'],
});

export const qualityOperations = {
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
    }),
    pageOf(qualityRecordSchema)
  ),
  getQualityRecord: get('/quality-records/:id', 'A record', byId, qualityRecordSchema),
  updateQualityRecord: patch(
    '/quality-records/:id',
    'Merge scores into a draft',
    byId.extend(edits),
    savedRecord
  ),
  submitQualityRecord: post(
    '/quality-records/:id/submit',
    'Submit a complete draft and raise its action items',
    byId.extend({ completedOn: dateField.optional() }),
    z.object({ record: qualityRecordSchema, actionItems: z.array(actionItemSchema) })
  ),
  reopenQualityRecord: post(
    '/quality-records/:id/reopen',
    'Make it a draft again',
    byId,
    qualityRecordSchema
  ),
  deleteQualityRecord: remove(
    '/quality-records/:id',
    'Discard a draft, or excuse a scheduled check',
    byId,
    nothing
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
    'A class’s latest submitted record of each template',
    byId,
    z.object({ visits: z.array(lastVisitSchema) })
  ),

  listActionItems: get(
    '/action-items',
    'Action items: open ones earliest due first, done ones latest due first, all newest first',
    kindergartenPage.extend({
      classId: idField.optional(),
      status: actionStatus.optional(),
      late: z.boolean().optional(),
    }),
    pageOf(actionItemSchema)
  ),
  getActionItem: get('/action-items/:id', 'An action item', byId, actionItemSchema),
  updateActionItem: patch(
    '/action-items/:id',
    'Close or reopen an action item; a principal also edits it',
    byId.extend({
      status: actionStatus.optional(),
      ...followUp,
      text: requiredText(LIMITS.note).optional(),
      assigneeId: idField.nullish(),
      dueOn: dateField.optional(),
    }),
    actionItemSchema
  ),
  closeActionItems: post(
    '/action-items/close',
    'Mark several action items done',
    z.object({ ids: listOf(idField, LIMITS.page, 'action items').min(1), ...followUp }),
    nothing
  ),
};
