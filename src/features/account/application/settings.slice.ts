import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Settings } from '../domain/settings.types';

const initialState: Settings = { defaultPeriod: '7D', appearance: 'system' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
