import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import { OperatorError } from '../cli/operator-error';
import { type Database, type Db, isPostgres } from '../db/database';
import { SCHEMA_VERSION } from '../db/migrate';
import { openDatabase, SQLITE_FILE } from '../db/open';

export interface DataLocation {
  dataDir: string;
  databaseUrl?: string;
}

export const databaseName = ({ dataDir, databaseUrl }: DataLocation): string =>
  databaseUrl ? 'the database at DATABASE_URL' : dataDir;

/** How many migrations the database has had; none if Sprout has never opened it. */
export async function storedVersion(db: Db): Promise<number> {
  const table = isPostgres(db)
    ? sql`select 1 where to_regclass('migrations') is not null`
    : sql`select 1 from sqlite_schema where name = 'migrations'`;
  if ((await table.execute(db)).rows.length === 0) return 0;
  return (await db.selectFrom('migrations').select('version').execute()).length;
}

interface Peek {
  /** Every record hangs on an account, so a database with none holds nothing. */
  holdsRecords: boolean;
  arrivingIds: Set<string>;
}

/** Looks into a place that may be empty. Nothing is created. */
export async function peekAt({ dataDir, databaseUrl }: DataLocation): Promise<Peek> {
  const empty = { holdsRecords: false, arrivingIds: new Set<string>() };
  if (!databaseUrl && !existsSync(path.join(dataDir, SQLITE_FILE))) return empty;
  const { reader, close } = await openDatabase(dataDir, databaseUrl);
  try {
    const version = await storedVersion(reader);
    if (version === 0) return empty;
    const accounts = await reader.selectFrom('users').select('id').limit(1).execute();
    // Only this version's restore notes its files.
    const arriving =
      version === SCHEMA_VERSION
        ? await reader.selectFrom('arrivingUploads').select('id').execute()
        : [];
    return { holdsRecords: accounts.length > 0, arrivingIds: new Set(arriving.map(row => row.id)) };
  } finally {
    await close();
  }
}

/** Opens the database as it is, without migrating. A mistyped setting never makes an empty one. */
export async function withStoredData<T>(
  location: DataLocation,
  work: (database: Database) => Promise<T>
): Promise<T> {
  const { dataDir, databaseUrl } = location;
  const nothingThere = new OperatorError(
    `There is no Sprout data in ${databaseName(location)}. Use the same DATA_DIR and DATABASE_URL as the server.`
  );
  if (!databaseUrl) {
    await stat(path.join(dataDir, SQLITE_FILE)).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? nothingThere : error;
    });
  }
  const database = await openDatabase(dataDir, databaseUrl);
  try {
    if ((await storedVersion(database.reader)) === 0) throw nothingThere;
    return await work(database);
  } finally {
    await database.close();
  }
}
