import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/inputs/IconButton';
import { useFooterInset } from '@/hooks/useFooterInset';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLargeText } from '@/hooks/useLargeText';
import { usePalette } from '@/theme/look';
import type { Tone } from '@/theme/palette';
import { FIXED_TEXT_SCALE, space } from '@/theme/scales';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SheetDragContext } from './SheetShell';

interface SheetBodyProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Adds a Close button. Give it to every sheet that has no Cancel. */
  onClose?: () => void;
  /** Pinned under the scrolling middle: a `Button` or a `ButtonRow`. */
  footer?: ReactNode;
  /** Set when the children hold a FlashList: the middle then has a fixed height and does not scroll. */
  ownList?: boolean;
  children?: ReactNode;
}

/** The inside of a `Sheet`: a heading, a scrolling middle whose children sit 12 apart, and a pinned footer. */
export function SheetBody({
  icon,
  tone,
  title,
  subtitle,
  onClose,
  footer,
  ownList,
  children,
}: SheetBodyProps): ReactElement {
  const dragHandlers = useContext(SheetDragContext);
  const { card, hairline } = usePalette();
  const footerInset = useFooterInset();
  const paddingBottom = useIsTablet() ? space.sheet : footerInset;
  const subtitleLines = useLargeText() ? 2 : 3;
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);
  const scrolls = ownList || needed > room + 1;
  return (
    <View style={[styles.body, { paddingBottom }]}>
      <View style={styles.heading}>
        <View {...dragHandlers} style={styles.draggable}>
          <IconTile icon={icon} tone={tone} size={40} />
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={3}
              maxFontSizeMultiplier={FIXED_TEXT_SCALE}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                muted
                variant="detail"
                numberOfLines={subtitleLines}
                maxFontSizeMultiplier={FIXED_TEXT_SCALE}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
        </View>
        {onClose && (
          <View style={styles.close}>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
        )}
      </View>
      {ownList ? (
        <View style={[styles.middle, styles.listFrame]}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setNeeded(height)}
          contentContainerStyle={styles.middle}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, { borderColor: scrolls ? hairline : card }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1 },
  heading: { flexDirection: 'row', paddingHorizontal: space.sheet, paddingTop: space.xs, paddingBottom: 10 },
  draggable: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, userSelect: 'none' },
  titles: { flex: 1 },
  close: { marginRight: -10 },
  middle: { gap: space.md, paddingHorizontal: space.sheet, paddingVertical: space.xs },
  listFrame: { height: 520, flexShrink: 1 },
  footer: { gap: space.sm, paddingHorizontal: space.sheet, paddingTop: space.md, borderTopWidth: 1 },
});
