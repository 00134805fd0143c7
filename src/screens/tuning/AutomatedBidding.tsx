import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { STRATEGY_LABELS } from '@/features/ads/domain/object.rules';
import type { Campaign } from '@/features/ads/domain/object.types';

/** Stands where bid controls would be, in a campaign whose bids Apple sets. */
export function AutomatedBidding({
  campaign: { bidStrategy, targetCpa },
}: {
  campaign: Campaign;
}): ReactElement {
  return (
    <Notice
      tone="info"
      icon="sparkles-outline"
      text={targetCpa ? `Target CPA ${moneyText(targetCpa, 'setting')}` : 'No bid to set'}
      detail={`Under ${STRATEGY_LABELS[bidStrategy]}, Apple sets this campaign’s bids.`}
    />
  );
}
