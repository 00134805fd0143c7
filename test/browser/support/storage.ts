import type { Page } from '@playwright/test';
import { BILLING_KEY, type FakeStoreState } from '../../../dev/app/billingFake';
import { KEYCHAIN_PREFIX } from '../../../dev/app/keychainFake';

export function storedItems(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }));
}

export async function keychainItems(page: Page) {
  return Object.entries(await storedItems(page)).filter(([key]) => key.startsWith(KEYCHAIN_PREFIX));
}

export function setStore(page: Page, state: FakeStoreState) {
  return page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    BILLING_KEY,
    JSON.stringify(state),
  ] as const);
}
