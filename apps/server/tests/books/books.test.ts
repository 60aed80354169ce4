import { expect, it } from 'vitest';

import { withReport } from './support';
import { setUp, statusOf } from '../support/vitest';

const note = { text: 'Built a tower', observedOn: '2027-02-01' };

it('shows a family a book only while it is published, and needs a page for that', async () => {
  const { teacher, parent, childId } = await setUp();
  const observation = await teacher.api.createObservation({ childId, ...note });
  const { id } = await teacher.api.createGrowthBook({ childId, title: 'Spring' });
  expect(await statusOf(teacher.api.publishGrowthBook({ id }))).toBe(422);
  await teacher.api.updateGrowthBook({
    id,
    items: [{ kind: 'observation', refId: observation.id }],
  });
  expect(await statusOf(parent.api.getGrowthBookContent({ id }))).toBe(403);
  await teacher.api.publishGrowthBook({ id });
  expect(await parent.api.getGrowthBookContent({ id })).toMatchObject({
    book: { title: 'Spring' },
    observations: [observation],
    reports: [],
  });
  expect(await statusOf(teacher.api.updateGrowthBook({ id, items: [] }))).toBe(422);
  await teacher.api.unpublishGrowthBook({ id });
  expect((await parent.api.listGrowthBooks({ childId })).items).toEqual([]);
});

it('never holds another child’s record, even under the id of a deleted one', async () => {
  const { teacher, childId, classId, addChild } = await setUp();
  const other = await addChild(classId, 'Ben');
  const { id: refId } = await teacher.api.createObservation({ childId, ...note });
  const items = [{ kind: 'observation' as const, refId }];
  expect(
    await statusOf(teacher.api.createGrowthBook({ childId: other.id, title: 'Ben', items }))
  ).toBe(403);
  const { id } = await teacher.api.createGrowthBook({ childId, title: 'Amara', items });
  await teacher.api.deleteObservation({ id: refId });
  await teacher.api.createObservation({ id: refId, childId: other.id, ...note });
  expect((await teacher.api.updateGrowthBook({ id, items })).items).toEqual([
    { ...items[0], removed: true },
  ]);
  expect((await teacher.api.getGrowthBookContent({ id })).observations).toEqual([]);
});

it('marks the page of a reopened assessment as removed', async () => {
  const { teacher, principal, parent, childId, draft, report } = await withReport();
  const book = await teacher.api.createGrowthBook({
    childId,
    title: 'Spring',
    items: [{ kind: 'report', refId: report.id }],
  });
  await teacher.api.createGrowthBook({ childId, title: 'Without it' });
  const misspelt = { childId, reportId: report.id.toUpperCase() };
  expect((await teacher.api.listGrowthBooks(misspelt)).items).toEqual([]);
  await teacher.api.publishGrowthBook(book);
  expect((await parent.api.getGrowthBookContent(book)).reports).toEqual([
    { ...report, readBy: undefined },
  ]);
  expect(
    (await principal.api.listGrowthBooks({ childId, reportId: report.id })).items
  ).toMatchObject([{ id: book.id }]);
  await principal.api.reopenAssessment(draft);
  expect(await parent.api.getGrowthBookContent(book)).toMatchObject({
    book: { items: [{ removed: true }] },
    reports: [],
  });
});

async function withReportInBook() {
  const school = await withReport();
  const { teacher, childId, report } = school;
  const items = [{ kind: 'report' as const, refId: report.id }];
  const book = await teacher.api.createGrowthBook({ childId, title: 'Spring', items });
  await teacher.api.publishGrowthBook(book);
  return { ...school, items, book };
}

it('offers staff the corrected report in place of the reopened one, also after an edit', async () => {
  const { teacher, principal, parent, draft, book, items } = await withReportInBook();
  await principal.api.reopenAssessment(draft);
  await teacher.api.updateGrowthBook({ id: book.id, items });
  expect((await teacher.api.getGrowthBook(book)).items).toEqual([{ ...items[0], removed: true }]);

  const corrected = await teacher.api.submitAssessment(draft);
  expect((await teacher.api.getGrowthBook(book)).items).toMatchObject([
    { correctionId: corrected.id },
  ]);
  expect((await parent.api.getGrowthBook(book)).items).toEqual([{ ...items[0], removed: true }]);
});

it('shows the family no trace of a report that is held, or sent back, until one is released', async () => {
  const { teacher, principal, parent, childId, draft, report } = await withReport({
    reviewReports: true,
  });
  const held = { kind: 'report' as const, refId: report.id };
  const book = await teacher.api.createGrowthBook({ childId, title: 'Spring', items: [held] });
  expect(await statusOf(teacher.api.publishGrowthBook(book))).toBe(422);
  const note = await teacher.api.createObservation({
    childId,
    text: 'Hopped',
    observedOn: '2027-02-20',
  });
  const seen = { kind: 'observation' as const, refId: note.id };
  await teacher.api.updateGrowthBook({ id: book.id, items: [held, seen] });
  await teacher.api.publishGrowthBook(book);
  const familyPages = async () => {
    const {
      book: { items },
      reports,
    } = await parent.api.getGrowthBookContent(book);
    return [
      items.length,
      reports.length,
      (await parent.api.listGrowthBooks({ childId })).items[0].items.length,
    ];
  };
  expect(await familyPages()).toEqual([1, 0, 1]);
  expect((await parent.api.listGrowthBooks({ childId, reportId: report.id })).items).toEqual([]);
  expect((await teacher.api.getGrowthBook(book)).items).toMatchObject([{ withheld: true }, seen]);

  await principal.api.reopenAssessment(draft);
  expect(await familyPages()).toEqual([1, 0, 1]);

  const { id: refId } = await teacher.api.submitAssessment(draft);
  await teacher.api.updateGrowthBook({ id: book.id, items: [{ kind: 'report', refId }, seen] });
  await principal.api.releaseReports({ reportIds: [refId] });
  expect(await familyPages()).toEqual([2, 1, 2]);
});
