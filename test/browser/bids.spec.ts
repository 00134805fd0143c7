import { ACCOUNTS } from '../../dev/stand-in/standIn';
import { confirm, drill, openOrg, openPath, press } from './support/actions';
import { button, field, heading, row, said, sentence, sheet, shown } from './support/controls';
import { doubleTap } from './support/gestures';
import { ANY_WRITE, writtenBodies } from './support/requests';
import { AD_GROUP, CAMPAIGN } from './support/samples';
import { expect, test } from './support/test';

const keywordOf = (standIn, text, id = ACCOUNTS.typical) => standIn.account(id).keywords.find({ text });

test('Acceptance check 6: Bid preset', async ({ page, standIn }) => {
  await openPath(page, standIn, CAMPAIGN, AD_GROUP, 'expense tracker');
  await press(page, '+20%');
  await expect(said(page, 'Current 1.00 USD')).toBeVisible();
  await expect(field(page, 'New bid')).toHaveValue('1.20');
  await press(page, 'Apply');
  await expect(sentence(page, "Keyword 'expense tracker' (Exact) bid 1.00 USD → 1.20 USD")).toBeVisible();
  await confirm(page);

  await expect(sheet(page)).toBeHidden();
  await expect(row(page, 'expense tracker')).toContainText('1.20 USD');
  expect(keywordOf(standIn, 'expense tracker').bid).toBe('1.20');
});

test('Acceptance check 7: Bid hidden for automated bidding', async ({ page, standIn }) => {
  await openPath(page, standIn, 'Pennywell Discovery', 'Savings Themes', 'savings goals');
  await expect(heading(page, 'savings goals')).toBeVisible();
  await expect(shown(page, 'Target CPA 2.50 USD')).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Bid' })).toHaveCount(0);
  await expect(field(page, 'New bid')).toHaveCount(0);
});

test('a double tap on Apply confirms nothing, and Cancel keeps the bid that was chosen', async ({
  page,
  standIn,
}) => {
  await openPath(page, standIn, CAMPAIGN, AD_GROUP, 'budget planner');
  await press(page, '+20%');
  // The second tap lands on Confirm.
  await doubleTap(page, button(page, 'Apply'));
  await expect(sentence(page, "Keyword 'budget planner' (Exact) bid 1.20 USD → 1.44 USD")).toBeVisible();
  await expect(button(page, 'Confirm')).toBeEnabled();
  await press(page, 'Cancel');
  await expect(field(page, 'New bid')).toHaveValue('1.44');
  expect(writtenBodies(standIn)).toEqual([]);
});

test('the slider, the presets and the field stay in step, and the chart is one tap away', async ({
  page,
  standIn,
}) => {
  await openPath(page, standIn, CAMPAIGN, AD_GROUP, 'budget planner');
  const slider = page.getByRole('slider', { name: 'Bid' });
  await field(page, 'New bid').fill('1.87');
  await expect(slider).toHaveAttribute('aria-valuetext', '1.87 USD');

  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(389, (await slider.boundingBox()).y + 22, { steps: 12 });
  await page.mouse.up();
  await expect(field(page, 'New bid')).toHaveValue('3.60');

  await press(page, '−10%');
  await press(page, '−10%');
  await expect(field(page, 'New bid')).toHaveValue('1.08');
  await expect(slider).toHaveAttribute('aria-valuetext', '1.08 USD');

  await press(page, 'Chart and search terms');
  await expect(heading(page, 'budget planner')).toBeVisible();
  await expect(sheet(page)).toBeHidden();
});

test('a bid that cannot be used gets its reason, and typed text is not dropped unasked', async ({
  page,
  standIn,
}) => {
  await openPath(page, standIn, CAMPAIGN, AD_GROUP, 'budget planner');
  for (const [typed, reason] of [
    ['1,500', 'could mean thousands or decimals'],
    ['0', 'more than zero'],
    ['60.01', 'more than the daily budget, 60.00 USD'],
  ]) {
    await field(page, 'New bid').fill(typed);
    await press(page, 'Apply');
    await expect(sheet(page).getByRole('alert')).toContainText(reason);
  }

  await press(page, 'Close');
  await press(page, 'Keep editing');
  await expect(field(page, 'New bid')).toHaveValue('60.01');
  await press(page, 'Close');
  await press(page, 'Discard');
  await expect(sheet(page)).toBeHidden();
  expect(writtenBodies(standIn)).toEqual([]);
});

test('a refused bid stays typed, and one that Apple answers with "4" shows as 4.00', async ({
  page,
  standIn,
}) => {
  await openPath(page, standIn, CAMPAIGN, AD_GROUP, 'budget planner');
  standIn.inject({ match: ANY_WRITE, fault: { type: 'error', status: 400, message: 'Not today.' } });
  await field(page, 'New bid').fill('4');
  await press(page, 'Apply');
  await expect(said(page, '+233.3%')).toBeVisible();
  await expect(said(page, 'This more than doubles the bid.')).toBeVisible();
  await confirm(page);
  await expect(said(page, 'Not today.')).toBeVisible();
  await expect(field(page, 'New bid')).toHaveValue('4');

  await press(page, 'Apply');
  await confirm(page);
  await expect(row(page, 'budget planner')).toContainText('4.00 USD');
});

test('a bid that was changed elsewhere shows its true old value before it can be confirmed', async ({
  page,
  standIn,
}) => {
  await openPath(page, standIn, CAMPAIGN, AD_GROUP, 'budget planner');
  await press(page, '+20%');
  standIn.account(ACCOUNTS.typical).keywords.edit(keywordOf(standIn, 'budget planner').id, { bid: '2.00' });
  await press(page, 'Apply');
  await expect(sentence(page, "Keyword 'budget planner' (Exact) bid 2.00 USD → 1.44 USD")).toBeVisible();
  await expect(said(page, 'from 1.20 USD to 2.00 USD')).toBeVisible();
  expect(writtenBodies(standIn)).toEqual([]);
});

test('the bid controls go once the campaign turns out to bid automatically', async ({ page, standIn }) => {
  await openPath(page, standIn, CAMPAIGN, AD_GROUP, 'expense tracker');
  await press(page, '+20%');
  const write = standIn.inject({ match: ANY_WRITE, fault: { type: 'hold-request' } });
  await press(page, 'Apply');
  await confirm(page);
  await write.reached;
  const { campaigns } = standIn.account(ACCOUNTS.typical);
  campaigns.edit(campaigns.find({ name: CAMPAIGN }).id, { strategy: 'MAX_CONVERSIONS', targetCpa: '3.00' });
  write.release();

  await expect(said(page, 'Apple left the bid unchanged.')).toBeVisible();
  await expect(said(page, 'Target CPA 3.00 USD')).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Bid' })).toHaveCount(0);
  await press(page, 'Close');
  await expect(row(page, 'expense tracker')).not.toContainText('1.20');
});

test('a keyword with no bid of its own starts from its ad group’s', async ({ page, standIn }) => {
  await page.setViewportSize({ width: 390, height: 1800 });
  await openPath(page, standIn, CAMPAIGN, AD_GROUP, 'spending tracker');
  await expect(said(page, 'Ad group default 1.00 USD')).toBeVisible();
  await press(page, '+20%');
  await press(page, 'Apply');
  await expect(
    sentence(page, "Keyword 'spending tracker' (Exact) bid 1.00 USD (ad group default) → 1.20 USD"),
  ).toBeVisible();
  await expect(said(page, 'keeps its own bid')).toBeVisible();
});

test('on the free tier Apply offers Premium and carries on, and offline it is disabled', async ({
  page,
  context,
  standIn,
}) => {
  await openOrg(page, standIn);
  await drill(page, [CAMPAIGN, AD_GROUP, 'budget planner']);
  await press(page, '−20%');
  await press(page, 'Apply');
  await press(page, /^Unlock/);
  await expect(sentence(page, "Keyword 'budget planner' (Exact) bid 1.20 USD → 0.96 USD")).toBeVisible();

  await press(page, 'Cancel');
  await expect(button(page, 'Apply')).toBeEnabled();
  await context.setOffline(true);
  await expect(button(page, 'Apply')).toBeDisabled();
});

test.describe('in English, in Belgium', () => {
  test.use({ locale: 'en-BE' });

  test('a bid typed as 2,55 is sent as 2.55', async ({ page, standIn }) => {
    const { campaigns } = standIn.account(ACCOUNTS.euro);
    campaigns.edit(campaigns.find({ name: 'Pennywell DE Generic' }).id, { dailyBudget: '500.00' });
    await openOrg(page, standIn, 'Fernleaf Europe', { premium: true });
    await drill(page, ['Pennywell DE Generic', 'Haushaltsbuch Kern', 'haushaltsbuch']);
    await expect(field(page, 'New bid')).toHaveValue('1,00');
    await field(page, 'New bid').fill('2,55');
    await press(page, 'Apply');
    await confirm(page);
    await expect(sheet(page)).toBeHidden();
    expect(keywordOf(standIn, 'haushaltsbuch', ACCOUNTS.euro).bid).toBe('2.55');
  });
});
