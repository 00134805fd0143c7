import * as v from 'valibot';

import { formatDay } from '@/core/format/dates';
import { dayInZone } from '@/core/format/zones';
import type { CampaignDraft } from '@/features/ads/domain/draft.types';
import { sameMoney } from '@/features/ads/domain/money.rules';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { campaignRef } from '@/features/ads/domain/object.rules';
import type { Campaign, ObjectView } from '@/features/ads/domain/object.types';

import { totalBudgetConsequences } from '../editConsequences.rules';
import { hasEnded, reviewRest } from '../finish.rules';
import type { ProposableKind, World } from '../kind.types';
import { CampaignPlanSchema, type CampaignPlan } from '../plan.types';
import { planFacts } from '../planFacts.rules';
import { phrase, typeset } from '../target.rules';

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

const END_PASSED = 'The end date of its total budget has passed. Edit the draft to count from today.';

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

function startText({ campaign: { startTime } }: CampaignPlan, { now, timeZone }: World): string {
  if (startTime === null || startTime <= now) return 'as soon as every step has succeeded';
  return `on ${formatDay(dayInZone(startTime, timeZone), 'withYear')} if every step succeeds`;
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
  context: ({ campaignId }) =>
    campaignId === null
      ? []
      : [{ list: { level: 'adGroup', campaignId } }, { list: { level: 'keyword', campaignId } }],
  locate: createdCampaign,

  review(change, world) {
    const { objects } = world;
    const created = createdCampaign(change, objects);
    if (created && !created.deleted) {
      const warning =
        created.status === 'ENABLED' ? 'It is enabled, so what is added can spend at once.' : undefined;
      const { plan, obstacle } = reviewRest(change, created, world);
      return { change: { ...change, plan, campaignId: created.id }, warning, obstacle };
    }
    if (change.campaignId !== null) return { change, obstacle: 'This campaign has been deleted.' };

    const priorIds = change.priorIds ?? objects.list({ level: 'campaign' }).map(({ id }) => id);
    return {
      change: { ...change, priorIds },
      obstacle: hasEnded(change.plan, world)
        ? END_PASSED
        : takenNameProblem(change.plan.campaign.name, objects),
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
    // The note that says so is below the fold of a long plan.
    const status =
      finishing || plan.startNow ? [] : [{ label: 'Status', value: 'Paused until you resume it' }];
    return {
      title: finishing ? 'Finish campaign' : 'Create campaign',
      subject: typeset(subject),
      sentence: `${subject} will be ${finishing ? 'finished' : 'created'} at ${budget}, ${plan.startNow ? 'and started' : 'not started'}`,
      shifts: [],
      facts: [...status, ...planFacts(plan, dayInZone(world.now, world.timeZone), world.timeZone)],
      warnings: plan.startNow ? [`It starts ${startText(plan, world)}, at ${budget}.`] : [],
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
