import { PostgresAdapter, sql, type Kysely } from 'kysely';

import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface Database {
  /** Sees only what is committed. */
  reader: Db;
  /** Runs `work` as one transaction, and resolves once that is on disk. `work` awaits only queries. */
  write<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** Clears what has been deleted out of the database's own files. Call it after the commit. */
  scrub(): Promise<void>;
  /** Does what `scrub` put off because it takes long. Writes wait meanwhile, and reads go on. */
  finishScrubs(rewriteFile: (file: string) => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

export const isPostgres = (db: Db): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

/** Holds a named lock until the transaction ends. SQLite runs one write at a time, and needs none. */
export async function lock(db: Db, name: string): Promise<void> {
  if (isPostgres(db))
    await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}

/** Booleans are stored as 0 and 1 in both databases. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);
