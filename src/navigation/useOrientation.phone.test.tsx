import { renderHook } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

import { useOrientation } from './useOrientation';

test.each([
  ['a phone', 412, 915, 'portrait_up'],
  ['a phone opened on its side', 915, 412, 'portrait_up'],
  ['a small tablet', 600, 960, 'default'],
])('%s has its orientation set on Android alone', (_device, width, height, onAndroid) => {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });

  const { result } = renderHook(useOrientation);

  expect(result.current).toBe(Platform.OS === 'android' ? onAndroid : undefined);
});
