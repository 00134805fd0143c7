import { useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/inputs/IconButton';
import { InnerHeader } from '@/components/layout/InnerHeader';
import { Screen } from '@/components/layout/Screen';
import { SectionedList } from '@/components/layout/SectionedList';
import { parentsCaption } from '@/features/ads/domain/parents.rules';
import { useGate } from '@/features/changes/application/useGate';
import { negativeSections } from '@/features/tuning/domain/negatives.rules';
import type { ScreenProps } from '@/navigation/routes.types';
import { Absence, LoadNotice } from '@/screens/monitoring/LoadState';
import { useScope } from '@/screens/monitoring/useScope';

import { AddNegativeSheet } from './AddNegativeSheet';
import { NegativeRow } from './NegativeRow';

export function NegativesScreen({ navigation, route }: ScreenProps<'Negatives'>): ReactElement {
  const { campaignId, adGroupId } = route.params;
  const view = useScope({ of: 'negatives', campaignId });
  const { objects } = view.reading.holdings;
  const negatives = objects.list({ level: 'negative', campaignId });
  const rows = useMemo(() => negativeSections(negatives, adGroupId), [negatives, adGroupId]);
  const [adding, setAdding] = useState(false);
  const add = useGate('addNegative', () => setAdding(true));

  const header = (
    <InnerHeader
      title="Negatives"
      subtitle={parentsCaption(route.params, objects)}
      onBack={navigation.goBack}
      right={
        <>
          <IconButton icon="refresh-outline" label="Refresh" busy={view.refreshing} onPress={view.refresh} />
          <IconButton outlined icon="add" tone="accent" label="Add negative keyword" {...add} />
        </>
      }
    />
  );

  return (
    <Screen header={header}>
      <SectionedList
        rows={rows}
        renderRow={(negative) => <NegativeRow negative={negative} />}
        refreshing={view.refreshing}
        onRefresh={view.refresh}
        header={rows.length > 0 && <LoadNotice view={view} />}
        empty={
          <Absence view={view}>
            <LoadNotice view={view} />
            <EmptyState
              icon="ban-outline"
              title="No negative keywords yet"
              detail="Add one here, or exclude a search term, to keep your ads out of that search."
            />
          </Absence>
        }
      />
      {adding && (
        <AddNegativeSheet
          title="New negative keyword"
          term={{ campaignId, adGroupId, text: '' }}
          level={adGroupId === undefined ? 'campaign' : 'adGroup'}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
