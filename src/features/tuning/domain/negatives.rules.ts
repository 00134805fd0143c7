import type { Parsed } from '@/core/text/parsed.types';
import type { NegativeDraft } from '@/features/ads/domain/draft.types';
import type { Negative, ObjectView } from '@/features/ads/domain/object.types';
import { duplicateProblem, type AddNegative } from '@/features/changes/domain/kinds/addNegative.kind';
import { appliesIn } from '@/features/changes/domain/negative.rules';

import { parseOneKeyword } from './oneKeyword.rules';

/** Each level under its heading, newest first. With an ad group, only the negatives that hold there. */
export function negativeSections(negatives: readonly Negative[], adGroupId?: number): (Negative | string)[] {
  const shown = negatives
    .filter((negative) => adGroupId === undefined || appliesIn(negative, adGroupId))
    .sort((a, b) => b.id - a.id);
  const sections = {
    'Whole campaign': shown.filter((negative) => negative.adGroupId === null),
    [adGroupId === undefined ? 'Single ad groups' : 'This ad group']: shown.filter(
      (negative) => negative.adGroupId !== null,
    ),
  };
  return Object.entries(sections).flatMap(([heading, rows]) => (rows.length > 0 ? [heading, ...rows] : []));
}

/** `typed` holds the text as it is in the field. */
export function parseNegative(typed: NegativeDraft, objects: ObjectView): Parsed<AddNegative> {
  const text = parseOneKeyword(typed.text);
  if (text.problem !== undefined) return text;
  const change: AddNegative = { ...typed, kind: 'addNegative', text: text.value };
  const problem = duplicateProblem(change, objects);
  return problem ? { problem } : { value: change };
}
