import type { ReactElement } from 'react';

import { Badge } from '@/components/feedback/Badge';
import { STANDING_LABELS, type BatchStanding } from '@/features/changes/domain/batchText.rules';
import type { Tone } from '@/theme/palette';

export const STANDING_TONES: Record<BatchStanding, Tone> = {
  sending: 'info',
  applied: 'success',
  'partly-applied': 'error',
  'not-applied': 'error',
  'not-confirmed': 'warning',
  unverifiable: 'warning',
};

export function StandingBadge({ standing }: { standing: BatchStanding }): ReactElement {
  return (
    <Badge label={STANDING_LABELS[standing]} tone={STANDING_TONES[standing]} busy={standing === 'sending'} />
  );
}
