import type { AppThunk } from '@/bootstrap/store.types';
import type { ReadCall } from '@/core/api/call.types';
import type { Listing } from '@/features/ads/domain/ads.api';
import type { AdObject, Level, ListScope, ObjectAt, ObjectRef } from '@/features/ads/domain/object.types';

import { isTooNewToMiss } from '../domain/copies.rules';
import { selectObjects } from './objects.selectors';
import { objectsListed, objectsSeen } from './objects.slice';

// A count, not the clock: two events can share a millisecond, and a phone's clock can be set back.
let lastOrder = 0;

/** Reads one list from Apple into the store. Rejects with an `ApiError`. */
export function readList<S extends ListScope>(
  call: ReadCall,
  scope: S,
  options?: { firstPageOnly: boolean },
): AppThunk<Promise<Listing<ObjectAt<S['level']>>>> {
  return async (dispatch, _getState, { ads, clock }) => {
    const began = { order: ++lastOrder, fetchedAt: clock.now() };
    const listing = await ads.listObjects(call, scope, options);
    const { rows: objects, complete } = listing;
    const cut = options?.firstPageOnly && !complete;
    dispatch(objectsListed({ orgId: call.orgId, scope, objects, complete, cut, ...began }));
    return listing;
  };
}

function readLevel(call: ReadCall, level: Level, refs: readonly ObjectRef[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ads, clock }) => {
    const [order, readAt] = [++lastOrder, clock.now()];
    const objects = await ads.findObjects(call, level, [...new Set(refs.map((ref) => ref.id))]);
    const found = new Set(objects.map((object) => object.id));
    const held = selectObjects(getState(), call.orgId);
    const gone = refs.filter((ref) => !found.has(ref.id) && !isTooNewToMiss(held.find(ref), readAt));
    dispatch(objectsSeen({ orgId: call.orgId, objects, gone, order }));
  };
}

/** Reads some objects from Apple into the store, with one query for each level. Rejects with an `ApiError`. */
export function readObjects(call: ReadCall, refs: readonly ObjectRef[]): AppThunk<Promise<unknown>> {
  const levels = [...new Set(refs.map((ref) => ref.level))];
  const refsAt = (level: Level): ObjectRef[] => refs.filter((ref) => ref.level === level);
  return (dispatch) => Promise.all(levels.map((level) => dispatch(readLevel(call, level, refsAt(level)))));
}

/** Stores what Apple has just returned for a write, or that it has just deleted. */
export function objectsWritten(
  orgId: number,
  objects: readonly AdObject[],
  gone: readonly ObjectRef[] = [],
): ReturnType<typeof objectsSeen> {
  return objectsSeen({ orgId, objects, gone, order: ++lastOrder });
}
