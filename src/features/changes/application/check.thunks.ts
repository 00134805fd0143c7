import { until } from '@/bootstrap/store.listeners';
import type { AppThunk } from '@/bootstrap/store.types';
import { failureOf } from '@/core/api/failure';

import { checkLookups } from '../domain/change.rules';
import { runLookups } from './lookups.thunks';
import { selectPauseAllChanges } from './pauseAll.selectors';
import { listForPauseAll } from './pauseAllRun.thunks';
import { selectProposal } from './proposal.selectors';
import { proposalUpdated, type Proposal } from './proposal.slice';

const CHECK_LIFETIME = 30_000;

/** A little short of its lifetime, so that a Confirm seldom has to wait for one. */
export const CHECK_REPEAT = 27_000;

export function hasFreshCheck({ checkedAt }: Proposal, now: number): boolean {
  return checkedAt !== null && Math.abs(now - checkedAt) <= CHECK_LIFETIME;
}

function readAgain({ id, orgId, changes, pauseAll }: Proposal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (pauseAll) {
      await dispatch(listForPauseAll(id, orgId));
      dispatch(proposalUpdated({ id, changes: selectPauseAllChanges(getState(), orgId) }));
      return;
    }
    await dispatch(runLookups(orgId, changes.flatMap(checkLookups)));
  };
}

/** Reads a proposal's objects again while the user reads the sheet. Joins a check that is under way. */
export function checkProposal(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const proposal = selectProposal(getState(), id);
    if (!proposal || proposal.stage === 'sent') return;
    if (proposal.checking) return dispatch(until((state) => !selectProposal(state, id)?.checking));

    const began = clock.now();
    dispatch(proposalUpdated({ id, checking: true, checkFailure: null }));
    try {
      await dispatch(readAgain(proposal));
      dispatch(proposalUpdated({ id, checking: false, checkedAt: began }));
    } catch (error) {
      dispatch(
        proposalUpdated({ id, checking: false, checkedAt: null, checkFailure: failureOf(error).message }),
      );
    }
  };
}
