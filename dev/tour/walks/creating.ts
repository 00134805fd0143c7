import { openPath, openTab } from '../../../test/browser/support/actions';
import {
  checkbox,
  field,
  heading,
  radio,
  readyToConfirm,
  said,
} from '../../../test/browser/support/controls';
import type { Walker } from '../walker';

export async function creating({ page, standIn, tap, stop }: Walker): Promise<void> {
  await openPath(page, standIn);
  await openTab(page, 'Create');
  await stop('create-app', radio(page, 'Pennywell'));
  await tap(radio(page, 'Pennywell'), 'Next', checkbox(page, 'France'));
  await stop('create-countries', radio(page, 'No'));
  await tap(radio(page, 'No'), 'Next');
  await stop('create-budget', field(page, 'Daily budget'));
  await tap('Next');
  await stop('create-budget-problem', page.getByRole('alert'));
  await field(page, 'Daily budget').fill('20');
  await tap(radio(page, 'Maximize Conversions'));
  await field(page, 'Target CPA').fill('2.50');
  await stop('create-target-cpa', field(page, 'Target CPA'));
  await tap(radio(page, 'Manage Bids'), 'Next');
  await field(page, 'Default bid').fill('1.10');
  await stop('create-ad-group', field(page, 'Default bid'));
  await tap('Next', 'Paste a list');
  await field(page, 'Keyword list').fill('family budget\nbill reminder\nsavings jar');
  await stop('create-paste-list', field(page, 'Keyword list'));
  await tap('Add keywords');
  await stop('create-keywords', field(page, 'Keyword 3'));
  await tap('Next');
  await stop('create-creative', radio(page, 'Couples'));
  await tap('Next');
  await stop('create-review', field(page, 'Campaign name'));
  await tap('Create campaign');
  await stop('confirm-create', readyToConfirm(page));
  standIn.inject({
    match: { path: '/keywords/bulk-create' },
    fault: { type: 'partial', failed: [1], message: 'This keyword is not allowed.' },
  });
  await tap('Confirm');
  await stop('create-result', said(page, /^Finish$/));
  await tap('Close');
  await stop('create-unfinished', heading(page, 'This campaign is not finished'));
}
