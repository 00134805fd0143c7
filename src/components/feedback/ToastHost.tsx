import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Button } from '@/components/inputs/Button';
import { IconButton } from '@/components/inputs/IconButton';
import { AppText } from '@/components/layout/AppText';
import { Icon, toneIcons } from '@/components/layout/Icon';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useLook, usePalette, type Look } from '@/theme/look';
import { FIXED_TEXT_SCALE, size, space } from '@/theme/scales';

import { presentToast, type ToastMessage } from './toast';

/** In points: what margins and buttons take of the window, and what each character on two lines adds. */
const TWO_LINES = { fixed: 200, character: 2.65 };

const config: ToastConfig = {
  // A hidden toast is only moved off screen, where a screen reader would still find it.
  card: ({ isVisible, props, hide }: ToastConfigParams<ToastMessage>) =>
    isVisible ? <ToastCard {...props} onHide={() => hide()} /> : null,
};

/**
 * Draws toasts over the header's title, clear of Back, the rows and any footer. Mount one last in the app
 * and one in a modal, which hands the current toast back when it closes.
 */
export function ToastHost(): ReactElement {
  const statusBar = useSafeAreaInsets().top + useSafeAreaFrame().y;
  const duration = useReducedMotion() ? 0 : 180;
  useEffect(() => presentToast, []);
  return (
    <Toast
      type="card"
      config={config}
      topOffset={statusBar + space.xs}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

function ToastCard({
  tone,
  title,
  detail = '',
  action,
  onHide,
}: ToastMessage & { onHide: () => void }): ReactElement {
  const styles = useLook(toastLook);
  const { ink } = usePalette().tones[tone];
  const { width, fontScale } = useWindowDimensions();
  const needed = TWO_LINES.fixed + TWO_LINES.character * (title.length + detail.length) * fontScale;
  const long = needed > Math.min(width, size.sheetWidth);
  // Good news keeps within the header, since its detail only repeats the sheet. A setback takes the room it needs.
  const brief = long && tone === 'success';
  const tall = long && !brief;
  return (
    <View style={[styles.card, useIsTablet() ? styles.centered : styles.besideBack, { borderColor: ink }]}>
      <View accessible role="alert" style={styles.message}>
        <Icon name={toneIcons[tone]} color={ink} />
        <View style={styles.lines}>
          <AppText
            variant="control"
            tone={tone}
            numberOfLines={brief ? 2 : 3}
            maxFontSizeMultiplier={FIXED_TEXT_SCALE}
          >
            {title}
          </AppText>
          {detail && !brief ? (
            <AppText variant="label" maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      <View style={tall ? styles.stacked : styles.across}>
        {action && (
          <Button
            compact
            inBar
            variant="text"
            label={action.label}
            style={!tall && styles.beside}
            onPress={() => {
              onHide();
              action.onPress();
            }}
          />
        )}
        <IconButton icon="close" label="Dismiss message" onPress={onHide} />
      </View>
    </View>
  );
}

const toastLook = ({ palette, radius, shadow }: Look) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 10,
      backgroundColor: palette.raised,
      borderWidth: 1,
      borderRadius: radius.card,
      boxShadow: shadow.dock,
    },
    centered: { width: size.sheetWidth },
    besideBack: {
      alignSelf: 'stretch',
      marginLeft: space.gutter + size.target + 2,
      marginRight: space.sm,
    },
    across: { flexDirection: 'row', alignItems: 'center' },
    message: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingVertical: space.sm,
    },
    lines: { flex: 1 },
    beside: { marginRight: -space.sm },
    stacked: { flexDirection: 'column-reverse', alignItems: 'center', paddingRight: space.xs },
  });
