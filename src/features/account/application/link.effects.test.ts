import { backgrounded, connectionChanged, foregrounded } from '@/core/app/lifecycle.actions';

import { failing, settle } from '../../../../test/support/adsRig';
import { startApp } from '../../../../test/support/appHarness';
import { selectEntry, selectHoldUntil, selectReachable } from './account.selectors';
import { listOrgs } from './orgs.thunks';

async function startUnreachable() {
  const app = await startApp();
  const outage = app.standIn.inject({ match: {}, fault: { type: 'unreachable' } });
  await failing(app.dispatch(listOrgs()));
  await app.until((state) => !selectReachable(state));
  return { app, outage, probe: jest.spyOn(app.services.ads, 'probe') };
}

async function pass(app, milliseconds) {
  app.clock.jump(milliseconds);
  await settle();
}

test('while Apple is unreachable it is probed every 5 s, until it replies', async () => {
  const { app, outage, probe } = await startUnreachable();
  await pass(app, 5000);
  await pass(app, 5000);
  await Promise.all(probe.mock.results.map(({ value }) => value));
  expect(probe).toHaveBeenCalledTimes(2);
  expect([selectReachable(app.getState()), selectEntry(app.getState())]).toEqual([false, 'app']);

  outage.remove();
  app.clock.jump(5000);
  await app.until(selectReachable);
  await pass(app, 60_000);
  expect(probe).toHaveBeenCalledTimes(3);
});

test.each([
  ['the app', backgrounded(), foregrounded()],
  ['the connection', connectionChanged(false), connectionChanged(true)],
])('it is probed at once when %s comes back', async (_case, gone, back) => {
  const { app, outage, probe } = await startUnreachable();
  app.dispatch(gone);
  outage.remove();
  app.dispatch(back);
  expect(probe).toHaveBeenCalledTimes(1);
  await app.until(selectReachable);
});

test('nothing is probed in the background', async () => {
  const { app, probe } = await startUnreachable();
  app.dispatch(backgrounded());
  await pass(app, 60_000);
  expect(probe).not.toHaveBeenCalled();
});

test('a device that wrongly reports no connection is overruled by a reply', async () => {
  const app = await startApp();
  app.standIn.clearRequests();
  app.dispatch(connectionChanged(false));
  expect(selectReachable(app.getState())).toBe(false);
  app.clock.jump(5000);
  await app.until(selectReachable);
  expect(app.standIn.requests).toHaveLength(1);
});

test('a rate limit is a hold with an end, and neither offline nor signed out', async () => {
  const app = await startApp();
  const sentAt = app.clock.now();
  app.standIn.inject({ match: { path: '/acls' }, fault: { type: 'error', status: 429, retryAfter: 20 } });
  const listing = app.dispatch(listOrgs());
  await app.until((state) => selectHoldUntil(state) !== null);
  expect(selectHoldUntil(app.getState())).toBeGreaterThanOrEqual(sentAt + 20_000);
  expect([selectReachable(app.getState()), selectEntry(app.getState())]).toEqual([true, 'app']);

  app.clock.jump(30_000);
  await listing;
  expect(selectHoldUntil(app.getState())).toBeNull();
});
