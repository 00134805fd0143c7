import AsyncStorage from '@react-native-async-storage/async-storage';

import { config } from '@/core/config/config';
import { deviceKeychain } from '@/core/storage/deviceKeychain';
import { createRecords } from '@/core/storage/records';
import { systemClock } from '@/core/time/clock';
import { createAppleAds } from '@/features/ads/infrastructure/appleAds';
import { createStoreBilling } from '@/features/premium/infrastructure/storeBilling';

import { storeBillingModule } from '../../modules/store-billing/storeBillingModule';
import type { Services } from './services.types';

const { tokenUrl, apiUrl } = config;

export const services: Services = {
  ads: createAppleAds({ tokenUrl, apiUrl, keychain: deviceKeychain, clock: systemClock }),
  billing: createStoreBilling(storeBillingModule),
  records: createRecords(AsyncStorage),
  clock: systemClock,
};
