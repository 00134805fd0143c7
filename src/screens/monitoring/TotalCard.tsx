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
import { overviewOf } from '@/features/monitoring/domain/totals.rules';
import { useIsTablet } from '@/hooks/useIsTablet';
import { FIXED_TEXT_SCALE, space } from '@/theme/scales';

import type { ScopeView } from './useScope';

/** Widths in points: what a line takes besides its figures, and what each of their characters adds. */
const TOTAL_LINE = { fixed: 154, character: 16 };
const FOUR_FIGURES = { fixed: 240, character: 18 };
const SPARKLINE = { least: 56, most: 420 };

/** The account's spend for the period, with the two latest days. */
export function TotalCard({ view: { org, reading, standing } }: { view: ScopeView }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const tablet = useIsTablet();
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
  const total = metrics && metricFigure(metrics, 'spend');
  const yesterday = dayBefore && moneyFigure(dayBefore, 'metric');

  const room = tablet ? width / 2 : width;
  const sparkline = room - widthOf(TOTAL_LINE, total) * Math.min(fontScale, FIXED_TEXT_SCALE);
  const twoByTwo = room < widthOf(FOUR_FIGURES, yesterday) * fontScale;
  const cell = (label: string, figure: Figure | null): ReactElement | null =>
    figure || standing.loading ? (
      <MetricCell label={label} figure={figure} style={[styles.cell, twoByTwo && styles.halfCell]} />
    ) : null;
  return (
    <Card style={[styles.card, tablet && styles.across]}>
      <View style={[styles.line, tablet && styles.half]}>
        <MetricCell hero label="Total spend" figure={total} style={styles.cell} />
        {series && sparkline >= SPARKLINE.least && (
          <Sparkline series={series} today={holdings.today} width={Math.min(sparkline, SPARKLINE.most)} />
        )}
      </View>
      <View style={[styles.line, tablet && styles.half]}>
        {cell(current ? 'Yesterday' : formatDay(shiftDay(day, -1)), yesterday)}
        {cell(
          current ? 'Today so far' : `${formatDay(day)} in part`,
          lastDay && moneyFigure(lastDay, 'metric'),
        )}
        {cell(METRIC_LABELS.installs, metrics && metricFigure(metrics, 'installs'))}
        {cell(METRIC_LABELS.avgCpa, metrics && metricFigure(metrics, 'avgCpa'))}
      </View>
    </Card>
  );
}

/** A short figure counts as a usual one, so that the card keeps its layout from one period to the next. */
function widthOf({ fixed, character }: typeof TOTAL_LINE, figure: Figure | null): number {
  return fixed + character * Math.max(figure?.value.length ?? 0, '100.00'.length);
}

const styles = StyleSheet.create({
  // One height in every state, so that the tiles below never move.
  card: { minHeight: 116, justifyContent: 'center', gap: space.xs, paddingVertical: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.xs },
  across: { flexDirection: 'row', alignItems: 'center', gap: 2 * space.sheet },
  half: { flex: 1 },
  halfCell: { minWidth: '48%' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
