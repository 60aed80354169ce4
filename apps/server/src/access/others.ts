import { noAccess, notFound } from '@sprout/core';

import type { Caller } from './caller';
import { locate } from './locate';
import { mayRead } from './records';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';

/** An account is for its owner, and for whoever may read one of its memberships. */
export async function openUser(
  { db, caller }: { db: Db; caller: Caller },
  id: string
): Promise<Tables['users']> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!user) throw notFound('account');
  if (id === caller.userId) return user;
  const memberships = await db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', id)
    .execute();
  for (const membership of memberships) {
    const located = await locate(db, 'memberships', membership.id);
    if (located && mayRead(caller, 'memberships', located)) return user;
  }
  throw noAccess();
}
