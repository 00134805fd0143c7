// Finds controls as a screen reader does: by role, and by their whole name.
import type { Locator, Page } from '@playwright/test';

type Within = Page | Locator;
type Name = string | RegExp;

function byRole(role: Parameters<Page['getByRole']>[0]) {
  return (within: Within, name: Name) => within.getByRole(role, { name, exact: true });
}

export const button = byRole('button');
export const checkbox = byRole('checkbox');
export const field = byRole('textbox');
export const group = byRole('group');
export const heading = byRole('heading');
export const picker = byRole('combobox');
export const radio = byRole('radio');
export const tab = byRole('tab');

/** The main button of an object's or organization's row. "budget" does not find "budget planner". */
export function row(within: Within, name: string) {
  const literal = name.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
  return button(within, new RegExp(`^${literal}(,|$)`));
}

export const orgChip = (page: Page, name: string) => button(page, `${name}, switch organization`);

export const sheet = (page: Page) => page.getByRole('dialog');

export const readyToConfirm = (page: Page) =>
  page.getByRole('button', { name: /^Confirm$/, disabled: false });

export const toast = (page: Page, text: Name) => page.getByRole('alert').filter({ hasText: text });

/** What a screen reader hears of the change on the confirm sheet. */
export const sentence = (page: Page, name: string) => group(sheet(page), name);

/** Text that can be seen. A covered screen or sheet is hidden, but still in the page. */
export const shown = (within: Within, text: Name) => within.getByText(text).filter({ visible: true });

/** Text in the sheet that is on top. */
export const said = (page: Page, text: Name) => shown(sheet(page), text);
