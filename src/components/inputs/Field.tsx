import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLook, type Look } from '@/theme/look';

export interface FieldProps {
  /** Shown above the control, and its spoken name. */
  label: string;
  /** Small text opposite the label, such as "Optional" or "Current 1.20 USD". */
  aside?: string;
  hint?: string;
  /** Takes the hint's place, and is announced. */
  error?: string | null;
}

/** Puts a label above a control, and its hint or error beneath. */
export function Field({
  label,
  aside,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useLook(fieldLook);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="control">{label}</AppText>
        {aside ? (
          <AppText muted variant="label">
            {aside}
          </AppText>
        ) : null}
      </View>
      {children}
      {error ? (
        <AppText role="alert" variant="labelStrong" tone="error">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText muted variant="label">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface FieldBoxProps {
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

/** The outlined box that every field's control sits in. */
export function FieldBox({ focused, invalid, children }: FieldBoxProps): ReactElement {
  const styles = useLook(fieldLook);
  return <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>{children}</View>;
}

const fieldLook = ({ palette, radius, size, space }: Look) =>
  StyleSheet.create({
    field: { gap: 6 },
    labels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: space.sm,
    },
    box: {
      minHeight: size.control,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: space.card,
      gap: space.sm,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.field,
    },
    focused: {
      borderColor: palette.accent,
      outlineColor: palette.accent,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: { borderColor: palette.tones.error.ink, outlineColor: palette.tones.error.ink },
  });
