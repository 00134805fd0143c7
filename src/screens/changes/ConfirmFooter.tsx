import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { Button } from '@/components/inputs/Button';
import { ButtonRow } from '@/components/inputs/ButtonRow';
import { confirmProposal } from '@/features/changes/application/confirm.thunks';
import { selectWriteAccess, type Review } from '@/features/changes/application/proposal.selectors';
import { proposalClosed } from '@/features/changes/application/proposal.slice';
import { gatedKind } from '@/features/changes/application/proposal.thunks';
import { isPause } from '@/features/changes/domain/change.rules';
import { useHasBeenShown } from '@/hooks/useHasBeenShown';

import { ConfirmNotice } from './ConfirmNotice';

export function ConfirmFooter({ review }: { review: Review }): ReactElement {
  const dispatch = useAppDispatch();
  const { proposal, going, terms } = review;
  const { id, orgId, changes, checkFailure, pauseAll, stage } = proposal;
  const access = useAppSelector((state) => selectWriteAccess(state, orgId, gatedKind(proposal)));
  const shown = useHasBeenShown(terms);

  const pausing = changes.every(isPause);
  const anything = going.length > 0 || pauseAll !== undefined;
  const ready = access === 'open' && anything && (pausing || (shown && !checkFailure));

  return (
    <>
      <ConfirmNotice review={review} place="footer" />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={() => dispatch(proposalClosed(id))} />
        <Button
          label="Confirm"
          disabled={!ready}
          busy={stage !== 'reading'}
          onPress={() => void dispatch(confirmProposal(id, terms))}
        />
      </ButtonRow>
    </>
  );
}
