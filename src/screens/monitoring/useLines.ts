import { lruMemoize } from '@reduxjs/toolkit';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Line } from '@/features/monitoring/domain/lines.rules';
import { lineSources, linesOf, type Reading } from '@/features/monitoring/domain/reading.rules';

function haveSameLines(a: Reading, b: Reading): boolean {
  return a === b || shallowEqual(lineSources(a), lineSources(b));
}

/** A screen's list. Thousands of rows are not joined and sorted again when some other report arrives. */
export function useLines(reading: Reading): Line[] {
  const [latestLines] = useState(() => lruMemoize(linesOf, haveSameLines));
  return latestLines(reading);
}
