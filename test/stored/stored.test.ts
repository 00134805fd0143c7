import { createHash } from 'node:crypto';

import { selectEntry } from '@/features/account/application/account.selectors';
import { selectOrgLocked } from '@/features/account/application/orgLock.selectors';
import { selectLog } from '@/features/changes/application/activity.selectors';
import { ItemSchema } from '@/features/changes/domain/activity.types';
import { batchSummary } from '@/features/changes/domain/batchText.rules';
import { ChangeSchema } from '@/features/changes/domain/change.types';
import { packBatch } from '@/features/changes/domain/packing.rules';
import { periodChosen } from '@/features/monitoring/application/view.slice';
import { ENTRY_FORMAT } from '@/features/monitoring/domain/cache.rules';
import { selectPending, selectPremium } from '@/features/premium/application/premium.selectors';
import { selectDraft } from '@/features/wizard/application/wizard.selectors';

import { BILLING_KEY } from '../../dev/app/billingFake';
import { KEYCHAIN_PREFIX } from '../../dev/app/keychainFake';
import { ACCOUNTS } from '../../dev/stand-in/standIn';
import { version as release } from '../../package.json';
import { startApp } from '../support/appHarness';
import { load } from '../support/monitoring';
import { searchSource } from '../support/sourceSearch';
import { linesOf, readFixtures } from './fixtures';

const fixtures = readFixtures();

/** What goes in the blanks of the keychain's items. The stand-in makes the key as it starts. */
function secretsFrom({ standIn: { sampleLogin, tokens }, clock }) {
  const { clientId, teamId, keyId, privateKeyPem } = sampleLogin;
  const digest = createHash('sha256').update(JSON.stringify([clientId, teamId, keyId, privateKeyPem]));
  return {
    ...sampleLogin,
    madeWith: digest.digest('hex'),
    value: tokens[0],
    expiresAt: clock.now() + 600_000,
  };
}

/** Launches on the fixture alone: neither Apple nor the app store answers. */
async function upgradeFrom({ storage, keychain, dataOf }) {
  const app = await startApp({
    orgId: null,
    now: Math.max(...dataOf('account/activity').map(({ at }) => at)),
  });
  const { device, standIn } = app;
  const secrets = secretsFrom(app);
  await app.restart(() => {
    device.items.clear();
    device.secrets.clear();
    for (const [key, record] of storage) device.items.set(key, JSON.stringify(record));
    for (const [name, shape] of keychain) {
      const item = JSON.stringify(shape, (field, value) => secrets[field] ?? value);
      device.secrets.set(KEYCHAIN_PREFIX + name, item);
    }
    device.secrets.set(BILLING_KEY, '{"offline":true}');
    standIn.inject({ match: {}, fault: { type: 'unreachable' } });
  });
  return app;
}

describe.each(fixtures)('what $file holds', (fixture) => {
  const { dataOf } = fixture;

  test('opens signed in, with its organizations, settings, premium, draft and set to resume', async () => {
    const state = (await upgradeFrom(fixture)).getState();
    const [{ orgId, draft }] = dataOf('account/draft');
    expect(selectEntry(state)).toBe('app');
    expect(selectPremium(state)).toBe(true);
    expect([state.account.orgs]).toMatchObject(dataOf('account/orgs'));
    expect([state.account.settings]).toMatchObject(dataOf('device/settings'));
    expect([state.changes.resumeSet]).toMatchObject(dataOf('account/resume'));
    expect(selectDraft(state, orgId)).toMatchObject(draft);
  });

  test('opens its whole activity log, where what was being sent is now not confirmed', async () => {
    const log = selectLog((await upgradeFrom(fixture)).getState());
    const stored = dataOf('account/activity').sort((a, b) => a.serial - b.serial);
    const opened = (item) => (item.outcome === 'sending' ? { ...item, outcome: 'not-confirmed' } : item);
    expect(log.map(packBatch)).toMatchObject(
      stored.map((batch) => ({ ...batch, patterns: batch.patterns.map(opened) })),
    );
    for (const batch of log) expect(batchSummary(batch).title).toMatch(/\w/);
  });

  test('opens every cache entry, and shows its figures', async () => {
    const app = await upgradeFrom(fixture);
    expect([app.getState().monitoring.cache.cards]).toMatchObject(dataOf('account/cache-index'));
    expect(await app.services.records.readAll(ENTRY_FORMAT)).toMatchObject(dataOf('account/cache'));

    app.dispatch(periodChosen('7D'));
    const { line } = await load(app);
    expect(line('Frühling').metrics.spend).toEqual({ amount: '24.6912', currency: 'EUR' });
  });

  test('uses the stored token, and then signs in with the stored key', async () => {
    const { standIn, services } = await upgradeFrom(fixture);
    standIn.clearFaults();
    await services.ads.listOrgs();
    expect(standIn.tokens).toHaveLength(1);
    standIn.expireTokens();
    await services.ads.listOrgs();
    expect(standIn.tokens).toHaveLength(2);
  });
});

describe('what 1.1.0 holds only without premium, and so not in its fixture', () => {
  const fixture = fixtures.find(({ file }) => file === '1.1.0.jsonl');
  async function upgradeWith(fields) {
    const storage = fixture.storage.map(([key, { data, ...rest }]) => [
      key,
      { ...rest, data: key in fields ? { ...data, ...fields[key] } : data },
    ]);
    return (await upgradeFrom({ ...fixture, storage })).getState();
  }

  test('opens with a purchase that waits for approval', async () => {
    const state = await upgradeWith({ 'device/premium/': { owned: false, requestedAt: 1_800_000_000_000 } });
    expect(selectPending(state, 1_800_000_060_000)).toBe(true);
  });

  test('opens with the organization that was kept over a second sign-in', async () => {
    const state = await upgradeWith({
      'device/premium/': { owned: false },
      'account/orgs/': { activeOrgId: null, keptOrgId: ACCOUNTS.typical },
    });
    expect([ACCOUNTS.typical, ACCOUNTS.yen].map((id) => selectOrgLocked(state, id))).toEqual([false, true]);
  });
});

describe('the newest fixture', () => {
  const { file, storage, keychain, dataOf } = fixtures.at(-1);

  test('is this release’s', () => {
    expect(file).toBe(`${release}.jsonl`);
  });

  test('holds every record format in the source, at its current version', () => {
    const declared = searchSource(/owner: '(\w+)',\s+name: '([\w-]+)',\s+version: (\d+)/g);
    expect(declared).toHaveLength(searchSource(/owner: '\w+'(?! \|)/g).length);
    const held = storage.map(([key, { version }]) => [...key.split('/', 2), version].join(' '));
    expect(new Set(held)).toEqual(new Set(declared.map((match) => match.slice(1).join(' '))));
  });

  test('holds the keychain items in the shape that the app now writes', async () => {
    const { device } = await startApp({ orgId: null });
    const written = linesOf(device).flatMap(([place, ...entry]) => (place === 'keychain' ? [entry] : []));
    const timeless = (items) => JSON.stringify(items, (field, value) => (field === 'expiresAt' ? 0 : value));
    expect(timeless(keychain)).toBe(timeless(written));
  });

  test('holds every kind of change, and every outcome', () => {
    const items = dataOf('account/activity').flatMap(({ patterns }) => patterns);
    const kinds = ChangeSchema.options.map(({ entries }) => entries.kind.literal);
    expect(new Set(items.map(({ change }) => change.kind))).toEqual(new Set(kinds));
    expect(new Set(items.map(({ outcome }) => outcome))).toEqual(new Set(ItemSchema.entries.outcome.options));
  });
});
