import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  ageBandField,
  byId,
  download,
  idField,
  listOf,
  maybeStr,
  nameField,
  num,
  sheetFormatField,
  str,
} from './fields';
import { dateOrderField, importInput, previewing, readingSchema } from './imports';
import { about } from './operation';
import { sexField } from './roster';
import { termFields } from './terms';

/** What a column of a roster can hold, with its heading in an export. */
export const ROSTER_COLUMNS = {
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  birthDate: 'Birth date',
  sex: 'Sex',
  className: 'Class',
} as const;
export type RosterColumn = keyof typeof ROSTER_COLUMNS;

/** The most children that one import adds. */
export const MOST_IMPORTED = 2000;
const MOST_CHILDREN = 10_000;

const rosterRowSchema = z.object({
  sheet: maybeStr,
  line: num,
  name: str,
  /** Null if it could not be read. */
  birthDate: maybeStr,
  sex: sexField,
  className: maybeStr,
  /** The child who is already on the roster with this name and birth date, present or left. */
  childId: maybeStr,
  /** Why the row cannot go in. */
  problem: maybeStr,
});
export type RosterRow = z.infer<typeof rosterRowSchema>;

const childIds = listOf(idField, MOST_CHILDREN, 'children');

const rolloverInput = z.object({
  id: idField,
  rolloverId: z.guid('Must be a UUID'),
  /** Where each class's children go. With null they leave; in a class that is not named they stay. */
  moves: listOf(
    z.object({ classId: idField, toClassId: idField.nullable() }),
    LIMITS.page,
    'moves'
  ),
  /** Children who stay in their class, and who leave, whatever their class does. */
  stay: childIds.optional(),
  leave: childIds.optional(),
  classes: listOf(
    z.object({ id: idField, name: nameField.optional(), ageBand: ageBandField.optional() }),
    LIMITS.page,
    'classes'
  ).optional(),
  /** A term to add. */
  term: termFields.optional(),
  /** The present children as the user saw them. If they are others by now, the answer is 409. */
  seen: listOf(z.object({ id: idField, classId: idField }), MOST_CHILDREN, 'children').optional(),
  preview: z.boolean().optional(),
});
export type RolloverPlan = Pick<z.infer<typeof rolloverInput>, 'moves' | 'stay' | 'leave'>;

const rolloverCounts = z.object({ moved: num, left: num, stayed: num });
export type RolloverCounts = z.infer<typeof rolloverCounts>;

const { get, post } = about({ shows: ['roster'], outdates: ['roster', 'members', 'terms'] });

export const schoolYearOperations = {
  importChildren: post(
    '/children/import',
    'Read a roster from a CSV or XLSX file as a preview',
    importInput.extend({ kindergartenId: idField, dateOrder: dateOrderField.optional() }),
    readingSchema.extend({ rows: z.array(rosterRowSchema) }),
    previewing
  ),
  exportChildren: get(
    '/children/export',
    'The present children as a file that can be imported',
    z.object({ kindergartenId: idField, format: sheetFormatField }),
    download
  ),
  rollOver: post(
    '/kindergartens/:id/rollover',
    'Move the children up at the end of a year: all at once, and only once',
    rolloverInput,
    rolloverCounts
  ),
  getLastRollover: get(
    '/kindergartens/:id/rollover',
    'The day on which the children were last moved up',
    byId,
    z.object({ doneOn: maybeStr })
  ),
};
