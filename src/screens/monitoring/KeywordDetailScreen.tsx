import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes.types';

import { DetailScreen } from './DetailScreen';
import { SEARCH_TERMS } from './termList';
import { useScope } from './useScope';

export function KeywordDetailScreen({ route }: ScreenProps<'KeywordDetail'>): ReactElement {
  const { campaignId, adGroupId, keywordId } = route.params;
  const view = useScope({ of: 'keyword', campaignId, adGroupId, keywordId });
  const subject = { level: 'keyword', id: keywordId, campaignId } as const;
  return <DetailScreen view={view} subject={subject} list={SEARCH_TERMS} />;
}
