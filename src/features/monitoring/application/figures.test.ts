import fc from 'fast-check';

import { wait } from '@/core/time/clock';
import { orgChosen } from '@/features/account/application/account.actions';
import { sumMoney } from '@/features/ads/domain/money.rules';
import { campaignRef } from '@/features/ads/domain/object.rules';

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
  shownMetrics,
  visit,
} from '../../../../test/support/monitoring';
import { datesCaption } from '../domain/captions.rules';
import { spentToday } from '../domain/totals.rules';
import { searchForChart } from './parts.thunks';
import { selectSpend } from './spend.selectors';
import { periodChosen, refreshAsked } from './view.slice';

const DAYS = { TODAY: 1, '7D': 7, '30D': 30 };
const amount = (money) => Number(money.amount);
const totalOf = (parts) => sumMoney(parts.map(({ metrics }) => metrics.spend));
const failing = (path) => ({
  match: { path },
  times: Infinity,
  fault: { type: 'error', status: 500, message: 'Down.' },
});

/** An app on a EUR account that holds the campaign "Spring" and its ad group "Main". */
async function startSmall(fill = (_made) => {}) {
  const app = await startApp({
    prepare(standIn) {
      const account = standIn.addAccount();
      const campaignId = account.addCampaign({ name: 'Spring' }).id;
      const adGroupId = account.addAdGroup({ campaignId, name: 'Main' }).id;
      const spending = (spend, more = {}) => ({
        [account.date(1)]: { spend, impressions: 10, taps: 1, ...more },
      });
      fill({ account, campaignId, adGroupId, spending });
      return account;
    },
  });
  return { app, scopes: scopesOf(app, 'Spring', 'Main') };
}

describe('figures', () => {
  test.each(Object.keys(DAYS))(
    'for %s, each level’s rows and chart add up to Apple’s total',
    async (period) => {
      const app = await startApp({ now: Date.parse('2027-03-10T23:30:00Z') });
      const scopes = scopesOf(app);
      app.dispatch(periodChosen(period));

      for (const scope of [ACCOUNT, scopes.campaign, scopes.adGroup, scopes.keyword('budget planner')]) {
        const { of, ...ids } = scope;
        const { lines, summary, overview } = await load(app, scope);
        const { metrics, series } = of === 'account' ? overview : summary;
        const { spend, ...counts } = app.standIn.account(app.orgId).totals({ days: DAYS[period], ...ids });

        expect(Number(spend)).toBeGreaterThan(0);
        expect(metrics).toMatchObject({ taps: counts.taps, installs: counts.installs });
        expect([metrics.spend, totalOf(lines), totalOf(series)].map(amount)).toEqual(
          Array(3).fill(Number(spend)),
        );
        expect(series).toHaveLength(period === 'TODAY' ? 16 : DAYS[period]);
      }
    },
  );

  test('an empty report gives a row of zeros and dashes', async () => {
    const { app } = await startSmall();
    app.standIn.inject({
      match: { path: reportPath('campaigns') },
      fault: { type: 'reply', body: { result: {} } },
    });

    const { lines, standing, overview } = await load(app);

    expect(lines.map(shownMetrics)).toEqual([['0.00 EUR', '0', '0', '0', '—', '—']]);
    expect(shownMetrics(overview)[0]).toBe('0.00 EUR');
    expect(standing).toMatchObject({ failure: undefined, lacking: false, loading: false });
  });

  test('idle days are charted at zero', async () => {
    const { app, scopes } = await startSmall(({ account, adGroupId, spending }) =>
      account.addKeyword({ adGroupId, text: 'fern', figures: spending('1.5', { taps: 3, installs: 0 }) }),
    );

    const { summary } = await load(app, scopes.campaign);

    expect(summary.series.map(({ metrics }) => amount(metrics.spend))).toEqual([0, 0, 0, 0, 0, 1.5, 0]);
    expect(shownMetrics(summary)).toEqual(['1.50 EUR', '10', '3', '0', '0.50 EUR', '—']);
  });

  test('one term under two keywords and Search Match is three rows', async () => {
    const { app, scopes } = await startSmall(({ account, adGroupId, spending }) => {
      const [first, second] = ['fern', 'plant'].map((text) => account.addKeyword({ adGroupId, text }).id);
      for (const [keywordId, spend] of [
        [first, '2.00'],
        [second, '1.00'],
        [null, '0.50'],
      ]) {
        account.addTerm({ adGroupId, keywordId, text: 'fern plant', figures: spending(spend) });
      }
    });
    const spends = async (scope) => (await load(app, scope)).lines.map((line) => shownMetrics(line)[0]);

    expect(await spends(scopes.terms)).toEqual(['2.00 EUR', '1.00 EUR', '0.50 EUR']);
    expect(await spends(scopes.keyword('fern'))).toEqual(['2.00 EUR']);
    expect(await spends({ ...scopes.terms, searchMatchOnly: true })).toEqual(['0.50 EUR']);
    expect(shownMetrics((await load(app, scopes.adGroup)).line('Search Match'))[0]).toBe('0.50 EUR');
  });

  test('an ad group lists its own keywords, and not its sibling’s', async () => {
    const { app, scopes } = await startSmall(({ account, campaignId, adGroupId, spending }) => {
      account.addKeyword({ adGroupId, text: 'fern', figures: spending('3.00') });
      account.addKeyword({
        adGroupId: account.addAdGroup({ campaignId }).id,
        text: 'moss',
        figures: spending('5.00'),
      });
    });

    const { lines } = await load(app, scopes.adGroup);

    expect(lines.map((line) => [line.name, shownMetrics(line)[0]])).toEqual([['fern', '3.00 EUR']]);
  });

  test('a Search tab campaign is never asked for keywords or terms', async () => {
    const app = await startApp();
    const scopes = scopesOf(app, 'Stridelog Search Tab', 'New Users');

    await visit(app, scopes.campaign);
    const { summary, standing } = await visit(app, scopes.adGroup);
    const everywhere = await visit(app, { of: 'allKeywords' });

    expect(amount(summary.metrics.spend)).toBeGreaterThan(0);
    expect(summary.series).toHaveLength(7);
    expect([standing.failure, everywhere.standing.failure]).toEqual([undefined, undefined]);
    expect(app.standIn.requests.filter(({ status }) => status !== 200)).toEqual([]);
  });

  test('a failed report shows no figures, and leaves the rows to be paused', async () => {
    const app = await startApp();
    app.standIn.inject(failing(reportPath('campaigns')));

    const { lines, overview, standing, reading } = await visit(app);

    expect(lines.map(({ object, metrics }) => [object.level, metrics])).toEqual(
      Array(12).fill(['campaign', null]),
    );
    expect(overview).toEqual({ metrics: null, series: null, lastDay: null, dayBefore: null });
    expect(spentToday(reading, lines[0].object)).toBeNull();
    expect(selectSpend(app.getState(), app.orgId, lines[0].object, '7D')).toBeNull();
    expect(standing).toMatchObject({ loading: false, failure: { message: 'Down.' } });
  });

  test('in a report that Apple cuts short, a missing row is unknown and there is no total', async () => {
    const app = await startApp();
    const { campaignId } = scopesOf(app).campaign;
    const row = {
      metadata: { id: campaignId },
      totalMetrics: { localSpend: { amount: '4', currency: 'USD' } },
    };
    const body = { result: { rows: [row] }, pagination: { totalCount: 2 } };
    app.standIn.inject({
      match: { path: reportPath('campaigns') },
      times: Infinity,
      fault: { type: 'reply', body },
    });

    const { lines, overview, standing } = await load(app);

    expect(lines.map(({ metrics }) => metrics && amount(metrics.spend))).toEqual([
      4,
      ...Array(11).fill(null),
    ]);
    expect(overview.metrics).toBeNull();
    expect(standing).toMatchObject({ shortfall: 'incomplete', loading: false });
  });

  test('a failed refresh keeps the figures and their age', async () => {
    const app = await startApp();
    const before = await load(app);
    app.standIn.inject(failing(reportPath('campaigns')));
    app.clock.jump(5000);

    const after = await load(app, ACCOUNT, { force: true });

    expect(after.overview).toEqual(before.overview);
    expect(after.standing.age).toBeLessThan(app.clock.now() - 5000);
    expect(after.standing.failure.message).toBe('Down.');
  });

  test('a campaign deleted elsewhere moves to a line of its own, and stays in the total', async () => {
    const app = await startApp();
    const before = await load(app);
    app.standIn.account(app.orgId).campaigns.remove(before.lines[0].ref.id);

    const { lines, overview } = await load(app, ACCOUNT, { force: true });

    expect(lines.map(({ name }) => name)).toEqual([
      ...before.lines.slice(1).map(({ name }) => name),
      'Deleted campaigns',
    ]);
    expect(totalOf(lines)).toEqual(overview.metrics.spend);
  });

  test('an idle campaign in another currency is enough to rule out a total', async () => {
    const { app } = await startSmall(({ account, spending }) =>
      account.addCampaign({ currency: 'USD', figures: spending('2.00') }),
    );

    const { overview, lines } = await load(app);

    expect(overview).toBeNull();
    expect(lines.map((line) => shownMetrics(line)[0])).toEqual(['0.00 EUR', '2.00 USD']);
  });

  test('when Apple refuses hours, Today keeps its totals and shows no error', async () => {
    const app = await startApp();
    const hourly = ({ body }) => body?.timeRange?.granularity === 'HOURLY';
    app.standIn.inject({ match: { where: hourly }, fault: { type: 'error', status: 400 } });
    app.dispatch(periodChosen('TODAY'));

    const { summary, standing } = await load(app, scopesOf(app).campaign);

    expect(summary).toMatchObject({ metrics: { spend: { currency: 'USD' } }, series: null });
    expect(standing).toMatchObject({ failure: undefined, loading: false, charting: false });
  });
});

describe('one row’s chart', () => {
  const manyKeywords = ({ account, adGroupId, spending }) => {
    for (let rank = 1; rank <= 450; rank++) {
      account.addKeyword({ adGroupId, text: `rank ${rank}`, figures: spending(String(500 - rank)) });
    }
    account.addKeyword({ adGroupId, text: 'idle' });
  };
  const dailyRequests = (app) =>
    sent(app, reportPath('keywords')).filter(({ body }) => body.timeRange.granularity);

  test('needs no request when the row had no activity', async () => {
    const { app, scopes } = await startSmall(manyKeywords);

    const { summary } = await load(app, scopes.keyword('idle'));

    expect(summary.series.map(({ metrics }) => metrics.impressions)).toEqual(Array(7).fill(0));
    expect(dailyRequests(app)).toEqual([]);
  });

  test('is not drawn as zeros when the row has moved, and can be looked for', async () => {
    const { app, scopes } = await startSmall(manyKeywords);
    const account = app.standIn.account(app.orgId);
    const scope = scopes.keyword('rank 440');
    await load(app, scopes.adGroup);
    account.addTerm({
      ...scope,
      text: 'surge',
      figures: { [account.date(2)]: { spend: '900', impressions: 1 } },
    });

    const { summary } = await load(app, scope);
    expect(summary).toMatchObject({ series: null, missed: true });

    const progress = [];
    await app.dispatch(
      searchForChart(app.orgId, summary.source, new AbortController().signal, (step) => progress.push(step)),
    );
    expect(progress).toEqual([0, 1, 2].map((done) => ({ done, total: 3 })));
    expect(amount(totalOf(look(app, scope).summary.series))).toBe(960);
  });
});

describe('dates', () => {
  const LATE_IN_LOS_ANGELES = Date.parse('2027-01-07T07:57:00Z');

  test('past the account’s midnight, last night’s figures show under their own date until new ones land', async () => {
    const app = await startApp({ now: LATE_IN_LOS_ANGELES });
    app.dispatch(periodChosen('TODAY'));
    const evening = await visit(app);
    const { object } = evening.lines[0];
    expect(datesCaption(evening.reading, 'UTC')).toMatch(/^Jan 6 .*lag/);
    expect(spentToday(evening.reading, object)).toEqual(evening.lines[0].metrics.spend);

    const held = app.standIn.inject({
      match: { path: reportPath('campaigns') },
      fault: { type: 'hold-reply' },
    });
    app.clock.jump(3 * 60_000);
    await held.reached;
    const { reading, overview } = look(app);
    expect(overview.metrics).toEqual(evening.overview.metrics);
    expect(datesCaption(reading, 'UTC')).toMatch(/^Jan 6 .*Today not included$/);
    expect(spentToday(reading, object)).toBeNull();
    expect(selectSpend(app.getState(), app.orgId, campaignRef(object.id), 'TODAY')).toBeNull();

    held.release();
    await settled(app);
    expect(look(app).reading.day).toBe('2027-01-07');
    expect(look(app).overview.lastDay).not.toEqual(evening.overview.lastDay);
  });

  test('midnight passes on a screen with no report too, so a pause never calls last night’s spend today’s', async () => {
    const app = await startApp({ now: LATE_IN_LOS_ANGELES });
    app.dispatch(periodChosen('TODAY'));
    const { object } = (await load(app)).lines[0];
    const spend = () => selectSpend(app.getState(), app.orgId, object, 'TODAY');
    expect(spend()).not.toBeNull();

    app.clock.jump(3 * 60_000);
    await wait(app.clock, 1);

    expect(spend()).toBeNull();
  });

  test('one screen never mixes last night’s report with this morning’s', async () => {
    const app = await startApp({ now: LATE_IN_LOS_ANGELES });
    const { campaign } = scopesOf(app);
    await load(app, campaign);
    app.clock.jump(10 * 60_000);
    await load(app);

    const { reading, summary, lines } = look(app, campaign);

    expect([reading.day, summary.series.at(-1).at]).toEqual(['2027-01-07', '2027-01-07']);
    expect(lines.map(({ metrics }) => metrics)).toEqual([null, null, null]);
  });

  test('no order of slow replies puts one period’s or organization’s figures under another’s label', async () => {
    const app = await startApp({ premium: true, now: Date.parse('2027-03-10T20:05:00Z') });
    const orgIds = [ACCOUNTS.typical, ACCOUNTS.euro, ACCOUNTS.yen];
    const step = fc.oneof(
      fc.constantFrom(...Object.keys(DAYS).map(periodChosen), ...orgIds.map(orgChosen), refreshAsked()),
      fc.nat(),
    );
    let figuresSeen = 0;

    function expectTrueFigures() {
      const { reading, overview, lines } = look(app);
      if (!overview.metrics) return expect(lines.filter(({ metrics }) => metrics)).toEqual([]);
      const account = app.standIn.account(app.getState().account.orgs.activeOrgId);
      const { spend } = account.totals({ days: DAYS[reading.period] });
      expect([overview.metrics.spend, totalOf(lines)].map(amount)).toEqual([Number(spend), Number(spend)]);
      figuresSeen += 1;
    }

    const property = fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 20 }), async (steps) => {
      await app.restart(() =>
        [...app.device.items.keys()].forEach((key) => key.includes('/cache') && app.device.items.delete(key)),
      );
      // Apple answers at once, and each reply is then delivered when a step says so.
      const { ads } = app.services;
      const { report } = ads;
      const replies = [];
      ads.report = (...call) => {
        const answer = report(...call);
        // A restart cancels the calls whose replies were never delivered.
        answer.catch(() => 'cancelled');
        return new Promise((deliver) => replies.push({ answer, deliver }));
      };
      focus(app);
      for (const each of steps) {
        await Promise.all(replies.map(({ answer }) => answer));
        if (typeof each !== 'number') app.dispatch(each);
        else replies.splice(each % replies.length, 1).forEach(({ answer, deliver }) => deliver(answer));
        await new Promise(setImmediate);
        expectTrueFigures();
      }
    });

    await fc.assert(property, { seed: 3, numRuns: 15 });
    expect(figuresSeen).toBeGreaterThan(30);
  });
});
