import { isAction, isAnyOf, SHOULD_AUTOBATCH, type Middleware } from '@reduxjs/toolkit';

import { selectLog, selectRunning } from '@/features/changes/application/activity.selectors';
import { batchBegun, itemsAnswered } from '@/features/changes/application/activity.slice';
import { proposalClosed } from '@/features/changes/application/proposal.slice';
import { campaignsHeld, campaignsReleased } from '@/features/changes/application/resumeSet.slice';
import { cacheSlice } from '@/features/monitoring/application/cache.slice';
import { objectsSlice } from '@/features/monitoring/application/objects.slice';
import { reportsSlice } from '@/features/monitoring/application/reports.slice';

import type { RootState } from './store.types';

const BURST_MS = 4;
/** Redrawing thousands of changed rows after every burst would take longer than sending them. */
const LONG_BATCH = { itemsLeft: 600, redrawEveryMs: 400 };

const comesInBursts: (action: unknown) => boolean = isAnyOf(
  ...[objectsSlice, reportsSlice, cacheSlice].flatMap(({ actions }) => Object.values(actions)),
  batchBegun,
  proposalClosed,
  itemsAnswered,
  campaignsHeld,
  campaignsReleased,
);

/**
 * Replies come six at a time, and redrawing after each would hold up the requests that wait behind them.
 * These actions change the state at once, and the screens hear of them after `redrawDelay`.
 */
export const drawOncePerBurst: Middleware = () => (next) => (action) =>
  next(
    isAction(action) && comesInBursts(action) ? { ...action, meta: { [SHOULD_AUTOBATCH]: true } } : action,
  );

export function redrawDelay(state: RootState): number {
  const running = selectLog(state).filter(({ id }) => selectRunning(state, id));
  const midLongBatch = running.some(({ items }) => {
    const left = items.filter(({ outcome }) => outcome === 'sending').length;
    return left > LONG_BATCH.itemsLeft && left < items.length;
  });
  return midLongBatch ? LONG_BATCH.redrawEveryMs : BURST_MS;
}
