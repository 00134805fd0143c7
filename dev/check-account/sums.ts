import Big from 'big.js';
import type { Metrics } from '@/features/ads/domain/report.types';

/** Apple rounds each row's spend to four decimals. */
const ROUNDING_PER_ROW = '0.0001';

const FIGURES = {
  spend: ({ spend }: Metrics) => spend.amount,
  impressions: ({ impressions }: Metrics) => impressions,
  taps: ({ taps }: Metrics) => taps,
  installs: ({ installs }: Metrics) => installs,
};

/** Says which figures of the parts are over or under the whole, and never by how much. */
export function mismatch(
  parts: readonly { metrics: Metrics }[],
  whole: readonly { metrics: Metrics }[],
): string | null {
  const allowed = Big(ROUNDING_PER_ROW).times(parts.length + whole.length);
  const problems = Object.entries(FIGURES).flatMap(([name, figureOf]) => {
    const sum = (rows: typeof parts): Big =>
      rows.reduce((total, row) => total.plus(figureOf(row.metrics)), Big(0));
    const excess = sum(parts).minus(sum(whole));
    if (excess.abs().lte(name === 'spend' ? allowed : 0)) return [];
    return `${name} too ${excess.gt(0) ? 'high' : 'low'}`;
  });
  return problems.join(', ') || null;
}
