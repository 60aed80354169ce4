import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { scoresOf, setUpAssessments } from './support';
import { refusal, statusOf } from '../support/vitest';

const COMPLETE = [4, 5, 1, 2, 2, 3];

test('five of six indicators cannot be submitted, and the answer names the sixth', async () => {
  const { teacher, place } = await setUpAssessments();
  const scores = [...scoresOf([4, 5, 1, 2, 2]), { indicatorId: 'shares', note: 'Only a note' }];
  const { id } = await teacher.api.createAssessment({ ...place, scores });
  expect(await refusal(teacher.api.submitAssessment({ id }))).toMatchObject({
    status: 422,
    details: { missing: ['shares'] },
  });
});

test('a report has the domain averages, and the family reads it with its notes', async () => {
  const { parent, childId, assess } = await setUpAssessments();
  const report = await assess(COMPLETE, { comment: 'A happy term.' });
  expect(report).toMatchObject({ childId, term: 'Spring', comment: 'A happy term.' });
  expect(report.domainScores).toEqual([
    { domainId: 'health', name: 'Health', avg: 4.5 },
    { domainId: 'language', name: 'Language', avg: 1.7 },
    { domainId: 'social', name: 'Social', avg: 3 },
  ]);
  expect((await parent.api.listReports({ childId })).items).toEqual([
    { ...report, readBy: undefined },
  ]);
  expect((await parent.api.listAssessments({ childId, term: 'spring' })).items).toMatchObject([
    { status: 'submitted', reportId: report.id, scores: scoresOf(COMPLETE) },
  ]);
});

test('an old draft that arrives after the submit is refused and leaves the report alone', async () => {
  const { teacher, place, assess, addColleague } = await setUpAssessments();
  const report = await assess(COMPLETE);
  const { api } = await addColleague();
  const id = report.assessmentId;
  const late = { scores: scoresOf([1, 1]), comment: 'Late' };

  expect(await statusOf(api.createAssessment({ ...place, ...late, id: randomUUID() }))).toBe(409);
  expect(await statusOf(api.updateAssessment({ id, ...late }))).toBe(409);
  expect(await statusOf(teacher.api.deleteAssessment({ id }))).toBe(409);
  expect(await api.getReport({ id: report.id })).toEqual(report);
});

test('the principal reopens: the report goes, the work stays, and a new report follows', async () => {
  const { teacher, principal, parent, assess } = await setUpAssessments();
  const first = await assess(COMPLETE, { comment: 'Kept' });
  const id = first.assessmentId;
  expect(await statusOf(teacher.api.reopenAssessment({ id }))).toBe(403);

  expect(await principal.api.reopenAssessment({ id })).toMatchObject({
    status: 'draft',
    submittedAt: null,
    reportId: null,
    comment: 'Kept',
    scores: scoresOf(COMPLETE),
  });
  expect(await statusOf(principal.api.reopenAssessment({ id }))).toBe(409);
  expect(await statusOf(parent.api.getReport({ id: first.id }))).toBe(404);
  expect(await statusOf(parent.api.getAssessment({ id }))).toBe(403);
  expect((await teacher.api.submitAssessment({ id })).id).not.toBe(first.id);
});

test('a replayed submit does not undo a reopen, nor a replayed reopen a new submit', async () => {
  const { teacher, principal, place } = await setUpAssessments();
  const { id } = await teacher.api.createAssessment({ ...place, scores: scoresOf(COMPLETE) });
  const submit = () => teacher.api.submitAssessment({ id }, { idempotencyKey: 'submit' });
  const reopen = () => principal.api.reopenAssessment({ id }, { idempotencyKey: 'reopen' });
  await submit();
  await reopen();
  expect(await submit()).toBeUndefined();
  expect((await teacher.api.getAssessment({ id })).status).toBe('draft');
  await teacher.api.submitAssessment({ id });
  expect((await reopen()).status).toBe('submitted');
});

describe('races', () => {
  const twenty = <T>(call: (index: number) => Promise<T>) =>
    Promise.all(Array.from({ length: 20 }, (_, index) => call(index)));

  test('one draft sent, and then submitted, twenty times at once', async () => {
    const { teacher, place, childId } = await setUpAssessments();
    const draft = { ...place, id: randomUUID(), term: 'New term', scores: scoresOf(COMPLETE) };
    const saved = await twenty(() => teacher.api.createAssessment(draft));
    expect(new Set(saved.map(each => each.id))).toEqual(new Set([draft.id]));

    const reports = await twenty(() => teacher.api.submitAssessment({ id: draft.id }));
    expect(new Set(reports.map(each => each.id)).size).toBe(1);
    expect((await teacher.api.listReports({ childId })).items).toEqual([reports[0]]);
  });

  test('twenty first drafts at once make one, with no score lost', async () => {
    const { teacher, principal, kindergartenId, childId } = await setUpAssessments();
    const indicators = Array.from({ length: 20 }, (_, at) => ({
      id: `i${at}`,
      text: `Line ${at}`,
    }));
    const { id: frameworkId } = await principal.api.createFramework({
      kindergartenId,
      name: 'Twenty',
      domains: [{ name: 'All', indicators }],
    });
    await twenty(at =>
      teacher.api.createAssessment({
        id: randomUUID(),
        childId,
        frameworkId,
        term: 'Spring',
        scores: scoresOf([3], [`i${at}`]),
      })
    );
    const { items } = await teacher.api.listAssessments({ childId });
    expect(items.map(each => each.scores.length)).toEqual([20]);
  });

  test('submits against edits and reopens leave a report that matches its scores, or none', async () => {
    const { teacher, principal, place, childId } = await setUpAssessments();
    const { id } = await teacher.api.createAssessment({ ...place, scores: scoresOf(COMPLETE) });
    for (let round = 0; round < 10; round += 1) {
      const calls = [
        () => teacher.api.updateAssessment({ id, scores: scoresOf([1 + (round % 5)], ['shares']) }),
        () => teacher.api.submitAssessment({ id }),
        () => principal.api.reopenAssessment({ id }),
      ];
      const outcomes = await Promise.allSettled(calls.map((_, at) => calls[(at + round) % 3]!()));
      for (const outcome of outcomes)
        if (outcome.status === 'rejected') expect(outcome.reason.status).toBe(409);

      const { status, scores } = await teacher.api.getAssessment({ id });
      const { items } = await teacher.api.listReports({ childId });
      expect(items.map(report => report.domainScores[2]!.avg)).toEqual(
        status === 'submitted' ? [scores[5]!.value] : []
      );
    }
  });
});
