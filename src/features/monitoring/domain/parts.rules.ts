import type { ListScope } from '@/features/ads/domain/object.types';
import type { Period } from '@/features/ads/domain/period.types';
import type { ReportScope } from '@/features/ads/domain/report.types';

import { listKey, shelfKey } from './copies.rules';
import type { FiguresPart, Holdings, ListPart, Part, Report, ReportPart, Stamp } from './holdings.types';

/** What is older than this is read again behind the scenes. */
export const FRESH_MS = 2 * 60_000;

export const CAMPAIGNS = { level: 'campaign' } as const;

/** A campaign's keywords, or those of one of its ad groups. */
export function keywordsOf(campaignId: number, adGroupId?: number): Extract<ListScope, { level: 'keyword' }> {
  return { level: 'keyword', campaignId, adGroupId };
}

export function listPart(scope: ListScope): ListPart {
  return { kind: 'list', scope };
}

export function reportPart(scope: ReportScope, period: Period): ReportPart {
  return { kind: 'report', scope, period };
}

export function keywordReportPart(campaignId: number, period: Period): ReportPart {
  return reportPart({ level: 'keyword', campaignId }, period);
}

/** Unique within an organization. */
export function partKey(part: Part): string {
  if (part.kind === 'list') return `list:${listKey(part.scope)}`;
  if (part.kind === 'owners')
    return ['owners', part.period, part.suspectsOnly, ...part.campaignIds].join(':');
  const id = part.scope.level === 'campaign' ? 'all' : part.scope.campaignId;
  const key = `${part.kind}:${part.scope.level}:${id}:${part.period}`;
  return part.kind === 'chart' && part.rowKey ? `${key}:${part.rowKey}` : key;
}

/** The report, if the one held runs up to that day. */
export function reportUpTo(holdings: Holdings, part: FiguresPart, day = holdings.today): Report | undefined {
  const report = holdings.reports[partKey(part)];
  return report?.range.end === day ? report : undefined;
}

/** An ad group's keywords are also covered by a read of the whole campaign's. */
function listStamp({ lists }: Holdings, scope: ListScope): Stamp | undefined {
  const own = lists[listKey(scope)];
  const wider = lists[shelfKey(scope)];
  if (!own || !wider) return own ?? wider;
  return wider.complete && wider.fetchedAt >= own.fetchedAt ? wider : own;
}

/** Undefined when the part is not held, or not for the dates that end on `day`. */
export function stampOf(
  holdings: Holdings,
  part: ListPart | FiguresPart,
  day = holdings.today,
): Stamp | undefined {
  return part.kind === 'list' ? listStamp(holdings, part.scope) : reportUpTo(holdings, part, day);
}

/** A time in the future means that the clock was set back, and then the age is unknown. */
export function isRecent(instant: number, now: number, maxAge: number): boolean {
  return instant <= now && now - instant < maxAge;
}
