import { sql, type RawBuilder } from 'kysely';

import { can, takesPart, type Caller, type Scope } from './caller';
import type { Located } from './locate';
import type { ReadRules } from './read-rule';
import type { Placeholders } from '../db/precompiled';

/**
 * Who reads a child's observations. Staff read them all. A guardian reads those from the
 * kindergarten, the home observations that were shared, and their own.
 */
export type ObservationReader = { isStaff: boolean; readerId: string };

/** For somebody who may read the child. */
export const readerOf = (caller: Caller, scope: Scope): ObservationReader => ({
  isStaff: can(caller, 'observation.writeSchool', scope),
  readerId: caller.userId,
});

/** Reads what every guardian may: for a report, or whatever else goes to the family as a whole. */
export const WHOLE_FAMILY: ObservationReader = { isStaff: false, readerId: '' };

export const asGuardian = ({ userId }: Caller): ObservationReader => ({
  isStaff: false,
  readerId: userId,
});

export const STAFF: ObservationReader = { isStaff: true, readerId: '' };

type Audience = Pick<Located<'observations'>, 'type' | 'sharedWithFamily' | 'createdBy'>;

export const isReadableBy = ({ isStaff, readerId }: ObservationReader, row: Audience): boolean =>
  isStaff || row.type === 'school' || row.sharedWithFamily === 1 || row.createdBy === readerId;

/** The same rule as a filter on the table `observations`. */
export const readableBy = ({
  isStaff,
  readerId,
}: ObservationReader | Placeholders<ObservationReader>): RawBuilder<boolean> =>
  isStaff
    ? sql`1 = 1`
    : sql`(observations.type = 'school' or observations."sharedWithFamily" = 1 or observations."createdBy" = ${readerId})`;

type Participants = Pick<Located<'threads'>, 'teacherId' | 'guardianId' | 'scope'>;

/** The side of a thread on which the caller may still take part. */
export function sideIn(
  caller: Caller,
  { teacherId, guardianId, scope }: Participants
): 'teacher' | 'guardian' | undefined {
  if (caller.userId === teacherId && can(caller, 'thread.joinAsTeacher', scope)) return 'teacher';
  if (caller.userId === guardianId && can(caller, 'thread.joinAsGuardian', scope))
    return 'guardian';
  return undefined;
}

const mayFollow = (caller: Caller, thread: Participants): boolean =>
  sideIn(caller, thread) !== undefined || can(caller, 'thread.oversee', thread.scope);

export const familyRules: ReadRules<
  'observations' | 'growthBooks' | 'threads' | 'messages' | 'notices' | 'resources'
> = {
  observations: [
    'observation',
    (caller, row) =>
      can(caller, 'child.read', row.scope) && isReadableBy(readerOf(caller, row.scope), row),
  ],
  growthBooks: [
    'growth book',
    (caller, { status, scope }) =>
      can(caller, status === 'draft' ? 'book.write' : 'child.read', scope),
  ],
  threads: ['thread', mayFollow],
  messages: ['message', mayFollow],
  notices: [
    'notice',
    (caller, { classId, scope }) =>
      classId === null ? takesPart(caller, scope) : can(caller, 'class.read', scope),
  ],
  resources: ['resource', (caller, { scope }) => takesPart(caller, scope)],
};
