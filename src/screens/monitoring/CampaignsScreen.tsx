import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import { ActionRow, ActionTile } from '@/components/inputs/ActionTile';
import { proposePauseAll } from '@/features/changes/application/pauseAll.thunks';
import { useGate } from '@/features/changes/application/useGate';

import { NoticeLine } from './NoticeLine';
import { ReportScreen, type ListProps } from './ReportScreen';
import { TotalCard } from './TotalCard';
import { useLines } from './useLines';
import { useScope } from './useScope';

/** The morning check: what was spent, whether anything is wrong, and the way to stop it all. */
export function CampaignsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { navigate } = useNavigation();
  const view = useScope({ of: 'account' });
  const create = useGate('createCampaign', () => navigate('Tabs', { screen: 'Create' }));
  const pauseAll = useGate('status', () => dispatch(proposePauseAll()));
  const list: ListProps = {
    lines: useLines(view.reading),
    noun: 'campaign',
    level: 'campaign',
    empty: {
      icon: 'megaphone-outline',
      title: 'No campaigns yet',
      detail: 'Create one to show your app in App Store search results.',
      action: { label: 'Create', ...create },
    },
  };
  const blank = list.lines.length === 0 && !view.standing.lacking;

  return (
    <ReportScreen key={view.org.orgId} view={view} list={list}>
      {!blank && <TotalCard view={view} />}
      <ActionRow>
        <ActionTile icon="key-outline" label="All keywords" onPress={() => navigate('AllKeywords')} />
        <ActionTile icon="time-outline" label="Activity" onPress={() => navigate('Activity')} />
        <ActionTile icon="pause-circle-outline" label="Pause all" {...pauseAll} />
      </ActionRow>
      <NoticeLine view={view} />
    </ReportScreen>
  );
}
