import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  byId,
  childPage,
  dateField,
  idField,
  listOf,
  newIdField,
  noteField,
  nothing,
  num,
  pageOf,
  photoUrlsField,
  str,
  strings,
} from './fields';
import { about } from './operation';

export const observationSchema = z.object({
  id: str,
  childId: str,
  authorId: str,
  authorName: str,
  type: z.enum(['school', 'home']),
  text: str,
  photoUrls: strings,
  indicatorIds: strings,
  observedOn: str,
  createdAt: str,
});
export type Observation = z.infer<typeof observationSchema>;

const evidenceSchema = z.object({
  indicatorId: str,
  count: num,
  latest: z.object({ observedOn: str, text: str }),
});
export type IndicatorEvidence = z.infer<typeof evidenceSchema>;

export const noteOrPhoto = z.refine<{ text: string; photoUrls: string[] }>(
  input => input.text.trim() !== '' || input.photoUrls.length > 0,
  { path: ['text'], error: 'Write a note or add a photo' }
);

const { get, post, remove } = about({
  shows: ['observations', 'terms', 'members', 'roster'],
  outdates: ['observations'],
});

export const observationOperations = {
  createObservation: post(
    '/observations',
    'Record an observation',
    z
      .object({
        id: newIdField,
        childId: idField,
        text: noteField,
        observedOn: dateField,
        photoUrls: photoUrlsField.default([]),
        indicatorIds: listOf(idField, LIMITS.formItems, 'indicators').default([]),
      })
      .check(noteOrPhoto),
    observationSchema
  ),
  listObservations: get(
    '/observations',
    'A child’s observations, newest first',
    childPage.extend({
      indicatorId: idField.optional(),
      from: dateField.optional(),
      to: dateField.optional(),
    }),
    pageOf(observationSchema)
  ),
  getObservation: get('/observations/:id', 'An observation', byId, observationSchema),
  deleteObservation: remove(
    '/observations/:id',
    'Delete one’s own observation, within 24 hours',
    byId,
    nothing
  ),
  getChildEvidence: get(
    '/children/:id/evidence',
    'How many observations are linked to each indicator, and the latest',
    byId,
    z.object({ indicators: z.array(evidenceSchema) })
  ),
  getClassEvidence: get(
    '/classes/:id/evidence',
    'How many observations of each child are linked to one indicator',
    byId.extend({ indicatorId: idField }),
    z.object({ children: z.array(z.object({ childId: str, count: num })) })
  ),
};
