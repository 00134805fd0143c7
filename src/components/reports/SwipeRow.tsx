import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { AppText } from '@/components/layout/AppText';
import { Icon } from '@/components/layout/Icon';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { usePalette } from '@/theme/look';
import { motion } from '@/theme/motion';
import { FIXED_TEXT_SCALE, radius, space } from '@/theme/scales';

import { DragGuard } from './DragGuard';

const TILES = {
  pause: { label: 'Pause', icon: 'pause', tone: 'warning' },
  resume: { label: 'Resume', icon: 'play', tone: 'success' },
} as const;

const TRAVEL = 100;
/** How far a finger moves before it is either swiping the row or scrolling the list. */
const SLOP = { across: 10, down: 15 };
/** A flick counts as far as it would get in this many seconds more. */
const FOLLOW_THROUGH = 0.05;

interface SwipeRowProps {
  /** The object in the row. When a list recycles the row for another, the swipe is undone. */
  id: string | number;
  action: keyof typeof TILES;
  onSwipe: () => void;
  disabled?: boolean;
  children: ReactNode;
}

type Phase = 'dragged' | 'swiped' | 'closed';

/** A drag to the right is left to the navigator's back gesture. */
function leftSwipe(shift: Animated.Value, onPhase: (phase: Phase) => void): PanGesture {
  // A recycled row's new gesture takes over a drag that began on another object.
  let began = false;
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-SLOP.across)
    .failOffsetX(SLOP.across)
    .failOffsetY([-SLOP.down, SLOP.down])
    .onStart(() => {
      began = true;
      onPhase('dragged');
    })
    .onUpdate(({ translationX }) => {
      if (began) shift.setValue(Math.max(-TRAVEL, Math.min(0, translationX)));
    })
    .onEnd(({ translationX, velocityX }, lifted) => {
      if (began && lifted && translationX + velocityX * FOLLOW_THROUGH < -TRAVEL / 2) onPhase('swiped');
      Animated.timing(shift, { ...motion.step, toValue: 0 }).start(({ finished }) => {
        if (finished) onPhase('closed');
      });
    });
}

/** A swipe to the left uncovers a Pause or Resume tile, calls `onSwipe` and closes again. */
export function SwipeRow({ id, action, onSwipe, disabled, children }: SwipeRowProps): ReactElement {
  const shift = useAnimatedNumber(0);
  const [swipe, setSwipe] = useState<{ id: typeof id; phase: Phase }>();
  if (swipe && swipe.id !== id) setSwipe(undefined);
  const open = swipe !== undefined && swipe.phase !== 'closed';
  const pan = useMemo(
    () => leftSwipe(shift, (phase) => setSwipe({ id, phase })).enabled(!disabled),
    [shift, id, disabled],
  );

  const act = useEffectEvent(onSwipe);
  useEffect(() => {
    if (swipe?.phase === 'swiped') act();
  }, [swipe]);
  useLayoutEffect(() => (open ? () => shift.setValue(0) : undefined), [open, shift]);

  return (
    <View style={styles.fill}>
      {open && <SwipeTile action={action} />}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.fill, { transform: [{ translateX: shift }] }]}>
          <DragGuard>{children}</DragGuard>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

function SwipeTile({ action }: Pick<SwipeRowProps, 'action'>): ReactElement {
  const { label, icon, tone } = TILES[action];
  const { ink, tint, edge } = usePalette().tones[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tint, borderColor: edge }]}>
      <Icon name={icon} size={22} color={ink} />
      <AppText variant="control" tone={tone} maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  tile: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: TRAVEL - space.sm,
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
