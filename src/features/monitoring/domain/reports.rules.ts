import type { Listing } from '@/features/ads/domain/ads.api';
import { idleMetrics, sumMetrics } from '@/features/ads/domain/metrics.rules';
import { currencyOf } from '@/features/ads/domain/object.rules';
import type { Campaign } from '@/features/ads/domain/object.types';
import { periodRange, shiftDay } from '@/features/ads/domain/period.rules';
import type { Metrics, ReportRequest, ReportRow, ReportScope } from '@/features/ads/domain/report.types';

import type { ChartPart, FiguresPart, Holdings, Report } from './holdings.types';
import { reportPart, reportUpTo } from './parts.rules';

/** How many rows a guess asks for. */
const GUESSED_ROWS = 1000;
const CHART_WINDOW = 60;
const SEARCH_WINDOW = 200;
const ROWS_IN_MEMORY = 100_000;
/** One screen can hold keywords and terms for each of the three periods. */
const LONG_REPORTS_IN_USE = 6;

type Window = NonNullable<ReportRequest['window']>;
export type Series = NonNullable<ReportRow['series']>;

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

/** Sums what shares a key. A key whose metrics mix currencies is left out. */
export function sumBy<Item extends { metrics: Metrics }>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): [string, Metrics][] {
  const groups: Record<string, Metrics[]> = {};
  for (const item of items) (groups[keyOf(item)] ??= []).push(item.metrics);
  return Object.entries(groups).flatMap(([key, parts]): [string, Metrics][] => {
    const sum = sumMetrics(parts);
    return sum ? [[key, sum]] : [];
  });
}

function sumRows(rows: readonly ReportRow[]): ReportRow | null {
  const metrics = sumMetrics(rows.map((row) => row.metrics));
  if (!metrics) return null;
  const points = rows.flatMap((row) => row.series ?? []);
  const series = sumBy(points, (point) => point.at).map(([at, sum]) => ({ at, metrics: sum }));
  return { key: 'total', name: null, metrics, series };
}

export function toReport(
  part: FiguresPart,
  listing: Listing<ReportRow>,
  { today, fetchedAt, startOnly }: { today: string; fetchedAt: number; startOnly?: boolean },
): Report {
  const { complete, totalCount } = listing;
  const rowKey = part.kind === 'chart' ? part.rowKey : undefined;
  return {
    range: periodRange(part.period, today),
    fetchedAt,
    complete,
    cut: startOnly && !complete,
    totalCount,
    rows: rowKey ? listing.rows.filter((row) => row.key === rowKey) : listing.rows,
    total: complete && part.scope.level === 'campaign' ? sumRows(listing.rows) : null,
  };
}

/** A report never changes, so what is worked out from its thousands of rows can be kept with it. */
export function oncePerReport<Result>(work: (report: Report) => Result): (report: Report) => Result {
  const results = new WeakMap<Report, Result>();
  return (report) => {
    const result = results.get(report) ?? work(report);
    results.set(report, result);
    return result;
  };
}

const indexesOf = oncePerReport(({ rows }) => new Map(rows.map((row, index) => [row.key, index])));

function indexOfRow(report: Report | undefined, key: string): number | undefined {
  return report && indexesOf(report).get(key);
}

export function findRow(report: Report | undefined, key: string): ReportRow | undefined {
  const index = indexOfRow(report, key);
  return index === undefined ? undefined : report?.rows[index];
}

/** Biggest spender first, then those with no activity as they were. */
export function inReportOrder<Item extends { id: number }>(
  items: readonly Item[],
  report: Report | undefined,
): Item[] {
  return items
    .map((item) => ({ item, rank: indexOfRow(report, String(item.id)) ?? Number.MAX_SAFE_INTEGER }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

/** A missing row means zero only in a complete report. Otherwise the figures are not known. */
export function metricsOf(report: Report | undefined, key: string, currency: string): Metrics | null {
  return findRow(report, key)?.metrics ?? (report?.complete ? idleMetrics(currency) : null);
}

/** The currencies of all the campaigns, deleted spenders included. */
export function currenciesIn(campaigns: readonly Campaign[], report: Report | undefined): Set<string> {
  const reported = report?.rows.map((row) => row.metrics.spend.currency) ?? [];
  return new Set([...campaigns.map(currencyOf), ...reported]);
}

export function totalOf(report: Report | undefined, currency: string): ReportRow | null {
  if (!report?.complete || report.rows.length > 0) return report?.total ?? null;
  return { key: 'total', name: null, metrics: idleMetrics(currency), series: [] };
}

/** A series leaves out the days and hours that had no activity. */
export function metricsAt(series: Series | undefined, at: string, currency: string): Metrics {
  return series?.find((point) => point.at === at)?.metrics ?? idleMetrics(currency);
}

export function isLong(report: Report | undefined): boolean {
  return report !== undefined && report.totalCount > GUESSED_ROWS;
}

/** The keys of the long reports to let go of, oldest first, so that memory has room for one more. */
export function surplusReports(reports: Readonly<Record<string, Report>>, arriving: Report): string[] {
  let rows = arriving.rows.length;
  return Object.entries(reports)
    .filter(([, report]) => isLong(report))
    .sort(([, a], [, b]) => b.fetchedAt - a.fetchedAt)
    .filter(
      ([, report], rank) => (rows += report.rows.length) > ROWS_IN_MEMORY && rank >= LONG_REPORTS_IN_USE,
    )
    .map(([key]) => key);
}
