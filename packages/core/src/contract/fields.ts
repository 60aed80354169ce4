import { z } from 'zod';

import { LIMITS } from '../limits';

// PostgreSQL cannot store NUL, and neither database can store half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const isStorable = (value: string): boolean => !UNSTORABLE.test(value);

const fitsIn = (value: string, max: number): boolean =>
  value.length <= max || (value.length <= max * 2 && [...value].length <= max);

/** Text in any script, of at most `max` characters. */
export const textUpTo = (max: number): z.ZodString =>
  z
    .string({ error: issue => (issue.input === undefined ? 'Required' : 'Must be text') })
    .refine(value => fitsIn(value, max), `At most ${max.toLocaleString('en')} characters`)
    .refine(isStorable, 'Holds a character that cannot be stored')
    .meta({ maxLength: max });

export const requiredText = (max: number): z.ZodString => textUpTo(max).trim().min(1, 'Required');

export const nameField = requiredText(LIMITS.name);
export const noteField = textUpTo(LIMITS.note);

/** A reference to a record, or to a part of a form. */
export const idField = textUpTo(LIMITS.name).min(1, 'Required');
export const newIdField = z.guid('Must be a UUID').optional();

export const dateField = z.iso
  .date('Must be a date, as YYYY-MM-DD')
  .refine(value => value >= '1900' && value < '2200', 'Must be between 1900 and 2199');

export const wholeNumber = (min: number, max: number): z.ZodNumber => {
  const message = `Must be a whole number from ${min} to ${max}`;
  return z.number(message).int(message).min(min, message).max(max, message);
};

export const versionField = wholeNumber(1, 1_000_000);

export const listOf = <S extends z.ZodType>(item: S, max: number, what: string): z.ZodArray<S> =>
  z.array(item).max(max, `At most ${max} ${what}`);

export const uploadUrlField = z
  .string()
  .regex(/^\/uploads\/[0-9a-f-]{36}$/, 'Must be the address of an upload');
export const photoUrlsField = listOf(uploadUrlField, LIMITS.photos, 'photos');

export const roleField = z.enum(['principal', 'teacher', 'parent']);
export type Role = z.infer<typeof roleField>;

export const ageBandField = z.enum(['small', 'middle', 'large']);
export type AgeBand = z.infer<typeof ageBandField>;

export const recordStatusField = z.enum(['draft', 'submitted']);
export const sheetFormatField = z.enum(['xlsx', 'csv']).default('xlsx');

/** A file's content, as the server takes and gives it. */
export interface FileData {
  name: string;
  contentType: string;
  bytes: Uint8Array;
}

/** A file on the device, which the client streams from its address. */
export interface FileAddress {
  name: string;
  contentType: string;
  uri: string;
}

export const fileField = z.custom<FileData | FileAddress>(
  value => typeof value === 'object' && value !== null,
  'Send the file as multipart form data, in the field "file"'
);

export const byId = z.object({ id: idField });

/** Lets a PATCH name the values that it replaces. The dispatcher merges it, or refuses a clash. */
export const wasField = { was: z.record(z.string(), z.unknown()).optional() };

export const pageFields = {
  limit: wholeNumber(1, LIMITS.page).default(LIMITS.defaultPage),
  cursor: textUpTo(2000).optional(),
};

export const kindergartenPage = z.object({ kindergartenId: idField, ...pageFields });
export const childPage = z.object({ childId: idField, ...pageFields });

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export const pageOf = <S extends z.ZodType>(item: S): z.ZodType<Page<z.output<S>>> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

// Answers are checked for their shape alone; their values were checked on the way in.
export const str = z.string();
export const maybeStr = z.string().nullable();
export const strings = z.array(z.string());
export const num = z.number();
export const maybeNum = z.number().nullable();
export const nothing = z.void();
export const download = z.custom<FileData>();
