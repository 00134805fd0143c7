import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { motion } from '@/theme/motion';
import { space } from '@/theme/scales';

const DISTANCE = 24;

interface StepSlideProps {
  step: number;
  children: ReactNode;
}

/** Slides a wizard's content in from the direction of travel when `step` changes. Children sit 12 apart. */
export function StepSlide({ step, children }: StepSlideProps): ReactElement {
  const side = useAnimatedNumber(0);
  const shownStep = useRef(step);
  const distance = useReducedMotion() ? 0 : DISTANCE;

  useLayoutEffect(() => {
    if (step === shownStep.current) return;
    side.setValue(Math.sign(step - shownStep.current));
    shownStep.current = step;
    Animated.timing(side, { ...motion.step, toValue: 0 }).start();
  }, [side, step]);

  const opacity = side.interpolate({ inputRange: [-1, 0, 1], outputRange: [0, 1, 0] });
  const transform = [{ translateX: Animated.multiply(side, distance) }];
  return <Animated.View style={[styles.step, { opacity, transform }]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ step: { gap: space.md } });
