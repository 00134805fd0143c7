import type { ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps = FieldProps & TextBoxProps;

/** A labelled text input with its hint or error. It takes `verbatim`, `ref` and any `TextInput` prop. */
export function TextField({ label, aside, hint, error, ...input }: TextFieldProps): ReactElement {
  return (
    <Field label={label} aside={aside} hint={hint} error={error}>
      <TextBox aria-label={label} accessibilityHint={error ?? hint} invalid={Boolean(error)} {...input} />
    </Field>
  );
}
