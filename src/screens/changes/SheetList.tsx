import { FlashList } from '@shopify/flash-list';
import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCell } from '@/components/layout/ListCell';
import { SheetBody } from '@/components/layout/SheetBody';
import { space } from '@/theme/scales';

/** Up to here the sheet is as tall as its rows. A longer list mounts a screenful at a time. */
const MOST_PLAIN_ROWS = 15;

interface SheetListProps<Row> extends Omit<ComponentProps<typeof SheetBody>, 'ownList'> {
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
}

/** A sheet's body whose children are followed by a list of any length. */
export function SheetList<Row>({ rows, renderRow, children, ...body }: SheetListProps<Row>): ReactElement {
  if (rows.length > MOST_PLAIN_ROWS) {
    return (
      <SheetBody {...body} ownList>
        <FlashList
          tabIndex={0}
          data={rows}
          CellRendererComponent={ListCell}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={<View style={styles.lead}>{children}</View>}
        />
      </SheetBody>
    );
  }
  return (
    <SheetBody {...body}>
      <View>
        <View style={styles.lead}>{children}</View>
        {rows.map((row, index) => (
          <Fragment key={index}>{renderRow(row)}</Fragment>
        ))}
      </View>
    </SheetBody>
  );
}

const styles = StyleSheet.create({ lead: { gap: space.md, paddingBottom: space.sm } });
