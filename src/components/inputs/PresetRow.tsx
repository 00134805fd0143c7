import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { haptics } from '@/hooks/haptics';
import { useLargeText } from '@/hooks/useLargeText';
import { useLook, type Look } from '@/theme/look';

import { Tappable } from './Tappable';

interface Preset {
  label: string;
  onPress: () => void;
  /** Set while the amount equals this preset's. */
  selected?: boolean;
}

/** Pill buttons that fill in an amount, such as "−20%" to "+20%". */
export function PresetRow({ presets }: { presets: readonly Preset[] }): ReactElement {
  const styles = useLook(presetLook);
  const largeText = useLargeText();
  return (
    <View style={styles.row}>
      {presets.map(({ label, onPress, selected }) => (
        <Tappable
          key={label}
          accessibilityState={{ selected }}
          onPress={() => {
            onPress();
            haptics.selection();
          }}
          style={[styles.preset, largeText && styles.half, selected && styles.selected]}
        >
          <AppText centered variant="bodyStrong" tone={selected ? 'accent' : undefined}>
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const presetLook = ({ palette, radius, size, space }: Look) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    preset: {
      flexGrow: 1,
      minHeight: size.target,
      justifyContent: 'center',
      paddingHorizontal: space.sm,
      borderWidth: 1,
      borderColor: palette.tones.neutral.edge,
      borderRadius: radius.pill,
    },
    half: { flexBasis: '40%' },
    selected: { borderColor: palette.accent, backgroundColor: palette.tones.accent.tint },
  });
