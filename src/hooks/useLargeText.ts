import { useWindowDimensions } from 'react-native';

import { FIXED_TEXT_SCALE } from '@/theme/scales';

/** Whether the user's text size is so large that parts which sit side by side should stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > FIXED_TEXT_SCALE;
}
