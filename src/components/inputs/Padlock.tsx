import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/layout/Icon';
import { useLook, usePalette, type Look } from '@/theme/look';

/** A control's spoken name, with what its padlock shows. */
export function lockedName(name: string, locked: boolean | undefined): string {
  return locked ? `${name}, needs Premium` : name;
}

/** The hint of a padlocked control whose name must stay as it is. */
export const LOCKED_HINT = 'Needs Premium';

/** A small padlock, `inset` from the top right corner of its parent. */
export function Padlock({ inset }: { inset: number }): ReactElement {
  const styles = useLook(padlockLook);
  const palette = usePalette();
  return (
    <View style={[styles.badge, { top: inset, right: inset }]}>
      <Icon name="lock-closed" size={10} color={palette.inkMuted} />
    </View>
  );
}

const padlockLook = ({ palette, radius }: Look) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      width: 20,
      height: 20,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: palette.tones.neutral.edge,
      backgroundColor: palette.well,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
