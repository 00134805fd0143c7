import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@/bootstrap/store.types';
import { selectListedOrgs } from '@/features/account/application/account.selectors';
import { objectKey } from '@/features/ads/domain/object.rules';
import type { Pausable } from '@/features/ads/domain/object.types';

import { creationOf, isBeingReadBack, isUnsettled } from '../domain/activity.rules';
import type { Batch, Item } from '../domain/activity.types';
import { batchSummary } from '../domain/batchText.rules';
import { isPause, isProposable, resumes, subjectOf } from '../domain/change.rules';
import type { ProposableChange } from '../domain/change.types';
import { batchAdapter } from './activity.slice';

export const { selectAll: selectLog } = batchAdapter.getSelectors(
  (state: RootState) => state.changes.activity,
);

export function selectBatch(state: RootState, id: string | undefined): Batch | undefined {
  return id === undefined ? undefined : state.changes.activity.entities[id];
}

export function selectRunning(state: RootState, id: string): boolean {
  return state.changes.activity.running.includes(id);
}

export const itemsBySubject = weakMapMemoize(
  (items: readonly Item[] | undefined) => new Map(items?.map((item) => [subjectOf(item.change), item])),
);

const unsettledEntries = weakMapMemoize((batch: Batch): [string, Item][] => {
  const creation = creationOf(batch);
  return batch.items.filter(isUnsettled).flatMap((item) => {
    // Any open step of a new campaign holds up the whole of it.
    const heldUp = creation ? [item.change, creation] : [item.change];
    return heldUp.map((change): [string, Item] => [subjectOf(change), item]);
  });
});

/** For each subject, its latest change that is under way or not confirmed. */
export const selectUnsettled = createSelector(
  [selectLog, (_state: RootState, orgId: number) => orgId],
  (log, orgId): ReadonlyMap<string, Item> =>
    new Map(log.filter((batch) => batch.orgId === orgId).flatMap((batch) => unsettledEntries(batch))),
);

const openResumes = weakMapMemoize(({ items }: Batch) =>
  items.filter((item) => (isUnsettled(item) || isBeingReadBack(item)) && resumes(item.change)),
);

/** The resumes of ours that may yet reach Apple, by subject. */
export const selectOpenResumes = createSelector(
  [selectLog, (_state: RootState, orgId: number) => orgId],
  (log, orgId) =>
    itemsBySubject(log.filter((batch) => batch.orgId === orgId).flatMap((batch) => openResumes(batch))),
);

/** The change that keeps an object's status from being plainly true, if there is one. */
export function selectMarkingItem(state: RootState, orgId: number, object: Pausable): Item | undefined {
  const subject = objectKey(object);
  const mayRunAgain = object.status === 'PAUSED' ? selectOpenResumes(state, orgId).get(subject) : undefined;
  return selectUnsettled(state, orgId).get(subject) ?? mayRunAgain;
}

/** Batches of organizations that the credentials no longer reach stay stored, but out of sight. */
const selectReachedLog = createSelector([selectLog, selectListedOrgs], (log, orgs) =>
  log.filter((batch) => orgs.some(({ orgId }) => orgId === batch.orgId)),
);

export const selectBatchesToReadBack = createSelector([selectReachedLog], (log) =>
  log.filter(({ items }) => items.some(isBeingReadBack)),
);

export const selectUnsettledTitles = createSelector([selectReachedLog], (log) =>
  log.filter(({ items }) => items.some(isUnsettled)).map((batch) => batchSummary(batch).title),
);

/** An organization's batches, newest first, with those of any other that are not settled. */
export const selectActivity = createSelector(
  [selectReachedLog, (_state: RootState, orgId: number) => orgId],
  (log, orgId) => log.filter((batch) => batch.orgId === orgId || batch.items.some(isUnsettled)).reverse(),
);

export function selectUnfinishedCreation(state: RootState, orgId: number): Batch | undefined {
  return selectLog(state).find((batch) => batch.orgId === orgId && batch.unfinished && creationOf(batch));
}

const batchesAfter = weakMapMemoize((log: readonly Batch[], { orgId, serial }: Batch) =>
  log.filter((other) => other.orgId === orgId && other.serial > serial).reverse(),
);

/** The newest batch that touches a subject, if it came after this one. */
export function selectLaterBatch(state: RootState, batch: Batch, subject: string): Batch | undefined {
  return batchesAfter(selectLog(state), batch).find(({ items }) => itemsBySubject(items).has(subject));
}

/** A batch's failures that no later change has dealt with. A pause may be repeated before it is settled. */
export function selectRetryable(state: RootState, batch: Batch): ProposableChange[] {
  return batch.items
    .filter(
      ({ change, outcome }) => outcome === 'not-applied' || (outcome === 'not-confirmed' && isPause(change)),
    )
    .map((item) => item.change)
    .filter(isProposable)
    .filter((change) => !selectLaterBatch(state, batch, subjectOf(change)));
}
