import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { LineChart } from '@/components/reports/LineChart';
import { MetricGrid } from '@/components/reports/MetricGrid';
import type { Money } from '@/features/ads/domain/money.types';
import type { MetricName } from '@/features/ads/domain/report.types';
import { summaryOf } from '@/features/monitoring/domain/totals.rules';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLook, type Look } from '@/theme/look';

import { NoChart } from './NoChart';
import type { ScopeView } from './useScope';

/** The chart and the six totals of what a detail screen is about. Tapping a total charts it. */
export function SummaryCard({
  view,
  dailyBudget,
}: {
  view: ScopeView;
  dailyBudget?: Money;
}): ReactElement | null {
  const { org, reading, standing } = view;
  const styles = useLook(summaryLook);
  const tablet = useIsTablet();
  const [metric, setMetric] = useState<MetricName>('spend');
  const summary = useMemo(() => summaryOf(reading, org.timeZone), [reading, org.timeZone]);
  if (!summary) return null;

  const { metrics, series, missed } = summary;
  const awaited = !missed && (standing.charting || (standing.loading && !metrics));
  return (
    <Card style={[styles.card, tablet && styles.across]}>
      <View style={tablet && styles.chartBeside}>
        <LineChart
          series={series}
          metric={metric}
          today={reading.holdings.today}
          dailyBudget={dailyBudget}
          fallback={awaited ? undefined : <NoChart key={reading.period} view={view} summary={summary} />}
        />
      </View>
      <View style={tablet ? styles.metricsBeside : styles.metricsBelow}>
        <MetricGrid metrics={metrics} loading={standing.loading} selected={metric} onSelect={setMetric} />
      </View>
    </Card>
  );
}

const summaryLook = ({ palette, space }: Look) =>
  StyleSheet.create({
    card: { gap: space.sm },
    across: { flexDirection: 'row', gap: space.sheet },
    chartBeside: { flex: 1 },
    metricsBeside: {
      width: 244,
      justifyContent: 'center',
      paddingLeft: space.sheet,
      borderLeftWidth: 1,
      borderColor: palette.hairline,
    },
    metricsBelow: { paddingTop: space.md, borderTopWidth: 1, borderColor: palette.hairline },
  });
