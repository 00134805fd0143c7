import { euros, failing, startRig } from '../../../../test/support/adsRig';

const FAR_OFF = Date.UTC(2099, 0, 8, 9, 30);
const manual = (bid) => ({ bidStrategyType: 'MANUAL_CPT', bidStrategyGoal: 'TAP', bid });
const automatic = (bid) => ({ bidStrategyType: 'MAX_CONVERSIONS', bidStrategyGoal: 'INSTALL', bid });

test.each([
  [{ status: 'PAUSED' }, { status: 'PAUSED' }],
  [{ name: 'Spring "2"' }, { name: 'Spring "2"' }],
  [{ dailyBudget: euros('25.5') }, { dailyBudget: { value: euros('25.5') } }],
  [{ targetCpa: euros('2.55') }, { bidStrategy: automatic(euros('2.55')) }],
  [{ endTime: FAR_OFF }, { endTime: '2099-01-08T09:30:00.000' }],
  [{ endTime: null }, { endTime: null }],
  [
    { placements: ['APPSTORE_SEARCH_TAB'] },
    { targeting: { supplyPlacement: { include: ['APPSTORE_SEARCH_TAB'] } } },
  ],
])("a campaign's %j is all that is sent", async (patch, body) => {
  const { ads, call, account, writes } = await startRig();
  const { id } = account.addCampaign({
    endTime: '2098-01-01T00:00:00.000',
    ...(patch.targetCpa && { targetCpa: '3' }),
  });
  expect(await ads.writes.updateCampaign(call, id, patch)).toMatchObject(patch);
  expect(writes().map((request) => request.body)).toEqual([body]);
});

test.each([
  [
    { status: 'PAUSED', name: 'Main' },
    { status: 'PAUSED', name: 'Main' },
  ],
  [{ defaultBid: euros('1.44') }, { bidStrategy: manual(euros('1.44')) }],
  [{ cpaGoal: euros('4') }, { cpaCap: { value: euros('4') } }],
  [{ cpaGoal: null }, { cpaCap: null }],
  [{ searchMatch: false }, { automatedKeywordsOptIn: false }],
])("an ad group's %j is all that is sent", async (patch, body) => {
  const { ads, call, adGroup, writes } = await startRig();
  expect(await ads.writes.updateAdGroup(call, adGroup.id, patch)).toMatchObject(patch);
  expect(writes().map((request) => request.body)).toEqual([body]);
});

test('negatives are made at either level, and deleted', async () => {
  const { ads, call, account, campaign, adGroup, standIn } = await startRig();
  for (const adGroupId of [null, adGroup.id]) {
    const draft = { campaignId: campaign.id, adGroupId, text: 'free', matchType: 'EXACT' };
    const negative = await ads.writes.createNegative(call, draft);
    expect(negative).toMatchObject(draft);

    standIn.inject({ fault: { type: 'html', status: 200 } });
    expect((await failing(ads.writes.deleteNegative(call, negative.id))).unanswered).toBe(true);
    await ads.writes.deleteNegative(call, negative.id);
  }
  expect(account.negatives.list()).toEqual([]);
});

describe('a new campaign', () => {
  const plain = {
    name: 'Spring',
    countries: ['DE'],
    dailyBudget: euros('20'),
    startTime: null,
    endTime: null,
  };
  const extras = { bidding: { bidStrategy: 'MANUAL' }, frenchBusiness: null, invoice: null };

  test('is paused, in search results', async () => {
    const { ads, call, campaign } = await startRig();
    expect(
      await ads.writes.createCampaign(call, { ...plain, ...extras, adamId: campaign.adamId }),
    ).toMatchObject({
      ...plain,
      startTime: expect.any(Number),
      status: 'PAUSED',
      bidStrategy: 'MANUAL',
      placements: ['APPSTORE_SEARCH_RESULTS'],
    });
  });

  test("carries its target, dates, France's answer and invoice details", async () => {
    const { ads, call, account, campaign } = await startRig();
    account.profile.paymentModel = 'LOC';
    const emails = { buyerEmail: 'ada@example.com', billingEmail: 'bills@example.com' };
    const { id } = await ads.writes.createCampaign(call, {
      ...plain,
      adamId: campaign.adamId,
      countries: ['FR'],
      bidding: { bidStrategy: 'MAX_CONVERSIONS', targetCpa: euros('3.50') },
      startTime: FAR_OFF,
      endTime: FAR_OFF + 86_400_000,
      frenchBusiness: false,
      invoice: { buyerName: 'Ada', ...emails, clientName: null, orderNumber: '7' },
    });
    expect(account.campaigns.get(id)).toMatchObject({
      targetCpa: '3.50',
      startTime: '2099-01-08T09:30:00.000',
      endTime: '2099-01-09T09:30:00.000',
      franceAnswer: 'NOT_FRENCH_BUSINESS',
      invoiceDetail: {
        primaryBuyerEmail: 'ada@example.com',
        billingEmail: 'bills@example.com',
        orderNumber: '7',
      },
    });
  });
});

describe('a new ad group', () => {
  const ordinary = { name: 'Main', defaultBid: euros('1'), searchMatch: false, automated: false };

  test('starts when chosen, but never in the next five minutes', async () => {
    const { ads, call, campaign, clock } = await startRig();
    const earliest = clock.now() + 300_000;
    const create = (name, startTime) =>
      ads.writes.createAdGroup(call, { ...ordinary, campaignId: campaign.id, name, startTime });

    expect(await create('Main', FAR_OFF)).toMatchObject({
      ...ordinary,
      status: 'ENABLED',
      startTime: FAR_OFF,
    });
    expect((await create('At once', null)).startTime).toBeGreaterThanOrEqual(earliest);
    expect((await create('Past', 1000)).startTime).toBeGreaterThanOrEqual(earliest);
  });

  const refusal = (detail, status = 400) => ({
    type: 'reply',
    status,
    body: { error: { details: [detail] } },
  });

  test.each([
    ['has no start time', null, [false], 'fulfilled'],
    [
      'gets one if a 400 asks in words',
      refusal({ message: 'startTime is required' }),
      [false, true],
      'fulfilled',
    ],
    [
      'gets one if a 400 names the field',
      refusal({ info: { field: 'startTime' } }),
      [false, true],
      'fulfilled',
    ],
    ['is not sent again after another 400', refusal({ message: 'Name taken' }), [false], 'rejected'],
    ['is not sent again after a 500', refusal({ message: 'startTime broke' }, 500), [false], 'rejected'],
  ])('that is automated %s', async (_name, fault, withStartTime, status) => {
    const { ads, call, account, standIn, writes } = await startRig();
    const campaignId = account.addCampaign({ targetCpa: '3.50' }).id;
    if (fault) standIn.inject({ fault });
    const draft = {
      campaignId,
      name: 'Auto',
      defaultBid: null,
      searchMatch: true,
      automated: true,
      startTime: FAR_OFF,
    };

    expect(await Promise.allSettled([ads.writes.createAdGroup(call, draft)])).toMatchObject([{ status }]);
    expect(writes().map(({ body }) => 'startTime' in body)).toEqual(withStartTime);
  });
});
