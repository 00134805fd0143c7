import { ACCOUNTS } from '../../dev/stand-in/standIn';
import { confirm, openOrg, openTab, press } from './support/actions';
import { button, checkbox, field, heading, radio, row, sheet, shown, tab } from './support/controls';
import { writes } from './support/requests';
import { setStore } from './support/storage';
import { expect, test } from './support/test';

const KEYWORDS = ['family budget', 'bill reminder', 'savings jar'];
const NAME = 'Pennywell US CA';

const next = (page) => button(page, 'Next').click();

async function openWizard(page, standIn, org = 'Fernleaf Apps') {
  await openOrg(page, standIn, org, { premium: true });
  await openTab(page, 'Create');
}

async function reachBudget(page) {
  await radio(page, 'Pennywell').click();
  await next(page);
  await checkbox(page, 'United States').click();
  await checkbox(page, 'Canada').click();
  await next(page);
  await field(page, 'Daily budget').fill('20');
}

async function reachKeywords(page) {
  await reachBudget(page);
  await next(page);
  await field(page, 'Default bid').fill('1,10');
  await next(page);
}

async function pasteList(page, list) {
  await button(page, 'Paste a list').click();
  await field(page, 'Keyword list').fill(list);
  await button(page, 'Add keywords').click();
}

async function reachReview(page) {
  await reachKeywords(page);
  await pasteList(page, KEYWORDS.join(', '));
  await next(page);
  await next(page);
}

async function create(page) {
  await button(page, 'Create campaign').click();
  await confirm(page);
}

async function expectDetail(page) {
  await expect(heading(page, NAME)).toBeVisible();
  await expect(row(page, 'Main')).toBeVisible();
  for (const text of KEYWORDS) await expect(shown(page, text).first()).toBeVisible();
}

test('Acceptance check 9: Wizard, Manage Bids', async ({ page, standIn }) => {
  await openWizard(page, standIn);
  await reachKeywords(page);
  await field(page, 'Keyword 1').click();
  await page.keyboard.type(`${KEYWORDS.join('\n')}\n`);
  await radio(page.getByRole('radiogroup', { name: 'Match type of keyword 2' }), 'Broad').click();
  await field(page, 'Bid for keyword 3').fill('1.5');
  await next(page);
  await next(page);
  await expect(field(page, 'Campaign name')).toHaveValue(NAME);
  await button(page, 'Create campaign').click();
  await expect(sheet(page)).toContainText(
    /Paused until you resume it.*United States, Canada.*20\.00 USD.*savings jar.*created paused/,
  );
  expect(writes(standIn)).toEqual([]);
  await confirm(page);

  await expectDetail(page);
  const account = standIn.account(ACCOUNTS.typical);
  const campaign = account.campaigns.find({ name: NAME });
  expect(campaign).toMatchObject({ status: 'PAUSED', countries: ['US', 'CA'], dailyBudget: '20.00' });
  expect(account.adGroups.list({ campaignId: campaign.id })).toMatchObject([{ defaultBid: '1.10' }]);
  expect(account.keywords.list({ campaignId: campaign.id })).toMatchObject([
    { text: 'family budget', matchType: 'EXACT', bid: null },
    { text: 'bill reminder', matchType: 'BROAD', bid: null },
    { text: 'savings jar', matchType: 'EXACT', bid: '1.50' },
  ]);

  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: /^Campaigns/, selected: true })).toBeVisible();
  await openTab(page, 'Create');
  await expect(radio(page, 'Pennywell')).not.toBeChecked();
});

test('Acceptance check 9: Wizard, Maximize Conversions', async ({ page, standIn }) => {
  await openWizard(page, standIn);
  await reachBudget(page);
  await radio(page, 'Maximize Conversions').click();
  await field(page, 'Target CPA').fill('25.00');
  await next(page);
  await expect(
    shown(page, 'The target CPA cannot be more than the daily budget, 20.00 USD.').first(),
  ).toBeVisible();
  await field(page, 'Target CPA').fill('3.50');
  await next(page);
  await expect(field(page, 'Ad group name')).toBeVisible();
  await expect(field(page, 'Default bid')).toHaveCount(0);
  await next(page);
  await pasteList(page, KEYWORDS.join('\n'));
  await expect(field(page, 'Keyword 3')).toBeVisible();
  await expect(field(page, 'Bid for keyword 3')).toHaveCount(0);
  await next(page);
  await next(page);
  await create(page);

  await expectDetail(page);
  await expect(row(page, 'Automated')).toBeVisible();
  expect(standIn.account(ACCOUNTS.typical).campaigns.find({ name: NAME })).toMatchObject({
    status: 'PAUSED',
    strategy: 'MAX_CONVERSIONS',
    targetCpa: '3.50',
  });
});

test('Acceptance check 12: Premium gate', async ({ page, standIn }) => {
  await openOrg(page, standIn);
  await openTab(page, 'Create');
  await expect(page.getByRole('dialog', { name: 'Adtiller Premium' })).toBeVisible();
  await expect(page.getByText('Step 1 of 6')).toHaveCount(0);
  await button(page, /^Unlock/).click();
  await expect(page.getByRole('progressbar', { name: 'Step 1 of 6' })).toBeVisible();
  await expect(radio(page, 'Pennywell')).toBeVisible();
});

test('apps are found in any script, once a failed list has been tried again', async ({ page, standIn }) => {
  const fault = standIn.inject({
    match: { path: '/search/apps' },
    times: Infinity,
    fault: { type: 'error', status: 400, message: 'Search is closed.' },
  });
  await openWizard(page, standIn);
  await expect(page.getByRole('alert')).toContainText('Search is closed.');
  fault.remove();
  await button(page, 'Try again').click();
  await field(page, 'Search apps').fill('полив');
  await expect(page.getByRole('radio')).toHaveAccessibleName('Полив растений');
});

test('only eligible countries are offered, and France needs its answer', async ({ page, standIn }) => {
  await openWizard(page, standIn);
  await radio(page, 'Pennywell').click();
  await next(page);
  await checkbox(page, 'France').click();
  await expect(checkbox(page, 'South Korea')).toHaveCount(0);
  await field(page, 'Search countries').fill('UK');
  await checkbox(page, 'United Kingdom').click();
  await next(page);
  await expect(page.getByRole('alert')).toContainText('Answer the question for France.');
  await radio(page, 'No').click();
  await next(page);
  await expect(field(page, 'Daily budget')).toBeVisible();
});

test('a list pasted into a row becomes rows, duplicates are named, and a 51st is refused', async ({
  page,
  standIn,
}) => {
  const list = (count) => Array.from({ length: count }, (_, index) => `word ${index + 1}`).join('\n');
  await openWizard(page, standIn);
  await reachKeywords(page);
  await field(page, 'Keyword 1').fill('word 1\n\nword 2\nWord 1');
  await expect(page.getByRole('alert')).toContainText(/1 duplicate left out.*‘Word 1’/);
  await expect(field(page, 'Keyword 2')).toHaveValue('word 2');

  await pasteList(page, list(51));
  await expect(sheet(page)).toContainText('at most 50 keywords. This list would make 51.');
  await expect(field(page, 'Keyword list')).toHaveValue(list(51));
  await field(page, 'Keyword list').fill(list(50));
  await button(page, 'Add keywords').click();
  await field(page, 'Keyword 50').click();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('at most 50 keywords');
  await expect(field(page, 'Keyword 51')).toHaveCount(0);
});

test('the draft survives going back, a restart and the end of premium, until it is discarded', async ({
  page,
  standIn,
}) => {
  await openWizard(page, standIn);
  await reachKeywords(page);
  await field(page, 'Keyword 1').fill('family budget');
  await button(page, 'Back').click();
  await page.reload();
  await openTab(page, 'Create');
  await expect(field(page, 'Default bid')).toHaveValue('1,10');

  await setStore(page, { owned: false });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await button(page, 'Dismiss message').click();
  await button(page, 'Get Premium').click();
  await button(page, /^Unlock/).click();
  await next(page);
  await expect(field(page, 'Keyword 1')).toHaveValue('family budget');

  await button(page, 'Start over').click();
  await button(page, 'Discard').click();
  await expect(radio(page, 'Pennywell')).not.toBeChecked();
});

test('a refused keyword keeps the campaign paused, and it can be finished after a restart', async ({
  page,
  standIn,
}) => {
  standIn.inject({
    match: { path: '/keywords/bulk-create' },
    fault: { type: 'partial', failed: [1], message: 'Not allowed.' },
  });
  await openWizard(page, standIn);
  await reachReview(page);
  await checkbox(page, 'Start now').click();
  await create(page);
  await expect(sheet(page)).toContainText(/2 of 3 added\.\s‘bill reminder’: Not allowed\./);
  await expect(button(sheet(page), 'Finish')).toBeVisible();

  await page.reload();
  await openTab(page, 'Create');
  await expect(shown(page, '2 of 3 added.').first()).toBeVisible();
  await button(page, 'Finish').click();
  await expect(checkbox(sheet(page), 'Start now')).not.toBeChecked();
  await confirm(page);
  await expectDetail(page);
  expect(standIn.account(ACCOUNTS.typical).campaigns.list({ name: NAME })).toMatchObject([
    { status: 'PAUSED' },
  ]);
});

test('a refused ad group is corrected, even after its notice was dismissed', async ({ page, standIn }) => {
  standIn.inject({
    match: { path: '/adgroups' },
    fault: { type: 'error', status: 400, message: 'The bid is below the minimum.' },
  });
  await openWizard(page, standIn);
  await reachReview(page);
  await create(page);
  await press(page, 'Close');
  await openTab(page, 'Campaigns');
  await button(page, 'Dismiss notice').click();
  await expect(shown(page, `${NAME} is not finished`)).toHaveCount(0);

  await openTab(page, 'Create');
  await button(page, 'Leave as is').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Edit what is missing').click();
  await field(page, 'Default bid').fill('2');
  await button(page, 'Back').click();
  await button(page, 'Edit what is missing').click();
  await next(page);
  await next(page);
  await button(page, 'Finish').click();
  await expect(sheet(page)).toContainText(/Default bid\s*2\.00 USD/);
  await confirm(page);
  await expectDetail(page);
});

test('a keyword that stops the step is brought into view', async ({ page, standIn }) => {
  const words = Array.from({ length: 30 }, (_, index) => (index === 14 ? 'x'.repeat(81) : `word ${index}`));
  await openWizard(page, standIn);
  await reachKeywords(page);
  await pasteList(page, words.join('\n'));
  await expect(field(page, 'Keyword 15')).not.toBeInViewport();
  await next(page);
  await expect(field(page, 'Keyword 15')).toBeInViewport();
});

test('a creation that ends while the user is elsewhere leaves them there', async ({ page, standIn }) => {
  const held = standIn.inject({ match: { path: '/keywords/bulk-create' }, fault: { type: 'hold-reply' } });
  await openWizard(page, standIn);
  await reachReview(page);
  await create(page);
  await button(page, 'Hide').click();
  await tab(page, /^Settings/).click();
  held.release();
  await expect(page.getByRole('alert')).toContainText(`Created ${NAME}`);
  await expect(page.getByRole('tab', { name: /^Settings/, selected: true })).toBeVisible();
});

test('Review refuses a name that is taken, and creates nothing offline', async ({
  page,
  context,
  standIn,
}) => {
  await openWizard(page, standIn);
  await reachReview(page);
  await field(page, 'Campaign name').fill('pennywell us generic');
  await button(page, 'Create campaign').click();
  await expect(shown(page, 'A campaign named pennywell us generic already exists.').first()).toBeVisible();
  await expect(sheet(page)).toHaveCount(0);
  await context.setOffline(true);
  await expect(button(page, 'Create campaign')).toBeDisabled();
});
