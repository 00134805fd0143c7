import type { Status } from '@/features/ads/domain/object.types';
import type { MetricName } from '@/features/ads/domain/report.types';
import { foldForSearch } from '@/features/ads/domain/text.rules';

import { objectOf, type Line } from './lines.rules';

export interface Arrangement {
  /** Null while the search field is closed. */
  search: string | null;
  sortBy: MetricName | 'name';
  descending: boolean;
  status: Status | 'ALL';
}

export const BY_SPEND: Arrangement = { search: null, sortBy: 'spend', descending: true, status: 'ALL' };

interface SortKey {
  line: Line;
  /** Values come first, then "—", then rows with no figures, then what was deleted. */
  tier: number;
  /** Two currencies have no order, so money sorts within each. */
  currency: string;
  value: number | string;
  name: string;
}

function sortKey(line: Line, sortBy: Arrangement['sortBy']): SortKey {
  const name = foldForSearch(line.name);
  const figure = sortBy === 'name' ? name : line.metrics?.[sortBy];
  if (line.kind === 'deleted') return { line, name, tier: 3, currency: line.key, value: 0 };
  if (figure === undefined) return { line, name, tier: 2, currency: '', value: 0 };
  if (figure === null) return { line, name, tier: 1, currency: '', value: 0 };
  if (typeof figure !== 'object') return { line, name, tier: 0, currency: '', value: figure };
  return { line, name, tier: 0, currency: figure.currency, value: Number(figure.amount) };
}

function compare<Value>(a: Value, b: Value): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

export function sortLines(
  lines: readonly Line[],
  sortBy: Arrangement['sortBy'],
  descending: boolean,
): Line[] {
  const direction = descending ? -1 : 1;
  return lines
    .map((line) => sortKey(line, sortBy))
    .sort(
      (a, b) =>
        a.tier - b.tier ||
        compare(a.currency, b.currency) ||
        direction * compare(a.value, b.value) ||
        compare(a.name, b.name) ||
        compare(a.line.key, b.line.key),
    )
    .map(({ line }) => line);
}

export function filterLines(
  lines: readonly Line[],
  search: string,
  status: Arrangement['status'],
): readonly Line[] {
  const sought = foldForSearch(search);
  if (!sought && status === 'ALL') return lines;
  return lines.filter(
    (line) =>
      (status === 'ALL' || objectOf(line)?.status === status) && foldForSearch(line.name).includes(sought),
  );
}

/** The lines in an earlier order, so that nothing moves under a finger. New ones go last. */
export function keepOrder(lines: readonly Line[], earlier: readonly Line[]): readonly Line[] {
  if (lines === earlier) return lines;
  const byKey = new Map(lines.map((line) => [line.key, line]));
  const placed = new Set(earlier.map((line) => line.key));
  return [
    ...earlier.flatMap((line) => byKey.get(line.key) ?? []),
    ...lines.filter((line) => !placed.has(line.key)),
  ];
}
