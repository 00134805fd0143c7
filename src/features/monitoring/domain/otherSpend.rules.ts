import { idleMetrics, metricsWithout, sumMetrics } from '@/features/ads/domain/metrics.rules';
import { campaignRef, hasKeywords } from '@/features/ads/domain/object.rules';
import type { ObjectView } from '@/features/ads/domain/object.types';
import type { Metrics } from '@/features/ads/domain/report.types';

import type { Report } from './holdings.types';
import { deletedLines, reportedLines, SEARCH_MATCH, unlistedLines, type Line } from './lines.rules';
import { CAMPAIGNS, FRESH_MS } from './parts.rules';
import { sumOfRows } from './reports.rules';

/** Between reports read further apart, the keywords' own later spend would pass for Search Match. */
const READ_TOGETHER_MS = 2 * FRESH_MS;

/** By campaign id, for every campaign whose keywords are listed. */
type KeywordReports = ReadonlyMap<number, Report | undefined>;

/** Apple gives Search Match only among the search terms, which are too many to read for a whole account. */
function searchMatchAcross(campaigns: Report, keywordReports: KeywordReports): Line[] {
  const shares: Record<string, (Metrics | null)[]> = {};
  for (const { key, metrics: whole } of campaigns.rows) {
    const report = keywordReports.get(Number(key));
    if (!report) continue;
    const { currency } = whole.spend;
    const keywords = sumOfRows(report)?.metrics ?? idleMetrics(currency);
    const together = Math.abs(campaigns.fetchedAt - report.fetchedAt) < READ_TOGETHER_MS;
    const unmatched = whole.impressions - keywords.impressions;
    if (unmatched === 0 || (unmatched < 0 && together)) continue;
    (shares[currency] ??= []).push(together ? metricsWithout(whole, keywords) : null);
  }
  return Object.entries(shares).map(([currency, parts]) => ({
    kind: 'searchMatch',
    key: `searchMatch:${currency}`,
    name: SEARCH_MATCH,
    metrics: parts.every((part) => part !== null) ? sumMetrics(parts) : null,
  }));
}

/** The lines that bring the account's keywords up to its total, once all of them are known. */
export function otherSpendLines(
  objects: ObjectView,
  campaigns: Report | undefined,
  keywordReports: KeywordReports,
): Line[] {
  if (!campaigns?.complete || [...keywordReports.values()].some((report) => !report?.complete)) return [];
  const keywordless = campaigns.rows.filter(({ key }) => {
    const campaign = objects.find(campaignRef(Number(key)));
    return campaign && !campaign.deleted && !hasKeywords(campaign);
  });
  return [
    ...searchMatchAcross(campaigns, keywordReports),
    ...unlistedLines('Ads outside search results', keywordless),
    ...deletedLines('campaign', reportedLines(objects, CAMPAIGNS, campaigns).deleted),
  ];
}
