import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { DateField } from '@/components/inputs/DateField';
import { MoneyField } from '@/components/inputs/MoneyField';
import { TextField } from '@/components/inputs/TextField';
import { Card } from '@/components/layout/Card';
import { zoneName } from '@/core/format/zones';
import { DRAFT_LABELS } from '@/features/wizard/domain/draft.rules';

import { fieldProps, type StepProps } from './stepProps';

export function AdGroupStep(step: StepProps): ReactElement {
  const { org, draft, setting, problems, remainder, edit } = step;
  const manual = draft.bidStrategy === 'MANUAL';
  const zone = zoneName(org.timeZone);
  return (
    <>
      <Card>
        <TextField {...fieldProps(step, 'adGroupName')} />
        {manual && (
          <MoneyField
            {...fieldProps(step, 'defaultBid')}
            currency={org.currency}
            hint="The most that a tap may cost, unless a keyword has its own bid."
          />
        )}
        {!remainder && (
          <DateField
            label={DRAFT_LABELS.startDay}
            hint={`Days are counted in ${zone} time.`}
            error={problems.startDay}
            min={setting.today}
            value={draft.startDay ?? setting.today}
            onChange={(day) => edit({ startDay: day === setting.today ? null : day })}
          />
        )}
      </Card>
      {!manual && (
        <Notice
          tone="info"
          text="Maximize Conversions runs on an automated ad group"
          detail="If you add keywords or a custom page, they go in this group, and an automated one is created beside it. Otherwise this group is the automated one."
        />
      )}
    </>
  );
}
