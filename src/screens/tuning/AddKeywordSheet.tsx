import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { MoneyField } from '@/components/inputs/MoneyField';
import { TextField } from '@/components/inputs/TextField';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { campaignRef, currencyOf } from '@/features/ads/domain/object.rules';
import type { MatchType } from '@/features/ads/domain/object.types';
import { submitChange } from '@/features/changes/application/proposal.thunks';
import { useObjects } from '@/features/monitoring/application/useObjects';
import { useForm } from '@/features/tuning/application/useForm';
import { keywordAddition, keywordHomes } from '@/features/tuning/domain/keywordForm.rules';
import type { Term } from '@/features/tuning/domain/term.types';

import { AutomatedBidding } from './AutomatedBidding';
import { FormSheet } from './FormSheet';
import { AdGroupPicker, MatchTypePicker } from './pickers';

const MATCH_HINTS = {
  EXACT: 'Bids on this search and its close variants.',
  BROAD: 'Also bids on related searches.',
};

const ONLY_AUTOMATED = {
  text: 'No ad group here takes keywords',
  detail: 'An automated ad group finds its own searches. Add a standard one in Apple Ads first.',
};

const NOT_LOADED = { text: 'The ad groups have not loaded', detail: 'Refresh the list, then try again.' };

interface AddKeywordSheetProps {
  term: Term;
  /** As the sheet opened, or the keyword that it adds would count as a duplicate while it closes. */
  wasKeyword: boolean;
  onClose: () => void;
}

export function AddKeywordSheet({ term, wasKeyword, onClose }: AddKeywordSheetProps): ReactElement | null {
  const objects = useObjects();
  const form = useForm({
    text: term.text,
    matchType: 'EXACT' as MatchType,
    adGroupId: term.adGroupId,
    bid: '',
  });
  const campaign = objects.find(campaignRef(term.campaignId));
  if (!campaign) return null;

  const sheet = {
    icon: 'add',
    title: 'Add as keyword',
    subtitle: campaign.name,
    kind: 'addKeyword',
    form,
    onClose,
  } as const;
  const adGroups = keywordHomes(campaign.id, term.adGroupId, objects);
  const adGroup = adGroups.find(({ id }) => id === form.values.adGroupId) ?? adGroups[0];
  if (!adGroup) {
    const loaded = objects.list({ level: 'adGroup', campaignId: campaign.id }).length > 0;
    return (
      <FormSheet {...sheet} readOnly submission={null}>
        <Notice tone="info" {...(loaded ? ONLY_AUTOMATED : NOT_LOADED)} />
      </FormSheet>
    );
  }

  const { change, problems } = keywordAddition({ ...form.values, adGroupId: adGroup.id }, campaign, objects);
  const defaultBid = adGroup.defaultBid && moneyText(adGroup.defaultBid, 'setting');
  return (
    <FormSheet {...sheet} submission={change && submitChange(change)}>
      <TextField
        label="Keyword"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.text('text', problems.text)}
        // The term as it came is not half typed, so its problem need not wait.
        {...(wasKeyword && form.values.text === term.text && { error: problems.text })}
      />
      <MatchTypePicker
        hints={MATCH_HINTS}
        value={form.values.matchType}
        onChange={(matchType) => form.set('matchType', matchType)}
      />
      {campaign.bidStrategy === 'MANUAL' ? (
        <MoneyField
          label="Bid"
          aside="Optional"
          hint={defaultBid ? `Leave it empty for the ad group’s default, ${defaultBid}.` : undefined}
          currency={currencyOf(campaign)}
          {...form.text('bid', problems.bid)}
        />
      ) : (
        <AutomatedBidding campaign={campaign} />
      )}
      <AdGroupPicker adGroups={adGroups} value={adGroup.id} onChange={(id) => form.set('adGroupId', id)} />
    </FormSheet>
  );
}
