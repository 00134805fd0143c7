import { failing, settle, startRig } from '../../../test/support/adsRig';

const keywordReport = ({ ads, call, campaign, account }) =>
  ads.report(call, {
    scope: { level: 'keyword', campaignId: campaign.id },
    range: { start: account.date(6), end: account.date(0) },
    currency: 'EUR',
  });

describe.each([
  ['a write', ({ pause }) => pause(), 15_000],
  ['a keyword report', keywordReport, 60_000],
])('%s', (_name, start, limit) => {
  async function answeredAfter(milliseconds) {
    const rig = await startRig();
    const held = rig.standIn.inject({ fault: { type: 'hold-reply' } });
    void held.reached
      .then(() => rig.clock.jump(milliseconds))
      .then(settle)
      .then(held.release);
    return start(rig);
  }

  test('is waited for until its limit', async () => {
    await expect(answeredAfter(limit - 3000)).resolves.toBeDefined();
  });

  test('times out there, unanswered', async () => {
    expect(await failing(answeredAfter(limit))).toMatchObject({ kind: 'timed-out', unanswered: true });
  });
});
