import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLook, usePalette, type Look } from '@/theme/look';

import type { ChoiceProps } from './choice.types';
import { Field, FieldBox, type FieldProps } from './Field';

/** A labelled choice in the platform's own picker: a wheel on iOS, a menu elsewhere. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & ChoiceProps<Value>): ReactElement {
  const styles = useLook(pickerLook);
  const palette = usePalette();
  return (
    <Field {...field}>
      <FieldBox invalid={Boolean(field.error)}>
        <Picker
          accessibilityLabel={field.label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(next) => onChange(next)}
          dropdownIconColor={palette.inkMuted}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </FieldBox>
    </Field>
  );
}

const pickerLook = ({ palette, size, type }: Look) =>
  StyleSheet.create({
    picker: {
      ...type.input,
      flex: 1,
      minWidth: 0,
      minHeight: size.control - 2,
      borderWidth: 0,
      color: palette.ink,
      backgroundColor: palette.field,
    },
    wheel: { ...type.input, height: 112, color: palette.ink },
  });
