import { mkdir } from 'node:fs/promises';

import { expect, onTestFinished, test } from 'vitest';

import { readableBy, WHOLE_FAMILY } from '../../src/access';
import { migrate } from '../../src/db/migrate';
import { openDatabase } from '../../src/db/open';
import { emptyLocation } from '../support/installation';

const FIRST_RELEASE_FORMAT = 5;

test('stored home observations become unshared, categories merge, and file names are searched', async () => {
  const { dataDir, databaseUrl } = await emptyLocation();
  await mkdir(dataDir);
  const database = await openDatabase(dataDir, databaseUrl);
  onTestFinished(() => database.close());
  await migrate(database, FIRST_RELEASE_FORMAT);
  const made = { createdBy: 'u', createdAt: '2026-09-01T08:00:00.000Z' };
  const note = {
    ...made,
    childId: 'c',
    text: '',
    photoUrls: '[]',
    indicatorIds: '[]',
    observedOn: '2026-09-01',
    seq: 1,
  };
  const resource = { ...made, kindergartenId: 'k', title: 'T', body: 'B', searchText: 't\nb' };
  const rows = {
    users: [
      {
        id: 'u',
        loginKey: 'u',
        phoneOrEmail: 'u',
        displayName: 'U',
        passwordHash: '',
        createdAt: made.createdAt,
      },
    ],
    kindergartens: [{ id: 'k', name: 'K', timeZone: 'UTC', ...made }],
    classes: [
      {
        id: 'l',
        kindergartenId: 'k',
        name: 'L',
        sortName: 'l',
        ageBand: 'small',
        archived: 0,
        createdBy: 'u',
      },
    ],
    children: [
      {
        id: 'c',
        kindergartenId: 'k',
        classId: 'l',
        name: 'C',
        sortName: 'c',
        birthDate: '2022-01-01',
        sex: 'male',
        archived: 0,
        createdBy: 'u',
      },
    ],
    observations: ['school', 'home'].map(type => ({ ...note, id: type, type })),
    uploads: [
      { ...made, id: 'f', name: 'Menu.pdf', contentType: 'application/pdf', isPhoto: 0, size: 1 },
    ],
    resources: [
      { ...resource, id: 'r2', category: 'Health', fileUrl: null, seq: 1 },
      { ...resource, id: 'r1', category: 'health', fileUrl: '/uploads/f', seq: 2 },
    ],
  };
  for (const [table, values] of Object.entries(rows))
    await database.write(db => db.insertInto(table).values(values).execute());

  await migrate(database);

  const db = database.reader;
  expect(
    await db.selectFrom('observations').select('id').where(readableBy(WHOLE_FAMILY)).execute()
  ).toEqual([{ id: 'school' }]);
  expect(
    await db.selectFrom('resources').select(['category', 'searchText']).orderBy('seq').execute()
  ).toEqual([
    { category: 'Health', searchText: 't\nb\n' },
    { category: 'Health', searchText: 't\nb\nmenu.pdf' },
  ]);
});
