const [ios] = require('../../jest.config').projects;

// Runs makeFixture.ts, which needs the tests' set-up but is not a test.
module.exports = { ...ios, rootDir: '../..', testMatch: ['<rootDir>/test/stored/makeFixture.ts'] };
