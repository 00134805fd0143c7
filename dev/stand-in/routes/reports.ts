import * as v from 'valibot';
import { type Day, dayNumberOf, daysBetween, localDay } from '../figures/calendar';
import { type Figures, isIdle } from '../figures/figures';
import type { Level, Series, Subject } from '../figures/traffic';
import { demand } from '../http/reply';
import type { Account } from '../state/account';
import { type Campaign, SEARCH_RESULTS } from '../state/model';
import {
  checkFilters,
  equalsOrIn,
  type FilterRules,
  Filters,
  Offset,
  pageOf,
  pageSize,
  passes,
  Sorting,
  sortRows,
} from './query';
import { showGranular, showMetadata, showMetrics } from './reportRows';
import { notFound } from './resource';
import type { Call, Routes } from './route';
import { IdText, parse } from './schemas';

const ReportQuery = v.strictObject({
  timeRange: v.strictObject({
    start: v.pipe(v.string(), v.isoDate()),
    end: v.pipe(v.string(), v.isoDate()),
    timeZone: v.optional(v.picklist(['ORTZ', 'UTC']), 'ORTZ'),
    granularity: v.optional(v.picklist(['DAILY', 'HOURLY'])),
  }),
  filters: Filters,
  sorting: Sorting,
  pagination: v.optional(v.strictObject({ offset: Offset, pageSize: pageSize(100, 5000) }), {
    pageSize: undefined,
  }),
});
type Query = v.InferOutput<typeof ReportQuery>;

interface Line {
  subject: Subject;
  series: Series;
  total: Figures;
}

const IN_ONE_CAMPAIGN: FilterRules = {
  fields: { campaignId: { EQUALS: IdText } },
  needsOneOf: ['campaignId'],
};

/** Apple documents more filters than these, and its live service refuses them. */
const FILTERS: Record<Level, FilterRules> = {
  campaigns: { fields: { id: equalsOrIn(IdText) } },
  adgroups: { ...IN_ONE_CAMPAIGN, fields: { ...IN_ONE_CAMPAIGN.fields, id: equalsOrIn(IdText) } },
  keywords: IN_ONE_CAMPAIGN,
  searchterms: IN_ONE_CAMPAIGN,
};

const SORT_KEYS: Record<string, (line: Line) => number> = {
  localSpend: ({ total }) => total.spend,
  impressions: ({ total }) => total.impressions,
  taps: ({ total }) => total.taps,
  totalInstalls: ({ total }) => total.installs,
};

const LONGEST_SPAN = { HOURLY: 7, DAILY: 90, TOTAL: 730 };

function answerReport(level: Level, call: Call): object {
  const { account } = call;
  const query = parse(ReportQuery, call.body);
  const filters = checkFilters(query.filters, FILTERS[level]);
  const campaignId = filters.find(({ field }) => field === 'campaignId')?.value;
  const campaign =
    typeof campaignId === 'number'
      ? (account.campaigns.lookUp(campaignId) ?? notFound(campaignId))
      : undefined;
  checkLevel(level, query, campaign);

  const days = daysOf(query, account);
  const idFilters = filters.filter(({ field }) => field === 'id');
  const lines = linesOf(account, level, campaign?.id, days).filter(({ subject }) =>
    idFilters.every((filter) => passes(subject, filter)),
  );
  sortRows(lines, query.sorting, SORT_KEYS);

  const { granularity } = query.timeRange;
  const { page, pagination } = pageOf(lines, query.pagination, call);
  const rows = page.map(({ subject, series, total }) => {
    const { currency } = campaign ?? account.campaigns.get(Number(subject));
    return {
      metadata: showMetadata(level, subject, call),
      totalMetrics: showMetrics(total, currency),
      granularMetrics: granularity && showGranular(series, days, granularity, currency),
    };
  });
  return {
    result: rows.length > 0 ? { rows } : {},
    pagination: { ...pagination, totalCount: lines.length },
  };
}

function checkLevel(level: Level, { timeRange }: Query, campaign?: Campaign): void {
  if (level === 'keywords' || level === 'searchterms') {
    demand(
      campaign?.placement === SEARCH_RESULTS,
      'campaignId',
      'Only search results campaigns have this report.',
    );
  }
  if (level === 'searchterms') {
    demand(timeRange.timeZone === 'ORTZ', 'timeRange.timeZone', 'Search term reports take ORTZ only.');
    demand(timeRange.granularity !== 'HOURLY', 'timeRange.granularity', 'Search term reports have no hours.');
  }
}

function daysOf({ timeRange: { start, end, timeZone, granularity } }: Query, account: Account): Day[] {
  const span = dayNumberOf(end) - dayNumberOf(start) + 1;
  const shortest = granularity === 'DAILY' ? 2 : 1;
  const longest = LONGEST_SPAN[granularity ?? 'TOTAL'];
  demand(
    span >= shortest && span <= longest,
    'timeRange',
    `The range must span ${shortest} to ${longest} days.`,
  );
  return daysBetween(
    start,
    end,
    localDay(account.now(), timeZone === 'UTC' ? 'UTC' : account.profile.timezone),
  );
}

/** An object with no activity has no line. Deleted objects keep theirs. */
function linesOf(account: Account, level: Level, campaignId: number | undefined, days: Day[]): Line[] {
  const periodKey = JSON.stringify(days);
  const lines = Array.from(account.traffic.series(level, campaignId), ([subject, series]) => ({
    subject,
    series,
    total: series.total(days, periodKey),
  }));
  return lines.filter(({ total }) => !isIdle(total));
}

export const reportRoutes: Routes = {
  'POST /reports/apps/campaigns/query': (call) => answerReport('campaigns', call),
  'POST /reports/apps/adgroups/query': (call) => answerReport('adgroups', call),
  'POST /reports/apps/keywords/query': (call) => answerReport('keywords', call),
  'POST /reports/apps/searchterms/query': (call) => answerReport('searchterms', call),
};
