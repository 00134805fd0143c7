import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { MoneyField } from '@/components/inputs/MoneyField';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { TextField } from '@/components/inputs/TextField';
import { Card } from '@/components/layout/Card';
import { adGroupRef, campaignRef, currencyOf } from '@/features/ads/domain/object.rules';
import type { AdGroup, Campaign } from '@/features/ads/domain/object.types';
import { AUTOMATED_GROUP } from '@/features/changes/domain/editLimits.rules';
import { useObjects } from '@/features/monitoring/application/useObjects';
import { useForm } from '@/features/tuning/application/useForm';
import { adGroupEdit, adGroupFields, adGroupForm } from '@/features/tuning/domain/adGroupForm.rules';
import type { ScreenProps } from '@/navigation/routes.types';

import { AutomatedBidding } from './AutomatedBidding';
import { EditScreen, NothingToEdit } from './EditScreen';
import { StatusPicker } from './pickers';
import { PlacementRow } from './PlacementRow';

export function EditAdGroupScreen({ route }: ScreenProps<'EditAdGroup'>): ReactElement {
  const { campaignId, adGroupId } = route.params;
  const objects = useObjects();
  const campaign = objects.find(campaignRef(campaignId));
  const adGroup = objects.find(adGroupRef(campaignId, adGroupId));
  if (!campaign || !adGroup) return <NothingToEdit level="adGroup" />;
  return <AdGroupEditor adGroup={adGroup} campaign={campaign} />;
}

function AdGroupEditor({ adGroup, campaign }: { adGroup: AdGroup; campaign: Campaign }): ReactElement {
  const form = useForm(adGroupForm(adGroup));
  const edit = adGroupEdit(form.values, adGroup, campaign, useObjects());
  const { problems } = edit;
  const fields = adGroupFields(adGroup, campaign);
  const currency = currencyOf(campaign);

  return (
    <EditScreen object={adGroup} form={form} edit={edit}>
      {adGroup.automated && <Notice tone="neutral" text={AUTOMATED_GROUP} />}
      <Card>
        <TextField label="Name" {...form.text('name', problems.name)} />
        {fields.includes('status') && (
          <StatusPicker
            level="adGroup"
            value={form.values.status}
            onChange={(status) => form.set('status', status)}
          />
        )}
        {fields.includes('searchMatch') && (
          <SwitchRow
            label="Search Match"
            detail="Apple also matches your ad to searches that you have no keyword for."
            value={form.values.searchMatch}
            onChange={(on) => form.set('searchMatch', on)}
          />
        )}
      </Card>
      {fields.includes('defaultBid') ? (
        <Card>
          <MoneyField
            label="Default bid"
            hint="The most that a tap may cost, unless a keyword has its own bid."
            currency={currency}
            {...form.text('defaultBid', problems.defaultBid)}
          />
          {fields.includes('cpaGoal') && (
            <MoneyField
              label="CPA goal"
              aside="Optional"
              hint="Apple is retiring this setting, and may not show a goal that it has saved."
              currency={currency}
              {...form.text('cpaGoal', problems.cpaGoal)}
            />
          )}
        </Card>
      ) : (
        <AutomatedBidding campaign={campaign} />
      )}
      <PlacementRow campaign={campaign} />
    </EditScreen>
  );
}
