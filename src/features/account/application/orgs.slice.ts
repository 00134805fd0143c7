import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ListedOrg } from '@/features/ads/domain/org.types';
import { premiumEnded } from '@/features/premium/application/premium.reducer';

import { withKnownDetails } from '../domain/orgs.rules';
import type { Orgs } from '../domain/orgs.types';
import { accountWiped, orgChosen, orgsListed } from './account.actions';
import { connected } from './signIn.slice';

const initialState: Orgs = { listed: [], activeOrgId: null, pickOwed: false };

export const orgsSlice = createSlice({
  name: 'orgs',
  initialState,
  reducers: {
    orgsRestored: (_state, { payload }: PayloadAction<Orgs>) => payload,
    orgRead(state, { payload: fresh }: PayloadAction<ListedOrg>) {
      const index = state.listed.findIndex((org) => org.orgId === fresh.orgId);
      if (index >= 0) state.listed[index] = withKnownDetails(fresh, state.listed);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(orgsListed, (state, { payload: orgs }) => {
        state.listed = orgs.map((org) => withKnownDetails(org, state.listed));
        if (!orgs.some((org) => org.orgId === state.activeOrgId)) state.activeOrgId = null;
      })
      .addCase(orgChosen, (state, { payload: orgId }) => {
        state.activeOrgId = orgId;
        state.pickOwed = false;
        delete state.keptOrgId;
      })
      .addCase(premiumEnded, (state) => {
        state.pickOwed = true;
      })
      .addCase(connected, (state, { payload: { same } }) =>
        same
          ? { ...state, activeOrgId: null, keptOrgId: state.activeOrgId ?? state.keptOrgId }
          : initialState,
      )
      .addCase(accountWiped, () => initialState),
});

export const { orgsRestored, orgRead } = orgsSlice.actions;
