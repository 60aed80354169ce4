import { sql } from 'kysely';

import { inBatches } from '../db/batches';
import { type Db, isPostgres } from '../db/database';
import { precompiled, type Placeholders } from '../db/precompiled';

type Row = Record<string, string | number | null>;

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
    yield rows;
  }
}

/** Every full batch has the same statement, which takes longer to build than to run. */
function inserterInto(table: string, columns: string[]): (db: Db, rows: Row[]) => Promise<unknown> {
  const insert = precompiled((db, { values }: Placeholders<{ values: Row[string][] }>) => {
    const rows = inBatches(values, columns.length).map(row => sql`(${sql.join(row)})`);
    const names = sql.join(columns.map(column => sql.id(column)));
    return sql`insert into ${sql.table(table)} (${names}) values ${sql.join(rows)}`.compile(db);
  });
  return (db, rows) => {
    const values: Row[string][] = [];
    for (const row of rows) for (const column of columns) values.push(row[column]!);
    return insert(db, { values });
  };
}

/** Copies whole tables, in the given order, between databases of either kind with one schema. */
export async function copyRows(from: Db, to: Db, tables: readonly string[]): Promise<void> {
  // Ids are random, so every index is written all over. Its pages should stay in memory meanwhile.
  if (!isPostgres(to)) await sql`pragma cache_size = -256000`.execute(to);
  const rowsOf = isPostgres(from) ? postgresRows : sqliteRows;
  for (const table of tables) {
    let insert: ReturnType<typeof inserterInto> | undefined;
    for await (const rows of rowsOf(from, table)) {
      insert ??= inserterInto(
        table,
        Object.keys(rows[0]!).filter(name => name !== '_rowid')
      );
      await insert(to, rows);
    }
  }
}
