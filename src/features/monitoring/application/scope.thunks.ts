import type { AppThunk } from '@/bootstrap/store.types';
import { chunk } from '@/core/collections/chunk';
import { selectActiveOrg } from '@/features/account/application/account.selectors';

import { UNASKED_CHECK } from '../domain/attention.rules';
import type { OwnersPart, Part } from '../domain/holdings.types';
import { FRESH_MS, keywordReportPart, partKey } from '../domain/parts.rules';
import { guessedParts, partsToReadFirst, shownParts } from '../domain/plan.rules';
import type { Reading } from '../domain/reading.rules';
import type { Scope } from '../domain/scope.types';
import { isSwept, sweepOf, wavesOf } from '../domain/sweep.rules';
import { openStored } from './cache.thunks';
import { selectHoldings } from './holdings.selectors';
import { loadParts, type Demand } from './parts.thunks';
import { selectReading, selectStanding } from './reading.selectors';
import { selectPeriod } from './spend.selectors';
import { clockRead } from './view.slice';

/** Guesses are handed over a few at a time, so that leaving a screen drops the rest. */
const GUESSES_AT_ONCE = 2;

interface LoadOptions {
  /** The active organization, unless given. */
  orgId?: number;
  /** Reads everything again, however fresh. */
  force?: boolean;
  /** An account-wide load carries on from where it stopped. On a tight quota it would never end otherwise. */
  catchUp?: boolean;
  /** Aborting starts no further reads. */
  signal?: AbortSignal;
}

function reportsOf({ campaignIds, period }: OwnersPart): Part[] {
  return campaignIds.map((campaignId) => keywordReportPart(campaignId, period));
}

function runSweep(sweep: OwnersPart, demand: Demand, signal?: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const owners: Promise<unknown>[] = [];
    for (const wave of wavesOf(sweep)) {
      if (signal?.aborted) break;
      await dispatch(loadParts(reportsOf(wave), demand));
      owners.push(dispatch(loadParts([wave], demand)));
    }
    await Promise.all(owners);
  };
}

/** Loads what a scope shows, for the chosen period. It never rejects. */
export function loadScope(scope: Scope, options: LoadOptions = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    dispatch(clockRead(clock.now()));
    const { orgId = selectActiveOrg(getState())?.orgId, force, catchUp, signal } = options;
    if (orgId === undefined) return;
    const period = selectPeriod(getState());
    const maxAge = force ? 0 : FRESH_MS;
    const reading = (): Reading => selectReading(getState(), orgId, scope, period);

    if (!('campaignId' in scope)) {
      // What is stored of the keywords across the account shows before any reply.
      const stored = sweepOf(reading().holdings, scope, period, reading().day);
      void dispatch(openStored(orgId, [...reportsOf(stored), stored]));
    }

    const tried = new Set<string>();
    while (!signal?.aborted) {
      const { holdings } = reading();
      const untried = shownParts(holdings, scope, period).filter((part) => !tried.has(partKey(part)));
      const parts = partsToReadFirst(holdings, untried);
      if (parts.length === 0) break;
      for (const part of parts) tried.add(partKey(part));
      await dispatch(loadParts(parts, { orgId, lane: 'screen', maxAge }));
    }

    if (!isSwept(scope) || reading().day !== reading().holdings.today) return;
    const demand: Demand = { orgId, lane: 'sweep', maxAge: catchUp ? UNASKED_CHECK.everyMs : maxAge };
    await dispatch(runSweep(sweepOf(reading().holdings, scope, period), demand, signal));
  };
}

/** Resolves once a scope's requests have left, so that its screen can be built while Apple answers. */
export function headStart(scope: Scope, orgId?: number): AppThunk<Promise<void>> {
  return (dispatch) => {
    const nothingToRead = dispatch(loadScope(scope, { orgId }));
    return Promise.race([nothingToRead, new Promise<void>((resolve) => setTimeout(resolve, 0))]);
  };
}

/** Reads what the user may want after a scope that has loaded, and checks the account for waste. */
export function guessAhead(scope: Scope, { force, signal }: LoadOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const orgId = selectActiveOrg(getState())?.orgId;
    const period = selectPeriod(getState());
    if (orgId === undefined) return;
    const reading = selectReading(getState(), orgId, scope, period);
    if (selectStanding(getState(), orgId, reading).failure) return;

    for (const parts of chunk(guessedParts(reading.holdings, scope, period), GUESSES_AT_ONCE)) {
      if (signal?.aborted) return;
      await dispatch(loadParts(parts, { orgId, lane: 'guess', maxAge: FRESH_MS, startOnly: true }));
    }
    if ('campaignId' in scope) return;
    const check = sweepOf(selectHoldings(getState(), orgId), { of: 'account' }, period);
    // A flagged keyword may have been paused elsewhere a moment ago.
    if (force && !isSwept(scope)) await dispatch(loadParts([check], { orgId, lane: 'guess', maxAge: 0 }));
    const maxAge = force ? FRESH_MS : UNASKED_CHECK.everyMs;
    await dispatch(runSweep(check, { orgId, lane: 'guess', maxAge }, signal));
  };
}
