import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';

/** Runs `work` in a new private folder inside `parent`, which goes even if the process exits early. */
export async function withScratchFolder<T>(
  parent: string,
  work: (folder: string) => Promise<T>
): Promise<T> {
  const folder = await mkdtemp(path.join(parent, '.sprout-'));
  const remove = (): void => rmSync(folder, { recursive: true, force: true });
  process.once('exit', remove);
  try {
    return await work(folder);
  } finally {
    process.off('exit', remove);
    remove();
  }
}
