import { sql } from 'kysely';

import { flag, type Db } from '../db/database';

/**
 * Moves, archives or restores children, and lets their guardians' classes follow: a family is in
 * the class of each child who attends, and leaves one when its last child there does.
 */
export async function placeChildren(
  db: Db,
  childIds: readonly string[],
  change: { classId?: string | undefined; archived?: boolean | undefined }
): Promise<void> {
  if (change.classId === undefined && change.archived === undefined) return;
  const ids = sql.join(childIds);
  const families = sql`
    from guardianships g
    join children c on c.id = g."childId"
    join memberships m on m."userId" = g."userId" and m."kindergartenId" = c."kindergartenId" and m.role = 'parent'`;

  await sql`
    delete from "memberClasses" where ("membershipId", "classId") in (select m.id, c."classId" ${families} where c.id in (${ids}))`.execute(
    db
  );
  await db
    .updateTable('children')
    .set({
      classId: change.classId,
      archived: change.archived === undefined ? undefined : flag(change.archived),
    })
    .where('id', 'in', childIds)
    .execute();
  await sql`
    insert into "memberClasses" ("membershipId", "classId")
    select distinct m.id, c."classId" ${families}
    where c.archived = 0 and g."userId" in (select "userId" from guardianships where "childId" in (${ids}))
    on conflict do nothing`.execute(db);
}
