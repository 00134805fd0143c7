import type { Page } from '@playwright/test';
import { BILLING_KEY } from '../../../dev/app/billingFake';
import type { Credentials, StandIn } from '../../../dev/stand-in/standIn';
import { button, field, heading, row, sheet, tab } from './controls';

/** Fills in the Connect screen and submits it. */
export async function connect(page: Page, { clientId, teamId, keyId, privateKeyPem }: Credentials) {
  await field(page, 'Client ID').fill(clientId);
  await field(page, 'Team ID').fill(teamId);
  await field(page, 'Key ID').fill(keyId);
  await field(page, 'Private key').fill(privateKeyPem);
  await button(page, 'Connect').click();
}

/** Goes from a new install to an organization's Campaigns tab. */
export async function openOrg(
  page: Page,
  standIn: StandIn,
  name = 'Fernleaf Apps',
  { premium = false } = {},
) {
  if (premium) {
    await page.addInitScript((key) => {
      // Only once, so that a refund during the test outlives a reload.
      if (sessionStorage.getItem('premiumGranted')) return;
      sessionStorage.setItem('premiumGranted', 'yes');
      localStorage.setItem(key, '{"owned":true}');
    }, BILLING_KEY);
  }
  await page.goto(standIn.url);
  await connect(page, standIn.sampleLogin);
  await row(page, name).click();
  await tab(page, 'Campaigns').waitFor();
}

/** Taps these rows in turn, and waits for the screen, sheet or organization that each opens. */
export async function drill(page: Page, path: readonly string[]) {
  for (const name of path) {
    await row(page, name).click();
    await heading(page, name)
      .or(sheet(page))
      .or(button(page, `${name}, switch organization`))
      .first()
      .waitFor();
  }
}

/** Opens the typical account with Premium, and taps these rows in turn. */
export async function openPath(page: Page, standIn: StandIn, ...path: string[]) {
  await openOrg(page, standIn, undefined, { premium: true });
  await drill(page, path);
}

export function openTab(page: Page, name: 'Campaigns' | 'Create' | 'Settings') {
  return tab(page, new RegExp(`^${name}`)).click();
}

/** Presses a button of the open sheet, once it is enabled. */
export function press(page: Page, name: string | RegExp) {
  return button(sheet(page), name).click();
}

export function confirm(page: Page) {
  return press(page, 'Confirm');
}

/** Sets the phone's and Apple's clocks, which keep ticking. */
export async function setClocks(page: Page, standIn: StandIn, instant: string) {
  standIn.setClock(Date.parse(instant));
  await page.clock.setSystemTime(instant);
}
