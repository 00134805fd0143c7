import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { Badge } from '@/components/feedback/Badge';
import { IconButton } from '@/components/inputs/IconButton';
import { HistoryRow } from '@/components/layout/HistoryRow';
import { dotted } from '@/core/text/words';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';
import { adGroupRef, MATCH_LABELS, objectKey } from '@/features/ads/domain/object.rules';
import type { Negative } from '@/features/ads/domain/object.types';
import { selectUnsettled } from '@/features/changes/application/activity.selectors';
import { submitChange } from '@/features/changes/application/proposal.thunks';
import { useGate } from '@/features/changes/application/useGate';
import { removeNegative } from '@/features/changes/domain/kinds/removeNegative.kind';
import { markOf } from '@/features/changes/domain/mark.rules';
import { negativeLevel } from '@/features/changes/domain/negative.rules';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';

export function NegativeRow({ negative }: { negative: Negative }): ReactElement {
  const dispatch = useAppDispatch();
  const { orgId } = useActiveOrg();
  const { campaignId, adGroupId, text, matchType, status } = negative;
  const adGroupName = useAppSelector((state) =>
    adGroupId === null
      ? undefined
      : selectObjects(state, orgId).find(adGroupRef(campaignId, adGroupId))?.name,
  );
  const unsettled = useAppSelector((state) => selectUnsettled(state, orgId).get(objectKey(negative)));
  const remove = useGate('removeNegative', () => dispatch(submitChange(removeNegative(negative))));
  const mark = unsettled ? markOf(unsettled) : status === 'PAUSED' && { label: 'Paused' };

  return (
    <HistoryRow
      icon="ban-outline"
      title={text}
      detail={dotted(MATCH_LABELS[matchType], negativeLevel(negative))}
      note={adGroupName}
      badge={mark && <Badge tone="warning" {...mark} />}
      action={<IconButton icon="trash-outline" label={`Remove ${text}`} {...remove} />}
    />
  );
}
