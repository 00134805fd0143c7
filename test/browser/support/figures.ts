import type { Page } from '@playwright/test';
import Big from 'big.js';

export const METRICS = ['Spend', 'Impressions', 'Taps', 'Installs', 'Avg CPT', 'Avg CPA'];

/** The names of the rows that are mounted, from the top of the screen down. */
export async function rowNames(page: Page) {
  const switches = page.getByRole('button', { name: /^(Pause|Resume) (?!all$|selected$)/ });
  return switches.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((element) => element.ariaLabel.replace(/^\w+ /, '')),
  );
}

/** The names that the six metrics should have, from the stand-in's own totals. */
export function metricNames({ spend, impressions, taps, installs }, currency = 'USD') {
  const money = (amount: Big) =>
    `${amount.round(2).toNumber().toLocaleString('en-US', { minimumFractionDigits: 2 })} ${currency}`;
  const average = (count) => (count ? money(Big(spend).div(count).round(4)) : '—');
  const counts = [impressions, taps, installs].map((count) => count.toLocaleString('en-US'));
  const figures = [money(Big(spend)), ...counts, average(taps), average(installs)];
  return METRICS.map((label, index) => `${label}, ${figures[index]}`);
}
