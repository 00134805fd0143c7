import { useLayoutEffect, useSyncExternalStore } from 'react';

// The dock is drawn above every tab's screen, so a bar inside a screen has to ask it to step aside.
let covers = 0;
const listeners = new Set<() => void>();

function addCovers(count: number): void {
  covers += count;
  listeners.forEach((notify) => notify());
}

function subscribe(notify: () => void): () => void {
  listeners.add(notify);
  return () => listeners.delete(notify);
}

/** Hides the dock for as long as the caller is mounted. */
export function useDockCover(): void {
  useLayoutEffect(() => {
    addCovers(1);
    return () => addCovers(-1);
  }, []);
}

/** Whether another bar has taken the dock's place. */
export function useDockCovered(): boolean {
  return useSyncExternalStore(subscribe, () => covers > 0);
}
