import { z } from 'zod';

import { LIMITS } from '../limits';
import { fileField, maybeNum, maybeStr, num, str, strings, wholeNumber } from './fields';

// What the imports of frameworks, checklists and the roster share. Sheets count from 0, lines from 1.

const importChoicesSchema = z.object({
  /** By sheet: whether it is read. */
  sheets: z.record(str, z.boolean()).optional(),
  /** By sheet: the line that holds its headings, or 0 if it has none. */
  headerLines: z.record(str, z.int().min(0)).optional(),
  /** By table: what each of its columns holds, from the left. */
  columns: z.record(str, z.array(maybeStr)).optional(),
  /** By a row's `key`: whether it is read. */
  rows: z.record(str, z.boolean()).optional(),
  /** For a checklist that states no maximum. */
  maxScore: wholeNumber(1, LIMITS.maxScore).optional(),
});

/** Where the user has overruled how a file is read. */
export type ImportChoices = z.infer<typeof importChoicesSchema>;

export const importInput = z.object({
  file: fileField,
  /** `ImportChoices` as JSON, since it travels in the query. */
  choices: str
    .transform((json, context): unknown => {
      try {
        return JSON.parse(json);
      } catch {
        context.addIssue('Must be JSON');
        return z.NEVER;
      }
    })
    .pipe(importChoicesSchema)
    .optional(),
});

/** A preview stores nothing. */
export const previewing = { uploadBytes: LIMITS.importBytes, outdates: [] };

const columnSchema = z.object({
  heading: str,
  samples: strings,
  /** What it was taken for. Null if it is not used, and then `reason` says why. */
  role: maybeStr,
  reason: maybeStr,
});
export type ImportColumn = z.infer<typeof columnSchema>;

/** The sheets that have the same headings are read as one table. */
const tableSchema = z.object({
  id: num,
  sheets: z.array(num),
  headerLine: num,
  /** The lines that could be chosen as the headings. */
  firstLines: z.array(z.object({ line: num, text: str })),
  columns: z.array(columnSchema),
});
export type ImportTable = z.infer<typeof tableSchema>;

const skippedSchema = z.object({
  /** Null in a text file. */
  sheet: maybeStr,
  /** Null for a whole sheet. */
  line: maybeNum,
  reason: str,
  text: str,
  /** Names it in `choices.rows`, or a sheet in `choices.sheets`. */
  key: str,
});
export type Skipped = z.infer<typeof skippedSchema>;

/** How a file was understood. A preview answers it, and a refusal has it in its details. */
export const readingSchema = z.object({
  skipped: z.array(skippedSchema),
  /** The sheets that hold something. */
  sheets: z.array(z.object({ id: num, name: maybeStr, read: z.boolean() })),
  /** The sheets that look like versions of one list. Until the user chooses, the first is read. */
  versions: z.array(num),
  tables: z.array(tableSchema),
});
export type Reading = z.infer<typeof readingSchema>;

export const dateOrderField = z.enum(['dmy', 'mdy', 'ymd']);
export type DateOrder = z.infer<typeof dateOrderField>;

export interface ImportProblem {
  line: number;
  message: string;
  /** Both are given for a row that the user may leave out. */
  sheet?: string | null;
  key?: string;
}

export interface ImportRefusal extends Partial<Reading> {
  /** The bad lines of an imported file, and what is wrong on each. */
  lines?: number[];
  problems?: ImportProblem[];
  /** What the user must say before the file can be read. */
  needs?: 'columns' | 'maxScore' | 'dateOrder';
  /** For `dateOrder`: a date as the file has it, and the day that it is in each order. */
  dateExample?: { text: string; days: { order: DateOrder; day: string }[] };
}
