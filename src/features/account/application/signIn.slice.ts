import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountWiped } from './account.actions';

/** What is known of the stored credentials. `locked` means that the keychain could not be read. */
type SignIn = { status: 'none' | 'stored' | 'locked' } | { status: 'refused'; message: string };

export const signInSlice = createSlice({
  name: 'signIn',
  initialState: (): SignIn => ({ status: 'none' }),
  reducers: {
    /** Credentials have been tested and stored. `same` means that they have the ids of those before. */
    connected: (_state, _action: PayloadAction<{ same: boolean }>): SignIn => ({ status: 'stored' }),
    /** The credentials that were already stored are in use again. */
    resumed: (): SignIn => ({ status: 'stored' }),
    keychainLocked: (): SignIn => ({ status: 'locked' }),
    credentialsRefused: (state, { payload: message }: PayloadAction<string>): SignIn =>
      state.status === 'none' ? state : { status: 'refused', message },
  },
  extraReducers: (builder) => builder.addCase(accountWiped, (): SignIn => ({ status: 'none' })),
});

export const { connected, resumed, keychainLocked, credentialsRefused } = signInSlice.actions;
