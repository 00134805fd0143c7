import { startOfDayInZone } from '@/core/format/zones';
import { daysOf } from '@/features/ads/domain/period.rules';

import type { Report } from './holdings.types';
import { metricsAt, type Series } from './reports.rules';

const HOUR_MS = 3_600_000;

/** The day's hours up to when the report was read. */
function hoursOf({ range, fetchedAt }: Report, series: Series, timeZone: string): string[] {
  const elapsed = Math.floor((fetchedAt - startOfDayInZone(range.end, timeZone)) / HOUR_MS);
  // On the day that clocks go forward, the latest hour is one more than have elapsed.
  const reported = series.filter(({ at }) => at.startsWith(range.end)).map(({ at }) => Number(at.slice(-2)));
  const last = Math.min(23, Math.max(0, elapsed, ...reported));
  return Array.from({ length: last + 1 }, (_, hour) => `${range.end} ${String(hour).padStart(2, '0')}`);
}

/** A point for every day of a report, or every hour of a single day, with idle ones at zero. */
export function denseSeries(report: Report, series: Series, currency: string, timeZone: string): Series {
  const { start, end } = report.range;
  const moments = start === end ? hoursOf(report, series, timeZone) : daysOf(report.range);
  return moments.map((at) => ({ at, metrics: metricsAt(series, at, currency) }));
}
