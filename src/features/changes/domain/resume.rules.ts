import { isZeroMoney } from '@/features/ads/domain/money.rules';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { campaignRef, effectiveBid, levelNoun, nameOf } from '@/features/ads/domain/object.rules';
import type { ObjectView, Pausable } from '@/features/ads/domain/object.types';
import { parentsOf } from '@/features/ads/domain/parents.rules';

import type { Fact, World } from './kind.types';

export const SERVING_LAG = 'Apple can take some hours to stop serving.';

/** The amount that a resume turns back on. */
export function stakeOf(object: Pausable, objects: ObjectView): Fact | undefined {
  if (object.level === 'campaign') {
    const { dailyBudget } = object;
    return {
      label: 'Daily budget',
      value: isZeroMoney(dailyBudget) ? 'No limit' : moneyText(dailyBudget, 'setting'),
    };
  }

  const targetCpa = objects.find(campaignRef(object.campaignId))?.targetCpa;
  if (targetCpa) return { label: 'Target CPA', value: moneyText(targetCpa, 'setting') };

  const [label, bid] =
    object.level === 'adGroup' ? ['Default bid', object.defaultBid] : ['Bid', effectiveBid(object, objects)];
  return bid ? { label, value: moneyText(bid, 'setting') } : undefined;
}

/** Why an object would not serve even once it is resumed. */
export function idleWarning(object: Pausable, { objects, now }: World): string | undefined {
  const parents = parentsOf(object, objects);
  const its = (owner: Pausable): string => `its ${levelNoun(owner.level)}`;

  const paused = parents.find((parent) => parent.status === 'PAUSED');
  if (paused) return `It will not serve yet: ${its(paused)}, ${nameOf(paused)}, is paused.`;

  const ended = [object, ...parents].find((owner) => 'endTime' in owner && (owner.endTime ?? now) < now);
  if (!ended) return undefined;
  return `It will not serve: ${ended === object ? 'its' : `${its(ended)}’s`} end date has passed.`;
}

/** `seen` is the stake that the user saw before the check. */
export function resumeWarning(object: Pausable, seen: string | undefined, world: World): string | undefined {
  const stake = stakeOf(object, world.objects);
  const moved =
    seen && stake && stake.value !== seen && `${stake.label} has changed, from ${seen} to ${stake.value}.`;
  return [moved, idleWarning(object, world)].filter(Boolean).join(' ') || undefined;
}
