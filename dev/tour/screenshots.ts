// Takes the tour on each device, and saves a picture of every stop in light and dark.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser } from '@playwright/test';
import { launchOptions } from '../scripts/browser';
import { buildDir, previewDir, projectDir } from '../scripts/paths';
import { startStandIn } from '../stand-in/standIn';
import { DEVICES, type Device } from './devices';
import { drawReadmePicture, README_WALKS } from './readmePicture';
import { TOUR } from './tour';
import { SCHEMES, takeWalk, type Scheme, type Walk } from './walker';

const screenshotsDir = path.join(buildDir, 'screenshots');

const { values: options } = parseArgs({
  options: {
    device: { type: 'string' },
    walk: { type: 'string' },
    scheme: { type: 'string' },
    readme: { type: 'boolean' },
  },
});

/** The entries that a comma-separated list names, or all of them. */
function pick<Value>(all: Record<string, Value>, list: string | undefined): [string, Value][] {
  return (list?.split(',') ?? Object.keys(all)).map((name) => {
    const value = all[name];
    if (!value) throw new Error(`There is no "${name}". Choose from ${Object.keys(all).join(', ')}.`);
    return [name, value];
  });
}

function fileOf(deviceName: string, stop: string, scheme: Scheme): string {
  return path.join(screenshotsDir, `${deviceName}-${scheme}`, `${stop}.png`);
}

async function photograph(
  browser: Browser,
  walk: Walk,
  [deviceName, device]: [string, Device],
  schemes: readonly Scheme[],
): Promise<void> {
  const standIn = await startStandIn({ site: previewDir });
  const page = await browser.newPage({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });
  try {
    await takeWalk(walk, {
      page,
      standIn,
      device,
      schemes,
      look: (stop, scheme) => page.screenshot({ path: fileOf(deviceName, stop, scheme) }),
    });
  } finally {
    await page.close();
    await standIn.close();
  }
}

async function main(): Promise<void> {
  const wanted = options.readme ? { device: 'phone', walk: README_WALKS.join(), scheme: undefined } : options;
  const devices = pick<Device>(DEVICES, wanted.device);
  const walks = pick(TOUR, wanted.walk);
  const schemes = pick(Object.fromEntries(SCHEMES.map((name) => [name, name])), wanted.scheme);

  // Phones do not hint their fonts.
  const args = [...(launchOptions.args ?? []), '--font-render-hinting=none'];
  const browser = await chromium.launch({ ...launchOptions, args });
  for (const device of devices) {
    for (const [name, walk] of walks) {
      console.log(`${device[0]}: ${name}`);
      await photograph(
        browser,
        walk,
        device,
        schemes.map(([, scheme]) => scheme),
      ).catch(fail);
    }
  }
  if (options.readme)
    await drawReadmePicture(browser, (stop, scheme) => fileOf('phone', stop, scheme)).catch(fail);
  await browser.close();
  console.log(`The pictures are in ${path.relative(projectDir, screenshotsDir)}.`);
}

function fail({ message }: Error): void {
  console.error(message);
  process.exitCode = 1;
}

main().catch(fail);
