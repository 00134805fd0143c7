import { useAppSelector } from '@/bootstrap/store.hooks';
import type { Org } from '@/features/ads/domain/org.types';

import { selectActiveOrg } from './account.selectors';

/** For signed-in screens, which the navigator shows only while there is one. */
export function useActiveOrg(): Org {
  const org = useAppSelector(selectActiveOrg);
  if (!org) throw new Error('This screen needs an active organization.');
  return org;
}
