import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Icon, toneIcons } from '@/components/layout/Icon';
import { usePalette } from '@/theme/look';
import type { Tone } from '@/theme/palette';

export interface Note {
  tone: Tone;
  text: string;
}

/** A small coloured remark inside a card, such as "No installs in 7d, after 41 taps". */
export function NoteLine({ tone, text }: Note): ReactElement {
  const { ink } = usePalette().tones[tone];
  return (
    <View style={styles.line}>
      <Icon name={toneIcons[tone]} size={15} color={ink} />
      <AppText variant="labelStrong" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flex: 1 },
});
