import type { ReactElement } from 'react';

import { parentsCaption } from '@/features/ads/domain/parents.rules';
import type { ScreenProps } from '@/navigation/routes.types';

import { ReportScreen } from './ReportScreen';
import { SEARCH_TERMS } from './termList';
import { useLines } from './useLines';
import { useScope } from './useScope';

export function SearchTermsScreen({ route: { params } }: ScreenProps<'SearchTerms'>): ReactElement {
  const view = useScope({ of: 'terms', ...params });
  const lines = useLines(view.reading);
  const header = {
    title: params.searchMatchOnly ? 'Search Match terms' : 'Search terms',
    subtitle: parentsCaption(params, view.reading.holdings.objects),
  };
  return <ReportScreen view={view} header={header} list={{ ...SEARCH_TERMS, lines }} />;
}
