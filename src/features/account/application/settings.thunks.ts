import type { AppThunk } from '@/bootstrap/store.types';

import type { Settings } from '../domain/settings.types';
import { SETTINGS_RECORD } from './account.records';
import { settingsChanged } from './settings.slice';

export function restoreSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { records }) => {
    const stored = await records.read(SETTINGS_RECORD).catch(() => null);
    if (stored) dispatch(settingsChanged(stored));
  };
}

/** Takes effect at once. Rejects when it could not be saved for the next launch. */
export function changeSettings(change: Partial<Settings>): AppThunk<Promise<void>> {
  return (dispatch, getState, { records }) => {
    dispatch(settingsChanged(change));
    return records.write(SETTINGS_RECORD, getState().account.settings);
  };
}
