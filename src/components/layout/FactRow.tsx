import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useLook, type Look } from '@/theme/look';

interface FactRowProps {
  label: string;
  value: string;
  /** The side that stands out: the value, unless the label names an object. */
  emphasis?: 'label' | 'value';
  /** Leaves out the hairline. */
  last?: boolean;
}

/** A label at the left and its value at the right, over a hairline. A long value moves to its own line. */
export function FactRow({ label, value, emphasis = 'value', last }: FactRowProps): ReactElement {
  const styles = useLook(factLook);
  return (
    <View accessible style={[styles.row, !last && styles.ruled]}>
      <Text style={emphasis === 'label' ? styles.strong : styles.quiet}>{label}</Text>
      <Text style={[emphasis === 'value' ? styles.strong : styles.quiet, styles.value]}>{value}</Text>
    </View>
  );
}

const factLook = ({ palette, space, type }: Look) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gutter, rowGap: 2, paddingVertical: 10 },
    ruled: { borderBottomWidth: 1, borderColor: palette.hairline },
    strong: { ...type.control, flexShrink: 1, color: palette.ink },
    quiet: { ...type.detail, flexShrink: 1, color: palette.inkMuted },
    value: { flexGrow: 1, textAlign: 'right' },
  });
