import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LIMITS } from '@sprout/core';

import { dimensionsOf, scoresOf, setUpQuality, type Marks } from './support';
import { localApi } from '../../src/wiring/local-api';
import { createSchool } from '../support';
import { statusOf } from '../support/vitest';

test.each([
  [
    [
      [1, 3],
      [2, 3],
    ],
    50,
  ],
  [
    [
      [1, 2],
      [9, 10],
    ],
    70,
  ],
  [
    [
      [1, 16],
      [3, 16],
    ],
    12.5,
  ],
  [[[23, 80]], 28.8],
  [
    [
      [1, 3],
      [13, 24],
    ],
    43.8,
  ],
  [
    [
      [0, 5],
      [5, 5],
      [5, 5],
    ],
    66.7,
  ],
])('a cell of %j is %d', async (records, percent) => {
  const { api, visit, submit, dashboard } = await setUpQuality();
  for (const [value, max] of records) {
    await api.updateQualityTemplate({
      id: visit.id,
      dimensions: dimensionsOf({ room: { a: max! } }),
    });
    await submit({ a: value! });
  }

  expect((await dashboard()).cells).toMatchObject([{ percent, records: records.length }]);
});

test('a self-check stands beside its inspection, and a class with no record has no cell', async () => {
  const { api, classId, visit, selfCheck, addClass, submit, draft, dashboard } =
    await setUpQuality();
  const [maple, gone] = [await addClass('Maple'), await addClass('Gone')];
  await submit({ a: 4, b: 10, c: null });
  await submit({ a: 9, b: 9, c: 9 }, { template: selfCheck });
  await draft({ a: 1, b: 1, c: 1 }, { classId: maple.id });
  await api.updateClass({ id: gone.id, archived: true });

  const { cells, classes, templates } = await dashboard({ templateId: undefined });

  expect(cells.map(cell => [cell.templateId, cell.dimensionId, cell.percent])).toEqual([
    [visit.id, 'room', 70],
    [selfCheck.id, 'room', 90],
    [selfCheck.id, 'talk', 90],
  ]);
  expect(classes.map(each => each.name)).toEqual(['Maple', 'Sunflower']);
  expect(templates.find(each => each.id === visit.id)).toMatchObject({
    unvisitedClassIds: [maple.id],
    comparison: [{ classId, inspection: 70, selfcheck: 90 }],
    weakestItems: [{ itemId: 'a', percent: 40, lowClasses: 1 }],
  });
  expect((await dashboard({ trendClassId: maple.id })).templates[0]?.trend).toEqual([]);
});

test('another server process sees each change at once, and a fresh one reads the same', async () => {
  const { backend, api, principal, kindergartenId, submit, rescore } = await setUpQuality();
  // What a process holds in memory belongs to its database handle.
  const startProcess = () =>
    localApi({ ...backend.services, database: { ...backend.services.database } }, principal);
  const other = startProcess();
  const room = async () => (await other.getQualityDashboard({ kindergartenId })).cells[0]?.percent;

  expect(await room()).toBeUndefined();
  const first = await submit({ a: 2, b: 2, c: 9 });
  expect(await room()).toBe(20);
  const second = await submit({ a: 8, b: 8, c: 9 });
  await rescore(first.record.id, { a: 10, b: 10 });
  expect(await room()).toBe(90);
  await api.withdrawQualityRecord({ id: second.record.id, reason: 'Twice' });
  expect(await room()).toBe(100);
  expect(await startProcess().getQualityDashboard({ kindergartenId })).toEqual(
    await other.getQualityDashboard({ kindergartenId })
  );
});

test('refuses another kindergarten’s data and a period that runs backwards', async () => {
  const { backend, visit, dashboard } = await setUpQuality();
  const { kindergartenId, principal, classId } = await createSchool(backend);

  expect(await statusOf(dashboard({ kindergartenId }))).toBe(403);
  expect(await statusOf(dashboard({ trendClassId: classId }))).toBe(403);
  expect(
    await statusOf(principal.api.getQualityDashboard({ kindergartenId, templateId: visit.id }))
  ).toBe(403);
  expect(await statusOf(dashboard({ from: '2027-02-02', to: '2027-02-01' }))).toBe(400);
});

const VERSIONS: Record<string, Record<string, number>>[] = [
  { room: { a: 10, b: 6 }, talk: { c: 16 } },
  { talk: { c: 8, b: 3 }, play: { d: 5 } },
  { room: { a: 80, d: 5 }, talk: { c: 7 } },
];
const DAYS = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-28', '2027-03-01'];

type Share = [points: number, of: number];
interface Plain {
  classId: string;
  on: string;
  shape: (typeof VERSIONS)[number];
  marks: Marks;
}

function shareOf(
  { shape, marks }: Plain,
  counts: (dimension: string, item: string) => boolean
): Share {
  const share: Share = [0, 0];
  for (const [dimension, items] of Object.entries(shape)) {
    for (const [item, max] of Object.entries(items)) {
      if (marks[item] === null || !counts(dimension, item)) continue;
      share[0] += marks[item]!;
      share[1] += max;
    }
  }
  return share;
}

/** School arithmetic on fractions, sharing nothing with the server's. */
function plainMean(records: Plain[], counts: Parameters<typeof shareOf>[1] = () => true) {
  const shares = records.map(record => shareOf(record, counts)).filter(([, of]) => of > 0);
  if (shares.length === 0) return undefined;
  const common = shares.reduce((product, [, of]) => product * BigInt(of), 1n);
  const top = shares.reduce(
    (sum, [points, of]) => sum + (BigInt(points) * common) / BigInt(of),
    0n
  );
  const hundredths = Number((top * 10_000n) / (common * BigInt(shares.length)));
  return { percent: Math.floor((hundredths + 5) / 10) / 10, records: shares.length };
}

/** The sort is stable, so records of one day stay in the order of their first Submit. */
const inTime = (records: Plain[]) => records.toSorted((a, b) => a.on.localeCompare(b.on));

function plainDirection(records: Plain[]) {
  const tenths = inTime(records).map(each => Math.round(plainMean([each])!.percent * 10));
  const [latest, ...before] = tenths.toReversed();
  return {
    latest: latest / 10,
    change: before.length > 0 ? (latest - before[0]) / 10 : null,
    slipping: Math.max(...before.slice(0, 3)) - latest >= 100,
    history: tenths.slice(-8).map(each => each / 10),
  };
}

test.each([
  [[81, 77, 74, 70], -4, true],
  [[80, 70], -10, true],
  [[79, 70], -9, false],
  [[90, 75, 74, 73, 70], -3, false],
  [[70], null, false],
])('after %j the change is %s, and slipping is %s', async (scores, change, slipping) => {
  const { addTemplate, submit, dashboard } = await setUpQuality();
  const template = await addTemplate('inspection', { room: { a: 100 } });
  for (const [at, a] of scores.entries())
    await submit({ a }, { template, on: at === scores.length - 1 ? '2027-03-01' : '2027-01-05' });

  const { templates } = await dashboard({ templateId: template.id, from: '2027-03-01' });
  expect(templates[0].classScores).toMatchObject([{ latest: 70, records: 1, change, slipping }]);
});

test('an older database put back under a running server is read afresh', async () => {
  const { backend, submit, dashboard } = await setUpQuality();
  const { database } = backend.services;
  const tables = ['actionItems', 'actionCounts', 'qualityRecords', 'qualityRevisions'] as const;
  await submit({ a: 2, b: 2, c: 2 });
  const older = await Promise.all(
    tables.map(table => database.reader.selectFrom(table).selectAll().execute())
  );
  for (const a of [9, 9, 9]) await submit({ a, b: a, c: a });
  expect((await dashboard()).templates[0].average).toBe(72.5);

  await database.write(async db => {
    for (const table of tables) await db.deleteFrom(table).execute();
    for (const table of tables.toReversed())
      await db.insertInto(table).values(older[tables.indexOf(table)]).execute();
  });
  for (const a of [3, 3, 3]) await submit({ a, b: a, c: a });

  expect((await dashboard()).templates[0].average).toBe(27.5);
});

test('a brief answer holds the inspection with the most records, and names the other checklists', async () => {
  const { visit, selfCheck, submit, dashboard } = await setUpQuality();
  const brief = () => dashboard({ templateId: undefined, brief: true });
  for (const a of [5, 6]) await submit({ a, b: a, c: a }, { template: selfCheck });
  expect((await brief()).templates).toMatchObject([{ id: selfCheck.id }]);

  await submit({ a: 9, b: 9, c: 9 });
  const { checklists, templates } = await brief();
  expect(checklists.slice(-2)).toMatchObject([{ records: 1 }, { records: 2 }]);
  expect(templates).toMatchObject([
    { id: visit.id, comparison: [{ inspection: 90, selfcheck: 55 }] },
  ]);
});

test('stored percentages and the dashboard match plain arithmetic through any history', async () => {
  const { api, classId: sunflower, addClass, addTemplate, dashboard } = await setUpQuality();
  const classIds = [(await addClass('Maple')).id, sunflower];
  const rolls = fc.array(fc.option(fc.nat(80), { freq: 5 }), { minLength: 3, maxLength: 3 });
  const day = fc.constantFrom(...DAYS);
  const step = fc.record({
    classId: fc.constantFrom(...classIds),
    on: day,
    version: fc.nat(2),
    rolls,
    then: fc.oneof(fc.constantFrom('keep', 'keep', 'reopen', 'discard'), rolls),
    period: fc.tuple(day, day).map(days => days.sort()),
  });
  const marksFor = (shape: Plain['shape'], rolled: (number | null)[]): Marks =>
    Object.fromEntries(
      Object.values(shape)
        .flatMap(items => Object.entries(items))
        .map(([item, max], at) => {
          const roll = rolled.every(each => each === null) ? 0 : rolled[at]!;
          return [item, roll === null ? null : roll % (max + 1)];
        })
    );

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 12 }), async steps => {
      const { id: templateId } = await addTemplate('inspection', VERSIONS[0]!);
      for (const shape of VERSIONS.slice(1))
        await api.updateQualityTemplate({ id: templateId, dimensions: dimensionsOf(shape) });
      const submitted: Plain[] = [];

      for (const { classId, on, version, then, period, ...rest } of steps) {
        const shape = VERSIONS[version]!;
        const plain = { classId, on, shape, marks: marksFor(shape, rest.rolls) };
        const input = { templateId, classId, templateVersion: version + 1 };
        const { id } = await api.createQualityRecord({ ...input, scores: scoresOf(plain.marks) });
        const { record } = await api.submitQualityRecord({ id, completedOn: on });
        expect(record.percent).toBe(plainMean([plain])?.percent);
        for (const { dimensionId, percent } of record.dimensionScores)
          expect(percent).toBe(plainMean([plain], each => each === dimensionId)?.percent ?? null);

        if (then !== 'keep') await api.reopenQualityRecord({ id });
        if (then === 'discard') await api.withdrawQualityRecord({ id, reason: 'Twice' });
        if (Array.isArray(then)) {
          plain.marks = marksFor(shape, then);
          await api.updateQualityRecord({ id, scores: scoresOf(plain.marks) });
          await api.submitQualityRecord({ id });
        }
        if (then === 'keep' || Array.isArray(then)) submitted.push(plain);

        const [from, to] = period;
        const { cells, templates } = await dashboard({ templateId, from, to });
        const inView = submitted.filter(each => each.on >= from && each.on <= to);
        const ofClass = (one: string) => inView.filter(each => each.classId === one);
        const expectedCells = classIds.flatMap(one =>
          ['room', 'talk', 'play'].flatMap(dimensionId => {
            const mean = plainMean(ofClass(one), each => each === dimensionId);
            return mean ? [{ templateId, classId: one, dimensionId, ...mean }] : [];
          })
        );
        expect(cells).toEqual(expectedCells);
        const brief = await dashboard({ templateId, from, to, brief: true });
        expect(brief).toMatchObject({ cells: [], templates });
        const meansOf = (records: Plain[]) =>
          templates[0].dimensions.map(one => plainMean(records, each => each === one.id));
        expect(templates[0]).toMatchObject({
          average: plainMean(inView)?.percent ?? null,
          records: inView.length,
          trend: [...new Set(inView.map(each => each.on.slice(0, 7)))].sort().map(month => ({
            month,
            ...plainMean(inView.filter(each => each.on.startsWith(month))),
          })),
          classScores: classIds
            .filter(one => ofClass(one).length > 0)
            .map(one => ({
              ...plainMean(ofClass(one)),
              ...plainDirection(submitted.filter(each => each.classId === one && each.on <= to)),
              byDimension: {
                percent: meansOf(ofClass(one)).map(mean => mean?.percent ?? null),
                records: meansOf(ofClass(one)).map(mean => mean?.records ?? 0),
                latest: meansOf(inTime(ofClass(one)).slice(-1)).map(mean => mean?.percent ?? null),
              },
              lastOn: ofClass(one)
                .map(each => each.on)
                .sort()
                .at(-1),
            })),
        });
        const weakest = ['a', 'b', 'c', 'd'].flatMap(itemId => {
          const percent = plainMean(inView, (_, each) => each === itemId)?.percent ?? 100;
          const lowClasses = classIds.filter(one => {
            const shares = ofClass(one)
              .map(record => shareOf(record, (_, each) => each === itemId))
              .filter(([, of]) => of > 0);
            // Every maximum above divides 1680.
            return shares.reduce((sum, [points, of]) => sum + (points * 1680) / of - 1008, 0) < 0;
          }).length;
          return percent < 100 ? [{ itemId, percent, lowClasses }] : [];
        });
        const shown = templates[0]!.weakestItems.toSorted((x, y) =>
          x.itemId.localeCompare(y.itemId)
        );
        expect(shown).toMatchObject(weakest);
      }
    }),
    { numRuns: 25 }
  );
});

test('of items that tie for the last places among the weakest, those low in more classes are shown', async () => {
  const { addClass, addTemplate, submit, dashboard } = await setUpQuality();
  const template = await addTemplate('inspection', {
    room: { a: 10, b: 10, c: 10, d: 10, e: 10, f: 10, g: 10 },
  });
  const classId = (await addClass('Maple')).id;
  await submit({ a: 7, b: 7, c: 7, d: 7, e: 7, f: 9, g: 8 }, { template });
  await submit({ a: 7, b: 7, c: 7, d: 7, e: 7, f: 5, g: 5 }, { template, classId });

  const [{ weakestItems }] = (await dashboard({ templateId: template.id })).templates;
  expect(weakestItems.map(each => `${each.itemId} ${each.percent} ${each.lowClasses}`)).toEqual([
    'g 65 1',
    'f 70 1',
    'a 70 0',
    'b 70 0',
    'c 70 0',
  ]);
});

test('the weakest item is found among more items than one version can hold', async () => {
  const { api, visit, submit, dashboard } = await setUpQuality();
  const full = (prefix: string) =>
    Object.fromEntries(Array.from({ length: LIMITS.formItems }, (_, at) => [prefix + at, 10]));
  for (const [prefix, low] of [
    ['old', { old499: 1 }],
    ['new', { new0: 5 }],
  ] as const) {
    await api.updateQualityTemplate({
      id: visit.id,
      dimensions: dimensionsOf({ room: full(prefix) }),
    });
    await submit({ ...full(prefix), ...low });
  }

  expect((await dashboard()).templates[0].weakestItems).toMatchObject([
    { itemId: 'old499', percent: 10, lowClasses: 1 },
    { itemId: 'new0', percent: 50, lowClasses: 1 },
  ]);
});

test('an edit, a rename or a score on an overdue check shows in the very next answer', async () => {
  const { api, teacher, classId, visit, selfCheck, addTemplate, dashboard } = await setUpQuality();
  const once = { firstDueOn: '2027-02-01', repeat: 'none' as const };
  await api.createAssignment({ templateId: selfCheck.id, classIds: [classId], ...once });
  const check = async () => (await dashboard()).overdue[0]!;
  const { id } = await check();

  const dimensions = dimensionsOf({ garden: { d: 5 } });
  const added = await addTemplate('inspection', { room: { a: 1 } });
  expect((await dashboard()).checklists.at(-1).id).toBe(added.id);
  await api.updateQualityTemplate({ id: visit.id, dimensions });
  expect((await dashboard()).templates[0].dimensions).toMatchObject([{ id: 'garden' }]);
  await api.updateClass({ id: classId, name: 'Daisy' });
  expect((await check()).className).toBe('Daisy');
  await api.updateQualityTemplate({ id: selfCheck.id, name: 'Renamed' });
  expect((await check()).templateName).toBe('Renamed');
  for (const a of [1, 2]) {
    await teacher.api.updateQualityRecord({ id, scores: scoresOf({ a }) });
    expect((await check()).scores).toEqual(scoresOf({ a }));
  }
  await teacher.api.updateMe({ displayName: 'Tessa' });
  expect((await check()).raterName).toBe('Tessa');
  await api.updateClass({ id: classId, archived: true });
  expect(await dashboard()).toMatchObject({ overdue: [], overdueCount: 0 });
});
