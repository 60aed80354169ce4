import { expect, test } from 'vitest';

import { DAY_MS, seenOf } from '@sprout/core';

import { dimensionsOf, scoresOf, setUpQuality, uploadPhoto } from './support';
import { refusal, statusOf } from '../support/vitest';

const GOOD = { a: 9, b: 9, c: 9 };

test('discarding a correction brings the visit back as it was, with its photos and action items', async () => {
  const { backend, api, addMember, draft, dashboard } = await setUpQuality();
  const deputy = await addMember('principal', 'Deputy');
  const [seen, proof, added] = await Promise.all([api, api, deputy.api].map(uploadPhoto));
  const { id } = await draft({ a: 1, b: 2, c: 9 });
  const photo = (url: string) => [{ itemId: 'a', photoUrls: [url] }];
  await api.updateQualityRecord({
    id,
    strengths: 'Calm',
    scores: [{ itemId: 'c', photoUrls: [seen.url] }],
  });
  const { actionItems } = await api.submitQualityRecord({ id, completedOn: '2027-02-20' });
  await api.closeActionItems({ ids: [actionItems[0].id], note: 'Fixed', photoUrls: [proof.url] });
  const [before, figures] = [await api.getQualityResult({ id }), await dashboard()];

  backend.advance(1000);
  await api.reopenQualityRecord({ id });
  await deputy.api.updateQualityRecord({
    id,
    strengths: '',
    completedOn: '2027-02-21',
    scores: [...photo(added.url), { itemId: 'b', value: 10 }, { itemId: 'c', photoUrls: [] }],
  });
  await api.deleteQualityRecord({ id });

  expect(await api.getQualityResult({ id })).toEqual({
    ...before,
    record: { ...before.record, reopenings: 1 },
  });
  expect(await dashboard()).toEqual(figures);
  expect(backend.files.ids().sort()).toEqual([seen.id, proof.id].sort());
});

test('during a correction the class reads the visit as it was submitted', async () => {
  const { api, teacher, submit } = await setUpQuality();
  const { record } = await submit({ a: 1, b: 9, c: 9 });
  const { id } = await api.reopenQualityRecord(record);
  await api.updateQualityRecord({ id, scores: scoresOf({ b: 0 }), nextStep: 'Half written' });

  const shown = { ...record, correcting: true, reopenings: 1 };
  expect((await teacher.api.getQualityResult({ id })).record).toEqual(shown);
  expect(await teacher.api.getQualityRecord({ id })).toEqual(shown);
  expect(await statusOf(teacher.api.updateQualityRecord({ id, nextStep: '' }))).toBe(403);
  expect(await statusOf(teacher.api.deleteQualityRecord({ id }))).toBe(403);
});

test('a check that was on time is not overdue while it is corrected, and stays on Home', async () => {
  const { backend, api, teacher, kindergartenId, classId, selfCheck } = await setUpQuality();
  const plan = { classIds: [classId], firstDueOn: '2027-03-01', repeat: 'none' } as const;
  await api.createAssignment({ templateId: selfCheck.id, ...plan });
  const [{ id }] = (await api.listQualityRecords({ kindergartenId })).items;
  await teacher.api.updateQualityRecord({ id, scores: scoresOf(GOOD) });
  await teacher.api.submitQualityRecord({ id });
  backend.advance(3 * DAY_MS);

  await api.reopenQualityRecord({ id });

  expect((await teacher.api.getHome({ kindergartenId })).quality).toMatchObject({
    overdueCount: 0,
    records: [{ id, overdue: false, correcting: true }],
  });
});

test('a scheduled check whose only tap was cleared has not been started', async () => {
  const { api, teacher, kindergartenId, classId, selfCheck } = await setUpQuality();
  const plan = { classIds: [classId], firstDueOn: '2027-03-05', repeat: 'none' } as const;
  const assignment = await api.createAssignment({ templateId: selfCheck.id, ...plan });
  const [{ id }] = (await api.listQualityRecords({ kindergartenId })).items;
  await teacher.api.updateQualityRecord({ id, scores: scoresOf({ a: 0 }) });
  await teacher.api.updateQualityRecord({ id, scores: [{ itemId: 'a', value: null }] });

  await api.updateAssignment({
    id: assignment.id,
    pauses: [{ from: '2027-03-02', to: '2027-03-09' }],
  });

  expect((await refusal(teacher.api.getQualityRecord({ id }))).message).toContain('excused');
});

test('withdrawing removes a submitted record with its action items, and is audited with its reason', async () => {
  const { backend, api, draft, submit, actions, dashboard } = await setUpQuality();
  const { id } = (await submit({ a: 1, b: 9, c: 9 })).record;
  const reason = 'Wrong class';

  expect(await statusOf(api.withdrawQualityRecord({ id: (await draft({})).id, reason }))).toBe(409);
  expect(await statusOf(api.withdrawQualityRecord({ id, reason: ' ' }))).toBe(400);
  await api.withdrawQualityRecord({ id, reason });

  expect(await statusOf(api.getQualityRecord({ id }))).toBe(404);
  expect([await actions(), (await dashboard()).cells]).toEqual([[], []]);
  const audits = backend.services.database.reader.selectFrom('audits').selectAll();
  expect(await audits.where('subjectId', '=', id).execute()).toMatchObject([
    { action: 'qualityRecord.withdraw', detail: expect.stringContaining(reason) },
  ]);
});

test('only an edit changes a visit’s day, and its findings move with it', async () => {
  const { api, draft, rescore } = await setUpQuality();
  const { id } = await draft({ a: 1, b: 9, c: 9 });
  await api.updateQualityRecord({ id, completedOn: '2027-02-10' });
  const [item] = (await api.submitQualityRecord({ id })).actionItems;
  await api.updateActionItem({ id: item.id, dueOn: '2027-02-12' });

  await api.reopenQualityRecord({ id });
  const again = await api.submitQualityRecord({ id, completedOn: '2027-03-01' });
  expect(again.record.completedOn).toBe('2027-02-10');

  expect(await rescore(id, {}, '2027-02-20')).toMatchObject({
    record: { completedOn: '2027-02-20' },
    actionItems: [{ id: item.id, raisedOn: '2027-02-20', dueOn: '2027-02-20' }],
  });
});

test('a day is refused in the future and beyond five years back, and a due date before its visit', async () => {
  const { api, draft, submit } = await setUpQuality();
  const { id } = await draft(GOOD);
  for (const completedOn of ['2016-01-01', '2022-02-28', '2027-03-02']) {
    expect(await statusOf(api.submitQualityRecord({ id, completedOn }))).toBe(400);
    expect(await statusOf(api.updateQualityRecord({ id, completedOn }))).toBe(400);
  }
  const [item] = (await submit({ ...GOOD, a: 1 }, { on: '2022-03-01' })).actionItems;
  const dueOn = '2022-02-28';
  expect(await statusOf(api.updateActionItem({ id: item.id, dueOn }))).toBe(400);
  expect(await statusOf(api.planActionItems({ ids: [item.id], dueOn }))).toBe(400);
});

test('Submit stops at a record that changed, or was reopened, after it was seen', async () => {
  const { api, draft } = await setUpQuality();
  const first = await draft(GOOD);
  const { id } = first;
  const second = await api.updateQualityRecord({ id, nextStep: 'Theirs' });
  expect(await statusOf(api.submitQualityRecord({ id, seen: seenOf(first) }))).toBe(409);

  await api.submitQualityRecord({ id, seen: seenOf(second) });
  const reopened = await api.reopenQualityRecord({ id });
  expect(await statusOf(api.submitQualityRecord({ id, seen: seenOf(second) }))).toBe(409);
  expect((await api.submitQualityRecord({ id, seen: seenOf(reopened) })).record.percent).toBe(90);
});

test('earlier scores come with the maximum that they were out of', async () => {
  const { api, classId, visit, submit } = await setUpQuality();
  await submit(GOOD);
  const dimensions = dimensionsOf({ room: { a: 20, b: 10 }, talk: { c: 10 } });
  await api.updateQualityTemplate({ id: visit.id, dimensions });

  expect((await api.getLastVisits({ id: classId })).visits[0].maxima.a).toBe(10);
  const { record } = await submit(GOOD);
  expect((await api.getQualityResult(record)).previous?.maxima.a).toBe(10);
});
