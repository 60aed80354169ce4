import { describe, expect, test } from 'vitest';

import { all, DOMAINS, scoresOf, setUpAssessments } from './support';
import { createSchool } from '../support';
import { statusOf } from '../support/vitest';

describe('a trend', () => {
  test('follows the order of the terms, not of their names or of submitting', async () => {
    const { principal, parent, kindergartenId, childId, assess } = await setUpAssessments();
    await principal.api.createTerm({ kindergartenId, name: 'Zeroth', startsOn: '2026-02-01' });
    await assess(all(4));
    const autumn = await assess(all(3), { term: 'Autumn' });
    await assess(all(2), { term: 'Zeroth' });

    const { terms } = await parent.api.getChildTrend({ id: childId });
    expect(terms.map(each => [each.term, each.domainScores[0]!.avg])).toEqual([
      ['Zeroth', 2],
      ['Autumn', 3],
      ['Spring', 4],
    ]);
    const { trend } = await parent.api.getReportContent({ id: autumn.id });
    expect(trend.map(each => each.term)).toEqual(['Zeroth', 'Autumn']);
  });

  test('runs across frameworks unless one is named, and leaves drafts out', async () => {
    const { principal, teacher, kindergartenId, childId, place, assess } = await setUpAssessments();
    const next = await principal.api.createFramework({
      kindergartenId,
      name: 'Next',
      domains: DOMAINS,
    });
    await assess(all(5), { term: 'Autumn' });
    await assess(all(2), { frameworkId: next.id });
    await teacher.api.createAssessment({ ...place, scores: scoresOf(all(1)) });

    const termsOn = async (frameworkId?: string) =>
      (await teacher.api.getChildTrend({ id: childId, frameworkId })).terms.map(each => each.term);
    expect(await termsOn()).toEqual(['Autumn', 'Spring']);
    expect(await termsOn(next.id)).toEqual(['Spring']);
  });
});

test('a report keeps its wording after an edit, and takes its date from the kindergarten', async () => {
  const { principal, parent, frameworkId, assess } = await setUpAssessments({
    startAt: '2027-03-10T16:00:00Z',
    timeZone: 'Asia/Shanghai',
  });
  const { id } = await assess(all(3));
  await principal.api.updateFramework({
    id: frameworkId,
    domains: [{ ...DOMAINS[0]!, name: 'Body' }],
  });

  const content = await parent.api.getReportContent({ id });
  expect(content).toMatchObject({ date: '2027-03-11', child: { birthDate: '2022-03-01' } });
  expect(content.framework.domains.map(each => each.name)).toEqual([
    'Health',
    'Language',
    'Social',
  ]);
});

test('another family and another kindergarten are refused every view of a report', async () => {
  const { backend, classId, childId, place, addChild, addMember, assess } =
    await setUpAssessments();
  const { id, assessmentId } = await assess(all(3));
  const ben = await addChild(classId, 'Ben K.');
  const neighbour = await addMember('parent', 'Ben’s father', { childId: ben.id });

  for (const { api } of [neighbour, (await createSchool(backend)).principal]) {
    const calls = [
      api.getReport({ id }),
      api.getReportContent({ id }),
      api.getReportPdf({ id }),
      api.getAssessment({ id: assessmentId }),
      api.listReports({ childId }),
      api.listAssessments({ childId }),
      api.getChildTrend({ id: childId }),
      api.getClassReportsPdf({ ...place, id: classId }),
      api.getAssessmentSummary(place),
      api.exportAssessmentSummary(place),
    ];
    expect(await Promise.all(calls.map(statusOf))).toEqual(calls.map(() => 403));
  }
  expect((await neighbour.api.listAssessments({ classId })).items).toEqual([]);
});

describe('the class sheet', () => {
  test('lists children by name, with the nearest earlier term’s scores and no later ones', async () => {
    const { teacher, principal, kindergartenId, classId, place, addChild, assess } =
      await setUpAssessments();
    await principal.api.createTerm({ kindergartenId, name: 'Before', startsOn: '2026-02-01' });
    await addChild(classId, 'Aaron');
    await assess(all(2), { term: 'Autumn' });
    await assess(all(1), { term: 'Before' });
    await assess(all(3));

    const rowsIn = async (term: string) =>
      (await teacher.api.getClassSheet({ ...place, id: classId, term })).rows.map(row => [
        row.child.name,
        row.assessment?.status,
        row.lastScores[0]?.value,
      ]);
    const aaron = ['Aaron', undefined, undefined];
    expect(await rowsIn('Spring')).toEqual([aaron, ['Amara O.', 'submitted', 2]]);
    const { rows } = await teacher.api.getClassSheet({ ...place, id: classId });
    expect(rows.map(row => row.lastTerm)).toEqual([null, 'Autumn']);
    expect(await rowsIn('Before')).toEqual([aaron, ['Amara O.', 'submitted', undefined]]);
    expect(await rowsIn('Not added yet')).toEqual([aaron, ['Amara O.', undefined, 3]]);
  });

  test('of an ended term shows a child who has moved only to those who may still see them', async () => {
    const { teacher, principal, classId, childId, place, addClass, assess } =
      await setUpAssessments();
    await assess(all(2), { term: 'Autumn' });
    await principal.api.updateChild({ id: childId, classId: (await addClass('Maple')).id });

    const autumn = { ...place, id: classId, term: 'Autumn' };
    expect((await principal.api.getClassSheet(autumn)).rows).toHaveLength(1);
    expect((await teacher.api.getClassSheet(autumn)).rows).toEqual([]);
    expect(await statusOf(teacher.api.getClassReportsPdf(autumn))).toBe(409);
  });
});

test('Home shows the framework that a class is using until every child is submitted', async () => {
  const {
    backend,
    teacher,
    parent,
    kindergartenId,
    classId,
    place,
    addChild,
    addClass,
    principal,
    assess,
  } = await setUpAssessments();
  const tasksOf = async ({ api }: typeof principal) =>
    (await api.getHome({ kindergartenId })).assessments;
  await addClass('Empty');
  const ben = await addChild(classId, 'Ben K.');
  expect(await tasksOf(principal)).toMatchObject([
    { frameworkId: place.frameworkId, childCount: 2, submitted: 0 },
  ]);
  expect(await tasksOf(parent)).toEqual([]);

  await assess(all(3));
  const { termId } = await teacher.api.createAssessment({ ...place, childId: ben.id });
  const task = {
    classId,
    className: 'Sunflower',
    term: 'Spring',
    termId,
    frameworkId: place.frameworkId,
  };
  expect(await tasksOf(teacher)).toEqual([
    { ...task, childCount: 2, submitted: 1, drafts: 1, excused: 0 },
  ]);

  await assess(all(3), { childId: ben.id });
  expect(await tasksOf(teacher)).toEqual([]);

  await addChild(classId, 'Newcomer');
  expect(await tasksOf(teacher)).toHaveLength(1);
  // Used in between, so that the token has not lapsed by the term's end.
  backend.setTime('2027-05-20T08:00:00Z');
  await tasksOf(teacher);
  backend.setTime('2027-07-01T08:00:00Z');
  expect(await tasksOf(teacher)).toEqual([]);
});

test('Home keeps last term while it has drafts', async () => {
  const { teacher, kindergartenId, place, assess } = await setUpAssessments();
  const termsDue = async () =>
    (await teacher.api.getHome({ kindergartenId })).assessments.map(({ term }) => term);

  await teacher.api.createAssessment({ ...place, term: 'Autumn' });
  expect(await termsDue()).toEqual(['Spring', 'Autumn']);
  await assess(all(3), { term: 'Autumn' });
  expect(await termsDue()).toEqual(['Spring']);
});
