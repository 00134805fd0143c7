import type { AppThunk, StartListening } from '@/bootstrap/store.types';

export function addWizardEffects(_startListening: StartListening): void {}

export function restoreWizard(): AppThunk<Promise<void>> {
  return async () => {};
}
