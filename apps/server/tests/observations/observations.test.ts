import { expect, it } from 'vitest';

import { DAY_MS } from '@sprout/core';

import { setUp, statusOf } from '../support/vitest';

it('types an observation by its author’s role, and lists the newest day first', async () => {
  const { teacher, parent, childId } = await setUp();
  await teacher.api.createObservation({ childId, text: 'Later day', observedOn: '2027-02-20' });
  await parent.api.createObservation({ childId, text: 'At home 🏠', observedOn: '2027-02-10' });
  await teacher.api.createObservation({
    childId,
    text: 'Same day, later',
    observedOn: '2027-02-20',
  });
  const first = await parent.api.listObservations({ childId, limit: 2 });
  const rest = await parent.api.listObservations({ childId, cursor: first.nextCursor! });
  expect(
    [...first.items, ...rest.items].map(({ text, type, authorName }) => [text, type, authorName])
  ).toEqual([
    ['Same day, later', 'school', 'Tess Teacher'],
    ['Later day', 'school', 'Tess Teacher'],
    ['At home 🏠', 'home', 'Paul Parent'],
  ]);
});

it('counts the observations linked to each indicator, with the latest', async () => {
  const { teacher, childId } = await setUp();
  await teacher.api.createObservation({
    childId,
    text: 'New',
    observedOn: '2027-02-20',
    indicatorIds: ['a', 'a'],
  });
  await teacher.api.createObservation({
    childId,
    text: 'Old',
    observedOn: '2027-01-20',
    indicatorIds: ['a', 'b'],
  });
  expect((await teacher.api.getChildEvidence({ id: childId })).indicators).toEqual([
    { indicatorId: 'a', count: 2, latest: { observedOn: '2027-02-20', text: 'New' } },
    { indicatorId: 'b', count: 1, latest: { observedOn: '2027-01-20', text: 'Old' } },
  ]);
  expect((await teacher.api.listObservations({ childId, indicatorId: 'b' })).items).toMatchObject([
    { text: 'Old' },
  ]);
});

it('lets its author delete one within 24 hours, and the principal at any time', async () => {
  const { backend, teacher, principal, parent, childId } = await setUp();
  const write = () =>
    teacher.api.createObservation({ childId, text: 'Note', observedOn: '2027-01-01' });
  const [first, second] = [await write(), await write()];
  expect(await statusOf(parent.api.deleteObservation(first))).toBe(403);
  backend.advance(DAY_MS);
  await teacher.api.deleteObservation(first);
  backend.advance(1);
  expect(await statusOf(teacher.api.deleteObservation(second))).toBe(409);
  expect((await teacher.api.listObservations({ childId })).items).toEqual([second]);
  await principal.api.deleteObservation(second);
  expect((await teacher.api.listObservations({ childId })).items).toEqual([]);
  const audits = backend.services.database.reader
    .selectFrom('audits')
    .select(['userId', 'subjectId']);
  expect(await audits.where('action', '=', 'observation.takeDown').execute()).toEqual([
    { userId: principal.id, subjectId: second.id },
  ]);
});

it('takes a day from five years back until tomorrow, in the kindergarten’s time zone', async () => {
  const { teacher, childId } = await setUp({
    startAt: '2027-03-01T20:00:00Z',
    timeZone: 'Asia/Shanghai',
  });
  const on = (observedOn: string) =>
    teacher.api.createObservation({ childId, text: 'Note', observedOn });
  for (const day of ['2022-03-02', '2027-03-03']) expect((await on(day)).observedOn).toBe(day);
  for (const day of ['2022-03-01', '2027-03-04']) expect(await statusOf(on(day))).toBe(400);
});

it('pages a timeline at any limit, with text of any kind intact', async () => {
  const { teacher, childId } = await setUp();
  expect(await teacher.api.listObservations({ childId })).toEqual({ items: [], nextCursor: null });
  const texts = ['a,\nb', '"}],\\', '[1]', 'null', '\u0001\t\u2028 积木 🧱', "$1 ? it's"];
  const made = [];
  for (const text of texts) {
    const input = { childId, text, observedOn: '2027-02-20', indicatorIds: [text] };
    made.unshift(await teacher.api.createObservation(input));
    expect(made[0]).toMatchObject(input);
  }
  for (const limit of [1, 2, 5, 6, 7]) {
    const pages = [await teacher.api.listObservations({ childId, limit })];
    for (let cursor; (cursor = pages.at(-1).nextCursor);)
      pages.push(await teacher.api.listObservations({ childId, limit, cursor }));
    expect(pages.flatMap(page => page.items)).toEqual(made);
    expect(pages).toHaveLength(Math.ceil(texts.length / limit));
  }
});

it('pages the observations linked to one indicator as the timeline has them, within any period', async () => {
  const { teacher, childId, classId, addChild } = await setUp();
  const other = await addChild(classId, 'Ben');
  for (const [at, day] of ['03', '01', '03', '02', '01', '04', '03'].entries()) {
    const note = { text: `${at}`, observedOn: `2027-02-${day}` };
    await teacher.api.createObservation({
      ...note,
      childId,
      indicatorIds: at % 3 ? ['a', 'b'] : ['b'],
    });
    await teacher.api.createObservation({ ...note, childId: other.id, indicatorIds: ['a'] });
  }
  const texts = async (filter: object, cursor?: string) => {
    const page = await teacher.api.listObservations({ childId, limit: 2, cursor, ...filter });
    const later = page.nextCursor ? await texts(filter, page.nextCursor) : '';
    return page.items.map(item => item.text).join('') + later;
  };

  expect(await texts({ indicatorId: 'a' })).toBe('5241');
  expect(await texts({ indicatorId: 'b' })).toBe('5620341');
  expect(await texts({})).toBe('5620341');
  expect(await texts({ indicatorId: 'b', from: '2027-02-02', to: '2027-02-03' })).toBe('6203');
});
