import { failing, settle, startRig, times, TOKEN_PATH, until } from '../../../test/support/adsRig';
import { createRateLimit } from './rateLimit';

const tooMany = (retryAfter) => ({ type: 'error', status: 429, retryAfter });

describe('the length of a hold', () => {
  function holdsAfter(...replies) {
    const seconds = [];
    const limit = createRateLimit({ now: () => 0, after: () => jest.fn() }, (end) =>
      seconds.push(end / 1000),
    );
    for (const [headers, retries] of replies) limit.note({ status: 429, headers }, retries);
    return seconds;
  }

  test.each([
    [{ 'retry-after': '20', 'ratelimit-reset': '45' }, 0, [20]],
    [{ 'ratelimit-reset': '45' }, 0, [45]],
    [{ 'retry-after': 'soon', 'ratelimit-reset': '-1' }, 0, [2]],
    [{}, 1, [4]],
    [{}, 2, [8]],
    [{}, 3, [8]],
    [{ 'retry-after': '300' }, 0, [300]],
    [{ 'retry-after': '301' }, 0, []],
  ])('%j after %i retries holds for %j seconds', (headers, retries, expected) => {
    expect(holdsAfter([headers, retries])).toEqual(expected);
  });

  test('a later 429 can extend it, but not cut it short', () => {
    expect(holdsAfter(...['20', '5', '30'].map((wait) => [{ 'retry-after': wait }, 0]))).toEqual([20, 30]);
  });
});

test('four 429s are four requests, each after the wait that Apple asked for, and then an error', async () => {
  const { ads, pause, standIn, clock, events } = await startRig();
  const arrivals = [];
  standIn.inject({ match: { where: () => arrivals.push(clock.now()) > 0 }, times: 9, fault: tooMany(20) });
  const pausing = failing(pause());
  for (const tries of [1, 2, 3]) {
    await until(() => events.filter((event) => event.until).length === tries);
    clock.jump(15_000);
    await settle();
    expect(arrivals).toHaveLength(tries);
    clock.jump(5000);
  }

  expect(await pausing).toMatchObject({ kind: 'throttled', status: 429, unanswered: false });
  expect(arrivals).toHaveLength(4);
  expect(await ads.storedIds()).not.toBeNull();
  expect(events.filter((event) => event.type !== 'hold')).toEqual([]);
});

test.each([
  ['a read', '/campaigns/query', 0],
  ['the token call', TOKEN_PATH, 3_600_000],
])('one 429 on %s holds everything, and says until when', async (_name, path, tokenAge) => {
  const { read, pause, standIn, clock, events } = await startRig();
  clock.jump(tokenAge);
  standIn.inject({ match: { path }, fault: tooMany(30) });
  const calls = [read()];
  await until(() => events.length > 0);
  calls.push(pause(), read({ lane: 'check' }));
  await settle();
  expect(standIn.requests).toHaveLength(1);

  clock.jump(30_000);
  await Promise.all(calls);
  expect(events).toEqual([
    { type: 'hold', until: expect.any(Number) },
    { type: 'hold', until: null },
  ]);
});

test('reads that wait to be retried keep no slot from writes', async () => {
  const { read, pause, sent, writes, standIn, clock, events } = await startRig();
  standIn.inject({ times: 5, fault: tooMany(30) });
  const calls = times(5, () => read());
  await until(() => standIn.requests.length === 5 && events.length > 0);
  await settle();
  const held = standIn.inject({ times: 6, fault: { type: 'hold-reply' } });
  calls.push(...times(6, () => pause()));
  await settle();

  clock.jump(30_000);
  await until(() => writes().length === 6);
  expect(sent('/query')).toHaveLength(5);
  held.release();
  await Promise.all(calls);
});

test('a write can be cancelled while it waits to be retried', async () => {
  const { pause, writes, standIn, clock, events } = await startRig();
  standIn.inject({ fault: tooMany(200) });
  const stop = new AbortController();
  const pausing = failing(pause({ signal: stop.signal }));
  await until(() => events.length > 0);
  await settle();
  stop.abort();

  expect(await pausing).toMatchObject({ kind: 'cancelled', unanswered: false });
  clock.jump(200_000);
  await settle();
  expect(writes()).toHaveLength(1);
});

test('a very long wait is reported at once, and leaves the user free to try again', async () => {
  const { pause, standIn } = await startRig();
  standIn.inject({ fault: tooMany(3600) });
  expect(await failing(pause())).toMatchObject({
    kind: 'throttled',
    message: expect.stringContaining('60 minutes'),
  });
  expect((await pause()).status).toBe('PAUSED');
});

test('disconnecting ends the hold', async () => {
  const { ads, read, standIn, events } = await startRig();
  standIn.inject({ fault: tooMany(200) });
  const reading = failing(read());
  await until(() => events.length > 0);
  await ads.disconnect();

  expect(await reading).toMatchObject({ kind: 'signed-out', unanswered: false });
  expect(events.at(-1)).toEqual({ type: 'hold', until: null });
});

test.each(['sweep', 'guess'])('a %s stops under the reserve until the window resets', async (lane) => {
  const { ads, read, pause, standIn, clock } = await startRig();
  ads.reserveQuota(32);
  standIn.setQuota({ limit: 200, remaining: 33 });
  await read();
  await read({ lane });

  expect(await failing(read({ lane }))).toEqual({
    kind: 'throttled',
    message: expect.stringContaining('kept for pausing'),
    unanswered: false,
  });
  expect(standIn.requests).toHaveLength(2);
  await Promise.all([read(), read({ lane: 'check' }), pause()]);

  clock.jump(60_000);
  expect((await read({ lane })).complete).toBe(true);
});

test('sweeps that are already waiting stop too', async () => {
  const { ads, read, standIn } = await startRig();
  ads.reserveQuota(32);
  standIn.setQuota({ limit: 200, remaining: 32 });
  await Promise.allSettled(times(30, () => read({ lane: 'sweep' })));
  expect(standIn.requests).toHaveLength(5);
});
