import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { cardSurface } from '@/components/layout/Card';
import { Icon, type IconName } from '@/components/layout/Icon';
import { useLargeText } from '@/hooks/useLargeText';
import { useLook, usePalette, type Look } from '@/theme/look';
import { size } from '@/theme/scales';

import { LOCKED_HINT, Padlock } from './Padlock';
import { Tappable } from './Tappable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** The spoken name, such as "Pause Spring sale" for a tile that reads "Pause". */
  spokenLabel?: string;
  hint?: string;
  /** Shows a padlock, and stays tappable. */
  locked?: boolean;
  disabled?: boolean;
  /** Looks out of use but stays tappable, so that it can say why. */
  dimmed?: boolean;
}

/** Tiles share their row equally, except that none is narrower than its label on one line. */
function roomFor(label: string): number {
  return Math.max(size.target, label.length * 6.7 + 12);
}

/** A bordered tile with an orange icon over its label, for an `ActionRow`. */
export function ActionTile({
  icon,
  label,
  onPress,
  spokenLabel,
  hint,
  locked,
  disabled,
  dimmed,
}: ActionTileProps): ReactElement {
  const styles = useLook(tileLook);
  const palette = usePalette();
  const largeText = useLargeText();
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      accessibilityHint={locked ? LOCKED_HINT : hint}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, !largeText && { flexBasis: 0, minWidth: roomFor(label) }]}
    >
      <Icon name={icon} color={dimmed ? palette.inkHint : palette.accent} />
      <AppText centered muted={dimmed} variant="labelStrong">
        {label}
      </AppText>
      {locked && <Padlock inset={-4} />}
    </Tappable>
  );
}

/** Lays `ActionTile`s across the width, and wraps them when text is large. */
export function ActionRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useLook(tileLook).row}>{children}</View>;
}

const tileLook = (look: Look) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: look.space.sm },
    tile: {
      ...cardSurface(look),
      borderRadius: look.radius.control,
      flexGrow: 1,
      minHeight: 56,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      padding: look.space.xs,
    },
  });
