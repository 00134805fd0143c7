import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { AppThunk, StartListening } from '@/bootstrap/store.types';
import { storedBytes, type RecordFormat, type Records } from '@/core/storage/records';
import { selectOrg } from '@/features/account/application/account.selectors';
import { selectBatch } from '@/features/changes/application/activity.selectors';
import { batchBegun, itemsAnswered } from '@/features/changes/application/activity.slice';
import { closeIfComplete } from '@/features/changes/application/creationRun.thunks';
import { selectProposal } from '@/features/changes/application/proposal.selectors';
import { creationOf } from '@/features/changes/domain/activity.rules';

import { DraftSchema, type Draft } from '../domain/wizard.types';
import { draftCleared, draftEdited, draftsRestored, saveEnded, type OrgDraft } from './wizard.reducer';
import { selectDraft, selectDraftUnsaved } from './wizard.selectors';

const DRAFT_RECORD: RecordFormat<OrgDraft> = {
  owner: 'account',
  name: 'draft',
  version: 1,
  schema: v.object({ orgId: v.number(), draft: DraftSchema }),
};

/** A stray paste must not take the room that the activity log needs. A full draft is about 15 KB. */
const LARGEST_DRAFT_BYTES = 100_000;

const touchesDraft = isAnyOf(draftEdited, draftCleared);

async function saveDraft(records: Records, orgId: number, draft: Draft | undefined): Promise<boolean> {
  if (!draft) await records.remove(DRAFT_RECORD, [String(orgId)]);
  else if (storedBytes(draft) > LARGEST_DRAFT_BYTES) return false;
  else await records.write(DRAFT_RECORD, { orgId, draft }, String(orgId));
  return true;
}

function storeDrafts(startListening: StartListening): void {
  startListening({
    predicate: (action: UnknownAction) => touchesDraft(action),
    async effect({ payload: { orgId } }, { dispatch, getState, extra: { records } }) {
      // Deleting the credentials leaves no organization, and nothing may be stored after that.
      if (!selectOrg(getState(), orgId)) return;
      const saved = await saveDraft(records, orgId, getState().wizard.drafts[orgId]).catch(() => false);
      if (saved === selectDraftUnsaved(getState())) dispatch(saveEnded(saved));
    },
  });
}

function followCreations(startListening: StartListening): void {
  startListening({
    actionCreator: batchBegun,
    effect({ payload: batch }, { dispatch, getState }) {
      const name = creationOf(batch)?.plan.campaign.name;
      if (name === undefined || selectProposal(getState(), batch.id)?.finishes) return;
      // A suggested name would step aside for the draft's own campaign, and so allow a second one.
      dispatch(draftEdited({ orgId: batch.orgId, edits: { name, sentAs: name, startNow: false } }));
    },
  });

  startListening({
    actionCreator: itemsAnswered,
    effect({ payload: { id } }, { dispatch, getState }) {
      const batch = selectBatch(getState(), id);
      const creation = batch && creationOf(batch);
      if (!batch || !creation?.campaignId) return;
      const { orgId } = batch;
      if (selectDraft(getState(), orgId).sentAs === creation.plan.campaign.name)
        dispatch(draftCleared({ orgId }));
      dispatch(closeIfComplete(id));
    },
  });
}

export function addWizardEffects(startListening: StartListening): void {
  storeDrafts(startListening);
  followCreations(startListening);
}

export function restoreWizard(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { records }) => {
    dispatch(draftsRestored(await records.readAll(DRAFT_RECORD).catch(() => [])));
  };
}
