import { existsSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { SNAPSHOT, unpackArchive, UPLOADS, verifyArchive } from './archive';
import type { Stage } from './back-up';
import { copyRows } from './copy-rows';
import { type Contents, contentsOf, withSnapshot } from './snapshot';
import { databaseName, type DataLocation, holdsRecords } from './stored-data';
import { OperatorError } from '../cli/operator-error';
import { withScratchFolder } from '../cli/scratch-folder';
import { inBatches } from '../db/batches';
import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import { TABLE_NAMES } from '../db/tables';
import { inlineJobs } from '../files/jobs';
import type { Services } from '../kernel/context';
import { openServices, UPLOADS_FOLDER } from '../wiring/services';

const FILES_AT_ONCE = 8;

const filesIn = async (folder: string): Promise<string[]> =>
  (existsSync(folder) ? await readdir(folder, { withFileTypes: true }) : [])
    .filter(entry => entry.isFile())
    .map(entry => entry.name);

async function refuseIfOccupied(location: DataLocation): Promise<void> {
  const refusal = (place: string): OperatorError =>
    new OperatorError(
      `There is already data in ${place}. Restore into an empty one. Nothing was changed.`
    );
  if (await holdsRecords(location)) throw refusal(databaseName(location));
  const uploads = await filesIn(path.join(location.dataDir, UPLOADS_FOLDER));
  if (uploads.length > 0) throw refusal(location.dataDir);
}

/** The files go first and the records in one transaction, so no record is ever without its file. */
async function load(
  target: Services,
  snapshot: Database,
  unpacked: string,
  stage: Stage
): Promise<Contents> {
  await migrate(snapshot);
  const uploadIds = await filesIn(unpacked);
  const move = async (id: string): Promise<void> => {
    await target.files.put(id, await readFile(path.join(unpacked, id)));
    await rm(path.join(unpacked, id));
  };
  try {
    stage('Restoring the uploads');
    for (const batch of inBatches(uploadIds, FILES_AT_ONCE)) await Promise.all(batch.map(move));
    stage('Restoring the records');
    await target.database.write(db => copyRows(snapshot.reader, db, TABLE_NAMES));
  } catch (error) {
    await target.files.remove(uploadIds);
    throw error;
  }
  return { ...(await contentsOf(snapshot.reader)), uploadIds };
}

/** Loads a backup of either kind of database into an empty one of either kind. */
export async function restoreBackup(
  location: DataLocation,
  archive: string,
  stage: Stage
): Promise<Contents> {
  await refuseIfOccupied(location);
  stage('Checking the backup');
  await verifyArchive(archive);

  const target = await openServices({ ...location, jobs: inlineJobs() });
  return withScratchFolder(location.dataDir, async scratch => {
    stage('Unpacking it');
    await unpackArchive(archive, scratch);
    return withSnapshot(path.join(scratch, SNAPSHOT), snapshot =>
      load(target, snapshot, path.join(scratch, UPLOADS), stage)
    );
  }).finally(target.close);
}
