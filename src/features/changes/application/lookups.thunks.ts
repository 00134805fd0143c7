import type { AppThunk } from '@/bootstrap/store.types';
import type { ReadCall } from '@/core/api/call.types';
import { readList, readObjects } from '@/features/monitoring/application/objects.thunks';
import { listKey } from '@/features/monitoring/domain/copies.rules';

import type { Lookup } from '../domain/kind.types';

/** Reads into the store, side by side: one query for each level, and each list once. Rejects with an `ApiError`. */
export function runLookups(orgId: number, lookups: readonly Lookup[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const call: ReadCall = { orgId, lane: 'check' };
    const refs = lookups.flatMap(({ object }) => object ?? []);
    const lists = new Map(lookups.flatMap(({ list }) => (list ? [[listKey(list), list] as const] : [])));
    await Promise.all([
      dispatch(readObjects(call, refs)),
      ...[...lists.values()].map((scope) => dispatch(readList(call, scope))),
    ]);
  };
}
