import { isAction, isAnyOf, SHOULD_AUTOBATCH, type Middleware } from '@reduxjs/toolkit';

import { batchBegun, itemsAnswered } from '@/features/changes/application/activity.slice';
import { proposalClosed } from '@/features/changes/application/proposal.slice';
import { campaignsHeld, campaignsReleased } from '@/features/changes/application/resumeSet.slice';
import { cacheSlice } from '@/features/monitoring/application/cache.slice';
import { objectsSlice } from '@/features/monitoring/application/objects.slice';
import { reportsSlice } from '@/features/monitoring/application/reports.slice';

export const BURST = { type: 'timer', timeout: 4 } as const;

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
 * These actions change the state at once, and the screens hear of them after `BURST`.
 */
export const drawOncePerBurst: Middleware = () => (next) => (action) =>
  next(
    isAction(action) && comesInBursts(action) ? { ...action, meta: { [SHOULD_AUTOBATCH]: true } } : action,
  );
