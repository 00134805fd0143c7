import { connectionChanged } from '@/core/app/lifecycle.actions';
import { loadScope } from '@/features/monitoring/application/scope.thunks';

import { startApp } from '../../../../test/support/appHarness';
import { changeSteps } from '../../../../test/support/changeSteps';
import { proposeRetry } from './followUp.thunks';
import { selectMaybeRunning, selectResumeSet, selectUnfinishedPauseAll } from './pauseAll.selectors';
import { proposePauseAll, proposeResumeSet } from './pauseAll.thunks';
import { proposeStatus } from './proposal.thunks';

const PUT = { method: 'PUT' };
const LIST = { path: '/campaigns/query' };

async function start() {
  const app = await startApp();
  const account = app.standIn.account(app.orgId);
  await app.dispatch(loadScope({ of: 'account' }));
  return {
    app,
    account,
    standIn: app.standIn,
    enabled: () => account.campaigns.list({ status: 'ENABLED' }).map(({ id }) => id),
    resumeSet: () =>
      selectResumeSet(app.getState(), app.orgId)
        .map(({ campaignId }) => campaignId)
        .sort(),
    unfinished: () => selectUnfinishedPauseAll(app.getState(), app.orgId),
    ...changeSteps(app),
  };
}

test('pauses today’s biggest spender first, and after a restart resumes exactly what it paused', async () => {
  const { app, account, enabled, resumeSet, make, news } = await start();
  const before = enabled();

  const { items } = await make(proposePauseAll());
  const spent = items.map(({ change }) =>
    Number(account.totals({ days: 1, campaignId: change.target.id }).spend),
  );
  expect(spent[0]).toBeGreaterThan(0);
  expect(spent).toEqual([...spent].sort((a, b) => b - a));
  expect([enabled(), news[0].title]).toEqual([[], 'All paused']);

  await app.restart();
  await app.dispatch(loadScope({ of: 'account' }));
  await make(proposeResumeSet(app.orgId));
  expect([enabled(), resumeSet()]).toEqual([before, []]);
});

test('also pauses a campaign that was made after the sheet was read', async () => {
  const { account, enabled, resumeSet, open, confirm, news } = await start();
  await open(proposePauseAll());
  const { id } = account.addCampaign({ name: 'Made elsewhere' });

  await confirm();
  expect([enabled(), news[0].title]).toEqual([[], 'All paused']);
  expect(resumeSet()).toContain(id);
});

test('does not say "All paused" without a fresh list that agrees', async () => {
  const { standIn, open, confirm, list, unfinished, news } = await start();
  await open(proposePauseAll());
  standIn.inject({ match: LIST, fault: { type: 'error', status: 503 } });

  await confirm();
  expect(news.map(({ title }) => title)).toEqual(['Pause all is not confirmed yet']);
  await list({ level: 'campaign' });
  expect([unfinished(), news[1].title]).toEqual([undefined, 'All paused']);
});

test('says how many may still be running, after a restart too, and pauses those alone', async () => {
  const { app, standIn, enabled, resumeSet, unfinished, make, list, news } = await start();
  const before = enabled();
  standIn.inject({ match: PUT, times: 2, fault: { type: 'error', status: 400 } });

  await make(proposePauseAll());
  expect(news[0].title).toBe('2 campaigns may still be running');

  await app.restart();
  await list({ level: 'campaign' });
  expect(selectMaybeRunning(app.getState(), app.orgId)).toHaveLength(2);
  expect((await make(proposeRetry(unfinished().id))).items).toHaveLength(2);
  expect([enabled(), unfinished(), resumeSet()]).toEqual([[], undefined, before]);
});

test('a resume that may yet land keeps it from saying "All paused"', async () => {
  const { standIn, named, make, news } = await start();
  standIn.inject({ match: PUT, fault: { type: 'late' } });
  await make(proposeStatus([await named('Stridelog Rivals')], 'ENABLED'));

  await make(proposePauseAll());
  expect(news[1].title).toBe('1 campaign may still be running');
});

test('a campaign whose earlier state no check confirmed starts unticked', async () => {
  const { app, standIn, account, enabled, open, confirm, make } = await start();
  const [pausedElsewhere, ...others] = enabled();
  account.campaigns.edit(pausedElsewhere, { status: 'PAUSED' });
  const check = standIn.inject({ match: LIST, fault: { type: 'hold-reply' } });

  const shown = await open(proposePauseAll(), { checked: false });
  await check.reached;
  await confirm(shown);
  check.release();
  await app.until((state) => selectResumeSet(state, app.orgId).some(({ certain }) => certain));

  await make(proposeResumeSet(app.orgId));
  expect(enabled()).toEqual(others);
});

test('a campaign leaves the set once it is seen enabled or deleted, and a second Pause all adds to it', async () => {
  const { account, enabled, resumeSet, make, list } = await start();
  const [resumed, deleted, ...others] = enabled();
  await make(proposePauseAll());

  account.campaigns.edit(resumed, { status: 'ENABLED' });
  account.campaigns.remove(deleted);
  await list({ level: 'campaign' });
  expect(resumeSet()).toEqual(others);

  await make(proposePauseAll());
  expect(resumeSet()).toEqual([resumed, ...others]);
});

test('a lagging list that leaves out a new campaign neither spares it nor counts it as deleted', async () => {
  const { standIn, account, enabled, list, make } = await start();
  account.addCampaign({ name: 'Made elsewhere' });
  await list({ level: 'campaign' });
  standIn.inject({ match: LIST, times: 2, fault: { type: 'stale' } });

  await make(proposePauseAll());
  expect(enabled()).toEqual([]);
});

test('a read-back alone never says "All paused"', async () => {
  const { app, standIn, unfinished, make, settled, news } = await start();
  const wholeList = { ...LIST, where: ({ body }) => body.filters.length === 0 };
  standIn.inject({ match: wholeList, times: Infinity, fault: { type: 'error', status: 503 } });
  standIn.inject({ match: PUT, fault: { type: 'lost', applied: false } });

  await make(proposePauseAll());
  await make(proposeRetry(unfinished().id));
  app.clock.jump(10_000);
  await settled();
  expect(news.map(({ title }) => title)).not.toContain('All paused');
});

test('a campaign whose own pause was still on its way is not offered for resuming', async () => {
  const { standIn, resumeSet, named, make, open, confirm } = await start();
  const campaign = await named('Pennywell US Generic');
  const pause = standIn.inject({ match: PUT, fault: { type: 'late' } });
  await make(proposeStatus([campaign], 'PAUSED'));

  await open(proposePauseAll());
  pause.release();
  await confirm();
  expect(resumeSet()).toHaveLength(10);
  expect(resumeSet()).not.toContain(campaign.id);
});

test('campaigns whose resumes were still on their way stay in the set', async () => {
  const { app, standIn, enabled, resumeSet, make, open, confirm, writes } = await start();
  const before = enabled();
  await make(proposePauseAll());
  standIn.clearRequests();
  const resumes = standIn.inject({ match: PUT, times: 5, fault: { type: 'hold-request' } });
  const sixth = standIn.inject({ match: PUT, fault: { type: 'hold-request' } });
  const resuming = make(proposeResumeSet(app.orgId));
  await sixth.reached;

  const pausing = confirm(await open(proposePauseAll(), { checked: false }));
  for (const held of [resumes, sixth]) held.release();
  await Promise.all([resuming, pausing]);
  expect([enabled(), resumeSet(), writes().length]).toEqual([[], before, 6 + 11]);
});

test('with the signal gone it waits, and carries on when that comes back', async () => {
  const { app, standIn, open, confirm } = await start();
  await open(proposePauseAll());
  const firstRound = standIn.inject({ match: PUT, times: 5, fault: { type: 'hold-reply' } });
  const sixth = standIn.inject({ match: PUT, fault: { type: 'hold-reply' } });
  const pausing = confirm();
  await sixth.reached;

  const outage = standIn.inject({ fault: { type: 'unreachable' } });
  app.dispatch(connectionChanged(false));
  for (const held of [firstRound, sixth]) held.release();
  await app.until((state) => selectMaybeRunning(state, app.orgId).length === 5);
  await app.services.ads.probe();
  outage.remove();
  app.dispatch(connectionChanged(true));
  expect((await pausing).items.map(({ outcome }) => outcome)).toEqual(Array(11).fill('applied'));
});
