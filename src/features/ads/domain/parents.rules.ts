import { adGroupRef, campaignRef, nameOf } from './object.rules';
import type { AdGroup, Campaign, Level, ObjectRef, ObjectView } from './object.types';

/** Where something is, or will be. */
export interface Place {
  level?: Level;
  campaignId: number;
  adGroupId?: number | null;
}

export function parentRefs({ level, campaignId, adGroupId }: Place): ObjectRef<'campaign' | 'adGroup'>[] {
  if (level === 'campaign') return [];
  return adGroupId ? [campaignRef(campaignId), adGroupRef(campaignId, adGroupId)] : [campaignRef(campaignId)];
}

/** The campaign, then the ad group, as far as they are known. */
export function parentsOf(place: Place, objects: ObjectView): (Campaign | AdGroup)[] {
  return parentRefs(place).flatMap((ref) => objects.find(ref) ?? []);
}

/** "Campaign › Ad group". */
export function parentsCaption(place: Place, objects: ObjectView): string {
  return parentsOf(place, objects).map(nameOf).join(' › ');
}
