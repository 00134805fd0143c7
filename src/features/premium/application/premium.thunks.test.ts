import { createAppStore, launch } from '@/bootstrap/store';
import { connectionChanged, foregrounded } from '@/core/app/lifecycle.actions';

import { BILLING_KEY } from '../../../../dev/app/billingFake';
import { settle } from '../../../../test/support/adsRig';
import { startApp } from '../../../../test/support/appHarness';
import { promptDismissed } from './premium.reducer';
import { selectPremium, selectPurchaseState } from './premium.selectors';
import { buyPremium, checkOwnership, requirePremium, restorePurchase } from './premium.thunks';

const stateOf = (app) => selectPurchaseState(app.getState());

/** The store's state changes after launch, and the app is not told. */
async function startWithStore(state, { premium = false } = {}) {
  const app = await startApp({ signedIn: false, premium });
  await app.until((current) => selectPremium(current) === premium);
  app.device.sync.setItem(BILLING_KEY, JSON.stringify(state));
  return app;
}

describe('requirePremium', () => {
  test('passes an owner with no prompt', async () => {
    const app = await startWithStore({ owned: true }, { premium: true });
    const passed = app.dispatch(requirePremium());
    expect(stateOf(app).prompting).toBe(false);
    expect(await passed).toBe(true);
  });

  test.each([
    ['a purchase', true, buyPremium],
    ['a restore', true, restorePurchase],
    ['closing the prompt', false, promptDismissed],
  ])('after %s resolves %s', async (_case, unlocked, act) => {
    const app = await startWithStore({ ownedElsewhere: true });
    const passed = app.dispatch(requirePremium());
    await app.until((state) => selectPurchaseState(state).price === '$19.99');
    await app.dispatch(act());
    expect(await passed).toBe(unlocked);
    expect(stateOf(app)).toMatchObject({ owned: unlocked, prompting: false, busy: null, setback: null });
  });

  test('carries on when a pending purchase is approved', async () => {
    const app = await startWithStore({ nextPurchase: 'pending' });
    const passed = app.dispatch(requirePremium());
    await app.dispatch(buyPremium());
    app.billingFake.announce({ owned: true, pending: false });
    expect(await passed).toBe(true);
  });
});

test.each([
  [{ nextPurchase: 'cancelled' }, 'cancelled'],
  [{ nextPurchase: 'pending' }, 'pending'],
  [{ nextPurchase: 'unverified' }, 'failed'],
  [{ nextPurchase: 'failed' }, 'failed'],
  [{ offline: true }, 'unavailable'],
  [{ nextPurchase: 'already-owned', pending: true }, 'pending'],
  [{ nextPurchase: 'already-owned' }, 'failed'],
  [{ nextPurchase: 'already-owned', owned: true }, null],
])('a purchase from %j has the setback %s', async (store, setback) => {
  const app = await startWithStore(store);
  void app.dispatch(requirePremium());
  await app.dispatch(buyPremium());
  expect(stateOf(app)).toMatchObject({ setback, owned: !setback, prompting: Boolean(setback), busy: null });
});

test.each([
  [{}, 'nothing-to-restore'],
  [{ pending: true }, 'pending'],
  [{ ownedElsewhere: true, offline: true }, 'unavailable'],
  [{ ownedElsewhere: true, nextSync: 'cancelled' }, 'restore-cancelled'],
  [{ owned: true, nextSync: 'cancelled' }, null],
])('a restore from %j has the setback %s', async (store, setback) => {
  const app = await startWithStore(store);
  expect(await app.dispatch(restorePurchase())).toBe(!setback);
  expect(stateOf(app)).toMatchObject({ setback, owned: !setback });
});

test('the prompt mentions a pending purchase after a restart, for as long as the store does', async () => {
  const app = await startWithStore({ nextPurchase: 'pending' });
  await app.dispatch(buyPremium());
  await app.restart();
  await settle();
  void app.dispatch(requirePremium());
  expect(stateOf(app).setback).toBe('pending');

  app.dispatch(promptDismissed());
  app.billingFake.announce({ pending: false });
  await settle();
  void app.dispatch(requirePremium());
  expect(stateOf(app).setback).toBeNull();
});

describe('a pending purchase that the store does not list, as on iOS,', () => {
  const HOUR = 3_600_000;

  async function askToBuy() {
    const app = await startWithStore({ nextPurchase: 'pending' });
    await app.dispatch(buyPremium());
    app.device.sync.setItem(BILLING_KEY, '{}');
    return app;
  }

  async function setbackAfter(app, milliseconds) {
    await app.restart(() => app.clock.jump(milliseconds));
    await settle();
    void app.dispatch(requirePremium());
    return stateOf(app).setback;
  }

  test('is mentioned after a restart, until the request lapses a day later', async () => {
    const app = await askToBuy();
    expect(await setbackAfter(app, 23 * HOUR)).toBe('pending');
    await app.dispatch(restorePurchase());
    expect(stateOf(app)).toMatchObject({ owned: false, setback: 'pending' });
    expect(await setbackAfter(app, HOUR)).toBeNull();
  });

  test('is not mentioned once it has been approved and refunded', async () => {
    const app = await askToBuy();
    for (const owned of [true, false]) {
      app.billingFake.announce({ owned });
      await app.until((state) => selectPremium(state) === owned);
    }
    expect(await setbackAfter(app, HOUR)).toBeNull();
  });
});

test('a double tap makes one purchase', async () => {
  const app = await startWithStore({});
  const purchase = jest.spyOn(app.billingFake, 'purchase');
  await Promise.all([app.dispatch(buyPremium()), app.dispatch(buyPremium())]);
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('a refund that sent no event is found on return to the app', async () => {
  const app = await startWithStore({ owned: false }, { premium: true });
  app.dispatch(foregrounded());
  await settle();
  expect(stateOf(app)).toMatchObject({ owned: false, setback: 'refunded' });
  await app.restart();
  expect(stateOf(app)).toMatchObject({ owned: false, setback: null });
});

describe('premium stays', () => {
  test.each([
    ['the store is offline and its copy is empty', (app) => app.billingFake.announce({ offline: true })],
    ['the device is offline', (app) => app.dispatch(connectionChanged(false))],
    ['the purchase cannot be verified', (app) => (app.billingFake.ownership = async () => 'unverified')],
    [
      'the store throws',
      (app) => (app.billingFake.ownership = () => Promise.reject(new Error('No service'))),
    ],
  ])('when %s', async (_case, happen) => {
    const app = await startWithStore({ owned: false }, { premium: true });
    happen(app);
    await app.dispatch(checkOwnership());
    await app.dispatch(restorePurchase());
    expect(stateOf(app).owned).toBe(true);
  });

  test('when an answer from before the purchase arrives after it', async () => {
    const app = await startWithStore({});
    let answer;
    app.billingFake.ownership = () => new Promise((resolve) => (answer = resolve));
    const checking = app.dispatch(checkOwnership());
    await app.dispatch(buyPremium());
    answer('none');
    await checking;
    expect(stateOf(app).owned).toBe(true);
  });

  test('at a launch where the store never answers', async () => {
    const app = await startWithStore({}, { premium: true });
    app.billingFake.ownership = () => new Promise(() => {});
    const store = createAppStore(app.services);
    await store.dispatch(launch());
    expect(selectPremium(store.getState())).toBe(true);
  });
});
