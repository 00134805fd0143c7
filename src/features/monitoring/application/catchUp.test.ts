import { selectEntry } from '@/features/account/application/account.selectors';

import { ACCOUNTS } from '../../../../dev/stand-in/standIn';
import { startApp } from '../../../../test/support/appHarness';
import { look, reportPath, sent, settled, visit } from '../../../../test/support/monitoring';
import { CACHE_LIMIT, evictions } from '../domain/cache.rules';
import { coverageCaption } from '../domain/captions.rules';
import { catchUpAsked, refreshAsked } from './view.slice';

const NOON = Date.parse('2027-01-07T20:00Z');
const ALL_KEYWORDS = { of: 'allKeywords' };

test('a screen left open is read again once it is over two minutes old', async () => {
  const app = await startApp({ now: NOON });
  const { age } = (await visit(app)).standing;

  app.clock.jump(3 * 60_000);
  await app.until(() => look(app).standing.age !== age);
  await app.until(() => !look(app).standing.loading);
  expect(look(app).standing.age - age).toBeGreaterThanOrEqual(3 * 60_000);
});

test('a screen that failed to load recovers by itself', async () => {
  const app = await startApp({ now: NOON });
  app.standIn.inject({ match: { path: reportPath('campaigns') }, fault: { type: 'error', status: 503 } });
  expect((await visit(app)).overview.metrics).toBeNull();

  app.clock.jump(60_000);
  await app.until(() => look(app).overview.metrics && !look(app).standing.loading);
  expect(look(app).standing.failure).toBeUndefined();
});

test('four 429s running give an error, and leave the figures and the sign-in as they were', async () => {
  const app = await startApp({ now: NOON });
  const { overview } = await visit(app);
  app.standIn.clearRequests();
  const fault = { type: 'error', status: 429, retryAfter: 0 };
  app.standIn.inject({ match: { path: reportPath('campaigns') }, times: 4, fault });

  app.dispatch(refreshAsked());
  await settled(app);
  expect(sent(app, reportPath('campaigns'))).toHaveLength(4);
  expect(look(app)).toMatchObject({ overview, standing: { failure: { kind: 'throttled' } } });
  expect(selectEntry(app.getState())).toBe('app');
});

test('Retry on All keywords reads only the campaigns that failed', async () => {
  const app = await startApp({ now: NOON });
  app.standIn.inject({
    match: { path: reportPath('keywords') },
    times: 2,
    fault: { type: 'error', status: 503 },
  });
  expect((await visit(app, ALL_KEYWORDS)).standing.coverage.failed).toHaveLength(2);
  app.standIn.clearRequests();

  app.dispatch(catchUpAsked());
  await app.until(() => !look(app, ALL_KEYWORDS).standing.lacking);
  expect(sent(app, reportPath('keywords'))).toHaveLength(2);
});

test('Refresh drops a finding that was paused elsewhere', async () => {
  const app = await startApp({ now: NOON });
  expect((await visit(app)).attention.findings).toHaveLength(4);
  const { keywords } = app.standIn.account(ACCOUNTS.typical);
  keywords.edit(keywords.find({ text: 'money manager' }).id, { status: 'PAUSED' });

  app.dispatch(refreshAsked());
  await settled(app);
  expect(look(app).attention.findings).toHaveLength(3);
});

test('a check that could not even start says so', async () => {
  const app = await startApp({ now: NOON });
  app.standIn.inject({ match: { path: reportPath('campaigns') }, fault: { type: 'error', status: 503 } });

  expect(coverageCaption((await visit(app)).attention)).toBe('Not fully checked');
});

test('a full cache gives up an account-wide load’s smallest spenders before its biggest', () => {
  const cards = [
    { id: 'biggest', bytes: CACHE_LIMIT - 100 },
    { id: 'smaller', bytes: 100, spare: true },
    { id: 'smallest', bytes: 100, spare: true },
  ];
  expect(evictions(cards)).toEqual(['smallest']);
});
