import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { Sheet } from '@/components/layout/Sheet';
import { selectProposal, selectReview } from '@/features/changes/application/proposal.selectors';
import { proposalClosed } from '@/features/changes/application/proposal.slice';

import { BatchResult } from './BatchResult';
import { ManyReview } from './ManyReview';
import { OneReview } from './OneReview';

function ProposalBody({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const review = useAppSelector((state) => selectReview(state, id));
  if (!review) return <BatchResult id={id} onClose={onClose} />;

  const { lines, proposal } = review;
  const only = lines.length === 1 && !proposal.pauseAll && !proposal.unticked ? lines[0] : undefined;
  return only ? <OneReview review={review} line={only} /> : <ManyReview review={review} />;
}

/** Shows what will change, and then, for a batch, how it went. */
export function ConfirmSheet(): ReactElement | null {
  const dispatch = useAppDispatch();
  const id = useAppSelector((state) => selectProposal(state)?.id);
  if (id === undefined) return null;

  const close = (): void => void dispatch(proposalClosed(id));
  return (
    <Sheet key={id} label="Confirm change" onClose={close}>
      <ProposalBody id={id} onClose={close} />
    </Sheet>
  );
}
