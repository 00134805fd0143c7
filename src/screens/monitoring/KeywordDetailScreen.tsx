import { useState, type ReactElement } from 'react';

import { ActionTile } from '@/components/inputs/ActionTile';
import { campaignRef } from '@/features/ads/domain/object.rules';
import type { ScreenProps } from '@/navigation/routes.types';
import { BidSheet } from '@/screens/tuning/BidSheet';

import { DetailScreen } from './DetailScreen';
import { SEARCH_TERMS } from './termList';
import { useScope } from './useScope';

export function KeywordDetailScreen({ route }: ScreenProps<'KeywordDetail'>): ReactElement {
  const { campaignId, adGroupId, keywordId } = route.params;
  const view = useScope({ of: 'keyword', campaignId, adGroupId, keywordId });
  const [bidding, setBidding] = useState(false);

  const { objects } = view.reading.holdings;
  const subject = { level: 'keyword', id: keywordId, campaignId } as const;
  const keyword = objects.find(subject);
  const tiles = objects.find(campaignRef(campaignId))?.bidStrategy === 'MANUAL' && (
    <ActionTile icon="options-outline" label="Adjust bid" onPress={() => setBidding(true)} />
  );
  return (
    <>
      <DetailScreen view={view} subject={subject} list={SEARCH_TERMS} tiles={tiles} />
      {bidding && keyword && <BidSheet keyword={keyword} onClose={() => setBidding(false)} />}
    </>
  );
}
