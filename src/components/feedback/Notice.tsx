import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/inputs/IconButton';
import { Tappable } from '@/components/inputs/Tappable';
import { AppText } from '@/components/layout/AppText';
import { Icon, toneIcons, type IconName } from '@/components/layout/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLargeText } from '@/hooks/useLargeText';
import { useLook, usePalette, type Look } from '@/theme/look';
import type { Tone } from '@/theme/palette';

interface NoticeProps {
  /** An `error` is an alert, and is announced. */
  tone: Tone;
  text: string;
  detail?: string;
  icon?: IconName;
  /** Makes the line a button, with a chevron. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void; disabled?: boolean };
  /** Adds a "Dismiss notice" button. */
  onDismiss?: () => void;
}

/** So few characters fit beside both buttons on the narrowest phone. */
const SHORT_TEXT = 12;

/** A tinted line that says what needs knowing, and can lead to it or act on it. */
export function Notice({ tone, text, detail, icon, onPress, action, onDismiss }: NoticeProps): ReactElement {
  const styles = useLook(noticeLook);
  const { ink, tint, edge } = usePalette().tones[tone];
  const largeText = useLargeText();
  const alert = tone === 'error';
  useAnnouncement(alert ? text : null);

  const short = !detail && text.length <= SHORT_TEXT;
  const messageStyle = [styles.message, short && styles.short, largeText && action && styles.ownLine];
  const message = (
    <>
      <Icon name={icon ?? toneIcons[tone]} size={18} color={ink} />
      <View style={styles.lines}>
        <AppText variant="control" tone={tone}>
          {text}
        </AppText>
        {detail ? <AppText variant="detail">{detail}</AppText> : null}
      </View>
    </>
  );

  return (
    <View
      role={alert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint, borderColor: edge }]}
    >
      {onPress ? (
        <Tappable onPress={onPress} style={messageStyle}>
          {message}
          <Icon name="chevron-forward" size={16} color={ink} />
        </Tappable>
      ) : (
        <View accessible style={messageStyle}>
          {message}
        </View>
      )}
      <View style={styles.buttons}>
        {action && (
          <Tappable
            disabled={action.disabled}
            onPress={action.onPress}
            style={[styles.action, !onDismiss && styles.last]}
          >
            <View style={[styles.actionFace, { borderColor: edge }]}>
              <AppText variant="control" tone={tone}>
                {action.label}
              </AppText>
            </View>
          </Tappable>
        )}
        {onDismiss && <IconButton icon="close" label="Dismiss notice" tone={tone} onPress={onDismiss} />}
      </View>
    </View>
  );
}

const noticeLook = ({ palette, radius, size, space }: Look) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      alignItems: 'center',
      borderRadius: radius.icon,
      borderWidth: 1,
    },
    message: {
      flexGrow: 1,
      flexBasis: 160,
      minHeight: size.target,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      gap: space.sm,
      flexDirection: 'row',
      alignItems: 'center',
    },
    buttons: { flexDirection: 'row', alignItems: 'center' },
    short: { flexBasis: 110, paddingRight: 0 },
    ownLine: { flexBasis: '100%' },
    lines: { flex: 1, gap: 2 },
    action: { minHeight: size.target, justifyContent: 'center', paddingVertical: 6 },
    last: { marginRight: 6 },
    actionFace: {
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: radius.segment,
      borderWidth: 1,
      backgroundColor: palette.card,
    },
  });
