import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion as useReducedMotionAtLaunch } from 'react-native-reanimated';

let changedTo: boolean | undefined;

function subscribe(notify: () => void): () => void {
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => {
    changedTo = reduced;
    notify();
  });
  return () => subscription.remove();
}

/** Whether Reduce Motion is on, in which case only fades remain. Known from the first render. */
export function useReducedMotion(): boolean {
  const atLaunch = useReducedMotionAtLaunch();
  return useSyncExternalStore(subscribe, () => changedTo ?? atLaunch);
}
