import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';

import { smallSchool } from '../backup/support';

async function holds(folder: string, text: string): Promise<boolean> {
  const names = (await readdir(folder)).filter(name => name.startsWith('sprout.db'));
  const files = await Promise.all(names.map(name => readFile(path.join(folder, name))));
  return files.some(bytes => bytes.includes(text));
}

async function childWithNotes() {
  const school = await smallSchool('SQLite');
  const { id } = await school.addChild(school.classId, 'Zebulon Quill');
  for (const length of [1, 30, 600]) {
    const text = 'Private note. '.repeat(length);
    await school.teacher.api.createObservation({ childId: id, text, observedOn: '2025-01-06' });
  }
  const traces = async () =>
    Promise.all(['Zebulon', 'Private note'].map(text => holds(school.location.dataDir, text)));
  expect(await traces()).toEqual([true, true]);
  return { ...school, id, traces };
}

test('a deleted child’s name and notes are in neither the SQLite file nor its log', async () => {
  const { principal, id, traces } = await childWithNotes();
  await principal.api.deleteChild({ id });
  expect(await traces()).toEqual([false, false]);
});

test('a long read elsewhere holds up no deletion, and the traces go when it ends', async () => {
  const { principal, id, traces, location } = await childWithNotes();
  const backup = new Sqlite(path.join(location.dataDir, 'sprout.db'));
  onTestFinished(() => void backup.close());
  backup.exec('begin; select * from children');

  await principal.api.deleteChild({ id });
  expect(await traces()).toEqual([true, true]);
  backup.exec('commit');

  await expect.poll(traces, { timeout: 60_000 }).toEqual([false, false]);
});
