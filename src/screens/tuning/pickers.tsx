import type { ReactElement } from 'react';

import { Field } from '@/components/inputs/Field';
import { FilterChips } from '@/components/inputs/FilterChips';
import { PickerField } from '@/components/inputs/PickerField';
import { MATCH_OPTIONS, statusOptions } from '@/features/ads/domain/object.rules';
import type { AdGroup, Level, MatchType, Status } from '@/features/ads/domain/object.types';

interface PickerProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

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
  return (
    <Field label="Status">
      <FilterChips label="Status" options={statusOptions(level)} {...choice} />
    </Field>
  );
}
