import { overBudgetProblem } from '@/features/ads/domain/budget.rules';
import { exceeds } from '@/features/ads/domain/money.rules';
import type { Money } from '@/features/ads/domain/money.types';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { campaignRef, STRATEGY_LABELS } from '@/features/ads/domain/object.rules';
import type { Campaign, ObjectView, Patch, Pausable } from '@/features/ads/domain/object.types';

import { FIELD_LABELS, type Field } from './patch.rules';

export const AUTOMATED_GROUP =
  'Apple runs this automated ad group, and only its name can change. Pause the campaign to stop it.';

export function campaignNameProblem(name: string): string | null {
  return name.includes('|') ? 'Apple does not allow a vertical bar (|) in a campaign’s name.' : null;
}

/** Also for the bid of a keyword that is about to be added. */
export function bidProblem(what: string, bid: Money, campaign: Campaign): string | null {
  if (campaign.bidStrategy === 'MANUAL') return overBudgetProblem(what, bid, campaign.dailyBudget);
  return `This campaign uses ${STRATEGY_LABELS[campaign.bidStrategy]}, so Apple sets its bids.`;
}

function budgetProblem(budget: Money, campaign: Campaign, objects: ObjectView): string | null {
  if (campaign.targetCpa && exceeds(campaign.targetCpa, budget)) {
    return `The daily budget cannot be less than the target CPA, ${moneyText(campaign.targetCpa, 'setting')}.`;
  }
  const group = objects
    .list({ level: 'adGroup', campaignId: campaign.id })
    .find(({ defaultBid }) => defaultBid && exceeds(defaultBid, budget));
  if (!group?.defaultBid) return null;
  const bid = moneyText(group.defaultBid, 'setting');
  return `The daily budget cannot be less than the default bid of ${group.name}, ${bid}.`;
}

/** Why one field of an edit cannot be saved. Forms show it beside the field, and the change path enforces it. */
export function fieldProblem(
  object: Pausable,
  patch: Patch,
  field: Field,
  objects: ObjectView,
): string | null {
  if (object.level === 'adGroup' && object.automated && field !== 'name') return AUTOMATED_GROUP;
  if (object.level === 'campaign' && field === 'name') return campaignNameProblem(patch.name ?? '');

  const current = objects.find(campaignRef(object.campaignId));
  if (!current) return null;
  const campaign = object.level === 'campaign' ? { ...current, ...patch } : current;

  if (field === 'dailyBudget') return budgetProblem(campaign.dailyBudget, campaign, objects);
  if (field === 'targetCpa' && patch.targetCpa) {
    // Sending a target would switch the campaign's strategy along with it.
    if (campaign.bidStrategy !== 'MAX_CONVERSIONS') return 'This campaign no longer has a target CPA.';
    return overBudgetProblem(FIELD_LABELS[field], patch.targetCpa, campaign.dailyBudget);
  }
  const bid = field === 'bid' || field === 'defaultBid' ? patch[field] : null;
  return bid ? bidProblem(FIELD_LABELS[field], bid, campaign) : null;
}
