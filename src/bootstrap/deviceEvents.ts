import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { backgrounded, connectionChanged, foregrounded } from '@/core/app/lifecycle.actions';

import type { AppDispatch } from './store.types';

// Left alone, NetInfo calls a Google address every minute on iOS. This is the app's only use of it.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells the store when the app comes and goes, and when the network does. Returns the way to stop. */
export function forwardDeviceEvents(dispatch: AppDispatch): () => void {
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
    dispatch(connectionChanged(isConnected !== false)),
  );
  const appState = AppState.addEventListener('change', (state) =>
    dispatch(state === 'active' ? foregrounded() : backgrounded()),
  );
  // Android can rebuild the screen under a living store, after the event that said so.
  if (AppState.currentState === 'active') dispatch(foregrounded());
  return () => {
    stopNetwork();
    appState.remove();
  };
}
