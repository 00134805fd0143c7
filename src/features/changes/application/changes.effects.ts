import type { AppThunk, StartListening } from '@/bootstrap/store.types';

export function addChangesEffects(_startListening: StartListening): void {}

export function restoreChanges(): AppThunk<Promise<void>> {
  return async () => {};
}
