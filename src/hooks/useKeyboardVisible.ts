import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS gives notice before the keyboard moves.
const moment = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Whether the on-screen keyboard is up. */
export function useKeyboardVisible(): boolean {
  const [visible, setVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${moment}Show`, () => setVisible(true)),
      Keyboard.addListener(`keyboard${moment}Hide`, () => setVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return visible;
}
