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
  // Metro uses every core by itself.
  maxWorkers: 1,
  testTimeout: 900_000,
  verbose: true,
};
