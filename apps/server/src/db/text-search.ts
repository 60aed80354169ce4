import { sql, type RawBuilder } from 'kysely';

/** Whether a column holds this text, in which `%` and `_` stand for themselves. */
export const containing = (column: string, text: string): RawBuilder<boolean> =>
  sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
