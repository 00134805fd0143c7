import type { AppThunk, RootState } from '@/bootstrap/store.types';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';
import { readList } from '@/features/monitoring/application/objects.thunks';

import type { Batch, Item } from '../domain/activity.types';
import { isPause, subjectOf } from '../domain/change.rules';
import {
  itemsBySubject,
  selectBatch,
  selectLog,
  selectOpenResumes,
  selectUnsettled,
} from './activity.selectors';
import { batchClosed, enabledSeen } from './activity.slice';
import { selectPauseAllChanges } from './pauseAll.selectors';
import { sendMore } from './send.thunks';

const MOST_SWEEPS = 3;

/** "Resume these" goes by what the user last asked for, where Apple has not shown that yet. */
export function asPauseAll(state: RootState, batch: Batch, seenEnabled: readonly number[]): Batch {
  const resuming = [...selectOpenResumes(state, batch.orgId).values()].flatMap(({ change }) =>
    'target' in change && change.target.level === 'campaign' ? change.target.id : [],
  );
  const items = batch.items.map((item): Item => {
    const { change } = item;
    const earlier = selectUnsettled(state, batch.orgId).get(subjectOf(change));
    if (change.kind !== 'status' || !earlier || !isPause(earlier.change)) return item;
    const byPauseAll = selectLog(state).some((other) => other.pauseAll && other.items.includes(earlier));
    const from = byPauseAll && earlier.change.kind === 'status' ? earlier.change.from : change.to;
    return { ...item, change: { ...change, from } };
  });
  return { ...batch, items, unfinished: true, pauseAll: { seenEnabled: [...seenEnabled, ...resuming] } };
}

/** Reads the campaigns afresh. Resolves with whether the list is complete, and rejects with an `ApiError`. */
export function listForPauseAll(id: string, orgId: number): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const known = selectObjects(getState(), orgId);
    const { rows, complete } = await dispatch(readList({ orgId, lane: 'check' }, { level: 'campaign' }));
    // A lagging read can show as enabled a campaign that is known to have been paused since.
    const enabled = rows.filter(
      (row) => row.status === 'ENABLED' && row.modifiedAt >= (known.find(row)?.modifiedAt ?? 0),
    );
    dispatch(enabledSeen({ id, orgId, campaignIds: enabled.map((campaign) => campaign.id) }));
    return complete;
  };
}

/** Pauses what a fresh list adds. Only a list that shows nothing running ends the batch, and gives true. */
export function sweepPauseAll(id: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    for (let sweep = 0; sweep < MOST_SWEEPS; sweep += 1) {
      const batch = selectBatch(getState(), id);
      if (!batch?.unfinished) break;
      const complete = await dispatch(listForPauseAll(id, batch.orgId)).catch(() => false);
      // A resume, or another Pause all, has taken over in the meantime.
      if (!selectBatch(getState(), id)?.unfinished) break;

      const running = selectPauseAllChanges(getState(), batch.orgId);
      if (complete && running.length === 0) {
        dispatch(batchClosed(id));
        return true;
      }
      const missed = running.filter((change) => !itemsBySubject(batch.items).has(subjectOf(change)));
      if (missed.length === 0) break;
      await dispatch(sendMore(id, batch.orgId, missed));
    }
    return false;
  };
}
