import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  byId,
  idField,
  kindergartenPage,
  maybeStr,
  nameField,
  newIdField,
  nothing,
  pageOf,
  str,
  strings,
  textUpTo,
  uploadUrlField,
  wasField,
} from './fields';
import { about } from './operation';

export const resourceSchema = z.object({
  id: str,
  kindergartenId: str,
  title: str,
  category: str,
  body: str,
  fileUrl: maybeStr,
  fileName: maybeStr,
  authorId: str,
  authorName: str,
  createdAt: str,
});
export type Resource = z.infer<typeof resourceSchema>;

const resourceFields = z.object({
  title: nameField,
  category: nameField,
  body: textUpTo(LIMITS.resourceBody),
  fileUrl: uploadUrlField.nullish(),
});

const { get, patch, post, remove } = about({
  shows: ['resources', 'members'],
  outdates: ['resources'],
});

export const resourceOperations = {
  createResource: post(
    '/resources',
    'Add a resource',
    resourceFields.extend({ id: newIdField, kindergartenId: idField }),
    resourceSchema
  ),
  listResources: get(
    '/resources',
    'Resources, newest first; each word of `q` must occur; `brief` leaves out a long `body`',
    kindergartenPage.extend({
      category: nameField.optional(),
      q: textUpTo(LIMITS.name).optional(),
      brief: z.boolean().optional(),
    }),
    pageOf(resourceSchema.partial({ body: true }))
  ),
  listResourceCategories: get(
    '/resource-categories',
    'The categories in use',
    z.object({ kindergartenId: idField }),
    z.object({ categories: strings })
  ),
  getResource: get('/resources/:id', 'A resource', byId, resourceSchema),
  updateResource: patch(
    '/resources/:id',
    'Edit a resource',
    resourceFields.partial().extend({ id: idField, ...wasField }),
    resourceSchema
  ),
  deleteResource: remove('/resources/:id', 'Delete a resource', byId, nothing),
};
