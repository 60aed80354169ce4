import { expect, it } from 'vitest';

import { uploadIdOf } from '@sprout/core';

import { uploadPhoto } from '../support/photos';
import { outcomeOf, setUp, statusOf } from '../support/vitest';

async function twoHomes() {
  const school = await setUp();
  const { parent, childId, addMember } = school;
  const otherHome = await addMember('parent', 'Olga Other', { childId });
  const url = await uploadPhoto(parent.api);
  const note = await parent.api.createObservation({
    childId,
    text: 'We moved to 5 Elm Street',
    observedOn: '2027-02-20',
    photoUrls: [url],
    indicatorIds: ['a'],
  });
  const book = await school.teacher.api.createGrowthBook({
    childId,
    title: 'Spring',
    items: [{ kind: 'observation', refId: note.id }],
  });
  await school.teacher.api.publishGrowthBook(book);

  /** For each way of reading it, whether it shows. */
  const traces = async ({ api }) => [
    (await outcomeOf(api.getObservation(note))).status === 200,
    (await outcomeOf(api.getUpload({ id: uploadIdOf(url) }))).status === 200,
    (await api.listObservations({ childId })).items.length > 0,
    (await api.listObservations({ childId, indicatorId: 'a' })).items.length > 0,
    (await api.getChildEvidence({ id: childId })).indicators.length > 0,
    (await api.listGrowthBooks({ childId })).items[0].items.length > 0,
    (await api.getGrowthBook(book)).items.length > 0,
    (await api.getGrowthBookContent(book)).observations.length > 0,
  ];
  return { ...school, otherHome, note, book, traces };
}

it('keeps a home observation from the other guardians, everywhere, while it is not shared', async () => {
  const { parent, teacher, principal, otherHome, note, traces } = await twoHomes();
  expect(note.sharedWithFamily).toBe(false);
  for (const reader of [parent, teacher, principal])
    expect(await traces(reader)).not.toContain(false);
  expect(await traces(otherHome)).not.toContain(true);

  await parent.api.updateObservation({ id: note.id, sharedWithFamily: true });
  expect(await traces(otherHome)).not.toContain(false);
  for (const { api } of [otherHome, teacher, principal])
    expect(await statusOf(api.updateObservation({ id: note.id, sharedWithFamily: false }))).toBe(
      403
    );

  await parent.api.updateObservation({ id: note.id, sharedWithFamily: false });
  expect(await traces(otherHome)).not.toContain(true);
});

it('quotes to a guardian the latest observation that they may read', async () => {
  const { teacher, otherHome, childId } = await twoHomes();
  const older = { text: 'Hopped', observedOn: '2027-02-01' };
  await teacher.api.createObservation({ childId, ...older, indicatorIds: ['a'] });
  expect((await otherHome.api.getChildEvidence({ id: childId })).indicators).toEqual([
    { indicatorId: 'a', count: 1, latest: older },
  ]);
});

it('leaves no "Item removed" for a page that the family never had', async () => {
  const { parent, teacher, otherHome, note, book } = await twoHomes();
  await parent.api.deleteObservation(note);
  expect((await otherHome.api.getGrowthBook(book)).items).toEqual([]);
  expect((await teacher.api.getGrowthBook(book)).items).toMatchObject([{ removed: true }]);
});

it('shares a home observation from the start if asked, and one from the kindergarten always', async () => {
  const { parent, teacher, otherHome, childId } = await twoHomes();
  const note = { childId, text: 'Sang', observedOn: '2027-02-21' };
  const home = await parent.api.createObservation({ ...note, sharedWithFamily: true });
  const school = await teacher.api.createObservation({ ...note, sharedWithFamily: false });
  expect((await otherHome.api.listObservations({ childId })).items).toEqual([school, home]);
  expect(school.sharedWithFamily).toBe(true);
  expect(
    await statusOf(teacher.api.updateObservation({ id: school.id, sharedWithFamily: false }))
  ).toBe(409);
});
