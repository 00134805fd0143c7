import { useEffect, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { motion } from '@/theme/motion';

/** Fades its children out and in for as long as something is on its way. */
export function Pulse({ style, ...rest }: ViewProps): ReactElement {
  const opacity = useAnimatedNumber(1);
  useEffect(() => {
    const fades = [0.4, 1].map((toValue) => Animated.timing(opacity, { ...motion.pulse, toValue }));
    const loop = Animated.loop(Animated.sequence(fades));
    loop.start();
    return () => loop.stop();
  }, [opacity]);
  return <Animated.View {...rest} style={[style, { opacity }]} />;
}
