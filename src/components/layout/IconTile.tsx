import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/look';
import type { Tone } from '@/theme/palette';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted, rounded square. */
export function IconTile({ icon, tone = 'accent', size = 38 }: IconTileProps): ReactElement {
  const { ink, tint, edge } = usePalette().tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.34 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tint, borderColor: edge }]}>
      <Icon name={icon} color={ink} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
