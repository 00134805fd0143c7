import type { AppThunk, StartListening } from '@/bootstrap/store.types';

export function addAccountEffects(_startListening: StartListening): void {}

export function restoreAccount(): AppThunk<Promise<void>> {
  return async () => {};
}
