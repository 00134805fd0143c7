import { periodRange, shiftDay } from '@/features/ads/domain/period.rules';
import type { ReportRequest, ReportScope } from '@/features/ads/domain/report.types';

import type { ChartPart, FiguresPart, Holdings } from './holdings.types';
import { reportPart, reportUpTo } from './parts.rules';
import { GUESSED_ROWS, indexOfRow } from './reports.rules';

const CHART_WINDOW = 60;
const SEARCH_WINDOW = 200;

type Window = NonNullable<ReportRequest['window']>;

/** Daily rows for thousands of keywords or terms would be tens of megabytes. */
export function comesWithDays({ level }: ReportScope): boolean {
  return level === 'campaign' || level === 'adGroup';
}

export function requestFor(part: FiguresPart, today: string, currency: string): ReportRequest {
  const { kind, scope, period } = part;
  const request = { scope, currency, range: periodRange(period, today) };
  if (period !== 'TODAY') {
    return kind === 'chart' || comesWithDays(scope) ? { ...request, granularity: 'DAILY' } : request;
  }
  if (kind === 'report') return request;
  // Apple may refuse hours for a single day.
  return { ...request, granularity: 'HOURLY', range: { start: shiftDay(today, -1), end: today } };
}

/** Where the row of a chart stands among the totals, and among how many. */
function placeOf(
  holdings: Holdings,
  { scope, period, rowKey = '' }: ChartPart,
): { index: number; count: number } {
  const report = reportUpTo(holdings, reportPart(scope, period));
  return { index: indexOfRow(report, rowKey) ?? 0, count: report?.totalCount ?? 0 };
}

/** Apple cannot filter a report to one row, so its chart is looked for near its place among the totals. */
export function windowFor(holdings: Holdings, part: FiguresPart, startOnly?: boolean): Window | undefined {
  if (part.kind === 'chart' && part.rowKey) {
    return { offset: Math.max(0, placeOf(holdings, part).index - CHART_WINDOW / 2), size: CHART_WINDOW };
  }
  return startOnly ? { offset: 0, size: GUESSED_ROWS } : undefined;
}

/** Windows over a whole report, nearest to a row's last known place first. */
export function searchWindows(holdings: Holdings, part: ChartPart): Window[] {
  const { index, count } = placeOf(holdings, part);
  const distance = ({ offset, size }: Window): number => Math.abs(offset + size / 2 - index);
  return Array.from({ length: Math.ceil(count / SEARCH_WINDOW) }, (_, page) => ({
    offset: page * SEARCH_WINDOW,
    size: SEARCH_WINDOW,
  })).sort((a, b) => distance(a) - distance(b));
}
