import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTablet } from '@/hooks/useIsTablet';
import { space } from '@/theme/scales';

/** Stacks its children 12 apart, two to a row on a tablet. A fragment's children share one place. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const width = useIsTablet() ? '50%' : '100%';
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => (
        <View style={[styles.place, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginHorizontal: -space.sm },
  place: { gap: space.md, paddingHorizontal: space.sm },
});
