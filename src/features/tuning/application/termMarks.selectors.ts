import { weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@/bootstrap/store.types';
import type { Keyword, Negative } from '@/features/ads/domain/object.types';
import { foldKeywordText } from '@/features/ads/domain/text.rules';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';

import { appliesIn } from '../domain/negatives.rules';
import type { Term, TermMarks } from '../domain/term.types';

// Built once for each version of a list, and shared by every row.
const textsOf = weakMapMemoize(
  (list: readonly (Keyword | Negative)[]) => new Set(list.map(({ text }) => foldKeywordText(text))),
);

const negativesInForce = weakMapMemoize((negatives: readonly Negative[], adGroupId: number | undefined) =>
  negatives.filter((negative) => negative.status === 'ENABLED' && appliesIn(negative, adGroupId)),
);

export function selectTermMarks(
  state: RootState,
  orgId: number,
  { campaignId, adGroupId, text }: Term,
): TermMarks {
  const objects = selectObjects(state, orgId);
  const keywords = objects.list({ level: 'keyword', campaignId });
  const negatives = negativesInForce(objects.list({ level: 'negative', campaignId }), adGroupId);
  const folded = foldKeywordText(text);
  return { isKeyword: textsOf(keywords).has(folded), isExcluded: textsOf(negatives).has(folded) };
}
