import { MATCH_LABELS } from '@/features/ads/domain/object.rules';
import { MatchTypeSchema } from '@/features/ads/domain/object.types';

export const MATCH_CHOICES = MatchTypeSchema.options.map((value) => ({ value, label: MATCH_LABELS[value] }));
