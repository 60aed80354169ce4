import { expect, it } from 'vitest';

import { DAY_MS } from '@sprout/core';

import { setUp } from '../support/vitest';

it('tells a guardian’s Home what others added for their children in the last two weeks', async () => {
  const { backend, teacher, parent, childId, classId, kindergartenId, addChild, addMember } =
    await setUp();
  const otherHome = await addMember('parent', 'Olga Other', { childId });
  const note = (author, text: string, more = {}) =>
    author.api.createObservation({ childId, text, observedOn: '2027-02-20', ...more });
  const book = async (title: string, refId: string) =>
    teacher.api.createGrowthBook({ childId, title, items: [{ kind: 'observation', refId }] });
  const old = await note(teacher, 'Old');
  await teacher.api.publishGrowthBook(await book('Old', old.id));
  backend.advance(15 * DAY_MS);

  await note(teacher, 'At school');
  await note(teacher, 'Another child', { childId: (await addChild(classId, 'Ben')).id });
  await note(parent, 'Own');
  await note(otherHome, 'Unshared');
  await note(otherHome, 'Shared', { sharedWithFamily: true });
  await book('Draft', old.id);
  await teacher.api.publishGrowthBook(await book('Spring', old.id));

  expect(await parent.api.getHome({ kindergartenId })).toMatchObject({
    newBooks: [{ title: 'Spring', childName: 'Amara O.' }],
    newObservations: [{ text: 'Shared' }, { text: 'At school', childName: 'Amara O.' }],
  });
});
