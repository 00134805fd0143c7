import { openPath } from '../../../test/browser/support/actions';
import {
  button,
  field,
  heading,
  readyToConfirm,
  row,
  said,
  shown,
} from '../../../test/browser/support/controls';
import { AD_GROUP, CAMPAIGN, KEYWORD } from '../../../test/browser/support/samples';
import type { Walker } from '../walker';

export async function bidding({ page, standIn, tap, stop }: Walker): Promise<void> {
  await openPath(page, standIn);
  await button(page, '4 need attention').waitFor();
  await tap('All keywords', row(page, KEYWORD), '+20%');
  await stop('bid', button(page, 'Apply'));
  await tap('Apply');
  await stop('confirm-bid', readyToConfirm(page));
  await tap('Cancel');
  await field(page, 'New bid').fill('1,500');
  await tap('Apply');
  await stop('bid-unclear', said(page, 'could mean thousands'));
  await tap('Close');
  await stop('discard', button(page, 'Discard'));
}

export async function editing({ page, standIn, tap, stop }: Walker): Promise<void> {
  await openPath(page, standIn);
  await tap(row(page, CAMPAIGN), 'Edit');
  await stop('edit-campaign', field(page, 'Daily budget'));
  await field(page, 'Daily budget').fill('0.95');
  await tap('Save');
  await stop('edit-campaign-problem', shown(page, 'Check the daily budget.'));
  await field(page, 'Daily budget').fill('130');
  await tap('Save');
  await stop('confirm-budget', readyToConfirm(page));
  standIn.inject({
    match: { method: 'PUT' },
    fault: { type: 'error', status: 400, message: 'The daily budget is over this account’s limit.' },
  });
  await tap('Confirm');
  await stop('edit-refused', shown(page, 'over this account’s limit'));
  await tap('Back', 'Discard', row(page, AD_GROUP), 'Edit');
  await stop('edit-ad-group', field(page, 'Default bid'));
  await tap(button(page, /^Placement/));
  await stop('placement', button(page, 'Apply'));
}

export async function automatedBidding({ page, standIn, tap, scrollTo, stop }: Walker): Promise<void> {
  await openPath(page, standIn);
  await tap(row(page, 'Pennywell Discovery'), 'Edit');
  await scrollTo(field(page, 'Target CPA'));
  await stop('edit-automated-campaign', field(page, 'Target CPA'));
  await tap('Back', row(page, 'Savings Themes'), row(page, 'savings goals'));
  await stop('automated-keyword', heading(page, 'savings goals'));
}

export async function excluding({ page, standIn, tap, stop }: Walker): Promise<void> {
  await openPath(page, standIn);
  await tap(row(page, CAMPAIGN), 'Negatives');
  await stop('negatives', button(page, 'Remove jobs'));
  await tap('Add negative keyword');
  await stop('add-negative', button(page, 'Apply'));
  await tap('Close', 'Remove jobs');
  await stop('confirm-remove-negative', readyToConfirm(page));
  await tap('Cancel', 'Back', row(page, AD_GROUP), 'Search terms', 'Add as keyword');
  await stop('add-keyword', heading(page, 'Add as keyword'));
  await tap('Close', 'Exclude');
  await stop('exclude-term', heading(page, 'Exclude search term'));
  await tap('Apply');
  await stop('confirm-exclude', readyToConfirm(page));
}
