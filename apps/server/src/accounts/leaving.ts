import { extentOf, roleField, wrongState } from '@sprout/core';

import { barCodes, revokeCodes, type Codes } from './invite-store';
import { classesOfMember } from './memberships';
import type { Tables } from '../db/tables';
import type { WriteContext } from '../kernel/context';
import { releaseActionItems } from '../quality/actions/release';
import { dropLinks } from '../roster/placement';

// All of these need the roster's lock.

type Member = Pick<Tables['memberships'], 'id' | 'kindergartenId' | 'userId' | 'role'>;

/** Unlinks a parent. No code made so far works for them, and those for these children work for nobody. */
export async function endLinks(
  ctx: WriteContext,
  { kindergartenId, userId }: Pick<Member, 'kindergartenId' | 'userId'>,
  childIds: string[]
): Promise<void> {
  await dropLinks(ctx.db, userId, childIds);
  await revokeCodes(ctx, { kindergartenId, only: ['childId', childIds] });
  await barCodes(ctx, userId, { kindergartenId });
}

async function refuseLastManager(
  { db }: WriteContext,
  { id, kindergartenId }: Member
): Promise<void> {
  const another = await db
    .selectFrom('memberships')
    .select('id')
    .where(eb => eb.and({ kindergartenId, status: 'active' }))
    .where(
      'role',
      'in',
      roleField.options.filter(role => extentOf('member.manage', role))
    )
    .where('id', '!=', id)
    .executeTakeFirst();
  if (!another) throw wrongState('The last principal cannot be removed');
}

/**
 * Removes an active member, and revokes the codes with which a new account would see what they saw.
 * Staff who go by choice are not being shut out, so the families' slips stay as they are.
 */
export async function endMembership(
  ctx: WriteContext,
  member: Member,
  { byChoice = false } = {}
): Promise<void> {
  const { db } = ctx;
  const { id, kindergartenId, userId, role } = member;
  if (extentOf('member.manage', role)) await refuseLastManager(ctx, member);
  await db.updateTable('memberships').set({ status: 'removed' }).where('id', '=', id).execute();
  await releaseActionItems(ctx, kindergartenId);

  const extent = extentOf('child.read', role);
  if (extent === 'child') {
    const links = await db
      .selectFrom('guardianships')
      .innerJoin('children', 'children.id', 'childId')
      .select('childId')
      .where(eb => eb.and({ userId, kindergartenId }))
      .execute();
    return endLinks(
      ctx,
      member,
      links.map(link => link.childId)
    );
  }
  if (byChoice) return;
  const only: Codes['only'] =
    extent === 'class' ? ['classId', await classesOfMember(db, id)] : undefined;
  await revokeCodes(ctx, { kindergartenId, only });
  await barCodes(ctx, userId, { kindergartenId });
}
