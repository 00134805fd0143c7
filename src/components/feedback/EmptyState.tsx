import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/inputs/Button';
import { AppText } from '@/components/layout/AppText';
import type { IconName } from '@/components/layout/Icon';
import { IconTile } from '@/components/layout/IconTile';
import type { Tone } from '@/theme/palette';
import { space } from '@/theme/scales';

interface EmptyStateProps {
  icon: IconName;
  /** `error` for a failure, whose reason goes in `detail` and whose action retries. */
  tone?: Tone;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void; locked?: boolean; disabled?: boolean; busy?: boolean };
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ icon, tone, title, detail, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={44} />
      <View role={tone === 'error' ? 'alert' : undefined} style={styles.lines}>
        <AppText centered role="heading" variant="cardTitle">
          {title}
        </AppText>
        {detail ? (
          <AppText centered muted variant="detail">
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.md, padding: space.section },
  lines: { width: '100%', maxWidth: 360, gap: space.xs },
  action: { minWidth: 160, marginTop: space.xs },
});
