import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pulse } from '@/components/feedback/Pulse';
import { SkeletonBar } from '@/components/feedback/SkeletonCards';
import { AppText } from '@/components/layout/AppText';
import { Rise } from '@/components/layout/Rise';
import { metricFigure } from '@/features/ads/domain/metrics.rules';
import { isZeroMoney } from '@/features/ads/domain/money.rules';
import type { Money } from '@/features/ads/domain/money.types';
import { figureText, moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import type { MetricName } from '@/features/ads/domain/report.types';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLook, type Look } from '@/theme/look';

import { chartSummary, chartTitle, pointLabel, type ChartPoint } from './chart.rules';
import { ChartPlot } from './ChartPlot';

interface LineChartProps {
  /** Every day or hour in order, idle ones included. */
  series?: readonly ChartPoint[] | null;
  metric: MetricName;
  /** The account's date (YYYY-MM-DD). Only a point on this date is hollow and called Today. */
  today: string;
  /** Marked on a chart of daily spend, and ignored on any other. */
  dailyBudget?: Money | null;
  /** Shown while there is no series, such as a reason or "Load chart". A pulsing block by default. */
  fallback?: ReactNode;
}

/** One metric over time, under its title. A pill reads the newest point, or the one that was touched. */
export function LineChart({ series, metric, today, dailyBudget, fallback }: LineChartProps): ReactElement {
  const styles = useLook(chartLook);
  const height = useIsTablet() ? 220 : 128;
  const [width, setWidth] = useState(0);
  const [touchedAt, setTouchedAt] = useState<string>();

  const points = series ?? [];
  const read = points.find((point) => point.at === touchedAt) ?? points.at(-1);
  const dailySpend = read && metric === 'spend' && !read.at.includes(' ');
  const budget = dailySpend && dailyBudget && !isZeroMoney(dailyBudget) ? dailyBudget : null;

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.chart}>
      <View style={styles.heading}>
        <AppText role="heading" variant="cardTitle">
          {chartTitle(points, metric)}
        </AppText>
        {read && (
          <View accessible style={styles.pill}>
            <AppText muted variant="label">
              {pointLabel(read.at, today)}
            </AppText>
            <AppText variant="labelStrong">{figureText(metricFigure(read.metrics, metric))}</AppText>
          </View>
        )}
      </View>
      {read ? (
        <View accessible role="img" aria-label={chartSummary(points, metric, today)} style={{ height }}>
          {/* Out of the flow, so that the old drawing cannot hold the card open when the window narrows. */}
          <Rise by="fade" style={StyleSheet.absoluteFill}>
            {width > 0 && (
              <ChartPlot
                series={points}
                metric={metric}
                today={today}
                limit={budget ? Number(budget.amount) : undefined}
                width={width}
                height={height}
                touchedAt={touchedAt}
                onTouch={setTouchedAt}
              />
            )}
          </Rise>
        </View>
      ) : (
        <View style={[styles.fallback, { minHeight: height }]}>
          {fallback ?? (
            <Pulse>
              <SkeletonBar width="100%" height={height} />
            </Pulse>
          )}
        </View>
      )}
      {budget && (
        <View style={styles.legend}>
          <View style={styles.dash} />
          <View style={styles.dash} />
          <AppText
            muted
            variant="label"
            style={styles.legendText}
          >{`Daily budget ${moneyText(budget, 'setting')}`}</AppText>
        </View>
      )}
    </View>
  );
}

const chartLook = ({ palette, radius, space }: Look) =>
  StyleSheet.create({
    chart: { gap: 6 },
    heading: {
      minHeight: 24,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      alignItems: 'center',
      gap: space.xs,
    },
    pill: {
      flexShrink: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: 6,
      paddingHorizontal: 10,
      paddingVertical: space.xs,
      borderRadius: radius.control,
      backgroundColor: palette.well,
    },
    fallback: { justifyContent: 'center', gap: space.sm },
    legend: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    dash: { width: 5, height: 1, backgroundColor: palette.inkMuted },
    legendText: { flex: 1, marginLeft: 3 },
  });
