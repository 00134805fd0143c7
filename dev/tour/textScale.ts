// React Native for the web has no text size setting. This imitates a phone's, from outside the app.
import type { Page } from '@playwright/test';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Icons and chart labels are sized inline, so they stay as they are, as on a phone. */
function growText(scale: number): void {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const grown = rule.replace(/(font-size|line-height):([\d.]+px)/g, `$1:calc($2*var(--text,${scale}))`);
    return insertRule.call(this, grown, index);
  };

  // A Text's limit never reaches the page, so it is read from the components just above each element.
  new MutationObserver(() => {
    for (const text of document.querySelectorAll<HTMLElement>('[dir]')) {
      const own: Fiber | undefined = Object.entries(text).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      for (let fiber = own?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const limit = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (limit) text.style.setProperty('--text', String(Math.min(limit, scale)));
      }
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Grows all text up to its own limit, and has the window report the same `fontScale`. */
export async function scaleText(page: Page, scale: number): Promise<void> {
  await page.addInitScript(growText, scale);
  await page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    if (!bundle.includes('fontScale:1,')) throw new Error('The bundle no longer sets a fontScale of 1.');
    await route.fulfill({ response, body: bundle.replaceAll('fontScale:1,', `fontScale:${scale},`) });
  });
}
