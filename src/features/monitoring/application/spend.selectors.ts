import type { RootState } from '@/bootstrap/store.types';
import { selectActiveOrg, selectDefaultPeriod } from '@/features/account/application/account.selectors';
import type { Money } from '@/features/ads/domain/money.types';
import { campaignRef, currencyOf } from '@/features/ads/domain/object.rules';
import type { ObjectRef } from '@/features/ads/domain/object.types';
import type { Period } from '@/features/ads/domain/period.types';

import { reportPart, reportUpTo } from '../domain/parts.rules';
import { readingOf } from '../domain/reading.rules';
import { metricsOf } from '../domain/reports.rules';
import { spentToday } from '../domain/totals.rules';
import { selectHoldings } from './holdings.selectors';
import { selectReading, selectStanding } from './reading.selectors';

/** The time to the minute. It keeps up with the clock for as long as the app is in the foreground. */
export function selectNow(state: RootState): number {
  return state.monitoring.view.now;
}

/** The chosen period follows the user through every level. */
export function selectPeriod(state: RootState): Period {
  return state.monitoring.view.period ?? selectDefaultPeriod(state);
}

/** When the oldest part of the focused screen was read. Null on a screen with no figures. */
export function selectShownAge(state: RootState): number | null {
  const scope = state.monitoring.view.shown?.scope;
  const orgId = selectActiveOrg(state)?.orgId;
  if (!scope || orgId === undefined) return null;
  return selectStanding(state, orgId, selectReading(state, orgId, scope, selectPeriod(state))).age;
}

/** What an object spent in the period's current dates. Null when that is not known. */
export function selectSpend(state: RootState, orgId: number, ref: ObjectRef, period: Period): Money | null {
  const { level, id, campaignId } = ref;
  const holdings = selectHoldings(state, orgId);
  const campaign = holdings.objects.find(campaignRef(campaignId));
  if (!campaign || level === 'negative') return null;
  // What the campaign's row shows for today can be fresher than a report for Today.
  const onRow =
    level === 'campaign' && period === 'TODAY'
      ? spentToday(readingOf(holdings, { of: 'account' }, selectPeriod(state)), campaign)
      : null;
  const report = reportUpTo(holdings, reportPart({ level, campaignId }, period));
  return onRow ?? metricsOf(report, String(id), currencyOf(campaign))?.spend ?? null;
}
