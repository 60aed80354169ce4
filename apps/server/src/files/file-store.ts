import { createReadStream } from 'node:fs';
import { open, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** What a job reads a stored file from: its path, or its bytes where it is on no disk. */
export type FileSource = string | Uint8Array;

export interface StoredFile {
  size: number;
  content: AsyncIterable<Uint8Array>;
}

/** The content of uploads, by id. */
export interface FileStore {
  /** Resolves once the file is on disk. */
  put(id: string, bytes: Uint8Array): Promise<void>;
  get(id: string): Promise<Uint8Array>;
  /** Nothing, if the file is not there. It is opened only once its content is asked for. */
  read(id: string): Promise<StoredFile | undefined>;
  source(id: string): FileSource;
  remove(ids: readonly string[]): Promise<void>;
}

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
  const remove = async (ids: readonly string[]): Promise<void> => {
    for (const id of ids) await rm(join(folder, id), { force: true });
  };
  return {
    async put(id, bytes) {
      try {
        await writeFile(join(folder, id), bytes, { mode: 0o600, flush: true });
        await syncFolder(folder);
      } catch (error) {
        await remove([id]);
        throw error;
      }
    },
    get: id => readFile(join(folder, id)),
    async read(id) {
      const file = join(folder, id);
      const found = await stat(file).catch(ignoreMissing);
      const content = { [Symbol.asyncIterator]: () => createReadStream(file).iterator() };
      return found && { size: found.size, content };
    },
    source: id => join(folder, id),
    remove,
  };
}
