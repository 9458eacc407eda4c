// Five hours behind UTC, so that a date taken in the wrong zone shows.
process.env.TZ = 'America/Bogota';

const [ignored, ...alsoIgnored] = require('jest-expo/jest-preset').transformIgnorePatterns;
const transformIgnorePatterns = [
  ignored.replace('(?!(', '(?!(react-redux|@reduxjs/toolkit|immer|'),
  ...alsoIgnored,
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    // Services run in plain Node: under the phone presets, axios does not reach a real server.
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      transformIgnorePatterns,
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.tsx'],
      transformIgnorePatterns,
    })),
  ],
};
