import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/theme/scales';

import { ListCell } from './ListCell';
import { SectionLabel } from './SectionLabel';

interface SectionedListProps<Row> {
  /** A string is the heading of the rows that follow it. */
  rows: readonly (Row | string)[];
  renderRow: (row: Row) => ReactElement;
  header?: ReactNode;
  empty: ReactNode;
  refreshing?: boolean;
  onRefresh?: () => void;
}

/** A pushed screen's rows under their headings, in one column that is clamped on tablets. */
export function SectionedList<Row extends { id: string | number }>({
  rows,
  renderRow,
  header,
  empty,
  ...refresh
}: SectionedListProps<Row>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      {...refresh}
      data={rows}
      CellRendererComponent={ListCell}
      keyExtractor={(row) => (typeof row === 'string' ? row : String(row.id))}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={[styles.column, styles.heading]}>
            <SectionLabel>{item}</SectionLabel>
          </View>
        ) : (
          <View style={styles.column}>{renderRow(item)}</View>
        )
      }
      ListHeaderComponent={<View style={styles.column}>{header}</View>}
      ListEmptyComponent={<View style={styles.column}>{empty}</View>}
      contentContainerStyle={{ paddingHorizontal: space.gutter, paddingBottom: bottom + space.gutter }}
    />
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.formWidth, alignSelf: 'center' },
  heading: { paddingTop: space.sm },
});
