import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Setback } from '../domain/billing.types';

export interface PremiumState {
  owned: boolean;
  /** A purchase waits for its payment to be approved. */
  pending: boolean;
  prompting: boolean;
  /** Undefined until the store has been asked, and null when it did not answer. */
  price: string | null | undefined;
  busy: 'buying' | 'restoring' | null;
  setback: Setback | null;
}

const initialState: PremiumState = {
  owned: false,
  pending: false,
  prompting: false,
  price: undefined,
  busy: null,
  setback: null,
};

const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: {
    premiumGranted: (state) => ({ ...state, owned: true, prompting: false, setback: null }),
    premiumEnded(state) {
      state.owned = false;
      state.setback = 'refunded';
    },
    promptOpened: (state) => ({
      ...state,
      prompting: true,
      setback: state.pending ? 'pending' : null,
      price: state.price ?? undefined,
    }),
    promptDismissed: (state) => ({ ...state, prompting: false, setback: null }),
    setbackShown: (state) => ({ ...state, setback: null }),
    pendingRead: (state, { payload: pending }: PayloadAction<boolean>) => ({ ...state, pending }),
    priceRead: (state, { payload: price }: PayloadAction<string | null>) => ({ ...state, price }),
    storeAsked: (state, { payload: busy }: PayloadAction<'buying' | 'restoring'>) => ({
      ...state,
      busy,
      setback: null,
    }),
    storeAnswered: (state, { payload: setback }: PayloadAction<Setback | null>) => ({
      ...state,
      busy: null,
      pending: state.pending || setback === 'pending',
      setback,
    }),
  },
});

export const premiumReducer = premiumSlice.reducer;

export const {
  premiumGranted,
  premiumEnded,
  promptOpened,
  promptDismissed,
  setbackShown,
  pendingRead,
  priceRead,
  storeAsked,
  storeAnswered,
} = premiumSlice.actions;
