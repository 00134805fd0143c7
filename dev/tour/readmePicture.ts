import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from '@playwright/test';
import { darkPalette, lightPalette } from '@/theme/palette';
import { projectDir } from '../scripts/paths';
import { DEVICES } from './devices';
import type { Scheme } from './walker';

const PHONES = [
  { walk: 'watching', stop: 'campaigns', scheme: 'light' },
  { walk: 'drillingDown', stop: 'campaign-30d', scheme: 'dark' },
  { walk: 'pausing', stop: 'confirm-pause', scheme: 'light' },
  { walk: 'bidding', stop: 'bid', scheme: 'dark' },
] as const;

export const README_WALKS = PHONES.map(({ walk }) => walk);

const STYLE = `
  body { margin: 0; width: max-content; display: flex; gap: 24px; padding: 28px; background: ${lightPalette.well} }
  div { position: relative; border: 7px solid #111; border-radius: 54px; outline: 2px solid #777; overflow: hidden }
  /* A picture's top row is stretched into the status bar. */
  div { padding-top: 47px; background: top / 200% 100000% }
  img { display: block; width: ${DEVICES.phone.width}px }
  div::before, div::after { content: ''; position: absolute; left: 50%; translate: -50%; border-radius: 20px }
  div::before { top: 10px; width: 110px; height: 30px; background: #111 }
  div::after { bottom: 8px; width: 134px; height: 5px; background: currentColor }`;

/** Sets four of the tour's pictures side by side, each in a phone's outline, as docs/screenshot.png. */
export async function drawReadmePicture(
  browser: Browser,
  fileOf: (stop: string, scheme: Scheme) => string,
): Promise<void> {
  const phones = PHONES.map(({ stop, scheme }) => {
    const { ink } = scheme === 'dark' ? darkPalette : lightPalette;
    const picture = `data:image/png;base64,${readFileSync(fileOf(stop, scheme), 'base64')}`;
    return `<div style="color: ${ink}; background-image: url(${picture})"><img src="${picture}"></div>`;
  });
  const page = await browser.newPage();
  await page.setContent(`<!doctype html><style>${STYLE}</style>${phones.join('')}`);
  await page.locator('body').screenshot({ path: path.join(projectDir, 'docs', 'screenshot.png') });
}
