import { weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@/bootstrap/store.types';
import type { Keyword } from '@/features/ads/domain/object.types';
import { foldKeywordText } from '@/features/ads/domain/text.rules';
import { blockerOf } from '@/features/changes/domain/negative.rules';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';

import type { Term, TermMarks } from '../domain/term.types';

// Built once for each version of a list, and shared by every row.
const textsOf = weakMapMemoize(
  (list: readonly Keyword[]) => new Set(list.map(({ text }) => foldKeywordText(text))),
);

const sameBlocker = weakMapMemoize(blockerOf);

export function selectTermMarks(
  state: RootState,
  orgId: number,
  { campaignId, adGroupId, text }: Term,
): TermMarks {
  const objects = selectObjects(state, orgId);
  const keywords = objects.list({ level: 'keyword', campaignId });
  return {
    isKeyword: textsOf(keywords).has(foldKeywordText(text)),
    isExcluded: sameBlocker(objects.list({ level: 'negative', campaignId }), adGroupId, text) !== undefined,
  };
}
