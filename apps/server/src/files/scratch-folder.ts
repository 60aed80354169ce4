import { mkdtempSync, rmSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

const PREFIX = '.sprout-';
const POINTER = 'elsewhere';

/**
 * Takes a folder's lock and answers how to let go, or nothing if it cannot be had. The system frees
 * the lock however its process ends. Node has no file locks, so this borrows SQLite's.
 */
function lockFolder(folder: string): (() => void) | undefined {
  let handle: Sqlite.Database | undefined;
  try {
    handle = new Sqlite(path.join(folder, 'lock'), { timeout: 0 });
    handle.pragma('journal_mode = MEMORY');
    handle.exec('begin exclusive');
    return () => handle?.close();
  } catch (error) {
    handle?.close();
    if ((error as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw error;
  }
}

/** Runs `work` in a new private folder inside `parent`, which goes even if the process exits early. */
export async function withScratchFolder<T>(
  parent: string,
  work: (folder: string) => Promise<T>
): Promise<T> {
  const folder = mkdtempSync(path.join(parent, PREFIX));
  const unlock = lockFolder(folder);
  const remove = (): void => {
    unlock?.();
    rmSync(folder, { recursive: true, force: true });
  };
  process.once('exit', remove);
  try {
    return await work(folder);
  } finally {
    process.off('exit', remove);
    remove();
  }
}

/** Has whoever sweeps up `folder` sweep `otherParent` as well. */
export const pointTo = (folder: string, otherParent: string): Promise<void> =>
  writeFile(path.join(folder, POINTER), path.resolve(otherParent));

/** Answers whether the folder is in use, and otherwise removes it. */
async function sweepFolder(folder: string): Promise<boolean> {
  const unlock = lockFolder(folder);
  if (!unlock) return true;
  unlock();
  const otherParent = await readFile(path.join(folder, POINTER), 'utf8').catch(() => '');
  await rm(folder, { recursive: true, force: true });
  if (otherParent) await sweepScratchFolders(otherParent);
  return false;
}

/**
 * Removes the scratch folders that killed processes left in `parent`, and counts those in use.
 * One that has just gone, or that this user may not touch, is passed over.
 */
export async function sweepScratchFolders(parent: string): Promise<{ inUse: number }> {
  const names = await readdir(parent).catch(() => []);
  let inUse = 0;
  for (const name of names.filter(each => /^\.sprout-\w{6}$/.test(each)))
    if (await sweepFolder(path.join(parent, name)).catch(() => false)) inUse += 1;
  return { inUse };
}
