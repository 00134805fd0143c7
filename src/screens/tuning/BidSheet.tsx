import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { MoneyField } from '@/components/inputs/MoneyField';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { campaignRef, currencyOf, effectiveBid, MATCH_LABELS } from '@/features/ads/domain/object.rules';
import type { Keyword } from '@/features/ads/domain/object.types';
import { submitEdit } from '@/features/changes/application/proposal.thunks';
import { useObjects } from '@/features/monitoring/application/useObjects';
import { useForm } from '@/features/tuning/application/useForm';
import { parseNewBid } from '@/features/tuning/domain/bid.rules';
import { amountText } from '@/features/tuning/domain/edit.rules';

import { AutomatedBidding } from './AutomatedBidding';
import { BidControls } from './BidControls';
import { FormSheet } from './FormSheet';

export function BidSheet({
  keyword,
  onClose,
}: {
  keyword: Keyword;
  onClose: () => void;
}): ReactElement | null {
  const navigation = useNavigation();
  const objects = useObjects();
  const [opened] = useState(keyword);
  const { id: keywordId, campaignId, adGroupId } = opened;
  const campaign = objects.find(campaignRef(campaignId));
  const latest = objects.find(opened) ?? opened;
  const current = effectiveBid(latest, objects);
  const form = useForm({ bid: amountText(current) });
  if (!campaign) return null;

  const manual = campaign.bidStrategy === 'MANUAL';
  const { value: bid, problem } = parseNewBid(form.values.bid, current, campaign.dailyBudget);
  const source = latest.bid ? 'Current' : 'Ad group default';

  return (
    <FormSheet
      icon="options-outline"
      title={manual ? 'Adjust bid' : 'Automated bid'}
      subtitle={`${opened.text} · ${MATCH_LABELS[opened.matchType]}`}
      kind="edit"
      form={form}
      submission={bid ? submitEdit(opened, { bid }) : null}
      readOnly={!manual}
      link={{
        label: 'Chart and search terms',
        icon: 'stats-chart-outline',
        open: () => navigation.navigate('KeywordDetail', { campaignId, adGroupId, keywordId }),
      }}
      onClose={onClose}
    >
      {manual ? (
        <>
          <MoneyField
            large
            label="New bid"
            aside={current ? `${source} ${moneyText(current, 'setting')}` : undefined}
            currency={currencyOf(campaign)}
            {...form.text('bid', problem)}
          />
          {current && (
            <BidControls
              current={current}
              text={form.values.bid}
              onChange={(text) => form.set('bid', text)}
            />
          )}
        </>
      ) : (
        <AutomatedBidding campaign={campaign} />
      )}
    </FormSheet>
  );
}
