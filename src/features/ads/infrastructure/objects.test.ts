import * as v from 'valibot';

import { euros, failing, startRig, times } from '../../../../test/support/adsRig';
import { AdObjectSchema } from '../domain/object.types';

const bare = { id: 7, name: 'Bare', promotedObjectId: '64', dailyBudget: { value: euros('5') } };

async function rigAnswering(result) {
  const rig = await startRig();
  rig.standIn.inject({
    fault: { type: 'reply', body: { result, pagination: { totalCount: result.length } } },
  });
  return rig;
}

test("every level is read into the app's own model", async () => {
  const { ads, call, account } = await startRig();
  const schedule = { startTime: '2027-01-01T09:30:00.000', endTime: '2099-01-01T00:00:00.000' };
  const { id: campaignId } = account.addCampaign({
    dailyBudget: '20.50',
    countries: ['DE', 'AT'],
    ...schedule,
  });
  const { id: adGroupId } = account.addAdGroup({ campaignId, defaultBid: '0.80', searchMatch: true });
  account.addKeyword({ adGroupId, text: '観葉植物', matchType: 'BROAD', bid: '1.20', status: 'PAUSED' });
  account.addNegative({ campaignId, text: 'free' });
  account.addNegative({ campaignId, adGroupId, text: 'jobs' });

  const levels = ['campaign', 'adGroup', 'keyword', 'negative'];
  const listings = await Promise.all(levels.map((level) => ads.listObjects(call, { level, campaignId })));
  const objects = listings.flatMap(({ rows }) => rows).filter((object) => object.campaignId === campaignId);

  expect(v.parse(v.array(AdObjectSchema), objects)).toEqual(objects);
  expect(objects).toMatchObject([
    {
      dailyBudget: euros('20.5'),
      countries: ['DE', 'AT'],
      placements: ['APPSTORE_SEARCH_RESULTS'],
      bidStrategy: 'MANUAL',
      startTime: Date.UTC(2027, 0, 1, 9, 30),
      endTime: Date.UTC(2099, 0, 1),
    },
    { id: adGroupId, defaultBid: euros('0.8'), searchMatch: true, automated: false, status: 'ENABLED' },
    { text: '観葉植物', adGroupId, matchType: 'BROAD', bid: euros('1.2'), status: 'PAUSED' },
    { text: 'free', adGroupId: null, matchType: 'EXACT' },
    { text: 'jobs', adGroupId },
  ]);
  expect(listings[3]).toMatchObject({ totalCount: 2, complete: true });
});

test('under automated bidding the campaign has a target, and zero bids are no bids', async () => {
  const { ads, call, account } = await startRig();
  const campaign = account.addCampaign({ targetCpa: '3.50' });
  const adGroup = account.addAdGroup({ campaignId: campaign.id, defaultBid: '0' });
  const keyword = account.addKeyword({ adGroupId: adGroup.id, text: 'fern', bid: '0.00' });

  expect(await ads.findObjects(call, 'campaign', [campaign.id])).toMatchObject([
    { bidStrategy: 'MAX_CONVERSIONS', targetCpa: euros('3.5') },
  ]);
  expect(await ads.findObjects(call, 'adGroup', [adGroup.id])).toMatchObject([{ defaultBid: null }]);
  expect(await ads.findObjects(call, 'keyword', [keyword.id])).toMatchObject([{ bid: null }]);
});

test('unknown values, null and missing keys are survived, and never read as paused', async () => {
  const { read } = await rigAnswering([
    { ...bare, targeting: null, bidStrategy: null, systemStatusReasons: null, endTime: null, deleted: null },
    {
      ...bare,
      id: 8,
      status: 'DOZING',
      displayStatus: 'NEW',
      bidStrategy: { bidStrategyType: 'MAX_JOY' },
      extra: 1,
    },
  ]);
  const common = {
    status: 'ENABLED',
    bidStrategy: 'OTHER',
    countries: [],
    servingReasons: [],
    endTime: null,
  };
  expect(await read()).toMatchObject({ complete: true, rows: [common, { ...common, servingStatus: 'NEW' }] });
});

test('an id too large to be exact costs its row, and the list says that it is incomplete', async () => {
  const rows = [Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER + 1].map((id) => ({ ...bare, id }));
  const { read } = await rigAnswering(rows);
  expect(await read()).toMatchObject({
    rows: [{ id: Number.MAX_SAFE_INTEGER }],
    totalCount: 2,
    complete: false,
  });
});

describe('a campaign with no daily budget', () => {
  const old = { ...bare, id: 8, dailyBudget: null };

  test.each([
    ["its neighbour's", [old, bare], 1],
    ["its account's", [old], 2],
  ])('is listed with zero in %s currency', async (_whose, result, requests) => {
    const { read, standIn } = await rigAnswering(result);
    expect((await read()).rows[0].dailyBudget).toEqual(euros('0'));
    expect(standIn.requests).toHaveLength(requests);
  });

  test('can be paused, and a failed look-up does not make that a refusal', async () => {
    const { pause, standIn } = await startRig();
    const fault = { type: 'reply', body: { result: { ...old, status: 'PAUSED' } } };
    standIn.inject({ match: { method: 'PUT' }, times: 2, fault });
    expect(await pause()).toMatchObject({ status: 'PAUSED', dailyBudget: euros('0') });

    standIn.inject({ match: { method: 'GET' }, fault: { type: 'error', status: 403 } });
    expect((await failing(pause())).unanswered).toBe(true);
  });
});

test("keywords narrow to one ad group's", async () => {
  const { ads, call, account, campaign, adGroup } = await startRig();
  account.addKeyword({ adGroupId: adGroup.id, text: 'mine' });
  account.addKeyword({ adGroupId: account.addAdGroup({ campaignId: campaign.id }).id, text: 'theirs' });
  const scope = { level: 'keyword', campaignId: campaign.id, adGroupId: adGroup.id };
  expect((await ads.listObjects(call, scope)).rows).toMatchObject([{ text: 'mine' }]);
});

test('negatives fail as a whole when either level does', async () => {
  const { ads, call, campaign, standIn } = await startRig();
  standIn.inject({ skip: 1, fault: { type: 'error', status: 500 } });
  expect((await failing(ads.listObjects(call, { level: 'negative', campaignId: campaign.id }))).status).toBe(
    500,
  );
});

describe('finding by id', () => {
  test.each([
    [0, 0],
    [1000, 1],
    [1001, 2],
  ])('%i ids take %i queries', async (count, queries) => {
    const { ads, call, account, adGroup, standIn } = await startRig();
    const ids = times(
      count,
      (index) => account.addKeyword({ adGroupId: adGroup.id, text: `word ${index}` }).id,
    );
    expect((await ads.findObjects(call, 'keyword', ids)).map(({ id }) => id)).toEqual(ids);
    expect(standIn.requests).toHaveLength(queries);
  });

  test('a deleted object does not come back', async () => {
    const { ads, call, account, campaign } = await startRig();
    account.campaigns.remove(campaign.id);
    expect(await ads.findObjects(call, 'campaign', [campaign.id])).toEqual([]);
  });

  test('an unreadable object is a failure, so that it cannot pass for deleted', async () => {
    const { ads, call } = await rigAnswering([bare, { id: 8 }]);
    expect((await failing(ads.findObjects(call, 'campaign', [7, 8]))).kind).toBe('platform-fault');
  });
});
