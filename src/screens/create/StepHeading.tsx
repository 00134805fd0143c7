import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function StepHeading({ title, lead }: { title: string; lead: string }): ReactElement {
  useAnnouncement(title);
  return (
    <View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText muted variant="detail">
        {lead}
      </AppText>
    </View>
  );
}
