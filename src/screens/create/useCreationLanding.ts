import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useStore } from 'react-redux';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import { onAction } from '@/bootstrap/store.listeners';
import type { RootState } from '@/bootstrap/store.types';
import { selectActiveOrg } from '@/features/account/application/account.selectors';
import { creationFinished } from '@/features/changes/application/creationRun.thunks';
import { selectProposal } from '@/features/changes/application/proposal.selectors';

/** Opens a campaign once it is finished, for a user who is still watching its sheet or the Create tab. */
export function useCreationLanding(): void {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const root = useContext(NavigationContainerRefContext);

  useEffect(
    () =>
      dispatch(
        onAction(creationFinished.match, ({ payload: { id, orgId, campaignId } }) => {
          const state = store.getState();
          if (!root || selectActiveOrg(state)?.orgId !== orgId) return;
          const onCreateTab = root.getCurrentRoute()?.name === 'Create';
          // Back then leads to the list that holds the campaign, and not to an empty wizard.
          if (onCreateTab) root.navigate('Tabs', { screen: 'Campaigns' });
          if (onCreateTab || selectProposal(state, id)) root.navigate('CampaignDetail', { campaignId });
        }),
      ),
    [dispatch, root, store],
  );
}
