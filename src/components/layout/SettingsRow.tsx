import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/inputs/Tappable';
import { useLook, usePalette, type Look } from '@/theme/look';

import { AppText } from './AppText';
import { cardSurface } from './Card';
import { Icon, type IconName } from './Icon';
import { RowLabel } from './RowLabel';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  value?: string;
  danger?: boolean;
  disabled?: boolean;
  /** Makes the row a button, whose name starts with its label. */
  onPress?: () => void;
}

/** A bordered row: an icon, a label over a detail, and a value or a chevron. */
export function SettingsRow({
  icon,
  label,
  detail,
  value,
  danger,
  disabled,
  onPress,
}: SettingsRowProps): ReactElement {
  const styles = useLook(rowLook);
  const palette = usePalette();
  const content = (
    <>
      <Icon name={icon} color={danger ? palette.tones.error.ink : palette.accent} />
      <RowLabel label={label} detail={detail} tone={danger ? 'error' : undefined} />
      {value ? (
        <AppText muted style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {onPress && <Icon name="chevron-forward" size={16} color={palette.inkMuted} />}
    </>
  );
  const style = [styles.row, danger && styles.danger];
  if (!onPress)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <Tappable disabled={disabled} onPress={onPress} style={style}>
      {content}
    </Tappable>
  );
}

const rowLook = (look: Look) =>
  StyleSheet.create({
    row: {
      ...cardSurface(look),
      borderRadius: look.radius.control,
      minHeight: look.size.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: look.space.md,
      paddingHorizontal: look.space.gutter,
      paddingVertical: look.space.card,
    },
    danger: { borderColor: look.palette.tones.error.edge },
    value: { maxWidth: '50%', textAlign: 'right' },
  });
