import { mkdir } from 'node:fs/promises';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { dimensionsOf, scoresOf } from './support';
import { migrate } from '../../src/db/migrate';
import { openDatabase } from '../../src/db/open';
import { emptyLocation } from '../support/installation';

const RELEASED_FORMAT = 5;
const json = JSON.stringify;
const at = (day: string) => `2027-03-${day}T08:00:00.000Z`;
const own = { kindergartenId: 'k', createdBy: 'u' };
const here = { kindergartenId: 'k', classId: 'c', templateId: 't' };

const record = (id: string, day: string, marks, more = {}) => ({
  ...here,
  id,
  templateVersion: 1,
  kind: 'inspection',
  status: 'submitted',
  completedOn: `2027-03-${day}`,
  day: `2027-03-${day}`,
  seq: Date.parse(at(day)) * 1000,
  createdAt: at(day),
  raterId: 'u',
  scorerIds: json(['u', 'v']),
  scores: json(scoresOf(marks).map(score => ({ value: null, ...score }))),
  outcome: json({ lowItemIds: Object.keys(marks).filter(key => (marks[key] ?? 9) < 6) }),
  ...more,
});

const action = (itemId: string, text: string) => ({
  ...here,
  ...{ id: itemId, recordId: 'first', itemId, text, value: 1, maxScore: 10, repeat: 0, seq: 1 },
  ...{ raterPhotoUrls: '[]', photoUrls: '[]', raisedOn: '2027-03-01', dueOn: '2027-03-15' },
  ...{ status: 'done', doneAt: '2027-03-01T20:00:00.000Z' },
});

const OLD_ROWS = {
  kindergartens: [
    { id: 'k', name: 'K', timeZone: 'Asia/Shanghai', createdBy: 'u', createdAt: at('01') },
  ],
  classes: [{ ...own, id: 'c', name: 'C', sortName: 'c', ageBand: 'small', archived: 0 }],
  forms: [{ ...own, id: 't', kind: 'inspection', name: 'T', version: 1, archived: 0, seq: 1 }],
  formVersions: [
    {
      formId: 't',
      version: 1,
      content: json({ dimensions: dimensionsOf({ room: { a: 10, b: 10 } }) }),
    },
  ],
  qualityRecords: [
    record('first', '01', { a: 1, b: 1 }),
    record('second', '05', { a: 9, b: null }),
    record('reopened', '07', { a: 3 }, { status: 'draft', outcome: null }),
    record('third', '09', { a: 1, b: 2 }),
  ],
  qualityLedger: [
    {
      ...here,
      revision: 1,
      templateVersion: 1,
      completedOn: '2027-03-07',
      weight: -1,
      totals: '[]',
      marks: '[7,null]',
    },
  ],
  actionItems: [action('a', 'Lower the shelf'), action('b', 'Item b')],
};

test('released records and action items gain their scorers, outcomes and a way out of a correction', async () => {
  const { dataDir, databaseUrl } = await emptyLocation();
  await mkdir(dataDir, { recursive: true });
  const database = await openDatabase(dataDir, databaseUrl);
  onTestFinished(() => database.close());
  await migrate(database, RELEASED_FORMAT);
  for (const [table, rows] of Object.entries(OLD_ROWS))
    await database.write(db => db.insertInto(table).values(rows).execute());

  await migrate(database);

  const rowsOf = async (table: string) =>
    (await sql`select * from ${sql.table(table)} order by id`.execute(database.reader)).rows;
  expect(await rowsOf('actionItems')).toMatchObject([
    { text: 'Lower the shelf', itemText: 'Item a', outcome: 'confirmed', settledBy: 'second' },
    { doneOn: '2027-03-02', outcome: 'returned', settledBy: 'third' },
  ]);
  const [first, reopened] = await rowsOf('qualityRecords');
  const marks = ['mark a', 'mark b'];
  expect(first).toMatchObject({ authorship: json({ u: marks, v: marks }), reopenings: 0 });
  expect([JSON.parse(reopened.scores), reopened.reopenings]).toEqual([scoresOf({ a: 3 }), 1]);
  expect(JSON.parse(JSON.parse(reopened.beforeCorrection).scores)).toMatchObject(
    scoresOf({ a: 7, b: null })
  );
});
