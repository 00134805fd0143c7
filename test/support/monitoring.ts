import { metricFigure } from '@/features/ads/domain/metrics.rules';
import { figureText } from '@/features/ads/domain/moneyDisplay.rules';
import { METRIC_NAMES } from '@/features/ads/domain/report.types';
import { selectActiveOrg } from '@/features/account/application/account.selectors';
import {
  selectAttention,
  selectReading,
  selectStanding,
} from '@/features/monitoring/application/reading.selectors';
import { loadScope } from '@/features/monitoring/application/scope.thunks';
import { selectPeriod } from '@/features/monitoring/application/spend.selectors';
import { scopeShown } from '@/features/monitoring/application/view.slice';
import { sortLines } from '@/features/monitoring/domain/arrange.rules';
import { linesOf } from '@/features/monitoring/domain/reading.rules';
import { overviewOf, summaryOf } from '@/features/monitoring/domain/totals.rules';

export const ACCOUNT = { of: 'account' };

/** What the screen of a scope would show now. */
export function look(app, scope = ACCOUNT) {
  const state = app.getState();
  const org = selectActiveOrg(state);
  const reading = selectReading(state, org.orgId, scope, selectPeriod(state));
  const lines = sortLines(linesOf(reading), 'spend', true);
  return {
    reading,
    lines,
    line: (name) => lines.find((line) => line.name === name),
    standing: selectStanding(state, org.orgId, reading),
    summary: summaryOf(reading, org.timeZone),
    overview: overviewOf(reading, org),
    attention: selectAttention(state, org.orgId),
  };
}

/** Loads a scope and nothing else: no guesses follow. */
export async function load(app, scope = ACCOUNT, options = {}) {
  await app.dispatch(loadScope(scope, options));
  return look(app, scope);
}

/** Gives a scope's screen the focus, as navigating to it does. */
export function focus(app, scope = ACCOUNT) {
  app.dispatch(scopeShown({ screenKey: scope.of, scope: { ...scope } }));
}

/** Resolves when the focused screen and all its guesses have loaded. */
export function settled(app) {
  return app.until((state) => state.monitoring.view.stage === 'settled');
}

export async function visit(app, scope = ACCOUNT) {
  focus(app, scope);
  await settled(app);
  return look(app, scope);
}

/** The scopes on the way down to a sample ad group, and to a keyword in it. */
export function scopesOf(app, campaignName = 'Pennywell US Generic', adGroupName = 'Budgeting Core') {
  const account = app.standIn.account(app.orgId);
  const campaignId = account.campaigns.find({ name: campaignName }).id;
  const adGroupId = account.adGroups.find({ campaignId, name: adGroupName }).id;
  const ids = { campaignId, adGroupId };
  return {
    campaign: { of: 'campaign', campaignId },
    adGroup: { of: 'adGroup', ...ids },
    terms: { of: 'terms', ...ids },
    keyword: (text) => ({ of: 'keyword', ...ids, keywordId: account.keywords.find({ adGroupId, text }).id }),
    term: (line) => ({ of: 'term', ...ids, termKey: line.key }),
  };
}

/** The six metrics as a row shows them. */
export function shownMetrics({ metrics }) {
  return METRIC_NAMES.map((name) => figureText(metricFigure(metrics, name)));
}

export function reportPath(level: 'campaigns' | 'adgroups' | 'keywords' | 'searchterms') {
  return `/v1/reports/apps/${level}/query`;
}

export function sent(app, path) {
  return app.standIn.requests.filter((request) => request.path === path);
}
