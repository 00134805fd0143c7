import type { Services } from '@/bootstrap/services.types';
import type { AppThunk } from '@/bootstrap/store.types';
import type { CredentialIds, Credentials } from '@/core/auth/credentials.types';
import { readsApi } from '@/features/ads/application/reads.api';

import { ID_FIELDS } from '../domain/credentialsForm.rules';
import { accountWiped, orgsListed } from './account.actions';
import { INSTALL_RECORD } from './account.records';
import { connected, keychainLocked, resumed } from './signIn.slice';

// These are plain thunks: createAsyncThunk would copy the credentials into every action.

/** Rejects with an `ApiError`, and then whatever was stored before is still in use. */
export function connect(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ads, records }) => {
    const before = await ads.storedIds().catch(() => null);
    const orgs = await ads.connect(credentials);
    dispatch(connected({ same: ID_FIELDS.every((field) => before?.[field] === credentials[field]) }));
    dispatch(orgsListed(orgs));
    dispatch(readsApi.util.resetApiState());
    // Launch has written it, unless it failed then. At worst the next launch asks to connect again.
    await records.write(INSTALL_RECORD, true).catch(() => undefined);
  };
}

/** Tries stored credentials that Apple refused once more. Rejects with an `ApiError`. */
export function reconnect(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ads }) => {
    dispatch(orgsListed(await ads.listOrgs()));
    dispatch(resumed());
  };
}

export function readStoredIds(): AppThunk<Promise<CredentialIds | null>> {
  return (_dispatch, _getState, { ads }) => ads.storedIds();
}

function wipeAccount(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { records }) => {
    dispatch(accountWiped());
    dispatch(readsApi.util.resetApiState());
    return records.wipeAccountRecords();
  };
}

/** The keychain goes first: if the rest is cut short, the next launch finds it empty and finishes. */
export function deleteCredentials(): AppThunk<Promise<'deleted' | 'credentials-remain' | 'data-remains'>> {
  return (dispatch, _getState, { ads }) =>
    ads.disconnect().then(
      () =>
        dispatch(wipeAccount()).then(
          () => 'deleted',
          () => 'data-remains',
        ),
      () => 'credentials-remain',
    );
}

/** Only an empty keychain means signed out. One that cannot be read is locked, and is asked again later. */
export function checkKeychain(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ads }) => {
    const ids = await ads.storedIds().catch(() => 'locked' as const);
    if (ids === 'locked') dispatch(keychainLocked());
    else if (ids) dispatch(resumed());
    else await dispatch(wipeAccount()).catch(() => undefined);
  };
}

export function restoreSignIn(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { records }) => {
    // Storage that fails proves nothing, so it never counts as a new install.
    const markers = await records.ids(INSTALL_RECORD).catch(() => null);
    if (markers?.length !== 0) return dispatch(checkKeychain());

    // Until an earlier install's credentials are gone the marker stays unwritten, and they stay unused.
    if ((await dispatch(deleteCredentials())) === 'credentials-remain') return;
    await records.write(INSTALL_RECORD, true).catch(() => undefined);
  };
}

export function getOfferedLogin(): AppThunk<Services['offeredLogin']> {
  return (_dispatch, _getState, { offeredLogin }) => offeredLogin;
}
