import { Easing, Platform } from 'react-native';

const driver = { useNativeDriver: Platform.OS !== 'web' };
const easeOut = Easing.out(Easing.cubic);

/** Settings for `Animated.timing` and `Animated.spring`, by moment. */
export const motion = {
  rise: { ...driver, duration: 420, easing: easeOut },
  step: { ...driver, duration: 200, easing: easeOut },
  pressIn: { ...driver, speed: 28, bounciness: 0 },
  pressOut: { ...driver, speed: 28, bounciness: 4 },
  sheetIn: { ...driver, damping: 22, stiffness: 260, overshootClamping: true },
  sheetOut: { ...driver, duration: 220, easing: easeOut },
  pulse: { ...driver, duration: 850 },
};
