import type { ReactElement } from 'react';

import { useAppSelector } from '@/bootstrap/store.hooks';
import { MoneyField } from '@/components/inputs/MoneyField';
import { TextField } from '@/components/inputs/TextField';
import { Card } from '@/components/layout/Card';
import { SettingsRow } from '@/components/layout/SettingsRow';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';
import { countryName } from '@/features/ads/domain/countries.rules';
import { campaignRef, currencyOf } from '@/features/ads/domain/object.rules';
import type { Campaign } from '@/features/ads/domain/object.types';
import { selectNow } from '@/features/monitoring/application/spend.selectors';
import { useObjects } from '@/features/monitoring/application/useObjects';
import { useForm } from '@/features/tuning/application/useForm';
import { campaignEdit, campaignForm, totalBudgetField } from '@/features/tuning/domain/campaignForm.rules';
import type { ScreenProps } from '@/navigation/routes.types';

import { EditScreen, NothingToEdit } from './EditScreen';
import { StatusPicker } from './pickers';

export function EditCampaignScreen({ route }: ScreenProps<'EditCampaign'>): ReactElement {
  const campaign = useObjects().find(campaignRef(route.params.campaignId));
  return campaign ? <CampaignEditor campaign={campaign} /> : <NothingToEdit level="campaign" />;
}

function CampaignEditor({ campaign }: { campaign: Campaign }): ReactElement {
  const form = useForm(campaignForm(campaign));
  const setting = {
    objects: useObjects(),
    now: useAppSelector(selectNow),
    timeZone: useActiveOrg().timeZone,
  };
  const edit = campaignEdit(form.values, campaign, setting);
  const { problems } = edit;
  const currency = currencyOf(campaign);

  return (
    <EditScreen object={campaign} form={form} edit={edit}>
      <Card>
        <TextField label="Name" {...form.text('name', problems.name)} />
        <StatusPicker
          level="campaign"
          value={form.values.status}
          onChange={(status) => form.set('status', status)}
        />
      </Card>
      <Card>
        <MoneyField
          label="Daily budget"
          hint="An average. A single day can go over it."
          currency={currency}
          {...form.text('dailyBudget', problems.dailyBudget)}
        />
        <MoneyField
          label="Total budget"
          aside="Optional"
          currency={currency}
          {...form.text('totalBudget', problems.endTime)}
          {...totalBudgetField(form.values, campaign, setting)}
        />
        {campaign.bidStrategy === 'MAX_CONVERSIONS' && (
          <MoneyField
            label="Target CPA"
            hint="What one tap-through install should cost."
            currency={currency}
            {...form.text('targetCpa', problems.targetCpa)}
          />
        )}
      </Card>
      <SettingsRow
        icon="globe-outline"
        label="Countries (read-only)"
        detail={campaign.countries.map(countryName).join(', ')}
      />
    </EditScreen>
  );
}
