import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Button } from '@/components/inputs/Button';
import { AppText } from '@/components/layout/AppText';
import { searchForChart } from '@/features/monitoring/application/parts.thunks';
import type { ChartPart } from '@/features/monitoring/domain/holdings.types';
import { isRowChart } from '@/features/monitoring/domain/plan.rules';
import type { Summary } from '@/features/monitoring/domain/totals.rules';

import type { ScopeView } from './useScope';

interface NoChartProps {
  view: ScopeView;
  summary: Summary;
}

function reasonOf({ view, summary }: NoChartProps): string {
  if (!summary.source) return 'Apple has no hourly figures for search terms. Choose 7d or 30d for a chart.';
  if (!view.reachable) return 'The chart will load once Apple can be reached.';
  if (summary.missed) return 'This chart is elsewhere in a long report.';
  const failure = view.standing.chartFailure;
  if (view.reading.period === 'TODAY' && failure?.status === 400) return 'Apple gave no hours for today.';
  return `The chart could not be loaded. ${failure?.message ?? ''}`.trim();
}

/** Stands in for a chart, with the reason. One row's chart can be looked for through its whole report. */
export function NoChart({ view, summary }: NoChartProps): ReactElement {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);
  const search = useRef<AbortController>(null);
  useEffect(() => () => search.current?.abort(), []);

  async function lookFor(part: ChartPart): Promise<void> {
    search.current = new AbortController();
    await dispatch(searchForChart(view.org.orgId, part, search.current.signal, setProgress));
    setProgress(null);
  }

  const { source, metrics } = summary;
  const searchable = source !== null && isRowChart(source) && metrics && view.reachable;
  const text = progress
    ? `Reading page ${progress.done + 1} of ${progress.total}`
    : reasonOf({ view, summary });
  return (
    <>
      <AppText centered muted variant="detail">
        {text}
      </AppText>
      {progress && <ProgressBar label={text} {...progress} />}
      {(searchable || view.standing.chartFailure) && !progress && (
        <Button
          compact
          variant="secondary"
          label="Load chart"
          onPress={searchable ? () => void lookFor(source) : view.retry}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
