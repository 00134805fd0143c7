import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLook, usePalette, type Look } from '@/theme/look';
import { space } from '@/theme/scales';

export const BAR_HEIGHT = 68;
/** How far the dock's disc stands above the bar. */
export const DISC_RISE = 22;

function useBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, space.md);
}

/** The bottom padding that lets a list end clear of the dock or the selection bar. */
export function useDockClearance(): number {
  return useBarOffset() + BAR_HEIGHT + DISC_RISE + space.md;
}

/** The raised bar under the dock and the selection bar. Its children may start `overhang` above it. */
export function FloatingBar({
  overhang = 0,
  children,
}: {
  overhang?: number;
  children: ReactNode;
}): ReactElement {
  const styles = useLook(barLook);
  const { page, pageClear } = usePalette();
  const paddingBottom = useBarOffset();
  return (
    <View style={[styles.anchor, { paddingBottom }]}>
      <LinearGradient colors={[pageClear, page]} locations={[0, 0.4]} style={styles.fade} />
      <View style={styles.frame}>
        <View style={[styles.bar, { top: overhang }]} />
        {children}
      </View>
    </View>
  );
}

const barLook = ({ palette, radius, shadow, size }: Look) =>
  StyleSheet.create({
    anchor: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      alignItems: 'center',
      paddingTop: space.sm,
      paddingHorizontal: space.gutter,
      pointerEvents: 'box-none',
    },
    fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    frame: { width: '100%', maxWidth: size.dockWidth, pointerEvents: 'box-none' },
    bar: {
      position: 'absolute',
      bottom: 0,
      width: '100%',
      borderRadius: radius.dock,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.raised,
      boxShadow: shadow.dock,
    },
  });
