import { useState } from 'react';
import { Animated } from 'react-native';

/** One `Animated.Value` for the life of a component. React Native's own hook is missing on the web. */
export function useAnimatedNumber(initial: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(initial));
  return value;
}
