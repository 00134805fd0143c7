import type { RootState } from '@/bootstrap/store.types';

import type { PremiumState } from './premium.reducer';

/** An Ask to Buy request lapses after this long. The app hears neither of that nor of a refusal. */
const REQUEST_LIFETIME_MS = 24 * 60 * 60_000;

export function selectPremium(state: RootState): boolean {
  return state.premium.owned;
}

export function selectPurchaseState(state: RootState): PremiumState {
  return state.premium;
}

export function selectPending({ premium: { pending, requestedAt } }: RootState, now: number): boolean {
  return pending || (requestedAt !== undefined && Math.abs(now - requestedAt) < REQUEST_LIFETIME_MS);
}
