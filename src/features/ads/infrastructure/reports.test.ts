import Big from 'big.js';
import * as v from 'valibot';

import { ACCOUNTS } from '../../../../dev/stand-in/standIn';
import { euros, startRig } from '../../../../test/support/adsRig';
import { sumMetrics } from '../domain/metrics.rules';
import { ReportRowSchema } from '../domain/report.types';

const week = (account) => ({ start: account.date(6), end: account.date(0) });
const spent = (amount, taps = 1) => ({ localSpend: euros(amount), taps });

/** Reads a report whose pages hold these rows. */
async function reportOf(level, pages, more = {}) {
  const { ads, call, account, standIn } = await startRig();
  const pagination = { totalCount: pages.flat().length };
  for (const rows of pages)
    standIn.inject({ fault: { type: 'reply', body: { result: { rows }, pagination } } });
  return ads.report(call, {
    scope: { level, campaignId: 1 },
    range: week(account),
    currency: 'USD',
    ...more,
  });
}

async function sampleReports(orgId) {
  const { ads, standIn, clock } = await startRig({ connected: false });
  // Today's sample figures grow with the time of day.
  const frozen = clock.now();
  standIn.setClock(() => frozen);
  await ads.connect(standIn.sampleLogin);
  const account = standIn.account(orgId);
  const campaignId = account.campaigns.list()[0].id;
  const report = (level, more) =>
    ads.report(
      { orgId, lane: 'screen' },
      { scope: { level, campaignId }, range: week(account), currency: 'XXX', ...more },
    );
  return { account, campaignId, report };
}

test.each(['campaign', 'adGroup', 'searchTerm'])(
  'the %s report adds up, in total and by day',
  async (level) => {
    const { account, campaignId, report } = await sampleReports(ACCOUNTS.typical);
    const { rows, complete } = await report(level, { granularity: 'DAILY' });
    const { spend, impressions, taps, installs } = account.totals({
      days: 7,
      ...(level !== 'campaign' && { campaignId }),
    });
    const expected = {
      spend: { amount: Big(spend).toFixed(), currency: 'USD' },
      impressions,
      taps,
      installs,
    };

    expect(complete).toBe(true);
    expect(v.parse(v.array(ReportRowSchema), rows)).toEqual(rows);
    for (const parts of [rows, rows.flatMap((row) => row.series)]) {
      expect(sumMetrics(parts.map((part) => part.metrics))).toMatchObject(expected);
    }
  },
);

test("a keyword's row has its own figures and its ad group", async () => {
  const { account, report } = await sampleReports(ACCOUNTS.typical);
  const { id, adGroupId, text } = account.keywords.find({ text: 'budget planner' });
  const { taps, installs } = account.totals({ days: 7, keywordId: id });
  const { rows } = await report('keyword');
  expect(rows[0]).toMatchObject({ key: String(id), name: text, adGroupId, metrics: { taps, installs } });
});

test('a window is those rows alone, and a deleted keyword is marked', async () => {
  const { report } = await sampleReports(ACCOUNTS.typical);
  const whole = await report('keyword');
  const part = await report('keyword', { window: { offset: 10, size: 5 } });
  expect(part).toEqual({ rows: whole.rows.slice(10, 15), totalCount: whole.totalCount, complete: false });
  expect(whole.rows.filter((row) => row.deleted)).toMatchObject([{ name: 'cash book' }]);
});

test('each campaign keeps its own currency, hour by hour too', async () => {
  const { account, report } = await sampleReports(ACCOUNTS.mixed);
  const range = { start: account.date(1), end: account.date(0) };
  const { rows } = await report('campaign', { range, granularity: 'HOURLY' });
  expect(rows.map((row) => row.metrics.spend.currency).sort()).toEqual(['EUR', 'JPY', 'USD']);
  expect(rows[0].series[0].at).toMatch(/^\d{4}-\d\d-\d\d \d\d$/);
});

test('a report with no rows and no count is complete and empty', async () => {
  const { ads, call, account, standIn } = await startRig();
  standIn.inject({ fault: { type: 'reply', body: { result: {} } } });
  const request = { scope: { level: 'campaign' }, range: week(account), currency: 'EUR' };
  expect(await ads.report(call, request)).toEqual({ rows: [], totalCount: 0, complete: true });
  expect(standIn.requests).toHaveLength(1);
});

test('idle days are left out, and missing totals are added up from the days', async () => {
  const granularMetrics = [
    { date: '2027-01-01' },
    { date: '2027-01-02', ...spent('1.5', 3), totalAvgCPI: null },
  ];
  const { rows } = await reportOf('campaign', [[{ metadata: { id: 1 }, granularMetrics }]], {
    granularity: 'DAILY',
  });
  const metrics = { spend: euros('1.5'), taps: 3, installs: 0, avgCpt: euros('0.5'), avgCpa: null };
  expect(rows).toMatchObject([{ metrics, series: [{ at: '2027-01-02', metrics }] }]);
});

test("installs and CPA are Apple's Total pair, and an average of nothing is none", async () => {
  const installs = {
    tapInstalls: 4,
    totalInstalls: 5,
    tapInstallCPI: euros('2.3428'),
    totalAvgCPI: euros('1.8743'),
  };
  const totalMetrics = { ...spent('9.3712', 0), cpt: euros('0'), ...installs };
  const { rows } = await reportOf('campaign', [[{ metadata: { id: 1 }, totalMetrics }]]);
  expect(rows[0].metrics).toMatchObject({
    installs: 5,
    tapInstalls: 4,
    avgCpa: euros('1.8743'),
    avgCpt: null,
  });
});

test("a row's currency is from its amounts, then its settings, and only then the request", async () => {
  const yen = { amount: '100', currency: 'JPY' };
  const { rows } = await reportOf('keyword', [
    [
      { metadata: { id: 1, bid: yen }, totalMetrics: spent('1') },
      { metadata: { id: 2, bid: yen }, totalMetrics: { impressions: 9 } },
      { metadata: { id: 3, dailyBudget: { value: yen } }, totalMetrics: { localSpend: { amount: '7' } } },
      { metadata: { id: 4, bid: 'none' }, totalMetrics: { impressions: 9 } },
    ],
  ]);
  expect(rows.map(({ metrics: { spend } }) => `${spend.amount} ${spend.currency}`)).toEqual([
    '1 EUR',
    '0 JPY',
    '7 JPY',
    '0 USD',
  ]);
});

test('an amount in another notation keeps its value, and one that is no number is never zero', async () => {
  const page = ['1.2E+3', 0.25, '1,50'].map((amount, id) => ({
    metadata: { id },
    totalMetrics: spent(amount),
  }));
  const { rows, complete } = await reportOf('campaign', [page]);
  expect(rows.map((row) => row.metrics.spend.amount)).toEqual(['1200', '0.25']);
  expect(complete).toBe(false);
});

describe('search terms', () => {
  const term = (searchTermText, id, searchTermSource, amount, date = '2027-01-02') => ({
    metadata: {
      adGroupId: 5,
      searchTermText,
      searchTermSource,
      keyword: { id, text: 'fern', matchType: 'BROAD' },
    },
    totalMetrics: spent(amount),
    granularMetrics: [{ date, ...spent(amount) }],
  });

  test('one term under two keywords and under Search Match is three rows', async () => {
    const page = [
      term('ferns', 1, 'TARGETED', '2'),
      term('ferns', 2, 'TARGETED', '1'),
      term('ferns', 1, 'AUTO', '0.5'),
    ];
    const { rows } = await reportOf('searchTerm', [page]);
    expect(rows.map((row) => [row.keyword?.id, row.metrics.spend.amount])).toEqual([
      [1, '2'],
      [2, '1'],
      [undefined, '0.5'],
    ]);
  });

  test('rows that share a key in one page are added together', async () => {
    const page = [
      term(null, 1, 'TARGETED', '2'),
      term(null, 1, 'TARGETED', '2'),
      term(null, 1, 'TARGETED', '0.5', '2027-01-01'),
    ];
    expect(await reportOf('searchTerm', [page], { granularity: 'DAILY' })).toMatchObject({
      complete: true,
      rows: [
        {
          name: null,
          metrics: { spend: euros('4.5'), taps: 3, avgCpt: euros('1.5') },
          series: [{ at: '2027-01-01' }, { at: '2027-01-02', metrics: { spend: euros('4') } }],
        },
      ],
    });
  });

  test('in two currencies they stay two rows', async () => {
    const inEuros = term(null, 1, 'TARGETED', '2');
    const inYen = { ...inEuros, totalMetrics: { localSpend: { amount: '300', currency: 'JPY' } } };
    const { rows } = await reportOf('searchTerm', [[inEuros, inYen]]);
    expect(rows.map((row) => row.metrics.spend.amount)).toEqual(['2', '300']);
    expect(rows[0].key).not.toBe(rows[1].key);
  });

  test('a row that turns up on two pages counts once, and the report is incomplete', async () => {
    const tied = term('ferns', 1, 'TARGETED', '2');
    const { rows, complete } = await reportOf('searchTerm', [
      [term('moss', 1, 'TARGETED', '3'), tied],
      [tied],
    ]);
    expect(rows.map((row) => row.metrics.spend.amount)).toEqual(['3', '2']);
    expect(complete).toBe(false);
  });
});
