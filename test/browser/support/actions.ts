import type { Page } from '@playwright/test';
import { BILLING_KEY } from '../../../dev/app/billingFake';
import type { Credentials, StandIn } from '../../../dev/stand-in/standIn';
import { shiftDate } from '../../jest/shiftedDate';
import { button, field, heading, orgChip, row, sheet, tab } from './controls';
import { KEYWORD } from './samples';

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
  await button(page, 'Use the sample login').click();
  await row(page, name).click();
  await tab(page, 'Campaigns').waitFor();
}

/** Waits for the screen's rows and figures. Until they are all there, rows move and change places. */
export function loaded(page: Page) {
  const placeholders = page.getByLabel(/^Loading$|, loading$/).filter({ visible: true });
  return placeholders.first().waitFor({ state: 'hidden' });
}

/**
 * Taps these rows in turn, and waits for the screen, sheet or organization that each opens to load.
 * A row navigates a moment after its tap, so straight after a bare click a locator finds the old screen.
 */
export async function drill(page: Page, path: readonly string[]) {
  await loaded(page);
  for (const name of path) {
    await row(page, name).click();
    await heading(page, name).or(sheet(page)).or(orgChip(page, name)).first().waitFor();
    await loaded(page);
  }
}

/** Taps a button, and waits for the screen that it opens to load. */
export async function openScreen(page: Page, name: string, title = name) {
  await button(page, name).click();
  await heading(page, title).waitFor();
  await loaded(page);
}

/** In the typical account. Rows come before their switches, and move up when the progress bar goes. */
export async function openAllKeywords(page: Page) {
  await openScreen(page, 'All keywords');
  await button(page, `Pause ${KEYWORD}`).waitFor();
  await page.getByRole('progressbar', { name: /campaigns$/ }).waitFor({ state: 'hidden' });
}

/** Opens the typical account with Premium, and taps these rows in turn. */
export async function openPath(page: Page, standIn: StandIn, ...path: string[]) {
  await openOrg(page, standIn, undefined, { premium: true });
  await drill(page, path);
}

export function openTab(page: Page, name: 'Campaigns' | 'Create' | 'Settings') {
  return tab(page, new RegExp(`^${name}`)).click();
}

/** Waits for the list to show only the rows that match. */
export async function search(page: Page, text: string) {
  await button(page, 'Search').click();
  await field(page, 'Search by name').fill(text);
  await heading(page, /^\d+ of /).waitFor();
}

/** Proposes pausing every row that the list shows. */
export async function pauseShown(page: Page) {
  for (const name of ['Select', 'Select all', 'Pause selected']) await button(page, name).click();
}

/** A toast covers the header's right side, and a tap there would have to outwait it. */
export function dismissToast(page: Page) {
  return button(page, 'Dismiss message').click();
}

/** Presses a button of the open sheet, once it is enabled. */
export function press(page: Page, name: string | RegExp) {
  return button(sheet(page), name).click();
}

export function confirm(page: Page) {
  return press(page, 'Confirm');
}

/** Sets the phone's and Apple's clocks, which keep ticking. Call it once, before the app loads. */
export async function setClocks(page: Page, standIn: StandIn, instant: string) {
  standIn.setClock(instant);
  await page.addInitScript(shiftDate, Date.parse(instant) - Date.now());
}

export function phoneTime(page: Page) {
  return page.evaluate(() => Date.now());
}

/** Stops the page's timers, until `page.clock` runs or resumes them. The instant must not have passed. */
export async function stopTimers(page: Page) {
  await page.clock.pauseAt((await phoneTime(page)) + 10_000);
}
