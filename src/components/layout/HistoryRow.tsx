import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tappable } from '@/components/inputs/Tappable';
import { useLook, type Look } from '@/theme/look';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

/** The window width, at the usual text size, that leaves room for a badge beside the text. */
const BADGE_BESIDE_FROM = 360;
const TILE = 38;

interface HistoryRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** A smaller third line, such as the time. */
  note?: string;
  badge?: ReactNode;
  /** A compact text `Button` or an `IconButton`, beside the row's own button and not inside it. */
  action?: ReactNode;
  onPress?: () => void;
}

/** A row of Activity or Negatives: a tile, up to three lines, a badge and an action, over a hairline. */
export function HistoryRow({
  icon,
  title,
  detail,
  note,
  badge,
  action,
  onPress,
}: HistoryRowProps): ReactElement {
  const styles = useLook(rowLook);
  const { width, fontScale } = useWindowDimensions();
  const stacked = Boolean(badge) && width / fontScale < BADGE_BESIDE_FROM;
  const content = (
    <>
      <IconTile icon={icon} size={TILE} />
      <View style={styles.lines}>
        <AppText variant="bodyStrong" numberOfLines={4}>
          {title}
        </AppText>
        {detail ? (
          <AppText muted variant="detail">
            {detail}
          </AppText>
        ) : null}
        {note ? (
          <AppText muted variant="label">
            {note}
          </AppText>
        ) : null}
      </View>
    </>
  );
  const main = [styles.main, !stacked && styles.grow];
  return (
    <View style={[styles.row, !stacked && styles.across]}>
      {onPress ? (
        <Tappable onPress={onPress} style={main}>
          {content}
        </Tappable>
      ) : (
        <View accessible style={main}>
          {content}
        </View>
      )}
      <View style={stacked ? styles.below : styles.side}>
        {badge}
        {action ? (
          <View style={[styles.action, Boolean(badge) && !stacked && styles.underBadge]}>{action}</View>
        ) : null}
      </View>
    </View>
  );
}

const rowLook = ({ palette, size, space }: Look) =>
  StyleSheet.create({
    row: { gap: space.sm, paddingVertical: space.md, borderBottomWidth: 1, borderColor: palette.hairline },
    across: { flexDirection: 'row' },
    main: { minHeight: size.target, flexDirection: 'row', gap: space.md },
    grow: { flex: 1 },
    lines: { flex: 1, gap: 3 },
    side: { alignItems: 'flex-end', justifyContent: 'space-between' },
    below: {
      marginLeft: TILE + space.md,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    // The action's target reaches into the margins, so that its label lines up with the badge.
    action: { marginRight: -space.sm },
    underBadge: { marginBottom: -space.md },
  });
