import { sql, type RawBuilder } from 'kysely';

import { isPostgres, type Db } from './database';
import type { Json } from './tables/common';

/** Each field of a `T` as a column's name or an expression. It must be text, a number or stored JSON. */
export type JsonFields<T> = Record<keyof T & string, string | RawBuilder<unknown>>;

/** A column that holds JSON text, to be nested as it is. */
export const storedJson = (db: Db, column: string): RawBuilder<unknown> =>
  isPostgres(db) ? sql`${sql.ref(column)}::json` : sql`json(${sql.ref(column)})`;

/** A row's answer as JSON text, written by the database. That is quicker than handing over its columns. */
export function jsonObject<T>(db: Db, fields: JsonFields<T>): RawBuilder<Json<T>> {
  const pairs = Object.entries<string | RawBuilder<unknown>>(fields).map(([name, source]) => {
    const value = typeof source === 'string' ? sql.ref(source) : source;
    return isPostgres(db) ? sql`${value} as ${sql.id(name)}` : sql`${sql.lit(name)}, ${value}`;
  });
  return isPostgres(db)
    ? sql`(select row_to_json(fields)::text from (select ${sql.join(pairs)}) fields)`
    : sql`json_object(${sql.join(pairs)})`;
}
