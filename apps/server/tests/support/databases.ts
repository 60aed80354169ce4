import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { Database } from '../../src/db/database';
import { migrate } from '../../src/db/migrate';
import { openSqlite } from '../../src/db/sqlite';
import { TABLE_NAMES } from '../../src/db/tables';

/** With this set, the same tests run on PostgreSQL. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

/** A schema of its own in the test PostgreSQL. */
export async function scratchPostgres(baseUrl: string) {
  const { default: pg } = await import('pg');
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  const run = async (statement: string) => {
    const client = new pg.Client(baseUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await run(`create schema ${schema}`);
  const url = new URL(baseUrl);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return { url: url.href, drop: () => run(`drop schema ${schema} cascade`) };
}

type Schema = Awaited<ReturnType<typeof scratchPostgres>>;

/** Migrated and emptied. Making the tables takes longer than most tests do. */
const spareSchemas: Schema[] = [];

export async function dropSpareSchemas() {
  for (const { drop } of spareSchemas.splice(0)) await drop();
}

async function tablesOf({ reader }: Database) {
  const { rows } = await sql`
    select oid, relname, relnatts from pg_class
    where relnamespace = current_schema()::regnamespace order by oid`.execute(reader);
  return JSON.stringify(rows);
}

const EMPTY_ALL = TABLE_NAMES.map(table => `delete from "${table}";`)
  .reverse()
  .join(' ');

/** An empty database. On PostgreSQL its schema serves the next test, unless this one changes a table. */
export async function scratchDatabase(sqlite: boolean): Promise<Database> {
  if (sqlite || !postgresUrl) return openSqlite(':memory:');
  const schema = spareSchemas.pop() ?? (await scratchPostgres(postgresUrl));
  const database = (await import('../../src/db/postgres')).openPostgres(schema.url);
  await migrate(database);
  const tables = await tablesOf(database);
  return {
    ...database,
    async close() {
      if ((await tablesOf(database)) !== tables) return database.close().then(schema.drop);
      await sql.raw(`do $$ begin ${EMPTY_ALL} end $$`).execute(database.reader);
      await database.close();
      spareSchemas.push(schema);
    },
  };
}
