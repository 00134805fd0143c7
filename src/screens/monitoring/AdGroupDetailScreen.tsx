import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { ActionTile } from '@/components/inputs/ActionTile';
import { adGroupRef, campaignRef, hasKeywords, placementsLabel } from '@/features/ads/domain/object.rules';
import type { ScreenProps } from '@/navigation/routes.types';
import { EditTile } from '@/screens/tuning/EditTile';
import { NegativesTile } from '@/screens/tuning/NegativesTile';

import { DetailScreen } from './DetailScreen';
import { useScope } from './useScope';

const KEYWORDS = {
  noun: 'keyword',
  level: 'keyword',
  empty: {
    icon: 'key-outline',
    title: 'No keywords',
    detail: 'Turn on Search Match under Edit, or add keywords in Apple Ads.',
  },
} as const;

export function AdGroupDetailScreen({ route, navigation }: ScreenProps<'AdGroupDetail'>): ReactElement {
  const { campaignId, adGroupId } = route.params;
  const view = useScope({ of: 'adGroup', campaignId, adGroupId });
  const campaign = view.reading.holdings.objects.find(campaignRef(campaignId));
  const keywordless = campaign && !hasKeywords(campaign);

  const tiles = (
    <>
      <EditTile {...route.params} />
      {!keywordless && <NegativesTile {...route.params} />}
      {!keywordless && (
        <ActionTile
          icon="search-outline"
          label="Search terms"
          onPress={() => navigation.navigate('SearchTerms', { campaignId, adGroupId })}
        />
      )}
    </>
  );
  return (
    <DetailScreen
      view={view}
      subject={adGroupRef(campaignId, adGroupId)}
      list={keywordless ? undefined : KEYWORDS}
      tiles={tiles}
    >
      {keywordless && (
        <Notice
          tone="neutral"
          text={`${placementsLabel(campaign.placements)} ads have no keywords or search terms.`}
        />
      )}
    </DetailScreen>
  );
}
