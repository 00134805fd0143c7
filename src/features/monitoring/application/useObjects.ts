import { useAppSelector } from '@/bootstrap/store.hooks';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';
import type { ObjectView } from '@/features/ads/domain/object.types';

import { selectObjects } from './objects.selectors';

/** The active organization's objects. It redraws on any change to them, so it is not for list rows. */
export function useObjects(): ObjectView {
  const { orgId } = useActiveOrg();
  return useAppSelector((state) => selectObjects(state, orgId));
}
