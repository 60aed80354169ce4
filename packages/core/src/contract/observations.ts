import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  byId,
  childPage,
  dateField,
  idField,
  listOf,
  maybeStr,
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
import { plusMonths } from '../rules/calendar';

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
  /** Whether all the child's guardians may read it, as they may any from the kindergarten. */
  sharedWithFamily: z.boolean(),
  /** The same on every copy of a note that was written for several children. */
  groupId: maybeStr,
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

const YEARS_BACK = 5;

/** Why an observation cannot be of this day, if it cannot. */
export function observedOnProblem(day: string, today: string, latest: string): string | undefined {
  if (day > latest) return 'The date cannot be in the future';
  if (day < plusMonths(today, -12 * YEARS_BACK))
    return `The date cannot be more than ${YEARS_BACK} years ago`;
  return undefined;
}

/** How many children one note may be written for. */
export const CHILDREN_PER_NOTE = 200;

const { get, patch, post, remove } = about({
  shows: ['observations', 'terms', 'members', 'roster'],
  outdates: ['observations'],
});

export const observationOperations = {
  createObservation: post(
    '/observations',
    'Record an observation, with a copy for each child in `alsoFor`',
    z
      .object({
        id: newIdField,
        childId: idField,
        alsoFor: listOf(idField, CHILDREN_PER_NOTE - 1, 'more children').default([]),
        text: noteField,
        observedOn: dateField,
        photoUrls: photoUrlsField.default([]),
        indicatorIds: listOf(idField, LIMITS.formItems, 'indicators').default([]),
        sharedWithFamily: z.boolean().default(false),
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
  updateObservation: patch(
    '/observations/:id',
    'Share one’s own home observation with the child’s other guardians, or stop sharing it',
    byId.extend({ sharedWithFamily: z.boolean().optional() }),
    observationSchema
  ),
  countObservationCopies: get(
    '/observations/:id/copies',
    'How many children have this note, this one included',
    byId,
    z.object({ count: num })
  ),
  deleteObservation: remove(
    '/observations/:id',
    'Delete one’s own observation within 24 hours or, as the principal, any',
    byId.extend({ allCopies: z.boolean().default(false) }),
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
  getClassObserving: get(
    '/classes/:id/observing',
    'When the staff last observed each present child, and the indicators linked in the last 4 weeks',
    byId,
    z.object({
      since: str,
      children: z.array(
        z.object({ childId: str, lastObservedOn: maybeStr, indicatorIds: strings })
      ),
    })
  ),
};
