import { adGroupRef, campaignRef, hasKeywords } from '@/features/ads/domain/object.rules';
import type { AdGroup } from '@/features/ads/domain/object.types';
import { PERIODS, type Period } from '@/features/ads/domain/period.types';
import type { ReportScope } from '@/features/ads/domain/report.types';

import { UNASKED_CHECK } from './attention.rules';
import type { ChartPart, FiguresPart, Holdings, ListPart } from './holdings.types';
import {
  CAMPAIGNS,
  keywordReportPart,
  keywordsOf,
  listPart,
  partKey,
  reportPart,
  reportUpTo,
  stampOf,
} from './parts.rules';
import { findRow } from './reports.rules';
import { comesWithDays } from './requests.rules';
import type { Scope } from './scope.types';
import { waitsForAdGroups } from './serving.rules';

export type ScreenPart = ListPart | FiguresPart;

/** The report row that a detail screen charts and totals. */
export interface SubjectRow {
  scope: ReportScope;
  rowKey: string;
}

export function subjectRowOf(scope: Scope): SubjectRow | null {
  if (!('campaignId' in scope)) return null;
  const { campaignId } = scope;
  switch (scope.of) {
    case 'campaign':
      return { scope: CAMPAIGNS, rowKey: String(campaignId) };
    case 'adGroup':
      return { scope: { level: 'adGroup', campaignId }, rowKey: String(scope.adGroupId) };
    case 'keyword':
      return { scope: { level: 'keyword', campaignId }, rowKey: String(scope.keywordId) };
    case 'term':
      return { scope: { level: 'searchTerm', campaignId }, rowKey: scope.termKey };
    case 'terms':
    case 'negatives':
      return null;
  }
}

/** Where a whole level's series are. Only campaigns and ad groups are few enough to have that. */
export function levelSeriesPart(scope: ReportScope, period: Period): FiguresPart {
  return period === 'TODAY' ? { kind: 'chart', scope, period } : reportPart(scope, period);
}

/** Where a subject's series is. Apple gives no hours for search terms. */
export function seriesPart({ scope, rowKey }: SubjectRow, period: Period): FiguresPart | null {
  if (comesWithDays(scope)) return levelSeriesPart(scope, period);
  return scope.level === 'searchTerm' && period === 'TODAY' ? null : { kind: 'chart', scope, period, rowKey };
}

export function isRowChart(part: ScreenPart): part is Required<ChartPart> {
  return part.kind === 'chart' && part.rowKey !== undefined;
}

function chartParts(holdings: Holdings, subject: SubjectRow, period: Period): ChartPart[] {
  const part = seriesPart(subject, period);
  if (part?.kind !== 'chart') return [];
  // One row's chart is found by its place in the report. With no row there is nothing to ask for.
  const report = holdings.reports[partKey(reportPart(subject.scope, period))];
  return !part.rowKey || findRow(report, part.rowKey) ? [part] : [];
}

/** The one ad group that takes keywords. Its card on Campaign Detail shows the first of them. */
export function loneAdGroup(adGroups: readonly AdGroup[]): AdGroup | undefined {
  const ordinary = adGroups.filter((adGroup) => !adGroup.automated);
  return ordinary.length === 1 ? ordinary[0] : undefined;
}

/** Only the ad groups themselves tell whether the campaign that waits for them needs attention. */
function awaitedAdGroups({ objects }: Holdings): ListPart[] {
  return objects
    .list(CAMPAIGNS)
    .filter(waitsForAdGroups)
    .map(({ campaignId }) => listPart({ level: 'adGroup', campaignId }));
}

function accountParts(holdings: Holdings, scope: Scope, period: Period): ScreenPart[] {
  const campaigns = listPart(CAMPAIGNS);
  if (scope.of === 'attention') {
    return [
      campaigns,
      reportPart(CAMPAIGNS, '7D'),
      reportPart(CAMPAIGNS, '30D'),
      ...awaitedAdGroups(holdings),
    ];
  }
  const parts = [campaigns, reportPart(CAMPAIGNS, period)];
  return scope.of === 'account' && period === 'TODAY'
    ? [...parts, levelSeriesPart(CAMPAIGNS, period)]
    : parts;
}

/** What a screen shows, most wanted first. Reading these can reveal more. */
export function shownParts(holdings: Holdings, scope: Scope, period: Period): ScreenPart[] {
  if (!('campaignId' in scope)) return accountParts(holdings, scope, period);
  const { campaignId } = scope;
  const campaign = holdings.objects.find(campaignRef(campaignId));
  if (!campaign || campaign.deleted) return [listPart(CAMPAIGNS)];

  const adGroups = { level: 'adGroup', campaignId } as const;
  const parts: ScreenPart[] = scope.of === 'campaign' ? [reportPart(adGroups, period)] : [];
  if (scope.of === 'negatives') parts.push(listPart({ level: 'negative', campaignId }));
  const terms = reportPart({ level: 'searchTerm', campaignId }, period);
  if ('adGroupId' in scope && hasKeywords(campaign)) {
    const { adGroupId } = scope;
    const searchMatch = holdings.objects.find(adGroupRef(campaignId, adGroupId))?.searchMatch;
    const keywords = listPart(keywordsOf(campaignId, adGroupId));
    if (scope.of === 'adGroup') parts.push(keywords, keywordReportPart(campaignId, period));
    if (scope.of === 'keyword') parts.push(keywords, terms);
    if (scope.of === 'terms' || (scope.of === 'adGroup' && searchMatch)) parts.push(terms);
  }
  const subject = subjectRowOf(scope);
  if (subject) parts.push(reportPart(subject.scope, period), ...chartParts(holdings, subject, period));
  return [...parts, listPart(adGroups), listPart(CAMPAIGNS)];
}

/** Parts are read together, except around one row's chart. */
export function partsToReadFirst(holdings: Holdings, parts: ScreenPart[]): ScreenPart[] {
  const chart = parts.find(isRowChart);
  if (!chart || parts.length === 1) return parts;
  // The row's place in last night's report is no guide.
  if (!reportUpTo(holdings, reportPart(chart.scope, chart.period)))
    return parts.filter((part) => part !== chart);
  // The rest of a long list, whose start already shows, is megabytes that would hold the chart up.
  return parts.filter((part) => part === chart || !stampOf(holdings, part)?.cut);
}

function nextLevelParts({ objects }: Holdings, scope: Scope, period: Period): ScreenPart[] {
  if (scope.of !== 'campaign' && scope.of !== 'adGroup') return [];
  const { campaignId } = scope;
  const campaign = objects.find(campaignRef(campaignId));
  if (!campaign || campaign.deleted || !hasKeywords(campaign)) return [];
  const terms = reportPart({ level: 'searchTerm', campaignId }, period);
  if (scope.of === 'adGroup') return [terms];
  return [listPart(keywordsOf(campaignId)), keywordReportPart(campaignId, period), terms];
}

/** The campaigns have just been read, so their stamp tells the time. */
function adGroupsToCheck(holdings: Holdings): ListPart[] {
  const readAt = (part: ListPart): number => stampOf(holdings, part)?.fetchedAt ?? 0;
  const now = readAt(listPart(CAMPAIGNS));
  return awaitedAdGroups(holdings).filter((part) => Math.abs(now - readAt(part)) >= UNASKED_CHECK.everyMs);
}

/** What the user may want next: the level below, then the other periods. One row's chart is too big to guess. */
export function guessedParts(holdings: Holdings, scope: Scope, period: Period): ScreenPart[] {
  const otherPeriods = PERIODS.filter((other) => other !== period)
    .flatMap((other) => shownParts(holdings, scope, other))
    .filter((part) => part.kind !== 'list' && !isRowChart(part));
  if (!('campaignId' in scope)) return [...otherPeriods, ...adGroupsToCheck(holdings)];
  return [...nextLevelParts(holdings, scope, period), ...otherPeriods];
}
