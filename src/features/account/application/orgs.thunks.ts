import type { AppThunk } from '@/bootstrap/store.types';
import { failureOf } from '@/core/api/failure';
import { isReadOnly } from '@/features/ads/domain/org.rules';
import type { ListedOrg, Org } from '@/features/ads/domain/org.types';
import { requirePremium } from '@/features/premium/application/premium.thunks';

import { orgChosen, orgsListed } from './account.actions';
import { selectOrg } from './account.selectors';
import { selectOrgLocked } from './orgLock.selectors';
import { orgRead } from './orgs.slice';

/** Costs one request, and one more for each organization. Rejects with an `ApiError`. */
export function listOrgs(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ads }) => {
    dispatch(orgsListed(await ads.listOrgs()));
  };
}

/** Rejects with an `ApiError`. */
export function readOrg(org: ListedOrg): AppThunk<Promise<ListedOrg>> {
  return async (dispatch, _getState, { ads }) => dispatch(orgRead(await ads.readOrg(org))).payload;
}

/** One request, as a rule. Only the whole list can tell that access has gone, or that a role has grown. */
export function refreshOrg(org: Org): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (isReadOnly(org)) return dispatch(listOrgs());
    const inDoubt = await dispatch(readOrg(org)).then(
      (fresh) => fresh.access === 'unread',
      (error: unknown) => failureOf(error).kind === 'refused',
    );
    if (inDoubt) await dispatch(listOrgs());
  };
}

/** Resolves with whether the organization is now the active one. A locked one first asks for premium. */
export function chooseOrg(orgId: number): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (selectOrgLocked(getState(), orgId) && !(await dispatch(requirePremium()))) return false;
    if (!selectOrg(getState(), orgId)) return false;
    dispatch(orgChosen(orgId));
    return true;
  };
}
