import type { Page } from '@playwright/test';
import { BILLING_KEY, type FakeStoreState } from '../../../dev/app/billingFake';
import { KEYCHAIN_PREFIX } from '../../../dev/app/keychainFake';

export function storedItems(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }));
}

export async function keychainItems(page: Page) {
  return Object.entries(await storedItems(page)).filter(([key]) => key.startsWith(KEYCHAIN_PREFIX));
}

/** Waits for a level's list and 7-day report. The waste check stores single objects under the list's key first. */
export function listStored(page: Page, level: 'adGroup' | 'keyword') {
  return page.waitForFunction(
    (patterns) =>
      patterns.every((pattern) =>
        Object.entries(localStorage).some((item) => RegExp(pattern).test(item.join())),
      ),
    [`"lists":\\{"${level}:`, `^account/cache/\\d+:report:${level}:\\d+:7D`],
  );
}

export function setStore(page: Page, state: FakeStoreState) {
  return page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    BILLING_KEY,
    JSON.stringify(state),
  ] as const);
}
