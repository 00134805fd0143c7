import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';

/** Buttons that share a row equally, and stack when text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const across = !useLargeText();
  return (
    <View style={[styles.buttons, across && styles.across]}>
      {Children.map(children, (child) =>
        child ? <View style={across && styles.share}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10 },
  across: { flexDirection: 'row' },
  share: { flex: 1 },
});
