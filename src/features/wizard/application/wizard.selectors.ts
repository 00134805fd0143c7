import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@/bootstrap/store.types';
import { selectOrg } from '@/features/account/application/account.selectors';
import type { Org } from '@/features/ads/domain/org.types';
import { selectUnfinishedCreation } from '@/features/changes/application/activity.selectors';
import type { Batch } from '@/features/changes/domain/activity.types';
import type { CampaignPlan } from '@/features/changes/domain/plan.types';
import { selectHoldings } from '@/features/monitoring/application/holdings.selectors';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';

import { checkDraft } from '../domain/check.rules';
import { BLANK_DRAFT } from '../domain/draft.rules';
import { checkRemainder, isDraftOf, remainderOf, type Remainder } from '../domain/remainder.rules';
import type { Setting } from '../domain/steps.rules';
import type { Draft } from '../domain/wizard.types';
import { catalogApi, ofApp } from './catalog.api';

const { eligibleCountries, productPages } = catalogApi.endpoints;

export function selectDraft(state: RootState, orgId: number): Draft {
  return state.wizard.drafts[orgId] ?? BLANK_DRAFT;
}

export function selectDraftUnsaved(state: RootState): boolean {
  return state.wizard.unsaved;
}

export const selectSetting = createSelector(
  [
    (_state: RootState, org: Org) => org,
    (state: RootState, { orgId }: Org) => selectHoldings(state, orgId).today,
    (state: RootState, { orgId }: Org) => selectObjects(state, orgId),
    (state: RootState, { orgId }: Org) =>
      eligibleCountries.select(ofApp(orgId, selectDraft(state, orgId)))(state).data,
    (state: RootState, { orgId }: Org) =>
      productPages.select(ofApp(orgId, selectDraft(state, orgId)))(state).data,
  ],
  (org, today, objects, countries, pages): Setting => ({ org, today, objects, countries, pages }),
);

const remainderOnce = weakMapMemoize(remainderOf);

export function selectRemainder(state: RootState, orgId: number): Remainder | undefined {
  const batch = selectUnfinishedCreation(state, orgId);
  return batch && isDraftOf(selectDraft(state, orgId), batch) ? remainderOnce(batch) : undefined;
}

/** A draft that has been sent rests on Review, until the user goes back to the steps that are left. */
export function selectEditingRemainder(state: RootState, orgId: number): boolean {
  return selectDraft(state, orgId).step !== 'review' && selectRemainder(state, orgId) !== undefined;
}

export const selectDraftCheck = createSelector(
  [
    (state: RootState, { orgId }: Org) => selectDraft(state, orgId),
    selectSetting,
    (state: RootState, { orgId }: Org) => selectRemainder(state, orgId),
  ],
  (draft, setting, remainder) =>
    remainder ? checkRemainder(draft, setting, remainder) : checkDraft(draft, setting),
);

/** An unfinished campaign's plan, with the answers that its draft now gives for what is missing. */
export function selectRevisedPlan(state: RootState, { id, orgId }: Batch): CampaignPlan | undefined {
  const org = selectOrg(state, orgId);
  return org && selectRemainder(state, orgId)?.batchId === id ? selectDraftCheck(state, org).plan : undefined;
}
