import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { haptics } from '@/hooks/haptics';
import { useLook, type Look } from '@/theme/look';
import { FIXED_TEXT_SCALE } from '@/theme/scales';
import { font } from '@/theme/typography';

import type { ChoiceProps } from './choice.types';
import { TAB_ROLE } from './tabRole';

/** Tabs in one bordered track, the chosen one solid orange: the period switch and its like. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useLook(segmentsLook);

  function choose(next: Value): void {
    if (next === value) return;
    onChange(next);
    haptics.selection();
  }

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={selected}
            onPress={() => choose(option.value)}
            style={styles.target}
          >
            {({ pressed }) => (
              <View style={[styles.segment, pressed && styles.pressed, selected && styles.selected]}>
                <Text
                  maxFontSizeMultiplier={FIXED_TEXT_SCALE}
                  style={[styles.label, selected && styles.selectedLabel]}
                >
                  {option.label}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const segmentsLook = ({ palette, radius, size, space, type }: Look) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radius.icon,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
    // The target overlaps the track's border, so that both are 44 high.
    target: { flex: 1, minHeight: size.target, margin: -1, padding: space.xs },
    segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.segment },
    pressed: { backgroundColor: palette.well },
    selected: { backgroundColor: palette.accent },
    label: { ...type.control, color: palette.inkMuted, textAlign: 'center' },
    selectedLabel: { fontFamily: font.bold, color: palette.onAccent },
  });
