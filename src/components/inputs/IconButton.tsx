import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/layout/Icon';
import { useLook, usePalette, type Look } from '@/theme/look';
import type { Tone } from '@/theme/palette';

import { LOCKED_HINT, Padlock } from './Padlock';

interface IconButtonProps {
  icon: IconName;
  /** The spoken name. */
  label: string;
  onPress: () => void;
  hint?: string;
  /** Bordered, like Back and a row's Pause. */
  outlined?: boolean;
  /** Ringed in orange, for a tool that is in use. */
  active?: boolean;
  tone?: Tone;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Looks disabled but stays tappable, so that it can say why. */
  dimmed?: boolean;
  /** Shows a padlock, and stays tappable. */
  locked?: boolean;
}

/** A 44-point button that holds one icon. It has no animation, so that lists can afford many. */
export function IconButton({
  icon,
  label,
  onPress,
  hint,
  outlined,
  active,
  tone,
  busy,
  disabled,
  dimmed,
  locked,
}: IconButtonProps): ReactElement {
  const styles = useLook(iconButtonLook);
  const palette = usePalette();
  const shownTone = active ? 'accent' : tone;
  const plainInk = outlined ? palette.ink : palette.inkMuted;
  const color = shownTone ? palette.tones[shownTone].ink : plainInk;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      accessibilityState={{ selected: active }}
      accessibilityHint={locked ? LOCKED_HINT : hint}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        outlined && styles.outlined,
        active && styles.active,
        pressed && styles.pressed,
        (disabled || dimmed) && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={color} />
      ) : (
        <Icon name={icon} color={color} />
      )}
      {locked && <Padlock inset={-2} />}
    </Pressable>
  );
}

const iconButtonLook = ({ opacity, palette, radius, size }: Look) =>
  StyleSheet.create({
    button: {
      width: size.target,
      height: size.target,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.icon,
    },
    outlined: { borderWidth: 1, borderColor: palette.tones.neutral.edge, backgroundColor: palette.card },
    active: { borderWidth: 1, borderColor: palette.accent, backgroundColor: palette.tones.accent.tint },
    pressed: { backgroundColor: palette.hairline },
    disabled: { opacity: opacity.disabled },
  });
