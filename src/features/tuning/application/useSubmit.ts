import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import type { AppThunk, RootState } from '@/bootstrap/store.types';
import { selectLaterBatch } from '@/features/changes/application/activity.selectors';
import { useGate, type GatedPress } from '@/features/changes/application/useGate';
import type { Batch } from '@/features/changes/domain/activity.types';
import { subjectOf } from '@/features/changes/domain/change.rules';
import type { Change } from '@/features/changes/domain/change.types';

import type { FormStatus } from './useForm';

/** What `submitEdit` and `submitChange` return. */
export type Submission = AppThunk<Promise<Batch | null>>;

interface SubmitOptions {
  kind: Change['kind'];
  /** Null while the form has a problem. */
  submission: Submission | null;
  form: FormStatus;
  onDone: () => void;
}

interface Submit {
  button: GatedPress & { busy: boolean };
  done: boolean;
  /** Why Apple refused the values that the form still holds. */
  refusedFor: string | undefined;
}

function selectRetried(state: RootState, refused: Batch): boolean {
  return refused.items.every(
    ({ change }) => selectLaterBatch(state, refused, subjectOf(change))?.items[0]?.outcome === 'applied',
  );
}

/** A form's main button. After a Cancel or a refusal the form is not done, and so keeps what was typed. */
export function useSubmit({ kind, submission, form, onDone }: SubmitOptions): Submit {
  const dispatch = useAppDispatch();
  const [stage, setStage] = useState<'editing' | 'busy' | 'done'>('editing');
  const [refusal, setRefusal] = useState<{ batch: Batch; entered: object }>();
  const standing = refusal?.entered === form.entered ? refusal.batch : undefined;
  // The toast's Retry can save the very values that the form still holds.
  const retried = useAppSelector((state) => standing !== undefined && selectRetried(state, standing));
  const done = stage === 'done' || retried;

  // Through state, so that a late answer to a form that has gone cannot close whatever is open by then.
  const finish = useEffectEvent(onDone);
  useLayoutEffect(() => {
    if (done) finish();
  }, [done]);

  const gate = useGate(kind, async () => {
    if (!submission) return form.showProblems();
    setStage('busy');
    const batch = await dispatch(submission);
    const refused = batch?.items.every(({ outcome }) => outcome === 'not-applied');
    if (batch && refused) setRefusal({ batch, entered: form.entered });
    setStage(batch && !refused ? 'done' : 'editing');
  });

  return { button: { ...gate, busy: stage !== 'editing' }, done, refusedFor: standing?.items[0]?.reason };
}
