import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import type { RootState } from '@/bootstrap/store.types';
import { selectReachable } from '@/features/account/application/account.selectors';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';
import type { Org } from '@/features/ads/domain/org.types';
import {
  selectAttention,
  selectReading,
  selectStanding,
} from '@/features/monitoring/application/reading.selectors';
import { selectPeriod } from '@/features/monitoring/application/spend.selectors';
import {
  catchUpAsked,
  refreshAsked,
  scopeLeft,
  scopeShown,
} from '@/features/monitoring/application/view.slice';
import type { Attention } from '@/features/monitoring/domain/findings.rules';
import type { Reading } from '@/features/monitoring/domain/reading.rules';
import type { Scope } from '@/features/monitoring/domain/scope.types';
import type { Standing } from '@/features/monitoring/domain/standing.rules';

interface Snapshot {
  org: Org;
  reading: Reading;
  standing: Standing;
  attention: Attention;
  reachable: boolean;
  refreshing: boolean;
  revision: number;
}

export interface ScopeView extends Snapshot {
  refresh: () => void;
  /** Reads only what failed or is missing. */
  retry: () => void;
}

function selectSnapshot(state: RootState, org: Org, scope: Scope): Snapshot {
  const { stage, revision } = state.monitoring.view;
  const reading = selectReading(state, org.orgId, scope, selectPeriod(state));
  return {
    org,
    reading,
    standing: selectStanding(state, org.orgId, reading),
    attention: selectAttention(state, org.orgId),
    reachable: selectReachable(state),
    refreshing: stage === 'refreshing',
    revision,
  };
}

/** A standing is a few plain values, worked out again at every request of any screen. */
function showSame(a: Snapshot, b: Snapshot): boolean {
  const rest = ({ standing, reachable, refreshing }: Snapshot): string =>
    JSON.stringify([standing, reachable, refreshing]);
  return a.reading === b.reading && rest(a) === rest(b);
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
  const navigation = useNavigation();
  const snapshot = useAppSelector(
    (state) => selectSnapshot(state, org, scope),
    // A covered screen would slow the one on top, so it catches up when it has the focus again.
    (a, b) => a.org === b.org && (showSame(a, b) || (!navigation.isFocused() && a.revision === b.revision)),
  );
  return {
    ...snapshot,
    refresh: () => void dispatch(refreshAsked()),
    retry: () => void dispatch(catchUpAsked()),
  };
}
