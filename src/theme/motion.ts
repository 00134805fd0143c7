import { Easing, Platform } from 'react-native';

const driver = { useNativeDriver: Platform.OS !== 'web' };
const easeOut = Easing.out(Easing.cubic);

/** The second half of a double tap lands within this long of the first. */
export const DOUBLE_TAP_MS = 400;

/** Settings for `Animated.timing` and `Animated.spring`, by moment. */
export const motion = {
  rise: { ...driver, duration: 420, easing: easeOut },
  grow: { ...driver, duration: 500, easing: Easing.out(Easing.back(2)) },
  fade: { ...driver, duration: 500 },
  step: { ...driver, duration: 200, easing: easeOut },
  pressIn: { ...driver, speed: 28, bounciness: 0 },
  pressOut: { ...driver, speed: 28, bounciness: 4 },
  sheetIn: { ...driver, damping: 22, stiffness: 260, overshootClamping: true },
  sheetOut: { ...driver, duration: 220, easing: easeOut },
  pulse: { ...driver, duration: 850 },
};
