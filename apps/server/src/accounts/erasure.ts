import { sql } from 'kysely';

import { extentOf, wrongState } from '@sprout/core';

import { endMembership } from './leaving';
import { checkOwnPassword, provenAccount, storePassword, wrongPassword } from './passwords';
import { locate } from '../access';
import type { Db } from '../db/database';
import { TABLE_NAMES } from '../db/tables';
import { audit } from '../kernel/audit';
import type { WriteContext } from '../kernel/context';
import { anyone, write } from '../kernel/handler';
import { lockRoster } from '../roster/guards';

export async function refuseDeletedAccount(db: Db, userId: string): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (user.passwordHash === '')
    throw wrongState('They have deleted their account. Invite them again.');
}

const RECORD_TABLES = ['children', 'actionItems', 'notices', 'resources'] as const;

async function holdsRecords(db: Db, kindergartenId: string): Promise<boolean> {
  const queries = [
    ...RECORD_TABLES.map(table =>
      db.selectFrom(table).select('id').where('kindergartenId', '=', kindergartenId).limit(1)
    ),
    // A scheduled check that nobody has started is no record.
    db
      .selectFrom('qualityRecords')
      .select('id')
      .where('kindergartenId', '=', kindergartenId)
      .where('raterId', 'is not', null)
      .limit(1),
  ];
  for (const query of queries) if (await query.executeTakeFirst()) return true;
  return false;
}

/** Other rows that do not name their kindergarten go with the rows that they are part of. */
async function deleteKindergarten(db: Db, id: string): Promise<void> {
  const classes = db.selectFrom('classes').select('id').where('kindergartenId', '=', id);
  await db.deleteFrom('memberClasses').where('classId', 'in', classes).execute();
  for (const table of TABLE_NAMES.toReversed()) {
    const row = await db.selectFrom(table).selectAll().limit(1).executeTakeFirst();
    if (row && 'kindergartenId' in row)
      await sql`delete from ${sql.table(table)} where "kindergartenId" = ${id}`.execute(db);
  }
  await db.deleteFrom('kindergartens').where('id', '=', id).execute();
}

async function leave(ctx: WriteContext, kindergartenId: string, name: string): Promise<void> {
  const { db, caller } = ctx;
  await lockRoster(db, kindergartenId);
  const members = await db
    .selectFrom('memberships')
    .select(['id', 'userId', 'role'])
    .where(eb => eb.and({ kindergartenId, status: 'active' }))
    .execute();
  const others = members.filter(member => member.userId !== caller.userId);
  if (others.length === 0 && !(await holdsRecords(db, kindergartenId)))
    return deleteKindergarten(db, kindergartenId);
  if (!others.some(member => extentOf('kindergarten.manage', member.role)))
    throw wrongState(
      `You are the last principal of ${name}. Invite another principal to take it over first.`
    );
  for (const { id } of members.filter(member => member.userId === caller.userId))
    await endMembership(ctx, (await locate(db, 'memberships', id))!, { byChoice: true });
  await audit(ctx, kindergartenId, 'account.delete', caller.userId);
}

export const erasureHandlers = write('deleteAccount', {
  prepare: (ctx, { password }) => checkOwnPassword(ctx, password),
  allow: anyone,
  async run(ctx, _input, _subject, check) {
    const { db } = ctx;
    const user = await provenAccount(ctx, check);
    if (!user) return wrongPassword('password');
    // Not the caller's grants, which the request may have narrowed to one role.
    const kindergartens = await db
      .selectFrom('memberships')
      .innerJoin('kindergartens', 'kindergartens.id', 'memberships.kindergartenId')
      .select(['kindergartens.id', 'name'])
      .distinct()
      .where(eb => eb.and({ userId: user.id, status: 'active' }))
      .orderBy('kindergartens.id')
      .execute();
    for (const { id, name } of kindergartens) await leave(ctx, id, name);

    await storePassword(db, user.id, '');
    await db.deleteFrom('accountNumbers').where('userId', '=', user.id).execute();
    await db
      .updateTable('users')
      .set({ displayName: 'Deleted account', phoneOrEmail: '', loginKey: `DELETED ${user.id}` })
      .where('id', '=', user.id)
      .execute();
    ctx.afterCommit.push(ctx.services.database.scrub);
    return undefined;
  },
});
