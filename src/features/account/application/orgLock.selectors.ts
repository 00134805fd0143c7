import type { RootState } from '@/bootstrap/store.types';
import { selectListState, selectObjects } from '@/features/monitoring/application/objects.selectors';
import { CAMPAIGNS } from '@/features/monitoring/domain/parts.rules';
import { selectPremium } from '@/features/premium/application/premium.selectors';

import { isPickFree } from '../domain/orgs.rules';
import { selectOrg } from './account.selectors';

function selectKnownEmpty(state: RootState, orgId: number): boolean {
  const listed = selectListState(state, orgId, CAMPAIGNS)?.complete ?? false;
  return listed && selectObjects(state, orgId).list(CAMPAIGNS).length === 0;
}

/** Whether premium is what stands between the user and this organization. */
export function selectOrgLocked(state: RootState, orgId: number): boolean {
  const { activeOrgId, keptOrgId = null, pickOwed } = state.account.orgs;
  const active = selectOrg(state, activeOrgId ?? keptOrgId);
  if (selectPremium(state) || orgId === active?.orgId || !selectOrg(state, orgId)) return false;
  const empty = active !== undefined && selectKnownEmpty(state, active.orgId);
  return !isPickFree({ active, empty, pickOwed });
}
