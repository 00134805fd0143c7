import { ACCOUNTS } from '../../../dev/stand-in/standIn';
import { openOrg } from './actions';
import { button } from './controls';
import { test as base } from './test';

/** Starts on the typical account's Campaigns tab, on the free tier, once it has read ahead. */
export const test = base.extend({
  account: [
    async ({ page, standIn }, provide) => {
      await openOrg(page, standIn);
      await button(page, '4 need attention').waitFor();
      await provide(standIn.account(ACCOUNTS.typical));
    },
    { auto: true },
  ],
});
