import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Icon } from '@/components/layout/Icon';
import { Amount } from '@/components/reports/Amount';
import { formatNumber } from '@/core/format/numbers';
import type { Shift } from '@/features/changes/domain/kind.types';
import { useLargeText } from '@/hooks/useLargeText';
import { useLook, usePalette, type Look } from '@/theme/look';
import { FIXED_TEXT_SCALE } from '@/theme/scales';

/** The characters that fit in one box, side by side, for each point of a phone's width. */
const FITS = { hero: 5 / 390, title: 11 / 390 };
const WIDEST_PHONE = 440;

function percentText(percent: number): string {
  return `${percent < 0 ? '−' : '+'}${formatNumber(Math.abs(percent), Number.isInteger(percent) ? 0 : 1)}%`;
}

/** The old value in a well, and the new one in orange. */
export function ShiftView({ shift: { label, from, to, percent, fromNote } }: { shift: Shift }): ReactElement {
  const styles = useLook(shiftLook);
  const palette = usePalette();
  const room = Math.min(useWindowDimensions().width, WIDEST_PHONE);
  const length = Math.max(from.value.length, to.value.length);
  const stacked = useLargeText() || length > room * FITS.title;
  const size = to.currency && length <= room * FITS.hero ? 'hero' : 'title';
  const [before, after] = label === 'status' ? ['Now', 'After'] : [`Current ${label}`, `New ${label}`];

  return (
    <View style={[styles.pair, !stacked && styles.across]}>
      <View style={[styles.box, !stacked && styles.half]}>
        <AppText muted variant="label">
          {fromNote ? `${before} (${fromNote})` : before}
        </AppText>
        <Amount figure={from} size={size} />
      </View>
      <Icon name={stacked ? 'arrow-down' : 'arrow-forward'} size={18} color={palette.inkMuted} />
      <View style={[styles.box, styles.after, !stacked && styles.half]}>
        <AppText tone="accent" variant="labelStrong">
          {after}
        </AppText>
        {percent !== undefined && (
          <View style={styles.tag}>
            <AppText variant="badge" maxFontSizeMultiplier={FIXED_TEXT_SCALE} style={styles.percent}>
              {percentText(percent)}
            </AppText>
          </View>
        )}
        <Amount figure={to} size={size} />
      </View>
    </View>
  );
}

const shiftLook = ({ palette, radius, space }: Look) =>
  StyleSheet.create({
    pair: { alignItems: 'center', gap: space.sm, paddingTop: 6 },
    across: { flexDirection: 'row' },
    tag: {
      position: 'absolute',
      top: -10,
      right: space.md,
      paddingHorizontal: space.sm,
      paddingVertical: 2,
      borderRadius: radius.pill,
      backgroundColor: palette.accent,
    },
    percent: { color: palette.onAccent },
    half: { flex: 1 },
    box: {
      alignSelf: 'stretch',
      justifyContent: 'space-between',
      gap: 2,
      paddingVertical: 10,
      paddingHorizontal: space.md,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: palette.well,
      backgroundColor: palette.well,
    },
    after: { borderColor: palette.accent, backgroundColor: palette.tones.accent.tint },
  });
