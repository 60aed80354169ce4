import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  byId,
  idField,
  kindergartenPage,
  listOf,
  nameField,
  newIdField,
  pageOf,
  str,
  strings,
  wasField,
} from './fields';
import { about } from './operation';

/** A place that is no class, such as the kitchen. Its id stands for a class's in quality's routes. */
export const areaSchema = z.object({
  id: str,
  kindergartenId: str,
  name: str,
  archived: z.boolean(),
  /** The user ids of the teachers who look after it. */
  memberIds: strings,
});
export type Area = z.infer<typeof areaSchema>;

const memberIds = listOf(idField, LIMITS.page, 'teachers').optional();

const { get, patch, post } = about({ shows: ['quality', 'members'], outdates: ['quality'] });

export const areaOperations = {
  createArea: post(
    '/areas',
    'Add a place that is no class',
    z.object({ id: newIdField, kindergartenId: idField, name: nameField, memberIds }),
    areaSchema
  ),
  listAreas: get(
    '/areas',
    'Areas by name; a teacher’s own',
    kindergartenPage.extend({ archived: z.boolean().optional() }),
    pageOf(areaSchema)
  ),
  getArea: get('/areas/:id', 'An area', byId, areaSchema),
  updateArea: patch(
    '/areas/:id',
    'Rename or archive an area, or name its teachers',
    byId.extend({
      name: nameField.optional(),
      archived: z.boolean().optional(),
      memberIds,
      ...wasField,
    }),
    areaSchema
  ),
};
