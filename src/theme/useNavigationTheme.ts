import { DefaultTheme, type Theme } from '@react-navigation/native';

import { useLook, type Look } from './look';

/** The look in force, as a theme for `NavigationContainer`. */
export function useNavigationTheme(): Theme {
  return useLook(navigationLook);
}

const navigationLook = ({ palette }: Look): Theme => ({
  ...DefaultTheme,
  dark: palette.scheme === 'dark',
  colors: {
    primary: palette.accent,
    background: palette.page,
    card: palette.card,
    text: palette.ink,
    border: palette.hairline,
    notification: palette.tones.error.ink,
  },
});
