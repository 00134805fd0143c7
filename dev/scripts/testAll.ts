// Runs every stage, even after one fails, and adds up their results.
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { hermesRuns, hermesWarning } from '../hermes/binary';
import { projectDir, reportsDir } from './paths';
import { succeeds, succeedsBeside } from './shell';
import { tallyRun, type Tally } from './tally';

interface Stage {
  name: string;
  command: string;
  /** Where its runner leaves the results. Without one, the stage counts as a single test. */
  report?: string;
}

type Result = Tally & { name: string; seconds: number };

const reportOf = (name: string): string => path.join(reportsDir, `${name}.json`);

const check = (name: string): Stage => ({ name, command: `npm run ${name}` });

function inJest(name: string): Stage {
  const report = reportOf(name);
  const command = `npm run test:${name} -- --ci --json --outputFile ${path.relative(projectDir, report)}`;
  return { name, command, report };
}

const browser: Stage = {
  name: 'browser',
  command: 'npm run test:browser -- --forbid-only',
  report: reportOf('browser'),
};

function tallyStage({ report }: Stage, exitedCleanly: boolean): Tally {
  if (!report) return exitedCleanly ? { passed: 1, failed: 0 } : { passed: 0, failed: 1 };
  return tallyRun(exitedCleanly, existsSync(report) ? JSON.parse(readFileSync(report, 'utf8')) : undefined);
}

async function run(stage: Stage, shell: typeof succeeds | typeof succeedsBeside): Promise<Result> {
  const startedAt = Date.now();
  const tally = tallyStage(stage, await shell(stage.command));
  return { ...tally, name: stage.name, seconds: Math.round((Date.now() - startedAt) / 1000) };
}

function lineOf({ name, passed, failed, seconds }: Result): string {
  return `${failed ? 'FAIL' : 'ok  '} ${name.padEnd(8)} ${passed} of ${passed + failed} in ${seconds} s`;
}

async function main(): Promise<void> {
  rmSync(reportsDir, { recursive: true, force: true });
  mkdirSync(reportsDir, { recursive: true });

  // Nothing in these three depends on timing. The other two run the app on real timers, so each runs alone.
  console.log('Running lint, types and the phone checks side by side.');
  const untimed = [check('lint'), check('types'), inJest('phone')];
  const results = await Promise.all(untimed.map((stage) => run(stage, succeedsBeside)));
  for (const stage of [inJest('unit'), browser]) results.push(await run(stage, succeeds));

  const total = (count: keyof Tally): number => results.reduce((sum, result) => sum + result[count], 0);
  console.log(`\n${results.map(lineOf).join('\n')}`);
  if (!hermesRuns) console.log(hermesWarning);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  process.exitCode = total('failed') === 0 ? 0 : 1;
}

void main();
