import type { ReactElement } from 'react';

import { Badge } from '@/components/feedback/Badge';
import { Notice } from '@/components/feedback/Notice';
import { parentsCaption } from '@/features/ads/domain/parents.rules';
import { sourceCaption } from '@/features/monitoring/domain/captions.rules';
import { termName } from '@/features/monitoring/domain/lines.rules';
import { knownTerm } from '@/features/monitoring/domain/reading.rules';
import type { ScreenProps } from '@/navigation/routes.types';
import { TermActions } from '@/screens/tuning/TermActions';

import { ReportScreen } from './ReportScreen';
import { SummaryCard } from './SummaryCard';
import { useScope } from './useScope';

export function SearchTermDetailScreen({ route: { params } }: ScreenProps<'SearchTermDetail'>): ReactElement {
  const view = useScope({ of: 'term', ...params });
  const { holdings } = view.reading;
  const row = knownTerm(holdings, params.campaignId, params.termKey);
  const parents = parentsCaption(params, holdings.objects);
  const header = row
    ? {
        title: termName(row),
        subtitle: `${sourceCaption(row)}\n${parents}`,
        badge: <Badge tone="neutral" label="Search term" />,
      }
    : { title: 'Search term', subtitle: parents };
  return (
    <ReportScreen view={view} header={header}>
      <SummaryCard view={view} />
      {row && <TermActions campaignId={params.campaignId} row={row} />}
      {row?.name === null && (
        <Notice
          tone="neutral"
          text="Apple withholds terms with few impressions, and reports their figures together."
        />
      )}
    </ReportScreen>
  );
}
