import { sql, type RawBuilder } from 'kysely';

/** A membership's class ids joined by commas, or null for none, given the column that holds its id. */
export const classIdsOfMember = (idColumn: string): RawBuilder<string | null> =>
  sql`(select string_agg("classId", ',') from "memberClasses" where "membershipId" = ${sql.ref(idColumn)})`;

/**
 * Whether a membership, given its table's name in the query, takes part in the kindergarten's
 * present life. Only a parent can fail to: one who had a child linked, and now has neither a class
 * nor a child who attends.
 */
export function memberTakesPart(membership: string): RawBuilder<boolean> {
  const m = sql.table(membership);
  return sql`(
    ${m}."wasLinked" = 0
    or exists (select 1 from "memberClasses" where "membershipId" = ${m}.id)
    or exists (
      select 1 from guardianships link cross join children child
      where link."userId" = ${m}."userId" and child.id = link."childId"
        and child."kindergartenId" = ${m}."kindergartenId" and child.archived = 0
    )
  )`;
}
