import { createAction } from '@reduxjs/toolkit';

import type { ListedOrg } from '@/features/ads/domain/org.types';

/** The credentials were deleted. Every slice that holds account data resets. */
export const accountWiped = createAction('account/wiped');

/** These are all the organizations that the credentials reach. Cached data of any other is dropped. */
export const orgsListed = createAction<ListedOrg[]>('account/orgsListed');

/** The user picked the organization to work in. */
export const orgChosen = createAction<number>('account/orgChosen');
