import { readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { expect, test, vi } from 'vitest';

import { attachment, everythingAt, restore, saveBackup, smallSchool } from './support';
import { backUp } from '../../src/backup/back-up';
import * as snapshots from '../../src/backup/snapshot';
import { seedDemo } from '../../src/demo';
import { movableClock } from '../../src/demo/movable-clock';
import { postgresUrl } from '../support';
import { type DatabaseKind, emptyLocation, openAt } from '../support/installation';

const journey: DatabaseKind[] = postgresUrl
  ? ['SQLite', 'PostgreSQL', 'PostgreSQL', 'SQLite']
  : ['SQLite', 'SQLite'];

test(`every row and file of the demo survives ${journey.join(' to ')}`, async () => {
  let location = await emptyLocation(journey[0]);
  const clock = movableClock();
  const demo = await seedDemo({ ...(await openAt(location)).services, clock: clock.now }, clock);
  await demo.principal.api.createUpload(attachment('Rice and beans'));
  const original = await everythingAt(location);

  for (const kind of journey.slice(1)) {
    const { file } = await saveBackup(location);
    location = await emptyLocation(kind);
    await restore(location, file);
    expect(await everythingAt(location)).toEqual(original);
  }

  const api = (await openAt(location)).connect({ token: demo.teacher.token });
  const [{ id: classId }] = demo.classes;
  await api.createChild({ classId, name: 'New', birthDate: '2022-03-01', sex: 'male' });
  expect((await api.getClass({ id: classId })).childCount).toBe(17);
});

test('a backup taken while writes go on has all that came before it, and every file it names', async () => {
  const { location, principal, addChild, classId } = await smallSchool();
  let [writing, written] = [true, 0];
  const writer = (async () => {
    for (; writing && written < 2000; written++) {
      await addChild(classId, `Child ${written}`);
      await principal.api.createUpload(attachment(`File ${written}`));
    }
  })();
  await vi.waitUntil(() => written >= 5, 60_000);

  const before = written;
  const { file, missingIds } = await saveBackup(location);
  writing = false;
  await writer;

  const target = await emptyLocation();
  const { children } = await restore(target, file);
  const rows = await (
    await openAt(target)
  ).services.database.reader
    .selectFrom('uploads')
    .select('id')
    .execute();
  expect(children).toBeGreaterThan(before);
  expect(missingIds).toEqual([]);
  expect((await readdir(path.join(target.dataDir, 'uploads'))).sort()).toEqual(
    rows.map(row => row.id).sort()
  );
});

test('files added just before the snapshot, or deleted just after it, are in the backup', async () => {
  const { location, server, principal, uploadId } = await smallSchool();
  const { takeSnapshot } = snapshots;
  vi.spyOn(snapshots, 'takeSnapshot').mockImplementationOnce(async (database, file) => {
    await principal.api.createUpload(attachment('Soup'));
    await takeSnapshot(database, file);
    await server.services.files.remove([uploadId]);
  });

  const { file, uploadIds } = await saveBackup(location);

  const target = await emptyLocation();
  await restore(target, file);
  const contents = uploadIds.map(id => readFile(path.join(target.dataDir, 'uploads', id), 'utf8'));
  expect((await Promise.all(contents)).sort()).toEqual(['Rice and beans', 'Soup']);
});

test('a file that was lost from the data folder is reported, and the rest is saved', async () => {
  const { location, uploadId } = await smallSchool();
  await rm(path.join(location.dataDir, 'uploads', uploadId));

  expect(await saveBackup(location)).toMatchObject({ children: 1, missingIds: [uploadId] });
});

test('only the owner can read a backup or what it restores, and no scratch folder stays', async () => {
  const { location, uploadId } = await smallSchool();
  const target = await emptyLocation();

  const { file } = await saveBackup(location);
  await restore(target, file);

  for (const each of [file, target.dataDir, path.join(target.dataDir, 'uploads', uploadId)]) {
    expect((await stat(each)).mode & 0o077, each).toBe(0);
  }
  for (const folder of [path.dirname(file), location.dataDir, target.dataDir]) {
    expect((await readdir(folder)).filter(name => name.startsWith('.'))).toEqual([]);
  }
});

test('a backup never replaces a file', async () => {
  const { location } = await smallSchool();
  const { file } = await saveBackup(location);

  await expect(backUp(location, file, () => {})).rejects.toThrow('exists already');
});
