import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const SERVER_TESTS = 'apps/server/tests/**/*.test.ts';
const PROCESS_TESTS = 'apps/server/tests/processes/**/*.test.ts';
/** These open no database, or only SQLite, or test nothing that depends on which it is. */
const ONCE_IS_ENOUGH = [
  'files/**',
  'forms/import/**',
  'backup/refusals.*',
  'cli/{settings,start}.*',
  'db/scrub.*',
  'http/server.*',
  'kernel/{full-disk,outdating}.*',
  'resources/article-text.*',
  'uploads/photos.*',
].map(pattern => `apps/server/tests/${pattern}`);

export default defineConfig({
  test: {
    // No test measures time, so these only have to catch a hang, even on a busy machine.
    testTimeout: 120_000,
    hookTimeout: 180_000,
    setupFiles: ['./vitest.setup.ts'],
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages/core,scripts}/tests/**/*.test.ts', SERVER_TESTS],
          exclude: [PROCESS_TESTS],
        },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: process.env.TEST_DATABASE_URL ? [SERVER_TESTS] : [],
          exclude: [PROCESS_TESTS, ...ONCE_IS_ENOUGH],
        },
      },
      {
        extends: true,
        test: {
          name: 'processes',
          include: process.env.TEST_DATABASE_URL ? [PROCESS_TESTS] : [],
        },
      },
      {
        extends: true,
        // For the app's table of routes.
        resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          exclude: ['e2e/package/**'],
          globalSetup: ['./e2e/support/global-setup.ts'],
          expect: { poll: { timeout: 20_000 } },
        },
      },
      { test: { name: 'package', include: ['e2e/package/*.test.ts'], testTimeout: 1_800_000 } },
    ],
  },
});
