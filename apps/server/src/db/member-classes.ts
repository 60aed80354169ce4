import { sql, type RawBuilder } from 'kysely';

/** A membership's class ids joined by commas, or null for none, given the column that holds its id. */
export const classIdsOfMember = (idColumn: string): RawBuilder<string | null> =>
  sql`(select string_agg("classId", ',') from "memberClasses" where "membershipId" = ${sql.ref(idColumn)})`;
