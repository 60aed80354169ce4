import sharp from 'sharp';
import { expect } from 'vitest';

import { uploadIdOf } from '@sprout/core';

import { test } from './support/test';
import { createSchool } from '../apps/server/tests/support';

const photo = async () => ({
  name: 'garden.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp({ create: { width: 3200, height: 2400, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer(),
});

test('acceptance check 9: an offline observation and its photo outlast reloads, then sync', async ({
  sprout,
}) => {
  const { teacher, parent, childId } = await createSchool(sprout);
  const visit = await sprout.open(teacher, { path: `children/${childId}` });
  const { page, find, see } = visit;
  const reconnect = await visit.cutOffApi();

  await find('button', 'New observation').click();
  await find('textbox', 'Note').fill('Drew a map');
  await visit.chooseFile('Add photo', await photo());
  await find('button', 'Photo 1 of 1').waitFor();
  expect(await visit.accessibilityFaults()).toEqual([]);
  await page.reload();
  await find('button', 'Photo 1 of 1').waitFor();
  expect(await find('textbox', 'Note').inputValue()).toBe('Drew a map');
  await find('button', 'Save').click();
  await see('Waiting to sync');
  await page.reload();
  await see('Waiting to sync');
  await reconnect();

  await see('At kindergarten · Tess Teacher');
  const { items } = await parent.api.listObservations({ childId });
  expect(items).toMatchObject([{ text: 'Drew a map', photoUrls: [expect.any(String)] }]);
  const { bytes } = await parent.api.getUpload({ id: uploadIdOf(items[0].photoUrls[0]) });
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 1600, height: 1200 });
});

test('one note reaches a whole class with photos that were still being prepared, each sent once', async ({
  sprout,
}) => {
  const { teacher, classId, addChild } = await createSchool(sprout);
  const ben = await addChild(classId, 'Ben');
  const { page, find, see, chooseFile } = await sprout.open(teacher, { path: 'children' });
  const uploads = [];
  page.on('request', request => request.url().endsWith('/uploads') && uploads.push(request));

  await find('button', 'Select').click();
  await find('button', 'Select all').click();
  await find('button', 'Observe').click();
  await see(/^Each of these 2 children’s families/);
  await chooseFile('Add photo', [await photo(), await photo()]);
  await find('button', 'Save').click();

  await expect
    .poll(async () => (await teacher.api.listObservations({ childId: ben.id })).items, {
      timeout: 30_000,
    })
    .toMatchObject([{ photoUrls: [expect.any(String), expect.any(String)] }]);
  expect(uploads).toHaveLength(2);
});

test('acceptance check 6: a book of one report, its pages dragged into order, reaches the parent', async ({
  sprout,
}) => {
  const { principal, teacher, parent, childId, kindergartenId } = await createSchool(sprout);
  const { id: frameworkId } = await principal.api.createFramework({
    kindergartenId,
    name: 'Short',
    domains: [{ name: 'Play', indicators: [{ id: 'a', text: 'Shares toys' }] }],
  });
  for (const term of ['First term', 'Second term']) {
    const scores = [{ indicatorId: 'a', value: 4 }];
    await teacher.api.submitAssessment(
      await teacher.api.createAssessment({ childId, frameworkId, term, scores })
    );
  }
  const observedOn = new Date().toISOString().slice(0, 10);
  for (const text of ['Hopped', 'Sang'])
    await teacher.api.createObservation({ childId, text, observedOn });
  const { page, find, see, accessibilityFaults } = await sprout.open(teacher, {
    path: `children/${childId}?tab=books`,
  });

  await find('button', 'New growth book').click();
  for (const name of [/^Second term/, /^Hopped/, /^Sang/]) await find('checkbox', name).click();
  await find('button', 'Next').click();
  await find('textbox', 'Cover title').fill('Amara’s year');
  const [first, last] = await Promise.all(
    ['handle-1', 'handle-3'].map(id => page.getByTestId(id).boundingBox())
  );
  await page.mouse.move(last.x + 20, last.y + 30);
  await page.mouse.down();
  await page.mouse.move(first.x + 20, first.y + 25, { steps: 20 });
  await page.mouse.up();
  await see('1. Sang');
  expect(await accessibilityFaults()).toEqual([]);
  await find('button', 'Next').click();
  await find('button', 'Publish').click();
  await find('button', 'Unpublish').waitFor();

  const family = await sprout.open(parent, { path: 'growth?part=books' });
  await family.find('button', /Amara’s year/).click();
  await family.see('Page 3 of 3');
  const text = await family.page.getByRole('main').last().innerText();
  expect(text.match(/Sang|Hopped|\w+ term/g)).toEqual(['Sang', 'Second term', 'Hopped']);
  expect(await family.accessibilityFaults()).toEqual([]);
});

test('acceptance check 10: the author sees 1/3 read once one parent has opened a notice', async ({
  sprout,
}) => {
  const { teacher, parent, classId, addMember } = await createSchool(sprout);
  for (const name of ['Quinn Q.', 'Rosa R.']) await addMember('parent', name, { classId });
  const author = await sprout.open(teacher, { path: 'messages?part=notices' });
  await author.find('button', 'New notice').click();
  await author.find('textbox', 'Title').fill('Park trip');
  await author.find('textbox', 'Text').fill('Bring a raincoat');
  await author.find('button', 'Post').click();
  await author.see('0/3 read');

  const reader = await sprout.open(parent);
  const marked = reader.page.waitForResponse(/\/read$/);
  await reader.find('button', /Park trip/).click();
  await marked;

  await author.find('button', /Park trip/).click();
  await author.see(/^1\/3 read$/);
  await author.see('Rosa R.');
  expect(await author.accessibilityFaults()).toEqual([]);
});

test('a message with a photo is retried once offline, and the answer arrives by itself', async ({
  sprout,
}) => {
  const { teacher, parent, kindergartenId } = await createSchool(sprout);
  const visit = await sprout.open(teacher, { path: 'messages' });
  const { find, see } = visit;
  await find('button', 'New conversation').click();
  await find('button', 'Paul Parent').click();
  await see('The principal can read this conversation.');

  await visit.setOffline(true);
  await find('textbox', 'Message').fill('Her map');
  // Sent at once, while the photo is still being prepared.
  await visit.chooseFile('Add photo', await photo());
  await find('button', 'Send').click();
  await find('button', 'Retry sending').waitFor();
  expect(await visit.accessibilityFaults()).toEqual([]);
  await visit.setOffline(false);
  await find('button', 'Retry sending').click();
  await find('button', 'Delete message').waitFor();

  const [{ id: threadId, unread }] = (await parent.api.listThreads({ kindergartenId })).items;
  expect(unread).toBe(1);
  expect((await parent.api.listMessages({ threadId })).items).toMatchObject([
    { text: 'Her map', photoUrl: expect.stringMatching(/^\/uploads\//) },
  ]);
  await parent.api.createMessage({ threadId, text: 'Lovely, thank you' });
  await see('Lovely, thank you');
  await expect.poll(async () => (await teacher.api.getThread({ id: threadId })).unread).toBe(0);
});

test('a resource is written, found, read in a sealed frame in both schemes, and its file saved', async ({
  sprout,
}) => {
  const { teacher, parent } = await createSchool(sprout);
  const author = await sprout.open(teacher, { path: 'resources' });
  await author.find('button', 'New resource').click();
  await author.find('textbox', 'Title').fill('Menu');
  await author.find('textbox', 'Category').fill('Meals');
  await author
    .find('textbox', 'Text')
    .fill('<h2>午餐</h2>\nSoup\nBread<img src="/health"><script>document.body.remove()</script>');
  const buffer = Buffer.from('<p>Soup</p>');
  await author.chooseFile('Attach a file', { name: '菜单.html', mimeType: 'text/html', buffer });
  await author.find('button', 'Remove attachment').waitFor();
  await author.find('button', 'Save').click();
  await author.find('button', /^Menu/).waitFor();

  const { page, find, download, setDark, accessibilityFaults } = await sprout.open(parent, {
    path: 'resources',
  });
  await find('textbox', 'Search resources').fill('午餐');
  await find('button', /^Menu/).click();
  const article = page.frameLocator('iframe').locator('article');
  const colour = () => article.evaluate(node => getComputedStyle(node).color);

  expect(await article.innerHTML()).toBe(
    '<h2>午餐</h2>Soup\nBread&lt;img src="/health"&gt;&lt;script&gt;document.body.remove()&lt;/script&gt;'
  );
  expect(await page.locator('iframe').getAttribute('sandbox')).not.toMatch(/scripts|same-origin/);
  expect(await colour()).toBe('rgb(31, 36, 46)');
  await setDark(true);
  await expect.poll(colour).toBe('rgb(241, 242, 244)');
  expect(await accessibilityFaults()).toEqual([]);
  expect(await download(() => find('button', 'Download 菜单.html').click())).toEqual({
    name: '菜单.html',
    bytes: buffer,
  });
});
