import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { useLook, type Look } from '@/theme/look';

import type { ChoiceProps } from './choice.types';
import { Tappable } from './Tappable';

/** Pills of which one is chosen (radios), wrapping onto more lines as needed. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useLook(chipsLook);
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, chosen && styles.chosen]}>
              <AppText centered variant="control" tone={chosen ? 'accent' : undefined}>
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const chipsLook = ({ palette, radius, size, space }: Look) =>
  StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
    target: { minWidth: size.target, maxWidth: '100%', paddingVertical: space.xs },
    chip: {
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: palette.well,
      backgroundColor: palette.well,
    },
    chosen: { borderColor: palette.accent, backgroundColor: palette.tones.accent.tint },
  });
