import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/inputs/Tappable';
import { useLook, usePalette, type Look } from '@/theme/look';
import { FIXED_TEXT_SCALE } from '@/theme/scales';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** The active organization, as a button named "<name>, switch organization". */
export function OrgChip({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
  const styles = useLook(chipLook);
  const palette = usePalette();
  return (
    <Tappable aria-label={`${name}, switch organization`} onPress={onPress} style={styles.target}>
      <View style={styles.chip}>
        <AppText
          variant="control"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_TEXT_SCALE}
          style={styles.name}
        >
          {name}
        </AppText>
        <Icon name="chevron-down" size={14} color={palette.ink} />
      </View>
    </Tappable>
  );
}

const chipLook = ({ palette, radius, size, space }: Look) =>
  StyleSheet.create({
    target: { minHeight: size.target, maxWidth: 280, flexShrink: 1, justifyContent: 'center' },
    chip: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      paddingLeft: space.md,
      paddingRight: 10,
      borderRadius: radius.pill,
      backgroundColor: palette.well,
    },
    name: { flexShrink: 1 },
  });
