import { weakMapMemoize } from '@reduxjs/toolkit';

import type { AppThunk } from '@/bootstrap/store.types';
import { storedBytes, type RecordFormat } from '@/core/storage/records';
import { objectsAmended } from '@/features/monitoring/application/objects.slice';

import { overflowOf } from '../domain/activity.rules';
import type { Batch } from '../domain/activity.types';
import { unansweredResult } from '../domain/outcome.rules';
import { packBatch, PackedBatchSchema, unpackBatch, type PackedBatch } from '../domain/packing.rules';
import { selectBatch, selectLog } from './activity.selectors';
import { batchesDropped, itemsAnswered, logRestored } from './activity.slice';

const BATCH_RECORD: RecordFormat<PackedBatch> = {
  owner: 'account',
  name: 'activity',
  version: 1,
  schema: PackedBatchSchema,
};

const bytesOf = weakMapMemoize((batch: Batch) => storedBytes(packBatch(batch)));

/** Each version of a batch that is stored, or on its way to storage. */
const writes = new WeakMap<Batch, Promise<boolean>>();

/** Writes a batch as it stands now, once however many ask. Resolves with whether that worked. */
export function storeBatch(id: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { records }) => {
    const batch = selectBatch(getState(), id);
    if (!batch) return false;
    const write =
      writes.get(batch) ??
      records.write(BATCH_RECORD, packBatch(batch), id).then(
        () => true,
        () => false,
      );
    writes.set(batch, write);
    const stored = await write;
    if (!stored) writes.delete(batch);
    return stored;
  };
}

export function trimLog(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { records }) => {
    const ids = overflowOf(selectLog(getState()), bytesOf).map(({ id }) => id);
    if (ids.length === 0) return;
    dispatch(batchesDropped(ids));
    // What cannot be removed now is read again at launch, and dropped after the next change.
    await records.remove(BATCH_RECORD, ids).catch(() => undefined);
  };
}

/** The stored cache can be older than the log. Without this, an object could show as it was before our write. */
function amendObjects(log: readonly Batch[]): AppThunk {
  return (dispatch) => {
    for (const orgId of new Set(log.map((batch) => batch.orgId))) {
      const amendments = log
        .filter((batch) => batch.orgId === orgId)
        .flatMap((batch) => batch.items)
        .flatMap(({ change, outcome, modifiedAt }) =>
          outcome === 'applied' && modifiedAt && 'target' in change
            ? { target: change.target, patch: change.to, modifiedAt }
            : [],
        )
        // Writes can land in another order than they were confirmed in.
        .sort((a, b) => a.modifiedAt - b.modifiedAt);
      dispatch(objectsAmended({ orgId, amendments }));
    }
  };
}

export function restoreLog(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { records, clock }) => {
    const stored = await records.readAll(BATCH_RECORD).catch(() => []);
    dispatch(logRestored(stored.map(unpackBatch)));
    const log = selectLog(getState());
    dispatch(amendObjects(log));

    const result = unansweredResult('The app closed before Apple answered.', clock.now());
    for (const { id, items } of log) {
      const results = items.flatMap(({ outcome }, index) => (outcome === 'sending' ? { index, result } : []));
      if (results.length === 0) continue;
      dispatch(itemsAnswered({ id, results }));
      void dispatch(storeBatch(id));
    }
  };
}
