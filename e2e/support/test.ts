import type { Browser } from 'playwright-core';
import { test as base, type TestContext } from 'vitest';

import { launchBrowser } from './browser';
import { type Sprout, startSprout } from './sprout';
import type { Demo } from '../../apps/server/src/demo/types';

const failureName = ({ name, result }: TestContext['task']): string | undefined =>
  result?.state === 'fail' ? `failed-${name.replace(/\W+/g, '-').slice(0, 80)}` : undefined;

const browserTest = base.extend<{ browser: Browser }>({
  browser: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const browser = await launchBrowser();
      await provide(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],
});

/** Gives each test an empty server of its own. */
export const test = browserTest.extend<{ sprout: Sprout }>({
  async sprout({ browser, task }, provide) {
    const sprout = await startSprout(browser);
    await provide(sprout);
    await sprout.endVisits(failureName(task)).finally(sprout.close);
  },
});

/** The tests of a file share one server that holds the demo, so each sees what the last one did. */
export const demoTest = browserTest.extend<{ seeded: [Sprout, Demo]; sprout: Sprout; demo: Demo }>({
  seeded: [
    async ({ browser }, provide) => {
      const sprout = await startSprout(browser);
      await provide([sprout, await sprout.seedDemo()]);
      await sprout.close();
    },
    { scope: 'file' },
  ],
  async sprout({ seeded, task }, provide) {
    const [sprout] = seeded;
    await provide(sprout);
    await sprout.endVisits(failureName(task));
  },
  demo: ({ seeded }, provide) => provide(seeded[1]),
});
