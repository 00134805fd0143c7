import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { InAdGroup, InCampaign } from '@/features/ads/domain/object.types';

export type TabParams = { Campaigns: undefined; Create: undefined; Settings: undefined };

/** Params carry ids only. They belong to the active organization: choosing another resets the stack. */
export type StackParams = {
  Connect: undefined;
  SetupHelp: undefined;
  FirstOrg: undefined;
  OrgPicker: undefined;
  ReplaceCredentials: undefined;
  Privacy: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  CampaignDetail: InCampaign;
  AdGroupDetail: InAdGroup;
  KeywordDetail: InAdGroup & { keywordId: number };
  SearchTerms: InAdGroup & { searchMatchOnly?: boolean };
  SearchTermDetail: InAdGroup & { termKey: string };
  AllKeywords: undefined;
  Attention: undefined;
  Activity: undefined;
  EditCampaign: InCampaign;
  EditAdGroup: InAdGroup;
  Negatives: InCampaign & { adGroupId?: number };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation learns our routes
    interface RootParamList extends StackParams {}
  }
}
