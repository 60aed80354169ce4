import { recordFieldName, type RecordFieldName, type ScoreConflict } from '../contract/conflicts';

export interface RecordFields {
  comment: string;
  /** Null until the teacher chooses, which leaves them to the suggestion. */
  strengthIds: string[] | null;
  nextStepIds: string[] | null;
  momentIds: string[];
  strengths: string;
  nextStep: string;
  completedOn: string | null;
}

export const RECORD_FIELDS = recordFieldName.options;

export const BLANK_FIELDS: RecordFields = {
  comment: '',
  strengthIds: null,
  nextStepIds: null,
  momentIds: [],
  strengths: '',
  nextStep: '',
  completedOn: null,
};

/** Some of the fields, as a record or a request holds them. Null is blank. */
export type SomeFields = { [Name in RecordFieldName]?: RecordFields[Name] | null };

/** New values, each with the one that it replaces as `<name>Was`. */
export type FieldEdits = SomeFields & {
  [Name in RecordFieldName as `${Name}Was`]?: RecordFields[Name] | null;
};

export const isSameValue = (a: unknown, b: unknown): boolean =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

/** Every field, blank where the record has none. */
export const fieldsOf = (record: SomeFields): RecordFields =>
  RECORD_FIELDS.reduce(
    (fields, name) => ({ ...fields, [name]: record[name] ?? BLANK_FIELDS[name] }),
    BLANK_FIELDS
  );

/** A field that somebody else has changed since stays as it is, and is answered as a conflict. */
export function mergeFields(
  record: SomeFields,
  edits: FieldEdits
): { fields: RecordFields; conflicts: ScoreConflict[] } {
  let fields = fieldsOf(record);
  const conflicts: ScoreConflict[] = [];
  for (const field of RECORD_FIELDS) {
    if (edits[field] === undefined) continue;
    const [stored, sent] = [fields[field], edits[field] ?? BLANK_FIELDS[field]];
    const named = edits[`${field}Was`];
    const was = named === undefined ? stored : (named ?? BLANK_FIELDS[field]);
    if (isSameValue(stored, was) || isSameValue(stored, sent))
      fields = { ...fields, [field]: sent };
    else conflicts.push({ field, reason: 'changed', stored, sent });
  }
  return { fields, conflicts };
}
