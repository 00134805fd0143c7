import { countOf } from '@/core/format/numbers';
import { averageMoney, compareMoney, exceeds, multiplyMoney } from '@/features/ads/domain/money.rules';
import type { Money } from '@/features/ads/domain/money.types';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import type { Campaign, ObjectView } from '@/features/ads/domain/object.types';
import type { Metrics } from '@/features/ads/domain/report.types';

import { reasonsText, type Reason } from './reasons.rules';
import { servingOf, servingRemark, waitsFor, type Serving } from './serving.rules';

/** The rules judge these dates, whatever the period switch says. */
export const ATTENTION_PERIOD = '7D';
/** Unasked, the app checks the keywords of this many top spenders, this often at most. */
export const UNASKED_CHECK = { campaigns: 10, everyMs: 30 * 60_000 };

const FRUITLESS = { taps: 15, timesReference: 3, tapsWithNoReference: 30 };
const COSTLY = { tapInstalls: 20, timesGoal: 1.5 };

/** What an install should cost, in order of preference. */
export interface Yardsticks {
  targetCpa: Money | null;
  cpaGoal: Money | null;
  /** The campaign's average CPA over 30 days. */
  usualCpa: Money | null;
}

function faultsOf({ state, reasons }: Serving): Reason[] {
  return state === 'held' ? reasons.filter(({ cause }) => cause === 'fault') : [];
}

/** Enabled but not serving, for a reason that the user did not choose and that waiting will not cure. */
export function stallEvidence(serving: Serving): string | null {
  return servingRemark({ ...serving, reasons: faultsOf(serving) });
}

function willServeUnaided({ state, reasons }: Serving): boolean {
  return state === 'held' ? reasons.every(({ cause }) => cause === 'passing') : state !== 'paused';
}

/** The same rule for a campaign that waits for its ad groups: one is at fault, and no other will start it. */
export function adGroupStallEvidence(campaign: Campaign, objects: ObjectView): string | null {
  const awaited = objects
    .list({ level: 'adGroup', campaignId: campaign.id })
    .filter((adGroup) => waitsFor(campaign, adGroup))
    .map((adGroup) => ({ name: adGroup.name, ...servingOf(adGroup, objects) }));
  const culprit = awaited.find((adGroup) => faultsOf(adGroup).length > 0);
  if (!culprit || awaited.some(willServeUnaided)) return null;
  return `Not running. Its ad group ${culprit.name} is on hold. ${reasonsText(faultsOf(culprit))}.`;
}

/** Whether any yardstick could flag these figures. Only such keywords are worth reading from Apple. */
export function isSuspect({ taps, installs, tapInstalls }: Metrics): boolean {
  return (installs === 0 && taps >= FRUITLESS.taps) || tapInstalls >= COSTLY.tapInstalls;
}

function fruitlessEvidence({ spend, taps, installs }: Metrics, reference: Money | null): string | null {
  if (installs > 0 || taps < (reference ? FRUITLESS.taps : FRUITLESS.tapsWithNoReference)) return null;
  if (reference && compareMoney(spend, multiplyMoney(reference, FRUITLESS.timesReference)) === -1)
    return null;
  return `${moneyText(spend, 'metric')}, ${countOf(taps, 'tap')}, no installs in 7d`;
}

function costlyEvidence(
  { spend, tapInstalls }: Metrics,
  goal: Money | null,
  goalName: string,
): string | null {
  const each = averageMoney(spend, tapInstalls);
  if (!goal || !each || tapInstalls < COSTLY.tapInstalls) return null;
  if (!exceeds(spend, multiplyMoney(goal, COSTLY.timesGoal * tapInstalls))) return null;
  const cost = `${countOf(tapInstalls, 'tap-through install')} at ${moneyText(each, 'metric')} each in 7d`;
  return `${cost}, against a ${goalName} of ${moneyText(goal, 'setting')}`;
}

/** Why a serving campaign's or keyword's last 7 days need attention, if they do. */
export function wasteEvidence(week: Metrics, { targetCpa, cpaGoal, usualCpa }: Yardsticks): string | null {
  const goal = targetCpa ?? cpaGoal;
  return (
    fruitlessEvidence(week, goal ?? usualCpa) ??
    costlyEvidence(week, goal, targetCpa ? 'target CPA' : 'CPA goal')
  );
}
