import { useWindowDimensions } from 'react-native';

import { size } from '@/theme/scales';

/** Whether the window is wide enough for two columns. Follows rotation and split view. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= size.tabletFrom;
}
