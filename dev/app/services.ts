import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import type { Services } from '@/bootstrap/services.types';
import type { Credentials } from '@/core/auth/credentials.types';
import { createRecords } from '@/core/storage/records';
import { systemClock } from '@/core/time/clock';
import { createAppleAds } from '@/features/ads/infrastructure/appleAds';
import { createStoreBilling } from '@/features/premium/infrastructure/storeBilling';

import { createBillingFake } from './billingFake';
import { createKeychainFake } from './keychainFake';
import type { SyncStorage } from './syncStorage.types';

declare const localStorage: SyncStorage;
declare const location: { origin: string };

/** What Metro puts in place of src/bootstrap/services.ts in the preview, which shares the stand-in's origin. */
export const services: Services = {
  ads: createAppleAds({
    tokenUrl: `${location.origin}/auth/oauth2/token`,
    apiUrl: `${location.origin}/v1`,
    keychain: createKeychainFake(localStorage),
    clock: systemClock,
  }),
  billing: createStoreBilling(createBillingFake(localStorage)),
  records: createRecords(AsyncStorage),
  clock: systemClock,
  offeredLogin: {
    label: 'Use the sample login',
    load: async () => (await axios.get<Credentials>('/dev/sample-login')).data,
  },
};
