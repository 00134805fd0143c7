import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { accountWiped } from '@/features/account/application/account.actions';

import { enabledSeen } from './activity.slice';

export const ResumeSetSchema = v.array(
  v.object({
    orgId: v.number(),
    campaignId: v.number(),
    /** A read from Apple showed it enabled before Pause all paused it. */
    certain: v.boolean(),
  }),
);

export type Held = v.InferOutput<typeof ResumeSetSchema>[number];

function without(set: readonly Held[], leaving: readonly Held[]): Held[] {
  return set.filter(
    (held) =>
      !leaving.some(({ orgId, campaignId }) => orgId === held.orgId && campaignId === held.campaignId),
  );
}

/** The campaigns that Pause all paused, and that "Resume these" offers to resume. */
export const resumeSetSlice = createSlice({
  name: 'resumeSet',
  initialState: [] as Held[],
  reducers: {
    campaignsHeld: (state, { payload }: PayloadAction<Held[]>) => [...state, ...without(payload, state)],
    campaignsReleased: (state, { payload }: PayloadAction<Held[]>) => without(state, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountWiped, () => [])
      // The check can come in after the pauses that did not wait for it.
      .addCase(enabledSeen, (state, { payload }) => {
        for (const held of state) {
          if (held.orgId === payload.orgId && payload.campaignIds.includes(held.campaignId))
            held.certain = true;
        }
      }),
});

export const { campaignsHeld, campaignsReleased } = resumeSetSlice.actions;
