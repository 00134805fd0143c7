import { area, curveMonotoneX, line } from 'd3-shape';

import { formatDay } from '@/core/format/dates';
import { countOf, formatNumber } from '@/core/format/numbers';
import { lowerFirst } from '@/core/text/words';
import { METRIC_LABELS, metricFigure } from '@/features/ads/domain/metrics.rules';
import { figureText } from '@/features/ads/domain/moneyDisplay.rules';
import type { MetricName, Metrics } from '@/features/ads/domain/report.types';

/** One day (YYYY-MM-DD) or one hour (YYYY-MM-DD HH). */
export interface ChartPoint {
  at: string;
  metrics: Metrics;
}

/** A place in the drawing. With no `y` it is a gap. */
export interface Spot {
  x: number;
  y: number | null;
}

const BANDS = 4;
const ROUND_STEPS = [1, 2, 5, 10];

/** A float, used only to place a point. What is read out comes from the exact figure. */
export function plotValue({ metrics }: ChartPoint, metric: MetricName): number | null {
  const value = metrics[metric];
  return value === null || typeof value === 'number' ? value : Number(value.amount);
}

/** Round values from zero up to at least `highest`. Whole values never get a fractional rule. */
export function axisTicks(highest: number, whole: boolean): { value: number; label: string }[] {
  const top = highest > 0 ? highest : 1;
  const rough = Math.max(top / BANDS, whole ? 1 : 0.01);
  const unit = 10 ** Math.floor(Math.log10(rough));
  const step = unit * (ROUND_STEPS.find((factor) => factor * unit >= rough) ?? 10);
  return Array.from({ length: Math.ceil(top / step) + 1 }, (_, band) => ({
    value: band * step,
    label: formatNumber(band * step, band > 0 && step < 1 ? 2 : 0),
  }));
}

/** The curve through the spots, which never overshoots one, and the area between it and the baseline. */
export function curvePaths(spots: readonly Spot[], baseline: number): { stroke: string; fill: string } {
  const x = (spot: Spot): number => spot.x;
  const y = (spot: Spot): number => spot.y ?? baseline;
  const drawn = (spot: Spot): boolean => spot.y !== null;
  return {
    stroke: line(x, y).defined(drawn).curve(curveMonotoneX)(spots) ?? '',
    fill: area(x, baseline, y).defined(drawn).curve(curveMonotoneX)(spots) ?? '',
  };
}

function hourLabel(at: string): string | null {
  const hour = at.split(' ')[1];
  return hour ? `${hour}:00` : null;
}

/** "Mon, Mar 8", "Today" or "14:00". */
export function pointLabel(at: string, today: string): string {
  return hourLabel(at) ?? (at === today ? 'Today' : formatDay(at, 'withWeekday'));
}

/** The label under a point: a weekday in a week's chart, and a date in a longer one. */
export function axisLabel(at: string, today: string, count: number): string {
  return hourLabel(at) ?? (at === today ? 'Today' : formatDay(at, count <= 7 ? 'weekday' : 'short'));
}

/** "Daily spend", "Hourly avg CPA", or the metric alone while there are no points. */
export function chartTitle(series: readonly ChartPoint[], metric: MetricName): string {
  const label = METRIC_LABELS[metric];
  if (!series[0]) return label;
  return `${hourLabel(series[0].at) ? 'Hourly' : 'Daily'} ${lowerFirst(label)}`;
}

/** What a screen reader says in place of the drawing. */
export function chartSummary(series: readonly ChartPoint[], metric: MetricName, today: string): string {
  const [first] = series;
  const last = series.at(-1);
  const title = `${chartTitle(series, metric)} chart`;
  if (!first || !last) return title;

  const unit = hourLabel(first.at) ? 'hour' : 'day';
  const span = `${title}, ${countOf(series.length, unit)}, ${pointLabel(first.at, today)} to ${pointLabel(last.at, today)}.`;
  const ranked = series
    .filter((point) => plotValue(point, metric) !== null)
    .sort((a, b) => Number(plotValue(a, metric)) - Number(plotValue(b, metric)));
  const [lowest] = ranked;
  const highest = ranked.at(-1);
  if (!lowest || !highest) return `${span} No values.`;

  const reading = (point: ChartPoint): string =>
    `${figureText(metricFigure(point.metrics, metric))}, ${pointLabel(point.at, today)}`;
  return `${span} Highest ${reading(highest)}. Lowest ${reading(lowest)}.`;
}
