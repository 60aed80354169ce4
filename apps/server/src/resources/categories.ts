import { sql } from 'kysely';

import { searchable } from './search';
import type { Db } from '../db/database';

/** The categories in use, by any resource but `exceptId`. */
export async function categoriesOf(
  db: Db,
  kindergartenId: string,
  exceptId = ''
): Promise<string[]> {
  // Steps through the index from one category to the next, where DISTINCT would read every row.
  const first = sql`select min(category) from resources where "kindergartenId" = ${kindergartenId} and id <> ${exceptId}`;
  const { rows } = await sql<{ category: string }>`
    with recursive found (name) as (
      ${first} union all select (${first} and category > name) from found where name is not null
    )
    select name as category from found where name is not null order by name`.execute(db);
  return rows.map(row => row.category);
}

/** "Health" for "health", if that is how the kindergarten's other resources spell it. */
export async function spellingOf(
  db: Db,
  kindergartenId: string,
  category: string,
  exceptId?: string
): Promise<string> {
  const key = searchable(category);
  const known = await categoriesOf(db, kindergartenId, exceptId);
  return known.find(name => searchable(name) === key) ?? category;
}
