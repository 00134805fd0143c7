import { ACCOUNTS } from '../../dev/stand-in/standIn';
import { AFTERNOON } from '../jest/shiftedDate';
import { confirm, drill, loaded, openOrg, openScreen, search } from './support/actions';
import { button, group, heading, radio, row, shown, tab } from './support/controls';
import { metricNames, METRICS } from './support/figures';
import { AD_GROUP, CAMPAIGN } from './support/samples';
import { listStored } from './support/storage';
import { expect, test } from './support/test';

const CAMPAIGN_REPORT = '/v1/reports/apps/campaigns/query';

test('Acceptance check 2: Period switch', async ({ page, standIn }) => {
  const account = standIn.account(ACCOUNTS.typical);
  const campaignId = account.campaigns.find({ name: 'Pennywell US Generic' }).id;
  const expectMetrics = async (role, days) => {
    for (const name of metricNames(account.totals({ days, campaignId }))) {
      await expect(page.getByRole(role, { name, exact: true }).first()).toBeVisible();
    }
  };
  await openOrg(page, standIn);

  await tab(page, 'Today').click();
  await expectMetrics('group', 1);
  await expect(page.getByText('Mar 10 · Apple can lag up to 3 hours')).toBeVisible();

  await drill(page, ['Pennywell US Generic']);
  await expectMetrics('radio', 1);
  await expect(page.getByRole('img', { name: /^Hourly spend chart, 16 hours/ })).toBeVisible();

  await tab(page, '30d').click();
  await expectMetrics('radio', 30);
  await expect(
    page.getByRole('img', { name: /^Daily spend chart, 30 days, Tue, Feb 9 to Today/ }),
  ).toBeVisible();
  await expect(page.getByText('Daily budget 60.00 USD')).toBeVisible();

  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: '30d', selected: true })).toBeVisible();
  await expectMetrics('group', 30);
});

test('Acceptance check 3: Zero taps', async ({ page, standIn }) => {
  await openOrg(page, standIn);
  await drill(page, [CAMPAIGN, AD_GROUP]);

  await search(page, 'envelope budgeting');

  await expect(group(page, /^Taps,/)).toHaveCount(1);
  await expect(group(page, /^Taps,/)).toHaveAccessibleName('Taps, 0');
  await expect(group(page, /^Avg CPT,/)).toHaveAccessibleName('Avg CPT, —');
});

async function expectEveryAmountIn(page, currency, chart = true) {
  await expect(
    page
      .getByLabel(/^Spend, \d/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await loaded(page);
  if (chart) {
    await expect(
      page.getByRole('img', { name: new RegExp(`^Daily spend chart.*Highest \\S+ ${currency}`) }),
    ).toBeVisible();
    await expect(page.getByRole('radio')).toHaveCount(METRICS.length);
  }
  const codes = (await page.locator('body').innerText()).match(/\b(USD|EUR|JPY)\b|[$€¥]/g);
  expect([...new Set(codes)]).toEqual([currency]);
}

async function expectCurrencyAllTheWayDown(page, currency, [campaign, adGroup, keyword]) {
  await drill(page, [campaign]);
  await expectEveryAmountIn(page, currency);
  await drill(page, [adGroup]);
  await expectEveryAmountIn(page, currency);
  await button(page, `Chart of ${keyword}`).click();
  await expect(heading(page, /^\d+ search terms?$/)).toBeVisible();
  await expectEveryAmountIn(page, currency);
  await row(page, keyword).click();
  await expect(button(page, `Pause ${keyword}`)).toBeHidden();
  await expectEveryAmountIn(page, currency);
}

test('Acceptance check 4: Currency', async ({ page, standIn }) => {
  const [spend] = metricNames(standIn.account(ACCOUNTS.euro).totals({ days: 7 }), 'EUR');
  await openOrg(page, standIn, 'Fernleaf Europe');

  await expect(page.getByRole('group', { name: `Total ${spend}` })).toBeVisible();
  await expectEveryAmountIn(page, 'EUR', false);
  await expectCurrencyAllTheWayDown(page, 'EUR', [
    'Pennywell DE Generic',
    'Haushaltsbuch Kern',
    'haushaltsbuch',
  ]);
});

test('where currencies differ, each campaign keeps its own and there is no total', async ({
  page,
  standIn,
}) => {
  await openOrg(page, standIn, 'Wayfarer Labs');

  for (const [country, currency] of Object.entries({ JP: 'JPY', DE: 'EUR', US: 'USD' })) {
    await expect(page.getByText('Currencies differ')).toBeVisible();
    await expect(group(page, /^Total spend/)).toBeHidden();
    await expectCurrencyAllTheWayDown(page, currency, [`Stridelog ${country}`, 'Running', 'run tracker']);
    for (let level = 0; level < 4; level++) await button(page, 'Back').click();
  }
});

test('with the phone in Los Angeles and the account in Tokyo, Today is Tokyo’s date', async ({
  page,
  standIn,
}) => {
  await openOrg(page, standIn, 'Kotori Works');

  await tab(page, 'Today').click();

  await expect(page.getByText(/^Mar 11 · Tokyo time/)).toBeVisible();
  await expect(group(page, /^Total spend, [\d,]+ JPY$/)).toBeVisible();
  const ranges = () =>
    standIn.requests.filter(({ path }) => path === CAMPAIGN_REPORT).map(({ body }) => body['timeRange']);
  await expect.poll(ranges).toContainEqual({ start: '2027-03-11', end: '2027-03-11', timeZone: 'ORTZ' });
});

test('the morning check needs no tap, and the wasteful keyword is two away', async ({ page, standIn }) => {
  const [today] = metricNames(standIn.account(ACCOUNTS.typical).totals({ days: 1 }));
  await openOrg(page, standIn);

  await expect(page.getByRole('group', { name: today.replace('Spend', 'Today so far') })).toBeInViewport();
  await expect(button(page, '4 need attention')).toBeInViewport();
  await expect(page.getByText(/^Today [\d.]+ of 60\.00 USD a day$/)).toBeInViewport();
  const lastFigure = () =>
    page
      .getByRole('group', { name: /^Avg CPT/ })
      .evaluateAll((cells) => Math.min(...cells.map((cell) => cell.getBoundingClientRect().bottom)));
  await expect.poll(lastFigure).toBeLessThan((await tab(page, /^Create/).boundingBox()).y);

  await openScreen(page, '4 need attention', 'Needs attention');
  await row(page, 'money manager').click();
  await expect(heading(page, 'money manager')).toBeVisible();
  await expect(shown(page, /USD, \d+ taps, no installs in 7d$/)).toBeVisible();
  await expect(button(page, 'Pause money manager')).toBeEnabled();

  await radio(page, 'Avg CPA, —').click();
  await expect(page.getByRole('img', { name: /^Daily avg CPA chart, 7 days.*No values/ })).toBeVisible();
});

test('a declined card shows once, at the top', async ({ page, standIn }) => {
  standIn.account(ACCOUNTS.typical).profile.systemStatusReasons.push('PAYMENT_DECLINED');
  await openOrg(page, standIn);

  await expect(page.getByText('On hold').first()).toBeVisible();
  await expect(page.getByText(/declined|payment/)).toHaveText([
    'Ads are not running. The account’s card was declined.',
  ]);
});

test('a failed report never shows as zero, and Retry brings the figures', async ({ page, standIn }) => {
  const fault = { type: 'error', status: 500, message: 'Reports are down.' } as const;
  standIn.inject({ match: { path: CAMPAIGN_REPORT }, times: Infinity, fault });
  await openOrg(page, standIn);

  await expect(page.getByRole('alert')).toContainText('Reports are down.');
  await expect(shown(page, /^Partly loaded/)).toBeVisible();
  await expect(button(page, 'Pause Pennywell Brand')).toBeEnabled();
  await expect(group(page, /spend,/i)).toHaveCount(0);
  await expect(page.getByText(/\b0\.00\b/)).toHaveCount(0);

  standIn.clearFaults();
  await button(page, 'Retry').click();
  await expect(group(page, /^Total spend, \d/)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a failed refresh keeps the figures, and says beside their dates how old they are', async ({
  page,
  standIn,
}) => {
  await openOrg(page, standIn);
  await loaded(page);
  const fault = { type: 'error', status: 500, message: 'Reports are down.' } as const;
  standIn.inject({ match: { path: CAMPAIGN_REPORT }, times: Infinity, fault });

  await button(page, 'Refresh').click();
  await expect(shown(page, /^Not refreshed since 3:0\d/)).toBeVisible();
  await expect(group(page, /^Total spend, \d/)).toBeVisible();

  standIn.clearFaults();
  await button(page, 'Retry').click();
  await expect(shown(page, /^Updated 3:0\d/)).toBeVisible();
});

test.describe(() => {
  test.use({ startAt: null });

  test('left open past the account’s midnight, the app never calls yesterday Today', async ({
    page,
    standIn,
  }) => {
    // Playwright's clock, so that the app's timers can be run forward too.
    standIn.setClock(AFTERNOON);
    await page.clock.setSystemTime(AFTERNOON);
    await openOrg(page, standIn);
    await expect(button(page, '4 need attention')).toBeVisible();
    const slow = standIn.inject({
      match: { path: CAMPAIGN_REPORT },
      times: Infinity,
      fault: { type: 'hold-request' },
    });

    standIn.setClock(Date.parse('2027-03-11T08:05:30Z'));
    await page.clock.fastForward('09:00:00');

    await expect(page.getByText('Mar 4 – Mar 10 · Today not included')).toBeVisible();
    await expect(group(page, /^Mar 10 in part, \d/)).toBeVisible();
    await expect(page.getByText(/^Today (so far|\d)|^Yesterday/)).toHaveCount(0);

    await slow.reached;
    slow.release();
    await expect(page.getByText('Mar 5 – Mar 11')).toBeVisible();
    await expect(group(page, /^Today so far, \d/)).toBeVisible();
  });

  test('left open past midnight, Activity moves its changes to Yesterday', async ({ page, standIn }) => {
    standIn.setClock(AFTERNOON);
    await page.clock.setSystemTime(AFTERNOON);
    await openOrg(page, standIn);
    await loaded(page);
    await button(page, 'Pause Pennywell US Generic').click();
    await confirm(page);
    await openScreen(page, 'Activity');
    await expect(heading(page, /^Today$/i)).toBeVisible();

    await page.clock.fastForward('09:00:00');

    await expect(heading(page, /^Yesterday$/i)).toBeVisible();
  });
});

test('Acceptance check 10: Offline', async ({ page, context, standIn }) => {
  const banner = page.getByRole('status').filter({ hasText: /Last updated 3:0\d\sPM/ });
  await openOrg(page, standIn, 'Fernleaf Apps', { premium: true });
  await drill(page, ['Pennywell US Generic']);
  await listStored(page, 'adGroup');

  standIn.inject({ match: {}, fault: { type: 'unreachable' } });
  await page.reload();
  await expect(group(page, /^Total spend, \d/)).toBeVisible();
  await context.setOffline(true);

  await expect(banner).toBeVisible();
  for (const name of ['Pause all', 'Pause Pennywell US Generic'])
    await expect(button(page, name)).toBeDisabled();

  await drill(page, ['Pennywell US Generic']);
  for (const name of ['Pause Budgeting Core', 'Pause Pennywell US Generic', 'Edit'])
    await expect(button(page, name)).toBeDisabled();
  await expect(group(page, /^Spend, \d/).first()).toBeVisible();
  await expect(banner).toBeVisible();

  await button(page, 'Back').click();
  await row(page, 'Pennywell Discovery').click();
  await expect(heading(page, 'Not available offline')).toBeVisible();

  standIn.clearFaults();
  await context.setOffline(false);
  await expect(button(page, 'Pause Savings Themes')).toBeEnabled();
  await expect(banner).toBeHidden();
});
