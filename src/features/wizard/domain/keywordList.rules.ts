import { formatNumber } from '@/core/format/numbers';
import type { Parsed } from '@/core/text/parsed.types';
import { visibleText } from '@/features/ads/domain/text.rules';

export interface ListedKeyword {
  text: string;
  /** Written in square brackets, as Apple's console writes an exact match. */
  exact: boolean;
}

const LONGEST_LIST = 20_000;

const LINE_BREAK = /\r\n|[\n\r\v\u0085\u2028\u2029]/;
/** What stands between commas, semicolons or tabs, in any script. Those of "10,000" and "1,00,000" divide nothing. */
const ENTRY = /(?:\b[1-9]\d{0,2}(?:,00)*(?:,\d{3})+\b|[^,;\t，、；،؛])+/g;
const BULLET = /^\s*(?:[•◦▪・]|[-–*+]\s|\d{1,2}[.)]\s)/;
/** Markdown's fences and headings, around a list copied from a document or a chat. */
const MARKUP = /^\s*(?:```|#+\s).*/;
const ONE_PAIR_OF_BRACKETS = /^\s*\[[^[\]]*\][\s,;]*$/;
const HEADING = /^(?:Keywords?|KEYWORDS?):?$/;
const MATCH_TYPE_OR_BID = /^(?:exact|broad|[$€£]?\d+[.,]\d\d)$/i;

function entriesOf(line: string): string[] {
  return (line.match(ENTRY) ?? [])
    .map((entry) => entry.replace(/["“”„\s]+/g, ' ').trim())
    .map((entry) => entry.replace(/^['‘](.*)['’]$/, '$1').trim())
    .filter((entry) => entry !== '');
}

function isTableRow(line: string, amongOthers: boolean): boolean {
  const cells = line.split('\t').filter((cell) => cell.trim() !== '');
  if (amongOthers && cells.length > 1) return true;
  const entries = entriesOf(line);
  const namesColumns = amongOthers && entries.length > 1 && entries.some((entry) => HEADING.test(entry));
  // A bid with a decimal comma is whole only between semicolons or tabs.
  const later = [...entries.slice(1), ...line.trim().split(/[;\t]/).slice(1)];
  return namesColumns || later.some((entry) => MATCH_TYPE_OR_BID.test(entry.trim()));
}

/** Brackets around several keywords are an array's, as in JSON, and mean no match type. */
function unwrapArray(list: string): string {
  return ONE_PAIR_OF_BRACKETS.test(list) && entriesOf(list).length > 1 ? list.replace(/[[\]]/g, '') : list;
}

function keywordOf(entry: string): ListedKeyword {
  const bracketed = /^\[(.*)\]$/.exec(entry)?.[1];
  return { text: bracketed?.trim() ?? entry, exact: bracketed !== undefined };
}

/** Reads keywords by lines or commas, as copied from notes, a spreadsheet's column or App Store Connect. */
export function readKeywordList(list: string): Parsed<ListedKeyword[]> {
  if (list.length > LONGEST_LIST) {
    return { problem: `A list can have at most ${formatNumber(LONGEST_LIST)} characters.` };
  }
  const typed = unwrapArray(visibleText(list))
    .split(LINE_BREAK)
    .map((line) => line.replace(MARKUP, ''));
  const several = typed.filter((line) => line.trim() !== '').length > 1;
  // One line such as "1. fc köln" is no numbered list.
  const bulleted = typed.filter((line) => BULLET.test(line)).length > 1;
  const lines = bulleted ? typed.map((line) => line.replace(BULLET, '')) : typed;

  const tableRow = lines.findIndex((line) => isTableRow(line, several));
  if (tableRow >= 0) {
    return {
      problem: `Line ${tableRow + 1} looks like a row of a table. Paste only the column of keywords.`,
    };
  }

  const found = lines.flatMap(entriesOf);
  const isHeading = (entry: string): boolean => several && HEADING.test(entry);
  const heading = found.findIndex(isHeading);
  if (heading > 0)
    return { problem: `‘${found[heading]}’ looks like a heading. Remove it, and any title above it.` };

  const entries = found.filter((entry) => !isHeading(entry));
  return { value: entries.map(keywordOf).filter(({ text }) => text !== '') };
}
