import * as v from 'valibot';

import { sameMoney } from '@/features/ads/domain/money.rules';
import type { AdGroup, ObjectView } from '@/features/ads/domain/object.types';

import type { ChangeKind } from '../kind.types';
import { PlannedAdGroupSchema, type CampaignPlan } from '../plan.types';

export const CreateAdGroupSchema = v.object({
  kind: v.literal('createAdGroup'),
  campaignId: v.number(),
  automated: v.boolean(),
  ...PlannedAdGroupSchema.entries,
});

export type CreateAdGroup = v.InferOutput<typeof CreateAdGroupSchema>;

/** Maximize Conversions runs on an automated group, which takes neither keywords nor a page. */
export function plannedGroups(plan: CampaignPlan): Omit<CreateAdGroup, 'kind' | 'campaignId'>[] {
  const { campaign, adGroup, keywords, page } = plan;
  const ordinary = { ...adGroup, automated: false };
  if (campaign.bidding.bidStrategy === 'MANUAL') return [ordinary];

  const automated = { ...adGroup, automated: true, searchMatch: true, startTime: null };
  if (keywords.length === 0 && !page) return [automated];
  return [{ ...automated, name: /^automated$/i.test(adGroup.name) ? 'Automated 2' : 'Automated' }, ordinary];
}

/** Apple may make the automated group by itself, under a name of its own. */
export function sameAdGroup(
  { campaignId, automated, name }: Pick<CreateAdGroup, 'campaignId' | 'automated' | 'name'>,
  objects: ObjectView,
): AdGroup | undefined {
  return objects
    .list({ level: 'adGroup', campaignId })
    .find((group) => group.automated === automated && (automated || group.name === name));
}

export const createAdGroupKind: ChangeKind<CreateAdGroup> = {
  subject: ({ campaignId, name }) => `group-in:${campaignId}:${name}`,
  lookup: ({ campaignId }) => ({ list: { level: 'adGroup', campaignId } }),
  locate: sameAdGroup,
  send: async ([change], { writes }, call) => [{ object: await writes.createAdGroup(call, change) }],
  verify({ name, automated, defaultBid, searchMatch }, group) {
    if (group?.level !== 'adGroup') return { outcome: 'not-applied', reason: 'Apple did not create it.' };
    const asSent =
      group.automated === automated &&
      (automated || (group.name === name && group.searchMatch === searchMatch));
    if (asSent && sameMoney(group.defaultBid, defaultBid)) return { outcome: 'applied' };
    return { outcome: 'unverifiable', reason: 'Apple created the ad group, but not as it was sent.' };
  },
  summarize: ({ name }) => ({ icon: 'add', title: `Create ${name}`, detail: 'Ad group', done: 'created' }),
};
