import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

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
  const frame = useSafeAreaFrame();
  const dockClearance = useDockClearance();
  const footerInset = useFooterInset();
  const keyboardVisible = useKeyboardVisible();
  const foot = { paddingBottom: aboveDock && !keyboardVisible ? dockClearance : footerInset };

  return (
    <Screen header={header}>
      {/* Android needs the padding too: an edge-to-edge window does not shrink for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frame.y} style={styles.fill}>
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
