import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/bootstrap/store.types';
import { compareMoney, zeroMoney } from '@/features/ads/domain/money.rules';
import { currencyOf, objectKey } from '@/features/ads/domain/object.rules';
import type { Campaign } from '@/features/ads/domain/object.types';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';
import { selectSpend } from '@/features/monitoring/application/spend.selectors';

import type { Batch } from '../domain/activity.types';
import { statusChange, type StatusChange } from '../domain/kinds/status.kind';
import { selectLog, selectOpenResumes } from './activity.selectors';

/** The campaigns that are enabled, or that a resume of ours may yet enable. */
export function selectMaybeRunning(state: RootState, orgId: number): Campaign[] {
  const resuming = selectOpenResumes(state, orgId);
  return selectObjects(state, orgId)
    .list({ level: 'campaign' })
    .filter((campaign) => campaign.status === 'ENABLED' || resuming.has(objectKey(campaign)));
}

/** Today's biggest spender goes first. Currencies have no order between them, so each keeps its own. */
export function selectPauseAllChanges(state: RootState, orgId: number): StatusChange[] {
  return selectMaybeRunning(state, orgId)
    .map((campaign) => ({
      campaign,
      spend: selectSpend(state, orgId, campaign, 'TODAY') ?? zeroMoney(currencyOf(campaign)),
    }))
    .sort((a, b) => compareMoney(b.spend, a.spend) ?? (a.spend.currency < b.spend.currency ? -1 : 1))
    .map(({ campaign }) => statusChange(campaign, 'PAUSED'));
}

export function selectUnfinishedPauseAll(state: RootState, orgId: number): Batch | undefined {
  return selectLog(state).find((batch) => batch.orgId === orgId && batch.unfinished && batch.pauseAll);
}

export const selectResumeSet = createSelector(
  [(state: RootState) => state.changes.resumeSet, (_state: RootState, orgId: number) => orgId],
  (set, orgId) => set.filter((held) => held.orgId === orgId),
);
