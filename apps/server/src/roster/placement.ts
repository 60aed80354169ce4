import { sql, type RawBuilder } from 'kysely';

import { flag, type Db } from '../db/database';
import { todayAt, type Context } from '../kernel/context';

// A family is in the class of each child who attends, and leaves one with its last child there.

const FAMILIES = sql`
  from guardianships g
  join children c on c.id = g."childId"
  join memberships m on m."userId" = g."userId" and m."kindergartenId" = c."kindergartenId" and m.role = 'parent'`;

const leaveClasses = (db: Db, links: RawBuilder<unknown>): Promise<unknown> =>
  sql`
    delete from "memberClasses"
    where ("membershipId", "classId") in (select m.id, c."classId" ${FAMILIES} where ${links})`.execute(
    db
  );

/** With no child left who attends, a parent also leaves a class that they joined by its code. */
const leaveAllIfLast = (
  db: Db,
  links: RawBuilder<unknown>,
  others: RawBuilder<unknown>
): Promise<unknown> =>
  sql`
    delete from "memberClasses"
    where "membershipId" in (select m.id ${FAMILIES} where ${links})
      and "membershipId" not in (select m.id ${FAMILIES} where c.archived = 0 and ${others})`.execute(
    db
  );

const joinClasses = (db: Db, links: RawBuilder<unknown>): Promise<unknown> =>
  sql`
    insert into "memberClasses" ("membershipId", "classId")
    select distinct m.id, c."classId" ${FAMILIES} where c.archived = 0 and ${links}
    on conflict do nothing`.execute(db);

/** Moves, archives or restores children. Their families' classes and their unused codes follow. */
export async function placeChildren(
  ctx: Context,
  kindergartenId: string,
  childIds: readonly string[],
  { classId, archived }: { classId?: string | undefined; archived?: boolean | undefined }
): Promise<void> {
  if (classId === undefined && archived === undefined) return;
  const { db } = ctx;
  const ids = sql.join(childIds);
  await sql`
    insert into "formerClasses" ("childId", "leftOn", "classId")
    select id, ${todayAt(ctx, kindergartenId)}, case when archived = 0 then "classId" end
    from children where id in (${ids})
    on conflict do nothing`.execute(db);
  await leaveClasses(db, sql`c.id in (${ids})`);
  await db
    .updateTable('children')
    .set({ classId, archived: archived === undefined ? undefined : flag(archived) })
    .where('id', 'in', childIds)
    .execute();
  const siblings = sql`g."userId" in (select "userId" from guardianships where "childId" in (${ids}))`;
  await leaveAllIfLast(db, sql`c.id in (${ids})`, siblings);
  await joinClasses(db, siblings);
  if (classId === undefined) return;
  await db
    .updateTable('invites')
    .set({ classId })
    .where('childId', 'in', childIds)
    .where('usedBy', 'is', null)
    .execute();
}

export async function dropLinks(
  db: Db,
  userId: string,
  childIds: readonly string[]
): Promise<void> {
  if (childIds.length === 0) return;
  const [own, these] = [sql`g."userId" = ${userId}`, sql`c.id in (${sql.join(childIds)})`];
  await leaveClasses(db, sql`${own} and ${these}`);
  await leaveAllIfLast(db, sql`${own} and ${these}`, sql`${own} and not ${these}`);
  await db
    .deleteFrom('guardianships')
    .where('userId', '=', userId)
    .where('childId', 'in', childIds)
    .execute();
  await joinClasses(db, own);
}
