import type { AppThunk, StartListening } from '@/bootstrap/store.types';

export function addMonitoringEffects(_startListening: StartListening): void {}

export function restoreMonitoring(): AppThunk<Promise<void>> {
  return async () => {};
}
