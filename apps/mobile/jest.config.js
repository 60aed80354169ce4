const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const TESTS = path.join(__dirname, 'tests');
/** The two phones run the same code but for a few places, whose tests ask which one they are on. */
const platformTests = readdirSync(TESTS, { recursive: true })
  .filter(name => /\.test\.tsx?$/.test(name))
  .filter(name => readFileSync(path.join(TESTS, name), 'utf8').includes('Platform.OS'))
  .map(name => `<rootDir>/tests/${name}`);

/** Tests need Babel for `jest.mock`, and React Native and Expo for their own syntax. These do not. */
const PLAIN_CODE =
  '/((apps|packages)/\\w+/src|node_modules/(@react-navigation|react-native-(chart-kit|svg|screens)))/.*\\.[jt]sx?$';

const project = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch,
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@node-rs/argon2$': '<rootDir>/../server/tests/support/argon2.ts',
    // The browser build, which Jest would pick, answers every request with nothing.
    '^axios$': require.resolve('axios'),
  },
  transform: { [PLAIN_CODE]: '<rootDir>/tests/support/quick-transform.js' },
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', '(?!(nativewind|')
  ),
});

module.exports = {
  projects: [
    project('ios', ['<rootDir>/tests/**/*.test.{ts,tsx}']),
    project('android', platformTests),
  ],
  maxWorkers: '100%',
  // No test measures time, so this only has to catch a hang, even on a busy machine.
  testTimeout: 120_000,
};
