import { confirm, drill, openAllKeywords, pauseShown, press, search } from './support/actions';
import { button, checkbox, heading, radio, row, sheet, toast } from './support/controls';
import { countTaps } from './support/gestures';
import { PUT, writes } from './support/requests';
import { AD_GROUP, CAMPAIGN } from './support/samples';
import { test } from './support/signedIn';
import { expect } from './support/test';

const BULK = { path: '/keywords/bulk-update' };
const enabled = (account) => account.campaigns.list({ status: 'ENABLED' }).map(({ name }) => name);

/** Waits for the sheet's check too. What is paused before it starts unticked in the set to resume. */
function proposePauseAll(page) {
  return Promise.all([page.waitForResponse('**/v1/campaigns/query'), button(page, 'Pause all').click()]);
}

test('everything is paused in 2 taps, and restored in 2 after a restart', async ({ page, account }) => {
  const before = enabled(account);
  let taps = await countTaps(page);
  await proposePauseAll(page);
  await expect(sheet(page)).toContainText('These 11, and any other enabled campaign in Fernleaf Apps');
  await expect(sheet(page).getByText(/^[\d.]+ USD today$/)).toHaveCount(11);
  await confirm(page);
  await expect(toast(page, 'All paused')).toBeVisible();
  expect([enabled(account), await taps()]).toEqual([[], 2]);

  await page.reload();
  taps = await countTaps(page);
  await button(page, 'Resume these').click();
  await confirm(page);
  await expect(toast(page, '11 resumed')).toBeVisible();
  expect([enabled(account), await taps()]).toEqual([before, 2]);
  await expect(button(page, 'Resume these')).toBeHidden();
});

test('every flagged keyword is paused in 6 taps', async ({ page, standIn, account }) => {
  const taps = await countTaps(page);
  await openAllKeywords(page);
  await radio(page, 'Needs attention 3').click();
  await pauseShown(page);
  await confirm(page);

  await expect(toast(page, '3 paused')).toBeVisible();
  const paused = writes(standIn).flatMap(({ body }) =>
    body.items.map(({ data }) => account.keywords.get(data.id)),
  );
  expect(paused.map(({ text, status }) => `${text} ${status}`).sort()).toEqual([
    'free budget app PAUSED',
    'money manager PAUSED',
    'receipt scanner PAUSED',
  ]);
  expect(await taps()).toBe(6);
});

test('after a reload in the middle of Pause all, it says what may still run and pauses that', async ({
  page,
  standIn,
  account,
}) => {
  const before = enabled(account);
  const stuck = standIn.inject({ match: PUT, skip: 7, times: 4, fault: { type: 'hold-request' } });
  await proposePauseAll(page);
  await confirm(page);
  await expect(sheet(page)).toContainText('7 paused, 4 to go');
  await expect.poll(() => writes(standIn).length).toBe(11);

  await page.reload();
  stuck.remove();
  await expect(page.getByText('4 campaigns may still be running')).toBeVisible();
  await expect(page.getByText('All paused')).toBeHidden();
  await button(page, 'Pause the rest').click();
  await confirm(page);
  await expect(sheet(page)).toBeHidden();
  await expect(button(page, 'Resume these')).toBeVisible();
  expect(enabled(account)).toEqual([]);

  await button(page, 'Resume these').click();
  await confirm(page);
  await expect(toast(page, '11 resumed')).toBeVisible();
  expect(enabled(account)).toEqual(before);
});

test('the set to resume can be cleared and ticked again as a whole', async ({ page, account }) => {
  await proposePauseAll(page);
  await confirm(page);
  await expect(toast(page, 'All paused')).toBeVisible();
  await button(page, 'Resume these').click();
  await checkbox(page, CAMPAIGN).uncheck();
  await press(page, 'Select all');
  await expect(heading(page, 'Resume 11 campaigns')).toBeVisible();

  await press(page, 'Select none');
  await checkbox(page, CAMPAIGN).check();
  await confirm(page);
  await expect.poll(() => enabled(account)).toEqual([CAMPAIGN]);
});

test('the set to resume can be dismissed for good', async ({ page }) => {
  await proposePauseAll(page);
  await confirm(page);
  await expect(toast(page, 'All paused')).toBeVisible();

  await button(page, 'Dismiss notice').click();
  await page.reload();
  await expect(button(page, `Resume ${CAMPAIGN}`)).toBeVisible();
  await expect(button(page, 'Resume these')).toBeHidden();
});

test('a token that expires in the middle of a batch is renewed once, and nothing is lost', async ({
  page,
  standIn,
  account,
}) => {
  const firstRound = standIn.inject({ match: PUT, times: 6, fault: { type: 'hold-reply' } });
  await proposePauseAll(page);
  await confirm(page);
  await expect.poll(() => writes(standIn).length).toBe(6);
  standIn.expireTokens();
  firstRound.release();

  await expect(toast(page, 'All paused')).toBeVisible();
  expect([enabled(account), standIn.tokens.length]).toEqual([[], 2]);
  expect(writes(standIn).filter(({ applied }) => applied)).toHaveLength(11);
});

test('a batch is told by item under its toast, and only the failures are tried again', async ({
  page,
  standIn,
}) => {
  standIn.inject({ match: BULK, fault: { type: 'partial', failed: [0, 1], message: 'Under review' } });
  await drill(page, [CAMPAIGN, AD_GROUP]);
  await pauseShown(page);
  await confirm(page);

  await expect(toast(page, /\d+ paused, 2 refused/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Under review', { exact: true })).toHaveCount(2);
  await button(page, 'Retry 2').click();
  await confirm(page);
  await expect(toast(page, /^\W*2 paused$/)).toBeVisible();
  expect(writes(standIn).at(-1).body.items).toHaveLength(2);
});

test('"Select all" takes only what the search shows', async ({ page, account }) => {
  const others = enabled(account).filter((name) => !name.startsWith('Sproutly'));
  await search(page, 'sproutly');
  await expect(row(page, CAMPAIGN)).toBeHidden();
  await pauseShown(page);
  await confirm(page);

  await expect(toast(page, '4 paused')).toBeVisible();
  expect(enabled(account)).toEqual(others);
});

test('a batch in which nothing can be changed yet says so, and offers no ticks', async ({
  page,
  standIn,
}) => {
  await proposePauseAll(page);
  await confirm(page);
  await expect(toast(page, 'All paused')).toBeVisible();
  standIn.inject({ match: PUT, times: Infinity, fault: { type: 'lost', applied: false } });
  await button(page, 'Resume these').click();
  await confirm(page);
  await expect(sheet(page)).toContainText('11 not confirmed');

  await page.reload();
  await button(page, /more notices?$/).click();
  await button(page, 'Resume these').click();

  await expect(sheet(page)).toContainText('None can be changed now.');
  await expect(button(sheet(page), 'Confirm')).toBeDisabled();
  await expect(button(sheet(page), 'Select none')).toBeHidden();
});
