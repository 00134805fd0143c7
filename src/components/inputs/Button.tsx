import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/layout/Icon';
import { useLook, usePalette, type Look } from '@/theme/look';
import { FIXED_TEXT_SCALE } from '@/theme/scales';
import { font } from '@/theme/typography';

import { LOCKED_HINT } from './Padlock';
import { Tappable } from './Tappable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger' | 'text';
  icon?: IconName;
  /** 44 high with a smaller label, for headers, rows and notices. */
  compact?: boolean;
  /** Limits how far the label grows, in a bar that cannot scroll. */
  inBar?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Shows a padlock, and stays tappable. */
  locked?: boolean;
  /** The spoken name, where the label alone would not say what it acts on. */
  spokenLabel?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled button, orange unless another variant is asked for. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  inBar,
  busy,
  disabled,
  locked,
  spokenLabel,
  hint,
  style,
}: ButtonProps): ReactElement {
  const styles = useLook(buttonLook);
  const { accent, ink, onAccent, tones } = usePalette();
  const inks = { primary: onAccent, secondary: ink, danger: tones.error.ink, text: tones.accent.ink };
  const color = inks[variant];
  const leading = locked ? 'lock-closed' : icon;
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      accessibilityHint={locked ? LOCKED_HINT : hint}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        compact && variant === 'secondary' && styles.quietEdge,
        busy && styles.busy,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={color} />}
      {leading && !busy && (
        <Icon name={leading} size={compact ? 16 : 18} color={variant === 'secondary' ? accent : color} />
      )}
      <Text
        maxFontSizeMultiplier={inBar ? FIXED_TEXT_SCALE : undefined}
        style={[styles.label, compact && styles.compactLabel, { color }]}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const buttonLook = ({ palette, radius, shadow, size, space, type }: Look) =>
  StyleSheet.create({
    button: {
      minHeight: size.control,
      minWidth: size.target,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      paddingHorizontal: space.gutter,
      paddingVertical: space.xs,
      borderRadius: radius.control,
    },
    compact: { minHeight: size.target, gap: 6, paddingHorizontal: space.md, borderRadius: radius.icon },
    primary: { backgroundColor: palette.accent, boxShadow: shadow.glow },
    secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.outline },
    danger: {
      backgroundColor: palette.tones.error.tint,
      borderWidth: 1,
      borderColor: palette.tones.error.ink,
    },
    text: { minHeight: size.target, paddingHorizontal: space.sm },
    quietEdge: { borderColor: palette.tones.neutral.edge },
    busy: { opacity: 1 },
    label: { ...type.cardTitle, flexShrink: 1, textAlign: 'center' },
    compactLabel: { ...type.control, fontFamily: font.bold },
  });
