// The fixtures were made by Sprout 0.1.0 from made-up data: a backup, and what that version
// answered about it. They are never made again.
import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';
import { extract } from 'tar';
import { expect, onTestFinished, test } from 'vitest';

import { uploadIdOf } from '@sprout/core';

import released from './fixtures/0.1.0.json';
import { copyRows } from '../../src/backup/copy-rows';
import { withSnapshot } from '../../src/backup/snapshot';
import { storedVersion, type DataLocation } from '../../src/backup/stored-data';
import { migrate } from '../../src/db/migrate';
import { openDatabase } from '../../src/db/open';
import { inlineJobs } from '../../src/files/jobs';
import { localApi } from '../../src/wiring/local-api';
import { openServices } from '../../src/wiring/services';
import { restore, saveBackup } from '../backup/support';
import { PASSWORD } from '../support';
import { scratchFolder } from '../support/command';
import { emptyLocation } from '../support/installation';

const BACKUP = path.join(import.meta.dirname, 'fixtures/0.1.0.tar.gz');

async function unpacked() {
  const cwd = await scratchFolder();
  await extract({ file: BACKUP, cwd });
  return { snapshot: path.join(cwd, 'database.sqlite'), uploads: path.join(cwd, 'uploads') };
}

/** The backup's data as that version's server held it, not yet migrated. */
async function oldInstallation(): Promise<DataLocation> {
  const [location, { snapshot, uploads }] = [await emptyLocation(), await unpacked()];
  await cp(uploads, path.join(location.dataDir, 'uploads'), { recursive: true });
  if (!location.databaseUrl) {
    await cp(snapshot, path.join(location.dataDir, 'sprout.db'));
    return location;
  }
  const database = await openDatabase(location.dataDir, location.databaseUrl);
  await withSnapshot(snapshot, async ({ reader }) => {
    await migrate(database, await storedVersion(reader));
    const { rows } = await sql<{ name: string }>`
      select name from sqlite_schema where type = 'table' and name <> 'migrations' order by rowid
    `.execute(reader);
    const tables = rows.map(row => row.name);
    await database.write(db => copyRows(reader, db, tables));
  }).finally(database.close);
  return location;
}

async function restored(backup: string): Promise<DataLocation> {
  const location = await emptyLocation();
  const { missingIds, takenAt } = await restore(location, backup);
  expect(missingIds).toEqual([]);
  expect(takenAt.getUTCFullYear()).toBeGreaterThan(2000);
  return location;
}

test.each<[string, () => Promise<DataLocation>]>([
  ['its database', oldInstallation],
  ['its backup', () => restored(BACKUP)],
  [
    'a new backup of its database',
    async () => restored((await saveBackup(await oldInstallation())).file),
  ],
])('what 0.1.0 stored opens whole from %s', async (_, install) => {
  const clock = () => Date.parse(released.at);
  const services = await openServices({ ...(await install()), jobs: inlineJobs(), clock });
  onTestFinished(services.close);
  const [principal, parent] = [released.principal, released.parent].map(person =>
    localApi(services, person)
  );

  for (const { name, input, answer } of released.answers)
    expect(JSON.parse(JSON.stringify(await principal[name](input))), name).toMatchObject(answer);

  const id = uploadIdOf(released.photoUrl);
  const stored = await readFile(path.join((await unpacked()).uploads, id));
  expect((await parent.getUpload({ id })).bytes).toEqual(stored);
  expect((await parent.getUpload({ id, width: 320 })).contentType).toBe('image/jpeg');
  expect((await parent.getReportPdf({ id: released.reportId })).bytes.length).toBeGreaterThan(0);
  const { phoneOrEmail } = released.principal;
  const { user } = await localApi(services).login({ phoneOrEmail, password: PASSWORD });
  expect(user.displayName).toBe('Pat Principal');
});
