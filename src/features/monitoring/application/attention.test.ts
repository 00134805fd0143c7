import { nameOf } from '@/features/ads/domain/object.rules';

import { startApp } from '../../../../test/support/appHarness';
import {
  focus,
  load,
  look,
  reportPath,
  scopesOf,
  sent,
  settled,
  visit,
} from '../../../../test/support/monitoring';
import { UNASKED_CHECK } from '../domain/attention.rules';
import { periodChosen } from './view.slice';

const NOON = Date.parse('2027-03-10T20:05:00Z');
const ALL_KEYWORDS = { of: 'allKeywords' };
const flagged = ({ attention }) => attention.findings.map(({ object }) => nameOf(object));

/** Campaigns "Rank 1" and on, each with one keyword. Only the last wastes money. */
function rankedCampaigns(count) {
  return (standIn) => {
    const account = standIn.addAccount();
    for (let rank = 1; rank <= count; rank++) {
      const campaignId = account.addCampaign({ name: `Rank ${rank}` }).id;
      const adGroupId = account.addAdGroup({ campaignId }).id;
      const day = (spend, installs) => ({
        [account.date(1)]: { spend: String(spend), impressions: 99, taps: 40, installs },
      });
      account.addKeyword({ adGroupId, text: `winner ${rank}`, figures: day(100 * (count - rank) + 10, 10) });
      if (rank === count) account.addKeyword({ adGroupId, text: 'waster', figures: day(20, 0) });
    }
    return account;
  };
}

test('launch finds the stuck campaign and the wasteful keywords, on 7d whatever the switch says', async () => {
  const app = await startApp({ now: NOON });
  app.dispatch(periodChosen('TODAY'));

  const shown = await visit(app);

  expect(flagged(shown).sort()).toEqual([
    'Sproutly Brazil',
    'free budget app',
    'money manager',
    'receipt scanner',
  ]);
  expect(shown.attention.findings.slice(0, 2).map(({ evidence }) => evidence)).toEqual([
    'Not running. The app is not eligible for ads.',
    expect.stringMatching(/^\d+\.\d\d USD, \d+ taps, no installs in 7d$/),
  ]);
  expect(shown.attention.thorough).toBe(true);
});

test('a keyword under a paused ad group is not flagged', async () => {
  const app = await startApp({ now: NOON });
  app.standIn.account(app.orgId).adGroups.edit(scopesOf(app).adGroup.adGroupId, { status: 'PAUSED' });

  expect(flagged(await visit(app))).toEqual(['Sproutly Brazil', 'receipt scanner']);
});

test('unasked, keywords are checked at most every 30 minutes, after a failure too', async () => {
  const app = await startApp({ now: NOON, prepare: rankedCampaigns(3) });
  app.standIn.inject({ match: { path: reportPath('keywords') }, fault: { type: 'error', status: 500 } });
  const checksAfter = async (milliseconds) => {
    app.clock.jump(milliseconds);
    app.standIn.clearRequests();
    const { attention } = await visit(app);
    return { requests: sent(app, reportPath('keywords')).length, thorough: attention.thorough };
  };

  expect(await checksAfter(0)).toEqual({ requests: 3, thorough: false });
  expect(await checksAfter(UNASKED_CHECK.everyMs - 60_000)).toEqual({ requests: 0, thorough: false });
  expect(await checksAfter(60_000)).toEqual({ requests: 3, thorough: true });
});

test('unasked, only the ten top spenders are checked, and the rest on request', async () => {
  const app = await startApp({ now: NOON, prepare: rankedCampaigns(11) });

  expect((await visit(app)).attention).toEqual({ findings: [], checked: 10, total: 11, thorough: false });

  const all = await visit(app, { of: 'attention', everyCampaign: true });
  expect(all.attention).toMatchObject({ checked: 11, thorough: true });
  expect(flagged(all)).toEqual(['waster']);
});

describe('All keywords', () => {
  const reportOf = (app, name) => {
    const { id } = app.standIn.account(app.orgId).campaigns.find({ name });
    return { path: reportPath('keywords'), where: ({ body }) => body.filters[0].value === String(id) };
  };

  test('names the campaign that failed, and lists the others', async () => {
    const app = await startApp({ prepare: rankedCampaigns(3) });
    app.standIn.inject({ match: reportOf(app, 'Rank 2'), fault: { type: 'error', status: 500 } });

    const { lines, standing } = await load(app, ALL_KEYWORDS);

    expect(lines.map(({ name }) => name)).toEqual(['winner 1', 'waster', 'winner 3']);
    expect(standing).toMatchObject({
      partial: true,
      loading: false,
      coverage: { loaded: 2, total: 3, failed: ['Rank 2'] },
    });
  });

  test('drops a keyword that was deleted elsewhere', async () => {
    const app = await startApp({ prepare: rankedCampaigns(1) });
    const before = await load(app, ALL_KEYWORDS);
    app.standIn.account(app.orgId).keywords.remove(before.line('waster').ref.id);

    const { lines } = await load(app, ALL_KEYWORDS, { force: true });

    expect(lines.map(({ name }) => name)).toEqual(['winner 1', 'Deleted keywords']);
  });

  test('has the top spenders ready to pause while the rest load, and stops when the user leaves', async () => {
    const app = await startApp({ prepare: rankedCampaigns(25) });
    const slow = app.standIn.inject({ match: reportOf(app, 'Rank 20'), fault: { type: 'hold-reply' } });

    focus(app, ALL_KEYWORDS);
    await app.until(() => {
      const { standing, lines } = look(app, ALL_KEYWORDS);
      return standing.coverage.loaded === 19 && lines[0].object !== undefined;
    });
    expect(look(app, ALL_KEYWORDS).standing).toMatchObject({
      loading: true,
      partial: true,
      coverage: { total: 25 },
    });

    await slow.reached;
    focus(app);
    slow.release();
    await settled(app);
    expect(sent(app, reportPath('keywords'))).toHaveLength(20);
  });
});
