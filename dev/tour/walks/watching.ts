import { openOrg } from '../../../test/browser/support/actions';
import { button, field, heading, radio, row, tab } from '../../../test/browser/support/controls';
import { AD_GROUP, CAMPAIGN, KEYWORD } from '../../../test/browser/support/samples';
import type { Walker } from '../walker';

export async function watching({ page, standIn, tap, scrollTo, stop }: Walker): Promise<void> {
  await openOrg(page, standIn);
  await stop('campaigns', button(page, '4 need attention'));
  await tap(tab(page, 'Today'));
  await stop('campaigns-today', page.getByText('Apple can lag'));
  await tap(tab(page, '7d'), '4 need attention');
  await stop('attention', heading(page, '4 items'));
  await tap('Back', 'All keywords');
  await stop('all-keywords', radio(page, 'Needs attention 3'));
  await tap('Sort and filter');
  await stop('sort-and-filter', button(page, 'Done'));
  await tap('Done', 'Search');
  await field(page, 'Search by name').fill('knitting');
  await stop('search-no-match', heading(page, 'Nothing matches'));
  await tap('Back');
  await scrollTo(row(page, 'Sproutly Brazil'));
  await stop('campaigns-idle', row(page, 'Sproutly Brazil'));
}

export async function drillingDown({ page, standIn, tap, scrollTo, stop }: Walker): Promise<void> {
  const chart = page.getByRole('img', { name: /^Daily spend chart/ });
  await openOrg(page, standIn);
  await tap(row(page, CAMPAIGN));
  await stop('campaign', chart);
  await tap(tab(page, 'Today'));
  await stop('campaign-today', page.getByRole('img', { name: /^Hourly spend chart/ }));
  await tap(tab(page, '30d'));
  await stop('campaign-30d', chart);
  await tap(tab(page, '7d'), row(page, AD_GROUP));
  await stop('ad-group', chart);
  await scrollTo(row(page, KEYWORD));
  await stop('keywords', row(page, KEYWORD));
  await tap(`Chart of ${KEYWORD}`);
  await stop('keyword', chart);
  await tap('Back', 'Search terms');
  await stop('search-terms', button(page, 'Exclude'));
  await tap(`Chart of ${KEYWORD}`);
  await stop('search-term', chart);
  await tap(tab(page, 'Today'));
  await stop('search-term-no-chart', page.getByText('Apple has no hourly figures'));
}
