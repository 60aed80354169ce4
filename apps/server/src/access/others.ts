import { extentOf, type Action } from './actions';
import type { Scope } from './caller';
import type { Db } from '../db/database';

/** Whether somebody other than the caller could do this in a class, and so may be given it as a task. */
export async function mayBeGiven(
  db: Db,
  userId: string,
  action: Action,
  scope: Scope
): Promise<boolean> {
  const places = await db
    .selectFrom('memberships')
    .leftJoin('memberClasses', 'membershipId', 'id')
    .select(['role', 'classId'])
    .where('userId', '=', userId)
    .where('kindergartenId', '=', scope.kindergartenId)
    .where('status', '=', 'active')
    .execute();
  return places.some(({ role, classId }) => {
    const extent = extentOf(action, role);
    return extent === 'kindergarten' || (extent === 'class' && classId === scope.classId);
  });
}
