import * as v from 'valibot';

import { dayInZone } from '@/core/format/zones';
import type { CampaignDraft } from '@/features/ads/domain/draft.types';
import { sameMoney } from '@/features/ads/domain/money.rules';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { adGroupRef, campaignRef } from '@/features/ads/domain/object.rules';
import type { Campaign, ObjectView } from '@/features/ads/domain/object.types';

import { totalBudgetConsequences } from '../editConsequences.rules';
import type { ProposableKind } from '../kind.types';
import { CampaignPlanSchema, type CampaignPlan } from '../plan.types';
import { planFacts } from '../planFacts.rules';
import { phrase } from '../target.rules';

export const CreateCampaignSchema = v.object({
  kind: v.literal('createCampaign'),
  plan: CampaignPlanSchema,
  /** The campaigns that existed before the first attempt, which are never taken for ours. Null until then. */
  priorIds: v.nullable(v.array(v.number())),
  /** Set when finishing a campaign that an earlier attempt created. */
  campaignId: v.nullable(v.number()),
  /** The ordinary ad group, if an earlier attempt created that too. */
  adGroupId: v.optional(v.number()),
});

/** The first step of a new campaign. It carries the plan from which the other steps follow. */
export type CreateCampaign = v.InferOutput<typeof CreateCampaignSchema>;

export function takenNameProblem(name: string, objects: ObjectView): string | undefined {
  const taken = objects
    .list({ level: 'campaign' })
    .some((other) => other.name.toLowerCase() === name.toLowerCase());
  return taken ? `A campaign named ${name} already exists. Choose another name.` : undefined;
}

function isAsDrafted(campaign: Campaign, { bidding, ...draft }: CampaignDraft): boolean {
  return (
    campaign.name === draft.name &&
    campaign.adamId === draft.adamId &&
    sameMoney(campaign.dailyBudget, draft.dailyBudget) &&
    campaign.bidStrategy === bidding.bidStrategy &&
    (bidding.bidStrategy === 'MANUAL' || sameMoney(campaign.targetCpa, bidding.targetCpa)) &&
    [...campaign.countries].sort().join() === [...draft.countries].sort().join()
  );
}

/** What exists may have been edited since, and the sheet that finishes it must show it as it is. */
function planAsItStands(
  { plan, adGroupId }: CreateCampaign,
  created: Campaign,
  objects: ObjectView,
): CampaignPlan {
  const { id, name, dailyBudget, endTime, targetCpa } = created;
  const planned = plan.campaign.bidding;
  const bidding = targetCpa && 'targetCpa' in planned ? { ...planned, targetCpa } : planned;
  const made = adGroupId === undefined ? undefined : objects.find(adGroupRef(id, adGroupId));
  const group = made && !made.deleted ? made : plan.adGroup;
  return {
    ...plan,
    campaign: { ...plan.campaign, name, dailyBudget, endTime, bidding },
    adGroup: {
      ...plan.adGroup,
      name: group.name,
      defaultBid: group.defaultBid,
      searchMatch: group.searchMatch,
    },
  };
}

/** The campaign that this change made, if it did. */
function createdCampaign(change: CreateCampaign, objects: ObjectView): Campaign | undefined {
  const { plan, priorIds, campaignId } = change;
  if (campaignId !== null) return objects.find(campaignRef(campaignId));
  if (priorIds === null) return undefined;
  return objects
    .list({ level: 'campaign' })
    .find((campaign) => !priorIds.includes(campaign.id) && isAsDrafted(campaign, plan.campaign));
}

export const createCampaignKind: ProposableKind<CreateCampaign> = {
  subject: ({ plan }) => `campaign-named:${plan.campaign.name}`,
  lookup: () => ({ list: { level: 'campaign' } }),
  context: ({ campaignId }) => (campaignId === null ? [] : [{ list: { level: 'adGroup', campaignId } }]),
  locate: createdCampaign,

  review(change, { objects }) {
    const created = createdCampaign(change, objects);
    if (created && !created.deleted) {
      const warning =
        created.status === 'ENABLED' ? 'It is enabled, so what is added can spend at once.' : undefined;
      const switched = created.bidStrategy !== change.plan.campaign.bidding.bidStrategy;
      const obstacle = switched
        ? 'Its bid strategy has been changed, so the rest no longer fits.'
        : undefined;
      const plan = planAsItStands(change, created, objects);
      return { change: { ...change, plan, campaignId: created.id }, warning, obstacle };
    }
    if (change.campaignId !== null) return { change, obstacle: 'This campaign has been deleted.' };

    const priorIds = change.priorIds ?? objects.list({ level: 'campaign' }).map(({ id }) => id);
    return {
      change: { ...change, priorIds },
      obstacle: takenNameProblem(change.plan.campaign.name, objects),
    };
  },

  describe({ plan, campaignId }, world) {
    const finishing = campaignId !== null;
    const subject = phrase('campaign', plan.campaign.name);
    const budget = `${moneyText(plan.campaign.dailyBudget, 'setting')} a day`;
    const total = totalBudgetConsequences(plan.campaign, world);
    const quiet = finishing
      ? 'Only what is missing is added. The campaign’s status stays as it is.'
      : 'It is created paused, and spends nothing until you resume it.';
    return {
      title: finishing ? 'Finish campaign' : 'Create campaign',
      subject,
      sentence: `${subject} will be ${finishing ? 'finished' : 'created'} at ${budget}, ${plan.startNow ? 'and started' : 'not started'}`,
      shifts: [],
      facts: planFacts(plan, dayInZone(world.now, world.timeZone), world.timeZone),
      warnings: plan.startNow ? [`It starts as soon as every step has succeeded, at ${budget}.`] : [],
      notes: [...(total.notes ?? []), ...(plan.startNow ? [] : [quiet])],
    };
  },

  send: async ([{ plan, campaignId }], { writes }, call) => [
    campaignId === null ? { object: await writes.createCampaign(call, plan.campaign) } : {},
  ],

  verify({ plan }, campaign) {
    if (campaign?.level !== 'campaign') return { outcome: 'not-applied', reason: 'Apple did not create it.' };
    if (campaign.status !== 'PAUSED') {
      return {
        outcome: 'unverifiable',
        reason: 'Apple created the campaign, but does not show it as paused.',
      };
    }
    const bounded = plan.campaign.endTime === null || campaign.endTime !== null;
    if (bounded && isAsDrafted(campaign, plan.campaign)) return { outcome: 'applied' };
    return { outcome: 'unverifiable', reason: 'Apple created the campaign, but not as it was sent.' };
  },

  summarize: ({ plan, campaignId }) => ({
    icon: 'add',
    title: `${campaignId === null ? 'Create' : 'Finish'} ${plan.campaign.name}`,
    detail: `Campaign · ${moneyText(plan.campaign.dailyBudget, 'setting')} a day`,
    done: 'created',
  }),
};
