import { useCallback, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/layout/AppText';
import { Icon } from '@/components/layout/Icon';
import { usePalette } from '@/theme/look';
import { FIXED_TEXT_SCALE, radius, space } from '@/theme/scales';

import { DragGuard } from './DragGuard';

const TILES = {
  pause: { label: 'Pause', icon: 'pause', tone: 'warning' },
  resume: { label: 'Resume', icon: 'play', tone: 'success' },
} as const;

/** A drag to the right is left to the navigator's back gesture. */
const NEVER = 10_000;

interface SwipeRowProps {
  /** The object in the row. When a list recycles the row for another, the swipe is undone. */
  id: string | number;
  action: keyof typeof TILES;
  onSwipe: () => void;
  disabled?: boolean;
  children: ReactNode;
}

/** A swipe to the left uncovers a Pause or Resume tile, calls `onSwipe` and closes again. */
export function SwipeRow({ id, action, onSwipe, disabled, children }: SwipeRowProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<SwipeRowProps['id'] | null>(null);
  const swiping = swipedId === id;
  if (swipedId !== null && !swiping) setSwipedId(null);

  // The swipeable rebuilds its gestures whenever a handler changes, so the handlers read these instead.
  const latest = useRef({ id, onSwipe });
  const startedOn = useRef(id);
  useLayoutEffect(() => {
    if (latest.current.id !== id) swipeable.current?.reset();
    latest.current = { id, onSwipe };
  });

  const start = useCallback(() => {
    startedOn.current = latest.current.id;
    setSwipedId(latest.current.id);
  }, []);
  const finish = useCallback(() => setSwipedId(null), []);
  const act = useCallback(() => {
    swipeable.current?.close();
    if (startedOn.current === latest.current.id) latest.current.onSwipe();
  }, []);

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      enabled={!disabled}
      overshootRight={false}
      dragOffsetFromLeftEdge={NEVER}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={start}
      onSwipeableWillOpen={act}
      onSwipeableClose={finish}
      renderRightActions={() => (
        <View aria-hidden style={styles.slot}>
          {swiping && <SwipeTile action={action} />}
        </View>
      )}
    >
      <DragGuard>{children}</DragGuard>
    </ReanimatedSwipeable>
  );
}

function SwipeTile({ action }: Pick<SwipeRowProps, 'action'>): ReactElement {
  const { label, icon, tone } = TILES[action];
  const { ink, tint, edge } = usePalette().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: tint, borderColor: edge }]}>
      <Icon name={icon} size={22} color={ink} />
      <AppText variant="control" tone={tone} maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, overflow: 'visible' },
  content: { flexGrow: 1 },
  slot: { width: 100, paddingLeft: space.sm },
  tile: {
    flex: 1,
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
