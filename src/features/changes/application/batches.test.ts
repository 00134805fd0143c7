import { until } from '../../../../test/support/adsRig';
import { startApp } from '../../../../test/support/appHarness';
import { changeSteps } from '../../../../test/support/changeSteps';
import { batchSummary } from '../domain/batchText.rules';
import { selectLog } from './activity.selectors';
import { proposeRetry, proposeUndo } from './followUp.thunks';
import { proposePauseAll } from './pauseAll.thunks';
import { proposeStatus } from './proposal.thunks';

const BULK = { path: '/keywords/bulk-update' };

async function start(count, textOf = (index) => `keyword ${index}`) {
  const app = await startApp({ prepare: (standIn) => standIn.addAccount({}) });
  const account = app.standIn.account(app.orgId);
  const { id: campaignId } = account.addCampaign();
  const groups = ['A', 'B'].map((name) => account.addAdGroup({ campaignId, name }));
  for (let index = 0; index < count; index += 1) {
    account.addKeyword({ adGroupId: groups[index % 2].id, text: textOf(index) });
  }
  const steps = changeSteps(app);
  const keywords = await steps.list({ level: 'keyword', campaignId });
  return { app, standIn: app.standIn, account, keywords, ...steps };
}

test('keywords go in bulk calls of up to 100, across ad groups, in one round', async () => {
  const { standIn, account, keywords, make, writes } = await start(250);
  const held = standIn.inject({ match: BULK, times: 3, fault: { type: 'hold-reply' } });

  const pausing = make(proposeStatus(keywords, 'PAUSED'));
  await until(() => writes().length === 3);
  held.release();
  await pausing;
  expect(
    writes()
      .map(({ body }) => body.items.length)
      .sort(),
  ).toEqual([100, 100, 50]);
  expect(account.keywords.list({ status: 'ENABLED' })).toEqual([]);
});

test('a bulk reply in another order, with one failure, is told by item, and a retry sends that one', async () => {
  const { standIn, keywords, make, writes } = await start(3);
  standIn.inject({
    match: BULK,
    fault: { type: 'partial', failed: [1], order: [2, 0, 1], message: 'Under review' },
  });

  const batch = await make(proposeStatus(keywords, 'PAUSED'));
  expect(batchSummary(batch)).toMatchObject({ title: 'Pause 3 keywords', detail: '2 paused, 1 refused' });
  expect(batch.items[1]).toMatchObject({ change: { target: { name: 'keyword 1' } }, reason: 'Under review' });

  await make(proposeRetry(batch.id));
  expect(writes()[1].body.items.map(({ data }) => data.id)).toEqual([keywords[1].id]);
});

test('undoing a batch leaves alone what was paused before it', async () => {
  const { account, keywords, make } = await start(3);
  account.keywords.edit(keywords[0].id, { status: 'PAUSED' });

  const { id } = await make(proposeStatus(keywords, 'PAUSED'));
  await make(proposeUndo(id));
  expect(account.keywords.list().map(({ status }) => status)).toEqual(['PAUSED', 'ENABLED', 'ENABLED']);
});

test('a batch of 5,001 is refused; one of 5,000 is sent, and its record fits what Android can read back', async () => {
  const { app, standIn, keywords, make, news } = await start(5001, (index) => `${index}`.padEnd(80, '植'));

  expect(await app.dispatch(proposeStatus(keywords, 'PAUSED'))).toBe(false);
  expect(news[0].detail).toContain('at most 5,000');

  standIn.inject({
    match: BULK,
    times: 25,
    fault: { type: 'error', status: 400, message: 'No. '.repeat(60) },
  });
  const batch = await make(proposeStatus(keywords.slice(1), 'PAUSED'));
  expect(batchSummary(batch).detail).toBe('2,500 paused, 2,500 refused');
  expect(Buffer.byteLength(app.device.items.get(`account/activity/${batch.id}`))).toBeLessThan(2_000_000);

  await app.restart();
  expect(selectLog(app.getState())).toEqual([batch]);
}, 120_000);

describe('the stored log', () => {
  async function pauseAndWait(intercept = (_count) => {}) {
    const { app, keywords, make } = await start(1);
    const { records } = app.services;
    const { write } = records;
    const stored = [];
    records.write = async (format, data, id) => {
      if (format.name === 'activity') intercept(stored.push(data.patterns[0].outcome));
      return write(format, data, id);
    };
    await make(proposeStatus(keywords, 'PAUSED'));
    app.clock.jump(1000);
    await new Promise((resolve) => app.clock.after(1, resolve));
    return stored;
  }

  test('gets a batch once before it is sent, and once after', async () => {
    expect(await pauseAndWait()).toEqual(['sending', 'applied']);
  });

  test('loses its oldest batches past 1 MB, and the set to resume outlives its own', async () => {
    const { app, keywords, make } = await start(2000, (index) => `${index}`.padEnd(80, '植'));
    await make(proposePauseAll());
    const paused = await make(proposeStatus(keywords, 'PAUSED'));
    expect(selectLog(app.getState())).toHaveLength(2);

    const resumed = await make(proposeUndo(paused.id));
    await app.restart();

    expect(selectLog(app.getState()).map(({ id }) => id)).toEqual([resumed.id]);
    expect(app.getState().changes.resumeSet).toHaveLength(1);
  });

  test('gets it again when that write failed', async () => {
    const failSecond = (count) => {
      if (count === 2) throw new Error('Disk full');
    };
    expect(await pauseAndWait(failSecond)).toEqual(['sending', 'applied', 'applied']);
  });
});
