import { expect, test } from 'vitest';

import { setUpQuality, uploadPhoto } from './support';
import { refusal, statusOf } from '../support/vitest';

test('submitting again keeps what is still low or done, drops what is mended and doubles nothing', async () => {
  const { api, submit, rescore } = await setUpQuality();
  const { record, actionItems } = await submit({ a: 1, b: 2, c: 3 });
  const [a, b] = actionItems;
  await api.updateActionItem({ id: a!.id, text: 'Lower the shelf', dueOn: '2027-04-01' });
  await api.updateActionItem({ id: b!.id, status: 'done' });

  expect((await rescore(record.id, { a: 4, b: 9, c: null })).actionItems).toMatchObject([
    { id: a!.id, text: 'Lower the shelf', dueOn: '2027-04-01', value: 4, status: 'open' },
    { id: b!.id, value: 2, status: 'done' },
  ]);
  const third = await rescore(record.id, { b: 0, c: 0 });
  expect(third.actionItems.map(item => item.itemId + item.status)).toEqual([
    'aopen',
    'bdone',
    'copen',
  ]);
});

test('a repeat follows the class’s previous record, also when that syncs late or is reopened', async () => {
  const { api, addClass, submit } = await setUpQuality();
  await submit({ a: 1, b: 1, c: 1 }, { classId: (await addClass('Maple')).id, on: '2027-02-25' });
  await submit({ a: 1, b: 9, c: 9 }, { on: '2027-02-01' });
  const { record } = await submit({ a: 1, b: 1, c: 9 });
  const repeats = async () =>
    (await api.getQualityResult(record)).actionItems.map(item => item.repeat);
  expect(await repeats()).toEqual([true, false]);

  const between = await submit({ a: 9, b: 1, c: 9 }, { on: '2027-02-15' });
  expect(await repeats()).toEqual([false, true]);
  await api.reopenQualityRecord(between.record);
  expect(await repeats()).toEqual([true, false]);
});

test('a teacher closes an item with evidence; editing and reopening it are the principal’s', async () => {
  const { api, teacher, submit } = await setUpQuality();
  const { id } = (await submit({ a: 1, b: 9, c: 9 })).actionItems[0]!;
  const photo = await uploadPhoto(teacher.api);

  const done = await teacher.api.updateActionItem({
    id,
    status: 'done',
    note: 'Moved',
    photoUrls: [photo.url],
  });

  expect(done).toMatchObject({ status: 'done', note: 'Moved', doneAt: '2027-03-01T08:00:00.000Z' });
  expect((await api.getUpload(photo)).contentType).toBe('image/jpeg');
  for (const edit of [
    { text: 'x' },
    { dueOn: '2028-01-01' },
    { assigneeId: null },
    { status: 'open' as const },
  ])
    expect(await statusOf(teacher.api.updateActionItem({ id, ...edit }))).toBe(403);
  expect(await api.updateActionItem({ id, status: 'open' })).toMatchObject({
    note: 'Moved',
    doneAt: null,
  });
});

test('an assignee must be somebody who can close the item', async () => {
  const { api, teacher, parent, addClass, addMember, submit } = await setUpQuality();
  const other = await addMember('teacher', 'Other', { classId: (await addClass('Maple')).id });
  const { id } = (await submit({ a: 1, b: 9, c: 9 })).actionItems[0]!;

  for (const assigneeId of [parent.id, other.id, 'nobody'])
    expect(
      (await refusal(api.updateActionItem({ id, assigneeId }))).details?.fields
    ).toHaveProperty('assigneeId');
  expect((await api.updateActionItem({ id, assigneeId: teacher.id })).assigneeName).toBe(
    'Tess Teacher'
  );
  expect(await statusOf(other.api.closeActionItems({ ids: [id] }))).toBe(403);
});

test('the class still sees the rater’s photo while the inspection is reopened', async () => {
  const { backend, api, teacher, parent, draft } = await setUpQuality();
  const photo = await uploadPhoto(api);
  const { id } = await draft({ a: 1, b: 9, c: 9 });
  await api.updateQualityRecord({
    id,
    scores: [{ itemId: 'a', note: 'High', photoUrls: [photo.url] }],
  });
  expect(await statusOf(teacher.api.getUpload(photo))).toBe(403);
  const [item] = (await api.submitQualityRecord({ id })).actionItems;
  await api.reopenQualityRecord({ id });

  expect(await teacher.api.getActionItem(item!)).toMatchObject({
    raterNote: 'High',
    raterPhotoUrls: [photo.url],
  });
  expect((await teacher.api.getUpload(photo)).contentType).toBe('image/jpeg');
  expect(await statusOf(parent.api.getUpload(photo))).toBe(403);

  await api.deleteQualityRecord({ id });
  expect(await statusOf(api.getActionItem(item!))).toBe(404);
  expect(backend.files.ids()).toEqual([]);
});

test('items turn late the day after they are due, and close together, in lists, Home and the dashboard', async () => {
  const { backend, kindergartenId, teacher, addClass, submit, actions, dashboard } =
    await setUpQuality();
  const ids = (await submit({ a: 1, b: 1, c: 9 })).actionItems.map(item => item.id);
  backend.setTime('2027-03-15T23:59:59Z');
  await submit({ a: 1, b: 9, c: 9 }, { classId: (await addClass('Maple')).id, on: '2027-02-28' });
  const onHome = async () => (await teacher.api.getHome({ kindergartenId })).quality.actionItems;
  expect(await onHome()).toEqual({ open: 2, late: 0, nextDueOn: '2027-03-15' });

  backend.advance(1000);
  expect(await onHome()).toMatchObject({ late: 2 });
  expect((await actions({ late: true })).map(item => item.id)).toEqual(ids);
  expect(await actions({ late: false })).toMatchObject([{ className: 'Maple' }]);

  await teacher.api.closeActionItems({ ids, note: 'Both fixed' });
  expect(await actions({ status: 'done' })).toMatchObject(
    ids.map(() => ({ note: 'Both fixed', late: false }))
  );
  expect(await onHome()).toEqual({ open: 0, late: 0, nextDueOn: null });
  expect((await dashboard()).actionItems).toEqual({
    open: 1,
    late: 0,
    byMonth: [
      { month: '2027-02', raised: 1, done: 0 },
      { month: '2027-03', raised: 2, done: 2 },
    ],
  });
});
