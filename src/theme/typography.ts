import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

/** Every bundled font, icons included, for `useFonts`. */
export const fontAssets = {
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

/** Each weight is a family of its own, so set `fontFamily` and never `fontWeight`. */
export const font = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

function face(fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const type = {
  brand: face(font.heavy, 36, 42, -1),
  hero: { ...face(font.bold, 28, 32, -1), ...tabular },
  tabTitle: face(font.heavy, 20, 26, -0.4),
  title: face(font.heavy, 18, 24, -0.4),
  cardTitle: face(font.bold, 16, 22, -0.2),
  input: face(font.medium, 16, 22, -0.2),
  figure: { ...face(font.bold, 15, 20, -0.2), ...tabular },
  bodyStrong: face(font.bold, 15, 20, -0.2),
  body: face(font.medium, 15, 20, -0.2),
  control: face(font.semibold, 13, 18),
  detail: face(font.medium, 13, 18),
  labelStrong: face(font.semibold, 12, 16),
  label: face(font.medium, 12, 16),
  badge: face(font.bold, 11, 14),
  code: face(font.semibold, 11, 14),
};

export type TypeName = keyof typeof type;
