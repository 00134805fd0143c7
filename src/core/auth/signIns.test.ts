import { createPrivateKey, createPublicKey } from 'node:crypto';

import { deviceKeychain } from '@/core/storage/deviceKeychain';

import { keychain } from '../../../test/jest/fakes/secureStore';
import { failing, settle, startRig, TOKEN_PATH, until } from '../../../test/support/adsRig';

const stored = () => JSON.stringify([...keychain.items]);
const idsOf = ({ clientId, teamId, keyId }) => ({ clientId, teamId, keyId });

describe('connecting', () => {
  test.each(['sec1', 'pkcs8'])('a %s key connects, and the ids are trimmed', async (type) => {
    const { ads, login, orgId } = await startRig({ connected: false });
    const privateKeyPem = createPrivateKey(login.privateKeyPem).export({ type, format: 'pem' });

    expect(await ads.connect({ ...login, privateKeyPem, keyId: ` ${login.keyId}\n` })).toMatchObject([
      { orgId },
    ]);
    expect(await ads.storedIds()).toEqual(idsOf(login));
  });

  test('the key and the token are two small, versioned items', async () => {
    await startRig();
    const items = await Promise.all([...keychain.items.keys()].map(deviceKeychain.read));
    expect(items.map((item) => JSON.parse(item).version)).toEqual([1, 1]);
    expect(items.filter((item) => item.length > 2048)).toEqual([]);
  });

  test('a public key sends and stores nothing', async () => {
    const { ads, login, standIn } = await startRig({ connected: false });
    const privateKeyPem = createPublicKey(login.privateKeyPem).export({ type: 'spki', format: 'pem' });

    expect((await failing(ads.connect({ ...login, privateKeyPem }))).message).toMatch(/public half/);
    expect(standIn.requests).toEqual([]);
    expect(keychain.items.size).toBe(0);
  });

  test('a clock 30 s fast connects, and one 5 minutes fast gets invalid_client', async () => {
    const { ads, login, standIn, clock } = await startRig({ connected: false });
    standIn.setClock(() => clock.now() - 300_000);
    expect(await failing(ads.connect(login))).toMatchObject({
      kind: 'signed-out',
      code: 'invalid_client',
      message: 'Apple refused the credentials: invalid_client',
    });
    expect(keychain.items.size).toBe(0);

    standIn.setClock(() => clock.now() - 30_000);
    expect(await ads.connect(login)).toHaveLength(1);
  });

  test('with no credentials, a call fails with no request and no event', async () => {
    const { ads, pause, standIn, events } = await startRig({ connected: false });
    expect(await ads.storedIds()).toBeNull();
    expect(await failing(pause())).toMatchObject({ kind: 'signed-out', unanswered: false });
    expect([...standIn.requests, ...events]).toEqual([]);
  });
});

describe('replacing', () => {
  test('the same ids with a wrong key are tested afresh, and the old credentials keep working', async () => {
    const { ads, login, standIn, read, events } = await startRig();
    const before = stored();

    const failure = await failing(
      ads.connect({ ...login, privateKeyPem: standIn.sampleLogin.privateKeyPem }),
    );
    expect(failure.code).toBe('invalid_client');
    expect(stored()).toBe(before);
    expect((await read()).rows).toHaveLength(1);
    expect(events).toEqual([]);
  });

  test('credentials whose accounts cannot be listed, or that cannot be saved, replace nothing', async () => {
    const { ads, login, standIn, read } = await startRig();
    standIn.inject({ match: { path: '/acls' }, fault: { type: 'html' } });
    expect((await failing(ads.connect(standIn.sampleLogin))).kind).toBe('platform-fault');

    keychain.locked = true;
    expect((await failing(ads.connect(standIn.addLogin({ accountIds: [] })))).kind).toBe('device-fault');
    keychain.locked = false;

    expect(await ads.storedIds()).toEqual(idsOf(login));
    expect((await read()).rows).toHaveLength(1);
  });

  test('a token left behind by earlier credentials is not used after a restart', async () => {
    let full = false;
    const write = (name, value) =>
      full && name.endsWith('token') ? Promise.reject(new Error('full')) : deviceKeychain.write(name, value);
    const { ads, launch, standIn } = await startRig({ keychain: { ...deviceKeychain, write } });
    full = true;
    await ads.connect(standIn.addLogin({ accountIds: [] }));

    expect(stored()).toContain(standIn.tokens[0]);
    expect(await launch().listOrgs()).toEqual([]);
  });
});

describe.each([
  ['connect', ({ ads, standIn }) => ads.connect(standIn.addLogin())],
  ['disconnect', ({ ads }) => ads.disconnect()],
])('after %s', (_name, change) => {
  test('a late reply is discarded as unanswered, and a waiting call never leaves', async () => {
    const rig = await startRig();
    const held = rig.standIn.inject({
      match: { path: /campaigns/ },
      times: 2,
      fault: { type: 'hold-reply' },
    });
    const onTheWire = [failing(rig.pause()), failing(rig.read())];
    const waiting = failing(rig.read({ lane: 'guess' }));
    await until(() => rig.standIn.requests.length === 2);

    await change(rig);
    expect(await waiting).toMatchObject({ kind: 'signed-out', unanswered: false });
    held.release();
    for (const failure of onTheWire)
      expect(await failure).toMatchObject({ kind: 'signed-out', unanswered: true });
    expect(rig.sent('/campaigns/query')).toHaveLength(1);
    expect(rig.events).toEqual([]);
  });

  test.each(['granted', 'refused'])('a renewal that is %s late leaves no trace', async (outcome) => {
    const rig = await startRig();
    if (outcome === 'refused') rig.standIn.revokeLogin(rig.login.clientId);
    rig.clock.jump(3_600_000);
    const held = rig.standIn.inject({ match: { path: TOKEN_PATH }, fault: { type: 'hold-reply' } });
    const pausing = failing(rig.pause());
    await held.reached;

    await change(rig);
    const afterChange = stored();
    held.release();
    expect(await pausing).toMatchObject({ kind: 'signed-out', unanswered: false });
    expect(stored()).toBe(afterChange);
    expect([...rig.writes(), ...rig.events]).toEqual([]);
  });
});

describe('disconnecting', () => {
  test('empties the keychain and forgets the token', async () => {
    const { ads, read, standIn } = await startRig();
    await ads.disconnect();
    expect(keychain.items.size).toBe(0);
    expect((await failing(read())).kind).toBe('signed-out');
    expect(standIn.requests).toEqual([]);
  });

  test.each([TOKEN_PATH, '/acls', /ad-accounts/])('stops a connect that is waiting for %s', async (path) => {
    const { ads, login, standIn } = await startRig();
    const held = standIn.inject({ match: { path }, fault: { type: 'hold-reply' } });
    const connecting = failing(ads.connect(login));
    await held.reached;
    await ads.disconnect();
    held.release();

    expect((await connecting).kind).toBe('signed-out');
    expect(keychain.items.size).toBe(0);
  });

  test('wins over a connect that is already writing to the keychain', async () => {
    let removal;
    const write = async (name, value) => {
      removal ??= ads.disconnect();
      await settle();
      await deviceKeychain.write(name, value);
    };
    const { ads, login } = await startRig({ keychain: { ...deviceKeychain, write }, connected: false });

    expect((await failing(ads.connect(login))).kind).toBe('signed-out');
    await removal;
    expect(keychain.items.size).toBe(0);
  });
});

describe('the keychain', () => {
  test('when locked is a fault of the device, and not a sign-out', async () => {
    const { launch, events } = await startRig();
    const ads = launch();
    keychain.locked = true;
    for (const call of [ads.storedIds, ads.listOrgs, ads.disconnect]) {
      expect(await failing(call())).toMatchObject({ kind: 'device-fault', unanswered: false });
    }
    keychain.locked = false;

    expect(await ads.listOrgs()).toHaveLength(1);
    expect(events).toEqual([]);
  });

  test.each([
    ['damaged', (item) => item.slice(1)],
    ['of another version', (item) => item.replace('"version":1', '"version":2')],
  ])('holds no credentials when their item is %s', async (_state, spoil) => {
    const { launch } = await startRig();
    const name = 'apple-ads.credentials';
    await deviceKeychain.write(name, spoil(await deviceKeychain.read(name)));
    expect(await launch().storedIds()).toBeNull();
  });
});
