import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { browserOnPath } from './browser';
import { succeeds } from './shell';

function installDebianPackage(): boolean {
  if (!existsSync('/etc/debian_version') || process.getuid?.() !== 0) return false;
  // This fails if any one source cannot be reached, even one that Chromium does not come from.
  succeeds('apt-get update');
  return succeeds('DEBIAN_FRONTEND=noninteractive apt-get install -y --no-install-recommends chromium');
}

const ready =
  browserOnPath() !== undefined ||
  existsSync(chromium.executablePath()) ||
  installDebianPackage() ||
  succeeds('playwright install chromium');

if (!ready) {
  console.error('No browser could be installed. Put Chromium or Google Chrome on the PATH.');
  process.exitCode = 1;
}
