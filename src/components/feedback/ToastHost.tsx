import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams, type ToastProps } from 'react-native-toast-message';

import { Button } from '@/components/inputs/Button';
import { IconButton } from '@/components/inputs/IconButton';
import { useDockClearance } from '@/components/layout/FloatingBar';
import { toneIcons } from '@/components/layout/Icon';
import { IconTile } from '@/components/layout/IconTile';
import { RowLabel } from '@/components/layout/RowLabel';
import { useLargeText } from '@/hooks/useLargeText';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useLook, type Look } from '@/theme/look';
import { space } from '@/theme/scales';

import { presentToast, type ToastMessage } from './toast';

/** The most characters that leave room for an action beside them. */
const SHORT_DETAIL = 40;

const config: ToastConfig = {
  // A hidden toast is only moved off screen, where a screen reader would still find it.
  card: ({ isVisible, props, hide }: ToastConfigParams<ToastMessage>) =>
    isVisible ? <ToastCard {...props} onHide={() => hide()} /> : null,
};

/** Draws toasts just above the dock, within reach of a thumb. Mount it once, last in the app. */
export function ToastHost(): ReactElement {
  return <Toasts position="bottom" bottomOffset={useDockClearance()} />;
}

/** Draws toasts above an open sheet, and hands the current one back to the app when the sheet closes. */
export function SheetToastHost(): ReactElement {
  const statusBar = useSafeAreaInsets().top + useSafeAreaFrame().y;
  useEffect(() => presentToast, []);
  return <Toasts position="top" topOffset={statusBar + space.sm} />;
}

function Toasts(placement: ToastProps): ReactElement {
  const duration = useReducedMotion() ? 0 : 180;
  return <Toast type="card" config={config} animationConfig={{ type: 'timing', duration }} {...placement} />;
}

function ToastCard({
  tone,
  title,
  detail,
  action,
  onHide,
}: ToastMessage & { onHide: () => void }): ReactElement {
  const styles = useLook(toastLook);
  const largeText = useLargeText();
  const actionBelow = largeText || (detail?.length ?? 0) > SHORT_DETAIL;
  const button = action && (
    <Button
      compact
      variant="text"
      label={action.label}
      onPress={() => {
        onHide();
        action.onPress();
      }}
    />
  );
  return (
    <View style={styles.frame}>
      <View style={styles.card}>
        <View style={styles.row}>
          <View accessible role="alert" style={[styles.row, styles.message]}>
            {!largeText && <IconTile icon={toneIcons[tone]} tone={tone} />}
            <RowLabel strong label={title} detail={detail} />
          </View>
          {!actionBelow && button}
          <IconButton icon="close" label="Hide message" onPress={onHide} />
        </View>
        {actionBelow && button && <View style={styles.below}>{button}</View>}
      </View>
    </View>
  );
}

const toastLook = ({ palette, radius, shadow, size }: Look) =>
  StyleSheet.create({
    frame: { width: '100%', maxWidth: size.sheetWidth, paddingHorizontal: space.gutter },
    card: {
      paddingLeft: space.md,
      paddingRight: space.xs,
      backgroundColor: palette.raised,
      borderColor: palette.tones.neutral.edge,
      borderWidth: 1,
      borderRadius: radius.card,
      boxShadow: shadow.dock,
    },
    row: { flexDirection: 'row', alignItems: 'center' },
    message: { flex: 1, gap: 10, paddingVertical: space.md },
    below: { alignItems: 'flex-end', marginTop: -space.md, paddingRight: space.xs },
  });
