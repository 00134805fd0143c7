import { ACCOUNTS } from '../../dev/stand-in/standIn';
import { confirm, drill, openOrg, openPath, press } from './support/actions';
import { button, field, heading, picker, radio, said, sentence, sheet, toast } from './support/controls';
import { PUT, writtenBodies } from './support/requests';
import { AD_GROUP, CAMPAIGN } from './support/samples';
import { expect, test } from './support/test';

const usd = (amount) => ({ amount, currency: 'USD' });

async function openEdit(page, standIn, ...path) {
  await openPath(page, standIn, ...path);
  await button(page, 'Edit').click();
}

test('a campaign’s form keeps its text through a Cancel and a refusal, and sends only what changed', async ({
  page,
  standIn,
}) => {
  await openEdit(page, standIn, CAMPAIGN);
  await expect(button(page, 'Save')).toBeDisabled();
  await field(page, 'Name').fill('Pennywell Core');
  await field(page, 'Daily budget').fill('80,60');
  await button(page, 'Save').click();
  await press(page, 'Cancel');

  standIn.inject({ match: PUT, fault: { type: 'error', status: 400, message: 'Not today.' } });
  await button(page, 'Save').click();
  await confirm(page);
  await expect(sheet(page)).toBeHidden();
  await expect(field(page, 'Daily budget')).toHaveValue('80,60');
  await expect(page.getByText(/^Not saved: .*Not today\./)).toBeVisible();

  await button(page, 'Save').click();
  await confirm(page);
  await expect(toast(page, 'Saved Pennywell Core')).toBeVisible();
  await expect(heading(page, 'Pennywell Core')).toBeVisible();
  await expect(sheet(page)).toBeHidden();
  const body = { name: 'Pennywell Core', dailyBudget: { value: usd('80.60') } };
  expect(writtenBodies(standIn)).toEqual([body, body]);
});

test('a form closes once the toast’s Retry has saved it', async ({ page, standIn }) => {
  await openEdit(page, standIn, CAMPAIGN);
  standIn.inject({ match: PUT, fault: { type: 'error', status: 400 } });
  await field(page, 'Name').fill('Pennywell Core');
  await button(page, 'Save').click();
  await confirm(page);
  await expect(sheet(page)).toBeHidden();
  await button(page, 'Retry').click();
  await confirm(page);
  await expect(heading(page, 'Pennywell Core')).toBeVisible();
});

test('a total budget becomes an end date, and the sheet says when a new daily budget moves it', async ({
  page,
  standIn,
}) => {
  await openEdit(page, standIn, CAMPAIGN);
  await field(page, 'Total budget').fill('600');
  await button(page, 'Save').click();
  await expect(said(page, 'Apple enforces that date, not the amount.')).toBeVisible();
  await confirm(page);

  await button(page, 'Edit').click();
  expect(writtenBodies(standIn)).toEqual([{ endTime: expect.any(String) }]);
  await expect(field(page, 'Total budget')).toHaveValue('600.00');
  await field(page, 'Daily budget').fill('70');
  await expect(field(page, 'Total budget')).toHaveValue('700.00');
  await button(page, 'Save').click();
  await expect(said(page, 'moves the total to 700.00 USD')).toBeVisible();
});

test('a target CPA can be changed, and undone', async ({ page, standIn }) => {
  const { campaigns } = standIn.account(ACCOUNTS.typical);
  await openEdit(page, standIn, 'Pennywell Discovery');
  await field(page, 'Target CPA').fill('3');
  await button(page, 'Save').click();
  await confirm(page);
  await expect(sheet(page)).toBeHidden();

  await button(page, 'Undo').click();
  expect(campaigns.find({ name: 'Pennywell Discovery' }).targetCpa).toBe('3.00');
  await expect(sentence(page, "Campaign 'Pennywell Discovery' target CPA 3.00 USD → 2.50 USD")).toBeVisible();
});

test('a problem shows beside its field, and Back asks before dropping the form', async ({
  page,
  standIn,
}) => {
  await openEdit(page, standIn, CAMPAIGN);
  await field(page, 'Daily budget').fill('0.95');
  await field(page, 'Daily budget').blur();
  await expect(page.getByRole('alert')).toContainText('default bid of Budgeting Core, 1.00 USD');

  await button(page, 'Save').click();
  await expect(page.getByText('Check the daily budget.')).toBeVisible();

  await button(page, 'Back').click();
  await press(page, 'Keep editing');
  await expect(field(page, 'Daily budget')).toHaveValue('0.95');
  await button(page, 'Back').click();
  await press(page, 'Discard');
  await expect(heading(page, CAMPAIGN)).toBeVisible();
  expect(writtenBodies(standIn)).toEqual([]);
});

test('an ad group’s form saves its five fields in one request', async ({ page, standIn }) => {
  await openEdit(page, standIn, CAMPAIGN, AD_GROUP);
  await field(page, 'Name').fill('Core');
  await radio(page, 'Paused').click();
  await page.getByRole('switch', { name: 'Search Match' }).click();
  await field(page, 'Default bid').fill('1.1');
  await field(page, 'CPA goal').fill('4');
  await button(page, 'Save').click();
  await confirm(page);

  await expect(heading(page, 'Core')).toBeVisible();
  expect(writtenBodies(standIn)).toHaveLength(1);
  expect(standIn.account(ACCOUNTS.typical).adGroups.find({ name: 'Core' })).toMatchObject({
    status: 'PAUSED',
    searchMatch: true,
    defaultBid: '1.10',
    cpaGoal: '4.00',
  });
});

test('the placement changes for the whole campaign, and leaves the ad group’s form as it was', async ({
  page,
  standIn,
}) => {
  await openEdit(page, standIn, CAMPAIGN, AD_GROUP);
  await field(page, 'Name').fill('Core');
  await button(page, /Placement/).click();
  await picker(page, 'Placement').selectOption('Search tab');
  await press(page, 'Apply');
  await expect(sentence(page, `Campaign '${CAMPAIGN}' placement Search results → Search tab`)).toBeVisible();
  await expect(said(page, 'applies to the whole campaign')).toBeVisible();
  await confirm(page);

  await expect(button(page, /Placement/)).toContainText('Search tab');
  await expect(field(page, 'Name')).toHaveValue('Core');
  expect(writtenBodies(standIn)).toEqual([
    { targeting: { supplyPlacement: { include: ['APPSTORE_SEARCH_TAB'] } } },
  ]);
});

test('Edit offers Premium and carries on to the form, which cannot be saved offline', async ({
  page,
  context,
  standIn,
}) => {
  await openOrg(page, standIn);
  await drill(page, [CAMPAIGN]);
  await button(page, 'Edit').click();
  await press(page, /^Unlock/);
  await field(page, 'Name').fill('Pennywell Core');
  await expect(button(page, 'Save')).toBeEnabled();
  await context.setOffline(true);
  await expect(button(page, 'Save')).toBeDisabled();
});
