import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { motion } from '@/theme/motion';
import { opacity } from '@/theme/scales';

const PRESSED_SCALE = 0.97;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button of any shape, which springs in when pressed and dims when disabled. */
export function Tappable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...rest
}: TappableProps): ReactElement {
  const scale = useAnimatedNumber(1);
  const still = useReducedMotion();
  const [faded, setFaded] = useState(false);

  function showPressed(pressed: boolean): void {
    if (still) setFaded(pressed);
    else if (pressed) Animated.spring(scale, { ...motion.pressIn, toValue: PRESSED_SCALE }).start();
    else Animated.spring(scale, { ...motion.pressOut, toValue: 1 }).start();
  }

  return (
    <AnimatedPressable
      {...rest}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => showPressed(true)}
      onPressOut={() => showPressed(false)}
      style={[disabled && styles.disabled, faded && styles.faded, style, { transform: [{ scale }] }]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacity.disabled },
  faded: { opacity: opacity.pressed },
});
