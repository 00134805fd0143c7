import type { AppThunk, StartListening } from '@/bootstrap/store.types';
import { wait } from '@/core/time/clock';
import { selectForeground } from '@/features/account/application/account.selectors';

import { checkLookups, isProposable } from '../domain/change.rules';
import { selectBatch } from './activity.selectors';
import { batchClosed, batchEnded, batchesDismissed, enabledSeen, itemsAnswered } from './activity.slice';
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

/** A long batch's replies come in quick succession, and share one write. */
const STORE_REPLIES_AFTER = 250;

function keepLogStored(startListening: StartListening): void {
  const due = new Set<string>();
  startListening({
    actionCreator: itemsAnswered,
    async effect({ payload: { id } }, { dispatch, extra: { clock } }) {
      if (due.has(id)) return;
      due.add(id);
      await wait(clock, STORE_REPLIES_AFTER);
      due.delete(id);
      await dispatch(storeBatch(id));
    },
  });
  startListening({
    actionCreator: batchClosed,
    effect: ({ payload: id }, { dispatch }) => void dispatch(storeBatch(id)),
  });
  startListening({
    actionCreator: batchesDismissed,
    effect: ({ payload: ids }, { dispatch }) => ids.forEach((id) => void dispatch(storeBatch(id))),
  });
  startListening({
    actionCreator: enabledSeen,
    effect: ({ payload: { id } }, { dispatch }) => void dispatch(storeBatch(id)),
  });
}

export function addChangesEffects(startListening: StartListening): void {
  keepLogStored(startListening);
  repeatChecks(startListening);
  addReadBackEffects(startListening);
  addPauseAllEffects(startListening);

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
