import { open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The content of uploads, by id. */
export interface FileStore {
  /** Resolves once the file is on disk. */
  put(id: string, bytes: Uint8Array): Promise<void>;
  get(id: string): Promise<Uint8Array>;
  remove(ids: readonly string[]): Promise<void>;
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
    remove,
  };
}
