import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { font, type } from '@/theme/typography';

import { TextField, type TextFieldProps } from './TextField';

interface MoneyFieldProps extends TextFieldProps {
  currency: string;
  /** The big figure of the Bid Sheet. */
  large?: boolean;
}

/** An amount as typed, with its currency code at the right. It neither parses nor rewrites the text. */
export function MoneyField({ currency, large, ...field }: MoneyFieldProps): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      right={
        <AppText muted variant="control">
          {currency}
        </AppText>
      }
      style={large ? styles.large : styles.regular}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  regular: { fontFamily: font.bold },
  large: {
    minHeight: 58,
    fontFamily: font.bold,
    fontSize: type.hero.fontSize,
    letterSpacing: type.hero.letterSpacing,
  },
});
