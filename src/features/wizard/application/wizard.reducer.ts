import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountWiped } from '@/features/account/application/account.actions';

import { BLANK_DRAFT } from '../domain/draft.rules';
import type { Draft } from '../domain/wizard.types';

export interface OrgDraft {
  orgId: number;
  draft: Draft;
}

interface WizardState {
  drafts: Partial<Record<number, Draft>>;
  /** The last attempt to store a draft failed. */
  unsaved: boolean;
}

const initialState: WizardState = { drafts: {}, unsaved: false };

const wizardSlice = createSlice({
  name: 'wizard',
  initialState,
  reducers: {
    draftsRestored(state, { payload }: PayloadAction<OrgDraft[]>) {
      for (const { orgId, draft } of payload) state.drafts[orgId] = draft;
    },
    draftEdited(
      state,
      { payload: { orgId, edits } }: PayloadAction<{ orgId: number; edits: Partial<Draft> }>,
    ) {
      state.drafts[orgId] = { ...(state.drafts[orgId] ?? BLANK_DRAFT), ...edits };
    },
    draftCleared(state, { payload: { orgId } }: PayloadAction<{ orgId: number }>) {
      delete state.drafts[orgId];
    },
    saveEnded(state, { payload: saved }: PayloadAction<boolean>) {
      state.unsaved = !saved;
    },
  },
  extraReducers: (builder) => builder.addCase(accountWiped, () => initialState),
});

export const wizardReducer = wizardSlice.reducer;
export const { draftsRestored, draftEdited, draftCleared, saveEnded } = wizardSlice.actions;
