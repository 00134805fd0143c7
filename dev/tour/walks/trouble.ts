import { openOrg } from '../../../test/browser/support/actions';
import { button, group, heading, row, said, shown } from '../../../test/browser/support/controls';
import { CAMPAIGN } from '../../../test/browser/support/samples';
import type { Walker } from '../walker';

const EVERY_QUERY = { match: { path: /\/query$/ }, times: Infinity };
const OUTAGE = { type: 'error', status: 500, message: 'The service is temporarily unavailable.' } as const;

export async function slowAndFailing({ page, standIn, tap, stop }: Walker): Promise<void> {
  standIn.inject({ ...EVERY_QUERY, fault: { type: 'hold-reply' } });
  await openOrg(page, standIn);
  await stop('campaigns-loading', group(page, 'Total spend, loading'));
  standIn.clearFaults();
  await button(page, '4 need attention').waitFor();

  standIn.inject({ ...EVERY_QUERY, fault: OUTAGE });
  await tap('Refresh');
  await stop('refresh-failed', shown(page, OUTAGE.message));
  await tap(`Pause ${CAMPAIGN}`);
  await stop('check-failed', said(page, OUTAGE.message));
  await tap('Cancel', row(page, CAMPAIGN));
  await stop('campaign-failed', shown(page, OUTAGE.message));
  await tap('Negatives');
  await stop('list-failed', heading(page, 'This could not be loaded'));
  standIn.clearFaults();

  standIn.inject({ ...EVERY_QUERY, fault: { type: 'error', status: 429, retryAfter: 45 } });
  await tap('Back', 'Back', row(page, 'Pennywell Discovery'));
  await stop('rate-limit', shown(page, /Trying again in \d+/));
}

export async function offline({ page, standIn, tap, stop }: Walker): Promise<void> {
  await openOrg(page, standIn);
  await button(page, '4 need attention').waitFor();
  await page.context().setOffline(true);
  await stop('offline', shown(page, 'Last updated'));
  await tap(row(page, CAMPAIGN));
  await stop('offline-campaign', heading(page, CAMPAIGN));
  await tap('Negatives');
  await stop('offline-not-saved', heading(page, 'Not available offline'));
}

export async function crashing({ page, standIn, tap, stop }: Walker): Promise<void> {
  await openOrg(page, standIn);
  // A chart needs this for its axis, and the Campaigns tab does not.
  await page.evaluate(() => Reflect.deleteProperty(Math, 'log10'));
  await tap(row(page, CAMPAIGN));
  await stop('crash', heading(page, 'This could not be shown'));
  await tap('Go back');
  await group(page, /^Total spend, \d/).waitFor();
}
