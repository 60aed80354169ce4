import { randomUUID } from 'node:crypto';

import { extractText } from 'unpdf';
import { expect, test } from 'vitest';

import type { FileData } from '@sprout/core';

import { all, setUpAssessments } from './support';
import { statusOf } from '../support/vitest';

const textOf = async (file: Promise<FileData>) =>
  (await extractText(new Uint8Array((await file).bytes))).text.join('\n');

async function setUpReview() {
  const school = await setUpAssessments();
  const review = (reviewReports: boolean) =>
    school.principal.api.updateKindergarten({ id: school.kindergartenId, reviewReports });
  return { ...school, review };
}

test('a held report leaves no trace for the family, until it is released', async () => {
  const { principal, teacher, parent, kindergartenId, childId, classId, assess, review } =
    await setUpReview();
  const spring = await assess(all(4));
  const familyView = () =>
    Promise.all([
      parent.api.listReports({ childId }),
      parent.api.listAssessments({ childId }),
      parent.api.listAssessments({ classId }),
      parent.api.getChildTrend({ id: childId }),
      parent.api.getReportContent(spring),
      parent.api.getHome({ kindergartenId }),
      textOf(parent.api.getReportPdf(spring)),
      textOf(teacher.api.getReportPdf(spring)),
    ]);
  const before = await familyView();

  await review(true);
  const held = await assess(all(2), { term: 'Autumn' });
  await review(false);
  expect(held.releasedAt).toBeNull();
  expect(await familyView()).toEqual(before);
  const { api } = parent;
  const calls = [
    ...[api.getReport, api.getReportContent, api.getReportPdf].map(call => call(held)),
    api.markReportRead(held),
    api.getAssessment({ id: held.assessmentId }),
  ];
  expect(await Promise.all(calls.map(statusOf))).toEqual(calls.map(() => 403));
  expect((await principal.api.getHome({ kindergartenId })).heldReports).toMatchObject([
    { term: 'Autumn', count: 1 },
  ]);

  await principal.api.releaseReports({ reportIds: [held.id] });
  expect((await parent.api.getReportContent(spring)).trend).toHaveLength(2);
  expect((await parent.api.getHome({ kindergartenId })).newReports).toHaveLength(2);
});

test('a release is whole or nothing, and a repeat keeps the first time', async () => {
  const { backend, principal, assess, review } = await setUpReview();
  await review(true);
  const { id } = await assess(all(3));
  const release = (...reportIds: string[]) => principal.api.releaseReports({ reportIds });
  const releasedAt = async () => (await principal.api.getReport({ id })).releasedAt;

  expect(await statusOf(release(id, randomUUID()))).toBe(404);
  expect(await releasedAt()).toBeNull();
  await release(id, id);
  const first = await releasedAt();
  backend.setTime('2027-03-05T08:00:00Z');
  await release(id);
  expect([first, await releasedAt()]).toEqual([expect.any(String), first]);
});

test('a report that is sent back has its note for staff alone, and is read afresh', async () => {
  const { principal, teacher, parent, classId, assess, review } = await setUpReview();
  await review(true);
  const { id: reportId, assessmentId: id } = await assess(all(3));
  const states = async () =>
    (await principal.api.getClassReports({ id: classId, term: 'Spring' })).reports.map(
      each => each.state
    );
  await principal.api.markHeldReportRead({ id: reportId });
  expect(await states()).toEqual(['reviewed']);

  await principal.api.reopenAssessment({ id, note: 'Too blunt' });
  expect((await teacher.api.getAssessment({ id })).returnNote).toBe('Too blunt');
  const again = await teacher.api.submitAssessment({ id });
  expect(await states()).toEqual(['held']);
  await principal.api.releaseReports({ reportIds: [again.id] });
  const seen = [await parent.api.getAssessment({ id }), await parent.api.getReportContent(again)];
  expect(JSON.stringify(seen)).not.toContain('blunt');
});

test('staff see which families have opened a report, and print the others', async () => {
  const { teacher, parent, kindergartenId, childId, classId, assess, review, ...school } =
    await setUpReview();
  const father = await school.addMember('parent', 'Father', { childId });
  const report = await assess(all(3));
  for (const name of ['Ben', 'Cy', 'Di']) {
    const child = await school.addChild(classId, name);
    if (name === 'Ben') await school.addMember('parent', 'Ben’s mother', { childId: child.id });
    await review(name === 'Di');
    await assess(all(3), { childId: child.id });
  }
  await parent.api.markReportRead(report);
  await parent.api.markReportRead(report);

  const newFor = async ({ api }: typeof parent) =>
    (await api.getHome({ kindergartenId })).newReports.map(each => each.id);
  expect([await newFor(parent), await newFor(father)]).toEqual([[], [report.id]]);
  expect((await teacher.api.getReport(report)).readBy).toEqual([parent.user.id]);
  expect(await father.api.getReport(report)).not.toHaveProperty('readBy');

  const inClass = { id: classId, term: 'Spring' };
  const { reports } = await teacher.api.getClassReports(inClass);
  expect(reports.map(each => each.state)).toEqual(['opened', 'unopened', 'noFamily', 'held']);
  expect(
    (await teacher.api.getTermDelivery({ kindergartenId, term: 'Spring' })).classes
  ).toMatchObject([{ held: 1, noComment: 1, families: 3, opened: 1 }]);
  const namesIn = async (only: 'held' | 'unopened') => [
    ...new Set(
      (await textOf(teacher.api.getClassReportsPdf({ ...inClass, only }))).match(
        /\b(Amara|Ben|Cy|Di)\b/g
      )
    ),
  ];
  expect([await namesIn('unopened'), await namesIn('held')]).toEqual([['Ben', 'Cy'], ['Di']]);
});
