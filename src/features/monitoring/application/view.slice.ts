import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSameMinute } from 'date-fns/isSameMinute';

import { accountWiped } from '@/features/account/application/account.actions';
import type { Period } from '@/features/ads/domain/period.types';

import type { Scope } from '../domain/scope.types';
import { objectsSeen } from './objects.slice';

interface ViewState {
  /** Null follows the default in Settings. */
  period: Period | null;
  /** The focused screen. */
  shown: { screenKey: string; scope: Scope } | null;
  /** The instant from which each organization's date is worked out. */
  now: number;
  /** How far the focused screen's load has come. `refreshing` is a load that the user asked for. */
  stage: 'refreshing' | 'loading' | 'guessing' | 'settled';
  /** Rises when single objects are written or read again, which even a covered screen must follow. */
  revision: number;
}

const initialState: ViewState = { period: null, shown: null, now: 0, stage: 'loading', revision: 0 };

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
      // Every screen reads this, covered ones too, and none needs the seconds.
      if (!isSameMinute(payload, state.now)) state.now = payload;
    },
    refreshAsked(state) {
      state.stage = 'refreshing';
    },
    stageReached(state, { payload }: PayloadAction<ViewState['stage']>) {
      state.stage = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountWiped, ({ now }) => ({ ...initialState, now }))
      .addCase(objectsSeen, (state) => {
        state.revision += 1;
      }),
});

export const { periodChosen, scopeShown, scopeLeft, clockRead, refreshAsked, stageReached } =
  viewSlice.actions;

/** Reads what the focused screen lacks, or has held too long, without starting an account-wide load over. */
export const catchUpAsked = createAction('view/catchUpAsked');
