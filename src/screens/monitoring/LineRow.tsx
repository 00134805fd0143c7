import { memo, type ReactElement } from 'react';

import { ReportRow } from '@/components/reports/ReportRow';
import { parentsCaption } from '@/features/ads/domain/parents.rules';
import { sourceCaption } from '@/features/monitoring/domain/captions.rules';
import type { Line } from '@/features/monitoring/domain/lines.rules';
import { isSwept } from '@/features/monitoring/domain/sweep.rules';
import { TermActions } from '@/screens/tuning/TermActions';

import { ChartButton } from './ChartButton';
import { ObjectRow, type RowProps } from './ObjectRow';
import { useOpen } from './useOpen';

export const LineRow = memo(function LineRow({ line, ...props }: RowProps & { line: Line }): ReactElement {
  const open = useOpen(line);
  const { reading, loading, selection } = props;
  const row = { title: line.name, metrics: line.metrics, loading, onPress: selection ? undefined : open };

  switch (line.kind) {
    case 'object': {
      if (line.object)
        return <ObjectRow {...props} object={line.object} metrics={line.metrics} onOpen={open} />;
      const place = isSwept(reading.scope) ? parentsCaption(line.ref, reading.holdings.objects) : undefined;
      return <ReportRow {...row} subtitle={place} />;
    }
    case 'term':
      return (
        <ReportRow
          {...row}
          subtitle={sourceCaption(line.row)}
          buttons={open && <ChartButton name={line.name} onPress={open} />}
          footer={<TermActions campaignId={line.campaignId} row={line.row} />}
        />
      );
    case 'searchMatch':
      return <ReportRow {...row} subtitle="Searches that Apple matched without a keyword" />;
    case 'deleted':
      return <ReportRow {...row} subtitle="Their spend still counts in the totals" />;
  }
});
