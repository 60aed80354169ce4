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

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: {
    alias: [
      { find: /^@node-rs\/argon2$/, replacement: here('apps/server/tests/support/argon2.ts') },
      // For the app's table of routes.
      { find: '@', replacement: here('apps/mobile/src') },
    ],
  },
  test: {
    // No test measures time, so these only have to catch a hang, even on a busy machine.
    testTimeout: 120_000,
    hookTimeout: 180_000,
    // Libraries stay loaded from one file to the next. The set-up file has our own code loaded anew.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    maxWorkers: '100%',
    sequence: { setupFiles: 'list' },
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
          setupFiles: ['./apps/server/tests/support/postgres-setup.ts'],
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
