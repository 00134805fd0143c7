import { createContext, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderHandlers,
} from 'react-native';

import { ToastHost } from '@/components/feedback/ToastHost';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHasBeenShown } from '@/hooks/useHasBeenShown';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useLook, type Look } from '@/theme/look';
import { motion } from '@/theme/motion';

const CLOSING_DRAG = 60;
const TABLET_TRAVEL = 40;

/** Handlers that let a part of the sheet, such as its title, drag the whole of it. */
export const SheetDragContext = createContext<GestureResponderHandlers>({});

interface SheetShellProps {
  label?: string;
  onClose: () => void;
  onHeight?: (height: number) => void;
  children: ReactNode;
}

/** The one modal that all sheets share: scrim, panel, handle, and toasts above them. */
export function SheetShell({ label, onClose, onHeight, children }: SheetShellProps): ReactElement {
  const styles = useLook(shellLook);
  const presence = useAnimatedNumber(0);
  const drag = useAnimatedNumber(0);
  const shown = useHasBeenShown(label);
  // One sheet replacing another is no new screen to a screen reader, which would otherwise say nothing.
  useAnnouncement(label);

  useEffect(() => {
    Animated.spring(presence, { ...motion.sheetIn, toValue: 1 }).start();
  }, [presence]);

  const { panHandlers } = useMemo(() => {
    const settle = (): void => Animated.spring(drag, { ...motion.sheetIn, toValue: 0 }).start();
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dy }) => drag.setValue(Math.max(0, dy)),
      onPanResponderTerminate: settle,
      onPanResponderRelease: (_event, { dy }) => {
        if (dy > CLOSING_DRAG) onClose();
        settle();
      },
    });
  }, [drag, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      role="dialog"
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View style={[styles.scrim, { opacity: presence }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={shown ? onClose : undefined}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.layer}>
        <Panel presence={presence} drag={drag}>
          <View {...panHandlers} style={styles.grip}>
            <View style={styles.handle} />
          </View>
          <View onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)} style={styles.content}>
            <SheetDragContext value={panHandlers}>{children}</SheetDragContext>
          </View>
        </Panel>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

/**
 * An empty panel that slides away after the modal has gone. Where the sheet was, it takes the end of a
 * double tap. The rest of the screen can be used at once.
 */
export function SheetExit({ height }: { height: number }): ReactElement {
  const styles = useLook(shellLook);
  const presence = useAnimatedNumber(1);
  useEffect(() => {
    Animated.timing(presence, { ...motion.sheetOut, toValue: 0 }).start();
  }, [presence]);
  return (
    <View aria-hidden style={styles.exit}>
      <View style={styles.untouchable}>
        <Animated.View style={[styles.scrim, { opacity: presence }]} />
        <Panel presence={presence}>
          <View style={{ height }} />
        </Panel>
      </View>
      <View style={[styles.exit, useIsTablet() ? styles.middle : styles.bottom]}>
        <View collapsable={false} style={[styles.shield, { height }]} />
      </View>
    </View>
  );
}

interface PanelProps {
  presence: Animated.Value;
  /** Only a panel that can be dragged takes touches. */
  drag?: Animated.Value;
  children: ReactNode;
}

function Panel({ presence, drag, children }: PanelProps): ReactElement {
  const styles = useLook(shellLook);
  const tablet = useIsTablet();
  const still = useReducedMotion();
  const { height } = useWindowDimensions();

  const movement = useMemo(() => {
    const travel = tablet ? TABLET_TRAVEL : height * 0.85;
    const slide = presence.interpolate({ inputRange: [0, 1], outputRange: [still ? 0 : travel, 0] });
    return {
      opacity: still || tablet ? presence : 1,
      transform: [{ translateY: drag ? Animated.add(slide, drag) : slide }],
    };
  }, [presence, drag, tablet, still, height]);

  return (
    <View style={[drag ? styles.layer : styles.fill, tablet ? styles.middle : styles.bottom]}>
      <Animated.View style={[styles.panel, tablet && styles.floating, movement]}>{children}</Animated.View>
    </View>
  );
}

const shellLook = ({ palette, radius, size, space }: Look) =>
  StyleSheet.create({
    fill: { flex: 1, outlineWidth: 0 },
    layer: { flex: 1, pointerEvents: 'box-none' },
    scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
    exit: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
    untouchable: { flex: 1, pointerEvents: 'none' },
    shield: { width: '100%' },
    bottom: { justifyContent: 'flex-end' },
    middle: { justifyContent: 'center', alignItems: 'center' },
    panel: {
      maxHeight: '85%',
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: palette.card,
    },
    floating: { width: size.sheetWidth, borderRadius: radius.sheet },
    grip: { alignItems: 'center', paddingTop: 10, paddingBottom: space.sm },
    handle: { width: 44, height: 5, borderRadius: radius.pill, backgroundColor: palette.tones.neutral.edge },
    content: { flexShrink: 1 },
  });
