import type { ReactElement } from 'react';

import { campaignRef } from '@/features/ads/domain/object.rules';
import type { ScreenProps } from '@/navigation/routes.types';
import { EditTile } from '@/screens/tuning/EditTile';
import { NegativesTile } from '@/screens/tuning/NegativesTile';

import { DetailScreen } from './DetailScreen';
import { useScope } from './useScope';

const AD_GROUPS = {
  noun: 'ad group',
  level: 'adGroup',
  empty: {
    icon: 'albums-outline',
    title: 'No ad groups',
    detail: 'Add one in Apple Ads, so that this campaign can run.',
  },
} as const;

export function CampaignDetailScreen({ route }: ScreenProps<'CampaignDetail'>): ReactElement {
  const { campaignId } = route.params;
  const view = useScope({ of: 'campaign', campaignId });
  const tiles = (
    <>
      <EditTile campaignId={campaignId} />
      <NegativesTile campaignId={campaignId} />
    </>
  );
  return <DetailScreen view={view} subject={campaignRef(campaignId)} list={AD_GROUPS} tiles={tiles} />;
}
