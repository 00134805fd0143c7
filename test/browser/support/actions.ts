import { expect, type Locator, type Page } from '@playwright/test';
import type { StandIn } from './test';

const credentialBoxes = {
  clientId: 'Client ID',
  teamId: 'Team ID',
  keyId: 'Key ID',
  privateKeyPem: 'Private key',
};

/** Fills in the Connect screen and submits it. */
export async function connect(page: Page, credentials: Record<keyof typeof credentialBoxes, string>) {
  for (const [field, name] of Object.entries(credentialBoxes)) {
    await page.getByRole('textbox', { name, exact: true }).fill(credentials[field]);
  }
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
}

/** Goes from a new install to an organization's Campaigns tab. */
export async function openOrg(
  page: Page,
  standIn: StandIn,
  name = 'Fernleaf Apps',
  { premium = false } = {},
) {
  if (premium) {
    await page.addInitScript(() => {
      // Only once, so that a refund during the test outlives a reload.
      if (sessionStorage.getItem('premiumGranted')) return;
      sessionStorage.setItem('premiumGranted', 'yes');
      localStorage.setItem('adtiller.dev.billing', '{"owned":true}');
    });
  }
  await page.goto(standIn.url);
  await connect(page, standIn.sampleLogin);
  await row(page, name).click();
  await expect(page.getByRole('tab', { name: /^Campaigns/ })).toBeVisible();
}

/** The main button of an object's or organization's row. "budget" does not find "budget planner". */
export function row(within: Page | Locator, name: string) {
  const literal = name.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
  return within.getByRole('button', { name: new RegExp(`^${literal}(,|$)`) });
}

/** Presses Confirm on the open sheet, once it is enabled. The test asserts the outcome. */
export async function confirm(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Confirm', exact: true }).click();
}

/** Drags a row to the left, which proposes its pause or resume. */
export async function swipe(page: Page, target: Locator) {
  // Hovering waits until the row is in view, still and uncovered.
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const start = { x: x + width - 8, y: y + height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(Math.max(start.x - 180, 0), start.y, { steps: 12 });
  await page.mouse.up();
}

/** Counts taps and swipes from now until the page reloads. Call the result to read the count. */
export async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    window.addEventListener('pointerdown', () => (seen.taps += 1), { capture: true });
    return seen;
  });
  return () => counter.evaluate((seen) => seen.taps);
}
