import { levelNoun, statusLabel } from '@/features/ads/domain/object.rules';
import type { AdGroup, Campaign, ObjectView, Pausable } from '@/features/ads/domain/object.types';
import type { Org } from '@/features/ads/domain/org.types';
import { parentsOf } from '@/features/ads/domain/parents.rules';

import { AUTOMATED_GROUP_HELD, reasonFor, reasonsText, type Reason } from './reasons.rules';

export interface Serving {
  state: 'running' | 'limited' | 'held' | 'paused';
  /** The word on the badge. */
  label: string;
  /** Why it is held or limited. */
  reasons: Reason[];
}

// What a child says of its parents goes stale when one is resumed, so the parents themselves decide.
const ABOUT_PARENTS = ['CAMPAIGN_NOT_RUNNING', 'CAMPAIGN_ON_HOLD', 'AD_GROUP_ON_HOLD'];
// Apple's display status can trail the user's switch just after a resume.
const NOT_A_HOLD = ['RUNNING', 'LIMITED', 'PAUSED', 'PAUSED_BY_USER', ...ABOUT_PARENTS];

function heldLabel(codes: readonly string[]): string {
  if (codes.includes('SCHEDULE_EXPIRED')) return 'Ended';
  if (codes.includes('SCHEDULE_PENDING')) return 'Scheduled';
  return codes.includes('PROCESSING') ? 'Processing' : 'On hold';
}

function ownServing(object: Pausable): Serving {
  const label = statusLabel(object.level, object.status);
  if (object.status === 'PAUSED') return { state: 'paused', label, reasons: [] };

  const given = object.level === 'keyword' ? [] : object.servingReasons;
  const codes = (given.length > 0 ? given : [object.servingStatus]).filter(
    (code) => !NOT_A_HOLD.includes(code),
  );
  if (codes.length > 0) return { state: 'held', label: heldLabel(codes), reasons: codes.map(reasonFor) };

  if (object.level !== 'keyword' && object.servingStatus === 'LIMITED') {
    return { state: 'limited', label: 'Limited', reasons: object.limitingReasons.map(reasonFor) };
  }
  return { state: 'running', label, reasons: [] };
}

/** Nothing but its ad groups keeps this campaign from serving. */
export function waitsForAdGroups(campaign: Campaign): boolean {
  const { state, reasons } = ownServing(campaign);
  return state === 'held' && reasons.every(({ cause }) => cause === 'adGroups');
}

/** It is held for a reason that a change below it can cure. */
export function waitsForChildren(parent: Campaign | AdGroup): boolean {
  return parent.level === 'campaign'
    ? waitsForAdGroups(parent)
    : parent.servingReasons.includes('KEYWORDS_MISSING');
}

/** The campaign would serve if this ad group did. */
export function waitsFor(campaign: Campaign, { automated }: AdGroup): boolean {
  return waitsForAdGroups(campaign) && (automated || !campaign.servingReasons.includes(AUTOMATED_GROUP_HELD));
}

/** Whether an object's ads can show, and why not. "Paused" comes from its own switch alone. */
export function servingOf(object: Pausable, objects: ObjectView): Serving {
  const own = ownServing(object);
  if (own.state === 'paused') return own;
  const parents = parentsOf(object, objects);
  const adGroup = [object, ...parents].find((each) => each.level === 'adGroup');
  for (const parent of parents) {
    // Each would otherwise give the other as its reason.
    if (parent.level === 'campaign' && adGroup && waitsFor(parent, adGroup)) continue;
    const { state } = ownServing(parent);
    if (state !== 'paused' && state !== 'held') continue;
    const text = `Its ${levelNoun(parent.level)} is ${state === 'paused' ? 'paused' : 'not running'}`;
    return { state: 'held', label: 'On hold', reasons: [{ cause: 'chosen', text }] };
  }
  return own;
}

/** Deleting an object deletes everything under it. */
export function exists(object: Pausable, objects: ObjectView): boolean {
  return ![object, ...parentsOf(object, objects)].some(({ deleted }) => deleted);
}

export function isServing(object: Pausable, objects: ObjectView): boolean {
  const { state } = servingOf(object, objects);
  return exists(object, objects) && (state === 'running' || state === 'limited');
}

/** What is wrong with the whole account, whether the account says so or its campaigns do. */
export function accountProblem(org: Org, campaigns: readonly Campaign[]): string | null {
  const fromCampaigns = campaigns
    .flatMap((campaign) => campaign.servingReasons.map(reasonFor))
    .filter((reason) => reason.cause === 'account');
  const text = reasonsText(org.problems.map(reasonFor)) || reasonsText(fromCampaigns);
  if (!text && org.active) return null;
  return `Ads are not running. ${text || 'Apple has made the account inactive'}.`;
}

/** Why an enabled object is not serving, or not in full. */
export function servingRemark({ state, reasons }: Pick<Serving, 'state' | 'reasons'>): string | null {
  if (reasons.length === 0) return null;
  return `${state === 'limited' ? 'Reach is limited' : 'Not running'}. ${reasonsText(reasons)}.`;
}
