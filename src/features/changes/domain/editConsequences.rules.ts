import { paceOf, totalUntil } from '@/features/ads/domain/budget.rules';
import { isZeroMoney } from '@/features/ads/domain/money.rules';
import type { Money } from '@/features/ads/domain/money.types';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { campaignRef, hasKeywords } from '@/features/ads/domain/object.rules';
import type { Campaign, Patch, Pausable } from '@/features/ads/domain/object.types';

import type { Description, World } from './kind.types';
import { idleWarning, SERVING_LAG, stakeOf } from './resume.rules';
import { endDateText } from './shift.rules';

export type Consequences = Partial<Pick<Description, 'facts' | 'warnings' | 'notes'>>;

type Schedule = Pick<Campaign, 'dailyBudget' | 'startTime' | 'endTime'>;

/** Apple has no total budget. This is what the end date allows. */
export function totalBudgetOf(
  { dailyBudget, startTime, endTime }: Schedule,
  { now, timeZone }: Omit<World, 'checked'>,
): Money | null {
  return totalUntil(endTime, paceOf(dailyBudget, startTime, now, timeZone));
}

function endDateNote(endTime: number, timeZone: string): string {
  return `The campaign ends on ${endDateText(endTime, timeZone)}. Apple enforces that date, not the amount.`;
}

/** For a campaign that is yet to be created. */
export function totalBudgetConsequences(schedule: Schedule, world: World): Consequences {
  const total = totalBudgetOf(schedule, world);
  if (!total || schedule.endTime === null) return {};
  return {
    facts: [{ label: 'Total budget', value: moneyText(total, 'setting') }],
    notes: [endDateNote(schedule.endTime, world.timeZone)],
  };
}

function scheduleConsequences(campaign: Campaign, patch: Patch, world: World): Consequences {
  if (patch.endTime === null)
    return { warnings: ['With no end date, the campaign can spend until you pause it.'] };
  const total = totalBudgetOf(campaign, world);
  if (!total || campaign.endTime === null) return {};
  const moved = `The end date stays, so the new daily budget moves the total to ${moneyText(total, 'setting')}.`;
  return { warnings: patch.endTime ? [] : [moved], notes: [endDateNote(campaign.endTime, world.timeZone)] };
}

export function movesSchedule(patch: Patch): boolean {
  return patch.dailyBudget !== undefined || patch.endTime !== undefined;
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
  if (movesSchedule(patch)) consequences.push(scheduleConsequences(campaign, patch, world));
  if (patch.placements) consequences.push(placementConsequences(campaign));
  return consequences;
}
