import { existsSync } from 'node:fs';
import { mkdir, rename, rmdir } from 'node:fs/promises';
import path from 'node:path';

import { SNAPSHOT, UPLOADS, writeArchive } from './archive';
import { type Contents, contentsOf, takeSnapshot, withSnapshot } from './snapshot';
import { type DataLocation, storedVersion, withStoredData } from './stored-data';
import { OperatorError } from '../cli/operator-error';
import type { Database } from '../db/database';
import { BACKUPS_FOLDER, diskFileStore } from '../files/file-store';
import { pointTo, sweepScratchFolders, withScratchFolder } from '../files/scratch-folder';
import { removeDeletedFiles } from '../uploads/removal';
import { UPLOADS_FOLDER } from '../wiring/services';

export type Stage = (label: string) => void;

async function gatherAndPack(
  database: Database,
  { uploads, scratch, archive }: Record<'uploads' | 'scratch' | 'archive', string>,
  stage: Stage
): Promise<Contents> {
  const takenAt = new Date().toISOString();
  const snapshotFile = path.join(scratch, SNAPSHOT);
  stage('Copying the database');
  await takeSnapshot(database, snapshotFile);
  const [contents, schemaVersion] = await withSnapshot(snapshotFile, ({ reader }) =>
    Promise.all([contentsOf(reader, diskFileStore(uploads)), storedVersion(reader)])
  );

  stage('Packing it with the uploads');
  const members = new Map([[SNAPSHOT, snapshotFile]]);
  for (const id of contents.uploadIds) members.set(`${UPLOADS}/${id}`, path.join(uploads, id));
  await writeArchive(archive, scratch, members, { schemaVersion, takenAt });
  return contents;
}

/** Runs `work` in a scratch folder among the uploads. While that is in use, no process deletes one. */
async function holdingUploads<T>(
  database: Database,
  uploads: string,
  work: (scratch: string) => Promise<T>
): Promise<T> {
  const backups = path.join(uploads, BACKUPS_FOLDER);
  await sweepScratchFolders(backups);
  await mkdir(backups, { recursive: true, mode: 0o700 });
  try {
    return await withScratchFolder(backups, work);
  } finally {
    // Another backup may be using the folder, and the server too finishes the deletions that waited.
    await rmdir(backups).catch(() => {});
    await removeDeletedFiles({ database, files: diskFileStore(uploads) }).catch(() => {});
  }
}

/** Saves the database and the uploads while the server runs. `file` appears only once it is whole. */
export async function backUp(
  location: DataLocation,
  file: string,
  stage: Stage
): Promise<Contents> {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  const [uploads, folder] = [path.join(location.dataDir, UPLOADS_FOLDER), path.dirname(file)];
  return withStoredData(location, async database => {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    for (const parent of [folder, location.dataDir]) await sweepScratchFolders(parent);
    return holdingUploads(database, uploads, scratch =>
      withScratchFolder(folder, async beside => {
        await pointTo(scratch, folder);
        const archive = path.join(beside, path.basename(file));
        const contents = await gatherAndPack(database, { uploads, scratch, archive }, stage);
        await rename(archive, file);
        return contents;
      })
    );
  });
}
