import { useState, type ReactElement } from 'react';

import { PickerField } from '@/components/inputs/PickerField';
import { SettingsRow } from '@/components/layout/SettingsRow';
import { PLACEMENT_LABELS, placementsLabel } from '@/features/ads/domain/object.rules';
import type { Campaign } from '@/features/ads/domain/object.types';
import { submitEdit } from '@/features/changes/application/proposal.thunks';
import { useGate } from '@/features/changes/application/useGate';
import { useForm } from '@/features/tuning/application/useForm';

import { FormSheet } from './FormSheet';

/** Apple keeps the placement on the campaign, so it is a change of its own beside the ad group's form. */
export function PlacementRow({ campaign }: { campaign: Campaign }): ReactElement {
  const [opened, setOpened] = useState<Campaign>();
  const { disabled, onPress } = useGate('edit', () => setOpened(campaign));
  const fixed = campaign.bidStrategy === 'MAX_CONVERSIONS';
  return (
    <>
      <SettingsRow
        icon="storefront-outline"
        label="Placement"
        detail={fixed ? 'Set by the strategy' : 'For the whole campaign'}
        value={placementsLabel(campaign.placements)}
        disabled={disabled}
        onPress={fixed ? undefined : onPress}
      />
      {opened && <PlacementSheet campaign={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

function PlacementSheet({ campaign, onClose }: { campaign: Campaign; onClose: () => void }): ReactElement {
  // What is in force may be several placements, or one that Apple added after this release.
  const current = campaign.placements.join();
  const labels = { ...PLACEMENT_LABELS, [current]: placementsLabel(campaign.placements) };
  const form = useForm({ placement: current });
  const { placement } = form.values;
  const problem = placement === current ? 'That is the current placement. Choose another.' : undefined;

  return (
    <FormSheet
      icon="storefront-outline"
      title="Change placement"
      subtitle={campaign.name}
      kind="edit"
      form={form}
      submission={problem ? null : submitEdit(campaign, { placements: [placement] })}
      onClose={onClose}
    >
      <PickerField
        label="Placement"
        hint="It applies to the whole campaign, with all of its ad groups."
        error={form.text('placement', problem).error}
        options={Object.entries(labels).map(([value, label]) => ({ value, label }))}
        value={placement}
        onChange={(next) => form.set('placement', next)}
      />
    </FormSheet>
  );
}
