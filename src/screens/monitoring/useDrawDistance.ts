import { useEffect, useState } from 'react';

/** FlashList's default on a phone. In a browser it would build twice as far past the screen. */
const USUAL_DISTANCE = 250;
/** Long enough for the screen to be drawn, and too short for a finger to start scrolling it. */
const HEAD_START_MS = 150;

/** How far past the screen a list builds its rows. The first rows in view do not wait for those. */
export function useDrawDistance(hasRows: boolean): number {
  const [distance, setDistance] = useState(0);
  useEffect(() => {
    if (!hasRows) return undefined;
    const timer = setTimeout(() => setDistance(USUAL_DISTANCE), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [hasRows]);
  return distance;
}
