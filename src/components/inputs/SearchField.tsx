import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/layout/Icon';
import { usePalette } from '@/theme/look';

import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

/** A search box with a Clear button. Its label is both its spoken name and its placeholder. */
export function SearchField({ label, ...input }: TextBoxProps & { label: string }): ReactElement {
  const palette = usePalette();
  const clear = (
    <View style={styles.clear}>
      <IconButton icon="close-circle" label="Clear" onPress={() => input.onChangeText('')} />
    </View>
  );
  return (
    <TextBox
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      left={<Icon name="search-outline" color={palette.inkMuted} />}
      right={input.value ? clear : null}
      {...input}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -10 } });
