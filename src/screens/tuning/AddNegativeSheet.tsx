import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { PickerField } from '@/components/inputs/PickerField';
import { TextField } from '@/components/inputs/TextField';
import { campaignRef, LEVEL_LABELS } from '@/features/ads/domain/object.rules';
import type { MatchType } from '@/features/ads/domain/object.types';
import { submitChange } from '@/features/changes/application/proposal.thunks';
import { blockedKeywordWarning } from '@/features/changes/domain/kinds/addNegative.kind';
import { useObjects } from '@/features/monitoring/application/useObjects';
import { useForm } from '@/features/tuning/application/useForm';
import { parseNegative } from '@/features/tuning/domain/negatives.rules';
import type { Term } from '@/features/tuning/domain/term.types';

import { FormSheet } from './FormSheet';
import { AdGroupPicker, MatchTypePicker } from './pickers';

const LEVELS = ['campaign', 'adGroup'] as const;

const MATCH_HINTS = {
  EXACT: 'Blocks exactly this search.',
  BROAD: 'Blocks any search that has all of these words.',
};

interface AddNegativeSheetProps {
  title: string;
  /** What the form starts with. */
  term: Term;
  level: (typeof LEVELS)[number];
  onClose: () => void;
}

export function AddNegativeSheet({ title, term, level, onClose }: AddNegativeSheetProps): ReactElement {
  const objects = useObjects();
  const { campaignId } = term;
  const form = useForm({
    text: term.text,
    matchType: 'EXACT' as MatchType,
    level,
    adGroupId: term.adGroupId,
  });
  const { text, matchType, adGroupId } = form.values;

  const adGroups = objects.list({ level: 'adGroup', campaignId });
  const chosen = adGroups.find(({ id }) => id === adGroupId) ?? adGroups[0];
  const adGroup = form.values.level === 'adGroup' ? chosen : undefined;
  const levels = LEVELS.filter((option) => option === 'campaign' || chosen);

  const { value: change, problem } = parseNegative(
    { campaignId, adGroupId: adGroup?.id ?? null, text, matchType },
    objects,
  );
  const warning = change && blockedKeywordWarning(change, objects);

  return (
    <FormSheet
      icon="ban-outline"
      title={title}
      subtitle={objects.find(campaignRef(campaignId))?.name ?? ''}
      kind="addNegative"
      form={form}
      submission={change ? submitChange(change) : null}
      onClose={onClose}
    >
      <TextField
        label="Negative keyword"
        autoCapitalize="none"
        autoCorrect={false}
        // A one-line field would join the lines of a pasted list before they could be refused.
        multiline
        submitBehavior="blurAndSubmit"
        {...form.text('text', problem)}
      />
      {warning && <Notice tone="warning" text={warning} />}
      <MatchTypePicker
        hints={MATCH_HINTS}
        value={matchType}
        onChange={(next) => form.set('matchType', next)}
      />
      <PickerField
        label="Level"
        hint={adGroup ? undefined : 'Applies to every ad group in the campaign.'}
        options={levels.map((value) => ({ value, label: LEVEL_LABELS[value] }))}
        value={adGroup ? 'adGroup' : 'campaign'}
        onChange={(next) => form.set('level', next)}
      />
      {adGroup && (
        <AdGroupPicker adGroups={adGroups} value={adGroup.id} onChange={(id) => form.set('adGroupId', id)} />
      )}
    </FormSheet>
  );
}
