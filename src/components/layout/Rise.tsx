import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { motion } from '@/theme/motion';

const DISTANCE = 18;
const STAGGER_MS = 60;
const SCREENFUL = 6;

interface RiseProps {
  /** Staggers a list. Rows past the first screenful do not move. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and lifts its children into place on mount. They can be read and tapped from the first frame. */
export function Rise({ index = 0, style, children }: RiseProps): ReactElement {
  const [place] = useState(index);
  const still = place >= SCREENFUL;
  const progress = useAnimatedNumber(still ? 1 : 0);
  const distance = useReducedMotion() ? 0 : DISTANCE;

  useEffect(() => {
    if (still) return undefined;
    const animation = Animated.timing(progress, { ...motion.rise, toValue: 1, delay: place * STAGGER_MS });
    animation.start();
    return () => animation.stop();
  }, [place, progress, still]);

  const opacity = progress.interpolate({ inputRange: [0, 0.6, 1], outputRange: [0.4, 1, 1] });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return <Animated.View style={[style, { opacity, transform: [{ translateY }] }]}>{children}</Animated.View>;
}
