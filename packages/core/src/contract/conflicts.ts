import { z } from 'zod';

import {
  dateField,
  idField,
  listOf,
  noteField,
  str,
  strings,
  textUpTo,
  wholeNumber,
} from './fields';

// What assessments and quality records share: edits that name what they replace, and their clashes.

/** The parts of a record that belong to no line of its form. Each kind of record has some of them. */
export const recordFieldName = z.enum([
  'comment',
  'strengthIds',
  'nextStepIds',
  'momentIds',
  'strengths',
  'nextStep',
  'completedOn',
]);
export type RecordFieldName = z.infer<typeof recordFieldName>;

/** The most strengths, next steps or moments that one report holds. */
export const MOST_CHOSEN = 3;

const chosenIds = listOf(idField, MOST_CHOSEN, 'choices');

/** Null strengths or next steps leave them to the suggestion. */
export const assessmentFieldEdits = {
  comment: noteField.optional(),
  commentWas: noteField.nullish(),
  strengthIds: chosenIds.nullish(),
  strengthIdsWas: chosenIds.nullish(),
  nextStepIds: chosenIds.nullish(),
  nextStepIdsWas: chosenIds.nullish(),
  momentIds: chosenIds.optional(),
  momentIdsWas: chosenIds.nullish(),
};

export const qualityFieldEdits = {
  strengths: noteField.nullish(),
  strengthsWas: noteField.nullish(),
  nextStep: noteField.nullish(),
  nextStepWas: noteField.nullish(),
  completedOn: dateField.optional(),
  completedOnWas: dateField.nullish(),
};

export const conflictValue = z.union([z.number(), str, strings, z.null()]);

/** A value that was sent and not stored. A not-applicable mark reads `'notApplicable'`. */
export const conflictSchema = z.object({
  field: z.enum(['score', 'note', ...recordFieldName.options]),
  /** `changed`: somebody else changed it since. `unknown`: the draft's version has no such line. */
  reason: z.enum(['changed', 'unknown']),
  indicatorId: str.optional(),
  itemId: str.optional(),
  stored: conflictValue,
  sent: conflictValue,
});
export type ScoreConflict = z.infer<typeof conflictSchema>;

export const conflictsField = { conflicts: z.array(conflictSchema) };

/** How often a record has gone back from submitted to draft. */
export const reopeningsField = { reopenings: z.number().default(0) };

const seenSchema = z.object({ reopenings: wholeNumber(0, 1_000_000), digest: textUpTo(64) });
export type Seen = z.infer<typeof seenSchema>;

/** With this, Submit is refused if the record is no longer as its sender saw it. */
export const seenField = { seen: seenSchema.optional() };
