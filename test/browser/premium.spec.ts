import { ACCOUNTS } from '../../dev/stand-in/standIn';
import { dismissToast, loaded, openOrg, openTab } from './support/actions';
import { button, orgChip, row } from './support/controls';
import { setStore } from './support/storage';
import { expect, test } from './support/test';

const prompt = (page) => page.getByRole('dialog', { name: 'Adtiller Premium' });

test('each purchase that does not unlock says why, and one that does outlasts a restart', async ({
  page,
  standIn,
}) => {
  await openOrg(page, standIn);
  await openTab(page, 'Settings');
  await button(page, 'Get Premium').click();

  for (const [store, message] of [
    [{ nextPurchase: 'cancelled' }, 'Purchase cancelled'],
    [{ nextPurchase: 'pending' }, 'Purchase pending'],
    [{ nextPurchase: 'unverified' }, 'did not confirm the purchase'],
    [{ offline: true }, 'Store unavailable'],
  ]) {
    await setStore(page, store);
    await button(page, 'Unlock for $19.99').click();
    await expect(prompt(page)).toContainText(message);
  }

  await setStore(page, {});
  await button(page, /^Unlock/).click();
  await expect(prompt(page)).toBeHidden();
  await page.reload();
  await openTab(page, 'Settings');
  await expect(page.getByText('Everything is unlocked.')).toBeVisible();
});

test('with no store, the prompt says so and invents no price', async ({ page, standIn }) => {
  await openOrg(page, standIn);
  await setStore(page, { offline: true });
  await openTab(page, 'Settings');
  await button(page, 'Get Premium').click();
  await expect(prompt(page)).toContainText('Store unavailable');
  await expect(prompt(page)).not.toContainText(/\d/);
});

test('Restore finds a purchase made on another device, or says that there is none', async ({
  page,
  standIn,
}) => {
  await openOrg(page, standIn);
  await openTab(page, 'Settings');
  await button(page, 'Restore purchase').click();
  await expect(page.getByRole('alert')).toContainText('No purchase to restore');

  await setStore(page, { ownedElsewhere: true });
  await button(page, 'Restore purchase').click();
  await expect(page.getByRole('alert')).toContainText('Premium restored');
  await expect(page.getByText('Everything is unlocked.')).toBeVisible();
});

test('on the free tier a switch asks for premium, and a purchase carries it out', async ({
  page,
  standIn,
}) => {
  await openOrg(page, standIn);
  await orgChip(page, 'Fernleaf Apps').click();
  await expect(row(page, 'Kotori Works')).toHaveAccessibleName(/needs Premium$/);
  await row(page, 'Kotori Works').click();
  await button(prompt(page), 'Close').click();
  await expect(row(page, 'Fernleaf Apps')).toHaveAccessibleName(/in use$/);

  await row(page, 'Kotori Works').click();
  await button(page, /^Unlock/).click();
  await expect(orgChip(page, 'Kotori Works')).toBeVisible();
});

test('with premium, a switch to an account under the same parent shows nothing of the first', async ({
  page,
  standIn,
}) => {
  await openOrg(page, standIn, 'Fernleaf Apps', { premium: true });
  await expect(row(page, 'Pennywell US Generic')).toBeVisible();
  await openTab(page, 'Settings');
  await orgChip(page, 'Fernleaf Apps').click();
  await row(page, 'Fernleaf Europe').click();
  await expect(row(page, 'Pennywell DE Generic')).toBeVisible();
  await expect(page.getByText(/Pennywell US Generic|USD/)).toHaveCount(0);

  await page.reload();
  await expect(orgChip(page, 'Fernleaf Europe')).toBeVisible();
  await loaded(page);
  standIn.clearRequests();
  await button(page, 'Refresh').click();
  await expect.poll(() => standIn.requests.length).toBeGreaterThan(1);
  expect([...new Set(standIn.requests.map(({ accountId }) => accountId))]).toEqual([ACCOUNTS.euro]);
});

test('a refund is announced, and leaves one free pick of the organization to keep', async ({
  page,
  standIn,
}) => {
  await openOrg(page, standIn, 'Fernleaf Apps', { premium: true });
  await setStore(page, { owned: false });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText(/Premium has ended.*refunded/);
  await dismissToast(page);

  await orgChip(page, 'Fernleaf Apps').click();
  await row(page, 'Kotori Works').click();
  await orgChip(page, 'Kotori Works').click();
  await expect(row(page, 'Fernleaf Apps')).toHaveAccessibleName(/needs Premium$/);
});
