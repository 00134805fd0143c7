import '@/core/auth/installCrypto';

import { createAppStore, launch } from '@/bootstrap/store';
import { until } from '@/bootstrap/store.listeners';
import { createRecords } from '@/core/storage/records';
import { orgChosen } from '@/features/account/application/account.actions';
import { connect } from '@/features/account/application/signIn.thunks';
import { readsApi } from '@/features/ads/application/reads.api';
import { createAppleAds } from '@/features/ads/infrastructure/appleAds';
import { createStoreBilling } from '@/features/premium/infrastructure/storeBilling';

import { BILLING_KEY, createBillingFake } from '../../dev/app/billingFake';
import { createKeychainFake } from '../../dev/app/keychainFake';
import { ACCOUNTS, startStandIn } from '../../dev/stand-in/standIn';
import { createTestClock, TEST_START } from './testClock';

const cleanUps: (() => unknown)[] = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  // The store tells its subscribers of the last reset on the next frame.
  await new Promise(requestAnimationFrame);
});

/** What outlives the app on a phone. Set `storageFault` to make storage fail. */
function createDevice() {
  const secrets = new Map<string, string>();
  const items = new Map<string, string>();
  const sync = {
    getItem: (key) => secrets.get(key) ?? null,
    setItem: (key, value) => void secrets.set(key, value),
    removeItem: (key) => void secrets.delete(key),
  };
  return { secrets, items, sync, storageFault: null as Error | null };
}

/** One run of the app. Once killed it stores nothing, and no request of its own gets past the keychain. */
function runApp(device, standIn, clock) {
  let alive = true;
  const timers = new Set<() => void>();
  const guarded =
    (work) =>
    async (...args) => {
      if (!alive) return new Promise(() => {});
      if (device.storageFault) throw device.storageFault;
      return work(...args);
    };
  const ownClock = {
    now: clock.now,
    after(milliseconds, task) {
      const cancel = alive ? clock.after(milliseconds, task) : () => {};
      timers.add(cancel);
      return () => (timers.delete(cancel), cancel());
    },
  };
  const keychain = createKeychainFake({
    getItem: (key) => (alive ? device.sync.getItem(key) : null),
    setItem: (key, value) => alive && device.sync.setItem(key, value),
    removeItem: (key) => alive && device.sync.removeItem(key),
  });
  const billingFake = createBillingFake(device.sync);
  const services = {
    ads: createAppleAds({
      tokenUrl: `${standIn.url}/auth/oauth2/token`,
      apiUrl: `${standIn.url}/v1`,
      keychain,
      clock: ownClock,
    }),
    billing: createStoreBilling(billingFake),
    records: createRecords({
      getItem: guarded((key) => device.items.get(key) ?? null),
      multiGet: guarded((keys) => keys.map((key) => [key, device.items.get(key) ?? null])),
      setItem: guarded((key, value) => void device.items.set(key, value)),
      getAllKeys: guarded(() => [...device.items.keys()]),
      multiRemove: guarded((keys) => keys.forEach((key) => device.items.delete(key))),
    }),
    clock: ownClock,
  };
  const store = createAppStore(services);

  async function kill() {
    alive = false;
    timers.forEach((cancel) => cancel());
    // Cancels its queued calls and discards its replies. The keychain no longer listens to it.
    await services.ads.disconnect();
    store.dispatch(readsApi.util.resetApiState());
  }
  return { store, services, billingFake, kill };
}

/**
 * The real store and adapter against a stand-in, with no screens. Everything is stopped after the test.
 * `orgId: null` stops at the Org Picker, and `signedIn: false` at Connect. App and stand-in share `clock`.
 */
export async function startApp({
  orgId = ACCOUNTS.typical as number | null,
  signedIn = true,
  premium = false,
  now = TEST_START,
  seed = 1,
  /** Runs before sign-in. An account that it returns is the one to open. */
  prepare = (_standIn): { id: number } | void => {},
} = {}) {
  const standIn = await startStandIn({ seed });
  const clock = createTestClock(now);
  standIn.setClock(clock.now);
  const chosen = prepare(standIn)?.id ?? orgId;
  const device = createDevice();
  if (premium) device.sync.setItem(BILLING_KEY, '{"owned":true}');

  const app = {
    ...runApp(device, standIn, clock),
    standIn,
    clock,
    device,
    orgId: chosen,
    dispatch: (action) => app.store.dispatch(action),
    getState: () => app.store.getState(),
    /** Resolves once the state meets the condition. */
    until: (condition) => app.store.dispatch(until(condition)),
    /** Kills the app without warning, and launches it again on the same device. */
    async restart(whileClosed = () => {}) {
      await app.kill();
      await whileClosed();
      Object.assign(app, runApp(device, standIn, clock));
      await app.dispatch(launch());
    },
  };
  cleanUps.push(standIn.close, () => app.kill());

  await app.dispatch(launch());
  if (signedIn) await app.dispatch(connect(standIn.sampleLogin));
  if (signedIn && chosen !== null) app.dispatch(orgChosen(chosen));
  return app;
}
