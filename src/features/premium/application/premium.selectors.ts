import type { RootState } from '@/bootstrap/store.types';

import type { PremiumState } from './premium.reducer';

export function selectPremium(state: RootState): boolean {
  return state.premium.owned;
}

export function selectPurchaseState(state: RootState): PremiumState {
  return state.premium;
}
