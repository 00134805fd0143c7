import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { METRIC_LABELS, metricFigure } from '@/features/ads/domain/metrics.rules';
import type { Figure } from '@/features/ads/domain/money.types';
import { METRIC_NAMES, type MetricName, type Metrics } from '@/features/ads/domain/report.types';
import { space } from '@/theme/scales';

import { MetricCell } from './MetricCell';

/** Widths in points at the usual text size. Figures are tabular, so no row has to be measured. */
const WIDTH = { label: 74, digit: 9.6, separator: 4.2, code: 28, gap: 4 };

interface MetricGridProps {
  metrics?: Metrics | null;
  /** With no metrics: placeholders while loading, and "No figures" otherwise. Never zeros. */
  loading?: boolean;
  /** With `onSelect`, the cells choose the charted metric. */
  selected?: MetricName;
  onSelect?: (metric: MetricName) => void;
}

/** The six metrics in three columns, or in fewer when large text or a long amount needs the room. */
export const MetricGrid = memo(function MetricGrid({
  metrics,
  loading,
  selected,
  onSelect,
}: MetricGridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  if (!metrics && !loading)
    return (
      <AppText muted variant="detail">
        No figures
      </AppText>
    );

  const figures = metrics ? METRIC_NAMES.map((name) => metricFigure(metrics, name)) : [];
  const widest = Math.max(WIDTH.label, ...figures.map(figureWidth));
  const cell = [
    styles.cell,
    { flexBasis: Math.ceil(widest * fontScale) + (onSelect ? space.sm : WIDTH.gap) },
  ];
  return (
    <View
      role={onSelect && 'radiogroup'}
      aria-label={onSelect && 'Charted metric'}
      style={[styles.grid, onSelect && styles.choices]}
    >
      {METRIC_NAMES.map((name, index) => (
        <MetricCell
          key={name}
          label={METRIC_LABELS[name]}
          figure={figures[index]}
          selected={name === selected}
          onSelect={onSelect && (() => onSelect(name))}
          style={cell}
        />
      ))}
    </View>
  );
});

function figureWidth({ value, currency }: Figure): number {
  const digits = value.replace(/[.,\s]/g, '').length;
  return digits * WIDTH.digit + (value.length - digits) * WIDTH.separator + (currency ? WIDTH.code : 0);
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  choices: { rowGap: 0, marginHorizontal: -space.sm, marginVertical: -5 },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '33%' },
});
