import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Icon } from '@/components/layout/Icon';
import { usePalette } from '@/theme/look';
import { size } from '@/theme/scales';

import type { DateFieldProps } from './date-field.types';
import { Field, FieldBox } from './Field';
import { Tappable } from './Tappable';

/** A labelled calendar day, chosen in the platform's own date picker. */
export function DateField({ value, onChange, min, ...field }: DateFieldProps): ReactElement {
  const palette = usePalette();
  const picker = {
    mode: 'date' as const,
    value: parseISO(value),
    minimumDate: min ? parseISO(min) : undefined,
    onValueChange: (_event: unknown, date: Date): void => onChange(format(date, 'yyyy-MM-dd')),
  };
  const shown = format(picker.value, 'PP');
  return (
    <Field {...field}>
      <FieldBox invalid={Boolean(field.error)}>
        <Icon name="calendar-outline" color={palette.accent} />
        {Platform.OS === 'ios' ? (
          <DateTimePicker
            {...picker}
            accessibilityLabel={field.label}
            display="compact"
            accentColor={palette.tones.accent.ink}
            themeVariant={palette.scheme}
          />
        ) : (
          <Tappable
            aria-label={`${field.label}, ${shown}`}
            onPress={() => DateTimePickerAndroid.open(picker)}
            style={styles.opener}
          >
            <AppText variant="input">{shown}</AppText>
          </Tappable>
        )}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({ opener: { flex: 1, minHeight: size.target, justifyContent: 'center' } });
