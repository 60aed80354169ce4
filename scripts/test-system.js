import { prepareCheckout } from './lib/checkout.js';
import { findPostgres, withPostgres } from './lib/postgres.js';
import { main, oneByOne, runTool, step } from './lib/process.js';
import { findChromium } from './lib/programs.js';

/** @param {string} url */
const testOnPostgres = url =>
  runTool('vitest', ['run', '--project=postgres', '--project=processes'], {
    env: { TEST_DATABASE_URL: url },
  });

await main(async () => {
  const givenUrl = process.env.TEST_DATABASE_URL;
  // Say what to install before the long set-up, not after it.
  findChromium();
  if (!givenUrl) findPostgres();

  await prepareCheckout();
  await oneByOne([
    () =>
      step('Testing the server on PostgreSQL', () =>
        givenUrl ? testOnPostgres(givenUrl) : withPostgres(testOnPostgres)
      ),
    () => step('Testing in Chromium', () => runTool('vitest', ['run', '--project=browser'])),
  ]);
});
