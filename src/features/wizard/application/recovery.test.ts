import { proposeRetry } from '@/features/changes/application/followUp.thunks';
import { startNowTicked } from '@/features/changes/application/proposal.slice';
import { creationOf } from '@/features/changes/domain/activity.rules';
import { creationSteps } from '@/features/changes/domain/creationSteps.rules';
import { LANDING_WINDOW } from '@/features/changes/domain/outcome.rules';

import { PRODUCT_PAGES } from '../../../../dev/stand-in/samples/apps';
import { changeSteps } from '../../../../test/support/changeSteps';
import { ANSWERS, startWizard } from '../../../../test/support/wizardSteps';
import { BLANK_DRAFT } from '../domain/draft.rules';
import { abandonCreation } from './wizard.thunks';

const page = { id: PRODUCT_PAGES[0].id, name: PRODUCT_PAGES[0].name };
const START = '/campaigns/{id}';
const LATER_CALLS = ['/keywords/bulk-create', '/creatives/query', '/ads/query', '/creatives', '/ads', START];
const STRATEGIES = [
  { bidStrategy: 'MANUAL', groups: 1, calls: ['/campaigns', '/adgroups', ...LATER_CALLS] },
  {
    bidStrategy: 'MAX_CONVERSIONS',
    groups: 2,
    calls: ['/campaigns', '/adgroups/query', '/adgroups', '/adgroups', ...LATER_CALLS],
  },
];

const callOf = ({ path }) => path.replace('/v1', '').replace(/\d+$/, '{id}');
const lose = (app, path, applied) =>
  app.standIn.inject({ match: { path }, fault: { type: 'lost', applied } });

async function waitOut(app) {
  app.clock.jump(LANDING_WINDOW);
  // A read-back that was under way during the jump proves nothing, and sets a timer for the next.
  const nudge = setInterval(() => app.clock.jump(5_000), 50);
  await changeSteps(app).settled();
  clearInterval(nudge);
}

describe.each(STRATEGIES)(
  'under $bidStrategy, with a custom page and Start now',
  ({ bidStrategy, groups, calls }) => {
    const begin = () => startWizard({ bidStrategy, page, startNow: true });
    const turns = calls.map((call, index) => ({
      call,
      number: index + 1,
      skip: calls.slice(0, index).filter((earlier) => earlier === call).length,
    }));

    async function expectFinishes({ app, account, draft, unfinished }) {
      const { open, confirm, writes } = changeSteps(app);
      await waitOut(app);
      if (unfinished()) {
        const { lines } = await open(proposeRetry(unfinished().id));
        expect(lines[0].change.plan.startNow).toBe(false);
        expect(account.campaigns.list({ status: 'ENABLED' })).toEqual([]);
        app.dispatch(startNowTicked(true));
        await confirm();
      }

      expect(account.campaigns.list()).toMatchObject([{ status: 'ENABLED' }]);
      const counts = ['adGroups', 'keywords', 'creatives', 'ads'].map(
        (table) => account[table].list().length,
      );
      expect(counts).toEqual([groups, 3, 1, 1]);
      const applied = writes().filter((write) => write.applied);
      expect(applied[0].body.status).toBe('PAUSED');
      expect(applied.map(callOf).indexOf(START)).toBe(applied.length - 1);
      expect(unfinished()).toBeUndefined();
      expect(draft()).toBe(BLANK_DRAFT);
    }

    test('these are all the calls', async () => {
      const wizard = await begin();
      const { open, confirm } = changeSteps(wizard.app);
      await open(wizard.submitting());
      wizard.app.standIn.clearRequests();
      await confirm();
      expect(wizard.app.standIn.requests.map(callOf).sort()).toEqual([...calls].sort());
      await expectFinishes(wizard);
    });

    describe.each([
      ['before', false],
      ['after', true],
    ])('a connection dropped %s', (_when, applied) => {
      test.each(turns)(
        'call $number, $call, doubles nothing and spends nothing early',
        async ({ call, skip }) => {
          const wizard = await begin();
          const match = { where: (request) => callOf(request) === call };
          const { reached } = wizard.app.standIn.inject({ match, skip, fault: { type: 'lost', applied } });
          await Promise.all([wizard.create(), reached]);
          await expectFinishes(wizard);
        },
      );
    });

    test.each(turns)('the app closed during call $number, $call, doubles nothing', async ({ call, skip }) => {
      const wizard = await begin();
      const match = { where: (request) => callOf(request) === call };
      const held = wizard.app.standIn.inject({ match, skip, fault: { type: 'hold-reply' } });
      void wizard.create();
      await held.reached;
      await wizard.app.restart(held.release);
      await expectFinishes(wizard);
    });
  },
);

test('Finish waits for a write that can still land', async () => {
  const { app, account, create } = await startWizard();
  const { open, make } = changeSteps(app);
  const late = app.standIn.inject({ match: { path: '/adgroups' }, fault: { type: 'late' } });
  const { id } = await create();
  expect((await open(proposeRetry(id))).lines[0].obstacle).toMatch(/not confirmed yet/);

  late.release();
  await waitOut(app);
  await make(proposeRetry(id));
  expect([account.adGroups.list().length, account.keywords.list().length]).toEqual([1, 3]);
});

test('a campaign that existed before is never adopted, however alike it becomes', async () => {
  const { app, account, create, draft } = await startWizard({ name: 'Spring' });
  const { adamId } = ANSWERS.app;
  const older = account.addCampaign({
    name: 'Winter',
    adamId,
    dailyBudget: '20.00',
    countries: ['DE', 'AT'],
    status: 'PAUSED',
  });
  lose(app, '/campaigns', false);
  const { id } = await create();
  account.campaigns.edit(older.id, { name: 'Spring' });
  await waitOut(app);

  expect((await changeSteps(app).open(proposeRetry(id))).lines[0].obstacle).toMatch(/already exists/);
  expect(account.adGroups.list()).toEqual([]);
  expect(draft().name).toBe('Spring');
});

test('a Finish with nothing left to send shows every step as done', async () => {
  const { app, account, create, unfinished } = await startWizard();
  const { make, writes } = changeSteps(app);
  app.standIn.inject({ match: { path: '/keywords/bulk-create' }, fault: { type: 'partial', failed: [1] } });
  const { id } = await create();
  account.addKeyword({ adGroupId: account.adGroups.list()[0].id, text: 'word 2', matchType: 'EXACT' });
  app.standIn.clearRequests();

  const batch = await make(proposeRetry(id));
  expect(writes()).toEqual([]);
  expect(creationSteps(creationOf(batch).plan, batch).map(({ outcome }) => outcome)).toEqual(
    Array(3).fill('applied'),
  );
  expect(unfinished()).toBeUndefined();
});

test('Finish knows its campaign and ad group after both were renamed', async () => {
  const { app, account, create } = await startWizard();
  app.standIn.inject({ match: { path: '/keywords/bulk-create' }, fault: { type: 'partial', failed: [1] } });
  const { id } = await create();
  account.campaigns.edit(account.campaigns.list()[0].id, { name: 'Summer' });
  account.adGroups.edit(account.adGroups.list()[0].id, { name: 'Core', defaultBid: '2.00' });

  const { plan } = creationOf(await changeSteps(app).make(proposeRetry(id)));
  expect([plan.campaign.name, plan.adGroup.name, Number(plan.adGroup.defaultBid.amount)]).toEqual([
    'Summer',
    'Core',
    2,
  ]);
  expect([account.adGroups.list().length, account.keywords.list().length]).toEqual([1, 3]);
});

test('finishing a campaign that was left does not clear the next draft', async () => {
  const { app, account, create, edit, draft, unfinished } = await startWizard();
  lose(app, '/adgroups', true);
  const { id } = await create();
  await waitOut(app);
  app.dispatch(abandonCreation(unfinished()));
  edit({ dailyBudget: '45' });

  await changeSteps(app).make(proposeRetry(id));
  expect(account.keywords.list()).toHaveLength(3);
  expect(draft().dailyBudget).toBe('45');
});

test('a Finish that could not be logged leaves the campaign unfinished', async () => {
  const { app, create, unfinished } = await startWizard();
  app.standIn.inject({ match: { path: '/adgroups' }, fault: { type: 'error', status: 400 } });
  const first = await create();
  app.device.storageFault = new Error('Disk full');
  await changeSteps(app).make(proposeRetry(first.id));
  expect(creationOf(unfinished()).campaignId).toBe(creationOf(first).campaignId);
});
