import type { Locator, Page } from '@playwright/test';
import { stopTimers } from './actions';

/** Hovering waits until the target is in view, still and uncovered. */
async function restOn(target: Locator) {
  await target.hover();
  const { x, y, width, height } = await target.evaluate((element) => element.getBoundingClientRect());
  return { x: x + width / 2, y: y + height / 2, right: x + width };
}

async function dragTo(page: Page, x: number, y: number) {
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 12 });
  await page.mouse.up();
}

/** Drags from the middle of the target. */
export async function drag(page: Page, target: Locator, by: { x: number; y: number }) {
  const { x, y } = await restOn(target);
  await dragTo(page, x + by.x, y + by.y);
}

/** Drags a row to the left, which proposes its pause or resume. */
export async function swipe(page: Page, target: Locator) {
  const { right, y } = await restOn(target);
  await page.mouse.move(right - 8, y);
  await dragTo(page, Math.max(right - 188, 0), y);
}

/** Scrolls the list in the middle of the screen down. From its end it goes back to the top. */
export function scrollOn(page: Page, screenfuls: number) {
  return page.evaluate((share) => {
    const list = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find((element) => getComputedStyle(element).overflowY === 'auto');
    if (!list) return;
    const atEnd = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
    list.scrollTop = atEnd ? 0 : list.scrollTop + list.clientHeight * share;
  }, screenfuls);
}

/** Taps the target's right half twice, 150 ms apart by the page's clock, however busy the machine is. */
export async function doubleTap(page: Page, target: Locator) {
  await stopTimers(page);
  // Whatever was sliding comes to rest.
  await page.clock.runFor(1000);
  const { x: middle, right, y } = await restOn(target);
  const x = (middle + right) / 2;
  await page.mouse.click(x, y);
  // In steps, so that the page draws between them.
  for (let passed = 0; passed < 150; passed += 25) await page.clock.runFor(25);
  await page.mouse.click(x, y);
  await page.clock.resume();
}

/** Counts taps and swipes from now until the page reloads. Call the result to read the count. */
export async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    window.addEventListener('pointerdown', () => (seen.taps += 1), { capture: true });
    return seen;
  });
  return () => counter.evaluate((seen) => seen.taps);
}
