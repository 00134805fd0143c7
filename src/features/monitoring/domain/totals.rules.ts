import { campaignRef, currencyOf } from '@/features/ads/domain/object.rules';
import type { Money } from '@/features/ads/domain/money.types';
import type { Campaign } from '@/features/ads/domain/object.types';
import type { Org } from '@/features/ads/domain/org.types';
import { shiftDay } from '@/features/ads/domain/period.rules';
import type { Metrics } from '@/features/ads/domain/report.types';

import type { FiguresPart } from './holdings.types';
import { CAMPAIGNS, reportUpTo } from './parts.rules';
import { levelSeriesPart, seriesPart, subjectRowOf } from './plan.rules';
import { reportIn, summedCampaign, type Reading } from './reading.rules';
import { findRow, metricsAt, metricsOf, currenciesIn, totalOf, type Series } from './reports.rules';
import { denseSeries } from './series.rules';

export interface Summary {
  metrics: Metrics | null;
  series: Series | null;
  /** Where the series comes from. Null where Apple has none. */
  source: FiguresPart | null;
  /** The source has been read, and this row was not among those that came. */
  missed: boolean;
}

/** The totals and the chart of what a detail screen is about. */
export function summaryOf(reading: Reading, timeZone: string): Summary | null {
  const { holdings, scope, period, day } = reading;
  const subject = subjectRowOf(scope);
  const campaign = 'campaignId' in scope && holdings.objects.find(campaignRef(scope.campaignId));
  if (!subject || !campaign) return null;

  const currency = currencyOf(campaign);
  const report = reportIn(reading, subject.scope) ?? summedCampaign(reading);
  const metrics = metricsOf(report, subject.rowKey, currency);
  const source = seriesPart(subject, period);
  const idle = report?.complete && !findRow(report, subject.rowKey);
  const charted = source && (idle || source.kind === 'report' ? report : reportUpTo(holdings, source, day));
  if (!charted) return { metrics, source, series: null, missed: false };

  const points = idle ? [] : findRow(charted, subject.rowKey)?.series;
  return {
    metrics,
    source,
    series: points ? denseSeries(charted, points, currency, timeZone) : null,
    missed: !points,
  };
}

interface Overview {
  metrics: Metrics | null;
  series: Series | null;
  /** The spend of the last day shown, and of the day before it. */
  lastDay: Money | null;
  dayBefore: Money | null;
}

/** The account's total. There is none when its campaigns differ in currency. */
export function overviewOf(reading: Reading, { currency: usual, timeZone }: Org): Overview | null {
  const { holdings, period, day } = reading;
  const report = reportIn(reading, CAMPAIGNS);
  const [currency = usual, another] = currenciesIn(holdings.objects.list(CAMPAIGNS), report);
  if (another) return null;

  const metrics = totalOf(report, currency)?.metrics ?? null;
  const charted = reportUpTo(holdings, levelSeriesPart(CAMPAIGNS, period), day);
  const points = totalOf(charted, currency)?.series;
  const days =
    period === 'TODAY'
      ? totalOf(reportIn({ ...reading, period: '7D' }, CAMPAIGNS), currency)?.series
      : points;
  const spendOn = (date: string): Money | null => (days ? metricsAt(days, date, currency).spend : null);
  return {
    metrics,
    series: charted && points ? denseSeries(charted, points, currency, timeZone) : null,
    lastDay: period === 'TODAY' ? (metrics?.spend ?? null) : spendOn(day),
    dayBefore: spendOn(shiftDay(day, -1)),
  };
}

/** Feeds the budget bar, which last night's figures never do. */
export function spentToday(reading: Reading, campaign: Campaign): Money | null {
  const { holdings, period, day } = reading;
  if (day !== holdings.today) return null;
  const report = reportIn(reading, CAMPAIGNS);
  const key = String(campaign.id);
  const row = period === 'TODAY' ? undefined : findRow(report, key);
  const currency = currencyOf(campaign);
  return (row ? metricsAt(row.series, day, currency) : metricsOf(report, key, currency))?.spend ?? null;
}
