import { endTimeForTotal, paceOf } from '@/features/ads/domain/budget.rules';

import { startApp } from '../../../../test/support/appHarness';
import { changeSteps } from '../../../../test/support/changeSteps';
import { kindOf } from '../domain/change.rules';
import { proposeUndo } from './followUp.thunks';
import { submitChange, submitEdit } from './proposal.thunks';

const usd = (amount) => ({ amount, currency: 'USD' });

async function start() {
  const app = await startApp({ premium: true, now: Date.parse('2027-01-07T20:00Z') });
  const steps = changeSteps(app);
  const campaign = await steps.named('Pennywell US Generic');
  const adGroup = await steps.named('Budgeting Core', { level: 'adGroup', campaignId: campaign.id });
  const pace = paceOf(campaign.dailyBudget, null, app.clock.now(), 'America/Los_Angeles');
  const withTotal = (total) =>
    submitEdit(steps.held(campaign), { endTime: endTimeForTotal(usd(total), pace).value });
  return { app, account: app.standIn.account(app.orgId), campaign, adGroup, withTotal, ...steps };
}

test('a total budget is not sent once the daily budget behind its end date has changed', async () => {
  const { account, campaign, withTotal, open, confirm, review, writes } = await start();
  account.campaigns.edit(campaign.id, { dailyBudget: '200' });

  await confirm(await open(withTotal('600'), { checked: false }));
  expect(writes()).toEqual([]);
  expect(review().lines[0].obstacle).toContain('would now allow 2,000.00 USD, not 600.00 USD');
});

test('a total budget that doubles is called out like any other amount', async () => {
  const { withTotal, make, open } = await start();
  await make(withTotal('600'));

  const {
    lines: [{ change }],
    world,
  } = await open(withTotal('6000'));
  expect(kindOf(change).describe(change, world)).toMatchObject({
    title: 'Confirm total budget change',
    sentence: expect.stringContaining('total budget 600.00 USD → 6,000.00 USD, end date Jan 16, 2027 →'),
    warnings: ['This more than doubles the total budget.'],
  });
});

test('Undo takes a total budget back to the one before it', async () => {
  const { campaign, withTotal, make, open, confirm, held } = await start();
  await make(withTotal('600'));
  const { endTime } = held(campaign);
  const raise = await make(withTotal('6000'));

  const { lines, terms } = await open(proposeUndo(raise.id));
  expect(lines[0].obstacle).toBeUndefined();
  expect(terms).toContain('total budget 6,000.00 USD → 600.00 USD');
  await confirm();
  expect(held(campaign).endTime).toBe(endTime);
});

test('a CPA goal that Apple does not show can still be taken back', async () => {
  const { app, adGroup, make, outcomesOf, writes } = await start();
  app.standIn.inject({ match: { method: 'PUT' }, fault: { type: 'ignored' } });

  const setting = await make(submitEdit(adGroup, { cpaGoal: usd('0.40') }));
  const removal = await make(proposeUndo(setting.id));
  expect([...outcomesOf(setting), ...outcomesOf(removal)]).toEqual(['unverifiable', 'unverifiable']);
  expect(writes()[1].body).toEqual({ cpaCap: null });
});

test('keywords and negatives that work against each other get a warning', async () => {
  const { campaign, adGroup, list, open } = await start();
  await list({ level: 'negative', campaignId: campaign.id });
  const place = { campaignId: campaign.id, adGroupId: adGroup.id, matchType: 'BROAD' };

  const negative = await open(submitChange({ kind: 'addNegative', ...place, text: 'Planner Budget' }));
  expect(negative.lines[0].warning).toContain('would block your active keyword ‘budget planner’');
  const keyword = await open(submitChange({ kind: 'addKeyword', ...place, text: 'free', bid: null }));
  expect(keyword.lines[0].warning).toBe('Your negative keyword ‘free’ blocks this search.');
});

test('a paused negative is not called "Already excluded"', async () => {
  const { account, campaign, open } = await start();
  const draft = { campaignId: campaign.id, adGroupId: null, text: 'cheap', matchType: 'EXACT' };
  account.addNegative({ ...draft, status: 'PAUSED' });

  expect((await open(submitChange({ kind: 'addNegative', ...draft }))).lines[0].obstacle).toContain(
    'is paused',
  );
});
