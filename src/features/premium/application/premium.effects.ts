import * as v from 'valibot';

import type { AppThunk, StartListening } from '@/bootstrap/store.types';
import { foregrounded } from '@/core/app/lifecycle.actions';
import type { RecordFormat } from '@/core/storage/records';

import { premiumGranted } from './premium.reducer';
import { selectPremium } from './premium.selectors';
import { checkOwnership } from './premium.thunks';

const TIER_RECORD: RecordFormat<{ owned: boolean }> = {
  owner: 'device',
  name: 'premium',
  version: 1,
  schema: v.object({ owned: v.boolean() }),
};

export function addPremiumEffects(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, before) => selectPremium(state) !== selectPremium(before),
    // Unsaved, the tier comes from the store a moment after the next launch.
    effect: (_action, { getState, extra: { records } }) =>
      records.write(TIER_RECORD, { owned: selectPremium(getState()) }).catch(() => undefined),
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
    billing.watch(() => void dispatch(checkOwnership()));
    void dispatch(checkOwnership());
  };
}
