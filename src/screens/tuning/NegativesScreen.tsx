import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/inputs/IconButton';
import { InnerHeader } from '@/components/layout/InnerHeader';
import { ListCell } from '@/components/layout/ListCell';
import { Screen } from '@/components/layout/Screen';
import { SectionLabel } from '@/components/layout/SectionLabel';
import { parentsCaption } from '@/features/ads/domain/parents.rules';
import { useGate } from '@/features/changes/application/useGate';
import { negativeSections } from '@/features/tuning/domain/negatives.rules';
import type { ScreenProps } from '@/navigation/routes.types';
import { Absence, LoadNotice } from '@/screens/monitoring/LoadState';
import { useScope } from '@/screens/monitoring/useScope';
import { size, space } from '@/theme/scales';

import { AddNegativeSheet } from './AddNegativeSheet';
import { NegativeRow } from './NegativeRow';

export function NegativesScreen({ navigation, route }: ScreenProps<'Negatives'>): ReactElement {
  const { campaignId, adGroupId } = route.params;
  const { bottom } = useSafeAreaInsets();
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
      <FlashList
        data={rows}
        CellRendererComponent={ListCell}
        keyExtractor={(row) => (typeof row === 'string' ? row : String(row.id))}
        getItemType={(row) => typeof row}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={view.refreshing}
        onRefresh={view.refresh}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <View style={[styles.column, styles.heading]}>
              <SectionLabel>{item}</SectionLabel>
            </View>
          ) : (
            <View style={styles.column}>
              <NegativeRow negative={item} />
            </View>
          )
        }
        ListHeaderComponent={
          <View style={styles.column}>{rows.length > 0 && <LoadNotice view={view} />}</View>
        }
        ListEmptyComponent={
          <View style={styles.column}>
            <Absence view={view}>
              <LoadNotice view={view} />
              <EmptyState
                icon="ban-outline"
                title="No negative keywords yet"
                detail="Add one here, or exclude a search term, to keep your ads out of that search."
              />
            </Absence>
          </View>
        }
        contentContainerStyle={{ paddingHorizontal: space.gutter, paddingBottom: bottom + space.gutter }}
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

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.formWidth, alignSelf: 'center' },
  heading: { paddingTop: space.sm },
});
