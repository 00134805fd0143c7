import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckRow } from '@/components/inputs/CheckRow';
import { MoneyField } from '@/components/inputs/MoneyField';
import { TextField } from '@/components/inputs/TextField';
import { Card } from '@/components/layout/Card';
import { SectionLabel } from '@/components/layout/SectionLabel';
import { STRATEGY_LABELS } from '@/features/ads/domain/object.rules';
import { endDateText } from '@/features/changes/domain/shift.rules';
import { readEnd } from '@/features/wizard/domain/steps.rules';

import { fieldProps, type StepProps } from './stepProps';

const STRATEGIES = [
  { bidStrategy: 'MANUAL', detail: 'You set the most that a tap may cost.' },
  { bidStrategy: 'MAX_CONVERSIONS', detail: 'Apple sets the bids, to meet your target CPA.' },
] as const;

function totalHint({ draft, setting, org }: StepProps): string {
  const end = readEnd(draft, setting).value;
  const effect = end
    ? `The campaign ends on ${endDateText(end, org.timeZone)}.`
    : 'A total becomes an end date.';
  return `${effect} Apple enforces that date, not the amount.`;
}

export function BudgetStep(step: StepProps): ReactElement {
  const { org, draft, edit } = step;
  const { currency } = org;
  return (
    <>
      <Card>
        <MoneyField
          {...fieldProps(step, 'dailyBudget')}
          currency={currency}
          hint="An average. A single day can go over it."
        />
        <MoneyField
          {...fieldProps(step, 'totalBudget')}
          currency={currency}
          aside="Optional"
          hint={totalHint(step)}
        />
      </Card>
      <Card>
        <View role="radiogroup" aria-label="Bid strategy">
          {STRATEGIES.map(({ bidStrategy, detail }) => (
            <CheckRow
              key={bidStrategy}
              role="radio"
              label={STRATEGY_LABELS[bidStrategy]}
              detail={detail}
              checked={draft.bidStrategy === bidStrategy}
              onChange={() => edit({ bidStrategy })}
            />
          ))}
        </View>
        {draft.bidStrategy === 'MAX_CONVERSIONS' && (
          <MoneyField
            {...fieldProps(step, 'targetCpa')}
            currency={currency}
            hint="What an install should cost. Apple advises a daily budget that covers five."
          />
        )}
      </Card>
      {org.invoiced && (
        <>
          <SectionLabel>Invoice details</SectionLabel>
          <Card>
            <TextField {...fieldProps(step, 'buyerName')} autoComplete="name" autoCapitalize="words" />
            {(['buyerEmail', 'billingEmail'] as const).map((field) => (
              <TextField
                key={field}
                {...fieldProps(step, field)}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
              />
            ))}
            <TextField {...fieldProps(step, 'clientName')} aside="Optional" />
            <TextField {...fieldProps(step, 'orderNumber')} aside="Optional" verbatim />
          </Card>
        </>
      )}
    </>
  );
}
