import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@/bootstrap/store.types';
import { dayInZone } from '@/core/format/zones';
import { selectOrg } from '@/features/account/application/account.selectors';
import type { ObjectView } from '@/features/ads/domain/object.types';

import type { Holdings } from '../domain/holdings.types';
import { selectObjects } from './objects.selectors';

const dayAt = lruMemoize(dayInZone, { maxSize: 2 });

const holdingsOf = weakMapMemoize(
  (
    objects: ObjectView,
    lists: Holdings['lists'] | undefined,
    reports: Holdings['reports'] | undefined,
    today: string,
  ): Holdings => ({ objects, lists: lists ?? {}, reports: reports ?? {}, today }),
);

export function selectHoldings(state: RootState, orgId: number): Holdings {
  const { objects, reports, view } = state.monitoring;
  const today = dayAt(view.now, selectOrg(state, orgId)?.timeZone ?? 'UTC');
  return holdingsOf(selectObjects(state, orgId), objects[orgId]?.lists, reports[orgId], today);
}
