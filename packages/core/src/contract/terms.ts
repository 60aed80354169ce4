import { z } from 'zod';

import {
  byId,
  dateField,
  idField,
  kindergartenPage,
  maybeStr,
  nameField,
  newIdField,
  nothing,
  pageOf,
  str,
  wasField,
} from './fields';
import { about } from './operation';

export const termSchema = z.object({
  id: str,
  kindergartenId: str,
  name: str,
  startsOn: str,
  endsOn: maybeStr,
  /** The day by which the term's assessments are due. */
  assessmentsDueOn: maybeStr.default(null),
});
export type Term = z.infer<typeof termSchema>;

export const termFields = z.object({
  name: nameField,
  startsOn: dateField,
  endsOn: dateField.nullish(),
  assessmentsDueOn: dateField.nullish(),
});

const { get, patch, post, remove } = about({
  shows: ['terms', 'assessments'],
  outdates: ['terms'],
});

export const termOperations = {
  createTerm: post(
    '/terms',
    'Add a term',
    termFields.extend({ id: newIdField, kindergartenId: idField }),
    termSchema
  ),
  listTerms: get('/terms', 'Terms, oldest first', kindergartenPage, pageOf(termSchema)),
  getTerm: get('/terms/:id', 'A term', byId, termSchema),
  updateTerm: patch(
    '/terms/:id',
    'Rename or move a term',
    termFields.partial().extend({ id: idField, ...wasField }),
    termSchema
  ),
  getTermUse: get(
    '/terms/:id/use',
    'Whether a term has assessments, and so cannot be deleted',
    byId,
    z.object({ inUse: z.boolean() })
  ),
  deleteTerm: remove('/terms/:id', 'Delete an unused term', byId, nothing),
};
