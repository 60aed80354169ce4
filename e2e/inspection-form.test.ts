import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { addTemplate, scoreButton } from './support/scoring';
import type { Sprout } from './support/sprout';
import { test } from './support/test';
import { isApi, type Visit } from './support/visit';
import { createSchool } from '../apps/server/tests/support';

async function inspection(sprout: Sprout, items: number, groups: number, maxScore: number) {
  const school = await createSchool(sprout);
  const { classId } = school;
  const template = await addTemplate(school, items, groups, maxScore);
  const id = randomUUID();
  const path = `quality-records/${id}/score?templateId=${template.id}&classId=${classId}`;
  return { ...school, api: school.principal.api, template, id, path };
}

/** How far below the top of the list a line is. */
const depthOf = async (visit: Visit, line: string) => {
  const card = await visit.find('group', line).boundingBox();
  const chip = await visit.find('button', /^Dimension 1 /).boundingBox();
  return Math.abs(card!.y - chip!.y - chip!.height);
};

test('an inspection is scored with no signal, survives a restart, and raises an action item', async ({
  sprout,
}) => {
  const { principal, api, id, path } = await inspection(sprout, 4, 2, 10);
  const visit = await sprout.open(principal, { path });
  // The app's own files still load, as they do on a phone.
  await visit.page.route(isApi, route => route.abort());

  await scoreButton(visit, 'Item 1', 5).click();
  await visit.see('Below 60%: raises an action item');
  await visit.find('button', 'Add a note: Item 1').click();
  await visit.find('textbox', 'What you saw').fill('积木 are on the top shelf');
  await visit.find('button', 'Done').click();
  await scoreButton(visit, 'Item 2', 6).click();
  await visit.see('On this device');

  await visit.page.reload();
  await visit.see('2 of 4');
  await visit.see('积木 are on the top shelf');
  await visit.find('button', 'N/A, not applicable: Item 3').click();
  await scoreButton(visit, 'Item 4', 10).click();
  expect(await visit.accessibilityFaults()).toEqual([]);
  await visit.find('button', 'Submit').click();
  await visit.see('It will be submitted when you reconnect.');
  await expect(api.getQualityRecord({ id })).rejects.toMatchObject({ status: 404 });

  await visit.setOffline(true);
  await visit.page.unroute(isApi);
  await visit.setOffline(false);
  await visit.see('70.0%');
  const { actionItems } = await api.getQualityResult({ id });
  expect(actionItems).toMatchObject([{ status: 'open', raterNote: '积木 are on the top shelf' }]);

  await visit.goto('quality');
  await visit.find('tab', 'Action items').click();
  await visit.see('Item 1');
});

test('Submit and the chips reach a line far down a form of 500 items', async ({ sprout }) => {
  const { principal, api, classId, template, id, path } = await inspection(sprout, 500, 10, 5);
  const scores = template.dimensions
    .flatMap(dimension => dimension.items)
    .filter(({ text }) => text !== 'Item 437' && text !== 'Item 468')
    .map(item => ({ itemId: item.id, value: 4 }));
  await api.createQualityRecord({ id, templateId: template.id, classId, scores });
  const visit = await sprout.open(principal, { path });

  await visit.find('button', 'Submit').click();
  await visit.see('2 items are not scored');
  await expect.poll(() => depthOf(visit, 'Item 437')).toBeLessThan(8);
  expect(await visit.find('group', 'Item 437').textContent()).toContain('Score this to submit');

  await visit.find('button', 'Next unscored').click();
  await expect.poll(() => depthOf(visit, 'Item 468')).toBeLessThan(8);
  await visit.page.keyboard.press('3');
  await visit.see('1 item is not scored');

  await visit.find('button', /^Dimension 4 /).click();
  await expect.poll(() => depthOf(visit, 'Item 151')).toBeLessThan(40);
});

test('a score row works by keyboard, and keeps 44 px targets on a 320 px screen', async ({
  sprout,
}) => {
  const { principal, path } = await inspection(sprout, 2, 1, 10);
  const { page, ...visit } = await sprout.open(principal, { path, width: 320 });
  const row = visit.find('radiogroup', 'Item 1');
  const chosen = () => row.getByRole('radio', { checked: true }).allTextContents();

  for (const radio of await row.getByRole('radio').all()) {
    const { x, width, height } = (await radio.boundingBox())!;
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    expect(x + width).toBeLessThan(320);
  }

  await row.getByRole('radio').first().focus();
  const keys = { Space: ['0'], ArrowLeft: ['10'], ArrowDown: ['0'], Digit7: ['7'], Delete: [] };
  for (const [key, expected] of Object.entries(keys)) {
    await page.keyboard.press(key);
    await expect.poll(chosen).toEqual(expected);
  }
  expect(await row.locator('[tabindex="0"]').count()).toBe(1);
});

test('a finger scores by a tap, and never by scrolling or on a submitted record', async ({
  sprout,
}) => {
  const { principal, api, id, path } = await inspection(sprout, 8, 1, 5);
  const visit = await sprout.open(principal, { path, touch: true });
  const devTools = await visit.page.context().newCDPSession(visit.page);
  const chosen = () => visit.page.getByRole('radio', { checked: true }).allTextContents();

  const { x, y } = (await scoreButton(visit, 'Item 3', 1).boundingBox())!;
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...ups: number[]) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: ups.map(up => ({ x: x + 20, y: y + 20 - up })),
    });
  const look = () => scoreButton(visit, 'Item 3', 1).innerHTML();
  const resting = await look();
  const top = async () => (await scoreButton(visit, 'Item 3', 1).boundingBox())!.y;
  await touch('touchStart', 0);
  await expect.poll(look).toContain('bg-action-tint');
  // Chromium drops moves that come faster than it draws, so the finger goes on until it has followed.
  let up = 0;
  const moved = () => touch('touchMove', (up += 20)).then(top);
  await expect.poll(moved).toBeLessThan(y - 80);
  await touch('touchEnd');
  await expect.poll(look).toBe(resting);
  expect(await chosen()).toEqual([]);

  await visit.goto(path);
  for (let item = 1; item <= 8; item++) await scoreButton(visit, `Item ${item}`, 4).tap();
  await visit.find('button', 'Submit').tap();
  await expect.poll(async () => (await api.getQualityRecord({ id })).status).toBe('submitted');

  await visit.goto(path);
  await scoreButton(visit, 'Item 1', 2).tap({ force: true });
  expect(new Set(await chosen())).toEqual(new Set(['4']));
});
