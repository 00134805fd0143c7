import { selectActiveOrg, selectHoldUntil } from '@/features/account/application/account.selectors';
import { selectBatch } from '@/features/changes/application/activity.selectors';
import { batchesDismissed } from '@/features/changes/application/activity.slice';
import { proposeRetry } from '@/features/changes/application/followUp.thunks';
import { selectProposal } from '@/features/changes/application/proposal.selectors';
import { startNowTicked } from '@/features/changes/application/proposal.slice';
import { standingOfBatch } from '@/features/changes/domain/batchText.rules';

import { PRODUCT_PAGES } from '../../../../dev/stand-in/samples/apps';
import { changeSteps } from '../../../../test/support/changeSteps';
import { keywordRows, startWizard } from '../../../../test/support/wizardSteps';
import { BLANK_DRAFT } from '../domain/draft.rules';
import { selectDraftCheck, selectRemainder } from './wizard.selectors';
import { abandonCreation, editRemainder } from './wizard.thunks';

const TWO_DAYS = 48 * 3_600_000;
const REFUSAL = { type: 'error', status: 400, message: 'Not allowed.' };
const SECOND_REFUSED = { type: 'partial', failed: [1] };

async function stopAt(path, fault, answers = {}) {
  const wizard = await startWizard(answers);
  const { app } = wizard;
  app.standIn.inject({ match: { path }, fault });
  const { id } = await wizard.create();
  return {
    ...wizard,
    ...changeSteps(app),
    id,
    editRest: () => app.dispatch(editRemainder(app.orgId, selectRemainder(app.getState(), app.orgId))),
    editCampaign: (edits) => wizard.account.campaigns.edit(wizard.account.campaigns.list()[0].id, edits),
  };
}

test('a refused ad group is corrected after a restart, and all 40 keywords follow', async () => {
  const { app, account, draft, edit, editRest, submitting, create } = await stopAt('/adgroups', REFUSAL, {
    keywords: keywordRows(40),
  });
  await app.restart();
  editRest();
  edit({ defaultBid: '21' });
  expect(app.dispatch(submitting())).toBe('adGroup');
  edit({ defaultBid: '2' });
  app.dispatch(submitting());
  app.dispatch(submitting());
  await create();

  expect(account.campaigns.list()).toHaveLength(1);
  expect(account.adGroups.list()).toMatchObject([{ defaultBid: '2.00' }]);
  expect(account.keywords.list()).toHaveLength(40);
  expect(draft()).toBe(BLANK_DRAFT);
});

test('only a refused keyword is left to edit, and any Finish sends the correction', async () => {
  const { account, id, draft, edit, editRest, make } = await stopAt('/keywords/bulk-create', SECOND_REFUSED);
  editRest();
  expect(draft()).toMatchObject({ step: 'keywords', keywords: [{ text: 'word 2' }] });
  edit({ keywords: [{ ...draft().keywords[0], text: 'other' }] });
  await make(proposeRetry(id));
  expect(account.keywords.list().map(({ text }) => text)).toEqual(['word 1', 'word 3', 'other']);
});

test('the draft follows its campaign through a rename and a second refusal', async () => {
  const { app, id, draft, editRest, editCampaign, make } = await stopAt('/adgroups', REFUSAL);
  editCampaign({ name: 'Summer' });
  app.standIn.inject({ match: { path: '/keywords/bulk-create' }, fault: SECOND_REFUSED });
  await make(proposeRetry(id));
  editRest();
  expect(draft()).toMatchObject({ step: 'keywords', keywords: [{ text: 'word 2' }] });
});

test('dismissing its notice abandons nothing, and an abandoned campaign is only partly applied', async () => {
  const { app, id, draft, unfinished, settled } = await stopAt('/campaigns', { type: 'lost', applied: true });
  await settled();
  app.dispatch(batchesDismissed([id]));
  expect(unfinished()).toMatchObject({ id, dismissed: true });

  app.dispatch(abandonCreation(unfinished()));
  expect([unfinished(), draft()]).toEqual([undefined, BLANK_DRAFT]);
  expect(standingOfBatch(selectBatch(app.getState(), id))).toBe('partly-applied');
});

test('a missing bid is held against the daily budget as it is now', async () => {
  const keywords = keywordRows(2).map((row) => ({ ...row, bid: '8' }));
  const { app, id, editCampaign, editRest, open } = await stopAt('/keywords/bulk-create', SECOND_REFUSED, {
    keywords,
  });
  editCampaign({ dailyBudget: '5.00' });
  expect((await open(proposeRetry(id))).lines[0].obstacle).toMatch(/bid for ‘word 2’.*5\.00 EUR/);
  editRest();
  expect(selectDraftCheck(app.getState(), selectActiveOrg(app.getState())).faultyStep).toBe('keywords');
});

test('a campaign whose end has passed can be finished, but not started', async () => {
  const { app, id, open, review } = await stopAt('/adgroups', REFUSAL, { totalBudget: '20' });
  app.clock.jump(TWO_DAYS);
  expect((await open(proposeRetry(id))).lines[0].obstacle).toBeUndefined();
  app.dispatch(startNowTicked(true));
  expect(review().lines[0].obstacle).toMatch(/end date has passed/);
});

test('an end date that has passed is not sent', async () => {
  const { app, id, open, settled } = await stopAt(
    '/campaigns',
    { type: 'lost', applied: false },
    { totalBudget: '20' },
  );
  await app.restart(() => app.clock.jump(TWO_DAYS));
  await settled();
  expect((await open(proposeRetry(id))).lines[0].obstacle).toMatch(/total budget has passed/);
});

test('a custom page that the rate limit turned away can be finished', async () => {
  const page = { id: PRODUCT_PAGES[0].id, name: PRODUCT_PAGES[0].name };
  const { app, account, create, unfinished } = await startWizard({ page });
  app.standIn.inject({
    match: { path: '/ads' },
    times: 4,
    fault: { type: 'error', status: 429, retryAfter: 1 },
  });
  const nudge = setInterval(() => selectHoldUntil(app.getState()) && app.clock.jump(5_000), 20);
  await create();
  clearInterval(nudge);
  app.clock.jump(60_000);
  await changeSteps(app).make(proposeRetry(unfinished().id));
  expect(account.ads.list()).toHaveLength(1);
});

test('a failed read between steps keeps the sheet open, with its reason', async () => {
  const { app, id, unfinished, writes } = await stopAt('/adgroups/query', REFUSAL, {
    bidStrategy: 'MAX_CONVERSIONS',
  });
  expect(selectProposal(app.getState()).id).toBe(id);
  expect(unfinished().items[1].reason).toMatch(/could not be read.*Not allowed/);
  expect(writes()).toHaveLength(1);
});
