import type { InAdGroup, InCampaign } from '@/features/ads/domain/object.types';

/** What one screen is about, within the active organization. */
export type Scope =
  | { of: 'account' }
  | ({ of: 'campaign' } & InCampaign)
  | ({ of: 'adGroup' } & InAdGroup)
  | ({ of: 'keyword'; keywordId: number } & InAdGroup)
  | ({ of: 'terms'; searchMatchOnly?: boolean } & InAdGroup)
  | ({ of: 'term'; termKey: string } & InAdGroup)
  | ({ of: 'negatives' } & InCampaign)
  | { of: 'allKeywords' }
  | { of: 'attention'; everyCampaign?: boolean };

export type ScopeOf<Name extends Scope['of']> = Extract<Scope, { of: Name }>;
