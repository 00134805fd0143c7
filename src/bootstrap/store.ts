import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { launched } from '@/core/app/lifecycle.actions';
import { addAccountEffects, restoreAccount } from '@/features/account/application/account.effects';
import { readsApi } from '@/features/ads/application/reads.api';
import { addChangesEffects, restoreChanges } from '@/features/changes/application/changes.effects';
import {
  addMonitoringEffects,
  restoreMonitoring,
} from '@/features/monitoring/application/monitoring.effects';
import { addPremiumEffects, restorePremium } from '@/features/premium/application/premium.effects';
import { addWizardEffects, restoreWizard } from '@/features/wizard/application/wizard.effects';

import { rootReducer } from './rootReducer';
import type { Services } from './services.types';
import { drawOncePerBurst, redrawDelay } from './store.batching';
import type { AppDispatch, AppThunk, RootState } from './store.types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const EFFECTS = [
  addAccountEffects,
  addPremiumEffects,
  addMonitoringEffects,
  addChangesEffects,
  addWizardEffects,
];

export function createAppStore(services: Services): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  for (const addEffects of EFFECTS) addEffects(listeners.startListening);

  const queueNotification = (notify: () => void): void =>
    void setTimeout(notify, redrawDelay(store.getState()));
  const store: AppStore = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (defaults) =>
      // The two checks walk the whole state at every action, which holds tens of thousands of rows.
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(readsApi.middleware, drawOncePerBurst),
    enhancers: (defaults) => defaults({ autoBatch: { type: 'callback', queueNotification } }),
  });
  return store;
}

/** Reads what is stored on the device. It never waits for the network. */
export function launch(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.all([dispatch(restoreAccount()), dispatch(restorePremium())]);
    await Promise.all([dispatch(restoreMonitoring()), dispatch(restoreChanges()), dispatch(restoreWizard())]);
    dispatch(launched());
  };
}
