import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/feedback/Badge';
import type { Mark } from '@/features/changes/domain/mark.rules';
import type { Serving } from '@/features/monitoring/domain/serving.rules';

const LOOKS: Record<Serving['state'], Pick<BadgeProps, 'tone' | 'mark'>> = {
  running: { tone: 'success', mark: 'dot' },
  limited: { tone: 'info', mark: 'dot' },
  held: { tone: 'neutral', mark: 'ring' },
  paused: { tone: 'warning', mark: 'ring' },
};

/** A change under way takes the status's place. One that is not confirmed shows under the old status. */
export function StatusBadge({ serving, mark }: { serving: Serving; mark: Mark | null }): ReactElement {
  if (mark?.busy) return <Badge busy label={mark.label} tone="info" />;
  const status = <Badge label={serving.label} {...LOOKS[serving.state]} />;
  if (!mark) return status;
  return (
    <View accessible role="group" aria-label={`${serving.label}, ${mark.label}`} style={styles.pair}>
      {status}
      <Badge label={mark.label} tone="warning" />
    </View>
  );
}

const styles = StyleSheet.create({ pair: { maxWidth: '100%', alignItems: 'flex-start', gap: 2 } });
