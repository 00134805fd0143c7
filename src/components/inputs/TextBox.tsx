import { useLayoutEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useLook, usePalette, type Look } from '@/theme/look';

import { FieldBox } from './Field';

export interface TextBoxProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** For ids and keys: no correction, capitals, smart punctuation or autofill. */
  verbatim?: boolean;
  left?: ReactNode;
  right?: ReactNode;
  ref?: Ref<TextInput>;
}

const VERBATIM: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  keyboardType: Platform.OS === 'ios' ? 'ascii-capable' : 'default',
  smartInsertDelete: false,
  spellCheck: false,
};

/** A text input in its outlined box, with a slot at each side. */
export function TextBox({
  value,
  onChangeText,
  verbatim,
  invalid,
  left,
  right,
  style,
  onFocus,
  onBlur,
  ...rest
}: TextBoxProps & { invalid?: boolean }): ReactElement {
  const styles = useLook(boxLook);
  const palette = usePalette();
  const [focused, setFocused] = useState(false);

  // Inside a sheet the new value arrives one commit after the keystroke. Without this echo a phone
  // would put the old text back in between, which moves the caret and breaks composed typing.
  const [echo, setEcho] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the echo must last exactly one commit
  useLayoutEffect(() => setEcho(null), [echo]);

  return (
    <FieldBox focused={focused} invalid={invalid}>
      {left}
      <TextInput
        {...(verbatim && VERBATIM)}
        {...rest}
        aria-invalid={invalid}
        value={echo ?? value}
        onChangeText={(text) => {
          setEcho(text);
          onChangeText(text);
        }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        placeholderTextColor={palette.inkHint}
        cursorColor={palette.accent}
        style={[
          styles.input,
          rest.multiline && (rest.submitBehavior ? styles.growing : styles.multiline),
          style,
        ]}
      />
      {right}
    </FieldBox>
  );
}

const boxLook = ({ palette, size, space, type }: Look) =>
  StyleSheet.create({
    // No line height: on iOS it pushes a single line off centre.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: size.control - 2,
      padding: 0,
      fontFamily: type.input.fontFamily,
      fontSize: type.input.fontSize,
      color: palette.ink,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    // Where Return submits, the box starts one line high. A browser's grows with its text only when told to.
    growing: {
      maxHeight: 200,
      paddingVertical: space.card,
      ...Platform.select({ web: { fieldSizing: 'content' } }),
    },
    multiline: { minHeight: 112, maxHeight: 200, paddingVertical: space.md, textAlignVertical: 'top' },
  });
