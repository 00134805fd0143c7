import { adGroupRef } from '@/features/ads/domain/object.rules';
import type { AdGroup, Campaign, Keyword, ObjectView } from '@/features/ads/domain/object.types';

import { bidProblem } from './editLimits.rules';
import type { World } from './kind.types';
import { sameKeyword } from './kinds/addKeyword.kind';
import { sameAdGroup } from './kinds/createAdGroup.kind';
import type { CampaignPlan } from './plan.types';

const SWITCHED = 'Its bid strategy has been changed, so the rest no longer fits.';
const ENDED = 'Its end date has passed, so it cannot start. Untick Start now, or give it a new total budget.';

interface Attempt {
  plan: CampaignPlan;
  adGroupId?: number;
}

export function hasEnded({ campaign: { endTime } }: CampaignPlan, { now }: World): boolean {
  return endTime !== null && endTime <= now;
}

function madeGroup(
  { plan, adGroupId }: Attempt,
  campaignId: number,
  objects: ObjectView,
): AdGroup | undefined {
  const known = adGroupId === undefined ? undefined : objects.find(adGroupRef(campaignId, adGroupId));
  if (known && !known.deleted) return known;
  return sameAdGroup({ campaignId, automated: false, name: plan.adGroup.name }, objects);
}

/** What exists may have been edited since. The plan must show it as it is, and the rest must still fit it. */
export function reviewRest(
  attempt: Attempt,
  created: Campaign,
  world: World,
): { plan: CampaignPlan; obstacle?: string } {
  const { campaign, adGroup, keywords, startNow } = attempt.plan;
  const { id: campaignId, name, dailyBudget, endTime, targetCpa } = created;
  const bidding =
    targetCpa && 'targetCpa' in campaign.bidding ? { ...campaign.bidding, targetCpa } : campaign.bidding;
  const made = madeGroup(attempt, campaignId, world.objects);
  const group = made ?? adGroup;
  const added = (keyword: Pick<Keyword, 'text' | 'matchType'>): Keyword | undefined =>
    made && sameKeyword({ ...keyword, campaignId, adGroupId: made.id }, world.objects);

  const plan = {
    ...attempt.plan,
    campaign: { ...campaign, name, dailyBudget, endTime, bidding },
    adGroup: { ...adGroup, name: group.name, defaultBid: group.defaultBid, searchMatch: group.searchMatch },
    keywords: keywords.map((keyword) => ({ ...keyword, bid: (added(keyword) ?? keyword).bid })),
  };
  if (created.bidStrategy !== bidding.bidStrategy) return { plan, obstacle: SWITCHED };
  if (startNow && hasEnded(plan, world)) return { plan, obstacle: ENDED };

  const problems = [
    made ? null : adGroup.defaultBid && bidProblem('default bid', adGroup.defaultBid, created),
    ...keywords
      .filter((keyword) => !added(keyword))
      .map(({ text, bid }) => bid && bidProblem(`bid for ‘${text}’`, bid, created)),
  ];
  return { plan, obstacle: problems.find((problem) => problem !== null) };
}
