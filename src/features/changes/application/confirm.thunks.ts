import type { AppThunk, RootState } from '@/bootstrap/store.types';

import { creationOf, sendingItem } from '../domain/activity.rules';
import type { Batch } from '../domain/activity.types';
import { isPause } from '../domain/change.rules';
import { selectBatch, selectLog } from './activity.selectors';
import { batchBegun, batchClosed, batchEnded } from './activity.slice';
import { storeBatch, trimLog } from './activity.thunks';
import { checkProposal, hasFreshCheck } from './check.thunks';
import { runCreation } from './creationRun.thunks';
import { announceBatch } from './news.thunks';
import { asPauseAll, sweepPauseAll } from './pauseAllRun.thunks';
import { selectProposal, selectReview, type Review } from './proposal.selectors';
import { proposalClosed, proposalUpdated } from './proposal.slice';
import { gatedKind, passGate } from './proposal.thunks';
import { sendWaiting } from './send.thunks';

function batchOf({ proposal, going, world }: Review, state: RootState, at: number): Batch {
  const { id, orgId, pauseAll } = proposal;
  const items = going.map(({ change }) => sendingItem(change, world.objects));
  const batch = { id, serial: (selectLog(state).at(-1)?.serial ?? 0) + 1, orgId, at, items };
  if (pauseAll) return asPauseAll(state, batch, pauseAll.seenEnabled);
  return creationOf(batch) ? { ...batch, unfinished: true } : batch;
}

/** The sheet stays only to show a result by item or by step. A toast is enough for the rest. */
function closeSheetIfDone(id: string): AppThunk {
  return (dispatch, getState) => {
    const batch = selectBatch(getState(), id);
    const items = batch?.items ?? [];
    const single = items.length === 1 && !batch?.unfinished;
    if (single || items.every(({ outcome }) => outcome === 'applied')) dispatch(proposalClosed(id));
  };
}

function run(review: Review): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const batch = batchOf(review, getState(), clock.now());
    const { id, items, pauseAll } = batch;
    dispatch(batchBegun(batch));
    if (review.proposal.finishes) dispatch(batchClosed(review.proposal.finishes));
    // The row itself shows that one pause or resume is under way.
    if (!pauseAll && items.length === 1 && items[0]?.change.kind === 'status') dispatch(proposalClosed(id));

    await dispatch(sendWaiting(id));
    if (creationOf(batch)) await dispatch(runCreation(id));
    dispatch(closeSheetIfDone(id));
    const allPaused = pauseAll && (await dispatch(sweepPauseAll(id)));

    dispatch(batchEnded(id));
    dispatch(announceBatch(id, { allPaused }));
    await dispatch(storeBatch(id));
    await dispatch(trimLog());
  };
}

/** `terms` are those that the sheet showed when Confirm was tapped. Resolves when the batch has ended. */
export function confirmProposal(id: string, terms: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const proposal = selectProposal(getState(), id);
    if (proposal?.stage !== 'reading') return;
    const pausing = proposal.changes.every(isPause);

    if (!hasFreshCheck(proposal, clock.now())) {
      // What an old check saw counts for nothing. A pause goes ahead without one.
      const pauseAll = proposal.pauseAll && { seenEnabled: [] };
      dispatch(proposalUpdated({ id, stage: 'waiting', checkedAt: null, pauseAll }));
      if (!pausing) await dispatch(checkProposal(id));
    }

    const review = selectReview(getState(), id);
    if (!review) return;
    const agreed = pausing || (review.world.checked && review.terms === terms);
    const anything = review.going.length > 0 || proposal.pauseAll !== undefined;
    if (agreed && anything && dispatch(passGate(proposal.orgId, gatedKind(proposal))))
      await dispatch(run(review));
    else dispatch(proposalUpdated({ id, stage: 'reading' }));
  };
}
