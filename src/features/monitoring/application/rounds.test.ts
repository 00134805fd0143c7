import { backgrounded, foregrounded } from '@/core/app/lifecycle.actions';

import { ACCOUNTS } from '../../../../dev/stand-in/standIn';
import { startApp } from '../../../../test/support/appHarness';
import {
  ACCOUNT,
  focus,
  load,
  look,
  reportPath,
  scopesOf,
  sent,
  settled,
  visit,
} from '../../../../test/support/monitoring';
import { FRESH_MS } from '../domain/parts.rules';
import { periodChosen } from './view.slice';

/** Long enough for requests that leave together to overlap on a busy machine. */
const DELAY_MS = 250;

/** The requests that some work sends, and how many waits for the network they amount to. */
async function measure({ standIn }, work) {
  standIn.clearRequests();
  standIn.setDelay(DELAY_MS);
  const shown = await work();
  standIn.setDelay(0);
  return { shown, rounds: standIn.countRounds(), requests: [...standIn.requests] };
}

function expectWhole({ standing, lines }) {
  expect(standing).toMatchObject({ loading: false, lacking: false, shortfall: null, failure: undefined });
  expect(lines.filter(({ metrics }) => !metrics)).toEqual([]);
}

describe('on the typical account', () => {
  test('any level that is not cached opens in one round', async () => {
    const app = await startApp();
    const scopes = scopesOf(app);
    const opens = async (scope) => {
      const { shown, rounds } = await measure(app, () => load(app, scope));
      expectWhole(shown);
      expect([scope.of, rounds]).toEqual([scope.of, 1]);
      expect((shown.summary ?? shown.overview).series).toHaveLength(7);
      return shown;
    };

    for (const scope of [ACCOUNT, scopes.campaign, scopes.adGroup]) await opens(scope);
    const { lines } = await opens(scopes.keyword('budget planner'));
    await opens(scopes.term(lines[0]));
  });

  test('from an open campaign, an ad group and its search terms need no request', async () => {
    const app = await startApp();
    const scopes = scopesOf(app);
    await visit(app, scopes.campaign);

    for (const scope of [scopes.adGroup, scopes.terms]) {
      const { shown, requests } = await measure(app, () => load(app, scope));
      expectWhole(shown);
      expect(shown.lines.length).toBeGreaterThan(100);
      expect(requests).toEqual([]);
    }
  });

  test('switching the period needs no request, at any level', async () => {
    const app = await startApp();
    const scopes = scopesOf(app);

    for (const scope of [ACCOUNT, scopes.campaign, scopes.adGroup, scopes.terms]) {
      await visit(app, scope);
      for (const period of ['TODAY', '30D', '7D']) {
        app.dispatch(periodChosen(period));
        const shown = look(app, scope);
        expectWhole(shown);
        expect(shown.standing.charting).toBe(false);
      }
    }
  });

  test('after launch, All keywords has its figures at once and its switches in one round', async () => {
    const app = await startApp();
    await visit(app);
    expect(look(app, { of: 'allKeywords' }).lines[0].name).toBe('budget planner');

    const { shown, rounds } = await measure(app, () => load(app, { of: 'allKeywords' }));

    expect(rounds).toBe(1);
    expect(shown.lines.filter(({ kind, object }) => kind === 'object' && !object)).toEqual([]);
    expect(shown.standing.partial).toBe(false);
  });

  test('a screen is read again on return to the app only once it is two minutes old', async () => {
    const app = await startApp({ now: Date.parse('2027-03-10T20:05:00Z') });
    await visit(app);
    const returnAfter = async (milliseconds) => {
      app.dispatch(backgrounded());
      app.clock.jump(milliseconds);
      app.standIn.clearRequests();
      app.dispatch(foregrounded());
      await settled(app);
      return sent(app, '/v1/campaigns/query').length;
    };

    expect(await returnAfter(FRESH_MS - 30_000)).toBe(0);
    expect(await returnAfter(30_000)).toBe(1);
  });
});

describe('on the large account', () => {
  test('launching lists all 120 campaigns in at most 25 requests', async () => {
    const app = await startApp({ orgId: ACCOUNTS.large });
    await app.restart(() => app.standIn.clearRequests());

    const shown = await visit(app);

    expectWhole(shown);
    expect(shown.lines).toHaveLength(120);
    expect(shown.attention).toMatchObject({ checked: 10, thorough: false });
    expect(app.standIn.requests.length).toBeLessThanOrEqual(25);
  });

  test('the 5,000-keyword group opens in two rounds, and one keyword’s chart takes one, under 1 MB', async () => {
    const app = await startApp({ orgId: ACCOUNTS.large });
    const scopes = scopesOf(app, 'Pennywell Worldwide', 'Long Tail');
    app.dispatch(periodChosen('30D'));
    await visit(app, scopes.campaign);

    const group = await measure(app, () => load(app, scopes.adGroup));
    expectWhole(group.shown);
    expect([group.shown.lines.length, group.rounds]).toEqual([5000, 2]);

    const keyword = { ...scopes.adGroup, of: 'keyword', keywordId: group.shown.lines[400].ref.id };
    const chart = await measure(app, () => {
      focus(app, keyword);
      return app.until(() => look(app, keyword).summary.series !== null);
    });
    expect(chart.requests).toHaveLength(1);
    expect(chart.requests[0].bytes).toBeLessThan(1_000_000);
  });
});

describe('a guess', () => {
  test('that failed is no error: the screen asks for itself', async () => {
    const app = await startApp();
    const scopes = scopesOf(app);
    app.standIn.inject({ match: { path: reportPath('keywords') }, fault: { type: 'error', status: 500 } });
    await visit(app, scopes.campaign);

    expect(look(app, scopes.adGroup).standing).toMatchObject({ failure: undefined, loading: true });
    expectWhole(await load(app, scopes.adGroup));
  });

  test('that waits behind other reads is hurried, not repeated, once the user wants it', async () => {
    const app = await startApp();
    await load(app);
    // No guess leaves while any screen's read is open.
    const slow = app.standIn.inject({
      match: { path: reportPath('adgroups') },
      fault: { type: 'hold-reply' },
    });
    const other = load(app, scopesOf(app).campaign);
    await slow.reached;
    focus(app);
    await app.until((state) => Object.keys(state.reads.queries).some((key) => key.endsWith('TODAY')));
    app.standIn.clearRequests();

    app.dispatch(periodChosen('TODAY'));
    expectWhole(await load(app));

    expect(
      sent(app, reportPath('campaigns'))
        .map(({ body }) => body.timeRange.granularity)
        .sort(),
    ).toEqual(['HOURLY', undefined]);
    expect(look(app, scopesOf(app).campaign).standing.failure).toBeUndefined();
    slow.release();
    await other;
    app.dispatch(periodChosen('7D'));
    expectWhole(look(app, scopesOf(app).campaign));
  });

  test.each([
    [30, false],
    [31, true],
  ])('with %i requests of quota left and 11 enabled campaigns, is sent: %s', async (remaining, isSent) => {
    const app = await startApp();
    app.standIn.setQuota({ limit: 200, remaining: remaining + 2 });
    app.standIn.clearRequests();

    expectWhole(await visit(app));

    expect(app.standIn.requests.length > 2).toBe(isSent);
  });
});
