import type { Page } from '@playwright/test';
import { button } from './account';
import { openOrg, row } from './support/actions';
import type { StandIn } from './support/test';

export const CAMPAIGN = 'Pennywell US Generic';
export const AD_GROUP = 'Budgeting Core';

export const sheet = (page: Page) => page.getByRole('dialog');
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const picker = (page: Page, name: string) => page.getByRole('combobox', { name, exact: true });
export const press = (page: Page, name: string | RegExp) => button(sheet(page), name).click();

/** What a screen reader hears of the change on the confirm sheet. */
export const sentence = (page: Page, name: string) => sheet(page).getByRole('group', { name, exact: true });

/** Text in the sheet that is on top. A form under the confirm sheet is hidden, but still in the page. */
export const said = (page: Page, text: string | RegExp) =>
  sheet(page).getByText(text).filter({ visible: true });

export function writes(standIn: StandIn) {
  return standIn.requests.filter(({ isWrite }) => isWrite).map(({ body }) => body);
}

export async function drill(page: Page, path: string[]) {
  for (const name of path) await row(page, name).click();
}

/** Opens the typical account with Premium, and taps these rows in turn. */
export async function openPath(page: Page, standIn: StandIn, ...path: string[]) {
  await openOrg(page, standIn, undefined, { premium: true });
  await drill(page, path);
}
