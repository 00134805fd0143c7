import { useMemo, useState } from 'react';

import {
  filterLines,
  keepOrder,
  sortLines,
  type Arrangement,
} from '@/features/monitoring/domain/arrange.rules';
import type { Line } from '@/features/monitoring/domain/lines.rules';

interface Steadiness {
  /** While set, new figures do not move rows. */
  still: boolean;
  /** Names what the user chose to look at. When it changes the rows are sorted afresh, still or not. */
  choice: string;
}

export function useArrangedLines(
  lines: readonly Line[],
  { search, status, sortBy, descending }: Arrangement,
  { still, choice }: Steadiness,
): readonly Line[] {
  const sorted = useMemo(() => sortLines(lines, sortBy, descending), [lines, sortBy, descending]);

  // An order made before the figures came is not worth holding.
  const hasFigures = lines.some(({ kind, metrics }) => metrics && kind !== 'searchMatch');
  const order = `${choice}:${sortBy}:${descending}:${hasFigures}`;
  const [held, setHeld] = useState<{ order: string; lines: readonly Line[] } | null>(null);
  const steady = useMemo(
    () => (still && held?.order === order ? keepOrder(sorted, held.lines) : sorted),
    [still, held, order, sorted],
  );
  if (!still && held) setHeld(null);
  if (still && (held?.order !== order || held.lines.length !== steady.length))
    setHeld({ order, lines: steady });

  return useMemo(() => filterLines(steady, search ?? '', status), [steady, search, status]);
}
