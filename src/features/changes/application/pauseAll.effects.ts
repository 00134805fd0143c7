import { isAnyOf } from '@reduxjs/toolkit';

import type { AppThunk, StartListening } from '@/bootstrap/store.types';
import type { RecordFormat } from '@/core/storage/records';
import { accountWiped } from '@/features/account/application/account.actions';
import { campaignRef } from '@/features/ads/domain/object.rules';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';
import { objectsListed, objectsSeen } from '@/features/monitoring/application/objects.slice';

import { resumes } from '../domain/change.rules';
import { ALL_PAUSED } from '../domain/news.rules';
import { selectBatch, selectRunning } from './activity.selectors';
import { batchBegun, batchClosed, itemsAnswered } from './activity.slice';
import { runLookups } from './lookups.thunks';
import { announceFor } from './news.thunks';
import { selectMaybeRunning, selectUnfinishedPauseAll } from './pauseAll.selectors';
import { campaignsHeld, campaignsReleased, ResumeSetSchema, type Held } from './resumeSet.slice';

const RESUME_RECORD: RecordFormat<Held[]> = {
  owner: 'account',
  name: 'resume',
  version: 1,
  schema: ResumeSetSchema,
};

export function restoreResumeSet(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { records }) => {
    const stored = await records.read(RESUME_RECORD).catch(() => null);
    if (stored?.length) dispatch(campaignsHeld(stored));
  };
}

function keepResumeSet(startListening: StartListening): void {
  startListening({
    actionCreator: itemsAnswered,
    effect({ payload: { id, results } }, { dispatch, getState }) {
      const batch = selectBatch(getState(), id);
      if (!batch?.pauseAll) return;
      const { orgId, items, pauseAll } = batch;
      const held = results.flatMap(({ index, result }) => {
        const change = items[index]?.change;
        if (result.outcome !== 'applied' || change?.kind !== 'status' || change.from.status === 'PAUSED')
          return [];
        const campaignId = change.target.id;
        return { orgId, campaignId, certain: pauseAll.seenEnabled.includes(campaignId) };
      });
      if (held.length > 0) dispatch(campaignsHeld(held));
    },
  });

  startListening({
    matcher: isAnyOf(objectsListed, objectsSeen),
    effect(_action, { dispatch, getState }) {
      const leaving = getState().changes.resumeSet.filter(({ orgId, campaignId }) => {
        const campaign = selectObjects(getState(), orgId).find(campaignRef(campaignId));
        return campaign?.deleted || campaign?.status === 'ENABLED';
      });
      if (leaving.length > 0) dispatch(campaignsReleased(leaving));
    },
  });

  startListening({
    predicate: (action, { changes }, before) =>
      changes.resumeSet !== before.changes.resumeSet && !accountWiped.match(action),
    // Unsaved, the set lasts until the app closes, and the log can still undo the Pause all.
    effect: (_action, { getState, extra: { records } }) =>
      records.write(RESUME_RECORD, getState().changes.resumeSet).catch(() => undefined),
  });
}

/** A Pause all that stopped short ends when a fresh list shows nothing running, or when the user resumes. */
function followUnfinished(startListening: StartListening): void {
  /** The id of the Pause all that now lacks only that list. */
  const lackingProof =
    (orgId: number): AppThunk<string | undefined> =>
    (_dispatch, getState) => {
      const id = selectUnfinishedPauseAll(getState(), orgId)?.id;
      if (id === undefined || selectRunning(getState(), id)) return undefined;
      return selectMaybeRunning(getState(), orgId).length === 0 ? id : undefined;
    };

  startListening({
    actionCreator: itemsAnswered,
    async effect({ payload }, { dispatch, getState }) {
      const orgId = selectBatch(getState(), payload.id)?.orgId;
      if (orgId === undefined || !dispatch(lackingProof(orgId))) return;
      // If this fails the notice stays, and the next list that any screen reads will do.
      await dispatch(runLookups(orgId, [{ list: { level: 'campaign' } }])).catch(() => undefined);
    },
  });

  startListening({
    actionCreator: objectsListed,
    effect({ payload: { orgId, scope, complete, order } }, { dispatch }) {
      const id = scope.level === 'campaign' && complete && order > 0 && dispatch(lackingProof(orgId));
      if (!id) return;
      dispatch(batchClosed(id));
      dispatch(
        announceFor(orgId, {
          tone: 'success',
          title: ALL_PAUSED,
          detail: 'Apple lists no enabled campaign.',
        }),
      );
    },
  });

  startListening({
    actionCreator: batchBegun,
    effect({ payload: { orgId, items } }, { dispatch, getState }) {
      const id = selectUnfinishedPauseAll(getState(), orgId)?.id;
      const resumesCampaign = items.some(
        ({ change }) => 'target' in change && change.target.level === 'campaign' && resumes(change),
      );
      if (id && resumesCampaign) dispatch(batchClosed(id));
    },
  });
}

export function addPauseAllEffects(startListening: StartListening): void {
  keepResumeSet(startListening);
  followUnfinished(startListening);
}
