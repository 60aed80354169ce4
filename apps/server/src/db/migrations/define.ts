import { sql } from 'kysely';

import { isPostgres, type Db } from '../database';

export interface Column {
  type: 'text' | 'bigint';
  nullable?: true;
  references?: string;
  cascade?: true;
}

// Instants are ISO text, flags are 0 or 1 and lists are JSON text, so both databases answer alike.
export const text: Column = { type: 'text' };
export const integer: Column = { type: 'bigint' };
export const optional = (column: Column): Column => ({ ...column, nullable: true });
export const idOf = (table: string): Column => ({ type: 'text', references: table });
/** A reference whose row is deleted along with the row that it refers to. */
export const partOf = (table: string): Column => ({ ...idOf(table), cascade: true });

interface Keys {
  primary?: string[];
  unique?: string[][];
  indexes?: string[][];
  /**
   * An index that in SQLite also holds every other column, so that a page of a list is read from
   * one place. PostgreSQL's index rows are too short for that.
   */
  covering?: string[];
}

export async function createTable(
  db: Db,
  name: string,
  columns: Record<string, Column>,
  { primary = ['id'], unique = [], indexes = [], covering }: Keys = {}
): Promise<void> {
  // The "C" collation makes PostgreSQL sort by bytes, as SQLite does.
  const types = isPostgres(db)
    ? { text: sql`text collate "C"`, bigint: sql`bigint` }
    : { text: sql`text`, bigint: sql`integer` };
  let table = db.schema
    .createTable<string>(name)
    .addPrimaryKeyConstraint(`${name}_key`, primary as never[]);
  for (const [column, { type, nullable, references, cascade }] of Object.entries(columns)) {
    table = table.addColumn(column, types[type], builder => {
      let defined = nullable ? builder : builder.notNull();
      if (references) defined = defined.references(`${references}.id`);
      return cascade ? defined.onDelete('cascade') : defined;
    });
  }
  await table.execute();

  const others = isPostgres(db)
    ? []
    : Object.keys(columns).filter(each => !covering?.includes(each));
  for (const keys of [...unique, ...indexes, ...(covering ? [covering] : [])]) {
    const index = db.schema
      .createIndex([name, ...keys].join('_'))
      .on(name)
      .columns(keys === covering ? [...keys, ...others] : keys);
    await (unique.includes(keys) ? index.unique() : index).execute();
  }
}
