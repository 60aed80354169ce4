import { sql, type RawBuilder } from 'kysely';

/**
 * Whether a column holds this text, in which `%` and `_` stand for themselves. Without `coalesce`,
 * PostgreSQL guesses that few rows match, and sorts them all where a page would end after fifty.
 */
export const containing = (column: string, text: string): RawBuilder<boolean> =>
  sql`coalesce(${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!', false)`;
