import { createAction } from '@reduxjs/toolkit';

import type { AppThunk, RootState } from '@/bootstrap/store.types';
import { failureOf } from '@/core/api/failure';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';

import { creationOf } from '../domain/activity.rules';
import type { Batch, Item } from '../domain/activity.types';
import { resumes } from '../domain/change.rules';
import type { Change } from '../domain/change.types';
import { isDeadEnd, isInPlace, lookupsBeforeSteps, nextStep, stepsLeft } from '../domain/creation.rules';
import { unsentResult } from '../domain/outcome.rules';
import { selectBatch, selectLog } from './activity.selectors';
import { batchClosed, itemsAppended } from './activity.slice';
import { runLookups } from './lookups.thunks';
import { proposalClosed } from './proposal.slice';
import { sendMore } from './send.thunks';

const UNREAD = 'What the campaign already holds could not be read, so this was not sent.';
const PAUSED_ALL_SINCE = 'You paused all campaigns while it was being created.';

/** The campaign exists, and nothing is left to do for it. `id` is its batch's. */
export const creationFinished = createAction<{ id: string; orgId: number; campaignId: number }>(
  'changes/creationFinished',
);

function closeCreation(batch: Batch): AppThunk {
  return (dispatch) => {
    const { id, orgId, unfinished } = batch;
    if (!unfinished) return;
    const campaignId = creationOf(batch)?.campaignId;
    dispatch(batchClosed(id));
    if (campaignId) dispatch(creationFinished({ id, orgId, campaignId }));
  };
}

/** Ends a creation once every step is applied, whether a reply or a later read showed that. */
export function closeIfComplete(id: string): AppThunk {
  return (dispatch, getState) => {
    const batch = selectBatch(getState(), id);
    const plan = batch && creationOf(batch)?.plan;
    if (!plan || stepsLeft(plan, batch.items).length > 0) return;
    dispatch(closeCreation(batch));
    dispatch(proposalClosed(id));
  };
}

/** The item for a change that needs no request, or must not get one. */
function settledItem(
  state: RootState,
  { orgId, serial }: Batch,
  change: Change,
  halt?: string,
): Item | undefined {
  if (isInPlace(change, selectObjects(state, orgId))) return { change, outcome: 'applied' };
  if (halt) return { change, ...unsentResult(halt) };
  const overruled =
    resumes(change) &&
    selectLog(state).some((other) => other.pauseAll && other.orgId === orgId && other.serial > serial);
  return overruled ? { change, ...unsentResult(PAUSED_ALL_SINCE) } : undefined;
}

/**
 * Carries a new campaign on from its first step. It stops at the first step that is not applied.
 * `halted` is a reason for which nothing more may be sent.
 */
export function runCreation(id: string, halted?: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const batch = selectBatch(getState(), id);
    const creation = batch && creationOf(batch);
    if (!creation) return;
    const { orgId, items } = batch;
    const { plan, campaignId } = creation;

    if (items.some(isDeadEnd)) dispatch(closeCreation(batch));
    if (campaignId === null || items.some(({ outcome }) => outcome !== 'applied')) return;

    let halt = halted;
    try {
      await dispatch(runLookups(orgId, lookupsBeforeSteps(items, campaignId)));
    } catch (error) {
      // Adding to a campaign unseen could double what is there.
      halt = `${UNREAD} ${failureOf(error).message}`;
    }

    const changes = nextStep(plan, campaignId, selectObjects(getState(), orgId), items);
    if (changes.length === 0) return dispatch(closeIfComplete(id));

    const settled = changes.flatMap((change) => settledItem(getState(), batch, change, halt) ?? []);
    const missing = changes.filter((change) => settled.every((item) => item.change !== change));
    dispatch(itemsAppended({ id, items: settled }));
    await dispatch(sendMore(id, orgId, missing));
    await dispatch(runCreation(id, halt));
  };
}
