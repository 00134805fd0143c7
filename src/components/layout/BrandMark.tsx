import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { usePalette } from '@/theme/look';

const SHIELD = 'M16 1.5 28.5 6v9.5c0 7.2-5 12.6-12.5 15C8.5 28.1 3.5 22.7 3.5 15.5V6Z';

/** Adtiller's mark: a target on a shield. */
export function BrandMark({ size = 32 }: { size?: number }): ReactElement {
  const { accent, white } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Path d={SHIELD} fill={accent} />
        <Circle cx={16} cy={15} r={6.4} fill="none" stroke={white} strokeWidth={2} />
        <Circle cx={16} cy={15} r={2.6} fill={white} />
      </Svg>
    </View>
  );
}
