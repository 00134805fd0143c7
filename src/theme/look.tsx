import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palette';
import { opacity, radius, shadow, size, space } from './scales';
import { type } from './typography';

const scales = { type, space, radius, size, shadow, opacity };

/** Everything that a style factory may draw on. */
export type Look = typeof scales & { palette: Palette };

type StyleFactory<Styles> = (look: Look) => Styles;

const PaletteContext = createContext(lightPalette);

const builtStyles = {
  light: new WeakMap<StyleFactory<unknown>, unknown>(),
  dark: new WeakMap<StyleFactory<unknown>, unknown>(),
};

interface LookProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

/** Themes its children, the status bar, the window and native controls such as the keyboard. */
export function LookProvider({ appearance, children }: LookProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const dark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const palette = dark ? darkPalette : lightPalette;

  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}

/** The colours in force. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** The styles of a module-level factory, built once for each colour scheme. */
export function useLook<Styles>(factory: StyleFactory<Styles>): Styles {
  const palette = usePalette();
  const built = builtStyles[palette.scheme];
  if (!built.has(factory)) built.set(factory, factory({ ...scales, palette }));
  return built.get(factory) as Styles;
}
