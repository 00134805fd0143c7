import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { MetricCell } from '@/components/reports/MetricCell';
import { NoteLine } from '@/components/reports/NoteLine';
import { Sparkline } from '@/components/reports/Sparkline';
import { formatDay } from '@/core/format/dates';
import { METRIC_LABELS, metricFigure } from '@/features/ads/domain/metrics.rules';
import type { Figure } from '@/features/ads/domain/money.types';
import { moneyFigure } from '@/features/ads/domain/moneyDisplay.rules';
import { shiftDay } from '@/features/ads/domain/period.rules';
import { overviewOf } from '@/features/monitoring/domain/reading.rules';
import { space } from '@/theme/scales';

import type { ScopeView } from './useScope';

/** The gutters, the card's padding and a usual total. The sparkline takes what is left. */
const BESIDE_SPARKLINE = 250;
const WIDEST_SPARKLINE = 420;

/** The account's spend for the period, with the two latest days. */
export function TotalCard({ view: { org, reading, standing } }: { view: ScopeView }): ReactElement {
  const { width } = useWindowDimensions();
  const overview = useMemo(() => overviewOf(reading, org), [reading, org]);
  if (!overview) {
    return <NoteLine tone="neutral" text="Currencies differ, so nothing is added up." />;
  }
  const { metrics, series, lastDay, dayBefore } = overview;
  if (!metrics && !standing.loading) {
    return (
      <Card style={styles.card}>
        <NoteLine tone="neutral" text="The total for these dates is not known." />
      </Card>
    );
  }

  const { day, holdings } = reading;
  const current = day === holdings.today;
  const cell = (label: string, figure: Figure | null): ReactElement | null =>
    figure || standing.loading ? <MetricCell label={label} figure={figure} style={styles.cell} /> : null;
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <MetricCell
          hero
          label="Total spend"
          figure={metrics && metricFigure(metrics, 'spend')}
          style={styles.cell}
        />
        {series && (
          <Sparkline
            series={series}
            today={holdings.today}
            width={Math.min(width - BESIDE_SPARKLINE, WIDEST_SPARKLINE)}
          />
        )}
      </View>
      <View style={styles.line}>
        <View style={[styles.line, styles.cell]}>
          {cell(
            current ? 'Yesterday' : formatDay(shiftDay(day, -1)),
            dayBefore && moneyFigure(dayBefore, 'metric'),
          )}
          {cell(
            current ? 'Today so far' : `${formatDay(day)} in part`,
            lastDay && moneyFigure(lastDay, 'metric'),
          )}
        </View>
        <View style={[styles.line, styles.cell]}>
          {cell(METRIC_LABELS.installs, metrics && metricFigure(metrics, 'installs'))}
          {cell(METRIC_LABELS.avgCpa, metrics && metricFigure(metrics, 'avgCpa'))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // One height in every state, so that the tiles below never move.
  card: { minHeight: 116, justifyContent: 'center', gap: space.xs, paddingVertical: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.xs },
  cell: { flexGrow: 1, flexShrink: 1 },
});
