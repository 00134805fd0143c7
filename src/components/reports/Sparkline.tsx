import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { plotValue, type ChartPoint } from './chart.rules';
import { Curve, CurveDot } from './Curve';

const HEIGHT = 46;
const INSET = 6;

interface SparklineProps {
  /** Every day or hour in order, idle ones included. */
  series: readonly ChartPoint[];
  /** The account's date. A last point that falls on it is hollow. */
  today: string;
  width: number;
}

/** The shape of spend, as decoration beside a total. Under two points it draws nothing. */
export function Sparkline({ series, today, width }: SparklineProps): ReactElement | null {
  const values = series.map((point) => plotValue(point, 'spend') ?? 0);
  const highest = Math.max(...values) || 1;
  const spots = values.map((value, index) => ({
    x: INSET + (index / (values.length - 1)) * (width - 2 * INSET),
    y: HEIGHT - INSET - (value / highest) * (HEIGHT - 2 * INSET),
  }));
  const last = spots.at(-1);
  if (!last || spots.length < 2) return null;
  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        <Curve spots={spots} baseline={HEIGHT} />
        <CurveDot spot={last} hollow={series.at(-1)?.at.startsWith(today)} />
      </Svg>
    </View>
  );
}
