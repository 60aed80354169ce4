import { z } from 'zod';

import { LIMITS } from '../limits';
import { assessmentFieldEdits, conflictsField, reopeningsField, seenField } from './conflicts';
import {
  byId,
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
  requiredText,
  str,
  strings,
  versionField,
  wholeNumber,
} from './fields';
import { about } from './operation';
import { childSchema } from './roster';

export const levelField = wholeNumber(1, 5);

/** `value` is null only in a draft, on an indicator that has a note and no score yet. */
export const assessmentScoreSchema = z.object({
  indicatorId: str,
  value: maybeNum,
  note: str.optional(),
});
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
  /** Null until the teacher chooses, which leaves them to the suggestion. */
  strengthIds: strings.nullable().default(null),
  nextStepIds: strings.nullable().default(null),
  momentIds: strings.default([]),
  /** Why the principal reopened it. Only a draft has one, so only staff read it. */
  returnNote: maybeStr.default(null),
  ...reopeningsField,
  status: recordStatusField,
  submittedAt: maybeStr,
  reportId: maybeStr,
  createdAt: str,
});
export type Assessment = z.infer<typeof assessmentSchema>;

export const domainScoreSchema = z.object({ domainId: str, name: str, avg: num });
export type DomainScore = z.infer<typeof domainScoreSchema>;

export const reportSchema = z.object({
  id: str,
  assessmentId: str,
  ...placement,
  domainScores: z.array(domainScoreSchema),
  comment: str,
  createdAt: str,
  /** Null while it is held for the principal to read. */
  releasedAt: maybeStr.optional(),
  /** For staff: the guardians who have opened it. */
  readBy: strings.optional(),
});
export type Report = z.infer<typeof reportSchema>;

/** How far a child is with the one assessment that is owed in a term. */
export const stageField = z.enum(['notStarted', 'draft', 'submitted', 'excused']);
export type Stage = z.infer<typeof stageField>;

/** Of a class, or of several, in one term. `childCount` leaves out the excused. */
export const countFields = {
  childCount: num,
  submitted: num,
  drafts: num,
  excused: num.default(0),
};
const countsSchema = z.object(countFields);
export type TermCounts = z.infer<typeof countsSchema>;

const owedSchema = z.object({
  stage: stageField,
  /** Whether the child is among this class's counts for the term. */
  counted: z.boolean(),
  /** The class that counts the child, if it is another. */
  countedIn: maybeStr,
  /** What the child's one assessment is on, and its report. */
  frameworkId: maybeStr,
  reportId: maybeStr,
  excusedFor: maybeStr,
});
export type Owed = z.infer<typeof owedSchema>;

export const classAssessmentRowSchema = z.object({
  child: childSchema,
  /** On the framework that was asked for. */
  assessment: assessmentSchema.nullable(),
  /** Everybody whom its report would name. */
  assessorName: maybeStr.default(null),
  owed: owedSchema.optional(),
  /** From `lastTerm`, the child's latest earlier term on this framework. */
  lastScores: z.array(z.object({ indicatorId: str, value: num })),
  lastTerm: maybeStr.default(null),
});
export type ClassAssessmentRow = z.infer<typeof classAssessmentRowSchema>;

const edits = {
  scores: listOf(assessmentScoreEditSchema, LIMITS.formItems, 'scores').optional(),
  ...assessmentFieldEdits,
};
const savedAssessment = assessmentSchema.extend(conflictsField);
/** A term is given by its id, or by its present or a former name. */
export const frameworkAndTerm = { frameworkId: idField, term: nameField };

const { get, patch, post, remove } = about({
  shows: ['assessments', 'forms', 'terms', 'members', 'roster'],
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
    'Assessments of a child or a class, newest first; `brief` leaves out notes, and the comment’s text',
    z.object({
      childId: idField.optional(),
      classId: idField.optional(),
      term: nameField.optional(),
      brief: z.boolean().optional(),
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
  submitAssessment: post(
    '/assessments/:id/submit',
    'Submit a complete draft',
    byId.extend(seenField),
    reportSchema
  ),
  reopenAssessment: post(
    '/assessments/:id/reopen',
    'Make it a draft again and delete its report',
    byId.extend({ note: noteField.optional() }),
    assessmentSchema
  ),
  deleteAssessment: remove('/assessments/:id', 'Discard a draft', byId, nothing),
  getClassSheet: get(
    '/classes/:id/assessments',
    'Each child of a class with their assessment for a term',
    byId.extend(frameworkAndTerm),
    z.object({
      rows: z.array(classAssessmentRowSchema),
      /** The framework that the class is assessed on in this term. */
      classFrameworkId: maybeStr.optional(),
      /** The class's children of this term who have no row, as the caller may no longer see them. */
      unseen: countsSchema.optional(),
    })
  ),

  excuseChild: post(
    '/children/:id/excusals',
    'Excuse a child from a term’s assessment, or change the reason',
    byId.extend({ term: nameField, reason: requiredText(LIMITS.name) }),
    nothing
  ),
  endExcusal: remove(
    '/children/:id/excusals',
    'Make a term’s assessment owed again',
    byId.extend({ term: nameField }),
    nothing
  ),
};
