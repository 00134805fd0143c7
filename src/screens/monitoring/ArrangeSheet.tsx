import type { ReactElement } from 'react';

import { Button } from '@/components/inputs/Button';
import { Field } from '@/components/inputs/Field';
import { FilterChips } from '@/components/inputs/FilterChips';
import { Sheet } from '@/components/layout/Sheet';
import { SheetBody } from '@/components/layout/SheetBody';
import { METRIC_LABELS } from '@/features/ads/domain/metrics.rules';
import { statusOptions } from '@/features/ads/domain/object.rules';
import type { Level } from '@/features/ads/domain/object.types';
import { METRIC_NAMES } from '@/features/ads/domain/report.types';
import type { Arrangement } from '@/features/monitoring/domain/arrange.rules';

const SORTS = [
  ...METRIC_NAMES.map((value) => ({ value, label: METRIC_LABELS[value] })),
  { value: 'name', label: 'Name' } as const,
];

interface ArrangeSheetProps {
  arrangement: Arrangement;
  /** The level of the listed objects. Search terms have none, and no status. */
  level?: Level;
  onChange: (change: Partial<Arrangement>) => void;
  onClose: () => void;
}

export function ArrangeSheet({ arrangement, level, onChange, onClose }: ArrangeSheetProps): ReactElement {
  const byName = arrangement.sortBy === 'name';
  const down = { value: 'down', label: byName ? 'Z to A' : 'Highest first' };
  const up = { value: 'up', label: byName ? 'A to Z' : 'Lowest first' };
  return (
    <Sheet label="Sort and filter" onClose={onClose}>
      <SheetBody
        icon="swap-vertical-outline"
        title="Sort and filter"
        footer={<Button label="Done" onPress={onClose} />}
      >
        <Field label="Sort by">
          <FilterChips
            label="Sort by"
            options={SORTS}
            value={arrangement.sortBy}
            onChange={(sortBy) => onChange({ sortBy, descending: sortBy !== 'name' })}
          />
        </Field>
        <Field label="Order">
          <FilterChips
            label="Order"
            options={byName ? [up, down] : [down, up]}
            value={arrangement.descending ? down.value : up.value}
            onChange={(order) => onChange({ descending: order === down.value })}
          />
        </Field>
        {level && (
          <Field label="Status">
            <FilterChips<Arrangement['status']>
              label="Status"
              options={[{ value: 'ALL', label: 'All' }, ...statusOptions(level)]}
              value={arrangement.status}
              onChange={(status) => onChange({ status })}
            />
          </Field>
        )}
      </SheetBody>
    </Sheet>
  );
}
