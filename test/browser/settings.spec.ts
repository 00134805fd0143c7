import { ACCOUNTS } from '../../dev/stand-in/standIn';
import { version } from '../../package.json';
import { confirm, connect, openOrg, openTab, press } from './support/actions';
import { button, field, heading, orgChip, row, sheet, shown, tab } from './support/controls';
import { PUT } from './support/requests';
import { keychainItems, storedItems } from './support/storage';
import { expect, test } from './support/test';

const everythingStored = async (page) => JSON.stringify(await storedItems(page));

test.beforeEach(async ({ page, standIn }) => {
  await openOrg(page, standIn);
  await expect(row(page, 'Pennywell US Generic')).toBeVisible();
});

test('Acceptance check 11: Delete credentials', async ({ page }) => {
  await expect.poll(() => everythingStored(page)).toContain('Pennywell US Generic');
  await openTab(page, 'Settings');
  await button(page, /^Delete credentials/).click();
  await press(page, 'Cancel');
  expect(await keychainItems(page)).not.toEqual([]);

  await button(page, /^Delete credentials/).click();
  await press(page, 'Delete');
  await expect(button(page, 'Connect')).toBeVisible();
  await expect.poll(async () => Object.keys(await storedItems(page))).toEqual(['device/install/']);

  await page.reload();
  await expect(field(page, 'Client ID')).toHaveValue('');
});

test('deleting or replacing first names a change that is not confirmed', async ({ page, standIn }) => {
  standIn.inject({ match: PUT, fault: { type: 'late' } });
  await button(page, 'Pause Pennywell US Generic').click();
  await confirm(page);
  await expect(page.getByText('Not confirmed').first()).toBeVisible();

  await page.reload();
  await openTab(page, 'Settings');
  await button(page, /^Delete credentials/).click();
  await expect(sheet(page)).toContainText(/1 change not confirmed.*Pennywell US Generic/);
  await press(page, 'Cancel');
  await button(page, /^Replace credentials/).click();
  await expect(shown(page, '1 change not confirmed. New credentials')).toBeVisible();
});

test('a failed replacement keeps the old credentials working', async ({ page, standIn }) => {
  const before = await keychainItems(page);
  await openTab(page, 'Settings');
  await button(page, /^Replace credentials/).click();
  await connect(page, { ...standIn.addLogin(), privateKeyPem: standIn.sampleLogin.privateKeyPem });
  await expect(page.getByRole('alert')).toContainText('invalid_client');
  expect((await keychainItems(page)).sort()).toEqual(before.sort());

  await button(page, 'Back').click();
  await press(page, 'Discard');
  standIn.expireTokens();
  standIn.addAccount({ name: 'Newly Shared' });
  await orgChip(page, 'Fernleaf Apps').click();
  await expect(row(page, 'Newly Shared')).toBeVisible();
});

test('a replacement leaves nothing of what the new credentials cannot reach', async ({ page, standIn }) => {
  await expect.poll(() => everythingStored(page)).toContain('Pennywell US Generic');
  const login = standIn.addLogin({ accountIds: [ACCOUNTS.yen] });
  await openTab(page, 'Settings');
  await button(page, /^Replace credentials/).click();
  await connect(page, login);

  await expect(row(page, 'Kotori Works')).toBeVisible();
  await expect(page.getByText('Fernleaf')).toHaveCount(0);
  await row(page, 'Kotori Works').click();
  await expect(row(page, 'Sproutly JP Generic')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(button(page, /^Replace credentials/)).toContainText(login.keyId);
  await expect.poll(() => everythingStored(page)).not.toMatch(/Pennywell US Generic|Fernleaf/);
  expect(await everythingStored(page)).not.toContain(standIn.sampleLogin.keyId);
});

test('the default period and the appearance outlast a restart', async ({ page }) => {
  const titleColour = () => heading(page, 'Settings').evaluate((title) => getComputedStyle(title).color);
  await openTab(page, 'Settings');
  const inLight = await titleColour();
  await page.getByRole('tablist', { name: 'Default period' }).getByRole('tab', { name: '30d' }).click();
  await tab(page, 'Dark').click();
  await expect.poll(titleColour).not.toBe(inLight);

  await page.reload();
  await expect(page.getByRole('tab', { name: '30d', selected: true })).toBeVisible();
  await openTab(page, 'Settings');
  expect(await titleColour()).not.toBe(inLight);
});

test('Settings gives the version and the privacy statement', async ({ page }) => {
  await openTab(page, 'Settings');
  await expect(page.getByText(version, { exact: true })).toBeVisible();
  await button(page, 'Privacy statement').click();
  await expect(page.getByText(/no analytics and no tracking/)).toBeVisible();
});
