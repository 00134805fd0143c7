import type { AppThunk, RootState } from '@/bootstrap/store.types';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';

import type { Batch } from '../domain/activity.types';
import { isPause, kindOf, resumes, subjectOf } from '../domain/change.rules';
import { batchNews, overtakenNews } from '../domain/news.rules';
import { selectBatch, selectLaterItem } from './activity.selectors';
import { announced } from './news.actions';
import { selectMaybeRunning } from './pauseAll.selectors';

function undidLaterPause(state: RootState, batch: Batch): boolean {
  const objects = selectObjects(state, batch.orgId);
  return batch.items.some(({ change, outcome }) => {
    if (outcome !== 'applied' || !resumes(change)) return false;
    const later = selectLaterItem(state, batch, subjectOf(change));
    const running = kindOf(change).locate(change, objects)?.status === 'ENABLED';
    return running && later?.outcome === 'applied' && isPause(later.change);
  });
}

export function announceBatch(id: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const batch = selectBatch(state, id);
    if (!batch) return;
    const stillRunning = selectMaybeRunning(state, batch.orgId).length;
    dispatch(
      announced(undidLaterPause(state, batch) ? overtakenNews(batch) : batchNews(batch, stillRunning)),
    );
  };
}
