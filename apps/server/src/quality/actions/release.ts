import { sql } from 'kysely';

import { mayOwn } from './owners';
import type { WriteContext } from '../../kernel/context';
import { beginChange } from '../revision';

/**
 * Follows a change to who teaches where. Removed members leave their areas, and open action items
 * whose owner can no longer close them go back to their place's teachers. Answers how many did.
 */
export async function releaseActionItems(
  { db }: WriteContext,
  kindergartenId: string
): Promise<number> {
  await beginChange(db, kindergartenId);
  const removed = db
    .selectFrom('memberships')
    .select('id')
    .where(eb => eb.and({ kindergartenId, status: 'removed' }));
  await db.deleteFrom('areaMembers').where('membershipId', 'in', removed).execute();
  const released = await db
    .updateTable('actionItems')
    .set({ assigneeId: null })
    .where(eb => eb.and({ kindergartenId, status: 'open' }))
    .where('assigneeId', 'is not', null)
    .where(eb =>
      eb.not(
        mayOwn(sql.ref('actionItems.assigneeId'), kindergartenId, sql.ref('actionItems.classId'))
      )
    )
    .returning('id')
    .execute();
  return released.length;
}
