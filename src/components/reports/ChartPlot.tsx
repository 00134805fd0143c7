import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { G, Line, Svg, Text } from 'react-native-svg';

import type { MetricName } from '@/features/ads/domain/report.types';
import { usePalette } from '@/theme/look';
import { FIXED_TEXT_SCALE } from '@/theme/scales';
import { font } from '@/theme/typography';

import { axisLabel, axisTicks, plotValue, type ChartPoint } from './chart.rules';
import { Curve, CurveDot } from './Curve';

const MARGIN = { top: 8, bottom: 22, first: 14, last: 18 };
const LABEL = { size: 11, character: 6.6, gap: 6 };
const MOST_DOTS = 7;
/** How far a finger moves before it is either reading the chart or scrolling the page. */
const SLOP: [number, number] = [-8, 8];

interface ChartPlotProps {
  series: readonly ChartPoint[];
  metric: MetricName;
  today: string;
  /** The height of a dashed line, on the metric's scale. */
  limit?: number;
  width: number;
  height: number;
  touchedAt?: string;
  onTouch: (at: string | undefined) => void;
}

/** The drawing inside a `LineChart`: rules, curve, dots and labels. It reports the point under a finger. */
export function ChartPlot({
  series,
  metric,
  today,
  limit,
  width,
  height,
  touchedAt,
  onTouch,
}: ChartPlotProps): ReactElement {
  const palette = usePalette();
  const textScale = Math.min(useWindowDimensions().fontScale, FIXED_TEXT_SCALE);
  const values = series.map((point) => plotValue(point, metric));
  const known = values.filter((value) => value !== null);
  const ticks = axisTicks(Math.max(limit ?? 0, ...known), known.every(Number.isInteger));

  const last = series.length - 1;
  const baseline = height - MARGIN.bottom;
  const axis = labelRoom(
    ticks.map((tick) => tick.label),
    textScale,
  );
  const span = width - axis - MARGIN.first - MARGIN.last;
  const pitch = span / Math.max(last, 1);
  const firstX = axis + MARGIN.first + (last === 0 ? span / 2 : 0);
  const yOf = (value: number): number =>
    baseline - (value / (ticks.at(-1)?.value ?? 1)) * (baseline - MARGIN.top);
  const spots = series.map(({ at }, index) => {
    const value = values[index] ?? null;
    return {
      at,
      x: firstX + index * pitch,
      y: value === null ? null : yOf(value),
      label: axisLabel(at, today, series.length),
    };
  });
  const widest = labelRoom(
    spots.slice(0, -1).map((spot) => spot.label),
    textScale,
  );
  const spacing = series.length > MOST_DOTS ? 1.3 : 1;
  // Labels are counted back from the newest, which always has one.
  const labelEvery = Math.ceil((widest * spacing) / pitch);
  const touched = spots.find((spot) => spot.at === touchedAt);

  const touch = ({ x }: { x: number }): void =>
    onTouch(series[Math.min(last, Math.max(0, Math.round((x - firstX) / pitch)))]?.at);
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX(SLOP).failOffsetY(SLOP).onUpdate(touch),
    Gesture.Tap().runOnJS(true).onStart(touch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Svg width={width} height={height}>
          {ticks.map(({ value, label }) => (
            <G key={label}>
              <Line x1={axis} x2={width} y1={yOf(value)} y2={yOf(value)} stroke={palette.hairline} />
              <Text
                x={axis - LABEL.gap}
                y={yOf(value) + 4}
                textAnchor="end"
                fontFamily={font.medium}
                fontSize={LABEL.size * textScale}
                fill={palette.inkMuted}
              >
                {label}
              </Text>
            </G>
          ))}
          {limit !== undefined && (
            <Line
              x1={axis}
              x2={width}
              y1={yOf(limit)}
              y2={yOf(limit)}
              stroke={palette.inkMuted}
              strokeDasharray="5 4"
            />
          )}
          <Curve spots={spots} baseline={baseline} />
          {touched && (
            <Line
              x1={touched.x}
              x2={touched.x}
              y1={touched.y ?? MARGIN.top}
              y2={baseline}
              stroke={palette.accent}
              strokeDasharray="3 3"
            />
          )}
          {spots.map((spot, index) => {
            const chosen = spot === touched;
            const growing = index === last && spot.at.startsWith(today);
            // Between two gaps there is no line, so only a dot can show the value.
            const alone = (values[index - 1] ?? values[index + 1] ?? null) === null;
            return (
              <G key={spot.at}>
                {(series.length <= MOST_DOTS || chosen || growing || alone) && (
                  <CurveDot spot={spot} hollow={growing} large={chosen} />
                )}
                {(last - index) % labelEvery === 0 && (
                  <Text
                    x={spot.x}
                    y={height - 4}
                    textAnchor="middle"
                    fontFamily={chosen ? font.bold : font.medium}
                    fontSize={LABEL.size * textScale}
                    fill={chosen ? palette.ink : palette.inkMuted}
                  >
                    {spot.label}
                  </Text>
                )}
              </G>
            );
          })}
        </Svg>
      </View>
    </GestureDetector>
  );
}

function labelRoom(labels: string[], textScale: number): number {
  return Math.max(0, ...labels.map((label) => label.length)) * LABEL.character * textScale + LABEL.gap + 2;
}
