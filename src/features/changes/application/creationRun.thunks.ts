import type { AppThunk } from '@/bootstrap/store.types';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';

import { creationOf } from '../domain/activity.rules';
import { isDeadEnd, lookupsBeforeSteps, nextSteps } from '../domain/creation.rules';
import { selectBatch } from './activity.selectors';
import { batchClosed } from './activity.slice';
import { runLookups } from './lookups.thunks';
import { sendMore } from './send.thunks';

/** Carries a new campaign on from its first step. It stops at the first step that is not applied. */
export function runCreation(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const batch = selectBatch(getState(), id);
    const creation = batch && creationOf(batch);
    if (!creation) return;
    const { orgId, items } = batch;
    const { plan, campaignId } = creation;

    if (items.some(isDeadEnd)) dispatch(batchClosed(id));
    if (campaignId === null || items.some(({ outcome }) => outcome !== 'applied')) return;

    try {
      await dispatch(runLookups(orgId, lookupsBeforeSteps(items, campaignId)));
    } catch {
      // Adding to a campaign unseen could double what is there. It stays unfinished.
      return;
    }

    const done = items.map(({ change }) => change);
    const steps = nextSteps(plan, campaignId, selectObjects(getState(), orgId), done);
    if (steps.length === 0) {
      dispatch(batchClosed(id));
      return;
    }
    await dispatch(sendMore(id, orgId, steps));
    await dispatch(runCreation(id));
  };
}
