import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { selectReachable } from '@/features/account/application/account.selectors';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';
import type { Org } from '@/features/ads/domain/org.types';
import { selectReading, selectStanding } from '@/features/monitoring/application/reading.selectors';
import { selectPeriod } from '@/features/monitoring/application/spend.selectors';
import { refreshAsked, scopeLeft, scopeShown } from '@/features/monitoring/application/view.slice';
import type { Reading } from '@/features/monitoring/domain/reading.rules';
import type { Scope } from '@/features/monitoring/domain/scope.types';
import type { Standing } from '@/features/monitoring/domain/standing.rules';

export interface ScopeView {
  org: Org;
  reading: Reading;
  standing: Standing;
  reachable: boolean;
  refreshing: boolean;
  refresh: () => void;
}

/** What a screen is about. While the screen has the focus, the store keeps it loaded. */
export function useScope(wanted: Scope): ScopeView {
  const [scope, setScope] = useState(wanted);
  if (!shallowEqual(scope, wanted)) setScope(wanted);

  const dispatch = useAppDispatch();
  const screenKey = useRoute().key;
  useFocusEffect(
    useCallback(() => {
      dispatch(scopeShown({ screenKey, scope }));
      return () => void dispatch(scopeLeft(screenKey));
    }, [dispatch, screenKey, scope]),
  );

  const org = useActiveOrg();
  const reading = useAppSelector((state) => selectReading(state, org.orgId, scope, selectPeriod(state)));
  return {
    org,
    reading,
    standing: useAppSelector((state) => selectStanding(state, org.orgId, reading), sameContent),
    reachable: useAppSelector(selectReachable),
    refreshing: useAppSelector((state) => state.monitoring.view.stage === 'refreshing'),
    refresh: () => void dispatch(refreshAsked()),
  };
}

/** A standing is a few plain values, worked out again at every request of any screen. */
function sameContent(a: Standing, b: Standing): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}
