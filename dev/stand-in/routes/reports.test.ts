import Big from 'big.js';
import { bareClient } from '../bareClient';
import { ACCOUNTS, startStandIn } from '../standIn';

let standIn;

beforeEach(async () => {
  standIn = await startStandIn();
  // An hour that began in the middle of a test would add to today's figures.
  const now = Date.now() + 600_000;
  standIn.setClock(() => now);
});
afterEach(() => standIn.close());

async function reporter(account) {
  const api = await bareClient(standIn, account.id);
  return async (level, { campaignId, granularity, ...rest } = {}) => {
    const { data } = await api.post(`/reports/apps/${level}/query`, {
      timeRange: { start: account.date(6), end: account.date(), timeZone: 'ORTZ', granularity },
      filters: campaignId ? [{ field: 'campaignId', operator: 'EQUALS', value: String(campaignId) }] : [],
      pagination: { pageSize: 5000 },
      ...rest,
    });
    return data.result;
  };
}

function addUp(metrics) {
  const count = (key) => metrics.reduce((total, entry) => total + (entry[key] ?? 0), 0);
  const spend = metrics.reduce((total, entry) => total.plus(entry.localSpend?.amount ?? 0), new Big(0));
  return {
    spend: spend.toFixed(),
    impressions: count('impressions'),
    taps: count('taps'),
    installs: count('totalInstalls'),
  };
}
const totalOf = (rows = []) => addUp(rows.map((row) => row.totalMetrics));

test('figures add up exactly across the four levels', async () => {
  const account = standIn.account(ACCOUNTS.typical);
  const report = await reporter(account);
  const { rows } = await report('campaigns');
  expect(account.totals({ days: 7 })).toMatchObject(totalOf(rows));

  for (const { id: campaignId } of account.campaigns.list({ placement: 'APPSTORE_SEARCH_RESULTS' })) {
    const levels = ['adgroups', 'keywords', 'searchterms'];
    const [groups, keywords, terms] = await Promise.all(levels.map((level) => report(level, { campaignId })));
    const expected = totalOf(rows.filter((row) => row.metadata.id === campaignId));
    expect(totalOf(groups.rows)).toEqual(expected);
    expect(totalOf(terms.rows)).toEqual(expected);
    expect(totalOf(keywords.rows)).toEqual(
      totalOf(terms.rows?.filter((row) => row.metadata.searchTermSource === 'TARGETED')),
    );
  }
});

test.each(['DAILY', 'HOURLY'])(
  '%s figures add up to the total, and none is negative',
  async (granularity) => {
    const report = await reporter(standIn.account(ACCOUNTS.typical));
    const { rows } = await report('campaigns', { granularity });
    expect(rows).toHaveLength(10);
    for (const row of rows) expect(addUp(row.granularMetrics)).toEqual(totalOf([row]));
    expect(JSON.stringify(rows)).not.toMatch(/:"?-\d/);
  },
);

test('chosen figures come back exactly, sparse, sorted and paged', async () => {
  const account = standIn.addAccount();
  const report = await reporter(account);
  const { id: campaignId } = account.addCampaign();
  expect(await report('campaigns')).toEqual({});

  const { id: adGroupId } = account.addAdGroup({ campaignId });
  account.addKeyword({ adGroupId, text: 'idle' });
  for (const spend of ['1.50', '0.3749', '40.00']) {
    account.addKeyword({ adGroupId, text: spend, figures: { [account.date()]: { spend, taps: 3 } } });
  }
  const sorting = [{ field: 'localSpend', order: 'DESC' }];
  const { rows } = await report('keywords', {
    campaignId,
    sorting,
    granularity: 'DAILY',
    pagination: { offset: 1 },
  });
  expect(rows.map((row) => row.totalMetrics.localSpend.amount)).toEqual(['1.5', '0.3749']);
  expect(rows[0].totalMetrics).toMatchObject({ cpt: { amount: '0.5', currency: 'EUR' }, totalAvgCPI: null });
  expect(rows[0].granularMetrics[0]).toEqual({ date: account.date(6) });
});

test("today is the date in the account's zone", () => {
  standIn.setClock('2027-01-07T03:00:00Z');
  expect([ACCOUNTS.typical, ACCOUNTS.yen].map((id) => standIn.account(id).date())).toEqual([
    '2027-01-06',
    '2027-01-07',
  ]);
});
