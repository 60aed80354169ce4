import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect } from 'vitest';

import { uploadIdOf } from '@sprout/core';

import type { Sprout } from './support/sprout';
import { test } from './support/test';
import { createSchool } from '../apps/server/tests/support';

const ITEMS = ['Exits are clear', 'Toys are clean', 'Books are in reach', 'Water is at hand'];

async function inspection(sprout: Sprout) {
  const { principal, kindergartenId, classId } = await createSchool(sprout);
  const { api } = principal;
  const template = await api.createQualityTemplate({
    kindergartenId,
    name: 'Short visit',
    kind: 'inspection',
    dimensions: [{ name: 'Room', items: ITEMS.map(text => ({ id: text, text, maxScore: 5 })) }],
  });
  const id = randomUUID();
  return {
    principal,
    id,
    path: `quality-records/${id}/score?templateId=${template.id}&classId=${classId}`,
    scores: () =>
      api.getQualityRecord({ id }).then(
        ({ scores }) => scores,
        () => []
      ),
  };
}

const choice = (page: Page, item: string, score: number) =>
  page.getByRole('radiogroup', { name: item }).getByRole('radio', { name: String(score) });

test('over plain HTTP, a photo queued offline survives a reload and arrives upright', async ({
  sprout,
}) => {
  const { principal, path, scores } = await inspection(sprout);
  const { page, find, see, cutOffApi, chooseFile } = await sprout.open(principal, {
    path,
    madeUpHost: true,
  });
  expect(await page.evaluate('[typeof crypto.randomUUID, typeof navigator.locks]')).toEqual([
    'undefined',
    'undefined',
  ]);
  const reconnect = await cutOffApi();
  const buffer = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  await choice(page, ITEMS[0], 2).click();
  await find('button', `Photos: ${ITEMS[0]}`).click();
  await chooseFile('Add photo', { name: 'portrait.jpg', mimeType: 'image/jpeg', buffer });
  await find('button', 'Photo 1 of 1').waitFor();
  await see('On this device');
  await page.reload();

  const shownWidth = () =>
    find('button', 'Photo 1 of 1')
      .locator('img')
      .evaluate((image: HTMLImageElement) => image.naturalWidth);
  await expect.poll(shownWidth).toBe(1200);
  expect(await choice(page, ITEMS[0], 2).isChecked()).toBe(true);
  expect(await scores()).toEqual([]);

  await reconnect();
  await see(/^Saved$/);
  const [{ value, photoUrls }] = await scores();
  const { bytes } = await principal.api.getUpload({ id: uploadIdOf(photoUrls[0]) });
  expect([value, photoUrls.length]).toEqual([2, 1]);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 1200, height: 1600 });
  await expect.poll(shownWidth).toBe(320);
});

test('two tabs that score at the same moment lose nothing of each other’s', async ({ sprout }) => {
  const { principal, path, scores } = await inspection(sprout);
  const { page, see, cutOffApi } = await sprout.open(principal, { path, madeUpHost: true });
  const other = await page.context().newPage();
  await other.goto(page.url());
  await choice(other, ITEMS[0], 1).waitFor();
  const reconnect = await cutOffApi();

  const tabs = [page, other, page, other];
  await Promise.all(
    ITEMS.map((item, index) => choice(tabs[index], item, index + 1).dispatchEvent('click'))
  );
  const shownIn = (tab: Page) => tab.getByRole('radio', { checked: true }).allInnerTexts();
  await expect.poll(() => shownIn(page)).toEqual(['1', '2', '3', '4']);
  await expect.poll(() => shownIn(other)).toEqual(['1', '2', '3', '4']);

  await reconnect();
  await see(/^Saved$/);
  await other.getByText(/^Saved$/).waitFor();
  const stored = await scores();
  expect(ITEMS.map(item => stored.find(({ itemId }) => itemId === item)?.value)).toEqual([
    1, 2, 3, 4,
  ]);
  await expect
    .poll(() => Promise.all([page, other].map(shownIn)))
    .toEqual(Array(2).fill(['1', '2', '3', '4']));
});

test('a score changed elsewhere waits under Needs attention, and Submit waits behind it', async ({
  sprout,
}) => {
  const { principal, id, path, scores } = await inspection(sprout);
  const visit = await sprout.open(principal, { path });
  const { page, find, see } = visit;
  await choice(page, ITEMS[0], 3).click();
  await see(/^Saved$/);
  await visit.setOffline(true);
  for (const item of ITEMS) await choice(page, item, 5).click();
  await find('button', 'Submit').click();
  await principal.api.updateQualityRecord({ id, scores: [{ itemId: ITEMS[0], value: 1 }] });

  await visit.setOffline(false);
  await find('button', /1 draft needs attention/).click();
  await see('Score 1');
  await see('Score 5');
  expect((await scores()).map(({ value }) => value)).toEqual([1, 5, 5, 5]);
  expect(await visit.accessibilityFaults()).toEqual([]);

  await find('button', `Use mine: ${ITEMS[0]}`).click();
  await see('Nothing needs your attention');
  await expect
    .poll(() => principal.api.getQualityRecord({ id }))
    .toMatchObject({ status: 'submitted', percent: 100 });
});
