import { parseMoney } from '@/features/ads/domain/moneyInput.rules';
import { currencyOf, hasKeywords } from '@/features/ads/domain/object.rules';
import type { AdGroup, Campaign, ObjectView, Status } from '@/features/ads/domain/object.types';
import { parseName } from '@/features/ads/domain/text.rules';

import { amountText, editOf, type Edit } from './edit.rules';

export interface AdGroupForm {
  name: string;
  defaultBid: string;
  cpaGoal: string;
  searchMatch: boolean;
  status: Status;
}

export function adGroupForm({ name, defaultBid, cpaGoal, searchMatch, status }: AdGroup): AdGroupForm {
  return { name, defaultBid: amountText(defaultBid), cpaGoal: amountText(cpaGoal), searchMatch, status };
}

/** The fields that Apple lets this ad group change. */
export function adGroupFields(adGroup: AdGroup, campaign: Campaign): (keyof AdGroupForm)[] {
  if (adGroup.automated) return ['name'];
  const fields: (keyof AdGroupForm)[] = ['name', 'status'];
  const manual = campaign.bidStrategy === 'MANUAL';
  if (manual) fields.push('defaultBid');
  if (hasKeywords(campaign)) fields.push('searchMatch');
  if (manual && hasKeywords(campaign)) fields.push('cpaGoal');
  return fields;
}

export function adGroupEdit(
  form: AdGroupForm,
  adGroup: AdGroup,
  campaign: Campaign,
  objects: ObjectView,
): Edit {
  const currency = currencyOf(campaign);
  const entries = {
    name: parseName(form.name),
    defaultBid: parseMoney(form.defaultBid, currency),
    cpaGoal: form.cpaGoal.trim() === '' ? { value: null } : parseMoney(form.cpaGoal, currency),
    searchMatch: { value: form.searchMatch },
    status: { value: form.status },
  };
  const saved = adGroupForm(adGroup);
  const edited = adGroupFields(adGroup, campaign).filter((field) => form[field] !== saved[field]);
  return editOf(adGroup, entries, edited, objects);
}
