import { confirm, drill, press } from './support/actions';
import { button, sheet, tab, toast } from './support/controls';
import { doubleTap, drag } from './support/gestures';
import { writes } from './support/requests';
import { AD_GROUP, CAMPAIGN } from './support/samples';
import { test } from './support/signedIn';
import { expect } from './support/test';

test('a sheet closes on a long drag or a tap outside, and stays after a short drag', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const pause = button(page, `Pause ${CAMPAIGN}`);
  const title = sheet(page).getByRole('heading');

  await pause.click();
  await drag(page, title, { x: 0, y: 30 });
  await expect(sheet(page)).toBeVisible();
  await drag(page, title, { x: 0, y: 120 });
  await expect(sheet(page)).toBeHidden();

  await pause.click();
  await expect(sheet(page)).toBeVisible();
  // The scrim ignores what could be the end of a double tap.
  await expect(async () => {
    await page.mouse.click(20, 20);
    expect(await sheet(page).count()).toBe(0);
  }).toPass();
});

test('a drag across a chart reads an earlier day', async ({ page }) => {
  await drill(page, [CAMPAIGN]);
  const earlierDay = page.getByText(/^\w{3}, \w{3} \d+$/);
  const chart = page.getByRole('img', { name: /^Daily spend chart, 7 days/ });
  await expect(chart).toBeVisible();
  await expect(earlierDay).toBeHidden();

  await drag(page, chart, { x: -80, y: 0 });
  await expect(earlierDay).toBeVisible();
});

test('a double tap on Pause leaves its sheet open, and one on Confirm presses nothing behind it', async ({
  page,
  standIn,
}) => {
  await page.setViewportSize({ width: 390, height: 900 });
  await doubleTap(page, button(page, `Pause ${CAMPAIGN}`));
  await expect(button(page, 'Confirm')).toBeEnabled();

  // Settings, in the dock, is under Confirm.
  await doubleTap(page, button(page, 'Confirm'));
  await expect(button(page, `Resume ${CAMPAIGN}`)).toBeVisible();
  await expect(tab(page, 'Campaigns')).toHaveAttribute('aria-selected', 'true');
  expect(writes(standIn)).toHaveLength(1);
});

test('the toast of a pause leaves Back, the period switch and everything under them free', async ({
  page,
}) => {
  await drill(page, [CAMPAIGN]);
  await button(page, `Pause ${AD_GROUP}`).click();
  await confirm(page);
  await expect(sheet(page)).toBeHidden();
  await button(page, 'Undo').hover();

  const message = await toast(page, 'Paused').boundingBox();
  const back = await button(page, 'Back').boundingBox();
  const period = await tab(page, '30d').boundingBox();
  expect(message.x).toBeGreaterThan(back.x + back.width);
  expect(message.y + message.height).toBeLessThan(period.y + period.height / 2);
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`a screen, a sheet and a pressed button ${moves ? 'move' : 'only fade with Reduce Motion'}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    // The app hears of it before the next frame, and puts rows that are still rising in their places.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const movement = await page.evaluateHandle(() => {
      const seen = { moved: false };
      const transforms = new WeakMap();
      new MutationObserver((changes) => {
        for (const { target } of changes) {
          const { transform } = target.style;
          if (transforms.has(target) && transforms.get(target) !== transform) seen.moved = true;
          transforms.set(target, transform);
        }
      }).observe(document, { attributeFilter: ['style'], subtree: true });
      return seen;
    });

    await drill(page, [CAMPAIGN]);
    await button(page, `Pause ${CAMPAIGN}`).click();
    await press(page, 'Cancel');
    await button(page, 'Negatives').click();
    await expect(button(page, 'Remove jobs')).toBeVisible();
    expect(await movement.jsonValue()).toEqual({ moved: moves });
  });
}
