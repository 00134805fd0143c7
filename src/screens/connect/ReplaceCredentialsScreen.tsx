import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { DiscardGuard } from '@/components/feedback/DiscardGuard';
import { Notice } from '@/components/feedback/Notice';
import { FormScreen } from '@/components/layout/FormScreen';
import { InnerHeader } from '@/components/layout/InnerHeader';
import { EMPTY_DRAFT } from '@/features/account/domain/credentialsForm.rules';
import type { ScreenProps } from '@/navigation/routes.types';

import { CredentialsForm } from './CredentialsForm';
import { UnsettledWarning } from './UnsettledWarning';

export function ReplaceCredentialsScreen({ navigation }: ScreenProps<'ReplaceCredentials'>): ReactElement {
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const scrollRef = useRef<ScrollView>(null);
  return (
    <FormScreen
      scrollRef={scrollRef}
      header={<InnerHeader title="Replace credentials" onBack={navigation.goBack} />}
    >
      <Notice tone="info" text="Your current credentials keep working until Apple accepts the new ones." />
      <UnsettledWarning consequence="New credentials may not be able to check" />
      <CredentialsForm draft={draft} onChange={setDraft} scrollRef={scrollRef} />
      <DiscardGuard unsaved={Object.values(draft).some(Boolean)} />
    </FormScreen>
  );
}
