import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  ageBandField,
  byId,
  childPage,
  dateField,
  idField,
  kindergartenPage,
  listOf,
  maybeStr,
  nameField,
  newIdField,
  nothing,
  num,
  pageFields,
  pageOf,
  str,
  strings,
  uploadUrlField,
  wasField,
} from './fields';
import { about } from './operation';

export const classSchema = z.object({
  id: str,
  kindergartenId: str,
  name: str,
  ageBand: ageBandField,
  archived: z.boolean(),
  childCount: num,
});
export type SchoolClass = z.infer<typeof classSchema>;

export const sexField = z.enum(['female', 'male', 'unspecified']);

export const childSchema = z.object({
  id: str,
  kindergartenId: str,
  classId: str,
  name: str,
  birthDate: str,
  sex: sexField,
  photoUrl: maybeStr,
  archived: z.boolean(),
});
export type Child = z.infer<typeof childSchema>;

export const guardianshipSchema = z.object({
  id: str,
  childId: str,
  userId: str,
  relation: str,
  displayName: str,
});
export type Guardianship = z.infer<typeof guardianshipSchema>;

const classFields = z.object({ name: nameField, ageBand: ageBandField });
const childFields = z.object({
  classId: idField,
  name: nameField,
  birthDate: dateField,
  sex: sexField,
  photoUrl: uploadUrlField.nullish(),
});
const MOST_IN_A_BATCH = 2000;
const archived = z.boolean().optional();

const { get, patch, post, remove } = about({ shows: ['members', 'roster'], outdates: ['roster'] });

export const rosterOperations = {
  createClass: post(
    '/classes',
    'Add a class',
    classFields.extend({ id: newIdField, kindergartenId: idField }),
    classSchema
  ),
  listClasses: get(
    '/classes',
    'The caller’s classes by name, archived ones included unless `archived` is false',
    kindergartenPage.extend({ archived }),
    pageOf(classSchema)
  ),
  getClass: get('/classes/:id', 'A class', byId, classSchema),
  updateClass: patch(
    '/classes/:id',
    'Edit, archive or restore a class',
    classFields.partial().extend({ id: idField, archived, ...wasField }),
    classSchema
  ),

  createChild: post(
    '/children',
    'Add a child',
    childFields.extend({ id: newIdField }),
    childSchema
  ),
  createChildren: post(
    '/children/batch',
    'Add many children at once: all of them, or none',
    z.object({
      kindergartenId: idField,
      children: listOf(childFields.extend({ id: newIdField }), MOST_IN_A_BATCH, 'children'),
    }),
    z.object({ children: z.array(childSchema) })
  ),
  listChildren: get(
    '/children',
    'Children by name; staff get the archived ones, and only those, with `archived`',
    z.object({
      kindergartenId: idField.optional(),
      classId: idField.optional(),
      archived,
      /** Only those to whom no parent is linked. */
      withoutGuardian: z.boolean().optional(),
      ...pageFields,
    }),
    pageOf(childSchema)
  ),
  getChild: get('/children/:id', 'A child', byId, childSchema),
  updateChild: patch(
    '/children/:id',
    'Edit, move, archive or restore a child',
    childFields.partial().extend({ id: idField, archived, ...wasField }),
    childSchema
  ),
  updateChildren: post(
    '/children/move',
    'Move, archive or restore several children at once',
    z.object({
      childIds: listOf(idField, LIMITS.page, 'children').min(1, 'Choose a child'),
      classId: idField.optional(),
      archived,
    }),
    nothing
  ),
  countChildRecords: get(
    '/children/:id/record-counts',
    'What deleting this child would delete',
    byId,
    z.object({
      assessments: num,
      observations: num,
      growthBooks: num,
      threads: num,
      /** Notes that other children's records also hold, their photos, and the latest few of those. */
      shared: z.object({ observations: num, photos: num, photoUrls: strings }),
    }),
    { shows: ['roster', 'assessments', 'observations', 'books', 'messages'] }
  ),
  deleteChild: remove(
    '/children/:id',
    'Delete a child with all records and files; with `allCopies`, other children’s copies of shared notes too',
    byId.extend({ allCopies: z.boolean().optional() }),
    nothing
  ),

  createGuardianship: post(
    '/guardianships',
    'Link a parent to a child',
    z.object({ id: newIdField, childId: idField, userId: idField, relation: nameField }),
    guardianshipSchema
  ),
  listGuardianships: get(
    '/guardianships',
    'A child’s guardians',
    childPage,
    pageOf(guardianshipSchema)
  ),
  getGuardianship: get('/guardianships/:id', 'A guardianship', byId, guardianshipSchema),
  updateGuardianship: patch(
    '/guardianships/:id',
    'Correct what a guardian is to the child',
    byId.extend({ relation: nameField.optional(), ...wasField }),
    guardianshipSchema
  ),
  deleteGuardianship: remove('/guardianships/:id', 'Unlink a guardian', byId, nothing),
};
