import { chunk } from '@/core/collections/chunk';
import { BULK_SIZE } from '@/features/ads/domain/ads.api';

import type { Item } from './activity.types';
import { kindOf } from './change.rules';
import type { Change } from './change.types';

/** A change, and its place in its batch. */
export interface Entry {
  index: number;
  change: Change;
}

/** The items that wait to be sent, which are all alike, as one list for each request. */
export function callsOf(items: readonly Item[]): Entry[][] {
  const waiting = items.flatMap(({ change, outcome }, index) =>
    outcome === 'sending' ? { index, change } : [],
  );
  const bulk = waiting.every(({ change }) => kindOf(change).isBulk?.(change));
  return chunk(waiting, bulk ? BULK_SIZE : 1);
}
