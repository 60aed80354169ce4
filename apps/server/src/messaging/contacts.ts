import { can, type Scope } from '../access';
import type { Db } from '../db/database';
import type { Context } from '../kernel/context';

/** The side of a thread that somebody is on. */
export type Side = 'teacher' | 'guardian';

export const otherSide = (side: Side): Side => (side === 'teacher' ? 'guardian' : 'teacher');

interface Contact {
  id: string;
  displayName: string;
}

/** Who is on one side for a child at present: the class's teachers, or the guardians. */
export function peopleOn(db: Db, side: Side, { classId, childId }: Scope): Promise<Contact[]> {
  const ids =
    side === 'guardian'
      ? db
          .selectFrom('guardianships')
          .select('userId')
          .where('childId', '=', childId ?? '')
      : db
          .selectFrom('memberships')
          .innerJoin('memberClasses', 'membershipId', 'id')
          .select('userId')
          .where(eb => eb.and({ classId: classId ?? '', role: 'teacher', status: 'active' }));
  return db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', 'in', ids)
    .orderBy('displayName')
    .orderBy('id')
    .execute();
}

/** Whom the caller may message about a child, each with the side that they would be on. */
export async function contactsFor(
  { db, caller }: Context,
  scope: Scope
): Promise<(Contact & { side: Side })[]> {
  const contacts: (Contact & { side: Side })[] = [];
  for (const [action, side] of [
    ['thread.joinAsTeacher', 'guardian'],
    ['thread.joinAsGuardian', 'teacher'],
  ] as const) {
    if (can(caller, action, scope))
      contacts.push(...(await peopleOn(db, side, scope)).map(person => ({ ...person, side })));
  }
  return contacts.filter(
    (person, index) =>
      person.id !== caller.userId && contacts.findIndex(other => other.id === person.id) === index
  );
}
