import { combineReducers } from '@reduxjs/toolkit';

import { accountReducer } from '@/features/account/application/account.reducer';
import { readsApi } from '@/features/ads/application/reads.api';
import { changesReducer } from '@/features/changes/application/changes.reducer';
import { monitoringReducer } from '@/features/monitoring/application/monitoring.reducer';
import { premiumReducer } from '@/features/premium/application/premium.reducer';
import { wizardReducer } from '@/features/wizard/application/wizard.reducer';

export const rootReducer = combineReducers({
  account: accountReducer,
  premium: premiumReducer,
  monitoring: monitoringReducer,
  changes: changesReducer,
  wizard: wizardReducer,
  [readsApi.reducerPath]: readsApi.reducer,
});
