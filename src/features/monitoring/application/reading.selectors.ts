import { weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@/bootstrap/store.types';
import type { Failure } from '@/core/api/failure';
import { selectReachable } from '@/features/account/application/account.selectors';
import type { Period } from '@/features/ads/domain/period.types';

import { ATTENTION_PERIOD } from '../domain/attention.rules';
import { entryIds } from '../domain/cache.rules';
import { findAttention, type Attention } from '../domain/findings.rules';
import type { Part } from '../domain/holdings.types';
import { readingOf, type Reading } from '../domain/reading.rules';
import type { Scope } from '../domain/scope.types';
import { standingOf, type Attempt, type Standing } from '../domain/standing.rules';
import { selectHoldings } from './holdings.selectors';
import { readPart } from './parts.api';

const sameReading = weakMapMemoize(readingOf);
const sameAttention = weakMapMemoize(findAttention);

/** The result stays the same for as long as `scope` is the same object and nothing new is held. */
export function selectReading(state: RootState, orgId: number, scope: Scope, period: Period): Reading {
  return sameReading(
    selectHoldings(state, orgId),
    scope,
    scope.of === 'attention' ? ATTENTION_PERIOD : period,
    selectReachable(state),
  );
}

const sameStanding = weakMapMemoize(
  (
    reading: Reading,
    reads: RootState['reads'],
    unopened: object,
    orgId: number,
    reachable: boolean,
  ): Standing => {
    const attemptOf = (part: Part): Attempt => {
      const read = readPart.select({ orgId, part, today: reading.holdings.today })({ reads });
      // Offline has its own banner, and nobody was waiting for a guess.
      const failed = read.isError && reachable && read.originalArgs.lane !== 'guess';
      return {
        underWay: read.isLoading || entryIds(orgId, part).some((id) => id in unopened),
        failure: failed ? (read.error as Failure) : undefined,
      };
    };
    return standingOf(reading, attemptOf, reachable);
  },
);

export function selectStanding(state: RootState, orgId: number, reading: Reading): Standing {
  return sameStanding(reading, state.reads, state.monitoring.cache.unopened, orgId, selectReachable(state));
}

export function selectAttention(state: RootState, orgId: number): Attention {
  return sameAttention(selectHoldings(state, orgId));
}
