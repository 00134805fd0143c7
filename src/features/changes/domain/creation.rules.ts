import { campaignRef } from '@/features/ads/domain/object.rules';
import type { ObjectView } from '@/features/ads/domain/object.types';

import type { Item } from './activity.types';
import type { Change } from './change.types';
import type { Lookup } from './kind.types';
import { sameKeyword } from './kinds/addKeyword.kind';
import { plannedGroups, sameAdGroup, type CreateAdGroup } from './kinds/createAdGroup.kind';
import { statusChange } from './kinds/status.kind';
import type { CampaignPlan } from './plan.types';

/** The kind and the label of each step that a plan calls for, in order. */
export function plannedSteps(plan: CampaignPlan): { kind: Change['kind']; label: string }[] {
  const steps: [Change['kind'], string, boolean][] = [
    ['createCampaign', 'Campaign', true],
    ['createAdGroup', plannedGroups(plan).length > 1 ? 'Ad groups' : 'Ad group', true],
    ['addKeyword', 'Keywords', plan.keywords.length > 0],
    ['addPage', 'Custom product page', plan.page !== null],
    ['status', 'Start', plan.startNow],
  ];
  return steps.flatMap(([kind, label, wanted]) => (wanted ? { kind, label } : []));
}

export function itemsOfKind(items: readonly Item[], kind: Change['kind']): Item[] {
  return items.filter(({ change }) => change.kind === kind);
}

/** The kinds of the steps that are not wholly applied. */
export function stepsLeft(plan: CampaignPlan, items: readonly Item[]): Change['kind'][] {
  return plannedSteps(plan).flatMap(({ kind }) => {
    const own = itemsOfKind(items, kind);
    return own.length > 0 && own.every(({ outcome }) => outcome === 'applied') ? [] : kind;
  });
}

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
  const isDue = (kind: Change['kind']): boolean => itemsOfKind(items, kind).length === 0;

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
