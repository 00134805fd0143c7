import { loadScope } from '@/features/monitoring/application/scope.thunks';
import { refreshAsked } from '@/features/monitoring/application/view.slice';
import { promptDismissed } from '@/features/premium/application/premium.reducer';
import { selectPremium } from '@/features/premium/application/premium.selectors';
import { buyPremium } from '@/features/premium/application/premium.thunks';

import { ACCOUNTS } from '../../../../dev/stand-in/standIn';
import { settle } from '../../../../test/support/adsRig';
import { startApp } from '../../../../test/support/appHarness';
import { selectActiveOrg, selectEntry } from './account.selectors';
import { selectOrgLocked } from './orgLock.selectors';
import { chooseOrg, listOrgs } from './orgs.thunks';
import { connect } from './signIn.thunks';

const activeId = (app) => selectActiveOrg(app.getState())?.orgId;
const openCampaigns = (app) => app.dispatch(loadScope({ of: 'account' }, { force: true }));
const accountCalls = (app) =>
  app.standIn.requests.map(({ path }) => path).filter((path) => /acls|ad-accounts/.test(path));

describe('switching', () => {
  test('is open with premium', async () => {
    const app = await startApp({ premium: true });
    expect(await app.dispatch(chooseOrg(ACCOUNTS.yen))).toBe(true);
    expect(activeId(app)).toBe(ACCOUNTS.yen);
  });

  test('on the free tier waits for a purchase, after a restart too', async () => {
    const app = await startApp();
    await app.restart();
    const refused = app.dispatch(chooseOrg(ACCOUNTS.yen));
    app.dispatch(promptDismissed());
    expect([await refused, activeId(app)]).toEqual([false, ACCOUNTS.typical]);

    const bought = app.dispatch(chooseOrg(ACCOUNTS.yen));
    await app.dispatch(buyPremium());
    expect([await bought, activeId(app)]).toEqual([true, ACCOUNTS.yen]);
  });

  test('to an unsupported account is refused, and never sells premium', async () => {
    const app = await startApp();
    expect(await app.dispatch(chooseOrg(ACCOUNTS.basic))).toBe(false);
    expect(activeId(app)).toBe(ACCOUNTS.typical);
  });

  test('is not made free by entering the same credentials again, however often', async () => {
    const app = await startApp();
    for (let time = 0; time < 2; time++) await app.dispatch(connect(app.standIn.sampleLogin));
    await app.restart();

    expect(selectOrgLocked(app.getState(), ACCOUNTS.yen)).toBe(true);
    expect(await app.dispatch(chooseOrg(ACCOUNTS.typical))).toBe(true);
  });

  async function refundAndRestart(app) {
    app.billingFake.announce({ owned: false });
    await app.until((state) => !selectPremium(state));
    await app.restart();
  }

  test.each([
    ['the organization is empty', { orgId: ACCOUNTS.empty }, openCampaigns],
    ['the organization is read-only', { orgId: ACCOUNTS.readOnly }, openCampaigns],
    ['the credentials change', {}, (app) => app.dispatch(connect(app.standIn.addLogin()))],
    ['premium ends', { premium: true }, refundAndRestart],
  ])('is free, once, when %s', async (_case, options, happen) => {
    const app = await startApp(options);
    await happen(app);
    expect(selectOrgLocked(app.getState(), ACCOUNTS.yen)).toBe(false);
    await app.dispatch(chooseOrg(ACCOUNTS.yen));
    await openCampaigns(app);
    expect(selectOrgLocked(app.getState(), ACCOUNTS.euro)).toBe(true);
  });
});

describe('keeping up with Apple', () => {
  test("costs a launch one request, after the first screen's", async () => {
    const app = await startApp();
    await app.restart(app.standIn.clearRequests);
    app.standIn.account(ACCOUNTS.typical).profile.systemStatusReasons = ['PAYMENT_DECLINED'];
    await openCampaigns(app);
    await app.until((state) => selectActiveOrg(state).problems.includes('PAYMENT_DECLINED'));
    await openCampaigns(app);
    expect(accountCalls(app)).toEqual([`/v1/ad-accounts/${ACCOUNTS.typical}`]);
    expect(app.standIn.requests[0].path).not.toContain('ad-accounts');

    app.standIn.account(ACCOUNTS.typical).profile.systemStatusReasons = [];
    app.clock.jump(16 * 60_000);
    await openCampaigns(app);
    await app.until((state) => selectActiveOrg(state).problems.length === 0);
    expect(accountCalls(app)).toHaveLength(2);
  });

  test('a refresh reads the organization again only while it has a problem', async () => {
    const app = await startApp();
    const { profile } = app.standIn.account(ACCOUNTS.typical);
    profile.systemStatusReasons = ['PAYMENT_DECLINED'];
    await app.dispatch(listOrgs());
    profile.systemStatusReasons = [];
    app.standIn.clearRequests();
    app.dispatch(refreshAsked());
    await app.until((state) => selectActiveOrg(state).problems.length === 0);
    app.dispatch(refreshAsked());
    await openCampaigns(app);
    expect(accountCalls(app)).toHaveLength(1);
  });

  test('costs nothing straight after connecting', async () => {
    const app = await startApp();
    app.standIn.clearRequests();
    await openCampaigns(app);
    await settle();
    expect(accountCalls(app)).toEqual([]);
  });

  test('learns that a read-only role has been raised', async () => {
    const app = await startApp({ orgId: ACCOUNTS.readOnly });
    await app.restart(() => (app.standIn.account(ACCOUNTS.readOnly).profile.roles = ['Admin']));
    await openCampaigns(app);
    await app.until((state) => selectActiveOrg(state).roles.includes('Admin'));
    expect(activeId(app)).toBe(ACCOUNTS.readOnly);
  });

  test('leads to the picker when access to the organization has gone', async () => {
    const app = await startApp();
    await app.restart();
    const acls = [{ adAccount: { id: ACCOUNTS.yen, name: 'Kotori Works' }, roles: ['Admin'] }];
    app.standIn.inject({ match: { path: '/acls' }, fault: { type: 'reply', body: { result: { acls } } } });
    app.standIn.inject({
      match: { where: ({ accountId }) => accountId === ACCOUNTS.typical },
      times: Infinity,
      fault: { type: 'error', status: 403 },
    });
    await openCampaigns(app);
    await app.until((state) => selectEntry(state) === 'pick');
    expect(await app.dispatch(chooseOrg(ACCOUNTS.yen))).toBe(true);
  });

  test('keeps the user in an organization whose details fail to load once', async () => {
    const app = await startApp();
    const before = selectActiveOrg(app.getState());
    app.standIn.inject({ match: { path: `/ad-accounts/${ACCOUNTS.typical}` }, fault: { type: 'html' } });
    await app.dispatch(listOrgs());
    expect(selectActiveOrg(app.getState())).toEqual(before);
  });
});
