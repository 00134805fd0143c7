import '@/core/auth/installCrypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAppStore, launch } from '@/bootstrap/store';
import { until } from '@/bootstrap/store.listeners';
import { deviceKeychain } from '@/core/storage/deviceKeychain';
import { createRecords } from '@/core/storage/records';
import { systemClock as clock, wait } from '@/core/time/clock';
import { orgChosen } from '@/features/account/application/account.actions';
import { connect } from '@/features/account/application/signIn.thunks';
import { createAppleAds } from '@/features/ads/infrastructure/appleAds';
import { selectLog } from '@/features/changes/application/activity.selectors';
import { proposeStatus } from '@/features/changes/application/proposal.thunks';
import { createStoreBilling } from '@/features/premium/infrastructure/storeBilling';

import { shiftDate } from '../../jest/shiftedDate';
import { changeSteps } from '../../support/changeSteps';
import { load, look } from '../../support/monitoring';

const CACHE_WRITTEN_MS = 5000;

async function launchApp({ origin, orgId }) {
  const urls = { tokenUrl: `${origin}/auth/oauth2/token`, apiUrl: `${origin}/v1` };
  const { dispatch, getState } = createAppStore({
    ads: createAppleAds({ ...urls, keychain: deviceKeychain, clock }),
    billing: createStoreBilling(null),
    records: createRecords(AsyncStorage),
    clock,
  });
  await dispatch(launch());
  return { orgId, dispatch, getState, until: (condition) => dispatch(until(condition)) };
}

const rowsOf = ({ lines }) =>
  lines.map(({ name, object, metrics }) => ({ name, status: object?.status, spend: metrics?.spend }));

export async function run({ login, scopes, now, ...where }) {
  shiftDate(Date.parse(now) - Date.now());
  const app = await launchApp(where);
  await app.dispatch(connect(login));
  app.dispatch(orgChosen(app.orgId));

  const topRows = [];
  for (const scope of scopes) {
    const screen = await load(app, scope);
    topRows.push(rowsOf(screen)[0]);
    await changeSteps(app).make(proposeStatus([screen.lines[0].object], 'PAUSED'));
  }
  await wait(clock, CACHE_WRITTEN_MS);

  // From here on, a request would never be answered.
  XMLHttpRequest.prototype.send = () => undefined;
  const again = await launchApp(where);
  return {
    topRows,
    rowsBeforeQuitting: rowsOf(look(app)),
    rowsAtNextLaunch: rowsOf(look(again)),
    outcomesAtNextLaunch: selectLog(again.getState()).map(({ items }) => items[0].outcome),
  };
}
