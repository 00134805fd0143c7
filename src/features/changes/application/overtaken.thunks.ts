import type { AppThunk } from '@/bootstrap/store.types';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';

import type { Result } from '../domain/activity.types';
import { isPause, kindOf, resumes, subjectOf } from '../domain/change.rules';
import { selectBatch, selectLaterBatch } from './activity.selectors';
import { itemsAnswered } from './activity.slice';

const OVERTAKEN: Result = {
  outcome: 'not-applied',
  reason: 'An earlier resume reached Apple after it.',
  lost: true,
};

/** A resume can land after a later pause, which then no longer holds. Returns the batch of such a pause. */
export function takeBackOvertakenPauses(id: string): AppThunk<string | undefined> {
  return (dispatch, getState) => {
    const state = getState();
    const batch = selectBatch(state, id);
    if (!batch) return undefined;
    const objects = selectObjects(state, batch.orgId);

    const resumed = batch.items.filter((item) => item.outcome === 'applied' && resumes(item.change));
    let overtaken: string | undefined;
    for (const { change } of resumed) {
      const subject = subjectOf(change);
      const later = selectLaterBatch(state, batch, subject);
      if (!later || kindOf(change).locate(change, objects)?.status !== 'ENABLED') continue;
      const index = later.items.findIndex(
        (item) => item.outcome === 'applied' && isPause(item.change) && subjectOf(item.change) === subject,
      );
      if (index < 0) continue;
      dispatch(itemsAnswered({ id: later.id, results: [{ index, result: OVERTAKEN }] }));
      overtaken = later.id;
    }
    return overtaken;
  };
}
