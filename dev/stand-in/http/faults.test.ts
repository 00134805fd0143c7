import { until } from '../../../test/support/adsRig';
import { bareClient } from '../bareClient';
import { ACCOUNTS, countRounds, startStandIn } from '../standIn';

let standIn, api, account, id;

beforeEach(async () => {
  standIn = await startStandIn();
  api = await bareClient(standIn, ACCOUNTS.euro);
  account = standIn.account(ACCOUNTS.euro);
  [{ id }] = account.campaigns.list();
  standIn.clearRequests();
});
afterEach(() => standIn.close());

const pause = () => api.put(`/campaigns/${id}`, { status: 'PAUSED' });
const read = async () => (await api.get(`/campaigns/${id}`)).data.result.status;
const stored = () => account.campaigns.get(id).status;

test.each([
  [
    { type: 'error', status: 500, message: 'No.' },
    { status: 500, data: { error: { details: [{ message: 'No.' }] } } },
  ],
  [
    { type: 'error', status: 200, shape: 'legacy', code: 'X' },
    { status: 200, data: { error: { errors: [{ messageCode: 'X' }] } } },
  ],
  [
    { type: 'error', status: 429, retryAfter: 20 },
    { headers: expect.objectContaining({ 'retry-after': '20' }) },
  ],
  [{ type: 'html' }, { status: 503, data: expect.stringContaining('<html>') }],
  [
    { type: 'reply', body: { result: 7 } },
    { status: 200, data: { result: 7 } },
  ],
  [{ type: 'ignored' }, { status: 200, data: { result: { status: 'ENABLED' } } }],
])('%j answers without applying', async (fault, reply) => {
  standIn.inject({ fault });
  const { status, data, headers } = await pause();
  expect({ status, data, headers }).toMatchObject(reply);
  expect(stored()).toBe('ENABLED');
});

test('a fault strikes only what it matches, after `skip`, for `times`', async () => {
  standIn.inject({
    match: { method: 'POST', path: '/campaigns/query' },
    skip: 1,
    times: 2,
    fault: { type: 'html' },
  });
  for (const path of ['campaigns', 'adgroups', 'campaigns', 'campaigns', 'campaigns'])
    await api.post(`/${path}/query`, {});
  expect(standIn.requests.map(({ status }) => status)).toEqual([200, 200, 503, 503, 200]);
});

test.each([true, false])('a reply is lost, with applied: %s', async (applied) => {
  standIn.inject({ fault: { type: 'lost', applied } });
  await expect(pause()).rejects.toThrow();
  expect(stored()).toBe(applied ? 'PAUSED' : 'ENABLED');
  expect(standIn.requests).toMatchObject([{ applied, status: null }]);
});

test('a late write lands when the clock reaches it', async () => {
  standIn.inject({ fault: { type: 'late', afterMs: 90_000 } });
  await expect(pause()).rejects.toThrow();
  standIn.clearFaults();
  expect(await read()).toBe('ENABLED');
  standIn.setClock(Date.now() + 91_000);
  expect(await read()).toBe('PAUSED');
  expect(standIn.requests[0].applied).toBe(true);
});

test('a stale read misses a recent write', async () => {
  await pause();
  standIn.inject({ fault: { type: 'stale' } });
  expect([await read(), await read()]).toEqual(['ENABLED', 'PAUSED']);
});

test.each([
  ['hold-reply', 'ENABLED'],
  ['hold-request', 'PAUSED'],
])('a read under %s, released after a pause, says %s', async (type, expected) => {
  const held = standIn.inject({ fault: { type } });
  const slowRead = read();
  await held.reached;
  await pause();
  expect(standIn.requests[0].finishedAt).toBeNull();
  held.release();
  expect(await slowRead).toBe(expected);
});

test('a held request is finished once its client gives up', async () => {
  const held = standIn.inject({ fault: { type: 'hold-request' } });
  const stop = new AbortController();
  void held.reached.then(() => stop.abort());
  await expect(api.get('/acls', { signal: stop.signal })).rejects.toThrow();
  await until(() => standIn.requests[0].finishedAt !== null);
  expect(standIn.requests).toMatchObject([{ status: null }]);
});

test('a request whose handler throws gets a 500 that says why, and is finished', async () => {
  account.campaigns.edit(id, { dailyBudget: 'plenty' });
  const { status, data } = await api.get(`/campaigns/${id}`);
  expect([status, data]).toEqual([500, expect.stringMatching(/^The stand-in failed.*Invalid number/)]);
  await until(() => standIn.requests[0].finishedAt !== null);
});

test('a partial bulk failure refuses the chosen items, and reorders the results', async () => {
  const ids = account.keywords
    .list()
    .slice(0, 3)
    .map((keyword) => keyword.id);
  const items = ids.map((keywordId, index) => ({
    correlationId: index + 1,
    data: { id: keywordId, status: 'PAUSED' },
  }));
  standIn.inject({ fault: { type: 'partial', failed: [1], order: [2, 0, 1] } });
  const { data } = await api.post('/keywords/bulk-update', { items, allowPartialSuccess: true });
  expect(data.result.map((item) => `${item.correlationId} ${item.success}`)).toEqual([
    '3 true',
    '1 true',
    '2 false',
  ]);
  expect(ids.map((keywordId) => account.keywords.get(keywordId).status)).toEqual([
    'PAUSED',
    'ENABLED',
    'PAUSED',
  ]);
});

test('a repeated page ignores the offset', async () => {
  standIn.inject({ fault: { type: 'repeat-page' } });
  const { data } = await api.post('/campaigns/query', { pagination: { offset: 1, pageSize: 1 } });
  expect(data.result).toMatchObject([{ id }]);
});

test('the API stays unreachable until the fault is removed', async () => {
  const outage = standIn.inject({ fault: { type: 'unreachable' } });
  await expect(read()).rejects.toThrow();
  await expect(pause()).rejects.toThrow();
  outage.remove();
  expect(await read()).toBe('ENABLED');
});

test('the quota counts down, refuses, and comes back', async () => {
  let now = Date.now();
  standIn.setClock(() => now);
  standIn.setQuota({ limit: 5, remaining: 1, windowSeconds: 30 });
  expect((await api.get('/acls')).headers['ratelimit-remaining']).toBe('0');
  expect((await pause()).headers['retry-after']).toBe('30');
  now += 30_000;
  expect(await read()).toBe('ENABLED');
});

test('requests sent together are one round, even when the machine stalls for longer than the delay', async () => {
  const readTwo = () => Promise.all([read(), read()]);
  // This opens the connections.
  await readTwo();
  standIn.clearRequests();
  standIn.setDelay(10);
  const stall = () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 30) !== 'timed-out';
  standIn.inject({ match: { where: stall }, fault: { type: 'html' } });

  await readTwo();
  expect(standIn.countRounds()).toBe(1);
});

test('rounds are the longest chain of requests that wait for one another', () => {
  const span = (arrivedAt, finishedAt) => ({ arrivedAt, finishedAt });
  expect(countRounds([])).toBe(0);
  expect(countRounds([span(0, 10), span(1, 11), span(9, 19)])).toBe(1);
  expect(countRounds([span(0, 50), span(1, 11), span(12, 22), span(23, null)])).toBe(3);
});
