import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountWiped } from '@/features/account/application/account.actions';
import type { Period } from '@/features/ads/domain/period.types';

import type { Scope } from '../domain/scope.types';

interface ViewState {
  /** Null follows the default in Settings. */
  period: Period | null;
  /** The focused screen. */
  shown: { screenKey: string; scope: Scope } | null;
  /** The instant from which each organization's date is worked out. */
  now: number;
  /** The user asked for a refresh, and it has not ended. */
  refreshing: boolean;
}

const initialState: ViewState = { period: null, shown: null, now: 0, refreshing: false };

export const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    periodChosen(state, { payload }: PayloadAction<Period | null>) {
      state.period = payload;
    },
    scopeShown(state, { payload }: PayloadAction<NonNullable<ViewState['shown']>>) {
      state.shown = payload;
    },
    /** A screen can learn that it lost the focus after the next one has gained it. */
    scopeLeft(state, { payload: screenKey }: PayloadAction<string>) {
      if (state.shown?.screenKey === screenKey) state.shown = null;
    },
    clockRead(state, { payload }: PayloadAction<number>) {
      state.now = payload;
    },
    refreshAsked(state) {
      state.refreshing = true;
    },
    refreshEnded(state) {
      state.refreshing = false;
    },
  },
  extraReducers: (builder) => builder.addCase(accountWiped, ({ now }) => ({ ...initialState, now })),
});

export const { periodChosen, scopeShown, scopeLeft, clockRead, refreshAsked, refreshEnded } =
  viewSlice.actions;
