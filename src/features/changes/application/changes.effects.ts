import type { AppThunk, StartListening } from '@/bootstrap/store.types';
import { selectForeground } from '@/features/account/application/account.selectors';

import { checkLookups, isProposable } from '../domain/change.rules';
import { selectBatch } from './activity.selectors';
import { batchClosed, batchEnded, enabledSeen } from './activity.slice';
import { restoreLog, storeBatch } from './activity.thunks';
import { CHECK_REPEAT, checkProposal } from './check.thunks';
import { runLookups } from './lookups.thunks';
import { addPauseAllEffects, restoreResumeSet } from './pauseAll.effects';
import { addReadBackEffects } from './readBack.effects';

function repeatChecks(startListening: StartListening): void {
  let callOff: (() => void) | undefined;
  startListening({
    predicate: (_action, { changes }, before) =>
      changes.proposal?.checkedAt !== before.changes.proposal?.checkedAt,
    effect(_action, { dispatch, getState, extra: { clock } }) {
      callOff?.();
      const { proposal } = getState().changes;
      if (!proposal?.checkedAt || !selectForeground(getState())) return;
      callOff = clock.after(CHECK_REPEAT, () => void dispatch(checkProposal(proposal.id)));
    },
  });
}

export function addChangesEffects(startListening: StartListening): void {
  repeatChecks(startListening);
  addReadBackEffects(startListening);
  addPauseAllEffects(startListening);

  startListening({
    actionCreator: batchClosed,
    effect: ({ payload }, { dispatch }) => void dispatch(storeBatch(payload)),
  });
  startListening({
    actionCreator: enabledSeen,
    effect: ({ payload }, { dispatch }) => void dispatch(storeBatch(payload.id)),
  });

  // A refusal often means that our copy is out of date: deleted, say, or under another bid strategy.
  startListening({
    actionCreator: batchEnded,
    async effect({ payload: id }, { dispatch, getState }) {
      const batch = selectBatch(getState(), id);
      if (!batch) return;
      const refused = batch.items.filter(({ outcome, unsent }) => outcome === 'not-applied' && !unsent);
      const lookups = refused
        .map(({ change }) => change)
        .filter(isProposable)
        .flatMap(checkLookups);
      await dispatch(runLookups(batch.orgId, lookups)).catch(() => undefined);
    },
  });
}

export function restoreChanges(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // The log goes first: it corrects stored campaigns that would otherwise leave the set as enabled.
    await dispatch(restoreLog());
    await dispatch(restoreResumeSet());
  };
}
