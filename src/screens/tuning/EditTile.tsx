import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionTile } from '@/components/inputs/ActionTile';
import { useGate } from '@/features/changes/application/useGate';

/** Opens the edit form of the ad group or, without one, of the campaign. */
export function EditTile({
  campaignId,
  adGroupId,
}: {
  campaignId: number;
  adGroupId?: number;
}): ReactElement {
  const navigation = useNavigation();
  const gate = useGate('edit', () => {
    if (adGroupId === undefined) navigation.navigate('EditCampaign', { campaignId });
    else navigation.navigate('EditAdGroup', { campaignId, adGroupId });
  });
  return <ActionTile icon="create-outline" label="Edit" {...gate} />;
}
