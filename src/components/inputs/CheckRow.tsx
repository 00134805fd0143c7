import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { RowLabel } from '@/components/layout/RowLabel';
import { opacity, size, space } from '@/theme/scales';

import { CheckMark } from './CheckMark';

interface CheckRowProps {
  role?: 'checkbox' | 'radio';
  label: string;
  detail?: string;
  checked: boolean;
  /** A radio only ever reports true. */
  onChange: (checked: boolean) => void;
}

/** A checkbox or a radio as a whole row, named by its label. */
export function CheckRow({
  role = 'checkbox',
  label,
  detail,
  checked,
  onChange,
}: CheckRowProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={detail}
      onPress={() => onChange(role === 'radio' || !checked)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <CheckMark shape={role} checked={checked} />
      <RowLabel label={label} detail={detail} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: size.target,
    paddingVertical: space.sm,
  },
  pressed: { opacity: opacity.pressed },
});
