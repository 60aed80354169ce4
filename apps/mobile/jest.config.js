const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = platform => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The browser build, which Jest would pick, answers every request with nothing.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', '(?!(nativewind|')
  ),
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // No test measures time, so this only has to catch a hang, even on a busy machine.
  testTimeout: 120_000,
};
