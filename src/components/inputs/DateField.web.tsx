import type { ChangeEvent, CSSProperties, ReactElement } from 'react';

import { useLook, type Look } from '@/theme/look';

import type { DateFieldProps } from './date-field.types';
import { Field, FieldBox } from './Field';

/** The browser's own date input, since the native picker draws nothing on the web. */
export function DateField({ value, onChange, min, ...field }: DateFieldProps): ReactElement {
  const style = useLook(inputLook);
  const report = (event: ChangeEvent<HTMLInputElement & { value: string }>): void =>
    onChange(event.currentTarget.value);
  return (
    <Field {...field}>
      <FieldBox invalid={Boolean(field.error)}>
        <input type="date" aria-label={field.label} value={value} min={min} onChange={report} style={style} />
      </FieldBox>
    </Field>
  );
}

const inputLook = ({ palette, size, type }: Look): CSSProperties => ({
  flex: 1,
  minWidth: 0,
  height: size.target,
  border: 0,
  background: 'none',
  color: palette.ink,
  colorScheme: palette.scheme,
  fontFamily: type.input.fontFamily,
  fontSize: type.input.fontSize,
});
