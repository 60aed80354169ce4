import { sql, type RawBuilder } from 'kysely';

import { badField, extentOf, roleField } from '@sprout/core';

import type { ActionRow } from './store';
import type { Db } from '../../db/database';

const EVERYWHERE = roleField.options.filter(
  role => extentOf('actionItem.close', role) === 'kindergarten'
);
const IN_OWN_PLACES = roleField.options.filter(role => extentOf('actionItem.close', role));

type Value = RawBuilder<unknown> | string;

/** Whether somebody can close action items in a place, and so may own one. */
export const mayOwn = (userId: Value, kindergartenId: Value, classId: Value): RawBuilder<boolean> =>
  sql`exists (
    select 1 from memberships m
    where m."userId" = ${userId} and m."kindergartenId" = ${kindergartenId} and m.status = 'active'
      and (m.role in (${sql.join(EVERYWHERE)}) or m.role in (${sql.join(IN_OWN_PLACES)}) and (
        exists (select 1 from "memberClasses" c where c."membershipId" = m.id and c."classId" = ${classId})
        or exists (select 1 from "areaMembers" r where r."membershipId" = m.id and r."areaId" = ${classId})
      ))
  )`;

/** Refuses to give somebody items of which there is one that they could not close. */
export async function demandOwner(
  db: Db,
  userId: string | null | undefined,
  items: readonly Pick<ActionRow, 'classId' | 'assigneeId'>[]
): Promise<void> {
  const classIds = items.filter(item => item.assigneeId !== userId).map(item => item.classId);
  if (!userId || classIds.length === 0) return;
  const foreign = await db
    .selectFrom('places as p')
    .select('p.name')
    .where('p.id', 'in', classIds)
    .where(eb => eb.not(mayOwn(userId, sql.ref('p.kindergartenId'), sql.ref('p.id'))))
    .executeTakeFirst();
  if (foreign) throw badField('assigneeId', `Choose a teacher of ${foreign.name} or a principal`);
}
