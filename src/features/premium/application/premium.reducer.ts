import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Setback } from '../domain/billing.types';

export interface PremiumState {
  owned: boolean;
  /** The store lists a purchase that waits for its payment to be approved. */
  pending: boolean;
  /** When a purchase was left pending that the store has not listed. StoreKit never lists one. */
  requestedAt: number | undefined;
  prompting: boolean;
  /** Undefined until the store has been asked, and null when it did not answer. */
  price: string | null | undefined;
  busy: 'buying' | 'restoring' | null;
  setback: Setback | null;
}

const initialState: PremiumState = {
  owned: false,
  pending: false,
  requestedAt: undefined,
  prompting: false,
  price: undefined,
  busy: null,
  setback: null,
};

const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: {
    premiumGranted: (state) => ({
      ...state,
      owned: true,
      requestedAt: undefined,
      prompting: false,
      setback: null,
    }),
    premiumEnded(state) {
      state.owned = false;
      state.setback = 'refunded';
    },
    promptOpened: (state, { payload }: PayloadAction<{ pending: boolean }>) => ({
      ...state,
      prompting: true,
      setback: payload.pending ? 'pending' : null,
      price: state.price ?? undefined,
    }),
    promptDismissed: (state) => ({ ...state, prompting: false, setback: null }),
    setbackShown: (state) => ({ ...state, setback: null }),
    approvalRequested: (state, { payload: requestedAt }: PayloadAction<number>) => ({
      ...state,
      requestedAt,
    }),
    pendingRead(state, { payload: pending }: PayloadAction<boolean>) {
      state.pending = pending;
      // A store that lists the purchase also tells when it is declined.
      if (pending) state.requestedAt = undefined;
    },
    priceRead: (state, { payload: price }: PayloadAction<string | null>) => ({ ...state, price }),
    storeAsked: (state, { payload: busy }: PayloadAction<'buying' | 'restoring'>) => ({
      ...state,
      busy,
      setback: null,
    }),
    storeAnswered: (state, { payload: setback }: PayloadAction<Setback | null>) => ({
      ...state,
      busy: null,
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
  approvalRequested,
  pendingRead,
  priceRead,
  storeAsked,
  storeAnswered,
} = premiumSlice.actions;
