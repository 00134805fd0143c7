import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { Notice } from '@/components/feedback/Notice';
import { checkProposal } from '@/features/changes/application/check.thunks';
import { selectWriteAccess, type Review } from '@/features/changes/application/proposal.selectors';
import { gatedKind } from '@/features/changes/application/proposal.thunks';
import { isPause } from '@/features/changes/domain/change.rules';
import { ACCESS_REASONS } from '@/features/changes/domain/gate.rules';
import { useLargeText } from '@/hooks/useLargeText';

interface ConfirmNoticeProps {
  review: Review;
  /** It is pinned in the footer, except in large text, where it would cover the change itself. */
  place: 'body' | 'footer';
}

/** Says why Confirm is off, or that the change could not be checked. */
export function ConfirmNotice({ review: { proposal }, place }: ConfirmNoticeProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { id, orgId, changes, checkFailure } = proposal;
  const access = useAppSelector((state) => selectWriteAccess(state, orgId, gatedKind(proposal)));
  const largeText = useLargeText();

  if (place !== (largeText ? 'body' : 'footer')) return null;
  if (access !== 'open') return <Notice tone="warning" text={ACCESS_REASONS[access]} />;
  if (!checkFailure) return null;

  const pausing = changes.every(isPause);
  return (
    <Notice
      tone={pausing ? 'warning' : 'error'}
      text={
        pausing ? 'Not checked with Apple. You can still pause.' : 'This must be checked with Apple first.'
      }
      detail={checkFailure}
      action={{ label: 'Retry', onPress: () => void dispatch(checkProposal(id)) }}
    />
  );
}
