import { lruMemoize } from '@reduxjs/toolkit';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Line } from '@/features/monitoring/domain/lines.rules';
import { lineSources, linesOf, type Reading } from '@/features/monitoring/domain/reading.rules';
import { WAVE_SIZE } from '@/features/monitoring/domain/sweep.rules';

import type { ScopeView } from './useScope';

function haveSameLines(a: Reading, b: Reading): boolean {
  return a === b || shallowEqual(lineSources(a), lineSources(b));
}

/** A screen's list. Thousands of rows are not joined and sorted again when some other report arrives. */
export function useLines(reading: Reading): Line[] {
  const [latestLines] = useState(() => lruMemoize(linesOf, haveSameLines));
  return latestLines(reading);
}

/** Past a sweep's first wave, its list follows each wave's objects, and not every campaign's report. */
export function useSweptLines({ reading, standing }: ScopeView): Line[] {
  const [listed, setListed] = useState(reading);
  const midWave =
    standing.loading &&
    standing.coverage.loaded > WAVE_SIZE &&
    listed.period === reading.period &&
    listed.day === reading.day &&
    listed.holdings.objects === reading.holdings.objects;
  if (!midWave && listed !== reading) setListed(reading);
  return useLines(midWave ? listed : reading);
}
