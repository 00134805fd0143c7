import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import type { AppThunk } from '@/bootstrap/store.types';
import type { Batch } from '@/features/changes/domain/activity.types';
import type { Change } from '@/features/changes/domain/change.types';

import { useGate, type GatedPress } from './useGate';

/** What `submitEdit` and `submitChange` return. */
export type Submission = AppThunk<Promise<Batch | null>>;

interface SubmitOptions {
  kind: Change['kind'];
  /** Null while the form has a problem. */
  submission: Submission | null;
  onProblem: () => void;
  onDone: () => void;
}

interface Submit {
  button: GatedPress & { busy: boolean };
  done: boolean;
}

/** A form's main button. After a Cancel or a refusal the form is not done, and so keeps what was typed. */
export function useSubmit({ kind, submission, onProblem, onDone }: SubmitOptions): Submit {
  const dispatch = useAppDispatch();
  const [stage, setStage] = useState<'editing' | 'busy' | 'done'>('editing');
  const done = stage === 'done';

  // Through state, so that a late answer to a form that has gone cannot close whatever is open by then.
  const finish = useEffectEvent(onDone);
  useLayoutEffect(() => {
    if (done) finish();
  }, [done]);

  const gate = useGate(kind, async () => {
    if (!submission) return onProblem();
    setStage('busy');
    const batch = await dispatch(submission);
    setStage(batch?.items.some(({ outcome }) => outcome !== 'not-applied') ? 'done' : 'editing');
  });

  return { button: { ...gate, busy: stage !== 'editing' }, done };
}
