import * as v from 'valibot';

import { ListedOrgSchema } from '@/features/ads/domain/org.types';

export const OrgsSchema = v.object({
  listed: v.array(ListedOrgSchema),
  activeOrgId: v.nullable(v.number()),
  /** Premium has ended since the last pick, so the user has yet to say which organization they keep. */
  pickOwed: v.boolean(),
  /** Until the next pick: the one that was in use when the same credentials were entered again. */
  keptOrgId: v.nullish(v.number()),
});

export type Orgs = v.InferOutput<typeof OrgsSchema>;
