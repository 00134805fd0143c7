import { chunk } from '@/core/collections/chunk';
import { adGroupRef, campaignRef, hasKeywords } from '@/features/ads/domain/object.rules';
import type { Campaign, ObjectRef } from '@/features/ads/domain/object.types';
import type { Period } from '@/features/ads/domain/period.types';
import type { ReportRow } from '@/features/ads/domain/report.types';

import { ATTENTION_PERIOD, isSuspect, UNASKED_CHECK } from './attention.rules';
import type { Holdings, OwnersPart } from './holdings.types';
import { CAMPAIGNS, keywordReportPart, reportPart, reportUpTo } from './parts.rules';
import { oncePerReport } from './reports.rules';
import type { Scope } from './scope.types';

/** The first wave is then the reports that the unasked check has already read. */
export const WAVE_SIZE = UNASKED_CHECK.campaigns;

/** The campaigns that have keywords and had activity in the period, biggest spender first. */
export function activeCampaigns(holdings: Holdings, period: Period, day = holdings.today): Campaign[] {
  const rows = reportUpTo(holdings, reportPart(CAMPAIGNS, period), day)?.rows ?? [];
  return rows.flatMap((row) => {
    const campaign = holdings.objects.find(campaignRef(Number(row.key)));
    return campaign && !campaign.deleted && hasKeywords(campaign) ? [campaign] : [];
  });
}

/** The campaigns whose keyword reports a scope is built from, as the part that reads their objects. */
export function sweepOf(holdings: Holdings, scope: Scope, period: Period, day = holdings.today): OwnersPart {
  if (scope.of === 'allKeywords') {
    const campaignIds = activeCampaigns(holdings, period, day).map(({ id }) => id);
    return { kind: 'owners', campaignIds, period, suspectsOnly: false };
  }
  // A report that is held anyway feeds the findings, so the Attention screen keeps it fresh too.
  const asked = (id: number): boolean =>
    scope.of === 'attention' &&
    Boolean(scope.everyCampaign || reportUpTo(holdings, keywordReportPart(id, ATTENTION_PERIOD)));
  const campaignIds = activeCampaigns(holdings, ATTENTION_PERIOD)
    .map(({ id }) => id)
    .filter((id, rank) => rank < UNASKED_CHECK.campaigns || asked(id));
  return { kind: 'owners', campaignIds, period: ATTENTION_PERIOD, suspectsOnly: true };
}

/** A sweep goes in waves, so that the top spenders can be paused before the rest have loaded. */
export function wavesOf(sweep: OwnersPart): OwnersPart[] {
  return chunk(sweep.campaignIds, WAVE_SIZE).map((campaignIds) => ({ ...sweep, campaignIds }));
}

/** Whether the user has asked for an account-wide load by opening this scope. */
export function isSwept({ of }: Scope): boolean {
  return of === 'allKeywords' || of === 'attention';
}

export function keywordRefOf(row: ReportRow, campaignId: number): ObjectRef<'keyword'> {
  return { level: 'keyword', id: Number(row.key), campaignId };
}

export const suspectRows = oncePerReport(({ rows }) =>
  rows.filter((row) => !row.deleted && isSuspect(row.metrics)),
);

/** The objects that an owners part stands for, going by the reports now held. */
export function ownerRefs(
  holdings: Holdings,
  { campaignIds, period, suspectsOnly }: OwnersPart,
): ObjectRef[] {
  return campaignIds.flatMap((campaignId) => {
    const report = reportUpTo(holdings, keywordReportPart(campaignId, period));
    if (!report) return [];
    // A held keyword that the report calls deleted is read again, since only that can tell.
    const rows = (suspectsOnly ? suspectRows(report) : report.rows).filter(
      (row) => !row.deleted || holdings.objects.find(keywordRefOf(row, campaignId)),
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

/** Whether an account-wide load reaches this campaign only after its top spenders. */
export function isInTail(holdings: Holdings, campaignId: number, period: Period): boolean {
  return (
    activeCampaigns(holdings, period).findIndex(({ id }) => id === campaignId) >= UNASKED_CHECK.campaigns
  );
}
