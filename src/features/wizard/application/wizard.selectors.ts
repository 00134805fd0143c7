import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/bootstrap/store.types';
import type { Org } from '@/features/ads/domain/org.types';
import { selectHoldings } from '@/features/monitoring/application/holdings.selectors';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';

import { checkDraft } from '../domain/check.rules';
import { BLANK_DRAFT } from '../domain/draft.rules';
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

export const selectDraftCheck = createSelector(
  [(state: RootState, { orgId }: Org) => selectDraft(state, orgId), selectSetting],
  checkDraft,
);
