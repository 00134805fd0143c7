import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/scales';

import { AppText } from './AppText';

/** A heading in capitals above a group of rows. */
export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="control" tone="neutral" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: space.md, letterSpacing: 0.5, textTransform: 'uppercase' },
});
