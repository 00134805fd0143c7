import type { AppThunk } from '@/bootstrap/store.types';
import type { Org } from '@/features/ads/domain/org.types';
import { submitChange } from '@/features/changes/application/proposal.thunks';
import { clockRead } from '@/features/monitoring/application/view.slice';

import { problemSummary, stepBeside } from '../domain/draft.rules';
import type { WizardStep } from '../domain/wizard.types';
import { draftEdited } from './wizard.reducer';
import { selectDraft, selectDraftCheck } from './wizard.selectors';

/** Goes to the next step, or from Review to the confirm sheet. Returns the step whose problems stopped it. */
export function advance(org: Org): AppThunk<WizardStep | undefined> {
  return (dispatch, getState, { clock }) => {
    const { orgId } = org;
    // Midnight may have passed since the step was drawn.
    dispatch(clockRead(clock.now()));
    const { step } = selectDraft(getState(), orgId);
    const { problems, faultyStep, plan } = selectDraftCheck(getState(), org);

    if (step !== 'review') {
      if (problemSummary(problems[step])) return step;
      dispatch(draftEdited({ orgId, edits: { step: stepBeside(step, 1) } }));
      return undefined;
    }

    if (faultyStep) dispatch(draftEdited({ orgId, edits: { step: faultyStep } }));
    else if (plan)
      void dispatch(submitChange({ kind: 'createCampaign', plan, priorIds: null, campaignId: null }));
    return faultyStep;
  };
}
