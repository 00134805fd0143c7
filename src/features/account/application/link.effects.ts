import type { UnknownAction } from '@reduxjs/toolkit';

import type { AppThunk, RootState, StartListening } from '@/bootstrap/store.types';
import type { LinkEvent } from '@/core/api/call.types';
import { connectionChanged, foregrounded } from '@/core/app/lifecycle.actions';

import { selectForeground, selectReachable } from './account.selectors';
import { holdChanged, reachabilityLearned } from './link.slice';
import { credentialsRefused } from './signIn.slice';

const PROBE_EVERY_MS = 5000;

function actionFor(event: LinkEvent): UnknownAction {
  switch (event.type) {
    case 'reachability':
      return reachabilityLearned(event.reachable);
    case 'hold':
      return holdChanged(event.until);
    case 'credentials-refused':
      return credentialsRefused(event.message);
  }
}

export function watchLink(): AppThunk {
  return (dispatch, _getState, { ads }) => {
    ads.watch((event) => dispatch(actionFor(event)));
  };
}

function probe(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ads }) => {
    const { hasNetwork } = getState().account.link;
    await ads.probe();
    // Only a changed verdict comes as an event, and none changes when the device alone was wrong.
    if (!hasNetwork && getState().account.link.appleAnswers) dispatch(reachabilityLearned(true));
  };
}

function selectProbing(state: RootState): boolean {
  return selectForeground(state) && !selectReachable(state);
}

export function addLinkEffects(startListening: StartListening): void {
  let cancelProbe: (() => void) | undefined;

  startListening({
    predicate: (_action, state, before) => selectProbing(state) !== selectProbing(before),
    effect(_action, { dispatch, getState, extra: { clock } }) {
      const probeLater = (): void => {
        cancelProbe = clock.after(PROBE_EVERY_MS, () => {
          probeLater();
          void dispatch(probe());
        });
      };
      cancelProbe?.();
      if (selectProbing(getState())) probeLater();
    },
  });

  startListening({
    predicate: (action, _state, before) =>
      !selectReachable(before) &&
      (foregrounded.match(action) || (connectionChanged.match(action) && action.payload)),
    effect: (_action, { dispatch }) => dispatch(probe()),
  });
}
