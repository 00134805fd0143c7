import { until } from '@/bootstrap/store.listeners';
import type { AppThunk } from '@/bootstrap/store.types';
import { selectReachable } from '@/features/account/application/account.selectors';

import {
  approvalRequested,
  pendingRead,
  premiumEnded,
  premiumGranted,
  priceRead,
  promptOpened,
  storeAnswered,
  storeAsked,
} from './premium.reducer';
import { selectPending, selectPremium } from './premium.selectors';

const RESTORE_SETBACKS = {
  yes: null,
  no: 'nothing-to-restore',
  unknown: 'unavailable',
  pending: 'pending',
  cancelled: 'restore-cancelled',
} as const;

function readPrice(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    dispatch(priceRead(await billing.price()));
  };
}

/** True at once with premium. Otherwise opens the prompt, and resolves with the tier when that closes. */
export function requirePremium(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { clock }) => {
    if (selectPremium(getState())) return true;
    dispatch(promptOpened({ pending: selectPending(getState(), clock.now()) }));
    void dispatch(readPrice());
    await dispatch(until((state) => !state.premium.prompting));
    return selectPremium(getState());
  };
}

/** Brings the stored tier in line with the store. */
export function checkOwnership(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    // Taken first, so that an answer from before a purchase cannot undo it.
    const ownedBefore = selectPremium(getState());
    const ownership = await billing.isPremium();
    if (ownership === 'unknown') return;
    dispatch(pendingRead(ownership === 'pending'));
    if (ownership === 'yes' && !ownedBefore) dispatch(premiumGranted());
    if (ownership === 'yes' || !ownedBefore) return;

    // Offline, a store lists purchases from its copy on the device, which can be empty. A price needs the network.
    const storeAnswers = (await billing.price()) !== null;
    if (storeAnswers && selectReachable(getState()) && selectPremium(getState())) dispatch(premiumEnded());
  };
}

export function buyPremium(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, clock }) => {
    if (getState().premium.busy) return;
    dispatch(storeAsked('buying'));
    const outcome = await billing.purchase();
    if (outcome === 'purchased') dispatch(premiumGranted());
    if (outcome === 'pending') dispatch(approvalRequested(clock.now()));
    dispatch(storeAnswered(outcome === 'purchased' ? null : outcome));
  };
}

/** Resolves with whether the store found the purchase. */
export function restorePurchase(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { billing, clock }) => {
    if (getState().premium.busy) return false;
    dispatch(storeAsked('restoring'));
    const outcome = await billing.restore();
    if (outcome === 'yes') dispatch(premiumGranted());
    if (outcome === 'pending' || outcome === 'no') dispatch(pendingRead(outcome === 'pending'));
    const awaited = outcome === 'no' && selectPending(getState(), clock.now());
    dispatch(storeAnswered(awaited ? 'pending' : RESTORE_SETBACKS[outcome]));
    if (outcome === 'no') await dispatch(checkOwnership());
    return outcome === 'yes';
  };
}
