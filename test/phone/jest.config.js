const { hermesRuns, hermesWarning } = require('../../dev/hermes/binary');

if (!hermesRuns) console.error(hermesWarning);

// These checks run in plain Node, and look at what the build tools produce.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.check.ts'],
  testPathIgnorePatterns: hermesRuns ? [] : ['\\.hermes\\.check\\.ts$'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['<rootDir>/test/phone/setup.ts'],
  // One exports the bundles, for which Metro starts workers of its own, and one does the rest.
  maxWorkers: 2,
  testTimeout: 900_000,
  verbose: true,
};
