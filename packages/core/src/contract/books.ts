import { z } from 'zod';

import { LIMITS } from '../limits';
import { reportSchema } from './assessments';
import {
  byId,
  childPage,
  download,
  idField,
  listOf,
  maybeStr,
  nameField,
  newIdField,
  noteField,
  nothing,
  pageOf,
  str,
  wasField,
} from './fields';
import { observationSchema } from './observations';
import { about } from './operation';

const pageKind = z.enum(['report', 'observation']);

export const growthBookSchema = z.object({
  id: str,
  childId: str,
  authorId: str,
  title: str,
  message: str,
  /** A guardian gets only the pages that they may read, and the removed ones that they once could. */
  items: z.array(
    z.object({
      kind: pageKind,
      refId: str,
      removed: z.boolean(),
      /** For staff: the family's book lacks this page, or only its author's has it. */
      withheld: z.boolean().optional(),
      /** For staff: the report that has taken the place of this removed one. */
      correctionId: str.optional(),
    })
  ),
  status: z.enum(['draft', 'published']),
  publishedAt: maybeStr,
  createdAt: str,
});
export type GrowthBook = z.infer<typeof growthBookSchema>;

const newsItem = z.object({ id: str, childId: str, childName: str });

/** For a guardian's Home: the latest that others added for their children in the last two weeks. */
export const familyNewsSchema = z.object({
  newBooks: z.array(newsItem.extend({ title: str, publishedAt: str })).optional(),
  newObservations: z
    .array(newsItem.extend({ text: str, photoUrl: maybeStr, observedOn: str }))
    .optional(),
});
export type FamilyNews = z.infer<typeof familyNewsSchema>;

const items = listOf(z.object({ kind: pageKind, refId: idField }), LIMITS.bookPages, 'pages');

const { get, patch, post, remove } = about({
  shows: ['books', 'assessments', 'observations', 'forms', 'terms', 'members', 'roster'],
  outdates: ['books'],
});

export const bookOperations = {
  createGrowthBook: post(
    '/growth-books',
    'Start a growth book',
    z.object({
      id: newIdField,
      childId: idField,
      title: nameField,
      message: noteField.default(''),
      items: items.default([]),
    }),
    growthBookSchema
  ),
  listGrowthBooks: get(
    '/growth-books',
    'A child’s books, newest first; with `reportId`, those that hold that report',
    childPage.extend({ reportId: idField.optional() }),
    pageOf(growthBookSchema)
  ),
  getGrowthBook: get('/growth-books/:id', 'A growth book', byId, growthBookSchema),
  getGrowthBookContent: get(
    '/growth-books/:id/content',
    'A book with the records on its pages',
    byId,
    z.object({
      book: growthBookSchema,
      childName: str,
      reports: z.array(reportSchema),
      observations: z.array(observationSchema),
    })
  ),
  updateGrowthBook: patch(
    '/growth-books/:id',
    'Edit a growth book',
    byId.extend({
      title: nameField.optional(),
      message: noteField.optional(),
      items: items.optional(),
      ...wasField,
    }),
    growthBookSchema
  ),
  publishGrowthBook: post(
    '/growth-books/:id/publish',
    'Show a book to the family',
    byId,
    growthBookSchema
  ),
  unpublishGrowthBook: post(
    '/growth-books/:id/unpublish',
    'Hide a book from the family',
    byId,
    growthBookSchema
  ),
  getChildArchive: get(
    '/children/:id/archive',
    'A ZIP of a child’s reports, observations, books and photos, as the family sees them',
    byId,
    download
  ),
  deleteGrowthBook: remove('/growth-books/:id', 'Discard a draft book', byId, nothing),
};
