import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/inputs/Button';
import { ButtonRow } from '@/components/inputs/ButtonRow';
import { checkProposal } from '@/features/changes/application/check.thunks';
import { confirmProposal } from '@/features/changes/application/confirm.thunks';
import { selectWriteAccess, type Review } from '@/features/changes/application/proposal.selectors';
import { proposalClosed } from '@/features/changes/application/proposal.slice';
import { gatedKind } from '@/features/changes/application/proposal.thunks';
import { isPause } from '@/features/changes/domain/change.rules';
import { ACCESS_REASONS } from '@/features/changes/domain/gate.rules';
import { useHasBeenShown } from '@/hooks/useHasBeenShown';

export function ConfirmFooter({ review: { proposal, going, terms } }: { review: Review }): ReactElement {
  const dispatch = useAppDispatch();
  const { id, orgId, changes, checkFailure, pauseAll, stage } = proposal;
  const access = useAppSelector((state) => selectWriteAccess(state, orgId, gatedKind(proposal)));
  const shown = useHasBeenShown(terms);

  const pausing = changes.every(isPause);
  const anything = going.length > 0 || pauseAll !== undefined;
  const ready = access === 'open' && anything && (pausing || (shown && !checkFailure));

  return (
    <>
      {access !== 'open' && <Notice tone="warning" text={ACCESS_REASONS[access]} />}
      {access === 'open' && checkFailure && (
        <Notice
          tone={pausing ? 'warning' : 'error'}
          text={
            pausing
              ? 'Not checked with Apple. You can still pause.'
              : 'This must be checked with Apple first.'
          }
          detail={checkFailure}
          action={{ label: 'Retry', onPress: () => void dispatch(checkProposal(id)) }}
        />
      )}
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
