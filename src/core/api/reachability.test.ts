import { failing, settle, startRig, times, until } from '../../../test/support/adsRig';

const offline = { type: 'reachability', reachable: false };
const online = { type: 'reachability', reachable: true };

test.each([
  ['a read', 0],
  ['the token call', 3_600_000],
])('no reply to %s or to the probe is offline, and only changes are announced', async (_name, tokenAge) => {
  const { ads, read, standIn, events, clock } = await startRig();
  clock.jump(tokenAge);
  const outage = standIn.inject({ fault: { type: 'unreachable' } });
  await failing(read());
  await until(() => events.length > 0);
  await ads.probe();
  expect(events).toEqual([offline]);

  outage.remove();
  await ads.probe();
  await read();
  expect(events).toEqual([offline, online]);
});

test('any reply ends it, even a 500', async () => {
  const { ads, read, standIn, events } = await startRig();
  standIn.inject({ match: { path: '/me' }, fault: { type: 'unreachable' } });
  standIn.inject({ fault: { type: 'error', status: 500 } });
  await ads.probe();
  await failing(read());
  expect(events).toEqual([offline, online]);
});

test('failures share one probe, and its reply means that the app is not offline', async () => {
  const { ads, read, sent, standIn, events } = await startRig();
  const held = standIn.inject({ match: { path: '/me' }, fault: { type: 'hold-reply' } });
  standIn.inject({ match: { method: 'POST' }, times: 4, fault: { type: 'lost', applied: false } });
  await Promise.all([...times(4, () => failing(read())), held.reached]);
  held.release();
  await ads.probe();

  expect(sent('/me')).toHaveLength(1);
  expect(events).toEqual([]);
});

test.each([429, 503])('a %i sends no probe', async (status) => {
  const { read, sent, standIn } = await startRig();
  standIn.inject({ times: 4, fault: { type: 'error', status, retryAfter: 0 } });
  await failing(read());
  await settle();
  expect(sent('/me')).toEqual([]);
});

test.each([
  ['is offline', false, [offline]],
  ['is not offline if another reply came meanwhile', true, []],
])('a probe that times out %s', async (_name, withReply, expected) => {
  const { ads, read, standIn, events, clock } = await startRig();
  const held = standIn.inject({ match: { path: '/me' }, fault: { type: 'hold-reply' } });
  const probing = ads.probe();
  await held.reached;
  if (withReply) await read();
  clock.jump(5000);
  await probing;
  expect(events).toEqual(expected);
});
