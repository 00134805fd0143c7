import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform, useWindowDimensions } from 'react-native';

/** Android counts a device as a tablet from this shorter side. */
const TABLET_SIDE = 600;

/**
 * Keeps Android phones upright, because on their side the keyboard leaves a sheet no room for its field.
 * A manifest cannot tell phones from tablets. On iOS, Info.plist does.
 */
export function useOrientation(): NativeStackNavigationOptions['orientation'] {
  const { width, height } = useWindowDimensions();
  if (Platform.OS !== 'android') return undefined;
  return Math.min(width, height) < TABLET_SIDE ? 'portrait_up' : 'default';
}
