import { adGroupRef, objectKey } from '@/features/ads/domain/object.rules';
import type { Campaign, Keyword } from '@/features/ads/domain/object.types';

import {
  adGroupStallEvidence,
  ATTENTION_PERIOD,
  stallEvidence,
  wasteEvidence,
  type Yardsticks,
} from './attention.rules';
import type { Holdings } from './holdings.types';
import { objectLine, type Line } from './lines.rules';
import { CAMPAIGNS, keywordReportPart, reportPart, reportUpTo, stampOf } from './parts.rules';
import { shownParts } from './plan.rules';
import { reportIn, type Reading } from './reading.rules';
import { findRow } from './reports.rules';
import { isServing, servingOf } from './serving.rules';
import { activeCampaigns, keywordRefOf, ownersAreHeld, suspectRows } from './sweep.rules';

interface Finding {
  object: Campaign | Keyword;
  evidence: string;
}

export interface Attention {
  findings: Finding[];
  /** Of the `total` campaigns with keywords and activity, how many have had their keywords checked. */
  checked: number;
  total: number;
  /** Nothing was left out, so no findings means that all is well. */
  thorough: boolean;
}

function yardsticksOf(holdings: Holdings, { id, targetCpa }: Campaign): Yardsticks {
  const month = findRow(reportUpTo(holdings, reportPart(CAMPAIGNS, '30D')), String(id));
  return { targetCpa, cpaGoal: null, usualCpa: month?.metrics.avgCpa ?? null };
}

function campaignFindings(holdings: Holdings, campaign: Campaign): Finding[] {
  const week = findRow(reportUpTo(holdings, reportPart(CAMPAIGNS, ATTENTION_PERIOD)), String(campaign.id));
  const evidence = isServing(campaign, holdings.objects)
    ? week && wasteEvidence(week.metrics, yardsticksOf(holdings, campaign))
    : (stallEvidence(servingOf(campaign, holdings.objects)) ??
      adGroupStallEvidence(campaign, holdings.objects));
  return evidence ? [{ object: campaign, evidence }] : [];
}

function keywordFindings(holdings: Holdings, campaign: Campaign): Finding[] {
  const { objects } = holdings;
  const yardsticks = yardsticksOf(holdings, campaign);
  const report = reportUpTo(holdings, keywordReportPart(campaign.id, ATTENTION_PERIOD));
  if (!report) return [];
  return suspectRows(report).flatMap((row) => {
    const keyword = objects.find(keywordRefOf(row, campaign.id));
    if (!keyword || !isServing(keyword, objects)) return [];
    const cpaGoal = objects.find(adGroupRef(campaign.id, keyword.adGroupId))?.cpaGoal ?? null;
    const evidence = wasteEvidence(row.metrics, { ...yardsticks, cpaGoal });
    return evidence ? [{ object: keyword, evidence }] : [];
  });
}

function isChecked(holdings: Holdings, { id }: Campaign): boolean {
  const period = ATTENTION_PERIOD;
  if (!reportUpTo(holdings, keywordReportPart(id, period))?.complete) return false;
  return ownersAreHeld(holdings, { kind: 'owners', campaignIds: [id], period, suspectsOnly: true });
}

/** Applies the attention rules to whatever is held for today's dates. */
export function findAttention(holdings: Holdings): Attention {
  const active = activeCampaigns(holdings, ATTENTION_PERIOD);
  const checked = active.filter((campaign) => isChecked(holdings, campaign)).length;
  const basis = shownParts(holdings, { of: 'attention' }, ATTENTION_PERIOD);
  return {
    findings: [
      ...holdings.objects.list(CAMPAIGNS).flatMap((campaign) => campaignFindings(holdings, campaign)),
      ...active.flatMap((campaign) => keywordFindings(holdings, campaign)),
    ],
    checked,
    total: active.length,
    thorough: checked === active.length && basis.every((part) => stampOf(holdings, part)?.complete),
  };
}

/** Why the object with this `objectKey` needs attention, if it does. */
export function evidenceFor({ findings }: Attention, key: string): string | undefined {
  return findings.find(({ object }) => objectKey(object) === key)?.evidence;
}

/** The findings as rows, with the figures of the dates shown. */
export function findingLines(reading: Reading, findings: readonly Finding[]): Line[] {
  return findings.map(({ object }) =>
    objectLine(reading.holdings.objects, object, reportIn(reading, object)),
  );
}
