import { createReadStream } from 'node:fs';
import { open, readdir, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { PHOTO_WIDTHS, type PhotoWidth } from '@sprout/core';

import { sweepScratchFolders } from './scratch-folder';

/** What a job reads a stored file from: its path, or its bytes where it is on no disk. */
export type FileSource = string | Uint8Array;

export interface StoredFile {
  size: number;
  content: AsyncIterable<Uint8Array>;
}

/** The content of uploads, by id. */
export interface FileStore {
  /** Resolves once the file is on disk. */
  put(id: string, content: Uint8Array | AsyncIterable<Uint8Array>): Promise<void>;
  /** Keeps a photo's smaller copy for as long as the photo is there. */
  putCopy(id: string, width: PhotoWidth, bytes: Uint8Array): Promise<void>;
  /** Nothing, if the file or that copy is not there. It is opened only once its content is asked for. */
  read(id: string, width?: PhotoWidth): Promise<StoredFile | undefined>;
  source(id: string): FileSource;
  /** Removes files with their copies. */
  remove(ids: readonly string[]): Promise<void>;
  /** Those of these files that are not there. */
  missing(ids: readonly string[]): Promise<string[]>;
  /** Whether any process is backing the files up at this moment. */
  inBackup(): Promise<boolean>;
  freeBytes(): Promise<number>;
}

/** Backups work in this folder among the uploads, where every process that shares those sees them. */
export const BACKUPS_FOLDER = '.backups';

function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder, and journals the new name by itself.
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

export function diskFileStore(folder: string): FileStore {
  const pathOf = (id: string, width?: PhotoWidth): string =>
    join(folder, width ? `${id}.${width}` : id);
  const unfinished = (file: string): string => `${file}.part`;

  async function remove(ids: readonly string[]): Promise<void> {
    for (const id of ids) {
      const copies = PHOTO_WIDTHS.map(width => pathOf(id, width));
      for (const file of [pathOf(id), ...copies.map(unfinished), ...copies])
        await rm(file, { force: true });
    }
  }

  return {
    async put(id, content) {
      try {
        await writeFile(pathOf(id), content, { mode: 0o600, flush: true });
        await syncFolder(folder);
      } catch (error) {
        await remove([id]);
        throw error;
      }
    },
    async putCopy(id, width, bytes) {
      const copy = pathOf(id, width);
      const handle = await open(unfinished(copy), 'wx', 0o600);
      try {
        // `remove` takes the photo first. If that is still there, a removal will find this file too.
        await stat(pathOf(id));
        await handle.writeFile(bytes);
        await handle.sync();
        await rename(unfinished(copy), copy);
      } catch (error) {
        await rm(unfinished(copy), { force: true });
        throw error;
      } finally {
        await handle.close();
      }
    },
    async read(id, width) {
      const file = pathOf(id, width);
      const found = await stat(file).catch(ignoreMissing);
      const content = { [Symbol.asyncIterator]: () => createReadStream(file).iterator() };
      return found && { size: found.size, content };
    },
    source: id => pathOf(id),
    remove,
    async missing(ids) {
      const present = new Set(await readdir(folder).catch(ignoreMissing));
      return ids.filter(id => !present.has(id));
    },
    inBackup: async () => (await sweepScratchFolders(join(folder, BACKUPS_FOLDER))).inUse > 0,
    async freeBytes() {
      const { bavail, bsize } = await statfs(folder);
      return bavail * bsize;
    },
  };
}
