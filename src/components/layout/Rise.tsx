import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { motion } from '@/theme/motion';

const STAGGER_MS = 60;
const SCREENFUL = 6;

const STARTS = {
  rise: { translateY: 18, scale: 1 },
  grow: { translateY: 0, scale: 0.7 },
  fade: { translateY: 0, scale: 1 },
};

interface RiseProps {
  by?: keyof typeof STARTS;
  /** Staggers a list. Rows past the first screenful do not move. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Brings its children into place on mount. They can be read and tapped from the first frame. */
export function Rise({ by = 'rise', index = 0, style, children }: RiseProps): ReactElement {
  const [place] = useState(index);
  const progress = useAnimatedNumber(place < SCREENFUL ? 0 : 1);
  const start = STARTS[useReducedMotion() ? 'fade' : by];

  useEffect(() => {
    if (place >= SCREENFUL) return undefined;
    const animation = Animated.timing(progress, { ...motion[by], toValue: 1, delay: place * STAGGER_MS });
    animation.start();
    return () => animation.stop();
  }, [by, place, progress]);

  const movement = useMemo(() => {
    const between = (from: number, to: number): Animated.AnimatedInterpolation<number> =>
      progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
    return {
      opacity: progress.interpolate({ inputRange: [0, 0.6, 1], outputRange: [0.4, 1, 1] }),
      transform: [{ translateY: between(start.translateY, 0) }, { scale: between(start.scale, 1) }],
    };
  }, [progress, start]);

  return <Animated.View style={[style, movement]}>{children}</Animated.View>;
}
