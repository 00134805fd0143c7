import { useMemo } from 'react';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import type { RootState } from '@/bootstrap/store.types';
import { formatNumber } from '@/core/format/numbers';
import { selectRetryable, selectRunning } from '@/features/changes/application/activity.selectors';
import { proposeRetry, proposeUndo } from '@/features/changes/application/followUp.thunks';
import { selectWriteAccess } from '@/features/changes/application/proposal.selectors';
import { creationOf, reversalsOf } from '@/features/changes/domain/activity.rules';
import type { Batch } from '@/features/changes/domain/activity.types';
import { standingOfBatch } from '@/features/changes/domain/batchText.rules';

/** The props of a `Button`. */
interface FollowUp {
  label: string;
  onPress: () => void;
  locked: boolean;
  disabled: boolean;
}

function selectRetryLabel(state: RootState, batch: Batch): string | undefined {
  if (batch.unfinished) return batch.pauseAll ? 'Pause the rest' : 'Finish';
  if (creationOf(batch)) return undefined;
  const count = selectRetryable(state, batch).length;
  if (count === 0) return undefined;
  if (batch.items.length > 1) return `Retry ${formatNumber(count)}`;
  return standingOfBatch(batch) === 'not-confirmed' ? 'Pause again' : 'Retry';
}

/** What can be done about a batch that has ended. */
export function useFollowUps(batch: Batch): { retry?: FollowUp; undo?: FollowUp } {
  const dispatch = useAppDispatch();
  const { id, orgId, items } = batch;
  const running = useAppSelector((state) => selectRunning(state, id));
  const access = useAppSelector((state) =>
    selectWriteAccess(state, orgId, items[0]?.change.kind ?? 'status'),
  );
  const label = useAppSelector((state) => (running ? undefined : selectRetryLabel(state, batch)));
  const reversible = useMemo(() => !running && reversalsOf(batch).length > 0, [batch, running]);

  const gate = { locked: access === 'locked', disabled: access === 'offline' };
  return {
    retry: label ? { ...gate, label, onPress: () => void dispatch(proposeRetry(id)) } : undefined,
    undo: reversible ? { ...gate, label: 'Undo', onPress: () => void dispatch(proposeUndo(id)) } : undefined,
  };
}
