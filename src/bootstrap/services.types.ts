import type { Credentials } from '@/core/auth/credentials.types';
import type { Records } from '@/core/storage/records';
import type { Clock } from '@/core/time/clock';
import type { AdsApi } from '@/features/ads/domain/ads.api';
import type { Billing } from '@/features/premium/domain/billing.types';

/** Everything outside the app's own logic. Thunks and listeners get it as their extra argument. */
export interface Services {
  ads: AdsApi;
  billing: Billing;
  records: Records;
  clock: Clock;
  /** A login that Connect offers with one tap. A release has none. */
  offeredLogin?: { label: string; load(): Promise<Credentials> };
}
