import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** What axe-core rates serious or critical. */
export async function accessFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The app has no frames, so axe needs no second page to join their results in.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** Controls under 44 points, whatever reaches past the window's side, and text that a phone cannot draw. */
export function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const roles = ['button', 'tab', 'radio', 'checkbox', 'slider'].map((role) => `[role=${role}]`);
    const controls = [...roles, 'input', 'textarea', 'select'].join();
    const faults = [];
    for (const element of document.querySelectorAll(`${controls}, [dir]`)) {
      if (!element.checkVisibility({ visibilityProperty: true })) continue;
      // A switch's whole row flips it.
      const target = element.role === 'switch' ? element.closest('[tabindex="-1"]') : element;
      const { left, right, width, height } = target.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent;
      if (element.matches(controls) && Math.round(Math.min(width, height)) < 44) {
        faults.push(`"${name}" measures ${width} by ${height}`);
      }
      if (Math.round(left) < 0 || Math.round(right) > innerWidth) faults.push(`"${name}" leaves the window`);
    }
    for (const view of document.querySelectorAll(':is(div, button):not([dir], [dir] *)')) {
      const bare = [...view.childNodes].find((node) => node instanceof Text);
      if (bare) faults.push(`"${bare.data}" is outside a Text, in "${view.textContent}"`);
    }
    return faults;
  });
}
