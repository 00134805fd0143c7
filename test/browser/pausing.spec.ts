import { ACCOUNTS } from '../../dev/stand-in/standIn';
import { confirm, dismissToast, drill, openAllKeywords, openScreen, press, search } from './support/actions';
import { button, row, sentence, sheet, shown, toast } from './support/controls';
import { countTaps, swipe } from './support/gestures';
import { PUT, writes } from './support/requests';
import { CAMPAIGN } from './support/samples';
import { test } from './support/signedIn';
import { expect } from './support/test';

const CAMPAIGN_LIST = { path: '/campaigns/query', where: ({ accountId }) => accountId === ACCOUNTS.typical };

test('Acceptance check 5: Pause confirmation', async ({ page, standIn, account }) => {
  await swipe(page, row(page, CAMPAIGN));
  await expect(sentence(page, `Campaign '${CAMPAIGN}' status Enabled → Paused`)).toBeVisible();
  await press(page, 'Cancel');
  await expect(sheet(page)).toBeHidden();
  await expect(button(page, `Pause ${CAMPAIGN}`)).toBeVisible();
  expect(writes(standIn)).toEqual([]);

  await swipe(page, row(page, CAMPAIGN));
  await confirm(page);
  await expect(toast(page, `Paused ${CAMPAIGN}`)).toBeVisible();
  await Promise.all([page.waitForResponse('**/v1/campaigns/query'), button(page, 'Refresh').click()]);
  await expect(button(page, 'Refresh')).toBeEnabled();
  await expect(button(page, `Resume ${CAMPAIGN}`)).toBeVisible();
  await expect(shown(row(page, CAMPAIGN).locator('..'), /^Paused$/)).toBeVisible();
  expect(account.campaigns.find({ name: CAMPAIGN }).status).toBe('PAUSED');
});

for (const [level, name, path, find] of [
  ['a campaign', CAMPAIGN, [], (account) => account.campaigns.find({ name: CAMPAIGN })],
  [
    'an ad group',
    'Budgeting Core',
    [CAMPAIGN],
    (account) => account.adGroups.find({ name: 'Budgeting Core' }),
  ],
  [
    'a keyword',
    'budget planner',
    [CAMPAIGN, 'Budgeting Core'],
    (account) => account.keywords.find({ text: 'budget planner' }),
  ],
] as const) {
  test(`${level} is paused in 2 taps, and resumed in 2`, async ({ page, account }) => {
    await drill(page, path);
    const taps = await countTaps(page);

    await button(page, `Pause ${name}`).click();
    await expect(sheet(page)).toContainText(/Spent[\d.]+ USD in 7d.*some hours to stop serving/);
    await confirm(page);
    await expect(button(page, `Resume ${name}`)).toBeVisible();
    expect([find(account).status, await taps()]).toEqual(['PAUSED', 2]);

    await button(page, `Resume ${name}`).click();
    await expect(sheet(page)).toContainText(/(Daily budget60\.00|Default bid1\.00|Bid1\.20) USD/);
    await confirm(page);
    await expect(toast(page, 'Resumed')).toBeVisible();
    expect([find(account).status, await taps()]).toEqual(['ENABLED', 4]);
  });
}

test('from launch, the top-spending keyword is paused in 3 taps', async ({ page, account }) => {
  await page.reload();
  const taps = await countTaps(page);

  await openAllKeywords(page);
  await expect(button(page, 'Pause budget planner')).toBeInViewport();
  await button(page, 'Pause budget planner').click();
  await confirm(page);
  await expect(toast(page, 'Paused ‘budget planner’')).toBeVisible();
  expect([account.keywords.find({ text: 'budget planner' }).status, await taps()]).toEqual(['PAUSED', 3]);
});

test('a row says "Pausing…", and not "Paused", until Apple answers', async ({ page, standIn }) => {
  const write = standIn.inject({ match: PUT, fault: { type: 'hold-reply' } });
  await button(page, `Pause ${CAMPAIGN}`).click();
  await confirm(page);

  await expect(page.getByText('Pausing…')).toBeVisible();
  await expect(button(page, `Resume ${CAMPAIGN}`)).toBeHidden();
  write.release();
  await expect(button(page, `Resume ${CAMPAIGN}`)).toBeVisible();
  await expect(page.getByText('Pausing…')).toBeHidden();
});

test('a reply lost after Apple applied it is "Not confirmed" until a read shows it', async ({
  page,
  standIn,
}) => {
  standIn.inject({ match: PUT, fault: { type: 'lost', applied: true } });
  const reads = standIn.inject({
    match: CAMPAIGN_LIST,
    times: Infinity,
    fault: { type: 'hold-reply' },
  });
  await button(page, `Pause ${CAMPAIGN}`).click();
  await confirm(page);

  await expect(button(page, '1 change is not confirmed')).toBeVisible();
  await expect(button(page, `Pause ${CAMPAIGN}`)).toBeVisible();
  reads.release();
  await expect(toast(page, `Paused ${CAMPAIGN}`)).toBeVisible();
  await expect(page.getByText(/not confirmed/i)).toHaveCount(0);
  expect(writes(standIn)).toHaveLength(1);
});

test('a 200 that changed nothing is told as not paused, and can be tried again', async ({
  page,
  standIn,
}) => {
  standIn.inject({ match: PUT, fault: { type: 'ignored' } });
  await button(page, `Pause ${CAMPAIGN}`).click();
  await confirm(page);

  await expect(toast(page, 'Not paused')).toContainText('Apple left the status unchanged.');
  await expect(button(page, `Pause ${CAMPAIGN}`)).toBeVisible();
  await button(page, 'Retry').click();
  await confirm(page);
  await expect(button(page, `Resume ${CAMPAIGN}`)).toBeVisible();
});

test('a slow list read that lands after the pause does not undo it on screen', async ({ page, standIn }) => {
  const slow = standIn.inject({ match: CAMPAIGN_LIST, fault: { type: 'hold-reply' } });
  await button(page, 'Refresh').click();
  await slow.reached;
  await button(page, `Pause ${CAMPAIGN}`).click();
  await confirm(page);
  await expect(button(page, `Resume ${CAMPAIGN}`)).toBeVisible();

  await expect(button(page, 'Refresh')).toHaveAttribute('aria-busy', 'true');
  slow.release();
  await expect(button(page, 'Refresh')).not.toHaveAttribute('aria-busy', 'true');
  await expect(button(page, `Resume ${CAMPAIGN}`)).toBeVisible();
});

test('a swiped row that the list recycles acts on the object that it shows now', async ({
  page,
  account,
}) => {
  await openAllKeywords(page);
  await swipe(page, row(page, 'budget planner'));
  await press(page, 'Cancel');
  await expect(sheet(page)).toBeHidden();

  await search(page, 'money manager');
  await expect(row(page, 'budget planner')).toHaveCount(0);
  await expect.poll(async () => (await row(page, 'money manager').boundingBox()).x).toBeGreaterThan(0);
  await swipe(page, row(page, 'money manager'));
  await confirm(page);

  await expect(toast(page, 'Paused ‘money manager’')).toBeVisible();
  expect(account.keywords.find({ text: 'budget planner' }).status).toBe('ENABLED');
});

test('the sheet says when someone else has paused it already', async ({ page, account }) => {
  account.campaigns.edit(account.campaigns.find({ name: CAMPAIGN }).id, { status: 'PAUSED' });
  await button(page, `Pause ${CAMPAIGN}`).click();

  await expect(sheet(page)).toContainText('It is already paused.');
  await expect(button(page, 'Confirm')).toBeDisabled();
});

test('the control of an automated ad group says why it cannot be paused', async ({ page, standIn }) => {
  await drill(page, ['Pennywell Discovery']);
  await button(page, 'Pause Automated').click();

  await expect(toast(page, 'only its name can change')).toBeVisible();
  await expect(sheet(page)).toBeHidden();
  expect(writes(standIn)).toEqual([]);
});

test('a change’s details return when its Undo is cancelled, and go once it is confirmed', async ({
  page,
}) => {
  await button(page, `Pause ${CAMPAIGN}`).click();
  await confirm(page);
  await dismissToast(page);
  await openScreen(page, 'Activity');
  await button(page, new RegExp(`^Pause ${CAMPAIGN} Campaign`)).click();

  await press(page, 'Undo');
  await press(page, 'Cancel');
  await press(page, 'Undo');
  await confirm(page);

  await expect(toast(page, `Resumed ${CAMPAIGN}`)).toBeVisible();
  await expect(sheet(page)).toBeHidden();
});

test('Undo goes through the sheet, from the toast and from Activity, which reads offline', async ({
  page,
  standIn,
  account,
}) => {
  await button(page, `Pause ${CAMPAIGN}`).click();
  await confirm(page);
  await button(page, 'Undo').click();
  await confirm(page);
  await expect(toast(page, `Resumed ${CAMPAIGN}`)).toBeVisible();

  await openScreen(page, 'Activity');
  await button(page, `Undo: Resume ${CAMPAIGN}`).click();
  await confirm(page);
  await expect(toast(page, `Paused ${CAMPAIGN}`)).toBeVisible();
  expect(account.campaigns.find({ name: CAMPAIGN }).status).toBe('PAUSED');

  standIn.inject({ fault: { type: 'unreachable' } });
  await page.reload();
  await button(page, 'Refresh').click();
  await openScreen(page, 'Activity');
  await expect(page.getByText('Campaign · Enabled → Paused')).toHaveCount(2);
  await expect(button(page, `Undo: Resume ${CAMPAIGN}`)).toBeDisabled();
});
