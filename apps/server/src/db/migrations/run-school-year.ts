import { sql } from 'kysely';

import { createTable, partOf } from './define';
import type { Db } from '../database';

/** Each ending of somebody's access that the audit trail holds: a removal, or the unlinking of a child. */
const ENDINGS = sql`
  select a."kindergartenId", m."userId", a.seq, m.id as "membershipId", null as "childId"
  from audits a join memberships m on m.id = a."subjectId"
  where a.action = 'membership.change' and a.detail like '%"status":"removed"%'
  union all
  select "kindergartenId", detail, seq, null, "subjectId" from audits where action = 'guardian.unlink'`;

/** The links that were made, and are no more. */
const ENDED_LINKS = sql`
  select a."kindergartenId", a.detail as "userId", a."subjectId" as "childId" from audits a
  where a.action = 'guardian.link' and not exists (
    select 1 from guardianships g where g."childId" = a."subjectId" and g."userId" = a.detail
  )`;

async function endSpareCodes(db: Db): Promise<void> {
  await sql`
    update invites set "classId" = (select "classId" from children where id = invites."childId")
    where "childId" is not null and "usedBy" is null`.execute(db);
  await sql`
    delete from invites where id in (
      select i.id from (${ENDINGS}) e
      join invites i on i."kindergartenId" = e."kindergartenId" and i.seq < e.seq and i."usedBy" is null
      left join memberships m on m.id = e."membershipId"
      where i."childId" = e."childId"
        or m.role = 'principal'
        or (m.role = 'teacher' and i."classId" in (select "classId" from "memberClasses" where "membershipId" = m.id))
        or (m.role = 'parent' and i."childId" in (select "childId" from (${ENDED_LINKS}) l where l."userId" = m."userId"))
    )`.execute(db);
  await createTable(
    db,
    'inviteBars',
    { inviteId: partOf('invites'), userId: partOf('users') },
    { primary: ['inviteId', 'userId'], indexes: [['userId']] }
  );
  await sql`
    insert into "inviteBars" ("inviteId", "userId")
    select distinct i.id, e."userId" from (${ENDINGS}) e
    join invites i on i."kindergartenId" = e."kindergartenId" and i.seq < e.seq and i."usedBy" is null`.execute(
    db
  );
}

/**
 * A parent whose link ended used to stay in the child's class. They keep a class in which they have
 * a child, one that they were put in since, and one that they joined by its own code unless the
 * unlinked child is there.
 */
async function endClassesOfEndedLinks(db: Db): Promise<void> {
  const givenAt = sql`
    from audits given
    where given."kindergartenId" = m."kindergartenId" and given.action = 'membership.change'
      and given."subjectId" = m.id and given.detail like '%' || mc."classId" || '%'`;
  await sql`
    delete from "memberClasses" where ("membershipId", "classId") in (
      select m.id, mc."classId" from (${ENDED_LINKS}) l
      join memberships m on m."userId" = l."userId" and m."kindergartenId" = l."kindergartenId" and m.role = 'parent'
      join "memberClasses" mc on mc."membershipId" = m.id
      left join children unlinked on unlinked.id = l."childId"
      where not exists (
          select 1 from guardianships g join children c on c.id = g."childId"
          where g."userId" = m."userId" and c."classId" = mc."classId" and c.archived = 0
        )
        and not exists (
          select 1 ${givenAt} and (
            coalesce(unlinked."classId", '') != mc."classId"
            or given.seq > (
              select max(e.seq) from (${ENDINGS}) e
              where e."kindergartenId" = m."kindergartenId" and e."userId" = m."userId"
            )
          )
        )
    )`.execute(db);
}

export async function releaseItemsOfLeavers(db: Db): Promise<void> {
  await sql`
    update "actionItems" set "assigneeId" = null
    where status = 'open' and "assigneeId" is not null and not exists (
      select 1 from memberships m
      where m."userId" = "actionItems"."assigneeId" and m."kindergartenId" = "actionItems"."kindergartenId"
        and m.status = 'active'
        and (m.role = 'principal' or m.role = 'teacher' and exists (
          select 1 from "memberClasses" c where c."membershipId" = m.id and c."classId" = "actionItems"."classId"
        ))
    )`.execute(db);
}

export async function runSchoolYear(db: Db): Promise<void> {
  await sql`alter table kindergartens add "reviewReports" bigint not null default 0`.execute(db);
  await sql`alter table kindergartens add "closedDays" text not null default '[]'`.execute(db);
  await sql`alter table memberships add "wasLinked" bigint not null default 0`.execute(db);
  await sql`
    update memberships set "wasLinked" = 1
    where role = 'parent' and ("kindergartenId", "userId") in (
      select "kindergartenId", detail from audits where action = 'guardian.link'
    )`.execute(db);
  await endSpareCodes(db);
  await endClassesOfEndedLinks(db);
  await releaseItemsOfLeavers(db);
}
