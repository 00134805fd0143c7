import { euros, failing, startRig, times } from '../../../../test/support/adsRig';

async function pauseKeywords(count, fault) {
  const { ads, call, account, campaign, standIn } = await startRig();
  const updates = times(count, (index) => {
    const adGroupId = account.addAdGroup({ campaignId: campaign.id }).id;
    return { id: account.addKeyword({ adGroupId, text: `word ${index}` }).id, patch: { status: 'PAUSED' } };
  });
  if (fault) standIn.inject({ fault });
  return { standIn, updates, send: () => ads.writes.updateKeywords(call, updates) };
}

test('results in the order 3, 1, 2 are matched to their own items', async () => {
  const fault = { type: 'partial', failed: [1], order: [2, 0, 1], message: 'Not this one.' };
  const { send, standIn, updates } = await pauseKeywords(3, fault);
  expect(await send()).toMatchObject([
    { keyword: { text: 'word 0', status: 'PAUSED' } },
    { failure: { kind: 'refused', message: 'Not this one.', unanswered: false } },
    { keyword: { text: 'word 2', status: 'PAUSED' } },
  ]);
  expect(standIn.requests[0].body.items[0].data).toEqual({ id: updates[0].id, status: 'PAUSED' });
});

test('an item that is missing or unreadable is unanswered, and the others stand', async () => {
  const result = [
    null,
    { correlationId: 2, success: true, result: { id: 5 } },
    { correlationId: 3, success: false },
  ];
  const { send } = await pauseKeywords(3, { type: 'reply', body: { result } });
  expect((await send()).map(({ failure }) => failure.unanswered)).toEqual([true, true, false]);
});

test.each([200, 400])('an error for the whole call under a %i is one refusal', async (status) => {
  const { send, standIn } = await pauseKeywords(2, { type: 'error', status });
  expect(await failing(send())).toMatchObject({ kind: 'refused', unanswered: false });
  expect(standIn.requests).toHaveLength(1);
});

test.each([
  [0, 0],
  [100, 1],
])('%i items take %i requests', async (count, requests) => {
  const { send, standIn } = await pauseKeywords(count);
  expect((await send()).map(({ keyword }) => keyword.status)).toEqual(times(count, () => 'PAUSED'));
  expect(standIn.requests).toHaveLength(requests);
});

test('101 items are refused before any request', async () => {
  const { send, standIn } = await pauseKeywords(101);
  expect(await failing(send())).toMatchObject({
    message: expect.stringContaining('at most 100'),
    unanswered: false,
  });
  expect(standIn.requests).toEqual([]);
});

test('new keywords keep their text, and carry a bid only when they have one', async () => {
  const { ads, call, adGroup, writes } = await startRig();
  const drafts = [
    { adGroupId: adGroup.id, text: '植'.repeat(80), matchType: 'EXACT', bid: euros('0.80') },
    { adGroupId: adGroup.id, text: '観葉植物', matchType: 'BROAD', bid: null },
  ];
  const results = await ads.writes.createKeywords(call, drafts);
  expect(results.map(({ keyword }) => keyword.text)).toEqual(drafts.map(({ text }) => text));
  expect(writes()[0].body.items.map(({ data }) => data.bid)).toEqual([euros('0.80'), undefined]);
});
