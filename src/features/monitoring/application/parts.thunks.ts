import type { AppThunk, RootState } from '@/bootstrap/store.types';
import type { ReadLane } from '@/core/api/call.types';
import type { Failure } from '@/core/api/failure';
import { selectOrg, selectReachable } from '@/features/account/application/account.selectors';

import type { ChartPart, Part } from '../domain/holdings.types';
import { isRecent, reportUpTo, stampOf } from '../domain/parts.rules';
import { isLong } from '../domain/reports.rules';
import { searchWindows } from '../domain/requests.rules';
import { ownersAreHeld } from '../domain/sweep.rules';
import { openStored } from './cache.thunks';
import { selectHoldings } from './holdings.selectors';
import { readPart, ticketOf, type PartRead } from './parts.api';

export interface Demand {
  orgId: number;
  lane: ReadLane;
  /** What was read longer ago than this is read again. Zero reads everything, even while offline. */
  maxAge: number;
  startOnly?: boolean;
}

function isWanted(state: RootState, read: PartRead, maxAge: number, now: number): boolean {
  const { orgId, part, lane, startOnly } = read;
  if (!selectOrg(state, orgId) || (!selectReachable(state) && maxAge > 0)) return false;

  const last = readPart.select(read)(state);
  const triedLately = isRecent(last.originalArgs?.askedAt ?? 0, now, maxAge);
  if (last.isError) {
    // A guess spends no quota on what Apple has just turned down, and leaves a screen's error standing.
    const settled = (last.error as Failure).status !== undefined || last.originalArgs.lane !== 'guess';
    return lane !== 'guess' || !triedLately || !settled;
  }

  const holdings = selectHoldings(state, orgId);
  if (part.kind === 'owners') return !triedLately || !ownersAreHeld(holdings, part);
  const stamp = stampOf(holdings, part);
  if (!stamp || (stamp.cut && !startOnly)) return true;
  // A fresh start is no replacement for the whole of a long report.
  if (startOnly && !stamp.cut && part.kind === 'report' && isLong(reportUpTo(holdings, part))) return false;
  return !isRecent(stamp.fetchedAt, now, maxAge);
}

function loadPart(part: Part, { maxAge, ...demand }: Demand): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ads, clock }) => {
    await dispatch(openStored(demand.orgId, [part]));
    const read = { ...demand, part, today: selectHoldings(getState(), demand.orgId).today };

    const running = readPart.select(read)(getState());
    if (running.isLoading) {
      const promoted =
        demand.lane !== 'guess' && ![demand.lane, 'screen'].includes(running.originalArgs?.lane ?? 'screen');
      if (promoted) ads.hurry(ticketOf(read));
      await dispatch(readPart.initiate(read, { subscribe: false }));
      // A guess can be refused, or stop at the start of a list. Any other read's outcome is ours too.
      if (!promoted) return;
    }
    const askedAt = clock.now();
    if (!isWanted(getState(), read, maxAge, askedAt)) return;
    await dispatch(readPart.initiate({ ...read, askedAt }, { subscribe: false, forceRefetch: true }));
  };
}

/** Takes the parts from storage, then from Apple where they are missing or old. It never rejects. */
export function loadParts(parts: readonly Part[], demand: Demand): AppThunk<Promise<unknown>> {
  return (dispatch) => Promise.all(parts.map((part) => dispatch(loadPart(part, demand))));
}

/** Pages through a report for a chart that was not where it was expected. */
export function searchForChart(
  orgId: number,
  part: ChartPart,
  signal: AbortSignal,
  onProgress: (progress: { done: number; total: number }) => void,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const holdings = selectHoldings(getState(), orgId);
    const windows = searchWindows(holdings, part);
    for (const [done, window] of windows.entries()) {
      onProgress({ done, total: windows.length });
      const read = { orgId, part, today: holdings.today, window };
      const { isError } = await dispatch(readPart.initiate(read, { subscribe: false, forceRefetch: true }));
      const found = reportUpTo(selectHoldings(getState(), orgId), part)?.rows.length;
      if (isError || found || signal.aborted) return;
    }
  };
}
