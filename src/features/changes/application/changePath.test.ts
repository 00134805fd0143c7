import { connectionChanged } from '@/core/app/lifecycle.actions';
import { orgChosen } from '@/features/account/application/account.actions';
import { selectHoldUntil } from '@/features/account/application/account.selectors';
import { deleteCredentials } from '@/features/account/application/signIn.thunks';
import { premiumEnded } from '@/features/premium/application/premium.reducer';

import { ACCOUNTS } from '../../../../dev/stand-in/standIn';
import { startApp } from '../../../../test/support/appHarness';
import { changeSteps } from '../../../../test/support/changeSteps';
import { kindOf } from '../domain/change.rules';
import { removeNegative } from '../domain/kinds/removeNegative.kind';
import { selectFailedPauses } from './failedPauses.selectors';
import { proposeUndo } from './followUp.thunks';
import { selectProposal } from './proposal.selectors';
import { proposeStatus, submitChange, submitEdit } from './proposal.thunks';

const usd = (amount) => ({ amount, currency: 'USD' });
const PUT = { method: 'PUT' };
const CHECK = { path: '/campaigns/query' };

async function start(options) {
  const app = await startApp(options);
  const steps = changeSteps(app);
  const account = app.standIn.account(app.orgId);
  const [running, paused] = [
    await steps.named('Pennywell US Generic'),
    await steps.named('Stridelog Rivals'),
  ];
  return { app, standIn: app.standIn, account, running, paused, ...steps };
}

describe('the gate', () => {
  test('stops a change offline, and says so', async () => {
    const { app, running, news, review } = await start();
    app.dispatch(connectionChanged(false));

    expect(await app.dispatch(proposeStatus([running], 'PAUSED'))).toBe(false);
    expect(review()).toBeNull();
    expect(news[0].detail).toMatch(/cannot be reached/);
  });

  test('stops a change for a read-only role, and says so', async () => {
    const { app, list, news } = await start({ orgId: ACCOUNTS.readOnly });

    expect(await app.dispatch(proposeStatus(await list({ level: 'campaign' }), 'PAUSED'))).toBe(false);
    expect(news[0].detail).toMatch(/read-only/);
  });

  const place = { text: 'new text', matchType: 'EXACT' };
  test.each([
    ['a bid', ({ keyword }) => submitEdit(keyword, { bid: usd('1.44') })],
    ['a name', ({ running }) => submitEdit(running, { name: 'Renamed' })],
    [
      'a keyword',
      ({ keyword: { campaignId, adGroupId } }) =>
        submitChange({ kind: 'addKeyword', campaignId, adGroupId, bid: null, ...place }),
    ],
    [
      'a negative',
      ({ running }) =>
        submitChange({ kind: 'addNegative', campaignId: running.id, adGroupId: null, ...place }),
    ],
    ['a removal', ({ negative }) => submitChange(removeNegative(negative))],
  ])('refuses %s on the free tier, at the sheet and again at Confirm', async (_name, proposing) => {
    const { app, running, named, open, confirm, writes } = await start({ premium: true });
    const keyword = await named('budget planner', { level: 'keyword', campaignId: running.id });
    const negative = await named('free', { level: 'negative', campaignId: running.id });
    const { proposal } = await open(proposing({ running, keyword, negative }));
    app.dispatch(premiumEnded());

    expect(await confirm()).toBeUndefined();
    void app.dispatch(proposing({ running, keyword, negative }));
    await app.until((state) => state.premium.prompting);
    expect(selectProposal(app.getState()).id).toBe(proposal.id);
    expect(writes()).toEqual([]);
  });

  test('holds an Undo to the rule of the change that it takes back', async () => {
    const { app, running, make, review } = await start({ premium: true });
    const edit = await make(submitEdit(running, { dailyBudget: usd('70.00') }));
    const pause = await make(proposeStatus([running], 'PAUSED'));
    app.dispatch(premiumEnded());

    expect((await make(proposeUndo(pause.id))).items[0].outcome).toBe('applied');
    void app.dispatch(proposeUndo(edit.id));
    await app.until((state) => state.premium.prompting);
    expect(review()).toBeNull();
  });
});

describe('the check', () => {
  test('does not hold up a pause', async () => {
    const { standIn, account, running, open, confirm } = await start();
    standIn.inject({ match: CHECK, fault: { type: 'hold-request' } });

    await confirm(await open(proposeStatus([running], 'PAUSED'), { checked: false }));
    expect(account.campaigns.get(running.id).status).toBe('PAUSED');
  });

  test('a pause is sent even though the cache says that it is paused already', async () => {
    const { standIn, account, paused, make } = await start();
    account.campaigns.edit(paused.id, { status: 'ENABLED' });
    standIn.inject({ match: CHECK, fault: { type: 'error', status: 503 } });

    await make(proposeStatus([paused], 'PAUSED'));
    expect(account.campaigns.get(paused.id).status).toBe('PAUSED');
  });

  test('holds an early Confirm of a resume, and lets it go when nothing has changed', async () => {
    const { standIn, paused, open, confirm, writes, outcomesOf } = await start();
    const check = standIn.inject({ match: CHECK, fault: { type: 'hold-request' } });

    const confirming = confirm(await open(proposeStatus([paused], 'ENABLED'), { checked: false }));
    await check.reached;
    expect(writes()).toEqual([]);
    check.release();
    expect(outcomesOf(await confirming)).toEqual(['applied']);
  });

  test('never carries a Confirm over to a budget that the user has not seen', async () => {
    const { account, paused, open, confirm, review, writes } = await start();
    account.campaigns.edit(paused.id, { dailyBudget: '900' });

    expect(await confirm(await open(proposeStatus([paused], 'ENABLED'), { checked: false }))).toBeUndefined();
    expect(writes()).toEqual([]);
    expect(review().lines[0].warning).toMatch(/^Daily budget has changed, from .* to 900.00 USD.$/);
  });

  test('a failed one stops a resume', async () => {
    const { standIn, paused, make, review, writes } = await start();
    standIn.inject({ match: CHECK, times: 2, fault: { type: 'error', status: 503, message: 'Try later' } });

    expect(await make(proposeStatus([paused], 'ENABLED'))).toBeUndefined();
    expect(review().proposal.checkFailure).toContain('Try later');
    expect(writes()).toEqual([]);
  });

  test('one older than 30 s is repeated', async () => {
    const { app, account, paused, open, confirm, writes } = await start();
    const shown = await open(proposeStatus([paused], 'ENABLED'));
    account.campaigns.edit(paused.id, { dailyBudget: '900' });
    app.clock.jump(31_000);

    expect(await confirm(shown)).toBeUndefined();
    expect(writes()).toEqual([]);
  });

  test.each([
    [{ status: 'PAUSED' }, 'It is already paused.'],
    [{ deleted: true }, 'This campaign has been deleted.'],
  ])('tells of %j done elsewhere', async (edit, obstacle) => {
    const { account, running, open } = await start();
    account.campaigns.edit(running.id, edit);

    expect(await open(proposeStatus([running], 'PAUSED'))).toMatchObject({
      lines: [{ obstacle }],
      going: [],
    });
  });

  test('a resume shows its bid, and that a paused parent stops it from serving', async () => {
    const { account, running, named, open } = await start();
    const keyword = await named('debt payoff', { level: 'keyword', campaignId: running.id });
    account.campaigns.edit(running.id, { status: 'PAUSED' });

    const {
      lines: [{ change, warning }],
      world,
    } = await open(proposeStatus([keyword], 'ENABLED'));
    expect(warning).toBe('It will not serve yet: its campaign, Pennywell US Generic, is paused.');
    expect(
      kindOf(change)
        .describe(change, world)
        .facts.map(({ label }) => label),
    ).toEqual(['Campaign', 'Ad group', 'Bid']);
  });

  test('a resume says that the end date has passed', async () => {
    const { named, make, open } = await start();
    const ended = await named('Pennywell Tax Season');
    await make(proposeStatus([ended], 'PAUSED'));

    const { lines } = await open(proposeStatus([ended], 'ENABLED'));
    expect(lines[0].warning).toBe('It will not serve: its end date has passed.');
  });
});

describe('sending', () => {
  test('sends only the field that changes, once, however often Confirm is tapped', async () => {
    const { running, open, confirm, writes, held, news } = await start();
    const shown = await open(proposeStatus([running], 'PAUSED'));

    await Promise.all([confirm(shown), confirm(shown)]);
    await confirm(shown);
    expect(writes().map(({ body }) => body)).toEqual([{ status: 'PAUSED' }]);
    expect(held(running).status).toBe('PAUSED');
    expect(news).toMatchObject([
      { tone: 'success', title: 'Paused Pennywell US Generic', offer: { action: 'undo' } },
    ]);
  });

  test('shows the old value and a mark until Apple answers, and has stored the intent by then', async () => {
    const { app, standIn, running, make, held, markOn } = await start();
    const write = standIn.inject({ match: PUT, fault: { type: 'hold-reply' } });

    const making = make(proposeStatus([running], 'PAUSED'));
    await write.reached;
    expect([held(running).status, markOn(running)]).toEqual(['ENABLED', 'sending']);
    expect([...app.device.items.keys()]).toContainEqual(expect.stringContaining('account/activity/'));
    write.release();
    await making;
    expect([held(running).status, markOn(running)]).toEqual(['PAUSED', undefined]);
  });

  test('sends a write again after a 401, and not after a 500', async () => {
    const { standIn, running, paused, make, writes } = await start();
    standIn.inject({ match: PUT, fault: { type: 'error', status: 401 } });
    await make(proposeStatus([running], 'PAUSED'));
    standIn.inject({ match: PUT, fault: { type: 'error', status: 500 } });
    await make(proposeStatus([paused], 'ENABLED'));

    expect(writes().map(({ status }) => status)).toEqual([401, 200, 500]);
  });

  test('goes to the organization that the sheet was opened for', async () => {
    const { app, standIn, running, make, writes, news } = await start({ premium: true });
    standIn.inject({ match: PUT, fault: { type: 'error', status: 429, retryAfter: 10 } });

    const making = make(proposeStatus([running], 'PAUSED'));
    await app.until(selectHoldUntil);
    app.dispatch(orgChosen(ACCOUNTS.euro));
    app.clock.jump(10_000);
    await making;
    expect(writes().map(({ accountId }) => accountId)).toEqual([ACCOUNTS.typical, ACCOUNTS.typical]);
    expect(news[0].title).toBe('Fernleaf Apps: Paused Pennywell US Generic');
  });

  test('with storage full, a pause goes ahead and a resume does not', async () => {
    const { app, running, paused, make, writes } = await start();
    app.device.storageFault = new Error('disk is full');

    expect((await make(proposeStatus([paused], 'ENABLED'))).items).toMatchObject([
      { outcome: 'not-applied', unsent: true },
    ]);
    expect((await make(proposeStatus([running], 'PAUSED'))).items).toMatchObject([{ outcome: 'applied' }]);
    expect(writes()).toHaveLength(1);
  });

  test.each([
    [{ type: 'ignored' }, 'Apple left the status unchanged.'],
    [{ type: 'error', status: 403, message: 'Your role cannot do that' }, 'Your role cannot do that'],
  ])('keeps the old value after %j, and offers to try again', async (fault, reason) => {
    const { standIn, running, make, held, news } = await start();
    standIn.inject({ match: PUT, fault });

    await make(proposeStatus([running], 'PAUSED'));
    expect(held(running).status).toBe('ENABLED');
    expect(news).toMatchObject([
      { title: 'Not paused', detail: expect.stringContaining(reason), offer: { action: 'retry' } },
    ]);
  });

  test('a pause that failed stays in sight, after a restart too, until it is made good', async () => {
    const { app, standIn, running, make, list } = await start();
    const failed = () =>
      selectFailedPauses(app.getState(), app.orgId).map(({ change }) => change.target.name);
    standIn.inject({ match: PUT, fault: { type: 'error', status: 400 } });
    await make(proposeStatus([running], 'PAUSED'));

    await app.restart();
    expect(failed()).toEqual(['Pennywell US Generic']);
    await list({ level: 'campaign' });
    await make(proposeStatus([running], 'PAUSED'));
    expect(failed()).toEqual([]);
  });

  test('a failed pause that was made elsewhere does not come back with a later resume', async () => {
    const { app, standIn, running, make, list } = await start();
    const failuresAfter = async (status) => {
      standIn.account(app.orgId).campaigns.edit(running.id, { status });
      await list({ level: 'campaign' });
      return selectFailedPauses(app.getState(), app.orgId).length;
    };
    standIn.inject({ match: PUT, fault: { type: 'error', status: 400 } });
    await make(proposeStatus([running], 'PAUSED'));

    expect(await failuresAfter('ENABLED')).toBe(1);
    expect(await failuresAfter('PAUSED')).toBe(0);
    expect(await failuresAfter('ENABLED')).toBe(0);
  });

  test('a reply that comes after the credentials were deleted brings nothing back', async () => {
    const { app, standIn, running, make, held } = await start();
    const write = standIn.inject({ match: PUT, fault: { type: 'hold-reply' } });
    const making = make(proposeStatus([running], 'PAUSED'));
    await write.reached;

    await app.dispatch(deleteCredentials());
    write.release();
    expect(await making).toBeUndefined();
    expect(held(running)).toBeUndefined();
    expect([...app.device.items.keys()].filter((key) => key.startsWith('account/'))).toEqual([]);
  });
});

describe('Undo', () => {
  test('restores a budget, and first says that it has changed again since', async () => {
    const { account, running, make, open, confirm } = await start({ premium: true });
    const { id } = await make(submitEdit(running, { dailyBudget: usd('70.00') }));
    account.campaigns.edit(running.id, { dailyBudget: '85' });

    const shown = await open(proposeUndo(id));
    expect(shown.lines[0].warning).toBe('The daily budget has changed since, from 70.00 USD to 85.00 USD.');
    expect(shown.terms).toContain('daily budget 85.00 USD → 60.00 USD');
    await confirm();
    expect(Number(account.campaigns.get(running.id).dailyBudget)).toBe(60);
  });

  test('of a pause says when someone has resumed and paused it again', async () => {
    const { account, running, make, open } = await start();
    const { id } = await make(proposeStatus([running], 'PAUSED'));
    for (const status of ['ENABLED', 'PAUSED']) account.campaigns.edit(running.id, { status });

    expect((await open(proposeUndo(id))).lines[0].warning).toBe('It has been changed again since.');
  });
});
