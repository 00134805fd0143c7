import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLook, type Look } from '@/theme/look';

interface ScreenProps {
  /** A `TabHeader` or `InnerHeader`, which then takes the top safe area. */
  header?: ReactNode;
  children: ReactNode;
}

/** The page ground, clear of the top and side safe areas. Its list adds gutters and bottom clearance. */
export function Screen({ header, children }: ScreenProps): ReactElement {
  const styles = useLook(screenLook);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: header ? 0 : top, paddingLeft: left, paddingRight: right }]}>
      {header}
      {children}
    </View>
  );
}

const screenLook = ({ palette }: Look) =>
  StyleSheet.create({ page: { flex: 1, backgroundColor: palette.page } });
