import { selectHoldUntil } from '@/features/account/application/account.selectors';

import { startApp } from '../../../../test/support/appHarness';
import { changeSteps } from '../../../../test/support/changeSteps';
import { selectMarkingItem, selectUnsettledTitles } from './activity.selectors';
import { proposeStatus, submitEdit } from './proposal.thunks';

const PUT = { method: 'PUT' };
const READ = { path: '/campaigns/query' };

async function start() {
  const app = await startApp({ premium: true });
  const steps = changeSteps(app);
  const [running, paused] = [
    await steps.named('Pennywell US Generic'),
    await steps.named('Stridelog Rivals'),
  ];

  /** Lets time pass in steps that time no request out. A read of our own follows each read-back through. */
  async function pass(seconds) {
    for (let passed = 0; passed < seconds; passed += 5) {
      app.clock.jump(5_000);
      await steps.list({ level: 'campaign' });
    }
  }
  return { app, standIn: app.standIn, running, paused, pass, ...steps };
}

test('a write whose reply was lost is settled as applied by the next read, and is not sent again', async () => {
  const { standIn, running, make, settled, outcomesOf, held, writes } = await start();
  standIn.inject({ match: PUT, fault: { type: 'lost', applied: true } });

  const batch = await make(proposeStatus([running], 'PAUSED'));
  await settled();
  expect([outcomesOf(batch), held(running).status, writes().length]).toEqual([['applied'], 'PAUSED', 1]);
});

test('the old value settles it as not applied only after two minutes', async () => {
  const { standIn, running, make, pass, settled, outcomesOf, markOn, news } = await start();
  standIn.inject({ match: PUT, fault: { type: 'lost', applied: false } });

  const batch = await make(proposeStatus([running], 'PAUSED'));
  await pass(95);
  expect(markOn(running)).toBe('not-confirmed');
  await pass(45);
  await settled();
  expect(outcomesOf(batch)).toEqual(['not-applied']);
  expect(news.map(({ title }) => title)).toEqual(['Not confirmed', 'Not paused']);
});

test('a clock that is set back does not leave it unsettled for that long', async () => {
  const { app, standIn, running, make, pass, markOn, outcomesOf } = await start();
  standIn.inject({ match: PUT, fault: { type: 'lost', applied: false } });
  const batch = await make(proposeStatus([running], 'PAUSED'));
  await app.restart(() => app.clock.jump(-3_600_000));

  await pass(95);
  expect(markOn(running)).toBe('not-confirmed');
  for (let steps = 0; steps < 100 && markOn(running); steps++) await pass(5);
  expect(outcomesOf(batch)).toEqual(['not-applied']);
});

test('until it is settled, pausing is the only change that the object accepts', async () => {
  const { standIn, paused, make, open } = await start();
  standIn.inject({ match: PUT, fault: { type: 'late' } });
  await make(proposeStatus([paused], 'ENABLED'));

  expect((await open(proposeStatus([paused], 'ENABLED'))).going).toEqual([]);
  expect((await open(submitEdit(paused, { name: 'Renamed' }))).going).toEqual([]);
  expect((await open(proposeStatus([paused], 'PAUSED'))).going).toHaveLength(1);
});

test('a resume that lands after a later pause keeps its mark, and is then called out', async () => {
  const { standIn, paused, make, pass, settled, held, markOn, outcomesOf, news } = await start();
  const resume = standIn.inject({ match: PUT, fault: { type: 'late' } });
  await make(proposeStatus([paused], 'ENABLED'));
  const pause = await make(proposeStatus([paused], 'PAUSED'));
  expect([held(paused).status, markOn(paused)]).toEqual(['PAUSED', 'not-confirmed']);

  resume.release();
  await pass(10);
  await settled();
  expect(held(paused).status).toBe('ENABLED');
  expect(news[news.length - 1]).toMatchObject({ tone: 'error', title: 'Running again' });
  expect(outcomesOf(pause)).toEqual(['not-applied']);
});

test('a pause stays marked while an unanswered resume could land, even one that a read has settled', async () => {
  const { app, standIn, paused, make, pass, settled, held } = await start();
  const resume = standIn.inject({ match: PUT, fault: { type: 'late' } });
  await make(proposeStatus([paused], 'ENABLED'));
  standIn.account(app.orgId).campaigns.edit(paused.id, { status: 'ENABLED' });
  await pass(10);
  await settled();

  await make(proposeStatus([paused], 'PAUSED'));
  expect(held(paused).status).toBe('PAUSED');
  expect(selectMarkingItem(app.getState(), app.orgId, held(paused))).toBeDefined();

  resume.release();
  app.clock.jump(10_000);
  await app.until(() => held(paused).status === 'ENABLED');
});

test('a pause cancels a resume that has not been sent', async () => {
  const { app, standIn, paused, make, open, confirm, writes } = await start();
  standIn.inject({ match: PUT, fault: { type: 'error', status: 429, retryAfter: 10 } });
  const resuming = make(proposeStatus([paused], 'ENABLED'));
  await app.until(selectHoldUntil);

  const pausing = confirm(await open(proposeStatus([paused], 'PAUSED'), { checked: false }));
  expect((await resuming).items).toMatchObject([{ outcome: 'not-applied', unsent: true }]);
  app.clock.jump(10_000);
  await pausing;
  expect(writes().map(({ body, status }) => `${body.status} ${status}`)).toEqual([
    'ENABLED 429',
    'PAUSED 200',
  ]);
});

test('a write that the app did not live to see answered is read back at launch', async () => {
  const { app, standIn, running, make, settled, held } = await start();
  const write = standIn.inject({ match: PUT, fault: { type: 'hold-reply' } });
  void make(proposeStatus([running], 'PAUSED'));
  await write.reached;

  await app.restart();
  expect(selectUnsettledTitles(app.getState())).toEqual(['Pause Pennywell US Generic']);
  await settled();
  expect(held(running).status).toBe('PAUSED');
});

test.each([
  ['a slow read', false],
  ['a lagging read after a restart', true],
])('%s does not bring back the value from before a write', async (_name, restarts) => {
  const { app, standIn, paused, make, list, held } = await start();
  const slow = standIn.inject({ match: READ, fault: { type: 'hold-reply' } });
  const reading = list({ level: 'campaign' });
  await slow.reached;
  await make(proposeStatus([paused], 'ENABLED'));
  slow.release();
  await reading;

  if (restarts) {
    await app.restart();
    standIn.inject({ match: READ, fault: { type: 'stale' } });
    await list({ level: 'campaign' });
  }
  expect(held(paused).status).toBe('ENABLED');
});
