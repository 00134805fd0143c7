import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useLook, type Look } from '@/theme/look';

interface FactListProps {
  facts: readonly { label: string; value: string }[];
}

/** Labels at the left and their values at the right, between hairlines. A long value moves to its own line. */
export function FactList({ facts }: FactListProps): ReactElement {
  const styles = useLook(factLook);
  return (
    <View>
      {facts.map(({ label, value }, index) => (
        <View key={index} accessible style={[styles.row, index < facts.length - 1 && styles.ruled]}>
          <Text style={styles.label}>{label}</Text>
          <Text style={styles.value}>{value}</Text>
        </View>
      ))}
    </View>
  );
}

const factLook = ({ palette, space, type }: Look) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: space.gutter,
      rowGap: 2,
      paddingVertical: 10,
    },
    ruled: { borderBottomWidth: 1, borderColor: palette.hairline },
    label: { ...type.detail, flexShrink: 1, color: palette.inkMuted },
    value: { ...type.control, flexShrink: 1, color: palette.ink, textAlign: 'left' },
  });
