import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

type Listeners = Pick<
  ScrollViewProps,
  'onScroll' | 'onScrollBeginDrag' | 'onScrollEndDrag' | 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'
>;

/** Whether a list is being touched or is scrolled down, when its rows must not move. */
export function useStillness(): { still: boolean; listeners: Listeners } {
  const [touching, setTouching] = useState(false);
  const [scrolled, setScrolled] = useState(false);
  const press = (): void => setTouching(true);
  const release = (): void => setTouching(false);
  return {
    still: touching || scrolled,
    listeners: {
      onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 1),
      onTouchStart: press,
      onScrollBeginDrag: press,
      onTouchEnd: release,
      onTouchCancel: release,
      onScrollEndDrag: release,
    },
  };
}
