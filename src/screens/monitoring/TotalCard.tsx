import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { MetricCell } from '@/components/reports/MetricCell';
import { NoteLine } from '@/components/reports/NoteLine';
import { Sparkline } from '@/components/reports/Sparkline';
import { formatDay } from '@/core/format/dates';
import { METRIC_LABELS, metricFigure } from '@/features/ads/domain/metrics.rules';
import { moneyFigure } from '@/features/ads/domain/moneyDisplay.rules';
import { shiftDay } from '@/features/ads/domain/period.rules';
import { overviewOf } from '@/features/monitoring/domain/reading.rules';
import { useIsTablet } from '@/hooks/useIsTablet';
import { space } from '@/theme/scales';

import type { ScopeView } from './useScope';

/** The account's spend for the period, with the two latest days. */
export function TotalCard({ view: { org, reading, standing } }: { view: ScopeView }): ReactElement | null {
  const tablet = useIsTablet();
  const overview = useMemo(() => overviewOf(reading, org), [reading, org]);
  if (!overview)
    return <NoteLine tone="neutral" text="These campaigns differ in currency, so they are not added up." />;

  const { metrics, series, lastDay, dayBefore } = overview;
  const { day, holdings } = reading;
  const current = day === holdings.today;
  const cells = [
    {
      label: current ? 'Yesterday' : formatDay(shiftDay(day, -1)),
      figure: dayBefore && moneyFigure(dayBefore, 'metric'),
    },
    {
      label: current ? 'Today so far' : `${formatDay(day)} in part`,
      figure: lastDay && moneyFigure(lastDay, 'metric'),
    },
    { label: METRIC_LABELS.installs, figure: metrics && metricFigure(metrics, 'installs') },
    { label: METRIC_LABELS.avgCpa, figure: metrics && metricFigure(metrics, 'avgCpa') },
  ];

  if (!metrics && !standing.loading) {
    return (
      <Card style={styles.card}>
        <NoteLine tone="neutral" text="The total for these dates is not known." />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <MetricCell
          hero
          label="Total spend"
          figure={metrics && metricFigure(metrics, 'spend')}
          style={styles.cell}
        />
        {series && <Sparkline series={series} today={holdings.today} width={tablet ? 320 : undefined} />}
      </View>
      <View style={styles.line}>
        {cells.map(
          (cell) =>
            (cell.figure || standing.loading) && (
              <MetricCell key={cell.label} {...cell} style={styles.cell} />
            ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // One height in every state, so that the tiles below never move.
  card: { minHeight: 116, justifyContent: 'center', gap: space.xs, paddingVertical: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  cell: { flexShrink: 1 },
});
