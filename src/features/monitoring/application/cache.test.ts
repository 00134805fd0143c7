import { connectionChanged } from '@/core/app/lifecycle.actions';
import { connect, deleteCredentials } from '@/features/account/application/signIn.thunks';

import { ACCOUNTS } from '../../../../dev/stand-in/standIn';
import { startApp } from '../../../../test/support/appHarness';
import {
  ACCOUNT,
  load,
  look,
  reportPath,
  scopesOf,
  sent,
  settled,
  shownMetrics,
  visit,
} from '../../../../test/support/monitoring';
import { CACHE_LIMIT, ENTRY_LIMIT } from '../domain/cache.rules';
import { datesCaption } from '../domain/captions.rules';
import { CAMPAIGNS, listPart } from '../domain/parts.rules';
import { openStored } from './cache.thunks';
import { selectObjects } from './objects.selectors';
import { readList, readObjects } from './objects.thunks';
import { selectShownAge } from './spend.selectors';
import { periodChosen } from './view.slice';

const NOON = Date.parse('2027-03-10T20:05:00Z');
const HOUR = 3_600_000;

const entries = (app) => [...app.device.items].filter(([key]) => key.startsWith('account/cache'));
const bytesOf = ([key, value]) => Buffer.byteLength(key + value);

/** Lets a second pass, by when everything that was read has been stored. */
async function aSecondLater(app) {
  for (let half = 0; half < 2; half++) {
    app.clock.jump(500);
    await new Promise((resolve) => app.clock.after(1, resolve));
  }
}

async function restartOffline(app, after = 0) {
  await aSecondLater(app);
  await app.restart(() => app.clock.jump(after));
  app.dispatch(connectionChanged(false));
}

test('launch has the figures before any reply', async () => {
  const app = await startApp({ now: NOON });
  const before = await load(app);
  await aSecondLater(app);

  await app.restart(() =>
    app.standIn.inject({ match: {}, times: Infinity, fault: { type: 'hold-request' } }),
  );

  const { lines, overview, standing } = look(app);
  expect({ lines, overview }).toEqual({ lines: before.lines, overview: before.overview });
  expect(standing.age).toBe(before.standing.age);
});

test('offline the next day, saved levels show under their own dates, others say so, and all recover', async () => {
  const app = await startApp({ now: NOON });
  const saved = scopesOf(app).keyword('budget planner');
  const unsaved = scopesOf(app, 'Pennywell Brand', 'Brand Terms').campaign;
  const before = await visit(app, saved);
  await restartOffline(app, 24 * HOUR);

  const after = await visit(app, saved);
  expect([after.lines, after.summary]).toEqual([before.lines, before.summary]);
  expect(after.reading).toMatchObject({ day: '2027-03-10', holdings: { today: '2027-03-11' } });
  expect(selectShownAge(app.getState())).toBe(before.standing.age);

  expect((await visit(app, unsaved)).standing).toMatchObject({
    lacking: true,
    loading: false,
    failure: undefined,
  });
  app.dispatch(connectionChanged(true));
  await settled(app);
  expect(look(app, unsaved)).toMatchObject({ reading: { day: '2027-03-11' }, standing: { lacking: false } });
});

describe('offline, with only the level above read since midnight', () => {
  test('a campaign shows whole under the dates of its saved ad groups, until Apple is back', async () => {
    const app = await startApp({ now: NOON });
    const { campaign } = scopesOf(app);
    const before = await load(app, campaign);
    app.clock.jump(20 * HOUR);
    await load(app);
    await restartOffline(app);

    const after = await visit(app, campaign);
    expect(datesCaption(after.reading, 'UTC')).toMatch(/^Mar 4 – Mar 10 .*Today not included$/);
    expect(after.lines).toEqual(before.lines);
    expect([after.summary, ...after.summary.series].map(shownMetrics)).toEqual(
      [before.summary, ...before.summary.series].map(shownMetrics),
    );
    expect(after.standing).toMatchObject({ lacking: false, loading: false });
    expect(after.standing.age).toBeLessThan(NOON + HOUR);
    expect(look(app).reading.day).toBe('2027-03-11');

    app.dispatch(connectionChanged(true));
    expect(look(app, campaign).summary.series.at(-1).at).toBe('2027-03-11');
  });

  test('a keyword shows its saved terms, and not its newer totals under their dates', async () => {
    const app = await startApp({ now: NOON });
    const keyword = scopesOf(app).keyword('budget planner');
    const before = await load(app, keyword);
    app.clock.jump(20 * HOUR);
    await visit(app);
    await restartOffline(app);

    const { reading, lines, summary, standing } = await visit(app, keyword);
    expect([reading.day, lines]).toEqual(['2027-03-10', before.lines]);
    expect(summary).toMatchObject({ metrics: null, series: before.summary.series });
    expect(standing.lacking).toBe(true);
  });
});

test('All keywords and what needs attention are there offline', async () => {
  const app = await startApp({ now: NOON });
  const before = await visit(app, { of: 'allKeywords' });
  await restartOffline(app, HOUR);

  const after = await visit(app, { of: 'allKeywords' });

  expect([after.lines, after.attention]).toEqual([before.lines, before.attention]);
});

test('reading one object again does not lose the rest of its stored list', async () => {
  const app = await startApp({ now: NOON });
  const { adGroup } = scopesOf(app);
  const before = await load(app, adGroup);
  const { object } = before.line('budget planner');
  await aSecondLater(app);
  await app.restart(() => app.standIn.account(app.orgId).keywords.edit(object.id, { status: 'PAUSED' }));

  await app.dispatch(readObjects({ orgId: app.orgId, lane: 'check' }, [object]));
  await restartOffline(app);

  const after = await load(app, adGroup);
  expect(after.lines).toHaveLength(before.lines.length);
  expect(after.line('budget planner').object.status).toBe('PAUSED');
});

test('storage does not bring back an object that a fresh list has left out', async () => {
  const app = await startApp({ now: NOON });
  const { campaign, adGroup } = scopesOf(app);
  const scope = { level: 'adGroup', campaignId: campaign.campaignId };
  await load(app, campaign);
  await aSecondLater(app);
  await app.restart(() => app.standIn.account(app.orgId).adGroups.remove(adGroup.adGroupId));

  await app.dispatch(readList({ orgId: app.orgId, lane: 'check' }, scope));
  await app.dispatch(openStored(app.orgId, [listPart(scope)]));

  expect(
    selectObjects(app.getState(), app.orgId)
      .list(scope)
      .map(({ name }) => name),
  ).toEqual(['Bills', 'Search Match']);
});

test.each([
  ['entries', 'account/cache/'],
  ['index', 'account/cache-index/'],
])('damage to the cache’s %s costs a refetch and nothing else', async (_what, prefix) => {
  const app = await startApp({ now: NOON });
  const before = await load(app);
  await aSecondLater(app);
  await app.restart(() => {
    for (const [key, value] of entries(app))
      if (key.startsWith(prefix)) app.device.items.set(key, value.slice(0, 40));
    app.standIn.clearRequests();
  });

  expect(look(app).lines).toEqual([]);
  expect((await load(app)).lines).toEqual(before.lines);
  expect(sent(app, reportPath('campaigns'))).toHaveLength(1);
});

test('full storage fails no screen, and the cache works again once there is room', async () => {
  const app = await startApp({ now: NOON });
  app.device.storageFault = new Error('Disk full');
  const { standing, lines } = await load(app);
  await aSecondLater(app);
  expect([standing.failure, lines.length, entries(app)]).toEqual([undefined, 12, []]);

  app.device.storageFault = null;
  await load(app, ACCOUNT, { force: true });
  await restartOffline(app);
  expect(look(app).lines).toEqual(lines);
});

test('nothing is stored after the credentials are deleted', async () => {
  const app = await startApp();
  await load(app);
  const late = app.standIn.inject({ match: { path: reportPath('adgroups') }, fault: { type: 'hold-reply' } });
  const loading = load(app, scopesOf(app).campaign).catch(() => 'signed out');
  await late.reached;

  await app.dispatch(deleteCredentials());
  late.release();
  await loading;
  await aSecondLater(app);

  expect(entries(app)).toEqual([]);
  expect(app.getState().monitoring).toEqual(expect.objectContaining({ objects: {}, reports: {} }));
});

test('new credentials drop what is cached of accounts that they do not reach', async () => {
  const app = await startApp();
  await load(app);
  await aSecondLater(app);

  await app.dispatch(connect(app.standIn.addLogin({ accountIds: [ACCOUNTS.euro] })));
  await aSecondLater(app);

  expect(entries(app).filter((entry) => entry.join().includes(String(app.orgId)))).toEqual([]);
  expect(selectObjects(app.getState(), app.orgId).list(CAMPAIGNS)).toEqual([]);
  expect(app.getState().monitoring.reports).toEqual({});
});

test('a large account stays within the limits, keeping its campaigns, top spenders and true totals', async () => {
  const app = await startApp({ now: NOON, orgId: ACCOUNTS.large });
  const scopes = scopesOf(app, 'Pennywell Worldwide', 'Long Tail');
  app.dispatch(periodChosen('30D'));
  const account = await visit(app);
  await visit(app, scopes.terms);
  const group = await load(app, scopes.adGroup);
  await restartOffline(app);

  const sizes = entries(app).map(bytesOf);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(ENTRY_LIMIT);
  const total = sizes.reduce((sum, size) => sum + size);
  expect(total).toBeLessThanOrEqual(CACHE_LIMIT);
  expect(total).toBeGreaterThan(CACHE_LIMIT - 2 * ENTRY_LIMIT);

  app.dispatch(periodChosen('30D'));
  const storedAccount = await load(app);
  expect(storedAccount.lines).toHaveLength(120);
  expect(storedAccount.overview).toEqual(account.overview);

  const storedGroup = await load(app, scopes.adGroup);
  expect(storedGroup.lines.slice(0, 1000)).toEqual(group.lines.slice(0, 1000));
  expect(storedGroup.summary.metrics).toEqual(group.summary.metrics);
  expect(storedGroup.standing).toMatchObject({ shortfall: 'cut', partial: true, loading: false });

  app.dispatch(connectionChanged(true));
  expect((await load(app, scopes.adGroup)).lines).toHaveLength(5000);
}, 60_000);
