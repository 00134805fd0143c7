import * as v from 'valibot';

import type { AppThunk, StartListening } from '@/bootstrap/store.types';
import { foregrounded } from '@/core/app/lifecycle.actions';
import type { RecordFormat } from '@/core/storage/records';

import { approvalRequested, premiumGranted } from './premium.reducer';
import { checkOwnership } from './premium.thunks';

const TIER_RECORD: RecordFormat<{ owned: boolean; requestedAt?: number }> = {
  owner: 'device',
  name: 'premium',
  version: 1,
  schema: v.object({ owned: v.boolean(), requestedAt: v.optional(v.number()) }),
};

export function addPremiumEffects(startListening: StartListening): void {
  startListening({
    predicate: (_action, { premium }, before) =>
      premium.owned !== before.premium.owned || premium.requestedAt !== before.premium.requestedAt,
    // Unsaved, the tier comes from the store a moment after the next launch.
    async effect(_action, { getState, extra: { records } }) {
      const { owned, requestedAt } = getState().premium;
      await records.write(TIER_RECORD, { owned, requestedAt }).catch(() => undefined);
    },
  });

  // A refund made while the app was away may send no event.
  startListening({
    actionCreator: foregrounded,
    effect: (_action, { dispatch }) => dispatch(checkOwnership()),
  });
}

/** Reads the stored tier. The store is asked too, but never waited for. */
export function restorePremium(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing, records }) => {
    const stored = await records.read(TIER_RECORD).catch(() => null);
    if (stored?.owned) dispatch(premiumGranted());
    else if (stored?.requestedAt) dispatch(approvalRequested(stored.requestedAt));
    billing.watch(() => void dispatch(checkOwnership()));
    void dispatch(checkOwnership());
  };
}
