import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { usePalette } from '@/theme/look';

import { curvePaths, type Spot } from './chart.rules';

/** The orange line and its fading fill, for use inside an `Svg`. */
export function Curve({ spots, baseline }: { spots: readonly Spot[]; baseline: number }): ReactElement {
  const { accent } = usePalette();
  const gradient = useId().replace(/\W/g, '');
  const paths = curvePaths(spots, baseline);
  return (
    <>
      <Defs>
        <LinearGradient id={gradient} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={accent} stopOpacity={0.22} />
          <Stop offset="1" stopColor={accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={paths.fill} fill={`url(#${gradient})`} />
      <Path d={paths.stroke} fill="none" stroke={accent} strokeWidth={2.5} strokeLinecap="round" />
    </>
  );
}

interface CurveDotProps {
  spot: Spot;
  /** For a figure that is still growing. */
  hollow?: boolean;
  large?: boolean;
}

/** A point on a `Curve`. A gap draws nothing. */
export function CurveDot({ spot, hollow, large }: CurveDotProps): ReactElement | null {
  const { accent, card } = usePalette();
  if (spot.y === null) return null;
  return (
    <Circle
      cx={spot.x}
      cy={spot.y}
      r={large ? 6 : 4}
      fill={hollow ? card : accent}
      stroke={hollow ? accent : card}
      strokeWidth={2}
    />
  );
}
