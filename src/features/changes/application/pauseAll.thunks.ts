import type { AppThunk } from '@/bootstrap/store.types';
import { selectActiveOrg } from '@/features/account/application/account.selectors';
import { campaignRef, objectKey } from '@/features/ads/domain/object.rules';

import { selectPauseAllChanges, selectResumeSet, selectUnfinishedPauseAll } from './pauseAll.selectors';
import { propose, proposeStatus } from './proposal.thunks';

/** Resolves with whether the user confirmed. */
export function proposePauseAll(forOrgId?: number): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const state = getState();
    const orgId = forOrgId ?? selectActiveOrg(state)?.orgId;
    if (orgId === undefined) return false;
    const id = await dispatch(
      propose({
        orgId,
        changes: selectPauseAllChanges(state, orgId),
        pauseAll: { seenEnabled: [] },
        finishes: selectUnfinishedPauseAll(state, orgId)?.id,
      }),
    );
    return id !== null;
  };
}

export function proposeResumeSet(orgId: number): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const set = selectResumeSet(getState(), orgId);
    const unticked = set
      .filter(({ certain }) => !certain)
      .map(({ campaignId }) => objectKey(campaignRef(campaignId)));
    const refs = set.map(({ campaignId }) => campaignRef(campaignId));
    return dispatch(proposeStatus(refs, 'ENABLED', { unticked }));
  };
}
