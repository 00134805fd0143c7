import type { AppThunk } from '@/bootstrap/store.types';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';
import { readList } from '@/features/monitoring/application/objects.thunks';

import { subjectOf } from '../domain/change.rules';
import { itemsBySubject, selectBatch } from './activity.selectors';
import { batchClosed, enabledSeen } from './activity.slice';
import { selectPauseAllChanges } from './pauseAll.selectors';
import { sendMore } from './send.thunks';

const MOST_SWEEPS = 3;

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

/** Pauses what a fresh list adds. The batch stays unfinished unless such a list shows nothing running. */
export function sweepPauseAll(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (let sweep = 0; sweep < MOST_SWEEPS; sweep += 1) {
      const batch = selectBatch(getState(), id);
      if (!batch?.unfinished) return;
      const complete = await dispatch(listForPauseAll(id, batch.orgId)).catch(() => false);
      // A resume, or another Pause all, has taken over in the meantime.
      if (!selectBatch(getState(), id)?.unfinished) return;

      const running = selectPauseAllChanges(getState(), batch.orgId);
      if (complete && running.length === 0) dispatch(batchClosed(id));
      const missed = running.filter((change) => !itemsBySubject(batch.items).has(subjectOf(change)));
      if (missed.length === 0) return;
      await dispatch(sendMore(id, batch.orgId, missed));
    }
  };
}
