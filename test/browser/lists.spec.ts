import { ACCOUNTS } from '../../dev/stand-in/standIn';
import {
  confirm,
  drill,
  loaded,
  openAllKeywords,
  openOrg,
  openScreen,
  pauseShown,
  search,
  stopTimers,
} from './support/actions';
import { button, checkbox, field, group, heading, radio, row, sheet, shown, tab } from './support/controls';
import { rowNames } from './support/figures';
import { scrollOn } from './support/gestures';
import { listStored } from './support/storage';
import { expect, test } from './support/test';

/** The account "Garden", whose campaigns have spent these amounts. */
function addGarden(standIn, spends: Record<string, string>) {
  const account = standIn.addAccount({ name: 'Garden' });
  const figures = (spend) => ({ [account.date(1)]: { spend, impressions: 9, taps: 1 } });
  for (const [name, spend] of Object.entries(spends)) account.addCampaign({ name, figures: figures(spend) });
  const idOf = (name) => account.campaigns.find({ name }).id;
  return {
    account,
    pause: (name) => account.campaigns.edit(idOf(name), { status: 'PAUSED' }),
    spendMore: (name, spend) => account.addAdGroup({ campaignId: idOf(name), figures: figures(spend) }),
  };
}

async function scrollBy(page, distance) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}

test('all 120 campaigns are listed, idle ones too, about a screenful at a time', async ({
  page,
  standIn,
}) => {
  const unseen = new Set(
    standIn
      .account(ACCOUNTS.large)
      .campaigns.list()
      .map(({ name }) => name),
  );
  await openOrg(page, standIn, 'Northlight Studio');
  await expect(heading(page, '120 campaigns')).toBeVisible();
  await expect(button(page, /10 of 113 checked/)).toBeVisible();

  let mostMounted = 0;
  const lookFurther = async () => {
    const names = await rowNames(page);
    mostMounted = Math.max(mostMounted, names.length);
    names.forEach((name) => unseen.delete(name));
    // A row that is passed over between two looks is met the next time round.
    await scrollOn(page, 1);
    return unseen.size;
  };
  await expect.poll(lookFurther, { intervals: [20], timeout: 90_000 }).toBe(0);

  expect(mostMounted).toBeLessThan(20);
  await search(page, 'Pennywell KZ Budgeting');
  await expect(group(page, 'Spend, 0.00 USD')).toHaveCount(1);
});

test('a list can be searched, sorted and filtered, and Select all takes what is shown', async ({
  page,
  standIn,
}) => {
  const { account, pause } = addGarden(standIn, {
    'Café Nord': '5',
    Moss: '30',
    'Cafe Süd': '20',
    'Café Ost': '1',
  });
  pause('Café Ost');
  await openOrg(page, standIn, 'Garden');
  await expect.poll(() => rowNames(page)).toEqual(['Moss', 'Cafe Süd', 'Café Nord', 'Café Ost']);

  await button(page, 'Search').click();
  await field(page, 'Search by name').pressSequentially('CAFÉ');
  await button(page, 'Sort and filter').click();
  for (const name of ['Lowest first', 'Enabled']) await page.getByRole('radio', { name }).click();
  await button(page, 'Done').click();
  await expect(heading(page, '2 of 4 campaigns')).toBeVisible();
  await expect.poll(() => rowNames(page)).toEqual(['Café Nord', 'Cafe Süd']);

  await button(page, 'Select').click();
  await expect(tab(page, /^Settings/)).toBeHidden();
  await button(page, 'Select all').click();
  await button(page, 'Pause selected').click();
  await confirm(page);

  await expect
    .poll(() => account.campaigns.list({ status: 'ENABLED' }).map(({ name }) => name))
    .toEqual(['Moss']);
  await expect(tab(page, /^Settings/)).toBeVisible();
});

test('a tick outlasts the search that hides its row', async ({ page, standIn }) => {
  const { account } = addGarden(standIn, { Ash: '40', Birch: '30', Cedar: '20' });
  await openOrg(page, standIn, 'Garden');
  await loaded(page);
  await button(page, 'Select').click();
  await checkbox(page, 'Ash').click();
  await button(page, 'Search').click();
  await field(page, 'Search by name').fill('cedar');
  await expect(heading(page, '1 selected, 1 hidden')).toBeVisible();
  await button(page, 'Select all').click();
  await expect(heading(page, '2 selected, 1 hidden')).toBeVisible();

  await button(page, 'Pause selected').click();
  await expect(sheet(page)).toContainText(/Pause 2 campaigns.*Ash.*Cedar/);
  await confirm(page);

  await expect
    .poll(() => account.campaigns.list({ status: 'ENABLED' }).map(({ name }) => name))
    .toEqual(['Birch']);
});

test('new figures do not move rows while the list is scrolled down', async ({ page, standIn }) => {
  const { spendMore } = addGarden(standIn, { Ash: '40', Birch: '30', Cedar: '20', Elm: '10' });
  await openOrg(page, standIn, 'Garden');
  await expect(group(page, 'Total spend, 100.00 EUR')).toBeVisible();

  const slow = standIn.inject({
    match: { path: '/reports/apps/campaigns/query' },
    times: Infinity,
    fault: { type: 'hold-request' },
  });
  await button(page, 'Refresh').click();
  await scrollBy(page, 250);
  await expect(group(page, /^Total spend/)).not.toBeInViewport();
  await slow.reached;
  spendMore('Cedar', '70');
  standIn.clearFaults();

  await expect(group(page, 'Spend, 90.00 EUR')).toBeVisible();
  expect(await rowNames(page)).toEqual(['Ash', 'Birch', 'Cedar', 'Elm']);

  await scrollBy(page, -250);
  await expect.poll(() => rowNames(page)).toEqual(['Cedar', 'Ash', 'Birch', 'Elm']);
});

test('Search Match has a row among the keywords, which opens its terms', async ({ page, standIn }) => {
  await openOrg(page, standIn);
  await drill(page, ['Pennywell Discovery']);
  await expect(page.getByText('savings goals', { exact: true })).toBeVisible();
  await drill(page, ['Automated']);

  await row(page, 'Search Match').click();
  await heading(page, /^\d+ search terms$/).waitFor();
  await search(page, 'low-volume');

  await expect(heading(page, /^1 of \d+ search terms$/)).toBeVisible();
  await expect(button(page, 'Low-volume terms, Automatic · Search Match')).toBeVisible();
  await expect(button(page, 'Exclude')).toBeHidden();
});

test('All keywords shows its progress, and names a campaign that failed', async ({ page, standIn }) => {
  const { id } = standIn.account(ACCOUNTS.typical).campaigns.find({ name: 'Pennywell Brand' });
  standIn.inject({
    match: {
      path: '/reports/apps/keywords/query',
      where: ({ body }) => JSON.stringify(body).includes(String(id)),
    },
    times: Infinity,
    fault: { type: 'error', status: 500 },
  });
  await openOrg(page, standIn);

  await button(page, 'All keywords').click();

  await expect(page.getByRole('alert')).toContainText('Could not load Pennywell Brand');
  await expect(page.getByRole('progressbar', { name: '8 of 9 campaigns' })).toBeVisible();
  await expect(button(page, 'Pause budget planner')).toBeVisible();
  await expect(shown(page, 'Pennywell US Generic › Budgeting Core').first()).toBeVisible();
});

test('on All keywords, Show all clears both the search and the filter', async ({ page, standIn }) => {
  await openOrg(page, standIn);
  await openAllKeywords(page);
  await radio(page, /^Paused/).click();
  await expect(row(page, 'debt payoff')).toBeVisible();
  await search(page, 'knitting');

  await button(page, 'Show all').click();

  await expect(field(page, 'Search by name')).toBeHidden();
  await expect(radio(page, /^All/)).toBeChecked();
  await expect(row(page, 'budget planner')).toBeVisible();
});

test('findings of both levels can be paused together', async ({ page, standIn }) => {
  await openOrg(page, standIn);
  await openScreen(page, '4 need attention', 'Needs attention');

  await pauseShown(page);
  await confirm(page);

  await expect(heading(page, 'Nothing needs attention')).toBeVisible();
});

test('an organization with no campaigns offers Create', async ({ page, standIn }) => {
  await openOrg(page, standIn, 'Blank Slate', { premium: true });
  await expect(heading(page, 'No campaigns yet')).toBeVisible();
  await expect(group(page, /^Total spend/)).toHaveCount(0);

  await button(page, 'Create').click();

  await expect(page.getByRole('tab', { name: /^Create/, selected: true })).toBeVisible();
});

test('an idle ad group has no search terms for the period', async ({ page, standIn }) => {
  const { account } = addGarden(standIn, {});
  account.addAdGroup({ campaignId: account.addCampaign({ name: 'Spring' }).id, name: 'Main' });
  await openOrg(page, standIn, 'Garden');
  await drill(page, ['Spring']);
  await expect(shown(page, 'Not running. It has no keywords, and Search Match is off.')).toBeVisible();

  await drill(page, ['Main']);
  await button(page, 'Search terms').click();

  await expect(heading(page, 'No search terms for this period')).toBeVisible();
});

test('a search typed while the list is still measuring its rows throws nothing', async ({
  page,
  standIn,
}) => {
  addGarden(standIn, { Ash: '40', Birch: '30' });
  await openOrg(page, standIn, 'Garden');
  await loaded(page);

  await search(page, 'Oak');
  // A browser reports a new row's size from a timer. Held back, it comes after the search has moved the row.
  await stopTimers(page);
  await field(page, 'Search by name').fill('h');
  await page.screenshot();
  await field(page, 'Search by name').fill('ch');
  await page.clock.runFor(100);
  await page.clock.resume();
  await row(page, 'Birch').click();

  await expect(heading(page, 'Birch')).toBeVisible();
});

test('a swipe that is taken back uncovers Pause, and proposes nothing', async ({ page, standIn }) => {
  addGarden(standIn, { Ash: '40' });
  await openOrg(page, standIn, 'Garden');
  await loaded(page);
  const tile = page.getByText('Pause', { exact: true });
  await row(page, 'Ash').hover();
  const { y } = await row(page, 'Ash').boundingBox();

  await page.mouse.move(200, y + 20);
  await page.mouse.down();
  await page.mouse.move(60, y + 20, { steps: 12 });
  await expect(tile).toBeVisible();
  await page.mouse.move(180, y + 20, { steps: 12 });
  await page.mouse.up();

  await expect(tile).toBeHidden();
  await expect(sheet(page)).toBeHidden();
});

test('a report that Apple cuts short says so, and gives no total', async ({ page, standIn }) => {
  const [{ id }] = standIn.account(ACCOUNTS.typical).campaigns.list();
  const rows = [{ metadata: { id }, totalMetrics: { localSpend: { amount: '4', currency: 'USD' } } }];
  standIn.inject({
    match: { path: '/reports/apps/campaigns/query' },
    times: Infinity,
    fault: { type: 'reply', body: { result: { rows }, pagination: { totalCount: 2 } } },
  });
  await openOrg(page, standIn);

  await expect(shown(page, 'This list is incomplete')).toBeVisible();
  await expect(group(page, 'Spend, 4.00 USD')).toBeVisible();
  await expect(group(page, /^Total spend, \d/)).toBeHidden();
});

test('offline, a list that was too long to save whole says so', async ({ page, standIn, context }) => {
  const path = ['Pennywell Worldwide', 'Long Tail'];
  await openOrg(page, standIn, 'Northlight Studio');
  await drill(page, path);
  await expect(heading(page, '5,000 keywords')).toBeVisible();
  await expect(shown(page, 'Only the top spenders')).toBeHidden();
  await listStored(page, 'keyword');

  standIn.inject({ match: {}, fault: { type: 'unreachable' } });
  await page.reload();
  await group(page, /^Total spend, \d/).waitFor();
  await context.setOffline(true);
  await drill(page, path);

  await expect(shown(page, 'Only the top spenders of this long list are saved.')).toBeVisible();
});
