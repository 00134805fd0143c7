import { isFulfilled, isRejectedWithValue, type UnknownAction } from '@reduxjs/toolkit';

import type { AppThunk, StartListening } from '@/bootstrap/store.types';
import type { Failure } from '@/core/api/failure';
import { foregrounded } from '@/core/app/lifecycle.actions';
import { refreshAsked } from '@/features/monitoring/application/view.slice';

import { orgsListed } from './account.actions';
import { ORGS_RECORD } from './account.records';
import { selectActiveOrg } from './account.selectors';
import { addLinkEffects, watchLink } from './link.effects';
import { orgsRestored } from './orgs.slice';
import { refreshOrg } from './orgs.thunks';
import { restoreSettings } from './settings.thunks';
import { checkKeychain, restoreSignIn } from './signIn.thunks';

const DETAILS_FRESH_MS = 15 * 60_000;

function isAnsweredRead(action: UnknownAction): boolean {
  return (
    isFulfilled(action) || (isRejectedWithValue(action) && (action.payload as Failure).kind === 'refused')
  );
}

/** The active organization's details follow a screen's own read, so they never hold one up. */
function keepDetailsFresh(startListening: StartListening): void {
  let readAt = -Infinity;

  startListening({
    actionCreator: orgsListed,
    effect(_action, { extra: { clock } }) {
      readAt = clock.now();
    },
  });

  startListening({
    predicate: (action) => isAnsweredRead(action) || refreshAsked.match(action),
    async effect(action, { dispatch, getState, extra: { clock } }) {
      const org = selectActiveOrg(getState());
      if (!org) return;
      // Someone who has just cured a problem, such as a declined card, refreshes to see it gone.
      const due = refreshAsked.match(action)
        ? !org.active || org.problems.length > 0
        : Math.abs(clock.now() - readAt) >= DETAILS_FRESH_MS;
      if (!due) return;
      readAt = clock.now();
      // Nobody asked for this read, so after a failure the stored details simply stand.
      await dispatch(refreshOrg(org)).catch(() => undefined);
    },
  });
}

export function addAccountEffects(startListening: StartListening): void {
  addLinkEffects(startListening);
  keepDetailsFresh(startListening);

  startListening({
    predicate: (_action, { account }, before) =>
      account.orgs !== before.account.orgs && account.signIn.status !== 'none',
    // Unsaved, the list is read from Apple again at the next launch.
    effect: (_action, { getState, extra: { records } }) =>
      records.write(ORGS_RECORD, getState().account.orgs).catch(() => undefined),
  });

  startListening({
    predicate: (action, { account }) => foregrounded.match(action) && account.signIn.status === 'locked',
    effect: (_action, { dispatch }) => dispatch(checkKeychain()),
  });
}

export function restoreAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { records }) => {
    dispatch(watchLink());
    const [orgs] = await Promise.all([
      records.read(ORGS_RECORD).catch(() => null),
      dispatch(restoreSettings()),
    ]);
    if (orgs) dispatch(orgsRestored(orgs));
    await dispatch(restoreSignIn());
  };
}
