import { expect, test } from 'vitest';

import { actionTitle } from '@sprout/core';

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

  await api.withdrawQualityRecord({ id, reason: 'Wrong class' });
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

test('proof for an item that a colleague has just closed is added to theirs, once', async () => {
  const { api, teacher, submit } = await setUpQuality();
  const { id } = (await submit({ a: 1, b: 9, c: 9 })).actionItems[0]!;
  const [first, second] = [(await uploadPhoto(api)).url, (await uploadPhoto(teacher.api)).url];
  await api.closeActionItems({ ids: [id], note: 'Ordered', photoUrls: [first] });

  const proof = { note: 'Fitted', photoUrls: [second] };
  await teacher.api.closeActionItems({ ids: [id], ...proof });
  await teacher.api.updateActionItem({ id, status: 'done', ...proof });

  expect(await api.getActionItem({ id })).toMatchObject({
    note: 'Ordered\n\nA colleague added: Fitted',
    photoUrls: [first, second],
  });
  const tooLong = teacher.api.closeActionItems({ ids: [id], note: 'x'.repeat(10_000) });
  expect(await statusOf(tooLong)).toBe(409);
});

test('proof that is removed after a reopening stays away', async () => {
  const { backend, api, submit } = await setUpQuality();
  const { id } = (await submit({ a: 1, b: 9, c: 9 })).actionItems[0]!;
  await api.closeActionItems({
    ids: [id],
    note: 'Wrong',
    photoUrls: [(await uploadPhoto(api)).url],
  });
  await api.updateActionItem({ id, status: 'open' });

  await api.closeActionItems({ ids: [id], note: null, photoUrls: [] });

  expect(await api.getActionItem({ id })).toMatchObject({ note: null, photoUrls: [] });
  expect(backend.files.ids()).toEqual([]);
});

test('a repeat keeps the instruction and the owner, until a fix is confirmed', async () => {
  const { api, teacher, submit } = await setUpQuality();
  const visit = async (a: number) => (await submit({ a, b: 9, c: 9 })).actionItems[0]!;
  const first = await visit(1);
  expect(actionTitle(first)).toBe('Not met: Item a');
  const plan = { text: 'Lower the shelf', assigneeId: teacher.id };
  await api.updateActionItem({ id: first.id, ...plan });

  const second = await visit(2);
  expect(second).toMatchObject({ ...plan, itemText: 'Item a', repeat: true });
  expect(actionTitle(second)).toBe('Lower the shelf');

  await api.closeActionItems({ ids: [first.id, second.id] });
  await visit(9);
  expect(await visit(1)).toMatchObject({ text: 'Item a', assigneeId: null });
});

test('a low critical item is due that day, and heads both Homes', async () => {
  const { api, teacher, kindergartenId, visit, submit } = await setUpQuality();
  const [room, talk] = visit.dimensions;
  const items = talk.items.map(item => ({ ...item, critical: true }));
  await api.updateQualityTemplate({ id: visit.id, dimensions: [room, { ...talk, items }] });

  const { actionItems } = await submit({ a: 1, b: 9, c: 1 });

  expect(actionItems).toMatchObject([
    { critical: false, dueOn: '2027-03-15' },
    { critical: true, dueOn: '2027-03-01' },
  ]);
  for (const each of [api, teacher.api])
    expect((await each.getHome({ kindergartenId })).quality.critical).toEqual([actionItems[1]]);
});

test('items are added by hand, planned together, filtered by owner and exported', async () => {
  const { api, teacher, kindergartenId, classId, submit, actions } = await setUpQuality();
  const [raised] = (await submit({ a: 1, b: 1, c: 9 })).actionItems;
  const added = await api.createActionItem({ classId, text: '=Oil the gate' });
  expect(added).toMatchObject({ recordId: null, itemId: null, dueOn: '2027-03-15' });

  const ids = [raised.id, added.id];
  await api.planActionItems({ ids, assigneeId: teacher.id, dueOn: '2027-03-03' });
  await teacher.api.closeActionItems({ ids: [added.id], note: 'Oiled' });

  expect(await actions({ assigneeId: teacher.id })).toMatchObject(
    ids.toReversed().map(id => ({ id, dueOn: '2027-03-03' }))
  );
  expect(await actions({ unassigned: true })).toMatchObject([{ itemId: 'b' }]);
  const linesOf = async (to: string) => {
    const { bytes } = await api.exportActionItems({ kindergartenId, format: 'csv', to });
    return new TextDecoder().decode(bytes).trim().split('\r\n').slice(1);
  };
  expect(await linesOf('2027-02-28')).toEqual([]);
  expect(await linesOf('2027-03-01')).toEqual([
    'Sunflower,Not met: Item a,Our inspection,Item a,1,10,,,,2027-03-01,2027-03-03,Tess Teacher,Open,,,,0,,',
    expect.stringContaining('Item b'),
    "Sunflower,'=Oil the gate,,,,,,,,2027-03-01,2027-03-03,Tess Teacher,Done,2027-03-01,Tess Teacher,Oiled,0,,",
  ]);
});
