import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { useLook, type Look } from '@/theme/look';
import type { Tone } from '@/theme/palette';

interface ItemRowProps {
  name: string;
  place?: string;
  value?: string;
  badge?: ReactNode;
  remark?: string;
  remarkTone?: Tone;
}

/** One object or step in a sheet's list. */
export function ItemRow({
  name,
  place,
  value,
  badge,
  remark,
  remarkTone = 'warning',
}: ItemRowProps): ReactElement {
  const styles = useLook(rowLook);
  return (
    <View accessible style={styles.row}>
      <View style={styles.top}>
        <AppText variant="control" style={styles.name}>
          {name}
        </AppText>
        {value ? (
          <AppText muted variant="detail">
            {value}
          </AppText>
        ) : null}
        {badge}
      </View>
      {place ? (
        <AppText muted variant="label">
          {place}
        </AppText>
      ) : null}
      {remark ? (
        <AppText tone={remarkTone} variant="labelStrong">
          {remark}
        </AppText>
      ) : null}
    </View>
  );
}

const rowLook = ({ palette, space }: Look) =>
  StyleSheet.create({
    row: { gap: 2, paddingVertical: 10, borderTopWidth: 1, borderColor: palette.hairline },
    top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
    name: { flexGrow: 1, flexShrink: 1 },
  });
