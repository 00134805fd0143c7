import type { AppThunk } from '@/bootstrap/store.types';
import { selectActiveOrg, selectOrg } from '@/features/account/application/account.selectors';

import { ALL_PAUSED, batchNews, type News } from '../domain/news.rules';
import { selectBatch } from './activity.selectors';
import { announced } from './news.actions';
import { takeBackOvertakenPauses } from './overtaken.thunks';
import { selectMaybeRunning } from './pauseAll.selectors';

/** News can come after the user has switched organization, and then says whose it is. */
export function announceFor(orgId: number, news: News): AppThunk {
  return (dispatch, getState) => {
    const other = orgId === selectActiveOrg(getState())?.orgId ? undefined : selectOrg(getState(), orgId);
    dispatch(announced(other ? { ...news, title: `${other.name}: ${news.title}` } : news));
  };
}

/** `allPaused` is for a Pause all that a fresh list has just borne out. */
export function announceBatch(id: string, { allPaused = false } = {}): AppThunk {
  return (dispatch, getState) => {
    const overtaken = dispatch(takeBackOvertakenPauses(id));
    const batch = selectBatch(getState(), overtaken ?? id);
    if (!batch) return;
    const news = batchNews(batch, selectMaybeRunning(getState(), batch.orgId).length);
    const title = overtaken ? 'Running again' : news.title;
    dispatch(
      announceFor(batch.orgId, { ...news, title: allPaused && news.tone === 'success' ? ALL_PAUSED : title }),
    );
  };
}
