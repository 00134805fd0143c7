import { ACCOUNTS } from '../../../../dev/stand-in/standIn';
import { failing, startRig } from '../../../../test/support/adsRig';

test('each account is listed as what it is, and one that fails can be read again', async () => {
  const { ads, standIn } = await startRig({ connected: false });
  standIn.account(ACCOUNTS.invoiced).profile.systemStatusReasons = ['PAYMENT_DECLINED'];
  standIn.inject({ match: { path: `/ad-accounts/${ACCOUNTS.yen}` }, times: 2, fault: { type: 'html' } });
  const orgs = await ads.connect(standIn.sampleLogin);
  const org = (name) => orgs.find(({ orgId }) => orgId === ACCOUNTS[name]);

  expect(org('euro')).toEqual({
    orgId: ACCOUNTS.euro,
    name: 'Fernleaf Europe',
    roles: standIn.account(ACCOUNTS.euro).profile.roles,
    access: 'open',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    invoiced: false,
    active: true,
    problems: [],
  });
  expect(org('invoiced')).toMatchObject({ invoiced: true, active: false, problems: ['PAYMENT_DECLINED'] });
  expect(org('basic')).toMatchObject({ access: 'unsupported', product: 'basic' });
  expect(org('maps')).toMatchObject({ access: 'unsupported', product: 'maps' });
  expect(org('yen')).toMatchObject({
    access: 'unread',
    name: 'Kotori Works',
    reason: expect.stringContaining('503'),
  });

  expect((await failing(ads.readOrg(org('yen')))).status).toBe(503);
  expect(await ads.readOrg(org('yen'))).toMatchObject({ access: 'open', currency: 'JPY' });
});

test('two accounts of one company are told apart by their own ids', async () => {
  const { ads, standIn } = await startRig({ connected: false });
  const accountIds = [9001000, 9001001];
  for (const id of accountIds) standIn.addAccount({ id, orgId: 9001000 }).addCampaign({ name: `Of ${id}` });
  const [, { orgId }] = await ads.connect(standIn.addLogin({ accountIds }));
  standIn.clearRequests();

  const { rows } = await ads.listObjects({ orgId, lane: 'screen' }, { level: 'campaign' });
  await ads.writes.updateCampaign({ orgId }, rows[0].id, { status: 'PAUSED' });
  expect(rows).toMatchObject([{ name: 'Of 9001001' }]);
  expect(standIn.requests.map((request) => request.accountId)).toEqual([9001001, 9001001]);
});
