import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/palette';

import { AppText } from './AppText';

interface RowLabelProps {
  label: string;
  detail?: string;
  tone?: Tone;
  strong?: boolean;
}

/** A label over a muted detail, taking the free width of a row. */
export function RowLabel({ label, detail, tone, strong }: RowLabelProps): ReactElement {
  return (
    <View style={styles.lines}>
      <AppText variant={strong ? 'bodyStrong' : 'body'} tone={tone}>
        {label}
      </AppText>
      {detail ? (
        <AppText muted variant="detail">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1, gap: 2 } });
