import type { Keyword } from '@/features/ads/domain/object.types';
import { PERIODS, type Period } from '@/features/ads/domain/period.types';
import type { ReportRow, ReportScope } from '@/features/ads/domain/report.types';

import type { Holdings, Report, ReportPart } from './holdings.types';
import {
  deletedLines,
  joinLines,
  reportedLines,
  searchMatchLines,
  termLines,
  type ChildScope,
  type Line,
} from './lines.rules';
import { CAMPAIGNS, keywordsOf, partKey, reportPart, reportUpTo } from './parts.rules';
import { shownParts } from './plan.rules';
import { findRow, oncePerReport, sumOfRows } from './reports.rules';
import type { Scope } from './scope.types';
import { activeCampaigns } from './sweep.rules';

const LEVEL_BELOW = { campaign: 'adGroup', adGroup: 'keyword', keyword: 'searchTerm' } as const;

/** What is held, seen through one screen's label. A report for any other dates counts as not loaded. */
export interface Reading {
  holdings: Holdings;
  scope: Scope;
  period: Period;
  /** The last day of the dates shown: today, unless the figures are from an earlier day. */
  day: string;
}

/** The report behind the rows of a screen that also shows another's figures. */
function listedLevel(scope: Scope): ReportScope | undefined {
  if (scope.of !== 'campaign' && scope.of !== 'adGroup' && scope.of !== 'keyword') return undefined;
  return { level: LEVEL_BELOW[scope.of], campaignId: scope.campaignId };
}

/** The newest dates held win. Offline the list's do, since it cannot catch up with the totals above it. */
export function readingOf(holdings: Holdings, scope: Scope, period: Period, reachable = true): Reading {
  const { today, reports } = holdings;
  const endOf = (part: ReportPart): string | undefined => reports[partKey(part)]?.range.end;
  const ends = shownParts(holdings, scope, period)
    .flatMap((part) => (part.kind === 'report' && endOf(part)) || [])
    .sort();
  const newest = scope.of === 'attention' || ends.includes(today) ? today : (ends.at(-1) ?? today);
  const saved = reachable ? undefined : listedLevel(scope);
  return { holdings, scope, period, day: (saved && endOf(reportPart(saved, period))) ?? newest };
}

export function reportIn({ holdings, period, day }: Reading, scope: ReportScope): Report | undefined {
  return reportUpTo(holdings, reportPart(scope, period), day);
}

/** Stands in on a campaign's screen for its own report, once that has moved on to later dates. */
export function summedCampaign(reading: Reading): Report | undefined {
  const { scope, day, holdings } = reading;
  if (scope.of !== 'campaign' || day === holdings.today) return undefined;
  const adGroups = reportIn(reading, { level: 'adGroup', campaignId: scope.campaignId });
  if (!adGroups?.complete) return undefined;
  const sum = sumOfRows(adGroups);
  return { ...adGroups, rows: sum ? [{ ...sum, key: String(scope.campaignId) }] : [] };
}

function childLines(reading: Reading, scope: ChildScope): Line[] {
  return joinLines(reading.holdings.objects, scope, reportIn(reading, scope));
}

type Reported = ReturnType<typeof reportedLines>;

/** By the keywords that the report was joined with, so that a change to one campaign joins no other again. */
const joinsOf = oncePerReport(() => new WeakMap<readonly Keyword[], Reported>());

function reportedKeywords(reading: Reading, campaignId: number): Reported | undefined {
  const { objects } = reading.holdings;
  const scope = keywordsOf(campaignId);
  const report = reportIn(reading, scope);
  if (!report) return undefined;
  const keywords = objects.list(scope);
  const joined = joinsOf(report).get(keywords) ?? reportedLines(objects, scope, report);
  joinsOf(report).set(keywords, joined);
  return joined;
}

function activeKeywordLines(reading: Reading): Line[] {
  const { holdings, period, day } = reading;
  const campaigns = activeCampaigns(holdings, period, day).flatMap(
    ({ id }) => reportedKeywords(reading, id) ?? [],
  );
  const deleted = campaigns.flatMap((lines) => lines.deleted);
  return [...campaigns.flatMap((lines) => lines.live), ...deletedLines('keyword', deleted)];
}

/** The list on a screen, in no particular order. */
export function linesOf(reading: Reading): Line[] {
  const { scope, holdings } = reading;
  if (scope.of === 'account') return childLines(reading, CAMPAIGNS);
  if (scope.of === 'allKeywords') return activeKeywordLines(reading);
  if (scope.of === 'attention' || scope.of === 'term' || scope.of === 'negatives') return [];

  const { campaignId } = scope;
  if (scope.of === 'campaign') return childLines(reading, { level: 'adGroup', campaignId });
  const terms = reportIn(reading, { level: 'searchTerm', campaignId });
  if (scope.of !== 'adGroup') return termLines(scope, terms);
  return [
    ...childLines(reading, { level: 'keyword', campaignId, adGroupId: scope.adGroupId }),
    ...searchMatchLines(holdings.objects, scope, terms),
  ];
}

/** Everything that `linesOf` depends on. */
export function lineSources(reading: Reading): unknown[] {
  const { holdings, scope, period, day } = reading;
  const campaigns = scope.of === 'allKeywords' ? activeCampaigns(holdings, period, day) : [];
  const levels = 'adGroupId' in scope ? (['keyword', 'searchTerm'] as const) : (['adGroup'] as const);
  const scopes: ReportScope[] =
    'campaignId' in scope
      ? levels.map((level) => ({ level, campaignId: scope.campaignId }))
      : [CAMPAIGNS, ...campaigns.map(({ campaignId }) => ({ level: 'keyword' as const, campaignId }))];
  return [scope, holdings.objects, ...scopes.map((each) => reportIn(reading, each))];
}

/** A term is no object, so in a period without activity only another period's report can name it. */
export function knownTerm({ reports }: Holdings, campaignId: number, termKey: string): ReportRow | undefined {
  const keys = PERIODS.map((period) => partKey(reportPart({ level: 'searchTerm', campaignId }, period)));
  return keys.map((key) => findRow(reports[key], termKey)).find((row) => row);
}
