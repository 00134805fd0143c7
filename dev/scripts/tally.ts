export interface Tally {
  passed: number;
  failed: number;
}

interface JestReport {
  numPassedTests: number;
  numTotalTests: number;
  numRuntimeErrorTestSuites: number;
}

interface PlaywrightReport {
  stats: { expected: number; unexpected: number; flaky: number; skipped: number };
}

export type Report = JestReport | PlaywrightReport;

function countTests(report: Report): Tally {
  if ('stats' in report) {
    const { expected, unexpected, flaky, skipped } = report.stats;
    return { passed: expected, failed: unexpected + flaky + skipped };
  }
  const passed = report.numPassedTests;
  return { passed, failed: report.numTotalTests - passed + report.numRuntimeErrorTestSuites };
}

/** A skipped test counts as failed, and so does a runner that stops with an error or runs nothing. */
export function tallyRun(exitedCleanly: boolean, report: Report | undefined): Tally {
  const { passed, failed } = report ? countTests(report) : { passed: 0, failed: 0 };
  return { passed, failed: exitedCleanly && passed > 0 ? failed : Math.max(failed, 1) };
}
