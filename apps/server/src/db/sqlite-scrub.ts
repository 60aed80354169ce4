// SQLite overwrites a deleted row with zeros, but two kinds of copy outlive it: earlier versions of
// its page in the log, and bytes that it left behind in other pages as those filled up. Emptying
// the log removes the first. Only rewriting the whole file removes the second.
import Sqlite from 'better-sqlite3';

/** Rewriting a file of this size takes about a tenth of a second. */
const SMALL_BYTES = 16 * 1024 * 1024;

/** Kept in the file's `user_version`. A file from a Sprout that overwrote nothing starts as owed. */
const REWRITE = { owed: 0, done: 1 };

const setting = (handle: Sqlite.Database, name: string): number =>
  handle.pragma(name, { simple: true }) as number;

export const isSmall = (handle: Sqlite.Database): boolean =>
  setting(handle, 'page_count') * setting(handle, 'page_size') <= SMALL_BYTES;

export const owesRewrite = (handle: Sqlite.Database): boolean =>
  setting(handle, 'user_version') === REWRITE.owed;

export function oweRewrite(handle: Sqlite.Database): void {
  if (!owesRewrite(handle)) handle.pragma(`user_version = ${REWRITE.owed}`);
}

export function rewrite(handle: Sqlite.Database): void {
  handle.exec('vacuum');
  handle.pragma(`user_version = ${REWRITE.done}`);
}

/** `rewrite` on a connection of its own, for another process. */
export function rewriteFile(file: string): void {
  const handle = new Sqlite(file, { fileMustExist: true });
  try {
    handle.pragma('synchronous = FULL');
    rewrite(handle);
    emptyLog(handle);
  } finally {
    handle.close();
  }
}

/** Answers whether it could. It waits for no other process, since waiting would stop every request. */
export function emptyLog(handle: Sqlite.Database): boolean {
  const patienceMs = setting(handle, 'busy_timeout');
  handle.pragma('busy_timeout = 0');
  try {
    return setting(handle, 'wal_checkpoint(TRUNCATE)') === 0;
  } finally {
    handle.pragma(`busy_timeout = ${patienceMs}`);
  }
}
