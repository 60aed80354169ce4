import { setImmediate } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type LimitNode,
  type QueryResult,
} from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Database, Db } from './database';
import { queriesThrough, transactionEnded } from './driver';
import { emptyLog, isSmall, oweRewrite, owesRewrite, rewrite } from './sqlite-scrub';

const CACHED_STATEMENTS = 500;
const TURN_MS = 1;
const WRITES_PER_COMMIT = 64;
const RETRY_MS = 1000;

function connect(file: string): Sqlite.Database {
  const handle = new Sqlite(file);
  handle.pragma('journal_mode = WAL');
  // better-sqlite3 reopens a WAL file with NORMAL, which can lose the last commits in a power cut.
  handle.pragma('synchronous = FULL');
  handle.pragma('foreign_keys = ON');
  // 4 MB is enough, since the operating system caches the file too.
  handle.pragma('cache_size = -4000');
  // Deleted content is overwritten with zeros.
  handle.pragma('secure_delete = ON');
  // No record is ever written to the system's temporary folder.
  handle.pragma('temp_store = MEMORY');
  // LIKE then matches as it does in PostgreSQL.
  handle.pragma('case_sensitive_like = ON');
  return handle;
}

class QueryCompiler extends SqliteQueryCompiler {
  /** SQLite plans a statement anew on every run if it ends in `limit ?`, but not in `limit ? + 0`. */
  protected override visitLimit(node: LimitNode): void {
    super.visitLimit(node);
    this.append(' + 0');
  }
}

type Prepared = (parameters: readonly unknown[]) => QueryResult<unknown>;

function prepare(handle: Sqlite.Database, sql: string): Prepared {
  const statement = handle.prepare<[readonly unknown[]], unknown[]>(sql);
  if (!statement.reader)
    return parameters => ({ rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) });

  // Rows are fetched as arrays and made into objects here, since the driver's own are slow to read.
  statement.raw();
  let names: string[] = [];
  let blank: Record<string, unknown> = {};
  function rowOf(values: unknown[]): unknown {
    // The columns are read on first use, and again if a migration has changed them.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = { ...Object.fromEntries(names.map(name => [name, null])) };
    }
    const row = { ...blank };
    for (let at = 0; at < values.length; at++) row[names[at]!] = values[at];
    return row;
  }
  return parameters => ({ rows: statement.all(parameters).map(rowOf) });
}

/** Kysely over one connection, with its statements kept prepared. `ready` comes before each query. */
function queriesOn(handle: Sqlite.Database, ready: () => Promise<void> | void): Db {
  const statements = new LRUCache<string, Prepared>({ max: CACHED_STATEMENTS });
  return queriesThrough(
    {
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new QueryCompiler(),
      createIntrospector: db => new SqliteIntrospector(db),
    },
    async ({ sql, parameters }) => {
      await ready();
      let run = statements.get(sql);
      if (!run) statements.set(sql, (run = prepare(handle, sql)));
      const started = performance.now();
      const result = run(parameters);
      // Queries block the thread, so other requests get a turn after a long one.
      if (performance.now() - started > TURN_MS && !handle.inTransaction) await setImmediate();
      return result;
    }
  );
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
  const chores: (() => Promise<void>)[] = [];
  let retry: NodeJS.Timeout | undefined;
  let draining: Promise<void> | undefined;

  const writer = queriesOn(writeHandle, () => {
    if (!writeHandle.inTransaction) throw transactionEnded();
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
      while (waiting.length + chores.length > 0) {
        await setImmediate();
        if (waiting.length > 0) await commitTogether(waiting.splice(0, WRITES_PER_COMMIT));
        await chores.shift()?.();
      }
    } finally {
      draining = undefined;
    }
  }

  /** Runs `chore` between two commits, while writes wait. */
  const betweenCommits = (chore: () => Promise<void> | void): Promise<void> =>
    new Promise((resolve, reject) => {
      chores.push(() => Promise.resolve().then(chore).then(resolve, reject));
      draining ??= drain();
    });

  /** A backup's long read keeps the log from being emptied, so that is tried until it works. */
  function emptyLogSoon(): void {
    clearTimeout(retry);
    if (emptyLog(writeHandle)) return;
    retry = setTimeout(() => betweenCommits(emptyLogSoon).catch(() => {}), RETRY_MS).unref();
  }

  return {
    // A database in memory has only one connection, so there a read waits for the writes.
    reader: queriesOn(readHandle, () => (inMemory ? draining : undefined)),
    write: <T>(work: (db: Db) => Promise<T>) =>
      new Promise<T>((resolve, reject) => {
        waiting.push({ work, resolve: result => resolve(result as T), reject });
        draining ??= drain();
      }),
    scrub: () =>
      betweenCommits(() => {
        if (inMemory) return;
        oweRewrite(writeHandle);
        if (isSmall(writeHandle)) rewrite(writeHandle);
        emptyLogSoon();
        // The deletion itself has succeeded. What a full disk puts off, `finishScrubs` does.
      }).catch(() => {}),
    finishScrubs: rewriteFile =>
      betweenCommits(async () => {
        if (inMemory) return;
        if (owesRewrite(writeHandle))
          await (isSmall(writeHandle) ? rewrite(writeHandle) : rewriteFile(file));
        emptyLogSoon();
      }),
    async close() {
      await draining;
      clearTimeout(retry);
      readHandle.close();
      writeHandle.close();
    },
  };
}
