import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/bootstrap/store.types';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';
import { selectNow } from '@/features/monitoring/application/spend.selectors';

import { isPause, kindOf, setsStatus, subjectOf } from '../domain/change.rules';
import type { StatusChange } from '../domain/kinds/status.kind';
import { selectLog } from './activity.selectors';

/** After a day, a running object may well have been paused and resumed elsewhere. */
const NOTICE_LIFETIME = 24 * 60 * 60_000;

/** Pauses that did not hold, whose objects still run, and that the user has neither replaced nor dismissed. */
export const selectFailedPauses = createSelector(
  [selectLog, selectObjects, selectNow, (_state: RootState, orgId: number) => orgId],
  (log, objects, now, orgId) => {
    const failed = new Map<string, { batchId: string; change: StatusChange }>();
    for (const batch of log.filter((each) => each.orgId === orgId && now - each.at < NOTICE_LIFETIME)) {
      for (const { change, outcome } of batch.items) {
        if (failed.size > 0 && setsStatus(change)) failed.delete(subjectOf(change));
        // An unfinished Pause all has a notice of its own.
        if (outcome !== 'not-applied' || batch.unfinished || batch.dismissed) continue;
        if (change.kind === 'status' && isPause(change))
          failed.set(subjectOf(change), { batchId: batch.id, change });
      }
    }
    return [...failed.values()].filter(({ change }) => {
      const object = kindOf(change).locate(change, objects);
      return !object?.deleted && object?.status !== 'PAUSED';
    });
  },
);
