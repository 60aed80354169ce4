import { setImmediate } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';

import type { Database, Db } from './database';

const CACHED_STATEMENTS = 500;
const WRITES_PER_COMMIT = 64;

function connect(file: string): Sqlite.Database {
  const handle = new Sqlite(file);
  handle.pragma('journal_mode = WAL');
  // better-sqlite3 reopens a WAL file with NORMAL, which can lose the last commits in a power cut.
  handle.pragma('synchronous = FULL');
  handle.pragma('foreign_keys = ON');
  // As in PostgreSQL.
  handle.pragma('case_sensitive_like = ON');
  return handle;
}

/** Kysely over one connection, with its statements kept prepared. `ready` comes before each query. */
function queriesOn(handle: Sqlite.Database, ready: () => Promise<void> | void): Db {
  const statements = new Map<string, Sqlite.Statement<[readonly unknown[]]>>();
  const unsupported = (): never => {
    throw new Error('Use Database.write for a transaction, and pages in place of a stream');
  };
  const connection: DatabaseConnection = {
    async executeQuery<R>({ sql, parameters }: CompiledQuery): Promise<QueryResult<R>> {
      let statement = statements.get(sql);
      if (!statement) {
        if (statements.size >= CACHED_STATEMENTS) statements.clear();
        statement = handle.prepare<[readonly unknown[]]>(sql);
        statements.set(sql, statement);
      }
      if (statement.reader) return { rows: statement.all(parameters) as R[] };
      return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
    },
    streamQuery: unsupported,
  };
  const driver: Driver = {
    init: async () => {},
    acquireConnection: async () => {
      await ready();
      return connection;
    },
    releaseConnection: async () => {},
    destroy: async () => {},
    beginTransaction: unsupported,
    commitTransaction: unsupported,
    rollbackTransaction: unsupported,
  };
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: db => new SqliteIntrospector(db),
    },
  });
}

interface WaitingWrite {
  work: (db: Db) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/**
 * Writes that arrive together share one commit, and so one wait for the disk. Each has its own
 * savepoint, so one that fails takes no other with it, and none is answered before the commit.
 */
export function openSqlite(file: string): Database {
  const writeHandle = connect(file);
  const inMemory = writeHandle.memory;
  const readHandle = inMemory ? writeHandle : connect(file);
  const waiting: WaitingWrite[] = [];
  let draining: Promise<void> | undefined;

  const writer = queriesOn(writeHandle, () => {
    if (!writeHandle.inTransaction) throw new Error('The transaction has ended');
  });
  const savepoint = writeHandle.prepare('savepoint write');
  const release = writeHandle.prepare('release write');

  async function commitTogether(writes: WaitingWrite[]): Promise<void> {
    const answers: (() => void)[] = [];
    try {
      writeHandle.exec('begin immediate');
      for (const { work, resolve, reject } of writes) {
        savepoint.run();
        try {
          const result = await work(writer);
          answers.push(() => resolve(result));
        } catch (error) {
          // A full disk ends the whole transaction.
          if (!writeHandle.inTransaction) throw error;
          writeHandle.exec('rollback to write');
          answers.push(() => reject(error));
        }
        release.run();
      }
      writeHandle.exec('commit');
    } catch (error) {
      writes.forEach(write => write.reject(error));
      if (writeHandle.open && writeHandle.inTransaction) writeHandle.exec('rollback');
      return;
    }
    answers.forEach(answer => answer());
  }

  async function drain(): Promise<void> {
    try {
      while (waiting.length > 0) {
        await setImmediate();
        await commitTogether(waiting.splice(0, WRITES_PER_COMMIT));
      }
    } finally {
      draining = undefined;
    }
  }

  return {
    // A database in memory has only one connection, so there a read waits for the writes.
    reader: queriesOn(readHandle, () => (inMemory ? draining : undefined)),
    write: <T>(work: (db: Db) => Promise<T>) =>
      new Promise<T>((resolve, reject) => {
        waiting.push({ work, resolve: result => resolve(result as T), reject });
        draining ??= drain();
      }),
    async close() {
      await draining;
      readHandle.close();
      writeHandle.close();
    },
  };
}
