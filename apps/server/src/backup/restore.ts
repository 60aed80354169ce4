import { createReadStream, existsSync, rmSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { SNAPSHOT, unpackArchive, UPLOADS, verifyArchive } from './archive';
import type { Stage } from './back-up';
import { copyRows } from './copy-rows';
import { type Contents, contentsOf, withSnapshot } from './snapshot';
import { databaseName, type DataLocation, peekAt } from './stored-data';
import { OperatorError } from '../cli/operator-error';
import { inBatches } from '../db/batches';
import type { Database, Db } from '../db/database';
import { migrate } from '../db/migrate';
import { TABLE_NAMES } from '../db/tables';
import { inlineJobs } from '../files/jobs';
import { withScratchFolder } from '../files/scratch-folder';
import type { Services } from '../kernel/context';
import { noteArriving } from '../uploads/removal';
import { openServices, UPLOADS_FOLDER } from '../wiring/services';

const FILES_AT_ONCE = 8;

const filesIn = async (folder: string): Promise<string[]> =>
  (existsSync(folder) ? await readdir(folder, { withFileTypes: true }) : [])
    .filter(entry => entry.isFile())
    .map(entry => entry.name);

/** Answers the files that an interrupted restore left, which do not count as data. */
async function refuseIfOccupied(location: DataLocation): Promise<string[]> {
  const refusal = (place: string): OperatorError =>
    new OperatorError(
      `There is already data in ${place}. Restore into an empty one. Nothing was changed.`
    );
  const { holdsRecords, arrivingIds } = await peekAt(location);
  if (holdsRecords) throw refusal(databaseName(location));
  const uploads = await filesIn(path.join(location.dataDir, UPLOADS_FOLDER));
  if (uploads.some(id => !arrivingIds.has(id))) throw refusal(location.dataDir);
  return uploads;
}

async function moveFiles({ files }: Services, ids: string[], unpacked: string): Promise<void> {
  const move = async (id: string): Promise<void> => {
    await files.put(id, createReadStream(path.join(unpacked, id)));
    await rm(path.join(unpacked, id));
  };
  for (const batch of inBatches(ids, FILES_AT_ONCE)) await Promise.all(batch.map(move));
}

async function replaceRows(snapshot: Db, db: Db): Promise<void> {
  // With no account there is no record, only notes of the server's own.
  for (const table of TABLE_NAMES.toReversed()) await db.deleteFrom(table).execute();
  await copyRows(snapshot, db, TABLE_NAMES);
}

/** The files go first and the records in one transaction, so no record is ever without its file. */
async function load(
  target: Services,
  snapshot: Database,
  { unpacked, uploads }: Record<'unpacked' | 'uploads', string>,
  stage: Stage
): Promise<Contents> {
  await migrate(snapshot);
  const ids = await filesIn(unpacked);
  await target.database.write(async db => {
    await db.deleteFrom('arrivingUploads').execute();
    await noteArriving(db, ids, target.clock());
  });
  let mayHaveCommitted = false;
  const undo = (): void => {
    if (!mayHaveCommitted) for (const id of ids) rmSync(path.join(uploads, id), { force: true });
  };
  process.once('exit', undo);
  try {
    stage('Restoring the uploads');
    await moveFiles(target, ids, unpacked);
    stage('Restoring the records');
    await target.database.write(async db => {
      await replaceRows(snapshot.reader, db);
      mayHaveCommitted = true;
    });
  } finally {
    process.off('exit', undo);
    undo();
  }
  return contentsOf(snapshot.reader, target.files);
}

/** Loads a backup of either kind of database into an empty one of either kind. */
export async function restoreBackup(
  location: DataLocation,
  archive: string,
  stage: Stage
): Promise<Contents & { takenAt: Date }> {
  const leftovers = await refuseIfOccupied(location);
  stage('Checking the backup');
  const takenAt = await verifyArchive(archive);

  const target = await openServices({ ...location, jobs: inlineJobs() });
  return withScratchFolder(location.dataDir, async scratch => {
    await target.files.remove(leftovers);
    stage('Unpacking it');
    await unpackArchive(archive, scratch);
    const folders = {
      unpacked: path.join(scratch, UPLOADS),
      uploads: path.join(location.dataDir, UPLOADS_FOLDER),
    };
    const contents = await withSnapshot(path.join(scratch, SNAPSHOT), snapshot =>
      load(target, snapshot, folders, stage)
    );
    return { ...contents, takenAt };
  }).finally(target.close);
}
