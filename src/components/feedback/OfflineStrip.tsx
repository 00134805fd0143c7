import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/layout/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLook, usePalette, type Look } from '@/theme/look';
import { FIXED_TEXT_SCALE } from '@/theme/scales';
import { font } from '@/theme/typography';

interface OfflineStripProps {
  /** With no text there is no strip. */
  text?: string | null;
  icon?: IconName;
  children: ReactNode;
}

/** Wraps the navigator. While it has text, a strip takes the top safe area and the headers move under it. */
export function OfflineStrip({
  text,
  icon = 'cloud-offline-outline',
  children,
}: OfflineStripProps): ReactElement {
  const styles = useLook(stripLook);
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  // What follows the dot can change every second.
  useAnnouncement(text?.split(' · ')[0]);
  return (
    <View style={styles.fill}>
      {text ? (
        <View style={[styles.strip, { paddingTop: top }]}>
          <StatusBar style="light" />
          <View accessible role="status" style={styles.line}>
            <Icon name={icon} size={16} color={palette.white} />
            <Text maxFontSizeMultiplier={FIXED_TEXT_SCALE} style={styles.text}>
              {text}
            </Text>
          </View>
        </View>
      ) : null}
      {/* Insets are measured from a provider's own edges, so under the strip the top one becomes zero. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}

const stripLook = ({ palette, space, type }: Look) =>
  StyleSheet.create({
    fill: { flex: 1 },
    strip: { backgroundColor: palette.strip },
    line: {
      flexDirection: 'row',
      justifyContent: 'center',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: space.card,
      paddingVertical: 9,
    },
    text: { ...type.label, flexShrink: 1, fontFamily: font.bold, color: palette.white },
  });
