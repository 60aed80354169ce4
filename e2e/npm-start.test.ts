import { expect, test } from 'vitest';

import { scratchFolder, sproutCommand } from '../apps/server/tests/support/command';
import { ROOT } from '../scripts/lib/process.js';

test('npm start serves the web app, and stopping npm stops the server', async () => {
  const npm = sproutCommand(['npm', '--silent'], ROOT);
  const server = await npm.serve('start', { DATA_DIR: await scratchFolder() });

  const page = await fetch(server.url);
  expect(page.url).toBe(`${server.url}/app/`);
  expect(page.headers.get('content-encoding')).toBe('gzip');
  expect(await page.text()).toContain('<title>Sprout</title>');

  expect((await server.stop()).stderr).toContain('Stopping');
});
