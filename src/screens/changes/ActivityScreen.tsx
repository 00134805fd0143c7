import { useMemo, useState, type ReactElement } from 'react';

import { useAppSelector } from '@/bootstrap/store.hooks';
import { EmptyState } from '@/components/feedback/EmptyState';
import { InnerHeader } from '@/components/layout/InnerHeader';
import { Screen } from '@/components/layout/Screen';
import { SectionedList } from '@/components/layout/SectionedList';
import { Sheet } from '@/components/layout/Sheet';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';
import { selectActivity } from '@/features/changes/application/activity.selectors';
import { activitySections } from '@/features/changes/domain/activitySections.rules';
import { selectNow } from '@/features/monitoring/application/spend.selectors';
import type { ScreenProps } from '@/navigation/routes.types';

import { ActivityRow } from './ActivityRow';
import { BatchResult } from './BatchResult';

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>): ReactElement {
  const { orgId } = useActiveOrg();
  const batches = useAppSelector((state) => selectActivity(state, orgId));
  const now = useAppSelector(selectNow);
  const rows = useMemo(() => activitySections(batches, now), [batches, now]);
  const [opened, setOpened] = useState<{ id: string; newestId?: string }>();
  const close = (): void => setOpened(undefined);
  // A confirmed Undo or Retry adds a batch, and the details that led to it have then done their job.
  const newestId = batches[0]?.id;
  const openId = opened?.newestId === newestId ? opened?.id : undefined;

  return (
    <Screen
      header={
        <InnerHeader title="Activity" subtitle="Changes made on this device" onBack={navigation.goBack} />
      }
    >
      <SectionedList
        rows={rows}
        renderRow={(batch) => <ActivityRow batch={batch} onOpen={(id) => setOpened({ id, newestId })} />}
        empty={
          <EmptyState
            icon="time-outline"
            title="No changes yet"
            detail="What you pause, resume or edit on this device is listed here, with Apple’s answer."
          />
        }
      />
      {openId && (
        <Sheet label="Change details" onClose={close}>
          <BatchResult id={openId} onClose={close} />
        </Sheet>
      )}
    </Screen>
  );
}
