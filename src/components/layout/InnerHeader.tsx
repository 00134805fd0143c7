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
  /** Beside the title alone, which leaves the whole width to the subtitle. */
  badge?: ReactNode;
  /** One or two buttons. */
  right?: ReactNode;
}

/** The header of a pushed screen: Back, a title over a subtitle, and a slot at the right. */
export function InnerHeader({ title, subtitle, onBack, badge, right }: InnerHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const stacked = useLargeText();
  return (
    <View style={[styles.bar, { marginTop: top }]}>
      {onBack && <IconButton outlined icon="arrow-back" label="Back" onPress={onBack} />}
      <View style={styles.titles}>
        <View style={stacked ? styles.overBadge : styles.besideBadge}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={FIXED_TEXT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          {badge}
        </View>
        {subtitle ? (
          <AppText
            muted
            variant="label"
            numberOfLines={stacked ? 3 : 2}
            maxFontSizeMultiplier={FIXED_TEXT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {right ? <View style={styles.slot}>{right}</View> : null}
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
  title: { flexShrink: 1 },
  overBadge: { alignItems: 'flex-start', marginBottom: 2 },
  besideBadge: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  slot: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
