import { randomUUID } from 'node:crypto';

import type { Membership, Role } from '@sprout/core';

import type { Db } from '../db/database';
import { classIdsOfMember } from '../db/member-classes';
import { audit } from '../kernel/audit';
import { nextSeq, type WriteContext } from '../kernel/context';

export const selectMemberships = (db: Db) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('kindergartens', 'kindergartens.id', 'memberships.kindergartenId')
    .select([
      'memberships.id',
      'memberships.kindergartenId',
      'memberships.userId',
      'memberships.role',
      'memberships.status',
      'memberships.seq',
      'users.displayName',
      'users.phoneOrEmail',
      'kindergartens.name as kindergartenName',
      'kindergartens.timeZone',
      classIdsOfMember('memberships.id').as('classIds'),
    ]);

type MembershipRow = Omit<Membership, 'classIds'> & { classIds: string | null; seq: number };

export const presentMembership = ({ classIds, seq: _seq, ...rest }: MembershipRow): Membership => ({
  ...rest,
  classIds: classIds?.split(',').sort() ?? [],
});

export const readMembership = async (db: Db, id: string): Promise<Membership> =>
  presentMembership(
    await selectMemberships(db).where('memberships.id', '=', id).executeTakeFirstOrThrow()
  );

export async function activeMembershipsOf(db: Db, userId: string): Promise<Membership[]> {
  const rows = await selectMemberships(db)
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .orderBy('memberships.seq')
    .execute();
  return rows.map(presentMembership);
}

/** Someone's active membership in a role, if they have one. */
export const findMember = (
  db: Db,
  kindergartenId: string,
  userId: string,
  role: Role
): Promise<{ id: string } | undefined> =>
  db
    .selectFrom('memberships')
    .select('id')
    .where(eb => eb.and({ kindergartenId, userId, role, status: 'active' }))
    .executeTakeFirst();

export async function classesOfMember(db: Db, membershipId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('memberClasses')
    .select('classId')
    .where('membershipId', '=', membershipId)
    .execute();
  return rows.map(row => row.classId);
}

export async function addToClasses(
  db: Db,
  membershipId: string,
  classIds: readonly string[]
): Promise<void> {
  if (classIds.length === 0) return;
  await db
    .insertInto('memberClasses')
    .values(classIds.map(classId => ({ membershipId, classId })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Gives the caller a role, and answers the membership's id. One who was removed starts with no classes. */
export async function enrol(
  ctx: WriteContext,
  kindergartenId: string,
  role: Role
): Promise<string> {
  const {
    db,
    caller: { userId },
  } = ctx;
  const active = await findMember(db, kindergartenId, userId, role);
  if (active) return active.id;
  const { id } = await db
    .insertInto('memberships')
    .values({
      id: randomUUID(),
      kindergartenId,
      userId,
      role,
      status: 'active',
      wasLinked: 0,
      seq: nextSeq(ctx),
    })
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'kindergartenId', 'role'])
        .doUpdateSet({ status: 'active', wasLinked: 0 })
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.deleteFrom('memberClasses').where('membershipId', '=', id).execute();
  await audit(ctx, kindergartenId, 'membership.join', id, role);
  return id;
}
