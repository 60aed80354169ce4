import { z } from 'zod';

import {
  conflictSchema as answeredConflict,
  conflictValue,
  RECORD_FIELDS,
  type RecordFieldName,
  roleField,
} from '@sprout/core';

import { overlongText } from './changes';
import { parseStored } from '../../../utils/stored-text';

/**
 * Raise this with any change to the schemas below, so that an older app leaves the draft alone.
 * Format 2 only added to format 1, so the same schemas read both.
 */
const QUEUE_FORMAT = 2;

const text = z.string();
const texts = z.array(text).readonly();

const onForm = { classId: text, version: z.number(), label: text };
const targetSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('assessment'),
    childId: text,
    frameworkId: text,
    termId: text,
    /** The name that it had, which brings the term back if it is deleted while the draft waits. */
    term: text,
    ...onForm,
  }),
  z.object({ kind: z.literal('quality'), recordId: text, templateId: text, ...onForm }),
]);

/** The record that a scored draft belongs to. `version` is its form's, and `label` names it. */
export type DraftTarget = z.infer<typeof targetSchema>;
export type AssessmentTarget = Extract<DraftTarget, { kind: 'assessment' }>;
export type QualityTarget = Extract<DraftTarget, { kind: 'quality' }>;

const observationTargetSchema = z.object({
  kind: z.literal('observation'),
  id: text,
  childId: text,
  label: text,
});
export type ObservationTarget = z.infer<typeof observationTargetSchema>;

const entrySchema = z.object({
  mark: z.union([z.number(), z.literal('notApplicable'), z.null()]),
  note: text,
  photoUrls: texts,
});
const entryParts = entrySchema.partial();

const ids = z.array(text);
const fieldsSchema = z.object({
  comment: text,
  strengthIds: ids.nullable(),
  nextStepIds: ids.nullable(),
  momentIds: ids,
  strengths: text,
  nextStep: text,
  completedOn: text.nullable(),
});

const fieldChange = z.object({ to: conflictValue, was: conflictValue }).optional();

const changesSchema = z
  .object({
    /** One per line. For photos, `to` lists those added and `was` those removed. */
    edits: z.array(z.object({ id: text, to: entryParts, was: entryParts })),
  })
  .extend(
    Object.fromEntries(RECORD_FIELDS.map(name => [name, fieldChange])) as Record<
      RecordFieldName,
      typeof fieldChange
    >
  );
export type Changes = z.infer<typeof changesSchema>;

const seenSchema = z.object({
  entries: z.array(z.tuple([text, entrySchema])),
  fields: fieldsSchema,
  reopenings: z.number(),
});
export type SeenContent = z.infer<typeof seenSchema>;

const conflictSchema = answeredConflict.omit({ indicatorId: true, itemId: true }).extend({
  /** The line, or null for one of the record's own fields. */
  id: text.nullable(),
});
export type Conflict = z.infer<typeof conflictSchema>;

/** Where one value of a record is: a line's score or note, or one of the record's own fields. */
export type Spot = Pick<Conflict, 'id' | 'field'>;
export type Value = Conflict['sent'];

const refusalSchema = z.object({
  /** The API's error code, or `unseen` for a Submit that found the record changed. */
  code: text,
  message: text,
  /** Set when it was this photo that could not be sent. */
  photo: text.optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

const originSchema = z.object({ kindergartenId: text, role: roleField, createdAt: z.number() });

/** The membership under which a draft was begun, and so is sent. */
export type Origin = z.infer<typeof originSchema>;

const shared = {
  ...originSchema.shape,
  /** Submit, or an observation's Save, has been tapped. */
  finished: z.boolean(),
  refusal: refusalSchema.nullable(),
  /** By address, the local photo behind each upload that no record holds yet. */
  uploads: z.record(text, text).default({}),
};

const scoredDraftSchema = z.object({
  kind: z.literal('scored'),
  target: targetSchema,
  ...shared,
  /** Null until the record is known to exist on the server. */
  serverId: text.nullable(),
  /** The request that may have reached the server. It never changes, and is repeated with `key`. */
  frozen: z
    .object({ key: text, step: z.enum(['create', 'update', 'submit']), changes: changesSchema })
    .nullable(),
  /** Later taps, which no request has carried yet. */
  pending: changesSchema,
  conflicts: z.array(conflictSchema),
  /** The day on which Submit was tapped, and what the form showed then. */
  completedOn: text.nullable(),
  seen: seenSchema.nullable().default(null),
});
export type ScoredDraft = z.infer<typeof scoredDraftSchema>;

const observationContentSchema = z.object({
  text,
  observedOn: text,
  photoUrls: z.array(text),
  indicatorIds: z.array(text),
  /** The children who get the same observation, beside the target's. */
  otherChildIds: z.array(text).optional(),
  sharedWithFamily: z.boolean().optional(),
});
export type ObservationContent = z.infer<typeof observationContentSchema>;

const observationDraftSchema = z.object({
  kind: z.literal('observation'),
  target: observationTargetSchema,
  ...shared,
  frozen: z.object({ key: text }).nullable(),
  content: observationContentSchema,
});
export type ObservationDraft = z.infer<typeof observationDraftSchema>;

export type Draft = ScoredDraft | ObservationDraft;

/** A pure step from one state of a record's draft to the next. Null is no draft. */
export type DraftChange = (draft: Draft | null) => Draft | null;

const storedSchema = z.object({
  format: z.literal([1, QUEUE_FORMAT]),
  draft: z.discriminatedUnion('kind', [scoredDraftSchema, observationDraftSchema]),
});

export const encodeDraft = (draft: Draft): string =>
  JSON.stringify({ format: QUEUE_FORMAT, draft });

/** Null for a text that this version of the app cannot read. */
export const decodeDraft = (stored: string): Draft | null =>
  parseStored(storedSchema, stored)?.draft ?? null;

export type AssessmentPlace = Pick<AssessmentTarget, 'childId' | 'frameworkId' | 'termId'>;

export function draftKey(
  target:
    | Pick<ObservationTarget, 'kind' | 'id'>
    | Pick<QualityTarget, 'kind' | 'recordId'>
    | (AssessmentPlace & { kind: 'assessment' })
): string {
  if (target.kind === 'observation') return `observation/${target.id}`;
  if (target.kind === 'quality') return `quality/${target.recordId}`;
  return `assessment/${target.childId}/${target.frameworkId}/${target.termId}`;
}

export const needsAttention = (draft: Draft): boolean =>
  draft.refusal !== null ||
  (draft.kind === 'scored' && (draft.conflicts.length > 0 || !!overlongText(draft.pending)));

export const isSendable = (draft: Draft): boolean =>
  !needsAttention(draft) && (draft.kind === 'scored' || draft.finished);
