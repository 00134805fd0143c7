import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionTile } from '@/components/inputs/ActionTile';
import type { StackParams } from '@/navigation/routes.types';

/** Viewing negatives is free and works offline, so this tile has no gate. */
export function NegativesTile({ campaignId, adGroupId }: StackParams['Negatives']): ReactElement {
  const navigation = useNavigation();
  return (
    <ActionTile
      icon="ban-outline"
      label="Negatives"
      onPress={() => navigation.navigate('Negatives', { campaignId, adGroupId })}
    />
  );
}
