import { sql, type RawBuilder } from 'kysely';

import type { Tables } from './tables';

/**
 * A column of the row that an id refers to; null if the id is. For a page of a list it does better
 * than a join, which PostgreSQL takes long to plan, and may answer by reading the whole other table.
 */
export const lookUp = <Table extends keyof Tables, Column extends keyof Tables[Table] & string>(
  table: Table,
  column: Column,
  idColumn: string
): RawBuilder<Tables[Table][Column]> =>
  sql`(select ${sql.ref(column)} from ${sql.table(table)} where ${sql.ref(`${table}.id`)} = ${sql.ref(idColumn)})`;
