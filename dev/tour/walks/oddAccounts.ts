import { openOrg, openTab } from '../../../test/browser/support/actions';
import {
  button,
  field,
  group,
  heading,
  readyToConfirm,
  row,
  shown,
  toast,
} from '../../../test/browser/support/controls';
import { setStore } from '../../../test/browser/support/storage';
import type { Walker } from '../walker';

/** A campaign with a 200-character name, which spends about 98,765,432 IDR a week. */
export async function longNames({ page, standIn, tap, scrollTo, stop }: Walker): Promise<void> {
  const campaign = button(page, /^Pennywell Indonesia/);
  await openOrg(page, standIn, 'Nusantara Digital', { premium: true });
  await stop('long-campaigns', group(page, /^Total spend, \d/));
  await scrollTo(campaign);
  await stop('long-row', campaign);
  await tap(campaign);
  await stop('long-campaign', page.getByRole('img', { name: /^Daily spend chart/ }));
  await tap(row(page, 'Keuangan'), row(page, 'catatan keuangan'), '+20%');
  await stop('long-bid', button(page, 'Apply'));
  await tap('Close', 'Back', 'Edit');
  await field(page, 'Daily budget').fill('98765432');
  await tap('Save');
  await stop('long-confirm-budget', readyToConfirm(page));
  await tap('Cancel', 'Back', 'Discard', button(page, /^Pause Pennywell Indonesia/));
  await stop('long-confirm-pause', readyToConfirm(page));
  await tap('Confirm');
  await stop('long-paused', toast(page, 'Paused'));
  await page.reload();
  await tap('Activity');
  await stop('long-activity', shown(page, 'Applied'));
}

export async function mixedCurrencies({ page, standIn, tap, stop }: Walker): Promise<void> {
  await openOrg(page, standIn, 'Wayfarer Labs');
  await stop('mixed-currencies', group(page, /^Spend, \d/));
  await tap('Pause all');
  await stop('mixed-pause-all', readyToConfirm(page));
}

export async function readOnly({ page, standIn, tap, stop }: Walker): Promise<void> {
  await openOrg(page, standIn, 'Harbor Client', { premium: true });
  await openTab(page, 'Create');
  await stop('read-only-create', heading(page, 'You cannot create campaigns here'));
  await openTab(page, 'Campaigns');
  await tap('Pause Stridelog US');
  await stop('read-only', toast(page, /read.only/i));
}

export async function emptyAccount({ page, standIn, tap, stop }: Walker): Promise<void> {
  await openOrg(page, standIn, 'Blank Slate');
  await stop('campaigns-empty', heading(page, 'No campaigns yet'));
  await tap('All keywords');
  await stop('all-keywords-empty', heading(page, /^No keywords/));
  await tap('Back', 'Activity');
  await stop('activity-empty', heading(page, 'No changes yet'));
  await tap('Back', 'Create', button(page, /^Unlock/));
  await button(page, 'Next').waitFor();
  // A refund, which the app learns of when it returns to the front.
  await setStore(page, { owned: false });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await stop('create-locked', button(page, 'Get Premium'));
}
