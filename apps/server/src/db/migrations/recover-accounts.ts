import { loginKey, visiblePart } from '@sprout/core';

import { createTable, idOf, integer, partOf, text } from './define';
import type { Db } from '../database';

/** An address that was pasted with invisible characters becomes the typed one, unless that is taken. */
async function cleanAddresses(db: Db): Promise<void> {
  const users = await db.selectFrom('users').select(['id', 'loginKey', 'phoneOrEmail']).execute();
  const taken = new Set(users.map(user => user.loginKey));
  for (const user of users) {
    const key = loginKey(user.loginKey);
    if (key === null || taken.has(key)) continue;
    taken.add(key);
    const cleaned = { loginKey: key, phoneOrEmail: visiblePart(user.phoneOrEmail) };
    await db.updateTable('users').set(cleaned).where('id', '=', user.id).execute();
  }
}

export async function recoverAccounts(db: Db): Promise<void> {
  const userId = idOf('users');
  const primary = ['userId'];
  await createTable(
    db,
    'accountNumbers',
    { userId, number: text },
    { primary, unique: [['number']] }
  );
  await createTable(
    db,
    'resetCodes',
    {
      userId,
      membershipId: partOf('memberships'),
      codeHash: text,
      createdBy: text,
      createdMs: integer,
    },
    { primary, indexes: [['membershipId']] }
  );
  await createTable(db, 'resetAccounts', { userId }, { primary });
  await cleanAddresses(db);
}
