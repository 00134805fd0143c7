import type { AppThunk, RootState, StartListening } from '@/bootstrap/store.types';
import { launched } from '@/core/app/lifecycle.actions';
import { wait } from '@/core/time/clock';
import {
  selectActiveOrg,
  selectDefaultPeriod,
  selectForeground,
  selectReachable,
} from '@/features/account/application/account.selectors';
import type { Campaign } from '@/features/ads/domain/object.types';

import { CAMPAIGNS } from '../domain/parts.rules';
import { shownParts } from '../domain/plan.rules';
import type { Scope } from '../domain/scope.types';
import { addCacheEffects } from './cache.effects';
import { openStored, readCards } from './cache.thunks';
import { selectHoldings } from './holdings.selectors';
import { selectObjects } from './objects.selectors';
import { guessAhead, loadScope } from './scope.thunks';
import { selectPeriod } from './spend.selectors';
import { catchUpAsked, clockRead, periodChosen, refreshAsked, stageReached } from './view.slice';

const MINUTE_MS = 60_000;
/** What has just loaded reaches the screen before any work is spent on guesses. */
const DRAW_FIRST_MS = 20;
/** What Pause all needs of the quota, beyond one request for each campaign. */
const SPARE_REQUESTS = 20;

type Selector = (state: RootState) => unknown;

function anyChanged(selectors: Selector[], state: RootState, before: RootState): boolean {
  return selectors.some((select) => select(state) !== select(before));
}

function selectWatched(state: RootState): Scope | undefined {
  return selectForeground(state) ? state.monitoring.view.shown?.scope : undefined;
}

function selectOrgAndDate(state: RootState): string | undefined {
  const org = selectActiveOrg(state);
  return org && `${org.orgId}:${selectHoldings(state, org.orgId).today}`;
}

/** Whatever the user is looking at is loaded when its dates change or it can be, and caught up each minute. */
function keepScreenLoaded(startListening: StartListening): void {
  let callOffCatchUp: (() => void) | undefined;
  startListening({
    predicate: (action, state, before) =>
      refreshAsked.match(action) ||
      catchUpAsked.match(action) ||
      anyChanged([selectWatched, selectPeriod, selectOrgAndDate, selectReachable], state, before),
    async effect(action, { dispatch, getState, cancelActiveListeners, pause, signal, extra: { clock } }) {
      cancelActiveListeners();
      callOffCatchUp?.();
      const force = refreshAsked.match(action);
      const catchUp = catchUpAsked.match(action);
      if (!force && !catchUp) dispatch(stageReached('loading'));
      const scope = selectWatched(getState());
      if (!scope) return;
      await pause(dispatch(loadScope(scope, { force, catchUp, signal })));
      if (!catchUp) dispatch(stageReached('guessing'));
      await pause(wait(clock, DRAW_FIRST_MS));
      await pause(dispatch(guessAhead(scope, { force, signal })));
      dispatch(stageReached('settled'));
      callOffCatchUp = clock.after(MINUTE_MS, () => dispatch(catchUpAsked()));
    },
  });
}

/** Midnight falls on a whole minute in every zone, and a short wait survives a change of the phone's clock. */
function watchForMidnight(startListening: StartListening): void {
  let stop: (() => void) | undefined;
  startListening({
    predicate: (action, state, before) =>
      launched.match(action) || anyChanged([selectForeground], state, before),
    effect(_action, { dispatch, getState, extra: { clock } }) {
      const tick = (): void => {
        if (selectForeground(getState())) stop = clock.after(MINUTE_MS - (clock.now() % MINUTE_MS), tick);
        dispatch(clockRead(clock.now()));
      };
      stop?.();
      tick();
    },
  });
}

function selectCampaigns(state: RootState): readonly Campaign[] | undefined {
  const org = selectActiveOrg(state);
  return org && selectObjects(state, org.orgId).list(CAMPAIGNS);
}

function keepQuotaForPausing(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, before) => anyChanged([selectCampaigns], state, before),
    effect(_action, { getState, extra: { ads } }) {
      const enabled = selectCampaigns(getState())?.filter(({ status }) => status === 'ENABLED') ?? [];
      ads.reserveQuota(enabled.length + SPARE_REQUESTS);
    },
  });
}

export function addMonitoringEffects(startListening: StartListening): void {
  watchForMidnight(startListening);
  keepScreenLoaded(startListening);
  keepQuotaForPausing(startListening);
  addCacheEffects(startListening);
  startListening({
    predicate: (_action, state, before) => anyChanged([selectDefaultPeriod], state, before),
    effect: (_action, { dispatch }) => void dispatch(periodChosen(null)),
  });
}

/** Reads only what the first screen shows. The rest of the cache is read when it is needed. */
export function restoreMonitoring(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    dispatch(clockRead(clock.now()));
    await dispatch(readCards());
    const state = getState();
    const orgId = selectActiveOrg(state)?.orgId;
    if (orgId === undefined) return;
    await dispatch(
      openStored(orgId, shownParts(selectHoldings(state, orgId), { of: 'account' }, selectPeriod(state))),
    );
  };
}
