import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { usePalette } from '@/theme/look';
import type { Tone } from '@/theme/palette';
import { radius } from '@/theme/scales';
import { type } from '@/theme/typography';

import { Pulse } from './Pulse';

export interface BadgeProps {
  label: string;
  tone: Tone;
  /** A solid dot for what runs, a ring for what is paused. */
  mark?: 'dot' | 'ring';
  /** A pulsing dot, for a change that is under way ("Pausing…"). */
  busy?: boolean;
}

/** A status in a tinted pill, always as a word. */
export function Badge({ label, tone, mark, busy }: BadgeProps): ReactElement {
  const { ink, tint, edge } = usePalette().tones[tone];
  const dot = (
    <View style={[styles.mark, { borderColor: ink }, mark !== 'ring' && { backgroundColor: ink }]} />
  );
  return (
    <View style={[styles.pill, { backgroundColor: tint, borderColor: edge }]}>
      {busy ? <Pulse>{dot}</Pulse> : mark && dot}
      <Text style={[styles.label, { color: ink }]}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 24,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  mark: { width: 7, height: 7, borderRadius: radius.pill, borderWidth: 1.5 },
  label: { ...type.badge, flexShrink: 1 },
});
