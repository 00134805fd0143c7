import type { AppThunk } from '@/bootstrap/store.types';
import { selectRevisedPlan } from '@/features/wizard/application/wizard.selectors';

import { creationOf, reversalsOf } from '../domain/activity.rules';
import { subjectOf } from '../domain/change.rules';
import { selectBatch, selectRetryable } from './activity.selectors';
import { proposePauseAll } from './pauseAll.thunks';
import { propose } from './proposal.thunks';

/** Proposes the reverse of what a batch applied. */
export function proposeUndo(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const batch = selectBatch(getState(), id);
    if (!batch) return;
    const { orgId, pauseAll } = batch;
    const changes = reversalsOf(batch);
    // As in "Resume these", a campaign that no read showed enabled starts unticked.
    const unticked =
      pauseAll &&
      changes
        .filter((change) => 'target' in change && !pauseAll.seenEnabled.includes(change.target.id))
        .map(subjectOf);
    if (changes.length > 0) await dispatch(propose({ orgId, changes, unticked, undoes: id }));
  };
}

/** Proposes what a batch left undone: its failures alone, or the rest of a Pause all or a new campaign. */
export function proposeRetry(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const batch = selectBatch(getState(), id);
    if (!batch) return;
    const { orgId } = batch;
    const creation = creationOf(batch);

    if (batch.pauseAll && batch.unfinished) {
      await dispatch(proposePauseAll(orgId));
    } else if (creation) {
      const plan = selectRevisedPlan(getState(), batch) ?? creation.plan;
      const changes = [{ ...creation, plan: { ...plan, startNow: false } }];
      await dispatch(propose({ orgId, changes, finishes: id }));
    } else {
      const changes = selectRetryable(getState(), batch);
      if (changes.length > 0) await dispatch(propose({ orgId, changes }));
    }
  };
}
