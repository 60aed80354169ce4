import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { addTemplate, scoreButton } from './support/scoring';
import { test } from './support/test';
import { createSchool } from '../apps/server/tests/support';
import { WEB_ROOT } from '../scripts/lib/build.js';

const controlled = (page: Page) =>
  expect.poll(() => page.evaluate('navigator.serviceWorker.controller?.state')).toBe('activated');

const keptPaths = (page: Page) =>
  page.evaluate(async () => {
    const kept = await Promise.all((await caches.keys()).map(name => caches.open(name)));
    const requests = await Promise.all(kept.map(cache => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('with no signal, the app reloads in the middle of an inspection and goes on', async ({
  sprout,
}) => {
  const school = await createSchool(sprout);
  const { principal, classId } = school;
  const template = await addTemplate(school, 2, 1, 5);
  const id = randomUUID();
  const visit = await sprout.open(principal, {
    path: `quality-records/${id}/score?templateId=${template.id}&classId=${classId}`,
    serviceWorker: true,
  });
  const { page, find, see } = visit;
  await controlled(page);
  // The browser's own cache must not stand in for the worker's.
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await sprout.stopListening();

  await scoreButton(visit, 'Item 1', 4).click();
  await see('On this device');
  await page.reload();
  await expect.poll(() => scoreButton(visit, 'Item 1', 4).isChecked()).toBe(true);
  expect(await page.evaluate('[...document.fonts].map(font => font.status)')).not.toContain(
    'error'
  );
  await scoreButton(visit, 'Item 2', 5).click();
  await find('button', 'Submit').click();
  await see(/submitted when you reconnect/);

  // Neither of these has been open before.
  await visit.goto(`classes/${classId}/assessments`);
  await find('button', /^Start with/).click();
  await page.getByRole('radiogroup').first().waitFor();

  await sprout.listenAgain();
  await expect
    .poll(() => principal.api.getQualityRecord({ id }).catch(() => null), { timeout: 40_000 })
    .toMatchObject({ status: 'submitted', percent: 90 });
  const own = /^\/app\/(index\.html$|_expo\/static\/|assets\/)/;
  expect((await keptPaths(page)).filter(kept => !own.test(kept))).toEqual([]);
});

test('a new release is used from the next load, and old ones are dropped', async ({ sprout }) => {
  const { principal } = await createSchool(sprout);
  const { page } = await sprout.open(principal, { serviceWorker: true });
  await controlled(page);
  const [worker, index] = await Promise.all(
    ['service-worker.js', 'index.html'].map(name => readFile(path.join(WEB_ROOT, name), 'utf8'))
  );
  const release = () => page.evaluate('document.body.dataset.release');

  for (const id of ['second', 'third']) {
    sprout.replacedFiles.set('service-worker.js', worker.replace(/"id":"\w+"/, `"id":"${id}"`));
    sprout.replacedFiles.set('index.html', index.replace('<body', `<body data-release="${id}"`));
    await page.goto(`${sprout.url}/app/index.html`);
    expect(await release()).toBe(id);
    await page.evaluate(
      'navigator.serviceWorker.ready.then(worker => worker.update()).then(() => 0)'
    );
    await expect.poll(() => page.evaluate('caches.keys()')).toContain(`sprout-app-${id}`);
    await expect
      .poll(() =>
        page.evaluate('navigator.serviceWorker.ready.then(it => !it.installing && !it.waiting)')
      )
      .toBe(true);
  }
  await expect
    .poll(() => page.evaluate('caches.keys()'))
    .toEqual(['sprout-app-second', 'sprout-app-third']);

  await sprout.stopListening();
  await page.reload();
  expect(await release()).toBe('third');
});

test('over plain HTTP the app runs without a service worker', async ({ sprout }) => {
  const { principal } = await createSchool(sprout);
  const { page, see } = await sprout.open(principal, { madeUpHost: true, serviceWorker: true });
  await see('Your kindergarten');
  expect(page.context().serviceWorkers()).toEqual([]);
});

test('the browser’s Back asks before it drops what was typed in a sheet', async ({ sprout }) => {
  const { principal } = await createSchool(sprout);
  const { page, find } = await sprout.open(principal);
  const back = () => page.evaluate('history.back()');
  await find('button', /^Classes/).click();
  await find('button', 'Add class').click();
  await find('textbox', 'Class name').fill('Maple');

  await back();
  await find('button', 'Keep editing').click();
  expect(await find('textbox', 'Class name').inputValue()).toBe('Maple');
  await expect.poll(() => page.url()).toMatch(/\/classes$/);

  await back();
  await find('button', 'Discard').click();
  await find('textbox', 'Class name').waitFor({ state: 'hidden' });
  await expect.poll(() => page.url()).toMatch(/\/classes$/);
  await back();
  await find('heading', 'Home').waitFor();

  // Between tabs nothing is closed, so the sheet stays as it is.
  await find('tab', 'Me').click();
  await find('button', 'Change name').click();
  await find('textbox', 'Your name').fill('Somebody else');
  await back();
  await expect.poll(() => page.url()).toMatch(/\/home$/);
  expect(await find('textbox', 'Your name').inputValue()).toBe('Somebody else');
});
