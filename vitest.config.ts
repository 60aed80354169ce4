import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const SERVER_TESTS = 'apps/server/tests/**/*.test.ts';
const PROCESS_TESTS = 'apps/server/tests/processes/**/*.test.ts';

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
          exclude: [PROCESS_TESTS],
        },
      },
      {
        extends: true,
        test: {
          name: 'processes',
          include: process.env.TEST_DATABASE_URL ? [PROCESS_TESTS] : [],
          globalSetup: ['./apps/server/tests/processes/global-setup.ts'],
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
