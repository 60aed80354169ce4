import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import readExcelFile from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';

import type { FileData } from '@sprout/core';

import { all, DOMAINS, INDICATORS, scoresOf, setUpAssessments } from './support';
import { statusOf } from '../support/vitest';

const rowsOf = ({ bytes }: FileData) => parse(Buffer.from(bytes), { bom: true });

test('means come from unrounded averages, with counts, the change and the spread', async () => {
  const { teacher, classId, place, addChild, assess } = await setUpAssessments();
  const [ben, cy] = [await addChild(classId, 'Ben'), await addChild(classId, 'Cy')];
  await assess(all(1), { term: 'Autumn' });
  await assess([4, 5, 1, 1, 2, 3]);
  await assess([4, 4, 1, 2, 2, 3], { childId: ben.id });
  await teacher.api.createAssessment({ ...place, childId: cy.id, scores: scoresOf(all(5)) });

  const { classes, overall, previousTerm } = await teacher.api.getAssessmentSummary(place);
  expect(previousTerm).toBe('Autumn');
  expect(classes).toMatchObject([{ classId, childCount: 3, submitted: 2 }]);
  expect(classes[0]!.domainScores).toEqual([
    { domainId: 'health', name: 'Health', avg: 4.3, children: 2, change: 3.3 },
    { domainId: 'language', name: 'Language', avg: 1.5, children: 2, change: 0.5 },
    { domainId: 'social', name: 'Social', avg: 3, children: 2, change: 2 },
  ]);
  expect(classes[0]!.spread[1]).toMatchObject({ indicatorId: 'washes', counts: [0, 0, 0, 1, 1] });
  expect(classes[0]).toMatchObject(overall);
});

test('every average, mean and count equals a plain calculation', async () => {
  const { principal, kindergartenId, classId, addClass, addChild } = await setUpAssessments();
  const classIds = [classId, (await addClass('Maple')).id];
  const children = await Promise.all(
    [0, 1, 2, 3, 4, 5].map(at => addChild(classIds[at % 2]!, `Child ${at}`))
  );
  const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
  const tenths = (values: number[]) =>
    Math.floor((sum(values) * 20 + values.length) / (values.length * 2)) / 10;
  const sheets = fc
    .array(fc.integer({ min: 1, max: 7 }), { minLength: 1, maxLength: 3 })
    .chain(sizes => {
      const level = fc.integer({ min: 1, max: 5 });
      const child = fc.tuple(
        ...sizes.map(size => fc.array(level, { minLength: size, maxLength: size }))
      );
      return fc.array(child, { minLength: 1, maxLength: 6 });
    });

  await fc.assert(
    fc.asyncProperty(sheets, async sheet => {
      const domains = sheet[0]!.map((levels, d) => ({
        name: `Domain ${d}`,
        indicators: levels.map((_, i) => ({ id: `${d}.${i}`, text: 'Does it' })),
      }));
      const framework = await principal.api.createFramework({ kindergartenId, name: 'F', domains });
      const place = { frameworkId: framework.id, term: 'Spring' };
      for (const [at, child] of sheet.entries()) {
        const scores = child.flatMap((levels, d) =>
          levels.map((value, i) => ({ indicatorId: `${d}.${i}`, value }))
        );
        const draft = await principal.api.createAssessment({
          ...place,
          childId: children[at]!.id,
          scores,
        });
        const report = await principal.api.submitAssessment(draft);
        expect(report.domainScores.map(each => each.avg)).toEqual(child.map(tenths));
      }

      const { classes, overall } = await principal.api.getAssessmentSummary(place);
      const groups = classIds.map((id, parity) => ({
        figures: classes.find(each => each.classId === id)!,
        rows: sheet.filter((_, at) => at % 2 === parity),
      }));
      for (const { figures, rows } of [...groups, { figures: overall, rows: sheet }]) {
        const [first = []] = rows;
        expect(figures.domainScores.map(each => each.avg)).toEqual(
          first.map((_, d) => tenths(rows.flatMap(row => row[d]!)))
        );
        expect(figures.spread.map(each => each.counts)).toEqual(
          first
            .flat()
            .map((_, i) =>
              [1, 2, 3, 4, 5].map(level => rows.filter(row => row.flat()[i] === level).length)
            )
        );
      }
    }),
    { numRuns: 20 }
  );
});

test('versions are matched on id: what one lacks is a gap, never zero', async () => {
  const { principal, classId, frameworkId, place, addChild, assess } = await setUpAssessments();
  await assess(all(2), { term: 'Autumn' });
  await assess([4, 5, 3, 3, 3, 3]);
  const arts = { id: 'arts', name: 'Arts', indicators: [{ id: 'sings', text: 'Sings' }] };
  const body = { id: 'health', name: 'Body', indicators: DOMAINS[0]!.indicators.slice(0, 1) };
  await principal.api.updateFramework({ id: frameworkId, domains: [body, arts] });
  const ben = await addChild(classId, 'Ben');
  const scores = scoresOf([2, 5], ['runs', 'sings']);
  await principal.api.submitAssessment(
    await principal.api.createAssessment({ ...place, childId: ben.id, scores })
  );

  const { overall } = await principal.api.getAssessmentSummary(place);
  expect(
    overall.domainScores.map(({ name, avg, children, change }) => [name, avg, children, change])
  ).toEqual([
    ['Body', 3.3, 2, 1.3],
    ['Arts', 5, 1, null],
    ['Language', 3, 1, 1],
    ['Social', 3, 1, 1],
  ]);
  const rows = rowsOf(await principal.api.exportAssessmentSummary({ ...place, format: 'csv' }));
  expect(rows.map(row => row.slice(5, 12))).toEqual([
    [
      'Body',
      'Arts',
      'Language',
      'Social',
      'Body: Indicator runs',
      'Arts: Sings',
      'Body: Indicator washes',
    ],
    ['4.5', '', '3.0', '3.0', '4', '', '5'],
    ['2.0', '5.0', '', '', '2', '5', ''],
  ]);
});

describe('a change of class', () => {
  async function withMaple() {
    const school = await setUpAssessments();
    const maple = await school.addClass('Maple');
    return {
      ...school,
      next: await school.addMember('teacher', 'Next', { classId: maple.id }),
      move: () => school.principal.api.updateChild({ id: school.childId, classId: maple.id }),
      async countsIn(term: string) {
        const { classes } = await school.principal.api.getAssessmentSummary({
          ...school.place,
          term,
        });
        return Object.fromEntries(
          classes.map(each => [each.className, `${each.submitted} of ${each.childCount}`])
        );
      },
    };
  }

  test('takes the report with the child, and leaves the old class’s summary as it was', async () => {
    const { teacher, parent, principal, next, place, classId, assess, move, countsIn } =
      await withMaple();
    const report = await assess(all(4));
    const before = await teacher.api.getAssessmentSummary(place);
    await move();

    expect(await parent.api.getReport(report)).toEqual({ ...report, readBy: undefined });
    expect(await next.api.getReport(report)).toEqual(report);
    expect(await statusOf(teacher.api.getReport(report))).toBe(403);
    expect((await teacher.api.listAssessments({ classId })).items).toEqual([]);
    expect(await teacher.api.getAssessmentSummary(place)).toEqual(before);
    expect(await statusOf(next.api.getAssessmentSummary({ ...place, classId }))).toBe(403);
    expect((await principal.api.getAssessmentSummary(place)).overall.childCount).toBe(1);

    const namedFor = async ({ api }: typeof principal) =>
      rowsOf(await api.exportAssessmentSummary({ ...place, format: 'csv' }))
        .slice(1)
        .map(row => [row[0], row[1], row[3]]);
    expect(await namedFor(teacher)).toEqual([]);
    expect(await namedFor(next)).toEqual([]);
    expect(await namedFor(principal)).toEqual([['Sunflower', 'Amara O.', 'Submitted']]);

    await principal.api.reopenAssessment({ id: report.assessmentId });
    await next.api.submitAssessment({ id: report.assessmentId });
    expect(await countsIn('Spring')).toEqual({ Sunflower: '1 of 1', Maple: '0 of 0' });
  });

  test('takes a draft along while its term lasts, and an ended term counts only the assessed', async () => {
    const { teacher, next, place, classId, addChild, assess, move, countsIn } = await withMaple();
    await addChild(classId, 'Ben');
    for (const term of ['Autumn', 'Spring']) await teacher.api.createAssessment({ ...place, term });
    await move();
    for (const term of ['Autumn', 'Spring']) await assess(all(3), { term }, next.api);

    expect(await countsIn('Autumn')).toEqual({ Sunflower: '1 of 1', Maple: '0 of 0' });
    expect(await countsIn('Spring')).toEqual({ Sunflower: '0 of 1', Maple: '1 of 1' });
  });
});

test('a class of another age is listed, and is left out of the kindergarten’s total', async () => {
  const { principal, place, addClass, addChild } = await setUpAssessments();
  await addChild((await addClass('Acorn', 'small')).id, 'Little');
  const { classes, overall } = await principal.api.getAssessmentSummary(place);
  expect(classes.map(each => [each.className, each.childCount, each.usesFramework])).toEqual([
    ['Acorn', 1, false],
    ['Sunflower', 1, true],
  ]);
  expect(overall.childCount).toBe(1);
});

test.each([{ ageBand: 'large' as const }, { archived: true }])(
  'a change is the difference between the two summaries as shown, after a class has %o',
  async change => {
    const { principal, place, addClass, addChild, assess } = await setUpAssessments();
    const maple = await addClass('Maple');
    const ben = await addChild(maple.id, 'Ben');
    await assess(all(2), { term: 'Autumn' });
    await assess([3, 4, 3, 3, 3, 3], { term: 'Autumn', childId: ben.id }, principal.api);
    await assess([3, 4, 3, 3, 3, 3]);
    if (change.archived) await principal.api.updateChild({ id: ben.id, archived: true });
    await principal.api.updateClass({ id: maple.id, ...change });

    const healthIn = async (term: string) =>
      (await principal.api.getAssessmentSummary({ ...place, term })).overall.domainScores[0];
    expect(await healthIn('Autumn')).toMatchObject({ avg: 2.8 });
    expect(await healthIn('Spring')).toMatchObject({ avg: 3.5, change: 0.7 });
    const { bytes } = await principal.api.exportAssessmentSummary(place);
    const [, means] = await readExcelFile(Buffer.from(bytes));
    expect(means!.data).toContainEqual(['All classes', 'Health', 3.5, 1, 0.7, 'Autumn']);
  }
);

test('each class’s change names its own earlier term, in the workbook too', async () => {
  const { principal, kindergartenId, place, addClass, addChild, assess } = await setUpAssessments();
  await principal.api.createTerm({ kindergartenId, name: 'Before', startsOn: '2026-02-01' });
  const { id: childId } = await addChild((await addClass('Maple')).id, 'Ben');
  await assess(all(2), { term: 'Autumn' });
  await assess(all(3));
  await assess(all(1), { childId, term: 'Before' }, principal.api);
  await assess(all(4), { childId }, principal.api);

  const { bytes } = await principal.api.exportAssessmentSummary(place);
  const [, means] = await readExcelFile(Buffer.from(bytes));
  expect(means!.data.filter(row => row[1] === 'Health')).toEqual([
    ['Maple', 'Health', 4, 1, 3, 'Before'],
    ['Sunflower', 'Health', 3, 1, 1, 'Autumn'],
    ['All classes', 'Health', 3.5, 2, 1.5, 'Autumn'],
  ]);
});

test('a level names its children, and only counts those whom the teacher no longer sees', async () => {
  const { teacher, principal, classId, place, addClass, addChild, assess } =
    await setUpAssessments();
  const [ben, cy] = [await addChild(classId, 'Ben'), await addChild(classId, 'Cy')];
  const report = await assess(all(2));
  await assess(all(2), { childId: ben.id });
  await assess([3, 2, 2, 2, 2, 2], { childId: cy.id });
  await principal.api.updateChild({ id: ben.id, classId: (await addClass('Maple')).id });

  const level = { ...place, indicatorId: 'runs', level: 2 };
  expect(await teacher.api.getChildrenAtLevel(level)).toMatchObject({
    children: [{ child: { name: 'Amara O.' }, className: 'Sunflower', reportId: report.id }],
    unseen: 1,
  });
  expect((await principal.api.getChildrenAtLevel(level)).children).toHaveLength(2);
});

test.each(['America/Los_Angeles', 'Asia/Shanghai'])(
  'in %s an export keeps names, dates and numbers, and makes no formula',
  async timeZone => {
    const { teacher, classId, place, addChild, assess } = await setUpAssessments({ timeZone });
    for (const name of ['林小禾', 'Zoë Nguyễn', '=3 mats short'])
      await assess([4, 5, 1, 2, 2, 3], { childId: (await addChild(classId, name)).id });

    const csv = await teacher.api.exportAssessmentSummary({ ...place, format: 'csv' });
    expect([...csv.bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    const rows = rowsOf(csv);
    expect(rows.map(row => row[1])).toEqual([
      'Child',
      "'=3 mats short",
      'Amara O.',
      'Zoë Nguyễn',
      '林小禾',
    ]);
    expect(rows[2]!.slice(2, 6)).toEqual(['2022-03-01', 'Not started', '', '']);
    expect(rows[0]).toHaveLength(5 + DOMAINS.length + INDICATORS.length);

    const xlsx = await teacher.api.exportAssessmentSummary({ ...place, format: 'xlsx' });
    const [children, means] = await readExcelFile(Buffer.from(xlsx.bytes));
    expect(children!.data[1]).toEqual([
      ...[
        'Sunflower',
        '=3 mats short',
        new Date('2022-03-01'),
        'Submitted',
        new Date('2027-03-01'),
      ],
      ...[4.5, 1.7, 3, 4, 5, 1, 2, 2, 3],
    ]);
    expect(means!.data[1]).toEqual(['Sunflower', 'Health', 4.5, 3, null, null]);
  }
);
