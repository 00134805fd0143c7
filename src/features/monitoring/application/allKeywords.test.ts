import { sumMetrics } from '@/features/ads/domain/metrics.rules';

import { startApp } from '../../../../test/support/appHarness';
import { ACCOUNT, load, look, reportPath, shownMetrics } from '../../../../test/support/monitoring';
import { keywordReportPart } from '../domain/parts.rules';
import { loadParts } from './parts.thunks';
import { periodChosen } from './view.slice';

const NOON = Date.parse('2027-03-10T20:05:00Z');
const ALL_KEYWORDS = { of: 'allKeywords' };
const spends = ({ lines }) => lines.map((line) => [line.name, line.metrics && shownMetrics(line)[0]]);

/** In each currency, a keyword that spent 1.00 beside Search Match, which spent 5.00. */
async function startMixed(currencies = ['EUR']) {
  const app = await startApp({ now: NOON, prepare: (standIn) => standIn.addAccount() });
  const account = app.standIn.account(app.orgId);
  const spending = (spend) => ({ [account.date(1)]: { spend, impressions: 10, taps: 1 } });
  const [first] = currencies.map((currency) => {
    const campaignId = account.addCampaign({ currency }).id;
    const adGroupId = account.addAdGroup({ campaignId, figures: spending('5.00') }).id;
    return account.addKeyword({ adGroupId, text: 'fern', figures: spending('1.00') });
  });
  const spendMore = (spend) =>
    account.addTerm({ ...first, keywordId: first.id, text: 'ferns', figures: spending(spend) });
  return { app, spendMore };
}

test.each(['TODAY', '7D', '30D'])('for %s, the rows add up to the account’s total', async (period) => {
  const app = await startApp({ now: NOON });
  const { campaigns } = app.standIn.account(app.orgId);
  campaigns.remove(campaigns.find({ name: 'Pennywell Brand' }).id);
  app.dispatch(periodChosen(period));

  const { lines } = await load(app, ALL_KEYWORDS);

  expect(sumMetrics(lines.map(({ metrics }) => metrics))).toEqual(look(app).overview.metrics);
  expect(new Set(lines.map(({ key }) => key)).size).toBe(lines.length);
});

test('Search Match follows the keywords, with a line for each currency', async () => {
  const { app } = await startMixed(['EUR', 'USD']);

  expect(spends(await load(app, ALL_KEYWORDS))).toEqual([
    ['fern', '1.00 EUR'],
    ['fern', '1.00 USD'],
    ['Search Match', '5.00 EUR'],
    ['Search Match', '5.00 USD'],
  ]);
});

test('keywords that failed to load are not taken for Search Match', async () => {
  const { app } = await startMixed(['EUR', 'EUR']);
  app.standIn.inject({ match: { path: reportPath('keywords') }, fault: { type: 'error', status: 500 } });

  expect(spends(await load(app, ALL_KEYWORDS))).toEqual([['fern', '1.00 EUR']]);
});

test('nor is what keywords have spent since they were read', async () => {
  const { app, spendMore } = await startMixed();
  await load(app, ALL_KEYWORDS);
  app.clock.jump(10 * 60_000);
  spendMore('2.00');

  await load(app, ACCOUNT);

  expect(look(app, ALL_KEYWORDS).line('Search Match').metrics).toBeNull();
  expect(spends(await load(app, ALL_KEYWORDS))).toEqual([
    ['fern', '3.00 EUR'],
    ['Search Match', '5.00 EUR'],
  ]);
});

test('keywords read long after the totals do not hide their campaign’s share of Search Match', async () => {
  const { app, spendMore } = await startMixed(['EUR', 'EUR']);
  const [{ ref }] = (await load(app, ALL_KEYWORDS)).lines;
  app.clock.jump(10 * 60_000);
  ['4.00', '3.00'].forEach(spendMore);

  const demand = { orgId: app.orgId, lane: 'screen', maxAge: 0 };
  await app.dispatch(loadParts([keywordReportPart(ref.campaignId, '7D')], demand));

  expect(look(app, ALL_KEYWORDS).line('Search Match').metrics).toBeNull();
});
