import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { backgrounded, connectionChanged, foregrounded } from '@/core/app/lifecycle.actions';

interface Link {
  hasNetwork: boolean;
  appleAnswers: boolean;
  holdUntil: number | null;
  foreground: boolean;
}

const initialState: Link = { hasNetwork: true, appleAnswers: true, holdUntil: null, foreground: true };

export const linkSlice = createSlice({
  name: 'link',
  initialState,
  reducers: {
    reachabilityLearned(state, { payload: reachable }: PayloadAction<boolean>) {
      state.appleAnswers = reachable;
      // A reply outranks the device, whose word on the network can be stale after time in the background.
      if (reachable) state.hasNetwork = true;
    },
    holdChanged(state, { payload: until }: PayloadAction<number | null>) {
      state.holdUntil = until;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(connectionChanged, (state, { payload: hasNetwork }) => {
        state.hasNetwork = hasNetwork;
      })
      .addCase(foregrounded, (state) => {
        state.foreground = true;
      })
      .addCase(backgrounded, (state) => {
        state.foreground = false;
      }),
});

export const { reachabilityLearned, holdChanged } = linkSlice.actions;
