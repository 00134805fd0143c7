import { useEffect, useState } from 'react';

const TICK_MS = 10_000;

/** Keeps up with the clock, so that a form left open over midnight counts from the new day. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
