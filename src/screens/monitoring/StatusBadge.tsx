import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from '@/components/feedback/Badge';
import type { Serving } from '@/features/monitoring/domain/serving.rules';

const LOOKS: Record<Serving['state'], Pick<BadgeProps, 'tone' | 'mark'>> = {
  running: { tone: 'success', mark: 'dot' },
  limited: { tone: 'info', mark: 'dot' },
  held: { tone: 'neutral', mark: 'ring' },
  paused: { tone: 'warning', mark: 'ring' },
};

interface StatusBadgeProps {
  serving: Serving;
  /** A change that is under way or not confirmed. It shows instead, since the status is then in doubt. */
  mark: { label: string; busy: boolean } | null;
}

export function StatusBadge({ serving, mark }: StatusBadgeProps): ReactElement {
  if (mark) return <Badge label={mark.label} busy={mark.busy} tone={mark.busy ? 'info' : 'error'} />;
  return <Badge label={serving.label} {...LOOKS[serving.state]} />;
}
