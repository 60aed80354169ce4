import { sql } from 'kysely';

import { copyRows } from './copy-rows';
import { storedVersion } from './stored-data';
import { type Database, type Db, isPostgres } from '../db/database';
import { migrate } from '../db/migrate';
import { openSqlite } from '../db/sqlite';
import type { FileStore } from '../files/file-store';

export async function withSnapshot<T>(
  file: string,
  work: (snapshot: Database) => Promise<T>
): Promise<T> {
  const snapshot = openSqlite(file);
  return work(snapshot).finally(() => snapshot.close());
}

async function copyFromPostgres(source: Db, snapshot: Database): Promise<void> {
  await migrate(snapshot, await storedVersion(source));
  await snapshot.write(async db => {
    await sql`pragma defer_foreign_keys = on`.execute(db);
    const tables = (await db.introspection.getTables())
      .filter(table => !table.isView)
      .map(table => table.name);
    await copyRows(
      source,
      db,
      tables.filter(name => name !== 'migrations')
    );
  });
}

/** Writes the database, as it is at one instant, to a new SQLite file. No writer has to wait. */
export async function takeSnapshot({ reader, write }: Database, file: string): Promise<void> {
  if (isPostgres(reader)) {
    await write(async source => {
      await sql`set transaction isolation level repeatable read, read only`.execute(source);
      await withSnapshot(file, snapshot => copyFromPostgres(source, snapshot));
    });
  } else {
    await sql`vacuum into ${file}`.execute(reader);
  }
}

export interface Contents {
  accounts: number;
  children: number;
  /** The uploads whose files are there. */
  uploadIds: string[];
  /** Those that the database names but whose files are not. */
  missingIds: string[];
}

export async function contentsOf(db: Db, files: FileStore): Promise<Contents> {
  const idsIn = async (table: 'users' | 'children' | 'uploads'): Promise<string[]> =>
    (await db.selectFrom(table).select('id').execute()).map(row => row.id);
  const ids = await idsIn('uploads');
  const missing = new Set(await files.missing(ids));
  return {
    accounts: (await idsIn('users')).length,
    children: (await idsIn('children')).length,
    uploadIds: ids.filter(id => !missing.has(id)),
    missingIds: [...missing],
  };
}
