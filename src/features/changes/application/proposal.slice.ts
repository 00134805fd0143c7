import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { accountWiped, orgChosen } from '@/features/account/application/account.actions';

import type { Batch } from '../domain/activity.types';
import type { ProposableChange } from '../domain/change.types';
import { batchBegun, enabledSeen } from './activity.slice';

/** What is put to the user. */
export interface Offer extends Pick<Batch, 'orgId' | 'pauseAll'> {
  changes: ProposableChange[];
  /** The changes were chosen from a list that was not fully loaded. */
  partialList?: boolean;
  /** Gives each change a tick box, and holds the subjects that are left out. */
  unticked?: string[];
  /** The batch that this takes back. */
  undoes?: string;
  /** The unfinished batch that this takes over. */
  finishes?: string;
}

/** The one thing that the confirm sheet shows. Its batch will have the same id. */
export interface Proposal extends Offer {
  id: string;
  openedAt: number;
  /** `waiting`: confirmed, and held until the check is in. */
  stage: 'reading' | 'waiting' | 'sent';
  checking: boolean;
  /** When the last check began, if it succeeded. */
  checkedAt: number | null;
  checkFailure: string | null;
}

export const proposalSlice = createSlice({
  name: 'proposal',
  initialState: null as Proposal | null,
  reducers: {
    proposed: (_state, { payload }: PayloadAction<Offer & Pick<Proposal, 'id' | 'openedAt'>>): Proposal => ({
      ...payload,
      stage: 'reading',
      checking: false,
      checkedAt: null,
      checkFailure: null,
    }),
    proposalUpdated: (state, { payload }: PayloadAction<Partial<Proposal> & Pick<Proposal, 'id'>>) =>
      state?.id === payload.id ? { ...state, ...payload } : state,
    lineTicked(state, { payload: { subject, ticked } }: PayloadAction<{ subject: string; ticked: boolean }>) {
      if (!state?.unticked) return;
      state.unticked = ticked
        ? state.unticked.filter((other) => other !== subject)
        : [...state.unticked, subject];
    },
    startNowTicked(state, { payload: ticked }: PayloadAction<boolean>) {
      const change = state?.changes[0];
      if (change?.kind === 'createCampaign') change.plan.startNow = ticked;
    },
    proposalClosed: (state, { payload: id }: PayloadAction<string>) => (state?.id === id ? null : state),
  },
  extraReducers: (builder) =>
    builder
      .addCase(enabledSeen, (state, { payload }) => {
        if (state?.id === payload.id) state.pauseAll = { seenEnabled: payload.campaignIds };
      })
      .addCase(batchBegun, (state, { payload }) => {
        if (state?.id === payload.id) state.stage = 'sent';
      })
      .addMatcher(isAnyOf(accountWiped, orgChosen), () => null),
});

export const { proposed, proposalUpdated, lineTicked, startNowTicked, proposalClosed } =
  proposalSlice.actions;
