import * as v from 'valibot';

import type { Send } from '@/core/api/errands';

import type { Listing } from '../domain/ads.api';
import { sumMetrics } from '../domain/metrics.rules';
import type { Metrics, ReportRequest, ReportRow, ReportScope } from '../domain/report.types';
import { pageOf, readAllPages, readOnePage, type ReadPage } from './paging';
import { equals } from './queries';
import { reportRow } from './reportRows';

const PAGE_SIZE = 5000;
/** A full page of keywords or terms runs to megabytes. */
const BIG_REPORT_TIMEOUT_MS = 60_000;

const REPORTS: Record<ReportScope['level'], { name: string; big: boolean }> = {
  campaign: { name: 'campaigns', big: false },
  adGroup: { name: 'adgroups', big: false },
  keyword: { name: 'keywords', big: true },
  searchTerm: { name: 'searchterms', big: true },
};

const RowsSchema = v.pipe(
  v.object({ rows: v.nullish(v.array(v.unknown()), []) }),
  v.transform(({ rows }) => rows),
);

/** Rows that share a key within a page are different rows. On another page, they are the same ones again. */
function keyedByOccurrence(rows: readonly ReportRow[]): Map<string, ReportRow> {
  const occurrences = new Map<string, number>();
  const keyed = new Map<string, ReportRow>();
  for (const row of rows) {
    const occurrence = (occurrences.get(row.key) ?? 0) + 1;
    occurrences.set(row.key, occurrence);
    keyed.set(`${occurrence}:${row.key}`, row);
  }
  return keyed;
}

/** Null across currencies, which have no sum. */
function addRows(first: ReportRow, second: ReportRow): ReportRow | null {
  const metrics = sumMetrics([first.metrics, second.metrics]);
  if (!metrics) return null;
  if (!first.series || !second.series) return { ...first, metrics };

  const byTime = new Map<string, Metrics>();
  for (const point of [...first.series, ...second.series]) {
    const earlier = byTime.get(point.at);
    byTime.set(point.at, (earlier && sumMetrics([earlier, point.metrics])) ?? point.metrics);
  }
  const series = Array.from(byTime, ([at, sum]) => ({ at, metrics: sum }));
  return { ...first, metrics, series: series.sort((a, b) => (a.at < b.at ? -1 : 1)) };
}

/** Leaves every key unique, and loses no spend. */
function mergeTwins(rows: readonly ReportRow[]): ReportRow[] {
  const merged = new Map<string, ReportRow>();
  rows.forEach((row, index) => {
    const twin = merged.get(row.key);
    const kept = twin ? (addRows(twin, row) ?? { ...row, key: `${row.key}#${index}` }) : row;
    merged.set(kept.key, kept);
  });
  return [...merged.values()];
}

export async function readReport(send: Send, request: ReportRequest): Promise<Listing<ReportRow>> {
  const { scope, range, granularity, window } = request;
  const { name, big } = REPORTS[scope.level];
  const page = pageOf(RowsSchema, reportRow(request), keyedByOccurrence);
  const timeoutMs = big && !window ? BIG_REPORT_TIMEOUT_MS : undefined;

  const readPage: ReadPage<ReportRow> = (offset) => {
    const data = {
      timeRange: { start: range.start, end: range.end, timeZone: 'ORTZ', granularity },
      // Apple refuses the other filters that it documents.
      filters: scope.level === 'campaign' ? [] : [equals('campaignId', String(scope.campaignId))],
      sorting: [{ field: 'localSpend', order: 'DESC' }],
      pagination: { offset, pageSize: Math.min(window?.size ?? PAGE_SIZE, PAGE_SIZE) },
    };
    return send({ method: 'POST', url: `/reports/apps/${name}/query`, data, timeoutMs }, page);
  };

  const listing = await (window ? readOnePage(readPage, window.offset) : readAllPages(readPage));
  return { ...listing, rows: mergeTwins(listing.rows) };
}
