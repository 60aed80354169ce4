import { mkdir } from 'node:fs/promises';

import { expect, onTestFinished, test } from 'vitest';

import { migrate } from '../../src/db/migrate';
import { openDatabase } from '../../src/db/open';
import { emptyLocation } from '../support/installation';

const RELEASED_FORMAT = 5;
const own = { kindergartenId: 'k', createdBy: 'u', seq: 1 };
const createdAt = '2028-03-01T08:00:00.000Z';
const plan = {
  ...own,
  createdAt,
  templateId: 't',
  classIds: '["c"]',
  pauses: '[]',
  repeat: 'weekly',
};

const OLD_ROWS = {
  kindergartens: [{ id: 'k', name: 'K', timeZone: 'UTC', createdBy: 'u', createdAt }],
  classes: [
    {
      id: 'c',
      kindergartenId: 'k',
      createdBy: 'u',
      name: 'C',
      sortName: 'c',
      ageBand: 'small',
      archived: 0,
    },
  ],
  forms: [{ ...own, id: 't', kind: 'selfcheck', name: 'T', version: 1, archived: 0 }],
  assignments: ['ahead', 'empty'].map(id => ({ ...plan, id, firstDueOn: '2027-03-05' })),
  qualityRecords: [
    {
      ...{ ...own, createdAt, id: 'r', classId: 'c', templateId: 't', assignmentId: 'ahead' },
      ...{ kind: 'selfcheck', status: 'draft', day: '2028-03-03', scorerIds: '[]', scores: '[]' },
    },
  ],
};

test('a released assignment learns the day on which its checks were made, so a wrong clock shows', async () => {
  const { dataDir, databaseUrl } = await emptyLocation();
  await mkdir(dataDir, { recursive: true });
  const database = await openDatabase(dataDir, databaseUrl);
  onTestFinished(() => database.close());
  await migrate(database, RELEASED_FORMAT);
  for (const [table, rows] of Object.entries(OLD_ROWS))
    await database.write(db => db.insertInto(table).values(rows).execute());

  await migrate(database);

  expect(
    await database.reader.selectFrom('assignments').selectAll().orderBy('id').execute()
  ).toMatchObject([{ settledOn: '2028-03-01', weekdays: null }, { settledOn: '' }]);
});
