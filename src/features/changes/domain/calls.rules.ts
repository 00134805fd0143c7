import { BULK_SIZE } from '@/features/ads/domain/ads.api';

import type { Item } from './activity.types';
import { kindOf } from './change.rules';
import type { Change } from './change.types';

/** A change, and its place in its batch. */
export interface Entry {
  index: number;
  change: Change;
}

/** The items that wait to be sent, as one list for each request, in order. */
export function callsOf(items: readonly Item[]): Entry[][] {
  const calls: Entry[][] = [];
  const filling = new Map<Change['kind'], Entry[]>();
  items.forEach(({ change, outcome }, index) => {
    if (outcome !== 'sending') return;
    const bulk = kindOf(change).isBulk?.(change);
    let call = bulk ? filling.get(change.kind) : undefined;
    if (!call || call.length === BULK_SIZE) {
      call = [];
      calls.push(call);
      if (bulk) filling.set(change.kind, call);
    }
    call.push({ index, change });
  });
  return calls;
}
