import { mkdir } from 'node:fs/promises';

import { expect, onTestFinished, test } from 'vitest';

import { setUpAssessments } from './support';
import { migrate } from '../../src/db/migrate';
import { openDatabase } from '../../src/db/open';
import { emptyLocation } from '../support/installation';

const RELEASED_FORMAT = 5;
const createdAt = '2027-03-01T08:00:00.000Z';
const own = { kindergartenId: 'k', createdBy: 'u' };
const BANDS = { middle: 'middle', small: 'small', any: null };

/** Child, class and framework. In "free" the framework with no band was the class's own. */
const MADE = [
  ...['a banded middle', 'b banded middle', 'c banded small', 'a banded any'],
  ...['d free any', 'e free any', 'f free any', 'g free small'],
].map(text => text.split(' '));

const OLD_ROWS = {
  kindergartens: [{ id: 'k', name: 'K', timeZone: 'UTC', createdBy: 'u', createdAt }],
  classes: ['banded', 'free'].map(id => ({
    ...own,
    id,
    name: id,
    sortName: id,
    ageBand: 'middle',
    archived: 0,
  })),
  children: [...new Map(MADE.map(([id, classId]) => [id, classId]))].map(([id, classId]) => ({
    ...{ ...own, id, classId, name: id, sortName: id },
    ...{ birthDate: '2022-01-01', sex: 'female', archived: 0 },
  })),
  forms: Object.keys(BANDS).map(id => ({
    ...own,
    id,
    kind: 'framework',
    name: id,
    version: 1,
    archived: 0,
    seq: 1,
  })),
  formVersions: Object.entries(BANDS).map(([formId, ageBand]) => ({
    formId,
    version: 1,
    content: JSON.stringify({ ageBand, levels: [], domains: [] }),
  })),
  terms: [{ ...own, id: 't', name: 'T', startsOn: '2027-02-01', seq: 1 }],
  assessments: MADE.map(([childId, classId, frameworkId], seq) => ({
    ...{ id: `${seq}`, childId, classId, frameworkId, frameworkVersion: 1, termId: 't', seq },
    ...{ scores: '[]', comment: '', authorship: '{}', createdBy: 'u', createdAt },
    ...{ status: 'submitted', submittedAt: createdAt, everSubmitted: 1 },
  })),
  reports: [
    {
      ...{ id: 'r', assessmentId: '0', childId: 'a', createdBy: 'u', createdAt, seq: 1 },
      ...{ domainScores: '[]', totals: '[]', levels: '' },
    },
  ],
};

test('stored assessments are told apart as usual, stand-in or extra, and their reports are released', async () => {
  const { dataDir, databaseUrl } = await emptyLocation();
  await mkdir(dataDir, { recursive: true });
  const database = await openDatabase(dataDir, databaseUrl);
  onTestFinished(database.close);
  await migrate(database, RELEASED_FORMAT);
  for (const [table, rows] of Object.entries(OLD_ROWS))
    await database.write(db => db.insertInto(table).values(rows).execute());
  await migrate(database);

  const { reader } = database;
  const fits = await reader.selectFrom('assessments').select('fit').orderBy('seq').execute();
  expect(fits.map(each => each.fit).join(' ')).toBe(
    'usual usual standIn extra usual usual usual standIn'
  );
  expect(await reader.selectFrom('reports').selectAll().execute()).toMatchObject([
    { releasedAt: createdAt, highlights: null, readsKnown: 0 },
  ]);
});

test('such a report keeps its highest scores as strengths, and is neither new nor unopened', async () => {
  const { backend, teacher, parent, kindergartenId, classId, assess } = await setUpAssessments();
  const report = await assess([3, 2, 1, 2, 2, 2]);
  await backend.services.database.write(db =>
    db.updateTable('reports').set({ highlights: null, readsKnown: 0 }).execute()
  );

  expect((await parent.api.getReportContent(report)).strengthIds).toEqual(['runs']);
  expect((await parent.api.getHome({ kindergartenId })).newReports).toEqual([]);
  const { reports } = await teacher.api.getClassReports({ id: classId, term: 'Spring' });
  expect(reports[0]!.state).toBe('unknown');
});
