import { weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@/bootstrap/store.types';
import type { Keyword } from '@/features/ads/domain/object.types';
import { blocks, foldKeywordText } from '@/features/ads/domain/text.rules';
import { selectUnsettled } from '@/features/changes/application/activity.selectors';
import type { Item } from '@/features/changes/domain/activity.types';
import { markOf } from '@/features/changes/domain/mark.rules';
import { appliesIn, blockerOf } from '@/features/changes/domain/negative.rules';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';

import type { Term, TermMarks } from '../domain/term.types';

// Built once for each version of a list, and shared by every row.
const textsOf = weakMapMemoize(
  (list: readonly Keyword[]) => new Set(list.map(({ text }) => foldKeywordText(text))),
);

const sameBlocker = weakMapMemoize(blockerOf);
const openAdditions = weakMapMemoize((unsettled: ReadonlyMap<string, Item>, campaignId: number) =>
  [...unsettled.values()].flatMap((item) => {
    const { change } = item;
    const adds = change.kind === 'addKeyword' || change.kind === 'addNegative';
    return adds && change.campaignId === campaignId ? { ...change, mark: markOf(item) } : [];
  }),
);

export function selectTermMarks(
  state: RootState,
  orgId: number,
  { campaignId, adGroupId, text }: Term,
): TermMarks {
  const objects = selectObjects(state, orgId);
  const keywords = objects.list({ level: 'keyword', campaignId });
  const open = openAdditions(selectUnsettled(state, orgId), campaignId);
  const folded = foldKeywordText(text);
  return {
    isKeyword: textsOf(keywords).has(folded),
    isExcluded: sameBlocker(objects.list({ level: 'negative', campaignId }), adGroupId, text) !== undefined,
    adding: open.find((each) => each.kind === 'addKeyword' && foldKeywordText(each.text) === folded)?.mark,
    excluding: open.find(
      (each) => each.kind === 'addNegative' && appliesIn(each, adGroupId) && blocks(each, text),
    )?.mark,
  };
}
