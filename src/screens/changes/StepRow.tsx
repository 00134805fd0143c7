import type { ReactElement } from 'react';

import type { Step } from '@/features/changes/domain/creationSteps.rules';

import { ItemRow } from './ItemRow';
import { STANDING_TONES, StandingBadge } from './StandingBadge';

interface StepRowProps {
  step: Step & { place?: string };
  /** Its batch is under way, so a step that has not been reached may yet be. */
  running: boolean;
}

/** What became of one item of a batch, or one step of a new campaign. */
export function StepRow({ step: { label, place, outcome, detail }, running }: StepRowProps): ReactElement {
  if (!outcome) return <ItemRow name={label} value={running ? 'Waiting' : 'Not done'} />;
  return (
    <ItemRow
      name={label}
      place={place}
      badge={<StandingBadge standing={outcome} />}
      remark={detail}
      remarkTone={STANDING_TONES[outcome]}
    />
  );
}
