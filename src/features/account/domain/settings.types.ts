import * as v from 'valibot';

import { PeriodSchema } from '@/features/ads/domain/period.types';

export const SettingsSchema = v.object({
  defaultPeriod: PeriodSchema,
  appearance: v.picklist(['system', 'light', 'dark']),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;
