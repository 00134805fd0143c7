import { isAnyOf } from '@reduxjs/toolkit';

import type { AppThunk, StartListening } from '@/bootstrap/store.types';
import { wait } from '@/core/time/clock';
import { selectActiveOrg, selectForeground } from '@/features/account/application/account.selectors';
import type { ObjectView } from '@/features/ads/domain/object.types';
import { parentsOf } from '@/features/ads/domain/parents.rules';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';
import { objectsListed, objectsSeen } from '@/features/monitoring/application/objects.slice';
import { waitsForChildren } from '@/features/monitoring/domain/serving.rules';

import type { Batch } from '../domain/activity.types';
import { checkLookups, isPause, isProposable, kindOf } from '../domain/change.rules';
import type { Lookup } from '../domain/kind.types';
import { selectBatch } from './activity.selectors';
import { batchClosed, batchEnded, batchesDismissed, enabledSeen, itemsAnswered } from './activity.slice';
import { restoreLog, storeBatch } from './activity.thunks';
import { CHECK_REPEAT, checkProposal } from './check.thunks';
import { selectFailedPauses } from './failedPauses.selectors';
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

/** A refusal often means that our copy is out of date: deleted, say, or under another bid strategy. */
function refusedLookups({ items }: Batch): Lookup[] {
  return items
    .filter(({ outcome, unsent }) => outcome === 'not-applied' && !unsent)
    .map(({ change }) => change)
    .filter(isProposable)
    .flatMap(checkLookups);
}

/** A first keyword, or a resumed ad group, can start its parents, which no reply shows. */
function startedLookups({ items }: Batch, objects: ObjectView): Lookup[] {
  return items.flatMap(({ change, outcome }) => {
    if (outcome !== 'applied' || isPause(change)) return [];
    const changed = kindOf(change).locate(change, objects);
    const parents = changed ? parentsOf(changed, objects) : [];
    return parents.filter(waitsForChildren).map((object) => ({ object }));
  });
}

function readAfterBatches(startListening: StartListening): void {
  startListening({
    actionCreator: batchEnded,
    async effect({ payload: id }, { dispatch, getState }) {
      const batch = selectBatch(getState(), id);
      if (!batch) return;
      const objects = selectObjects(getState(), batch.orgId);
      const lookups = [...refusedLookups(batch), ...startedLookups(batch, objects)];
      await dispatch(runLookups(batch.orgId, lookups)).catch(() => undefined);
    },
  });
}

/** Once a failed pause is seen to have been made elsewhere, a later resume does not bring its notice back. */
function retireFailedPauses(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(objectsListed, objectsSeen),
    effect(_action, { dispatch, getState, getOriginalState }) {
      const orgId = selectActiveOrg(getState())?.orgId;
      if (orgId === undefined) return;
      const madeGood = new Set(selectFailedPauses(getOriginalState(), orgId).map(({ batchId }) => batchId));
      for (const { batchId } of selectFailedPauses(getState(), orgId)) madeGood.delete(batchId);
      if (madeGood.size > 0) dispatch(batchesDismissed([...madeGood]));
    },
  });
}

export function addChangesEffects(startListening: StartListening): void {
  keepLogStored(startListening);
  repeatChecks(startListening);
  addReadBackEffects(startListening);
  addPauseAllEffects(startListening);
  readAfterBatches(startListening);
  retireFailedPauses(startListening);
}

export function restoreChanges(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // The log goes first: it corrects stored campaigns that would otherwise leave the set as enabled.
    await dispatch(restoreLog());
    await dispatch(restoreResumeSet());
  };
}
