import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { IconButton } from '@/components/inputs/IconButton';
import { ReportRow } from '@/components/reports/ReportRow';
import { sourceCaption } from '@/features/monitoring/domain/captions.rules';
import type { Line } from '@/features/monitoring/domain/lines.rules';
import { TermActions } from '@/screens/tuning/TermActions';

import { NamedRow, ObjectRow, type RowProps } from './ObjectRow';

export const LineRow = memo(function LineRow({ line, ...props }: RowProps & { line: Line }): ReactElement {
  const { navigate } = useNavigation();
  const figures = { title: line.name, metrics: line.metrics, loading: props.loading };

  switch (line.kind) {
    case 'object':
      return line.object ? (
        <ObjectRow line={line} object={line.object} {...props} />
      ) : (
        <NamedRow line={line} {...props} />
      );
    case 'term': {
      const { campaignId, adGroupId, row } = line;
      const open = (): void => navigate('SearchTermDetail', { campaignId, adGroupId, termKey: row.key });
      return (
        <ReportRow
          {...figures}
          subtitle={sourceCaption(row)}
          onPress={open}
          footer={<TermActions campaignId={campaignId} row={row} />}
          buttons={
            <IconButton outlined icon="analytics-outline" label={`Chart of ${line.name}`} onPress={open} />
          }
        />
      );
    }
    case 'searchMatch': {
      const { campaignId, adGroupId } = line;
      const open = (): void => navigate('SearchTerms', { campaignId, adGroupId, searchMatchOnly: true });
      return (
        <ReportRow {...figures} subtitle="Searches that Apple matched without a keyword" onPress={open} />
      );
    }
    case 'deleted':
      return <ReportRow {...figures} subtitle="Their spend still counts in the totals" />;
  }
});
