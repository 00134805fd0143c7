import { useMemo, useState, type ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { FilterChips } from '@/components/inputs/FilterChips';
import { formatNumber } from '@/core/format/numbers';
import { coverageCaption } from '@/features/monitoring/domain/captions.rules';
import { findingLines } from '@/features/monitoring/domain/findings.rules';
import { countListed, objectOf } from '@/features/monitoring/domain/lines.rules';
import type { ScreenProps } from '@/navigation/routes.types';

import { ReportScreen, type ListProps } from './ReportScreen';
import { SweepProgress } from './SweepProgress';
import { useSweptLines } from './useLines';
import { useScope } from './useScope';

const FILTERS = ['All', 'Needs attention', 'Paused'] as const;
type Filter = (typeof FILTERS)[number];

const EMPTY: Record<Filter, ListProps['empty']> = {
  All: {
    icon: 'key-outline',
    title: 'No keywords had activity in this period',
    detail: 'Idle ones are in their ad groups.',
  },
  'Needs attention': {
    icon: 'search-outline',
    title: 'No keywords are flagged in the campaigns checked',
  },
  Paused: { icon: 'pause-circle-outline', title: 'No paused keywords had activity in this period' },
};

/** Every keyword with activity in the period, across the account. */
export function AllKeywordsScreen({ navigation }: ScreenProps<'AllKeywords'>): ReactElement {
  const view = useScope({ of: 'allKeywords' });
  const { reading, standing } = view;
  const { findings } = view.attention;
  const coverage = coverageCaption(view.attention);
  const [filter, setFilter] = useState<Filter>('All');

  const all = useSweptLines(view);
  const paused = useMemo(() => all.filter((line) => objectOf(line)?.status === 'PAUSED'), [all]);
  const flagged = useMemo(
    () =>
      findingLines(
        reading,
        findings.filter(({ object }) => object.level === 'keyword'),
      ),
    [reading, findings],
  );
  const lines = { All: all, 'Needs attention': flagged, Paused: paused };

  return (
    <ReportScreen
      view={view}
      header={{ title: 'All keywords', subtitle: `With activity, across ${view.org.name}` }}
      list={{
        lines: lines[filter],
        noun: 'keyword',
        level: 'keyword',
        empty: EMPTY[filter],
        filter: { name: filter, clear: () => setFilter('All') },
        footnote: 'Search Match spend belongs to no keyword. Each ad group shows its own.',
      }}
    >
      <FilterChips
        label="Show"
        options={FILTERS.map((value) => ({
          value,
          label: `${value} ${formatNumber(countListed(lines[value]))}`,
        }))}
        value={filter}
        onChange={setFilter}
      />
      <SweepProgress standing={standing} />
      {filter === 'Needs attention' && coverage && !standing.loading && (
        <Notice tone="neutral" text={coverage} onPress={() => navigation.navigate('Attention')} />
      )}
    </ReportScreen>
  );
}
