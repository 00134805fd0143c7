import { createAction, isAnyOf } from '@reduxjs/toolkit';

import type { AppThunk, StartListening } from '@/bootstrap/store.types';
import { foregrounded, launched } from '@/core/app/lifecycle.actions';
import { orgsListed } from '@/features/account/application/account.actions';
import { selectEntry, selectReachable } from '@/features/account/application/account.selectors';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';

import { isBeingReadBack, isUnconfirmed } from '../domain/activity.rules';
import type { Batch } from '../domain/activity.types';
import { kindOf } from '../domain/change.rules';
import { nextReadBackIn, readBackResult } from '../domain/outcome.rules';
import { selectBatch, selectRunning, selectBatchesToReadBack } from './activity.selectors';
import { itemsAnswered } from './activity.slice';
import { storeBatch } from './activity.thunks';
import { runLookups } from './lookups.thunks';
import { announceBatch } from './news.thunks';

const readBackDue = createAction('changes/readBackDue');

/** `asked` is the batch as it stood when the read began. Only those items can be judged by it. */
function settle({ id, orgId, items: asked }: Batch, readAt: number): AppThunk {
  return (dispatch, getState) => {
    const objects = selectObjects(getState(), orgId);
    const items = selectBatch(getState(), id)?.items ?? [];
    const results = items.flatMap((item, index) => {
      const result = item === asked[index] && isBeingReadBack(item) && readBackResult(item, objects, readAt);
      return result ? { index, result } : [];
    });
    if (results.length === 0) return;

    dispatch(itemsAnswered({ id, results }));
    void dispatch(storeBatch(id));
    const allSettled = items.some(isUnconfirmed) && !selectBatch(getState(), id)?.items.some(isUnconfirmed);
    if (allSettled && !selectRunning(getState(), id)) dispatch(announceBatch(id));
  };
}

function readBack(orgId: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const batches = selectBatchesToReadBack(getState()).filter((batch) => batch.orgId === orgId);
    const items = batches.flatMap((batch) => batch.items.filter(isBeingReadBack));
    const readAt = clock.now();
    try {
      await dispatch(
        runLookups(
          orgId,
          items.map(({ change }) => kindOf(change).lookup(change)),
        ),
      );
    } catch {
      // A failed read proves nothing. The next one is already due.
      return;
    }
    for (const batch of batches) dispatch(settle(batch, readAt));
  };
}

/** An unanswered write is read back at once, over the next two minutes, and at launch, until it is settled. */
export function addReadBackEffects(startListening: StartListening): void {
  const isOccasion = isAnyOf(readBackDue, launched, foregrounded, orgsListed);
  let reading = false;
  let callOff: (() => void) | undefined;

  startListening({
    predicate: (action, state, before) =>
      isOccasion(action) ||
      (selectReachable(state) && !selectReachable(before)) ||
      (itemsAnswered.match(action) && action.payload.results.some(({ result }) => isUnconfirmed(result))),

    async effect(_action, { dispatch, getState, extra: { clock } }) {
      if (reading) return;
      callOff?.();
      if (selectReachable(getState()) && selectEntry(getState()) !== 'connect') {
        reading = true;
        const orgIds = new Set(selectBatchesToReadBack(getState()).map((batch) => batch.orgId));
        await Promise.all([...orgIds].map((orgId) => dispatch(readBack(orgId))));
        reading = false;
      }

      const soonest = selectBatchesToReadBack(getState())
        .flatMap((batch) => batch.items.filter(isBeingReadBack))
        .reduce((least, item) => Math.min(least, nextReadBackIn(item, clock.now())), Infinity);
      if (soonest < Infinity) callOff = clock.after(soonest, () => dispatch(readBackDue()));
    },
  });
}
