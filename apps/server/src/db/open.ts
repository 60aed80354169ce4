import { join } from 'node:path';

import type { Database } from './database';
import { openSqlite } from './sqlite';

export const SQLITE_FILE = 'sprout.db';

/** Connects without migrating: to PostgreSQL if there is an address, and else to the folder's SQLite file. */
export async function openDatabase(
  dataDir: string,
  databaseUrl: string | undefined
): Promise<Database> {
  if (!databaseUrl) return openSqlite(join(dataDir, SQLITE_FILE));
  const { openPostgres } = await import('./postgres');
  return openPostgres(databaseUrl);
}
