import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { expect, test, vi } from 'vitest';

import { attachment, everythingAt, restore, saveBackup, smallSchool } from './support';
import { backUp } from '../../src/backup/back-up';
import * as snapshots from '../../src/backup/snapshot';
import { seedDemo } from '../../src/demo';
import { movableClock } from '../../src/demo/movable-clock';
import { postgresUrl } from '../support';
import { type DatabaseKind, emptyLocation, openAt } from '../support/installation';
import { uploadPhoto } from '../support/photos';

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

test('a file that comes just before the snapshot and goes just after it is in the backup, and then goes', async () => {
  const { location, principal, childId, uploadId } = await smallSchool();
  const { takeSnapshot } = snapshots;
  vi.spyOn(snapshots, 'takeSnapshot').mockImplementationOnce(async (database, file) => {
    await principal.api.updateChild({ id: childId, photoUrl: await uploadPhoto(principal.api) });
    await takeSnapshot(database, file);
    await principal.api.deleteChild({ id: childId });
    await principal.api.createUpload(attachment('Too late'));
  });

  const { file, missingIds } = await saveBackup(location);

  const restored = await restore(await emptyLocation(), file);
  expect([missingIds, restored.missingIds, restored.children]).toEqual([[], [], 1]);
  const photoId = restored.uploadIds.find(id => id !== uploadId);
  expect(photoId).toBeDefined();
  expect(await readdir(path.join(location.dataDir, 'uploads'))).not.toContain(photoId);
});

test('a backup taken amid uploads and deletions has every file that it names', async () => {
  const { location, principal, addChild, classId } = await smallSchool();
  const replacePhoto = async ({ id }) =>
    principal.api.updateChild({ id, photoUrl: await uploadPhoto(principal.api) });
  const children = await Promise.all(['A', 'B', 'C'].map(name => addChild(classId, name)));
  await Promise.all(children.map(replacePhoto));
  let writing = true;
  const writers = children.map(async child => {
    while (writing) await replacePhoto(child);
  });

  const { file, missingIds } = await saveBackup(location).finally(() => (writing = false));
  await Promise.all(writers);

  expect(missingIds).toEqual([]);
  expect(await restore(await emptyLocation(), file)).toMatchObject({ children: 4, missingIds: [] });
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
