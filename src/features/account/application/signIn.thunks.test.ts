import { foregrounded } from '@/core/app/lifecycle.actions';
import { loadScope } from '@/features/monitoring/application/scope.thunks';
import { selectPremium } from '@/features/premium/application/premium.selectors';

import { ACCOUNTS } from '../../../../dev/stand-in/standIn';
import { failing, settle, TOKEN_PATH, until } from '../../../../test/support/adsRig';
import { startApp } from '../../../../test/support/appHarness';
import {
  selectActiveOrg,
  selectDefaultPeriod,
  selectEntry,
  selectListedOrgs,
  selectRefusal,
} from './account.selectors';
import { listOrgs } from './orgs.thunks';
import { changeSettings } from './settings.thunks';
import { connect, deleteCredentials, reconnect } from './signIn.thunks';

const entryOf = (app) => selectEntry(app.getState());
const keychainOf = (app) => [...app.device.secrets].filter(([key]) => key.includes('keychain'));
const accountKeysOf = (app) => [...app.device.items.keys()].filter((key) => key.startsWith('account/'));
const everythingIn = (app) => JSON.stringify([app.getState(), [...app.device.items]]);

/** Returns the way to unlock it. */
function lockKeychain({ device: { sync } }) {
  const unlocked = { ...sync };
  for (const [name, call] of Object.entries(unlocked)) {
    sync[name] = (key, value) => {
      if (key.includes('keychain')) throw new Error('User interaction is not allowed.');
      return call(key, value);
    };
  }
  return () => Object.assign(sync, unlocked);
}

async function startWithCache(options?) {
  const app = await startApp(options);
  await app.dispatch(loadScope({ of: 'account' }));
  await until(() => JSON.stringify([...app.device.items]).includes('Pennywell'));
  return app;
}

describe('launch', () => {
  test('reaches the chosen organization and the settings with no request', async () => {
    const app = await startApp({ orgId: ACCOUNTS.yen });
    await app.dispatch(changeSettings({ defaultPeriod: 'TODAY' }));
    await app.restart(app.standIn.clearRequests);
    expect(selectActiveOrg(app.getState())).toMatchObject({ name: 'Kotori Works', timeZone: 'Asia/Tokyo' });
    expect([entryOf(app), selectDefaultPeriod(app.getState())]).toEqual(['app', 'TODAY']);
    await settle();
    expect(app.standIn.requests).toEqual([]);
  });

  test("empties the keychain of an earlier install's credentials", async () => {
    const app = await startApp();
    await app.restart(() => app.device.items.clear());
    expect([entryOf(app), keychainOf(app)]).toEqual(['connect', []]);
  });

  test('leaves those unused while the keychain is locked, and removes them next time', async () => {
    const app = await startApp();
    const unlock = lockKeychain(app);
    await app.restart(() => app.device.items.clear());
    expect(entryOf(app)).toBe('connect');
    await app.restart(unlock);
    expect([entryOf(app), keychainOf(app)]).toEqual(['connect', []]);
  });

  test('keeps credentials that were entered after such a launch', async () => {
    const app = await startApp();
    const unlock = lockKeychain(app);
    await app.restart(() => app.device.items.clear());
    unlock();
    await app.dispatch(connect(app.standIn.sampleLogin));
    await app.restart();
    expect(entryOf(app)).toBe('pick');
  });

  test('with a locked keychain stays signed in and wipes nothing', async () => {
    const app = await startWithCache();
    const unlock = lockKeychain(app);
    await app.restart();
    expect(await failing(app.dispatch(listOrgs()))).toMatchObject({ kind: 'device-fault' });
    expect(entryOf(app)).toBe('app');
    expect(everythingIn(app)).toContain('Pennywell');

    unlock();
    await app.dispatch(listOrgs());
    expect(entryOf(app)).toBe('app');
  });

  test('goes to Connect once a locked keychain turns out to be empty', async () => {
    const app = await startApp();
    const unlock = lockKeychain(app);
    await app.restart(() => app.device.secrets.clear());
    unlock();
    app.dispatch(foregrounded());
    await until(() => accountKeysOf(app).length === 0);
    expect(entryOf(app)).toBe('connect');
  });

  test('does not take failing storage for a new install', async () => {
    const app = await startApp();
    const before = keychainOf(app);
    await app.restart(() => (app.device.storageFault = new Error('disk I/O error')));
    expect([entryOf(app), keychainOf(app)]).toEqual(['pick', before]);
    await expect(app.dispatch(changeSettings({ appearance: 'dark' }))).rejects.toThrow('disk');
  });
});

test('no id, key or token is in the state or the stored records', async () => {
  const app = await startWithCache();
  const { clientId, keyId } = app.standIn.sampleLogin;
  for (const secret of [clientId, keyId, 'PRIVATE KEY', app.standIn.tokens[0]]) {
    expect(JSON.stringify(keychainOf(app))).toContain(secret);
    expect(everythingIn(app)).not.toContain(secret);
  }
});

describe('a token that cannot be renewed', () => {
  async function failRenewal(fault) {
    const app = await startWithCache();
    app.standIn.expireTokens();
    app.standIn.inject({ match: { path: TOKEN_PATH }, fault });
    await failing(app.dispatch(listOrgs()));
    return app;
  }

  test('leads to Connect when Apple refuses, deleting nothing, and Try again leads back', async () => {
    const app = await failRenewal({ type: 'reply', status: 400, body: { error: 'invalid_client' } });
    expect(entryOf(app)).toBe('connect');
    expect(selectRefusal(app.getState())).toContain('invalid_client');

    await app.dispatch(reconnect());
    expect([entryOf(app), selectRefusal(app.getState())]).toEqual(['app', undefined]);
    expect(everythingIn(app)).toContain('Pennywell');
  });

  test('leaves the user signed in when Apple is only down', async () => {
    expect(entryOf(await failRenewal({ type: 'html' }))).toBe('app');
  });
});

describe('a replacement', () => {
  test('that is refused changes nothing', async () => {
    const app = await startApp();
    const before = [keychainOf(app), app.getState().account];
    const login = app.standIn.addLogin();
    app.standIn.revokeLogin(login.clientId);
    expect(await failing(app.dispatch(connect(login)))).toMatchObject({ code: 'invalid_client' });
    expect([keychainOf(app), app.getState().account]).toEqual(before);
  });

  test('that works drops what the new credentials cannot reach, and a late list of the old', async () => {
    const app = await startWithCache();
    const held = app.standIn.inject({ match: { path: '/acls' }, fault: { type: 'hold-reply' } });
    const late = failing(app.dispatch(listOrgs()));
    await held.reached;

    await app.dispatch(connect(app.standIn.addLogin({ accountIds: [ACCOUNTS.yen] })));
    held.release();
    await late;
    await until(() => !/Pennywell|Fernleaf/.test(everythingIn(app)));
    await app.restart();
    expect(selectListedOrgs(app.getState()).map((org) => org.name)).toEqual(['Kotori Works']);
    expect(entryOf(app)).toBe('pick');
  });
});

describe('deleting the credentials', () => {
  test('wipes all account data for good, and keeps premium and the settings', async () => {
    const app = await startWithCache({ premium: true });
    await app.dispatch(changeSettings({ defaultPeriod: '30D' }));
    const held = app.standIn.inject({ match: {}, times: Infinity, fault: { type: 'hold-reply' } });
    const late = [
      app.dispatch(loadScope({ of: 'account' }, { force: true })),
      failing(app.dispatch(listOrgs())),
    ];
    await held.reached;

    expect(await app.dispatch(deleteCredentials())).toBe('deleted');
    held.release();
    await Promise.all(late);
    app.clock.jump(60_000);
    await settle();
    expect([entryOf(app), keychainOf(app), accountKeysOf(app)]).toEqual(['connect', [], []]);
    expect(everythingIn(app)).not.toMatch(/Pennywell|Fernleaf/);

    await app.restart();
    expect([selectPremium(app.getState()), selectDefaultPeriod(app.getState())]).toEqual([true, '30D']);
  });

  test('just after a reply leaves no cache entry that was waiting to be written', async () => {
    const app = await startApp();
    await app.dispatch(loadScope({ of: 'account' }));
    await app.dispatch(deleteCredentials());
    app.clock.jump(60_000);
    await settle();
    expect(accountKeysOf(app)).toEqual([]);
  });

  test('says so, and stays signed in, when the keychain refuses', async () => {
    const app = await startApp();
    lockKeychain(app);
    expect(await app.dispatch(deleteCredentials())).toBe('credentials-remain');
    expect(entryOf(app)).toBe('app');
  });

  test('is finished by the next launch when storage fails', async () => {
    const app = await startWithCache();
    app.device.storageFault = new Error('disk I/O error');
    expect(await app.dispatch(deleteCredentials())).toBe('data-remains');
    await app.restart(() => (app.device.storageFault = null));
    expect([entryOf(app), accountKeysOf(app)]).toEqual(['connect', []]);
  });
});
