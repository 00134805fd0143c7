import { useAppSelector } from '@/bootstrap/store.hooks';
import { objectKey } from '@/features/ads/domain/object.rules';
import { selectAttention } from '@/features/monitoring/application/reading.selectors';
import type { Attention } from '@/features/monitoring/domain/findings.rules';

import type { ScopeView } from './useScope';

/** What needs attention, with each finding's evidence by the key of its row. */
export function useAttention({ org }: ScopeView): Attention & { evidence: Map<string, string> } {
  const attention = useAppSelector((state) => selectAttention(state, org.orgId));
  const evidence = new Map(
    attention.findings.map((finding) => [objectKey(finding.object), finding.evidence]),
  );
  return { ...attention, evidence };
}
