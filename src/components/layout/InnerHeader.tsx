import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/inputs/IconButton';
import { useLargeText } from '@/hooks/useLargeText';
import { FIXED_TEXT_SCALE, size, space } from '@/theme/scales';

import { AppText } from './AppText';

interface InnerHeaderProps {
  title: string;
  subtitle?: string;
  /** Without it there is no Back button. */
  onBack?: () => void;
  /** A badge or one action. */
  right?: ReactNode;
}

/** The header of a pushed screen: Back, a title over a subtitle, and a slot at the right. */
export function InnerHeader({ title, subtitle, onBack, right }: InnerHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const stacked = useLargeText();
  const slot = right ? (
    <View style={[styles.slot, stacked ? styles.under : styles.beside]}>{right}</View>
  ) : null;
  return (
    <View style={[styles.bar, { marginTop: top }]}>
      {onBack && <IconButton outlined icon="arrow-back" label="Back" onPress={onBack} />}
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText muted variant="label" numberOfLines={2} maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
            {subtitle}
          </AppText>
        ) : null}
        {stacked && slot}
      </View>
      {!stacked && slot}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.header,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  titles: { flex: 1 },
  under: { marginTop: space.xs },
  beside: { maxWidth: '48%' },
  slot: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
