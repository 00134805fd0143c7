import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '@/bootstrap/store.hooks';
import { EmptyState } from '@/components/feedback/EmptyState';
import { InnerHeader } from '@/components/layout/InnerHeader';
import { ListCell } from '@/components/layout/ListCell';
import { Screen } from '@/components/layout/Screen';
import { SectionLabel } from '@/components/layout/SectionLabel';
import { Sheet } from '@/components/layout/Sheet';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';
import { selectActivity } from '@/features/changes/application/activity.selectors';
import { activitySections } from '@/features/changes/domain/activitySections.rules';
import type { ScreenProps } from '@/navigation/routes.types';
import { size, space } from '@/theme/scales';

import { ActivityRow } from './ActivityRow';
import { BatchResult } from './BatchResult';

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>): ReactElement {
  const { orgId } = useActiveOrg();
  const { bottom } = useSafeAreaInsets();
  const batches = useAppSelector((state) => selectActivity(state, orgId));
  const [openedAt] = useState(Date.now);
  const rows = useMemo(() => activitySections(batches, openedAt), [batches, openedAt]);
  const [openId, setOpenId] = useState<string>();
  const close = (): void => setOpenId(undefined);

  return (
    <Screen
      header={
        <InnerHeader title="Activity" subtitle="Changes made on this device" onBack={navigation.goBack} />
      }
    >
      <FlashList
        data={rows}
        CellRendererComponent={ListCell}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View style={styles.column}>
            {typeof item === 'string' ? (
              <View style={styles.heading}>
                <SectionLabel>{item}</SectionLabel>
              </View>
            ) : (
              <ActivityRow batch={item} onOpen={setOpenId} />
            )}
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="time-outline"
            title="No changes yet"
            detail="What you pause, resume or edit on this device is listed here, with Apple’s answer."
          />
        }
        contentContainerStyle={{ paddingHorizontal: space.gutter, paddingBottom: bottom + space.gutter }}
      />
      {openId && (
        <Sheet label="Change details" onClose={close}>
          <BatchResult id={openId} onClose={close} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.formWidth, alignSelf: 'center' },
  heading: { paddingTop: space.sm },
});
