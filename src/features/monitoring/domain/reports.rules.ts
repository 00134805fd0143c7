import type { Listing } from '@/features/ads/domain/ads.api';
import { idleMetrics, sumMetrics } from '@/features/ads/domain/metrics.rules';
import { currencyOf } from '@/features/ads/domain/object.rules';
import type { Campaign } from '@/features/ads/domain/object.types';
import { periodRange } from '@/features/ads/domain/period.rules';
import type { Metrics, ReportRow } from '@/features/ads/domain/report.types';

import type { FiguresPart, Report } from './holdings.types';

/** How many rows a guess asks for. */
export const GUESSED_ROWS = 1000;
const ROWS_IN_MEMORY = 100_000;
/** One screen can hold keywords and terms for each of the three periods. */
const LONG_REPORTS_IN_USE = 6;

export type Series = NonNullable<ReportRow['series']>;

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

export const sumOfRows = oncePerReport(({ rows }) => sumRows(rows));

const indexesOf = oncePerReport(({ rows }) => new Map(rows.map((row, index) => [row.key, index])));

export function indexOfRow(report: Report | undefined, key: string): number | undefined {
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
  const newestFirst = Object.entries(reports)
    .filter(([, report]) => isLong(report))
    .sort(([, a], [, b]) => b.fetchedAt - a.fetchedAt);
  const surplus: string[] = [];
  let rows = arriving.rows.length;
  for (const [rank, [key, report]] of newestFirst.entries()) {
    rows += report.rows.length;
    if (rows > ROWS_IN_MEMORY && rank >= LONG_REPORTS_IN_USE) surplus.push(key);
  }
  return surplus;
}
