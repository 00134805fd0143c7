import { adGroupRef, campaignRef, hasKeywords } from '@/features/ads/domain/object.rules';
import type { Campaign, ObjectRef } from '@/features/ads/domain/object.types';
import type { Period } from '@/features/ads/domain/period.types';
import type { ReportRow } from '@/features/ads/domain/report.types';

import { isSuspect } from './attention.rules';
import type { Holdings, OwnersPart } from './holdings.types';
import { CAMPAIGNS, keywordReportPart, reportPart, reportUpTo } from './parts.rules';

/** The campaigns that have keywords and had activity in the period, biggest spender first. */
export function activeCampaigns(holdings: Holdings, period: Period, day = holdings.today): Campaign[] {
  const rows = reportUpTo(holdings, reportPart(CAMPAIGNS, period), day)?.rows ?? [];
  return rows.flatMap((row) => {
    const campaign = holdings.objects.find(campaignRef(Number(row.key)));
    return campaign && !campaign.deleted && hasKeywords(campaign) ? [campaign] : [];
  });
}

export function keywordRefOf(row: ReportRow, campaignId: number): ObjectRef<'keyword'> {
  return { level: 'keyword', id: Number(row.key), campaignId };
}

/** The objects that an owners part stands for, going by the reports now held. */
export function ownerRefs(holdings: Holdings, { campaignIds, period, suspectsOnly }: OwnersPart): ObjectRef[] {
  return campaignIds.flatMap((campaignId) => {
    const rows = (reportUpTo(holdings, keywordReportPart(campaignId, period))?.rows ?? []).filter(
      (row) => !row.deleted && (!suspectsOnly || isSuspect(row.metrics)),
    );
    const adGroupIds = new Set(rows.flatMap((row) => row.adGroupId ?? []));
    return [
      ...rows.map((row) => keywordRefOf(row, campaignId)),
      ...[...adGroupIds].map((adGroupId) => adGroupRef(campaignId, adGroupId)),
    ];
  });
}

export function ownersAreHeld(holdings: Holdings, part: OwnersPart): boolean {
  return ownerRefs(holdings, part).every((ref) => holdings.objects.find(ref));
}
