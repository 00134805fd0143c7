import { ACCOUNTS } from '../../dev/stand-in/standIn';
import { confirm, drill, openOrg, openPath, openScreen, press } from './support/actions';
import { button, field, orgChip, picker, row, said, sheet } from './support/controls';
import { writtenBodies } from './support/requests';
import { AD_GROUP, CAMPAIGN } from './support/samples';
import { expect, test } from './support/test';

const TERM = 'budget planner app';
const NEGATIVES_QUERY = { path: '/negative-keywords/query' };
const REFUSAL = { type: 'error', status: 400, message: 'Not today.' };

const entry = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

/** The innermost box that holds both a term's name and its actions. */
function card(page, term) {
  return page
    .locator('div')
    .filter({ has: row(page, term) })
    .filter({ has: button(page, 'Exclude') })
    .last();
}

async function openTerms(page, standIn) {
  await openPath(page, standIn, CAMPAIGN, AD_GROUP);
  await openScreen(page, 'Search terms');
  // The first row's mark can come later, and moves the rows under it.
  await expect(card(page, 'budget planner')).toContainText('Already a keyword');
}

test('Acceptance check 8: Exclude a search term', async ({ page, standIn }) => {
  await openTerms(page, standIn);
  await button(card(page, TERM), 'Exclude').click();
  await picker(page, 'Match type').selectOption('Exact');
  await picker(page, 'Level').selectOption('Campaign');
  await press(page, 'Apply');
  await confirm(page);
  await expect(card(page, TERM)).toContainText('Already excluded');
  expect(standIn.account(ACCOUNTS.typical).negatives.list({ text: TERM })).toMatchObject([
    { matchType: 'EXACT', adGroupId: null },
  ]);

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await openScreen(page, 'Negatives');
  await expect(entry(page, TERM).locator('..')).toContainText('Exact · Campaign level');
});

test('a term that is a keyword is marked, cannot be added twice, and warns before it is excluded', async ({
  page,
  standIn,
}) => {
  await openTerms(page, standIn);
  const term = card(page, 'budget planner');
  await expect(term).toContainText('Already a keyword');
  await expect(card(page, TERM)).not.toContainText('Already');

  await button(term, 'Add as keyword').click();
  await expect(sheet(page).getByRole('alert')).toContainText('Already a keyword in this ad group');
  await press(page, 'Apply');
  await press(page, 'Close');

  await button(term, 'Exclude').click();
  await expect(said(page, 'would block your active keyword ‘budget planner’')).toBeVisible();
  expect(writtenBodies(standIn)).toEqual([]);
  // One query for each level, however many rows ask.
  await expect
    .poll(() => standIn.requests.filter(({ path }) => path.endsWith(NEGATIVES_QUERY.path)))
    .toHaveLength(2);
});

test('after a switch from a USD account, a term is added in EUR to its own ad group', async ({
  page,
  standIn,
}) => {
  await openPath(page, standIn);
  await orgChip(page, 'Fernleaf Apps').click();
  await drill(page, ['Fernleaf Europe', 'Pennywell DE Generic', 'Verträge']);
  await openScreen(page, 'Search terms');
  const text = 'verträge kündigen';
  await button(card(page, text), 'Add as keyword').click();
  await picker(page, 'Match type').selectOption('Broad');
  await field(page, 'Bid').fill('0.80');
  await press(page, 'Apply');
  await expect(said(page, /^0\.80 EUR$/)).toBeVisible();
  await confirm(page);

  await expect(sheet(page)).toBeHidden();
  const adGroupId = standIn.account(ACCOUNTS.euro).adGroups.find({ name: 'Verträge' }).id;
  expect(writtenBodies(standIn)).toMatchObject([
    { items: [{ data: { adGroupId, text, matchType: 'BROAD', bid: { amount: '0.80', currency: 'EUR' } } }] },
  ]);
});

test('an open sheet stays with its term while the list’s rows are handed to others', async ({
  page,
  standIn,
}) => {
  await openTerms(page, standIn);
  const list = await card(page, TERM).evaluateHandle((element) => {
    while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
    return element;
  });
  await button(card(page, TERM), 'Exclude').click();
  await expect(field(page, 'Negative keyword')).toHaveValue(TERM);
  await list.evaluate((element) => (element.scrollTop = 8000));
  await expect(row(page, TERM)).toHaveCount(0);
  // Turning the phone lays the list out again, in two columns.
  await page.setViewportSize({ width: 844, height: 390 });

  await press(page, 'Apply');
  await confirm(page);
  await expect(sheet(page)).toBeHidden();
  expect(writtenBodies(standIn)).toMatchObject([{ text: TERM }]);
});

test('negatives are added and removed at both levels', async ({ page, standIn }) => {
  const { negatives, adGroups } = standIn.account(ACCOUNTS.typical);
  await openPath(page, standIn, CAMPAIGN);
  await openScreen(page, 'Negatives');
  await button(page, 'Remove jobs').click();
  await confirm(page);
  await expect(entry(page, 'jobs')).toHaveCount(0);

  await button(page, 'Add negative keyword').click();
  await field(page, 'Negative keyword').fill(' Free ');
  await press(page, 'Apply');
  await expect(said(page, 'Already excluded.')).toBeVisible();
  await field(page, 'Negative keyword').fill('duck  bills');
  await picker(page, 'Match type').selectOption('Broad');
  await picker(page, 'Level').selectOption('Ad group');
  await picker(page, 'Ad group').selectOption('Bills');
  await press(page, 'Apply');
  await confirm(page);

  await expect(sheet(page)).toBeHidden();
  await expect(entry(page, 'duck bills').locator('..')).toContainText('Broad · Ad group levelBills');
  expect(negatives.find({ text: 'duck bills' }).adGroupId).toBe(adGroups.find({ name: 'Bills' }).id);
  expect(writtenBodies(standIn)).toHaveLength(2);
});

test('a failed look-up of negatives is a failure and not an empty list', async ({ page, standIn }) => {
  const fault = standIn.inject({ match: NEGATIVES_QUERY, times: Infinity, fault: REFUSAL });
  await openPath(page, standIn, CAMPAIGN);
  await openScreen(page, 'Negatives');
  await expect(page.getByRole('alert')).toContainText('Not today.');
  await expect(page.getByText('No negative keywords')).toHaveCount(0);

  await button(page, 'Add negative keyword').click();
  await field(page, 'Negative keyword').fill('free');
  await press(page, 'Apply');
  await expect(said(page, 'Not today.')).toBeVisible();
  fault.remove();
  await press(page, 'Retry');
  await expect(said(page, 'Already excluded.')).toBeVisible();
  await expect(button(page, 'Confirm')).toBeDisabled();
  expect(writtenBodies(standIn)).toEqual([]);
});

test('negatives can be read on the free tier and offline, but not changed', async ({
  page,
  context,
  standIn,
}) => {
  await openOrg(page, standIn);
  await drill(page, [CAMPAIGN, 'Bills']);
  await openScreen(page, 'Negatives');
  await expect(entry(page, 'free')).toBeVisible();
  await expect(entry(page, 'car rental')).toHaveCount(0);

  await context.setOffline(true);
  await expect(page.getByText(/Offline · Last updated/)).toBeVisible();
  await expect(button(page, 'Remove free')).toBeDisabled();
  await expect(button(page, 'Add negative keyword')).toBeDisabled();

  await context.setOffline(false);
  await button(page, 'Remove free').click();
  await expect(button(page, /^Unlock/)).toBeVisible();
});
