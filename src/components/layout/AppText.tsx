import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '@/theme/look';
import type { Tone } from '@/theme/palette';
import { type, type TypeName } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TypeName;
  tone?: Tone;
  muted?: boolean;
  centered?: boolean;
}

/** Text on the type scale (`body` by default), in plain ink, muted ink or a tone's ink. */
export function AppText({
  variant = 'body',
  tone,
  muted,
  centered,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const plainInk = muted ? palette.inkMuted : palette.ink;
  const color = tone ? palette.tones[tone].ink : plainInk;
  return <Text {...rest} style={[styles[variant], { color }, centered && styles.centered, style]} />;
}

const styles = StyleSheet.create({ ...type, centered: { textAlign: 'center' } });
