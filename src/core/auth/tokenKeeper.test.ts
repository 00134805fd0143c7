import { failing, startRig, times, TOKEN_PATH } from '../../../test/support/adsRig';

test('a token survives a restart, and so does its renewal', async () => {
  const { launch, sent, clock } = await startRig();
  await launch().listOrgs();
  expect(sent(TOKEN_PATH)).toHaveLength(0);

  clock.jump(3_600_000);
  await launch().listOrgs();
  await launch().listOrgs();
  expect(sent(TOKEN_PATH)).toHaveLength(1);
});

test('it renews a minute early, once for all waiting calls', async () => {
  const { read, sent, clock, standIn } = await startRig();
  clock.jump(3_530_000);
  await read();
  expect(sent(TOKEN_PATH)).toHaveLength(0);

  clock.jump(10_000);
  await Promise.all(times(12, () => read()));
  expect(sent(TOKEN_PATH)).toHaveLength(1);
  expect(standIn.requests.filter((request) => request.status !== 200)).toEqual([]);
});

test('a write is sent once, or twice around a 401', async () => {
  const { pause, writes, standIn } = await startRig();
  await pause();
  standIn.expireTokens();
  await pause();
  expect(writes().map((request) => request.status)).toEqual([200, 401, 200]);
});

test('a second 401 is a refusal of the call, and not of the credentials', async () => {
  const { pause, writes, standIn, events } = await startRig();
  standIn.inject({ match: { method: 'PUT' }, times: 9, fault: { type: 'error', status: 401 } });

  expect(await failing(pause())).toMatchObject({ kind: 'refused', status: 401, unanswered: false });
  expect(writes()).toHaveLength(2);
  expect(events).toEqual([]);
});

test('a late 401 for a token that is already replaced does not renew again', async () => {
  const { read, pause, sent, standIn } = await startRig();
  standIn.expireTokens();
  const held = standIn.inject({ match: { method: 'PUT' }, fault: { type: 'hold-reply' } });
  const pausing = pause();
  await held.reached;
  await Promise.all(times(8, () => read()));
  held.release();

  expect((await pausing).status).toBe('PAUSED');
  expect(sent(TOKEN_PATH)).toHaveLength(1);
});

test('a refusal of the stored credentials is announced once, deletes nothing, and can pass', async () => {
  const { ads, pause, sent, standIn, clock, events } = await startRig();
  standIn.setClock(clock.now());
  clock.jump(3_600_000);

  const failures = await Promise.all(times(14, () => failing(pause())));
  expect(failures).toMatchObject(times(14, () => ({ kind: 'signed-out', unanswered: false })));
  expect(sent(TOKEN_PATH)).toHaveLength(1);
  expect(events).toEqual([
    { type: 'credentials-refused', message: expect.stringContaining('invalid_client') },
  ]);

  standIn.setClock(clock.now);
  expect(await ads.listOrgs()).toHaveLength(1);
});

test.each([
  ['a cut reply', { type: 'lost', applied: false }, 'offline', 1],
  ['a 500', { type: 'error', status: 500, shape: 'oauth' }, 'platform-fault', 1],
  ['a 429', { type: 'error', status: 429, shape: 'oauth', retryAfter: 0 }, 'throttled', 4],
  ["a proxy's 403", { type: 'html', status: 403 }, 'platform-fault', 1],
  ["a gateway's 404", { type: 'error', status: 404 }, 'platform-fault', 1],
  ["a login portal's 200", { type: 'html', status: 200 }, 'platform-fault', 1],
])(
  '%s at renewal signs nobody out, and the write is known not to have left',
  async (_name, fault, kind, tries) => {
    const { pause, writes, sent, standIn, clock, events } = await startRig();
    clock.jump(3_600_000);
    standIn.inject({ match: { path: TOKEN_PATH }, times: tries, fault });

    expect(await failing(pause())).toMatchObject({ kind, unanswered: false });
    expect(sent(TOKEN_PATH)).toHaveLength(tries);
    expect([...writes(), ...events]).toEqual([]);
    expect((await pause()).status).toBe('PAUSED');
  },
);

test('a write cancelled while its token is on the way never leaves', async () => {
  const { pause, writes, standIn, clock } = await startRig();
  clock.jump(3_600_000);
  const held = standIn.inject({ match: { path: TOKEN_PATH }, fault: { type: 'hold-reply' } });
  const stop = new AbortController();
  const pausing = failing(pause({ signal: stop.signal }));
  await held.reached;
  stop.abort();
  held.release();

  expect(await pausing).toMatchObject({ kind: 'cancelled', unanswered: false });
  expect(writes()).toEqual([]);
});
