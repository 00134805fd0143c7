import { campaignRef } from '@/features/ads/domain/object.rules';
import type { ObjectView } from '@/features/ads/domain/object.types';

import type { Item } from './activity.types';
import type { Change } from './change.types';
import type { Lookup } from './kind.types';
import { sameKeyword } from './kinds/addKeyword.kind';
import { sameAdGroup, type CreateAdGroup } from './kinds/createAdGroup.kind';
import { statusChange } from './kinds/status.kind';
import type { CampaignPlan } from './plan.types';

/** Maximize Conversions runs on an automated group, which takes neither keywords nor a page. */
function plannedGroups(
  { campaign, adGroup, keywords, page }: CampaignPlan,
  campaignId: number,
): CreateAdGroup[] {
  const ordinary: CreateAdGroup = { kind: 'createAdGroup', campaignId, automated: false, ...adGroup };
  if (campaign.bidding.bidStrategy === 'MANUAL') return [ordinary];

  const automated = { ...ordinary, automated: true, searchMatch: true, startTime: null };
  if (keywords.length === 0 && !page) return [automated];
  return [{ ...automated, name: /^automated$/i.test(adGroup.name) ? 'Automated 2' : 'Automated' }, ordinary];
}

/**
 * The next changes of a new campaign, from what exists so far. Starting it comes last, so nothing spends
 * until every other step has succeeded.
 */
export function nextSteps(
  plan: CampaignPlan,
  campaignId: number,
  objects: ObjectView,
  done: readonly Change[],
): Change[] {
  const isDone = (kind: Change['kind']): boolean => done.some((change) => change.kind === kind);

  const groups = plannedGroups(plan, campaignId);
  const missingGroups = groups.filter((group) => !sameAdGroup(group, objects));
  if (missingGroups.length > 0) return isDone('createAdGroup') ? [] : missingGroups;

  const home = groups.filter((group) => !group.automated).map((group) => sameAdGroup(group, objects))[0];
  if (home) {
    const place = { campaignId, adGroupId: home.id };
    const missingKeywords = plan.keywords
      .map((keyword) => ({ kind: 'addKeyword' as const, ...place, ...keyword }))
      .filter((keyword) => !sameKeyword(keyword, objects));
    if (missingKeywords.length > 0 && !isDone('addKeyword')) return missingKeywords;
    if (plan.page && !isDone('addPage')) {
      return [{ kind: 'addPage', ...place, adamId: plan.campaign.adamId, page: plan.page }];
    }
  }

  const campaign = objects.find(campaignRef(campaignId));
  return plan.startNow && campaign?.status === 'PAUSED' ? [statusChange(campaign, 'ENABLED')] : [];
}

/** An earlier attempt may have made some of it, and Apple may make the automated group by itself. */
export function lookupsBeforeSteps([first, ...others]: readonly Item[], campaignId: number): Lookup[] {
  if (first?.change.kind !== 'createCampaign' || others.length > 0) return [];
  const adGroups: Lookup = { list: { level: 'adGroup', campaignId } };
  if (first.change.campaignId !== null) return [adGroups, { list: { level: 'keyword', campaignId } }];
  return first.change.plan.campaign.bidding.bidStrategy === 'MANUAL' ? [] : [adGroups];
}

/** Nothing is left to finish: no campaign was made, or only its custom page was refused. */
export function isDeadEnd({ change, outcome, unsent }: Item): boolean {
  return (
    outcome === 'not-applied' && (change.kind === 'createCampaign' || (change.kind === 'addPage' && !unsent))
  );
}
