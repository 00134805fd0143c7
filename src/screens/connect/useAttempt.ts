import { useCallback, useRef, useState } from 'react';

import { failureOf, type Failure } from '@/core/api/failure';

export interface Attempt {
  busy: boolean;
  failure: Failure | null;
  /** Does nothing while an earlier task is still running. */
  run: (task: () => Promise<unknown>) => void;
}

/** One call at a time on behalf of a button, with why the last one failed. */
export function useAttempt(): Attempt {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const running = useRef(false);

  const run = useCallback((task: () => Promise<unknown>) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    // Signing holds the JavaScript thread for a moment, so the spinner is drawn first.
    requestAnimationFrame(() => {
      task()
        .catch((error: unknown) => setFailure(failureOf(error)))
        .finally(() => {
          running.current = false;
          setBusy(false);
        });
    });
  }, []);

  return { busy, failure, run };
}
