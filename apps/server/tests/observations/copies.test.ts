import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { uploadIdOf } from '@sprout/core';

import { uploadPhoto } from '../support/photos';
import { setUp, statusOf } from '../support/vitest';

async function outing() {
  const school = await setUp();
  const { teacher, classId, childId, addChild } = school;
  const others = [(await addChild(classId, 'Ben')).id, (await addChild(classId, 'Cleo')).id];
  const url = await uploadPhoto(teacher.api);
  const input = {
    id: randomUUID(),
    childId,
    alsoFor: others,
    text: 'Fed the ducks',
    observedOn: '2027-02-20',
    photoUrls: [url],
    indicatorIds: ['a'],
  };
  const counts = (filter = {}) =>
    Promise.all(
      [childId, ...others].map(
        async id =>
          (await school.principal.api.listObservations({ childId: id, ...filter })).items.length
      )
    );
  return { ...school, others, input, counts, photo: { id: uploadIdOf(url) } };
}

it('records one note for several children, once, with one file for its photo', async () => {
  const { backend, teacher, parent, others, input, counts, photo, addMember } = await outing();
  const first = await teacher.api.createObservation({
    ...input,
    alsoFor: [...others, ...others, input.childId],
  });
  await teacher.api.createObservation(input);
  expect(await counts()).toEqual([1, 1, 1]);
  expect(await counts({ indicatorId: 'a' })).toEqual([1, 1, 1]);
  expect(backend.files.ids()).toHaveLength(1);
  expect(await teacher.api.countObservationCopies(first)).toEqual({ count: 3 });

  const cleos = await addMember('parent', 'Cleo’s father', { childId: others[1] });
  const [copy] = (await cleos.api.listObservations({ childId: others[1] })).items;
  expect(copy).toEqual({ ...first, id: copy.id, childId: others[1] });
  await cleos.api.getUpload(photo);
  expect(await statusOf(parent.api.getObservation(copy))).toBe(403);
});

it('stores none if it may not be written for one of the children', async () => {
  const { teacher, principal, parent, input, counts, addClass, addChild } = await outing();
  const tulip = await addClass('Tulip');
  const withDev = { ...input, alsoFor: [...input.alsoFor, (await addChild(tulip.id, 'Dev')).id] };
  expect(await statusOf(teacher.api.createObservation(withDev))).toBe(403);
  expect(await statusOf(parent.api.createObservation({ ...input, photoUrls: [] }))).toBe(403);
  expect(await statusOf(teacher.api.createObservation({ ...input, alsoFor: [randomUUID()] }))).toBe(
    404
  );
  await principal.api.updateClass({ id: tulip.id, archived: true });
  expect(await statusOf(principal.api.createObservation({ ...withDev, photoUrls: [] }))).toBe(409);
  expect(await counts()).toEqual([0, 0, 0]);
});

it('removes one copy, or all of them with the photo', async () => {
  const { backend, teacher, principal, parent, others, input, counts, photo } = await outing();
  await teacher.api.deleteObservation(await teacher.api.createObservation(input));
  expect(await counts()).toEqual([0, 1, 1]);
  expect(await statusOf(parent.api.getUpload(photo))).toBe(403);

  const [{ id }] = (await teacher.api.listObservations({ childId: others[0] })).items;
  await principal.api.deleteObservation({ id, allCopies: true });
  expect(await counts()).toEqual([0, 0, 0]);
  expect(backend.files.ids()).toEqual([]);
});

it('tells the staff when each child was last observed, and in what of late', async () => {
  const { teacher, parent, classId, childId, others } = await outing();
  const note = (id: string, observedOn: string, indicatorIds: string[], author = teacher) =>
    author.api.createObservation({ childId: id, text: 'Note', observedOn, indicatorIds });
  await note(childId, '2027-02-02', ['a']);
  await note(childId, '2027-02-10', ['a', 'b']);
  await note(childId, '2027-02-25', ['c'], parent);
  await note(others[0], '2027-02-01', ['a']);
  const { since, children } = await teacher.api.getClassObserving({ id: classId });
  expect(since).toBe('2027-02-02');
  expect(children).toHaveLength(3);
  expect(children).toEqual(
    expect.arrayContaining([
      { childId, lastObservedOn: '2027-02-10', indicatorIds: ['a', 'b'] },
      { childId: others[0], lastObservedOn: '2027-02-01', indicatorIds: [] },
      { childId: others[1], lastObservedOn: null, indicatorIds: [] },
    ])
  );
});
