import { ACCOUNTS } from '../../dev/stand-in/standIn';
import { openOrg } from './support/actions';
import { test as base } from './support/test';

export const TOP = 'Pennywell US Generic';
export const PUT = { method: 'PUT' };

export const button = (within, name) => within.getByRole('button', { name, exact: true });
export const toast = (page, text) => page.getByRole('alert').filter({ hasText: text });
export const writes = (standIn) => standIn.requests.filter(({ isWrite }) => isWrite);

/** Starts on the typical account's Campaigns tab, on the free tier. */
export const test = base.extend({
  account: [
    async ({ page, standIn }, provide) => {
      await openOrg(page, standIn);
      await page.getByRole('button', { name: /need attention$/ }).waitFor();
      await provide(standIn.account(ACCOUNTS.typical));
    },
    { auto: true },
  ],
});
