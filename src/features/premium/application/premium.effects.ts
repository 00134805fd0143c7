import type { AppThunk, StartListening } from '@/bootstrap/store.types';

export function addPremiumEffects(_startListening: StartListening): void {}

export function restorePremium(): AppThunk<Promise<void>> {
  return async () => {};
}
