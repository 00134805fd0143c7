import type { Locator, Page } from '@playwright/test';
import { openOrg, row } from './support/actions';
import { expect, test } from './support/test';

const campaign = 'Pennywell US Generic';

async function drag(page: Page, target: Locator, by: { x: number; y: number }) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + by.x, y + height / 2 + by.y, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(({ page, standIn }) => openOrg(page, standIn));

test('a sheet closes on a long drag or a tap outside, and stays after a short drag', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const pause = page.getByRole('button', { name: `Pause ${campaign}` });
  const sheet = page.getByRole('dialog');

  await pause.click();
  await drag(page, sheet.getByRole('heading'), { x: 0, y: 30 });
  await expect(sheet).toBeVisible();
  await drag(page, sheet.getByRole('heading'), { x: 0, y: 120 });
  await expect(sheet).toBeHidden();

  await pause.click();
  await expect(sheet).toBeVisible();
  await page.mouse.click(20, 20);
  await expect(sheet).toBeHidden();
});

test('a drag across a chart reads an earlier day', async ({ page }) => {
  await row(page, campaign).click();
  const earlierDay = page.getByText(/^\w{3}, \w{3} \d+$/);
  const chart = page.getByRole('img', { name: /^Daily spend chart, 7 days/ });
  await expect(chart).toBeVisible();
  await expect(earlierDay).toBeHidden();

  await drag(page, chart, { x: -80, y: 0 });
  await expect(earlierDay).toBeVisible();
});
