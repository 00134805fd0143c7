import { relayTo } from '../../dev/hermes/relay';
import { startStandIn } from '../../dev/stand-in/standIn';
import { storage } from '../jest/fakes/asyncStorage';
import { network } from '../jest/fakes/networking';
import { keychain } from '../jest/fakes/secureStore';
import { AFTERNOON, shiftDate } from '../jest/shiftedDate';
import { searchSource } from '../support/sourceSearch';
import { launchApp } from './launchApp';
import { LEGS } from './legs';
import { formsOfKey, secretsIn } from './secrets';
import { witness } from './witness';

let standIn, app, seen, secrets, leftBehind;

beforeAll(async () => {
  shiftDate(Date.parse(AFTERNOON) - Date.now());
  standIn = await startStandIn();
  app = launchApp({ origin: standIn.url, answer: relayTo(standIn.url) });
  seen = witness(app);
  try {
    for (const leg of LEGS) await leg(standIn);
  } finally {
    await app.quit();
    await standIn.close();
  }

  const pasted = standIn.sampleLogin.privateKeyPem;
  const stored = require('@/core/auth/privateKey').parsePrivateKey(pasted).value.pem;
  secrets = [...formsOfKey(pasted, stored), ...standIn.jwts, ...standIn.tokens];
  leftBehind = [...keychain.items.keys(), ...storage.items.keys()];
});

describe('the tour', () => {
  test('visits every route that a navigator registers', () => {
    const registered = new Set([...seen.navigationStates].flatMap(({ routeNames }) => routeNames));
    const declared = searchSource(/\.Screen\s+name="(\w+)"/g).map(([, name]) => name);
    expect(declared).toContain('Campaigns');
    expect(seen.routes).toEqual(new Set([...registered, ...declared]));
  });

  test('draws every screen, sheet and wizard step, and a chart', () => {
    const declared = searchSource(/function ([A-Z]\w+(?:Screen|Sheet|Step|Plot))\b/g).map(([, name]) => name);
    expect(declared).toContain('BidSheet');
    expect(declared.filter((name) => !seen.components.has(name))).toEqual([]);
  });

  test('meets no text outside <Text>, and no style that phones lack', () => {
    expect([...seen.misfits]).toEqual([]);
  });

  test('writes nothing to the console', () => {
    expect(app.printed).toEqual([]);
  });
});

describe('privacy', () => {
  test.each([
    ['AsyncStorage', 'stored', 'Pennywell'],
    ['Redux state', 'states', 'Pennywell'],
    ['Redux actions', 'actions', 'Pennywell'],
    ['navigation state', 'navigationStates', 'termKey'],
    ['errors', 'errors', 'Refused for Bearer'],
    ['text on screen', 'texts', 'Refused for Bearer'],
  ])('no key, JWT or token is ever in %s', (_place, name, harmless) => {
    expect(secretsIn(seen[name], [...secrets, harmless])).toEqual([harmless]);
  });

  test('the search finds each secret when it is planted', () => {
    expect(standIn.jwts.length).toBeGreaterThan(2);
    expect(standIn.tokens.length).toBeGreaterThan(1);
    for (const secret of secrets) {
      const planted = new Error('Failed', { cause: new Map([['request', [`Bearer ${secret}.`]]]) });
      expect(secretsIn([...seen.errors, planted], secrets)).toEqual([secret]);
    }
  });

  test('requests carry the JWTs and tokens, and never the key', () => {
    expect(secretsIn(network.requests, secrets)).toEqual([...standIn.jwts, ...standIn.tokens]);
  });

  test('every request goes to the configured platform, with no cookies and no secret in its URL', () => {
    const urls = network.requests.map(({ url }) => url);
    expect(urls.filter((url) => !url.startsWith(`${standIn.url}/`))).toEqual([]);
    expect(secretsIn(urls, secrets)).toEqual([]);
    expect(network.requests.filter(({ cookies }) => cookies)).toEqual([]);
    for (const transport of Object.values(app.otherTransports)) expect(transport).not.toHaveBeenCalled();
  });

  test("Delete leaves only the device's own records", () => {
    expect(leftBehind.sort()).toEqual(['device/install/', 'device/premium/', 'device/settings/']);
  });
});
