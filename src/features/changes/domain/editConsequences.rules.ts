import { paceOf, totalUntil } from '@/features/ads/domain/budget.rules';
import { isZeroMoney, sameMoney } from '@/features/ads/domain/money.rules';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { campaignRef, hasKeywords } from '@/features/ads/domain/object.rules';
import type { Campaign, Patch, Pausable } from '@/features/ads/domain/object.types';

import type { Description, World } from './kind.types';
import { idleWarning, SERVING_LAG, stakeOf } from './resume.rules';
import { endDateText } from './shift.rules';

export type Consequences = Partial<Pick<Description, 'facts' | 'warnings' | 'notes'>>;

type Schedule = Pick<Campaign, 'dailyBudget' | 'startTime' | 'endTime'>;

/** Apple has no total budget, only an end date. `before` is the schedule that is being replaced, if any. */
export function totalBudgetConsequences(
  after: Schedule,
  before: Schedule | null,
  world: World,
): Consequences {
  const { now, timeZone } = world;
  const totalOf = ({ dailyBudget, startTime, endTime }: Schedule): ReturnType<typeof totalUntil> =>
    totalUntil(endTime, paceOf(dailyBudget, startTime, now, timeZone));
  const [oldTotal, newTotal] = [before && totalOf(before), totalOf(after)];

  if (after.endTime === null) {
    return before?.endTime
      ? { warnings: ['With no end date, the campaign can spend until you pause it.'] }
      : {};
  }
  if (!newTotal || sameMoney(oldTotal, newTotal)) return {};

  const total = moneyText(newTotal, 'setting');
  const date = endDateText(after.endTime, timeZone);
  const moved = oldTotal && before?.endTime === after.endTime;
  return {
    facts: [
      { label: 'Total budget', value: oldTotal ? `${moneyText(oldTotal, 'setting')} → ${total}` : total },
    ],
    warnings: moved ? [`The end date stays, so the new daily budget moves the total to ${total}.`] : [],
    notes: [`The campaign ends on ${date}. Apple enforces that date, not the amount.`],
  };
}

function placementConsequences(campaign: Campaign): Consequences {
  return {
    notes: ['The placement applies to the whole campaign, with all of its ad groups.'],
    warnings: hasKeywords(campaign)
      ? []
      : ['Keywords and Search Match stop applying there, and Apple may need an ad before it serves.'],
  };
}

function statusConsequences(object: Pausable, world: World): Consequences {
  if (object.status === 'PAUSED') return { notes: [SERVING_LAG] };
  const [stake, idle] = [stakeOf(object, world.objects), idleWarning(object, world)];
  return { facts: stake ? [stake] : [], warnings: idle ? [idle] : [] };
}

function bidConsequences({ campaignId }: Pausable, { objects }: World): Consequences {
  const budget = objects.find(campaignRef(campaignId))?.dailyBudget;
  if (!budget || isZeroMoney(budget)) return {};
  return { facts: [{ label: 'Daily budget', value: `Stays at ${moneyText(budget, 'setting')}` }] };
}

/** What follows from an edit, beyond the fields that it names. */
export function editConsequences(object: Pausable, patch: Patch, world: World): Consequences[] {
  const consequences = patch.status ? [statusConsequences({ ...object, ...patch }, world)] : [];
  if (patch.bid || patch.defaultBid) consequences.push(bidConsequences(object, world));
  if (object.level !== 'campaign') return consequences;

  const campaign = { ...object, ...patch };
  consequences.push(totalBudgetConsequences(campaign, object, world));
  if (patch.placements) consequences.push(placementConsequences(campaign));
  return consequences;
}
