import { availableParallelism } from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/scripts/browser';
import { buildDir, reportsDir } from './dev/scripts/paths';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  tsconfig: 'tsconfig.json',
  outputDir: path.join(buildDir, 'browser-results'),
  reporter: [['list'], ['json', { outputFile: path.join(reportsDir, 'browser.json') }]],
  fullyParallel: true,
  // A test keeps about one core busy. Playwright's default counts cores that a container may not be allowed to use.
  workers: Math.ceil(availableParallelism() * 0.75),
  retries: 0,
  // Long enough for a busy two-core machine. Only a failing test waits them out.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    navigationTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
});
