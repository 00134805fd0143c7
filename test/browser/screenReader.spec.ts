import { loaded } from './support/actions';
import { button, field, group, heading, row, sheet, tab, toast } from './support/controls';
import { countTaps } from './support/gestures';
import { writes } from './support/requests';
import { AD_GROUP, CAMPAIGN } from './support/samples';
import { test } from './support/signedIn';
import { expect } from './support/test';

const MOST_STEPS = 60;

/** Steps through the page with the Tab key, and presses Enter on the target. */
async function activate(page, target) {
  await expect(target).toBeEnabled();
  for (let step = 0; step < MOST_STEPS; step++) {
    const key = await target.evaluate((element) => {
      if (element === document.activeElement) return null;
      const earlier =
        document.activeElement.compareDocumentPosition(element) & Node.DOCUMENT_POSITION_PRECEDING;
      return earlier ? 'Shift+Tab' : 'Tab';
    });
    if (!key) break;
    await page.keyboard.press(key);
  }
  await expect(target).toBeFocused();
  await page.keyboard.press('Enter');
}

test('the Campaigns tab reads in order, with every figure named and its currency spoken', async ({
  page,
}) => {
  await expect(page.locator('body')).toMatchAriaSnapshot(`
    - heading "Campaigns"
    - button "Fernleaf Apps, switch organization"
    - tablist "Period":
      - tab "Today"
      - tab "7d" [selected]
      - tab "30d"
    - group /^Total spend, [\\d,.]+ USD$/
    - group /^Today so far, [\\d,.]+ USD$/
    - button "All keywords"
    - button "Activity"
    - button "Pause all"
    - button "4 need attention"
    - heading "12 campaigns"
    - button "Search"
    - button "${CAMPAIGN}, Manage Bids"
    - text: Enabled
    - button "Pause ${CAMPAIGN}"
    - group /^Spend, [\\d,.]+ USD$/
    - group /^Impressions, \\d/
    - group /^Taps, \\d/
    - group /^Installs, \\d/
    - group /^Avg CPT, [\\d.]+ USD$/
    - group /^Avg CPA, [\\d.]+ USD$/
    - tablist:
      - tab "Campaigns" [selected]
      - tab "Create, needs Premium"
      - tab "Settings"
  `);
});

test('the period is switched, and each level paused and resumed, with no pointer', async ({
  page,
  standIn,
}) => {
  const keyword = 'envelope budgeting';
  const taps = await countTaps(page);
  await activate(page, tab(page, '30d'));
  await expect(tab(page, '30d')).toHaveAttribute('aria-selected', 'true');

  for (const [name, running] of [
    [CAMPAIGN, 'Enabled'],
    [AD_GROUP, 'Enabled'],
    [keyword, 'Active'],
  ]) {
    await activate(page, button(page, 'Search'));
    await expect(field(page, 'Search by name')).toBeFocused();
    await page.keyboard.insertText(name);
    for (const [verb, shift, opposite] of [
      ['Pause', `${running} → Paused`, 'Resume'],
      ['Resume', `Paused → ${running}`, 'Pause'],
    ]) {
      await activate(page, button(page, `${verb} ${name}`));
      await expect(group(sheet(page), new RegExp(`'${name}'.* status ${shift}`))).toBeVisible();
      await activate(page, button(sheet(page), 'Confirm'));
      await expect(toast(page, new RegExp(`${verb}d .?${name}`))).toBeVisible();
      await expect(button(page, `${opposite} ${name}`)).toBeFocused();
    }
    if (name === keyword) break;
    await activate(page, row(page, name));
    await expect(heading(page, name)).toBeVisible();
    await loaded(page);
    await expect(
      page.getByRole('img', { name: /^Daily spend chart, 30 days.* Highest \S+ USD/ }),
    ).toBeVisible();
  }
  expect([writes(standIn).filter(({ applied }) => applied).length, await taps()]).toEqual([6, 0]);
});

test('a sheet keeps the focus, and Escape hands it back with nothing changed', async ({ page, standIn }) => {
  await activate(page, button(page, 'Pause all'));
  await expect(button(sheet(page), 'Confirm')).toBeVisible();
  for (let step = 0; step < 6; step++) {
    await page.keyboard.press('Tab');
    await expect(sheet(page).locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(button(page, 'Pause all')).toBeFocused();
  expect(writes(standIn)).toEqual([]);
});
