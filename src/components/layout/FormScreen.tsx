import { useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { useFooterInset } from '@/hooks/useFooterInset';
import { useKeyboardVisible } from '@/hooks/useKeyboardVisible';
import { size, space } from '@/theme/scales';

import { Rise } from './Rise';
import { useDockClearance } from './FloatingBar';
import { Screen } from './Screen';

interface FormScreenProps {
  header?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Set on a tab's screen, to stay clear of the dock. */
  aboveDock?: boolean;
  /** Centres short content vertically. */
  centered?: boolean;
  /** Takes a tablet's whole width, for content in `Columns`. */
  wide?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scrolling page whose children sit 12 apart, usable above the keyboard and clamped on tablets. */
export function FormScreen({
  header,
  footer,
  aboveDock,
  centered,
  wide,
  scrollRef,
  children,
}: FormScreenProps): ReactElement {
  const edge = useRef<View>(null);
  const [top, setTop] = useState(0);
  const dockClearance = useDockClearance();
  const footerInset = useFooterInset();
  const keyboardVisible = useKeyboardVisible();
  const foot = { paddingBottom: aboveDock && !keyboardVisible ? dockClearance : footerInset };

  return (
    <Screen header={header}>
      <View
        ref={edge}
        onLayout={() => edge.current?.measureInWindow((_x, y) => setTop(y))}
        style={styles.fill}
      >
        {/* Android needs the padding too: an edge-to-edge window does not shrink for the keyboard. */}
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
          <Rise style={styles.fill}>
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.column,
                styles.content,
                centered && styles.centered,
                wide && styles.wide,
                !footer && foot,
              ]}
            >
              {children}
            </ScrollView>
          </Rise>
          {footer ? <View style={[styles.column, foot]}>{footer}</View> : null}
        </KeyboardAvoidingView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: size.formWidth,
    alignSelf: 'center',
    gap: space.md,
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
  },
  content: { flexGrow: 1, paddingBottom: space.gutter },
  wide: { maxWidth: '100%' },
  centered: { justifyContent: 'center' },
});
