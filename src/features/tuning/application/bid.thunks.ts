import type { Money } from '@/features/ads/domain/money.types';
import type { Keyword } from '@/features/ads/domain/object.types';
import { submitEdit } from '@/features/changes/application/proposal.thunks';
import { loadParts } from '@/features/monitoring/application/parts.thunks';
import { CAMPAIGNS, listPart } from '@/features/monitoring/domain/parts.rules';

import type { Submission } from './useSubmit';

/** Apple ignores a bid once the campaign bids automatically, so a refusal is a reason to read its strategy again. */
export function submitBid(keyword: Keyword, bid: Money): Submission {
  return async (dispatch) => {
    const batch = await dispatch(submitEdit(keyword, { bid }));
    if (batch?.items.some(({ outcome, unsent }) => outcome === 'not-applied' && !unsent)) {
      void dispatch(loadParts([listPart(CAMPAIGNS)], { orgId: batch.orgId, lane: 'screen', maxAge: 0 }));
    }
    return batch;
  };
}
