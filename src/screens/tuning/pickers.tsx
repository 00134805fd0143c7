import type { ReactElement } from 'react';

import { Field } from '@/components/inputs/Field';
import { FilterChips } from '@/components/inputs/FilterChips';
import { PickerField } from '@/components/inputs/PickerField';
import { MATCH_LABELS, statusLabel } from '@/features/ads/domain/object.rules';
import {
  MatchTypeSchema,
  StatusSchema,
  type AdGroup,
  type Level,
  type MatchType,
  type Status,
} from '@/features/ads/domain/object.types';

interface PickerProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export const MATCH_OPTIONS = MatchTypeSchema.options.map((value) => ({ value, label: MATCH_LABELS[value] }));

export function MatchTypePicker({
  hints,
  ...choice
}: PickerProps<MatchType> & { hints: Record<MatchType, string> }): ReactElement {
  return <PickerField label="Match type" hint={hints[choice.value]} options={MATCH_OPTIONS} {...choice} />;
}

export function AdGroupPicker({
  adGroups,
  value,
  onChange,
}: PickerProps<number> & { adGroups: readonly AdGroup[] }): ReactElement {
  return (
    <PickerField
      label="Ad group"
      options={adGroups.map(({ id, name }) => ({ value: String(id), label: name }))}
      value={String(value)}
      onChange={(id) => onChange(Number(id))}
    />
  );
}

export function StatusPicker({ level, ...choice }: PickerProps<Status> & { level: Level }): ReactElement {
  const options = StatusSchema.options.map((value) => ({ value, label: statusLabel(level, value) }));
  return (
    <Field label="Status">
      <FilterChips label="Status" options={options} {...choice} />
    </Field>
  );
}
