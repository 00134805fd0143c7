import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Switch } from 'react-native';

import { RowLabel } from '@/components/layout/RowLabel';
import { usePalette } from '@/theme/look';
import { size, space } from '@/theme/scales';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A label and a switch. A tap anywhere on the row flips it. */
export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps): ReactElement {
  const { accent, outline, white } = usePalette();
  // In a browser the switch's click also reaches the row, and its thumb has a second colour when on.
  const wiring = Platform.OS === 'web' ? { activeThumbColor: white } : { onValueChange: onChange };
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.row}>
      <RowLabel label={label} detail={detail} />
      <Switch
        accessibilityLabel={label}
        value={value}
        thumbColor={white}
        trackColor={{ false: outline, true: accent }}
        ios_backgroundColor={outline}
        {...wiring}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
