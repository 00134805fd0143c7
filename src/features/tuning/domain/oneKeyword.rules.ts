import type { Parsed } from '@/core/text/parsed.types';
import { parseKeywordText } from '@/features/ads/domain/text.rules';

/** For a field that takes one keyword, where a pasted list would be saved as one useless phrase. */
export function parseOneKeyword(text: string): Parsed<string> {
  if (/\S\s*[\r\n]\s*\S|[,;](?!\d)/.test(text))
    return { problem: 'That looks like a list. Add one at a time.' };
  if (/^\s*\[.*\]\s*$/.test(text))
    return { problem: 'Leave out the brackets, and choose the match type below.' };
  return parseKeywordText(text);
}
