import { existsSync } from 'node:fs';
import { copyFile, link, mkdir, readdir, rename } from 'node:fs/promises';
import path from 'node:path';

import { SNAPSHOT, UPLOADS, writeArchive } from './archive';
import { type Contents, contentsOf, takeSnapshot, withSnapshot } from './snapshot';
import { type DataLocation, storedVersion, withStoredData } from './stored-data';
import { OperatorError } from '../cli/operator-error';
import { withScratchFolder } from '../cli/scratch-folder';
import type { Database } from '../db/database';
import { UPLOADS_FOLDER } from '../wiring/services';

export type Stage = (label: string) => void;

export interface BackupResult extends Contents {
  /** Uploads that the database names but whose files are gone. */
  missingIds: string[];
}

/** Adds to `held` a hard link to each upload, or a copy where the disk has no links. */
async function holdUploads(uploads: string, held: string): Promise<Set<string>> {
  const ids = new Set(await readdir(held));
  for (const id of await readdir(uploads)) {
    if (ids.has(id)) continue;
    const [from, to] = [path.join(uploads, id), path.join(held, id)];
    try {
      await link(from, to).catch(() => copyFile(from, to));
      ids.add(id);
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      // Deleted a moment ago, or a folder such as lost+found.
      if (code !== 'ENOENT' && code !== 'EISDIR') throw error;
    }
  }
  return ids;
}

async function gatherAndPack(
  database: Database,
  { uploads, scratch, archive }: Record<'uploads' | 'scratch' | 'archive', string>,
  stage: Stage
): Promise<BackupResult> {
  const [held, snapshotFile] = [path.join(scratch, UPLOADS), path.join(scratch, SNAPSHOT)];
  await mkdir(held);

  // The first pass keeps the files that are deleted meanwhile, the second finds those added.
  stage('Copying the database');
  await holdUploads(uploads, held);
  await takeSnapshot(database, snapshotFile);
  const heldIds = await holdUploads(uploads, held);

  const [contents, version] = await withSnapshot(snapshotFile, ({ reader }) =>
    Promise.all([contentsOf(reader), storedVersion(reader)])
  );
  const uploadIds = contents.uploadIds.filter(id => heldIds.has(id));
  stage('Packing it with the uploads');
  await writeArchive(
    archive,
    scratch,
    [SNAPSHOT, ...uploadIds.map(id => `${UPLOADS}/${id}`)],
    version
  );
  return { ...contents, uploadIds, missingIds: contents.uploadIds.filter(id => !heldIds.has(id)) };
}

/** Saves the database and the uploads while the server runs. `file` appears only once it is whole. */
export async function backUp(
  location: DataLocation,
  file: string,
  stage: Stage
): Promise<BackupResult> {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  const uploads = path.join(location.dataDir, UPLOADS_FOLDER);
  return withStoredData(location, async database => {
    await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
    return withScratchFolder(path.dirname(file), async beside => {
      const archive = path.join(beside, path.basename(file));
      const result = await withScratchFolder(location.dataDir, scratch =>
        gatherAndPack(database, { uploads, scratch, archive }, stage)
      );
      await rename(archive, file);
      return result;
    });
  });
}
