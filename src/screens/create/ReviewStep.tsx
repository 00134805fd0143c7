import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { CheckRow } from '@/components/inputs/CheckRow';
import { TextField } from '@/components/inputs/TextField';
import { Card } from '@/components/layout/Card';
import { FactList } from '@/components/layout/FactList';
import { planFacts } from '@/features/changes/domain/planFacts.rules';
import { campaignName, DRAFT_LABELS, problemSummary } from '@/features/wizard/domain/draft.rules';

import type { StepProps } from './stepProps';

export function ReviewStep({ org, draft, setting, check, problems, edit }: StepProps): ReactElement {
  const { plan, faultyStep } = check;
  const facts = plan ? planFacts(plan, setting.today, org.timeZone) : [];
  return (
    <>
      {faultyStep && faultyStep !== 'review' && (
        <Notice
          tone="warning"
          text="An earlier answer no longer holds"
          detail={problemSummary(check.problems[faultyStep])}
          onPress={() => edit({ step: faultyStep })}
        />
      )}
      <Card>
        <TextField
          label={DRAFT_LABELS.name}
          error={problems.name}
          value={campaignName(draft, setting.objects)}
          onChangeText={(name) => edit({ name })}
        />
        <CheckRow
          label="Start now"
          detail="Unless this is ticked, the campaign is created paused."
          checked={draft.startNow}
          onChange={(startNow) => edit({ startNow })}
        />
      </Card>
      {facts.length > 0 && (
        <Card>
          <FactList facts={facts} />
        </Card>
      )}
    </>
  );
}
