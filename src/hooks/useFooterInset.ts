import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme/scales';

import { useKeyboardVisible } from './useKeyboardVisible';

/** The room under a pinned footer: the home bar, or a small gap while the keyboard covers that. */
export function useFooterInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardVisible() ? space.md : Math.max(bottom + space.xs, space.gutter);
}
