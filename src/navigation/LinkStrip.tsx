import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useAppSelector } from '@/bootstrap/store.hooks';
import type { RootState } from '@/bootstrap/store.types';
import { OfflineStrip } from '@/components/feedback/OfflineStrip';
import { formatMoment } from '@/core/format/dates';
import { selectHoldUntil, selectReachable } from '@/features/account/application/account.selectors';
import { selectNow, selectShownAge } from '@/features/monitoring/application/spend.selectors';

function selectOfflineText(state: RootState): string | null {
  if (selectReachable(state)) return null;
  const age = selectShownAge(state);
  return age === null ? 'Offline' : `Offline · Last updated ${formatMoment(age, selectNow(state))}`;
}

function useCountdownText(until: number | null): string | null {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    if (until === null) return;
    const tick = (): void => setSeconds(Math.ceil((until - Date.now()) / 1000));
    const timer = setInterval(tick, 250);
    return () => clearInterval(timer);
  }, [until]);
  return until !== null && seconds > 0 ? `Apple’s rate limit · Trying again in ${seconds} s` : null;
}

/** The one strip above every screen: offline, or waiting out a rate limit. */
export function LinkStrip({ children }: { children: ReactNode }): ReactElement {
  const offline = useAppSelector(selectOfflineText);
  const countdown = useCountdownText(useAppSelector(selectHoldUntil));
  return (
    <OfflineStrip text={offline ?? countdown} icon={offline ? undefined : 'hourglass-outline'}>
      {children}
    </OfflineStrip>
  );
}
