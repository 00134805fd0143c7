import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { AppThunk, StartListening } from '@/bootstrap/store.types';
import { storedBytes, type RecordFormat, type Records } from '@/core/storage/records';
import { selectOrg } from '@/features/account/application/account.selectors';
import { selectBatch } from '@/features/changes/application/activity.selectors';
import { batchBegun, itemsAnswered } from '@/features/changes/application/activity.slice';
import { closeIfComplete, creationFinished } from '@/features/changes/application/creationRun.thunks';
import { selectProposal } from '@/features/changes/application/proposal.selectors';
import { creationOf } from '@/features/changes/domain/activity.rules';

import { isDraftOf } from '../domain/remainder.rules';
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
      const { id, orgId } = batch;
      const sentAs = creationOf(batch)?.plan.campaign.name;
      if (sentAs === undefined) return;
      const earlier = selectBatch(getState(), selectProposal(getState(), id)?.finishes);
      if (earlier && !isDraftOf(selectDraft(getState(), orgId), earlier)) return;
      dispatch(draftEdited({ orgId, edits: { sentAs, step: 'review', startNow: false } }));
    },
  });

  startListening({
    actionCreator: itemsAnswered,
    effect: ({ payload: { id } }, { dispatch }) => dispatch(closeIfComplete(id)),
  });

  startListening({
    actionCreator: creationFinished,
    effect({ payload: { id, orgId } }, { dispatch, getState }) {
      const batch = selectBatch(getState(), id);
      if (batch && isDraftOf(selectDraft(getState(), orgId), batch)) dispatch(draftCleared({ orgId }));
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
