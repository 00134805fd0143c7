import { campaignRef } from '@/features/ads/domain/object.rules';
import type { ObjectView } from '@/features/ads/domain/object.types';

import type { Item } from './activity.types';
import type { Change } from './change.types';
import type { Lookup } from './kind.types';
import { sameKeyword } from './kinds/addKeyword.kind';
import { plannedGroups, sameAdGroup, type CreateAdGroup } from './kinds/createAdGroup.kind';
import { statusChange } from './kinds/status.kind';
import type { CampaignPlan } from './plan.types';

/**
 * The changes of a new campaign's next step. Starting it comes last, so nothing spends until every other step
 * has succeeded. Empty when what the step builds on is not there.
 */
export function nextStep(
  plan: CampaignPlan,
  campaignId: number,
  objects: ObjectView,
  items: readonly Item[],
): Change[] {
  const isDue = (kind: Change['kind']): boolean => items.every(({ change }) => change.kind !== kind);

  const groups = plannedGroups(plan).map((group): CreateAdGroup => ({
    kind: 'createAdGroup',
    campaignId,
    ...group,
  }));
  if (isDue('createAdGroup')) return groups;

  const ordinary = groups.find((group) => !group.automated);
  if (ordinary) {
    const home = sameAdGroup(ordinary, objects);
    if (!home) return [];
    const place = { campaignId, adGroupId: home.id };
    if (plan.keywords.length > 0 && isDue('addKeyword')) {
      return plan.keywords.map((keyword) => ({ kind: 'addKeyword', ...place, ...keyword }));
    }
    if (plan.page && isDue('addPage')) {
      return [{ kind: 'addPage', ...place, adamId: plan.campaign.adamId, page: plan.page }];
    }
  }

  const campaign = objects.find(campaignRef(campaignId));
  return campaign && plan.startNow && isDue('status') ? [statusChange(campaign, 'ENABLED')] : [];
}

/** True of what an earlier attempt, or Apple itself, has already done. */
export function isInPlace(change: Change, objects: ObjectView): boolean {
  if (change.kind === 'createAdGroup') return sameAdGroup(change, objects) !== undefined;
  if (change.kind === 'addKeyword') return sameKeyword(change, objects) !== undefined;
  return change.kind === 'status' && objects.find(change.target)?.status === change.to.status;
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
  if (outcome !== 'not-applied') return false;
  return change.kind === 'createCampaign' ? change.campaignId === null : change.kind === 'addPage' && !unsent;
}
