import type { AppThunk } from '@/bootstrap/store.types';
import type { Org } from '@/features/ads/domain/org.types';
import { batchClosed } from '@/features/changes/application/activity.slice';
import { proposeRetry } from '@/features/changes/application/followUp.thunks';
import { submitChange } from '@/features/changes/application/proposal.thunks';
import type { Batch } from '@/features/changes/domain/activity.types';
import { clockRead } from '@/features/monitoring/application/view.slice';

import { problemSummary, stepBeside } from '../domain/draft.rules';
import { isDraftOf, missingRows, stepRange, type Remainder } from '../domain/remainder.rules';
import type { WizardStep } from '../domain/wizard.types';
import { draftCleared, draftEdited } from './wizard.reducer';
import { selectDraft, selectDraftCheck, selectRemainder } from './wizard.selectors';

/** Goes to the next step, or from the last to the confirm sheet. Returns the step whose problems stopped it. */
export function advance(org: Org): AppThunk<WizardStep | undefined> {
  return (dispatch, getState, { clock }) => {
    const { orgId } = org;
    // Midnight may have passed since the step was drawn.
    dispatch(clockRead(clock.now()));
    const { step } = selectDraft(getState(), orgId);
    const { problems, faultyStep, plan } = selectDraftCheck(getState(), org);
    const remainder = selectRemainder(getState(), orgId);

    if (step !== stepRange(remainder).last) {
      if (problemSummary(problems[step])) return step;
      dispatch(draftEdited({ orgId, edits: { step: stepBeside(step, 1) } }));
      return undefined;
    }

    if (faultyStep) dispatch(draftEdited({ orgId, edits: { step: faultyStep } }));
    else if (remainder) void dispatch(proposeRetry(remainder.batchId));
    else if (plan)
      void dispatch(submitChange({ kind: 'createCampaign', plan, priorIds: null, campaignId: null }));
    return faultyStep;
  };
}

/** Opens the steps that have not been created, without the keywords that have. */
export function editRemainder(orgId: number, remainder: Remainder): AppThunk {
  return (dispatch, getState) => {
    const keywords = missingRows(selectDraft(getState(), orgId), remainder);
    dispatch(draftEdited({ orgId, edits: { step: remainder.firstStep, keywords } }));
  };
}

/** Leaves a campaign as it is, and gives up what was entered for the rest of it. */
export function abandonCreation(batch: Batch): AppThunk {
  return (dispatch, getState) => {
    const { id, orgId } = batch;
    if (isDraftOf(selectDraft(getState(), orgId), batch)) dispatch(draftCleared({ orgId }));
    dispatch(batchClosed(id));
  };
}
