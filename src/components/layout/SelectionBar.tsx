import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/inputs/Button';
import { useLargeText } from '@/hooks/useLargeText';
import { space } from '@/theme/scales';

import { BAR_HEIGHT, FloatingBar } from './FloatingBar';
import { useDockCover } from './useDockCover';

interface SelectionBarProps {
  onDone: () => void;
  /** Each action shows only when it has a handler. */
  onPause?: () => void;
  onResume?: () => void;
  /** Dims both actions, as when nothing is selected or the app is offline. */
  disabled?: boolean;
}

/** Done, "Pause selected" and "Resume selected". Mount it last in a `Screen`: the dock hides by itself. */
export function SelectionBar({ onDone, onPause, onResume, disabled }: SelectionBarProps): ReactElement {
  useDockCover();
  const compact = useLargeText() || Boolean(onPause && onResume);
  const action = { compact, disabled, inBar: true, style: styles.action };
  return (
    <FloatingBar>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label="Done"
          inBar
          compact={compact}
          onPress={onDone}
          style={styles.done}
        />
        {onResume && (
          <Button variant={onPause && 'secondary'} label="Resume selected" onPress={onResume} {...action} />
        )}
        {onPause && <Button label="Pause selected" onPress={onPause} {...action} />}
      </View>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  buttons: { minHeight: BAR_HEIGHT, flexDirection: 'row', gap: space.sm, padding: space.sm },
  done: { flexGrow: 1 },
  action: { flexGrow: 2, flexShrink: 1 },
});
