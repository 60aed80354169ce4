import { type Kysely, sql } from 'kysely';

import { type Db, isPostgres } from '../db/database';

type Row = Record<string, unknown>;

const BATCH_ROWS = 500;

/** Must run inside a transaction, which owns the cursor. */
async function* postgresRows(db: Db, table: string): AsyncGenerator<Row[]> {
  await sql`declare copying no scroll cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH_ROWS)} from copying`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(db);
}

async function* sqliteRows(db: Db, table: string): AsyncGenerator<Row[]> {
  for (let after: unknown = 0; ;) {
    const { rows } = await sql<Row>`
      select rowid as _rowid, * from ${sql.table(table)}
      where rowid > ${after} order by rowid limit ${BATCH_ROWS}`.execute(db);
    if (rows.length === 0) return;
    after = rows.at(-1)?._rowid;
    yield rows.map(({ _rowid, ...row }) => row);
  }
}

/** Copies whole tables, in the given order, between databases of either kind with one schema. */
export async function copyRows(from: Db, to: Db, tables: readonly string[]): Promise<void> {
  const rowsOf = isPostgres(from) ? postgresRows : sqliteRows;
  const anyTables = to as unknown as Kysely<Record<string, Row>>;
  for (const table of tables) {
    for await (const rows of rowsOf(from, table)) {
      await anyTables.insertInto(table).values(rows).execute();
    }
  }
}
