import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { rewriteFile } from '../../src/db/sqlite-scrub';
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

/** Rows that were moved between pages many times, as in a table that has been in use for long. */
async function muchUsedTable(paddingBytes: number) {
  const { server, location } = await smallSchool('SQLite');
  const { database } = server.services;
  await database.write(async db => {
    await sql`create table padding as select zeroblob(${paddingBytes})`.execute(db);
    await sql`create table notes (id integer, owner integer, text text)`.execute(db);
    await sql`create index notes_by_id on notes (id, text)`.execute(db);
    await sql`
      with recursive n(i) as (select 1 union all select i + 1 from n where i < 5000)
      insert into notes select i * i * 7919 % 10007, i % 10, 'Owner' || (i % 10) || hex(zeroblob(i * 31 % 90))
      from n`.execute(db);
    await sql`delete from notes where owner = 3`.execute(db);
  });
  await database.scrub();
  return { database, hasTraces: () => holds(location.dataDir, 'Owner3') };
}

test('copies that moved rows left behind go at once from a small database', async () => {
  expect(await (await muchUsedTable(0)).hasTraces()).toBe(false);
});

test('from a large one they go with the next tidying, once, and writes wait for it', async () => {
  const { database, hasTraces } = await muchUsedTable(17e6);
  expect(await hasTraces()).toBe(true);
  let written;
  const elsewhere = vi.fn(async (file: string) => {
    written = database.write(async () => elsewhere.mock.settledResults[0].type);
    await sql`select count(*) from notes`.execute(database.reader);
    await new Promise(resolve => setImmediate(resolve));
    rewriteFile(file);
  });

  await database.finishScrubs(elsewhere);
  await database.finishScrubs(elsewhere);

  expect([await hasTraces(), await written]).toEqual([false, 'fulfilled']);
  expect(elsewhere).toHaveBeenCalledOnce();
});
