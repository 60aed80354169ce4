import sharp from 'sharp';
import { expect } from 'vitest';

import { addFramework } from './support/scoring';
import { test } from './support/test';
import { createSchool } from '../apps/server/tests/support';

test('a comment outlasts a colleague’s, and Submit stops at a score that nobody here saw', async ({
  sprout,
}) => {
  const school = await createSchool(sprout);
  const { childId, kindergartenId, teacher } = school;
  const { api } = school.principal;
  const { id: frameworkId, domains } = await addFramework(school, 2, 1);
  const scores = domains[0].indicators.map(({ id }) => ({ indicatorId: id, value: 4 }));
  const term = (await api.listTerms({ kindergartenId })).items[0].name;
  const { id } = await api.createAssessment({ childId, frameworkId, term, scores });
  const visit = await sprout.open(teacher, {
    path: `children/${childId}/assess?frameworkId=${frameworkId}`,
  });
  const { find, see } = visit;
  const comment = find('textbox', 'Comment for the family');

  await visit.setOffline(true);
  await find('button', 'Submit').click();
  await comment.pressSequentially('She shares');
  await api.updateAssessment({ id, comment: 'Settling in well.' });
  await visit.setOffline(false);
  await see('Settling in well.');
  await visit.page.keyboard.type(' her toys.');
  expect(await comment.inputValue()).toBe('She shares her toys.');
  await find('button', 'Use mine: Comment for the family').click();
  await see(/^Saved$/);

  await api.updateAssessment({ id, scores: [{ ...scores[0], value: 2 }] });
  await find('button', 'Submit report').click();
  await see('You saw');
  await see('Score 2');
  expect((await api.getAssessment({ id })).status).toBe('draft');
  expect(await visit.accessibilityFaults()).toEqual([]);

  await find('button', 'Submit as it is').click();
  await expect
    .poll(() => api.getAssessment({ id }))
    .toMatchObject({ status: 'submitted', comment: 'She shares her toys.' });
});

test('photos that are still being shrunk at Save arrive, and leave the browser at sign-out', async ({
  sprout,
}) => {
  const { childId, teacher } = await createSchool(sprout);
  const { page, find, chooseFile, goto } = await sprout.open(teacher, {
    path: `children/${childId}/observe`,
  });
  const picture = { width: 4000, height: 3000, channels: 3 as const, background: 'teal' };
  const buffer = await sharp({ create: picture }).jpeg().toBuffer();
  const files = ['a', 'b', 'c'].map(name => ({ name, mimeType: 'image/jpeg', buffer }));

  await find('textbox', 'Note').fill('Built a den');
  await chooseFile('Add photo', files);
  await find('button', 'Save').click();

  const sent = async () => (await teacher.api.listObservations({ childId })).items[0]?.photoUrls;
  await expect.poll(sent).toHaveLength(3);

  const heldCopies = () =>
    page.evaluate<number>(`new Promise(done => {
      const opening = indexedDB.open('sprout-photo-copies');
      opening.onsuccess = () => {
        const counting = opening.result.transaction('photos').objectStore('photos').count();
        counting.onsuccess = () => done(counting.result);
      };
    })`);
  await goto(`children/${childId}`);
  const thumbnail = find('button', 'Photo 3 of 3').locator('img');
  await expect
    .poll(() => thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBe(320);
  await expect.poll(heldCopies).toBe(3);
  await goto('me');
  await find('button', 'Sign out').click();
  await expect.poll(heldCopies).toBe(0);
});
