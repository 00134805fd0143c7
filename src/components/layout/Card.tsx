import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { useLook, type Look } from '@/theme/look';

/** A round, bordered surface whose children sit 12 apart. */
export function Card({ style, ...rest }: ViewProps): ReactElement {
  const styles = useLook(cardLook);
  return <View {...rest} style={[styles.card, style]} />;
}

/** A card's ground, border and shadow, for parts that are cards but not plain views. */
export function cardSurface({ palette, radius, shadow }: Look): ViewStyle {
  return {
    backgroundColor: palette.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    boxShadow: shadow.card,
  };
}

const cardLook = (look: Look) =>
  StyleSheet.create({ card: { ...cardSurface(look), padding: look.space.card, gap: look.space.md } });
