// Runs every stage, even after one fails, and adds up their results.
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { hermesRuns, hermesWarning } from '../hermes/binary';
import { projectDir, reportsDir } from './paths';
import { succeeds } from './shell';
import { tallyRun, type Tally } from './tally';

function check(script: string): Tally {
  return succeeds(`npm run ${script}`) ? { passed: 1, failed: 0 } : { passed: 0, failed: 1 };
}

function runTests(name: string, command: (reportFile: string) => string): Tally {
  const file = path.join(reportsDir, `${name}.json`);
  const exitedCleanly = succeeds(command(path.relative(projectDir, file)));
  return tallyRun(exitedCleanly, existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined);
}

function runJest(name: string): Tally {
  return runTests(name, (file) => `npm run test:${name} -- --ci --json --outputFile ${file}`);
}

const stages: Record<string, (name: string) => Tally> = {
  lint: check,
  types: check,
  unit: runJest,
  browser: (name) => runTests(name, () => 'npm run test:browser -- --forbid-only'),
  phone: runJest,
};

rmSync(reportsDir, { recursive: true, force: true });
mkdirSync(reportsDir, { recursive: true });

const total: Tally = { passed: 0, failed: 0 };
const lines: string[] = [];
for (const [name, run] of Object.entries(stages)) {
  const startedAt = Date.now();
  const { passed, failed } = run(name);
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  lines.push(`${failed ? 'FAIL' : 'ok  '} ${name.padEnd(8)} ${passed} of ${passed + failed} in ${seconds} s`);
  total.passed += passed;
  total.failed += failed;
}
if (!hermesRuns) lines.push(hermesWarning);

console.log(`\n${lines.join('\n')}\n\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed === 0 ? 0 : 1;
