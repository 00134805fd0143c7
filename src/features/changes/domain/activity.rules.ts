import type { ObjectView } from '@/features/ads/domain/object.types';

import type { Batch, Item } from './activity.types';
import { isProposable, kindOf } from './change.rules';
import type { Change, ProposableChange } from './change.types';
import type { CreateCampaign } from './kinds/createCampaign.kind';

const LARGEST_LOG_BYTES = 1_000_000;

export function isUnconfirmed({ outcome }: Pick<Item, 'outcome'>): boolean {
  return outcome === 'not-confirmed';
}

export function isUnsettled({ outcome }: Item): boolean {
  return outcome === 'sending' || outcome === 'not-confirmed';
}

/** Besides what is not confirmed, this holds for an unanswered resume until its two minutes are up. */
export function isBeingReadBack({ sentBy }: Item): boolean {
  return sentBy !== undefined;
}

/** The first step of a new campaign, with the ids of what it has made so far. */
export function creationOf({ items }: Batch): CreateCampaign | undefined {
  const [first] = items;
  if (first?.change.kind !== 'createCampaign') return undefined;
  const adGroup = items.find(({ change }) => change.kind === 'createAdGroup' && !change.automated);
  return {
    ...first.change,
    campaignId: first.createdId ?? first.change.campaignId,
    adGroupId: adGroup?.createdId ?? first.change.adGroupId,
  };
}

/** The changes that would take back what a batch applied. */
export function reversalsOf(batch: Batch): ProposableChange[] {
  if (creationOf(batch)) return [];
  return batch.items
    .filter(({ outcome }) => outcome === 'applied' || outcome === 'unverifiable')
    .map(({ change }) => change)
    .filter(isProposable)
    .flatMap((change) => kindOf(change).reverse?.(change) ?? []);
}

/** The oldest batches that must go for the log to fit. The newest, and any that is still open, always stay. */
export function overflowOf(log: readonly Batch[], bytesOf: (batch: Batch) => number): Batch[] {
  let excess = log.reduce((sum, batch) => sum + bytesOf(batch), 0) - LARGEST_LOG_BYTES;
  const overflow: Batch[] = [];
  for (const batch of log.slice(0, -1)) {
    if (excess <= 0) break;
    if (batch.unfinished || batch.items.some((item) => isUnsettled(item) || isBeingReadBack(item))) continue;
    overflow.push(batch);
    excess -= bytesOf(batch);
  }
  return overflow;
}

export function sendingItem(change: Change, objects: ObjectView): Item {
  return { change, outcome: 'sending', modifiedAt: kindOf(change).locate(change, objects)?.modifiedAt };
}
