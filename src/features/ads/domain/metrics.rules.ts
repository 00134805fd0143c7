import { formatNumber } from '@/core/format/numbers';

import { averageMoney, sumMoney, zeroMoney } from './money.rules';
import type { Figure } from './money.types';
import { moneyFigure } from './moneyDisplay.rules';
import type { MetricName, Metrics } from './report.types';

export const METRIC_LABELS: Record<MetricName, string> = {
  spend: 'Spend',
  impressions: 'Impressions',
  taps: 'Taps',
  installs: 'Installs',
  avgCpt: 'Avg CPT',
  avgCpa: 'Avg CPA',
};

type Averages = Pick<Metrics, 'avgCpt' | 'avgCpa'>;
type Count = 'impressions' | 'taps' | 'installs' | 'tapInstalls';

/** An average is Apple's own when it sent one. The count alone decides that there is none. */
export function withAverages(totals: Omit<Metrics, keyof Averages> & Partial<Averages>): Metrics {
  const { spend, taps, installs } = totals;
  return {
    ...totals,
    avgCpt: taps === 0 ? null : (totals.avgCpt ?? averageMoney(spend, taps)),
    avgCpa: installs === 0 ? null : (totals.avgCpa ?? averageMoney(spend, installs)),
  };
}

export function idleMetrics(currency: string): Metrics {
  return withAverages({ spend: zeroMoney(currency), impressions: 0, taps: 0, installs: 0, tapInstalls: 0 });
}

/** There is no total for an empty list, or across currencies. */
export function sumMetrics(parts: readonly Metrics[]): Metrics | null {
  if (parts.length <= 1) return parts[0] ?? null;
  const spend = sumMoney(parts.map((part) => part.spend));
  if (!spend) return null;
  const total = (count: Count): number => parts.reduce((sum, part) => sum + part[count], 0);
  return withAverages({
    spend,
    impressions: total('impressions'),
    taps: total('taps'),
    installs: total('installs'),
    tapInstalls: total('tapInstalls'),
  });
}

export function metricFigure(metrics: Metrics, name: MetricName): Figure {
  const value = metrics[name];
  if (value === null) return { value: '—', currency: null };
  return typeof value === 'number'
    ? { value: formatNumber(value), currency: null }
    : moneyFigure(value, 'metric');
}
