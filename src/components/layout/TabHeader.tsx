import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLook, type Look } from '@/theme/look';
import { FIXED_TEXT_SCALE } from '@/theme/scales';

import { AppText } from './AppText';
import { BrandMark } from './BrandMark';

/** The panel that hangs from the top of each tab: mark, title and a slot for the organization chip. */
export function TabHeader({ title, right }: { title: string; right?: ReactNode }): ReactElement {
  const styles = useLook(headerLook);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingTop: top }]}>
      <View style={styles.bar}>
        <BrandMark />
        <AppText role="heading" variant="tabTitle" numberOfLines={1} maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
          {title}
        </AppText>
        <View style={styles.right}>{right}</View>
      </View>
    </View>
  );
}

const headerLook = ({ palette, radius, shadow, size, space }: Look) =>
  StyleSheet.create({
    panel: {
      zIndex: 1,
      backgroundColor: palette.card,
      borderColor: palette.hairline,
      borderWidth: 1,
      borderTopWidth: 0,
      borderBottomLeftRadius: radius.header,
      borderBottomRightRadius: radius.header,
      boxShadow: shadow.header,
    },
    bar: {
      minHeight: size.header,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: space.sheet,
      paddingRight: space.gutter,
    },
    right: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  });
