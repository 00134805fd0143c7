import { tallyRun } from './tally';

const fromJest = (numPassedTests, numTotalTests, numRuntimeErrorTestSuites = 0) => ({
  numPassedTests,
  numTotalTests,
  numRuntimeErrorTestSuites,
});
const fromPlaywright = (counts) => ({
  stats: { expected: 3, unexpected: 0, flaky: 0, skipped: 0, ...counts },
});

test.each([
  ['a clean Jest run', true, fromJest(3, 3), 3, 0],
  ['a skipped Jest test', true, fromJest(3, 4), 3, 1],
  ['a failure, and a file that did not load', false, fromJest(3, 4, 1), 3, 2],
  ['a run with no tests', true, fromJest(0, 0), 0, 1],
  ['a clean Playwright run', true, fromPlaywright({}), 3, 0],
  ['skipped and flaky browser tests', true, fromPlaywright({ skipped: 1, flaky: 1 }), 3, 2],
  ['a crash after every test passed', false, fromPlaywright({}), 3, 1],
  ['a crash before the report', false, undefined, 0, 1],
])('counts %s', (_, exitedCleanly, report, passed, failed) => {
  expect(tallyRun(exitedCleanly, report)).toEqual({ passed, failed });
});
